import { binPlaceOf } from './binPlace';
import type { FileIndex } from './FileIndex';
import type { IndexedFile } from './IndexedFile';
import { extensionOf } from './kinds';

const PARTIAL = new Set('crdownload part partial download opdownload tmp !ut !qb'.split(' '));

export const isPendingName = (name: string): boolean => /^\.pending-/i.test(name);

export const hasPartialEnding = (name: string): boolean => PARTIAL.has(extensionOf(name));

/** In a download folder, and empty or named as a downloader names its work. */
export const isUnfinished = ({ name, folder, sizeBytes }: IndexedFile): boolean =>
  folder.area === 'download' && (sizeBytes === 0 || hasPartialEnding(name) || isPendingName(name));

/** A torrent reserves its full length long before it fills it, also once it lies in the bin. */
export function mayReserveRoom({ name, folder }: IndexedFile): boolean {
  if (folder.area !== 'download' && !(folder.isHidden && binPlaceOf(folder))) return false;
  return hasPartialEnding(name) || isPendingName(name);
}

/** `file`, with the size that its deletion would free. */
export function withRoom<File extends IndexedFile>(
  { roomBytes }: Pick<FileIndex, 'roomBytes'>,
  file: File,
): File {
  const sizeBytes = roomBytes.get(file.id);
  return sizeBytes === undefined ? file : { ...file, sizeBytes };
}
