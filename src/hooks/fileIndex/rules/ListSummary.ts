import { inPieces, type Work } from '../../work/rules/Work';
import type { Folder } from './Folder';
import type { IndexedFile } from './IndexedFile';

/** What a page must know of all its files before it can draw the first. */
export interface ListSummary {
  bytes: number;
  hasImages: boolean;
  hasVideos: boolean;
  chatFolders: Set<Folder> | null;
}

const summaryByList = new WeakMap<readonly IndexedFile[], ListSummary>();

/** Each list is walked only once. */
export function* summaryOf(files: readonly IndexedFile[]): Work<ListSummary> {
  const known = summaryByList.get(files);
  if (known) return known;
  const summary: ListSummary = { bytes: 0, hasImages: false, hasVideos: false, chatFolders: null };
  yield* inPieces(files.length, (start, end) => {
    for (let at = start; at < end; at++) {
      const { sizeBytes, kind, folder } = files[at] as IndexedFile;
      summary.bytes += sizeBytes;
      if (kind === 'image') summary.hasImages = true;
      else if (kind === 'video') summary.hasVideos = true;
      if (folder.source.type === 'chat') (summary.chatFolders ??= new Set()).add(folder);
    }
  });
  summaryByList.set(files, summary);
  return summary;
}
