import type { IndexedFile } from './IndexedFile';

/** What downloaders add to a file's name while they work on it. */
const WORK_ENDING =
  /\.(crdownload|part|partial|download|opdownload|tmp|!ut|!qb)$|([^.]\.\w+)\.(part-frag\d+|ytdl)$/i;

export const isPendingName = (name: string): boolean => /^\.pending-/i.test(name);

/** Apps save under this ending first, and rename afterwards. */
export const isTmpName = (name: string): boolean => /\.tmp$/i.test(name);

export const hasUnfinishedName = (name: string): boolean =>
  WORK_ENDING.test(name) || isPendingName(name);

/** The name that the file would have once its download had ended. */
export function finishedNameOf(name: string): string {
  const shorter = name.replace(WORK_ENDING, '$2');
  return shorter === name ? name : finishedNameOf(shorter);
}

/** A browser gives this ending to the whole scripts and styles of a page that it saves. */
const isPartOfSavedPage = ({ name, folder }: IndexedFile): boolean =>
  /\.download$/i.test(name) && /_files(\/|$)/i.test(folder.path);

/** In a download folder, and empty or named as a downloader names its work. */
export const isUnfinished = (file: IndexedFile): boolean =>
  file.folder.area === 'download' &&
  (file.sizeBytes === 0 || hasUnfinishedName(file.name)) &&
  !isPartOfSavedPage(file);
