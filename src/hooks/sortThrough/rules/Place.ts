import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

/** How far a list has been sorted through. */
export interface Place {
  /** The first files that are still to decide. The first of them is on screen. */
  upcoming: IndexedFile[];
  decided: IndexedFile[];
  /** The one of those that was decided last. */
  latest: IndexedFile | undefined;
}

const UPCOMING = 3;

export function placeIn(files: readonly IndexedFile[], decidedIds: readonly number[]): Place {
  // By id: when it was decided, from 1.
  const turns = new Int32Array(decidedIds.reduce((most, id) => Math.max(most, id + 1), 0));
  decidedIds.forEach((id, at) => (turns[id] = at + 1));
  const place: Place = { upcoming: [], decided: [], latest: undefined };
  let latestTurn = 0;
  for (const file of files) {
    const turn = turns[file.id] ?? 0;
    if (turn > 0) place.decided.push(file);
    else if (place.upcoming.length < UPCOMING) place.upcoming.push(file);
    else if (place.decided.length === decidedIds.length) break;
    if (turn > latestTurn) [latestTurn, place.latest] = [turn, file];
  }
  return place;
}
