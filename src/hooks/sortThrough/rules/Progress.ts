import { sizeInKey } from '../../decisions/rules/Decisions';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { keyFor, placeKeyOf, type Answered } from './Answer';

/** How far a list has been sorted through. */
export interface Progress {
  /** The first files that are still to decide. The first of them is on screen. */
  upcoming: IndexedFile[];
  decided: IndexedFile[];
  discarded: IndexedFile[];
  /** The one of the decided files that was decided last. */
  latest: IndexedFile | undefined;
}

const UPCOMING = 3;

/** `answers` are newest first. */
export function progressIn(files: readonly IndexedFile[], answers: readonly Answered[]): Progress {
  const positions = new Map(answers.map(([key], at) => [key, at]));
  const sizesBytes = new Set(answers.map(([key]) => sizeInKey(key)));
  const progress: Progress = { upcoming: [], decided: [], discarded: [], latest: undefined };
  let latestAt = Infinity;
  for (const file of files) {
    const at = sizesBytes.has(file.sizeBytes)
      ? (positions.get(placeKeyOf(file)) ?? positions.get(keyFor(file, 'discard')))
      : undefined;
    if (at === undefined) {
      if (progress.upcoming.length < UPCOMING) progress.upcoming.push(file);
      else if (progress.decided.length === answers.length) break;
      continue;
    }
    progress.decided.push(file);
    if (answers[at]?.[1] === 'discard') progress.discarded.push(file);
    if (at < latestAt) [latestAt, progress.latest] = [at, file];
  }
  return progress;
}
