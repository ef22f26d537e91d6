import { binPlaceOf, ownNameOf } from '../../fileIndex/rules/binPlace';
import type { BeforeAndAfter } from '../../fileIndex/rules/IndexChange';
import { pathOf } from '../../fileIndex/rules/IndexedFile';
import { byKey, nearest, volumeNameOf, type KeepEntry } from './KeepList';

/**
 * New entries for the files on the list that have come back from the bin under another name. The old entry stays, since
 * the file that now has the old name may be the one that it was made for.
 */
export function entriesAfterRestore(
  entries: readonly KeepEntry[],
  moved: readonly BeforeAndAfter[],
): KeepEntry[] {
  if (entries.length === 0 || moved.length === 0) return [];
  const known = byKey(entries);
  const entryCovering = (volume: string, path: string): KeepEntry | undefined =>
    nearest(known, { volume, path });
  return moved.flatMap(({ before, after }) => {
    const place = binPlaceOf(before.folder);
    if (!place || binPlaceOf(after.folder)) return [];
    const ownPath = [place.originalPath, ownNameOf(before)].filter(Boolean).join('/');
    const [volume, path] = [volumeNameOf(after.folder.volume), pathOf(after)];
    const entry =
      path !== ownPath && !entryCovering(volume, path) && entryCovering(volume, ownPath);
    return entry ? [{ ...entry, path, isFolder: false }] : [];
  });
}
