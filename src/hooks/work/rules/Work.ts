/** Long work that can pause wherever it yields. `inSlices.ts` runs it so that the screen can draw in between. */
export type Work<T> = Generator<typeof PAUSE | void, T, void>;

/** Yield this to end a slice early, so that the screen draws first. */
export const PAUSE = 'pause';

export type Compare<T> = (a: T, b: T) => number;

const PIECE = 2048;
const FEW = 64;

/** `visit` gets the positions from `start` up to `end`. Its own loop over them is quicker than a call for each. */
export function* inPieces(count: number, visit: (start: number, end: number) => void): Work<void> {
  for (let start = 0; start < count; start += PIECE) {
    if (start > 0) yield;
    visit(start, Math.min(start + PIECE, count));
  }
}

export const eachOf = <T>(items: readonly T[], visit: (item: T, at: number) => void): Work<void> =>
  inPieces(items.length, (start, end) => {
    for (let at = start; at < end; at++) visit(items[at] as T, at);
  });

export function* filtered<T>(items: readonly T[], test: (item: T) => boolean): Work<T[]> {
  const found: T[] = [];
  yield* inPieces(items.length, (start, end) =>
    found.push(...items.slice(start, end).filter(test)),
  );
  return found;
}

export function* mapped<T, Result>(
  items: readonly T[],
  map: (item: T, at: number) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  yield* inPieces(items.length, (start, end) => {
    for (let at = start; at < end; at++) results.push(map(items[at] as T, at));
  });
  return results;
}

/** A sorted copy. */
export function* sorted<T>(items: readonly T[], compare: Compare<T>): Work<T[]> {
  if (items.length <= PIECE) return items.slice().sort(compare);
  const middle = Math.ceil(items.length / 2);
  const left = yield* sorted(items.slice(0, middle), compare);
  yield;
  const right = yield* sorted(items.slice(middle), compare);
  return yield* merged(left, right, compare);
}

/** Two sorted lists as one. */
export function* merged<T>(
  left: readonly T[],
  right: readonly T[],
  compare: Compare<T>,
): Work<T[]> {
  const both: T[] = [];
  let [l, r] = [0, 0];
  yield* inPieces(left.length + right.length, (start, end) => {
    for (let at = start; at < end; at++) {
      const takesLeft =
        r === right.length || (l < left.length && compare(left[l] as T, right[r] as T) <= 0);
      both.push((takesLeft ? left[l++] : right[r++]) as T);
    }
  });
  return both;
}

/**
 * As `sorted`, for a `compare` that puts the highest `rankOf` first, which is never negative. The engine sorts plain numbers
 * many times faster than it calls a function, so each holds a rank and a position, and `compare` only breaks the ties.
 */
export function* sortedByRank<T>(
  items: readonly T[],
  rankOf: (item: T) => number,
  compare: Compare<T>,
): Work<T[]> {
  const count = items.length;
  if (count < FEW) return items.slice().sort(compare);
  const keys = new Float64Array(count);
  let highest = 0;
  yield* inPieces(count, (from, to) => {
    for (let at = from; at < to; at++) {
      const rank = (keys[at] = rankOf(items[at] as T));
      if (rank > highest) highest = rank;
    }
  });
  // Ranks are made as coarse as it takes for each key to stay exact.
  const step = Math.ceil(((highest + 1) * count) / 2 ** 52);
  yield* inPieces(count, (from, to) => {
    for (let at = from; at < to; at++)
      keys[at] = Math.floor((highest - (keys[at] ?? 0)) / step) * count + at;
  });
  yield;
  keys.sort();
  yield;
  const ties: [start: number, end: number][] = [];
  let [start, tieKey] = [0, -1];
  const result = yield* mapped(items, (_, at) => {
    const key = keys[at] ?? 0;
    const position = key % count;
    if (key - position !== tieKey) {
      if (at - start > 1) ties.push([start, at]);
      start = at;
      tieKey = key - position;
    }
    return items[position] as T;
  });
  for (const [at, [from, end]] of [...ties, [start, count] as const].entries()) {
    const tied = result.slice(from, end);
    const inOrder = tied.length < FEW ? tied.sort(compare) : yield* sorted(tied, compare);
    inOrder.forEach((item, offset) => (result[from + offset] = item));
    if (at % FEW === 0 || tied.length >= FEW) yield;
  }
  return result;
}

/** Null if it is no longer wanted at one of its pauses. */
export function* until<T>(isUnwanted: () => boolean, work: Work<T>): Work<T | null> {
  while (!isUnwanted()) {
    const step = work.next();
    if (step.done) return step.value;
    yield step.value;
  }
  return null;
}

/** For commands, which need no pauses. */
export function atOnce<T>(work: Work<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
