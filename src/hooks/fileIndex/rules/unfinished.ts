import { binPlaceOf } from './binPlace';
import type { FileIndex } from './FileIndex';
import type { Folder } from './Folder';
import type { IndexedFile } from './IndexedFile';
import { extensionOf } from './kinds';

const PARTIAL = new Set('crdownload part partial download opdownload tmp !ut !qb'.split(' '));

export const isPendingName = (name: string): boolean => /^\.pending-/i.test(name);

export const hasUnfinishedName = (name: string): boolean =>
  PARTIAL.has(extensionOf(name)) || isPendingName(name);

/** In a download folder, and empty or named as a downloader names its work. */
export const isUnfinished = ({ name, folder, sizeBytes }: IndexedFile): boolean =>
  folder.area === 'download' && (sizeBytes === 0 || hasUnfinishedName(name));

/** A torrent reserves its full length long before it fills it, also once it lies in the bin. */
export const mayHoldUnfinished = (folder: Folder): boolean =>
  folder.area === 'download' || (folder.isHidden && binPlaceOf(folder) !== null);

/** `file`, with the size that its deletion would free. */
export function withRoom<File extends IndexedFile>(
  { roomBytes }: Pick<FileIndex, 'roomBytes'>,
  file: File,
): File {
  const sizeBytes = roomBytes.get(file.id);
  return sizeBytes === undefined ? file : { ...file, sizeBytes };
}
