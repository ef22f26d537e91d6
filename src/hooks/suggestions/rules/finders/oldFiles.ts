import groupBy from 'lodash/groupBy';
import { isDownloadFolder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import type { ChatMedia, Source } from '../../../fileIndex/rules/Source';
import { daysBefore } from '../../../scan/rules/Criteria';
import { isOrdinaryFile, isOrdinaryFolder } from '../../../scan/rules/Finder';
import { joined } from '../../../work/rules/joined';
import { filtered } from '../../../work/rules/Work';
import type { Draft, Finder } from '../Finder';

/** Finds the old files of some sources, with a card for each chat app. */
function oldFiles(
  isWanted: (source: Source) => boolean,
  fits: (file: IndexedFile) => boolean = () => true,
): Finder {
  return function* ({ filesBySource, found, standsAlone, ageDaysOf }) {
    const drafts: Draft[] = [];
    const wanted = [...filesBySource.keys()].filter(isWanted);
    for (const sources of Object.values(groupBy(wanted, 'key'))) {
      const subject = sources[0]?.type === 'chat' ? sources[0].app : undefined;
      const ageDays = ageDaysOf(subject ?? null);
      const oldBeforeMs = daysBefore(found.classified.criteria.nowMs, ageDays);
      const files = yield* filtered(
        joined(sources.map(source => filesBySource.get(source) ?? [])),
        file =>
          (file.modifiedMs ?? Infinity) < oldBeforeMs &&
          isOrdinaryFolder(file.folder) &&
          isOrdinaryFile(file) &&
          standsAlone(file) &&
          fits(file),
      );
      drafts.push({ subject, ageDays, files });
    }
    return drafts;
  };
}

export const oldChatFiles = (media: ChatMedia): Finder =>
  oldFiles(source => source.type === 'chat' && source.media === media);

/** A note among the screenshots is no screenshot. */
export const findScreenshots = oldFiles(
  source => source.type === 'screenshots',
  file => file.kind === 'image',
);

export const findPodcasts = oldFiles(
  source => source.type === 'podcasts',
  file => file.kind === 'audio' || file.kind === 'video',
);

export const findOldDownloads = oldFiles(
  source => source.type === 'downloads',
  file => isDownloadFolder(file.folder),
);
