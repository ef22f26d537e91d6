import { binPlaceOf } from '../../../fileIndex/rules/binPlace';
import {
  isAndroidsOwn,
  isDownloadFolder,
  isTopFolder,
  type Folder,
} from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import type { ChatMedia } from '../../../fileIndex/rules/Source';
import { eachOf, type Work } from '../../../work/rules/Work';
import type { Choices } from '../Choices';
import type { Classified } from '../classify';
import { daysBefore } from '../Criteria';
import { isOrdinaryFile, isOrdinaryFolder } from '../Finder';
import { inTierOrder, type Suggestion } from './Suggestion';
import type { SuggestionSet } from './SuggestionSet';

const FORGOTTEN_DAYS = 365;

const CHAT_IDS: Record<ChatMedia, Suggestion['id']> = {
  videos: 'chatVideos',
  images: 'chatImages',
  voice: 'chatVoiceNotes',
  documents: 'chatDocuments',
};

/** The suggestion that takes a folder's old files, with its subject. The camera's files and music are in none. */
function ageSuggestionOf(folder: Folder): [Suggestion['id'], string | null] | null {
  const { source } = folder;
  if (!isOrdinaryFolder(folder)) return null;
  if (source.type === 'chat') return [CHAT_IDS[source.media], source.app];
  if (source.type === 'screenshots' || source.type === 'podcasts') return [source.type, null];
  return isDownloadFolder(folder) ? ['oldDownloads', null] : null;
}

/** A note among the screenshots is no screenshot. */
const fits = (id: Suggestion['id'], { kind }: IndexedFile): boolean =>
  id === 'screenshots'
    ? kind === 'image'
    : id !== 'podcasts' || kind === 'audio' || kind === 'video';

/** The top folder, or the app's folder of `Android/media`, that would be forgotten as a whole. */
function wholeFolderOf(start: Folder): Folder | null {
  let folder: Folder | null = start;
  if (start.area === 'appMedia')
    while (folder?.parent?.parent?.area === 'appMedia') folder = folder.parent;
  else while (folder && !isTopFolder(folder)) folder = folder.parent;
  const isOwn =
    folder?.area === 'appMedia'
      ? folder.parent?.area !== 'appMedia'
      : !folder || isAndroidsOwn(folder);
  return isOwn || folder?.isHidden ? null : folder;
}

/** Adds the suggestions that go by where a file lies: the app's own bin, the old files of each source, and forgotten folders. */
export function* suggestPlaces(
  set: SuggestionSet,
  { index, criteria }: Classified,
  { ages, keepList }: Choices,
): Work<void> {
  const forgottenBeforeMs = daysBefore(criteria.nowMs, FORGOTTEN_DAYS);
  const seesAll = index.access.allFiles && index.status === 'done';
  /** Null once anything in it has turned out to be newer, or synced. */
  const quiet = new Map<Folder, IndexedFile[] | null>();
  const cutOffsMs = new Map<number, number>();

  // Neighbours mostly share their folder, and with it all of these.
  let folder: Folder | null = null;
  let target: ReturnType<SuggestionSet['suggestion']> | null = null;
  let oldBeforeMs = 0;
  let whole: Folder | null = null;
  let quietFiles: IndexedFile[] | null = null;
  function enter(next: Folder): void {
    folder = next;
    const byAge = ageSuggestionOf(next);
    target = byAge ? set.suggestion(...byAge) : binPlaceOf(next) && set.suggestion('ownBin');
    if (byAge && target) {
      const days = (target.ageDays = ages[target.key] ?? criteria.thresholds.oldFileDays);
      oldBeforeMs = cutOffsMs.get(days) ?? daysBefore(criteria.nowMs, days);
      cutOffsMs.set(days, oldBeforeMs);
    }
    whole = seesAll ? wholeFolderOf(next) : null;
    if (whole && (next.isSynced || !quiet.has(whole))) quiet.set(whole, next.isSynced ? null : []);
    quietFiles = (whole && quiet.get(whole)) ?? null;
  }

  yield* eachOf(index.present.files, file => {
    if (file.folder !== folder) enter(file.folder);
    if (target?.id === 'ownBin') set.add(target, file);
    else if (
      target &&
      (file.modifiedMs ?? Infinity) < oldBeforeMs &&
      isOrdinaryFile(file) &&
      fits(target.id, file) &&
      !keepList.has(file)
    )
      set.add(target, file);
    if (!quietFiles || !whole) return;
    if ((file.modifiedMs ?? Infinity) < forgottenBeforeMs) quietFiles.push(file);
    else quiet.set(whole, (quietFiles = null));
  });

  const forgotten = set.suggestion('forgottenFolders');
  const parts: Suggestion[] = [];
  for (const [top, files] of quiet) {
    const [firstAt, bytesBefore] = [forgotten.files.length, forgotten.bytes];
    yield* eachOf(files ?? [], file => {
      if (file.name.toLowerCase() !== '.nomedia' && !keepList.has(file)) set.add(forgotten, file);
    });
    if (forgotten.files.length === firstAt) continue;
    const [key, bytes] = [`forgottenFolders ${top.prefix}`, forgotten.bytes - bytesBefore];
    parts.push({
      ...forgotten,
      key,
      subject: top.name,
      files: forgotten.files.slice(firstAt),
      bytes,
    });
  }
  forgotten.parts = inTierOrder(parts);
}
