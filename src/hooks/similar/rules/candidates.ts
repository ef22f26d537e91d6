import type { PhotoPlace } from 'storage-module';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { extensionOf } from '../../fileIndex/rules/kinds';
import { CHAT_APP_FOLDER } from '../../fileIndex/rules/Source';
import { standingOf } from '../../fileIndex/rules/Standing';
import { eachOf, sortedByRank, type Work } from '../../work/rules/Work';

/** The others can hold more than the one picture that a decoder shows: RAW files, animations, and TIFFs with pages. */
const ENDINGS = new Set('jpg jpeg jpe jfif png webp bmp heic heif hif avif'.split(' '));

/** More would not fit the engine's memory. */
export const MAX_PICTURES = 200_000;

export interface Candidates {
  ids: Record<PhotoPlace, number[]>;
  count: number;
  notCompared: Record<'format' | 'tooMany', number>;
}

function placeOf({ folder, name }: IndexedFile): PhotoPlace {
  if (folder.source.type === 'screenshots' || /^screen[ _-]?(shot|cap)/i.test(name))
    return 'screenshot';
  if (folder.source.type === 'chat' || CHAT_APP_FOLDER.test(folder.path)) return 'chat';
  return standingOf(folder) === 'camera' ? 'camera' : 'other';
}

/** Which of the images are compared. Past the limit, it is the newest. */
export function* candidatesAmong(images: readonly IndexedFile[]): Work<Candidates> {
  let files: IndexedFile[] = [];
  yield* eachOf(images, file => ENDINGS.has(extensionOf(file.name)) && files.push(file));
  const notCompared = {
    format: images.length - files.length,
    tooMany: Math.max(0, files.length - MAX_PICTURES),
  };
  if (notCompared.tooMany > 0) {
    const newestFirst = yield* sortedByRank(files, dateOf, (a, b) => dateOf(b) - dateOf(a));
    files = newestFirst.slice(0, MAX_PICTURES);
  }
  const ids: Candidates['ids'] = { camera: [], screenshot: [], chat: [], other: [] };
  yield* eachOf(files, file => ids[placeOf(file)].push(file.id));
  return { ids, count: files.length, notCompared };
}

const dateOf = (file: IndexedFile): number => file.modifiedMs ?? 0;
