import uniqBy from 'lodash/uniqBy';
import type { Volume } from 'storage-module';
import { keyOf, MAX_KEEP_ENTRIES, volumeNameOf, type KeepEntry } from './KeepList';

type Place = Pick<KeepEntry, 'volume' | 'path'>;

/** By absolute paths. */
export interface Relocation {
  from: string;
  to: string;
}

export interface Relocations {
  volumes: readonly Volume[];
  /** Each with all the folders below it. */
  folders: readonly Relocation[];
  files: readonly Relocation[];
}

/** An entry at the new place, and the one that it replaces, if that was the file's or the folder's own. */
export interface Follower {
  entry: KeepEntry;
  replaces: KeepEntry | null;
}

function placeAt(volumes: readonly Volume[], absolutePath: string): Place {
  const volume = volumes.find(({ root }) => `${absolutePath}/`.startsWith(`${root}/`));
  const path = absolutePath.slice((volume?.root.length ?? 0) + 1).replace(/\/$/, '');
  return { volume: volume ? volumeNameOf(volume) : '', path };
}

const above = ({ volume, path }: Place): Place => ({
  volume,
  path: path.slice(0, Math.max(path.lastIndexOf('/'), 0)),
});

/** The value for this place, or for the nearest one above it. */
export function nearest<Value>(byKey: ReadonlyMap<string, Value>, place: Place): Value | undefined {
  return byKey.get(keyOf(place)) ?? (place.path ? nearest(byKey, above(place)) : undefined);
}

/** What it takes for all that was kept to be kept after a move. Past the list's limit, whole folders stand for their files. */
export function entriesAfterMove(
  entries: readonly KeepEntry[],
  { volumes, folders, files }: Relocations,
): Follower[] {
  const before = new Map(entries.map(entry => [keyOf(entry), entry]));
  const after = new Map(before);
  const followers: Follower[] = [];

  function follow(from: Place, to: Place, isFolder: boolean): void {
    const [covering, own] = [nearest(before, from), before.get(keyOf(from))];
    const there = nearest(after, to);
    if (!covering || (there && !own)) return;
    // An entry that an earlier move made ends where the one that it was made from holds.
    const entry =
      there && there !== own && there.keptAtMs === covering.keptAtMs
        ? there
        : { ...covering, ...to, isFolder };
    after.set(keyOf(entry), entry);
    followers.push({ entry, replaces: own ?? null });
  }

  const placesOf = ({ from, to }: Relocation): [Place, Place] => [
    placeAt(volumes, from),
    placeAt(volumes, to),
  ];
  const moves = new Map(folders.map(placesOf).map(move => [keyOf(move[0]), move]));
  for (const [from, to] of moves.values()) follow(from, to, true);
  for (const entry of entries.filter(each => each.isFolder && !moves.has(keyOf(each)))) {
    const [from, to] = nearest(moves, entry) ?? [];
    const below = entry.path.split('/').slice(from?.path.split('/').length);
    if (to) follow(entry, { ...to, path: [to.path, ...below].join('/') }, true);
  }
  for (const file of files) follow(...placesOf(file), false);

  const additions = followers.filter(({ replaces }) => !replaces);
  if (entries.length + additions.length <= MAX_KEEP_ENTRIES) return followers;
  const widened = additions.map(({ entry }) => ({
    entry: entry.isFolder ? entry : { ...entry, ...above(entry), isFolder: true },
    replaces: null,
  }));
  return [
    ...followers.filter(({ replaces }) => replaces),
    ...uniqBy(widened, ({ entry }) => keyOf(entry)),
  ];
}
