import { isUsedByApp } from '../../fileIndex/rules/Folder';
import { isHidden, sortedBySize, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { filtered, type Work } from '../../work/rules/Work';

/** A card is not filled to its last byte: each file takes a little more than its length. */
const SPARE_BYTES = 100e6;

interface Terms {
  largeBytes: number;
  cardFreeBytes: number;
  /** It takes no more videos than it needs for this. */
  wantedBytes: number;
  isProtected(file: IndexedFile): boolean;
}

/** The largest videos of internal storage that fit the card, and that no app or other device expects to find in place. */
export function* videosForCard(files: readonly IndexedFile[], terms: Terms): Work<IndexedFile[]> {
  const videos = yield* filtered(files, file => {
    const { kind, sizeBytes, folder } = file;
    if (kind !== 'video' || sizeBytes < terms.largeBytes || !folder.volume.isPrimary) return false;
    return !isUsedByApp(folder) && !folder.isSynced && !isHidden(file) && !terms.isProtected(file);
  });
  let bytes = 0;
  return (yield* sortedBySize(videos)).filter(({ sizeBytes }) => {
    const isTaken =
      bytes < terms.wantedBytes && bytes + sizeBytes + SPARE_BYTES <= terms.cardFreeBytes;
    if (isTaken) bytes += sizeBytes;
    return isTaken;
  });
}
