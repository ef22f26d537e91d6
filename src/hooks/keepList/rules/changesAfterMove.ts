import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';
import { asRestored } from '../../fileIndex/rules/binPlace';
import { presentFolders, type FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Follower } from './Follower';
import { KeepList, keyOf, volumeNameOf, type KeepEntry } from './KeepList';

export type EntryChanges = Record<'added' | 'removed', readonly KeepEntry[]>;

/** Those of the entries that name a folder of the index, or cover one of its files, be it once that is restored. */
function entriesInUse(entries: readonly KeepEntry[], index: FileIndex): Set<KeepEntry> {
  const inUse = new Set<KeepEntry>();
  if (entries.length === 0) return inUse;
  const list = new KeepList(entries);
  for (const file of index.present.files)
    for (const entry of list.entriesOf(asRestored(file))) inUse.add(entry);
  const folderKeys = new Set(
    [...presentFolders(index).values()].map(({ volume, path }) =>
      keyOf({ volume: volumeNameOf(volume), path }),
    ),
  );
  for (const entry of entries) if (entry.isFolder && folderKeys.has(keyOf(entry))) inUse.add(entry);
  return inUse;
}

/**
 * Keeps the followers of what did move, and drops the others. `arrived` has the absolute paths of the files that reached
 * their new places, and the prefixes of all folders above those.
 */
export function changesAfterMove(
  followers: readonly Follower[],
  index: FileIndex,
  arrived: ReadonlySet<string>,
): EntryChanges {
  const present = presentFolders(index);
  const [moved, unmoved] = partition(
    followers,
    ({ from, to }) => arrived.has(to) || (present.has(to) && !present.has(from)),
  );
  const added = moved.flatMap(({ entry }) => entry ?? []);
  const unneeded = unmoved.flatMap(({ entry, isNew }) => (isNew && entry ? entry : []));
  const replaced = moved.flatMap(({ replaces }) => replaces ?? []);
  const inUse = entriesInUse(replaced, index);
  const ended = replaced.filter(entry => !inUse.has(entry));
  return { added, removed: [...differenceBy(unneeded, added, keyOf), ...ended] };
}
