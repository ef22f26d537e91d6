import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { isTrashedName } from '../../fileIndex/rules/names';
import { isPendingName, isUnfinished } from '../../fileIndex/rules/unfinished';
import { filtered, mapped, type Work } from '../../work/rules/Work';
import { endingOf, isReviewedAnywhere } from './endings';

/** The last two are chat apps' folders: in `Android/media`, and in the top folders that they had before. */
const ARRIVALS = [
  /^(bluetooth|documents)(\/|$)/i,
  /^android\/media\/[^/]+\/.*(documents|files)/i,
  /^(?!android\/)[^/]+\/(media\/)?[^/]*(documents|files)/i,
];

/** Where files from other people arrive. */
const isArrivalPlace = (folder: Folder): boolean =>
  !folder.parent || folder.area === 'download' || ARRIVALS.some(paths => paths.test(folder.path));

/** What a file still has after a move or a rename. It names no file. */
export const stampOf = ({ sizeBytes, modifiedMs }: IndexedFile): string =>
  `${sizeBytes}/${modifiedMs}`;

/** A file with one of the `flaggedStamps` is reviewed in any ordinary folder, and under any ending. */
export function* filesToReview(
  { folders, present }: FileIndex,
  flaggedStamps: readonly string[] = [],
): Work<IndexedFile[]> {
  const stamps = new Set(flaggedStamps);
  const sizes = new Set(flaggedStamps.map(stamp => parseInt(stamp, 10)));
  const wasFlagged = (file: IndexedFile): boolean =>
    sizes.has(file.sizeBytes) && stamps.has(stampOf(file));
  const isArrival = yield* mapped(folders, isArrivalPlace);
  return yield* filtered(present.files, file => {
    const { folder, name } = file;
    if (
      folder.isHidden ||
      !(isArrival[folder.id] || isReviewedAnywhere(endingOf(name)) || wasFlagged(file))
    )
      return false;
    return !isUnfinished(file) && !isTrashedName(name) && !isPendingName(name);
  });
}
