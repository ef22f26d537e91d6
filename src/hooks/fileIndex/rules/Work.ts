/** Long work that can pause wherever it yields. `inSlices.ts` runs it so that the screen can draw in between. */
export type Work<T> = Generator<typeof PAUSE | void, T, void>;

/** Yield this to end a slice early, so that the screen draws first. */
export const PAUSE = 'pause';

export type Compare<T> = (a: T, b: T) => number;

const PIECE = 2048;

export function* eachOf<T>(items: readonly T[], visit: (item: T, at: number) => void): Work<void> {
  for (let start = 0; start < items.length; start += PIECE) {
    if (start > 0) yield;
    visitPiece(items, start, visit);
  }
}

/** Apart from the generator, in which engines optimise loops less. */
function visitPiece<T>(
  items: readonly T[],
  start: number,
  visit: (item: T, at: number) => void,
): void {
  const end = Math.min(start + PIECE, items.length);
  for (let at = start; at < end; at++) visit(items[at] as T, at);
}

export function* filtered<T>(items: readonly T[], test: (item: T) => boolean): Work<T[]> {
  const found: T[] = [];
  yield* eachOf(items, item => test(item) && found.push(item));
  return found;
}

export function* mapped<T, Result>(
  items: readonly T[],
  map: (item: T, at: number) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  yield* eachOf(items, (item, at) => results.push(map(item, at)));
  return results;
}

/** A sorted copy. */
export function* sorted<T>(items: readonly T[], compare: Compare<T>): Work<T[]> {
  if (items.length <= PIECE) return items.slice().sort(compare);
  const middle = Math.ceil(items.length / 2);
  const left = yield* sorted(items.slice(0, middle), compare);
  yield;
  const right = yield* sorted(items.slice(middle), compare);
  let [l, r] = [0, 0];
  return yield* mapped(items, () => {
    const takesLeft =
      r === right.length || (l < middle && compare(left[l] as T, right[r] as T) <= 0);
    return (takesLeft ? left[l++] : right[r++]) as T;
  });
}

/** For reducers and commands, which cannot pause. */
export function atOnce<T>(work: Work<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
