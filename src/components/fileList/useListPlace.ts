import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { LongListHandle } from '../screen/LongList';
import { TOUCH_TARGET } from '../theme/theme';
import { indexAt } from './indexAt';

export interface EntriesOfFiles<Entry> {
  list: RefObject<LongListHandle<Entry> | null>;
  entries: readonly Entry[];
  /** None for a heading. It must stay the same. */
  filesOf(entry: Entry): readonly IndexedFile[];
}

interface Options<Entry> extends EntriesOfFiles<Entry> {
  resetKey: unknown;
  /** It comes into view, if it is not. */
  viewed: { id: number } | null;
}

interface ScrollPosition {
  /** Of the first entry in view that has files. */
  index: number;
  /** How many headings show above it. */
  headingCount: number;
  /** Of the entry at the very top. */
  hiddenDp: number;
}

const SLIVER_DP = 8;

/** The index in `after` of the first file from `from` on in `before` that is in both, or else the last one. */
function indexAfterChange<Entry>(
  before: readonly Entry[],
  from: number,
  { entries: after, filesOf }: Omit<EntriesOfFiles<Entry>, 'list'>,
): number {
  const indexById: number[] = [];
  after.forEach((entry, at) => {
    for (const { id } of filesOf(entry)) indexById[id] = at;
  });
  for (let at = from; at < before.length; at++) {
    const staying = filesOf(before[at] as Entry).find(({ id }) => id in indexById);
    if (staying) return indexById[staying.id] ?? 0;
  }
  return after.length - 1;
}

/** Keeps the files that are at the top of a list there when its entries change. Call the result at each scroll: it gives the index at the top. */
export function useListPlace<Entry>({
  list,
  entries,
  filesOf,
  resetKey,
  viewed,
}: Options<Entry>): () => number {
  const place = useRef<ScrollPosition | null>(null);
  const shown = useRef({ entries, resetKey });
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = { entries, resetKey };
    if (before.resetKey !== resetKey) place.current = null;
    if (!place.current || before.entries === entries || entries.length === 0) return;
    const index = indexAfterChange(before.entries, place.current.index, { entries, filesOf });
    place.current = { ...place.current, index };
    // Rows have fewer headings than a grid. Room for one that is gone would show the files before.
    const highest = Math.max(index - place.current.headingCount, 0);
    let top = index;
    while (top > highest && filesOf(entries[top - 1] as Entry).length === 0) top--;
    // A row is lower than a line of tiles, and must not end up above the top.
    list.current?.scrollTo(top, Math.min(place.current.hiddenDp, TOUCH_TARGET));
  }, [list, entries, filesOf, resetKey]);

  useEffect(() => {
    const visible = viewed && list.current?.flashList()?.computeVisibleIndices();
    if (!visible) return;
    const index = shown.current.entries.findIndex(entry =>
      filesOf(entry).some(({ id }) => id === viewed.id),
    );
    if (index >= 0 && (index < visible.startIndex || index > visible.endIndex))
      list.current?.scrollTo(index);
  }, [list, filesOf, viewed]);

  return () => {
    const flashList = list.current?.flashList();
    if (!flashList) return 0;
    const scrolledDp = flashList.getAbsoluteLastScrollOffset() - flashList.getFirstItemOffset();
    // An entry of which only a sliver shows does not count.
    const top = indexAt(flashList, scrolledDp + SLIVER_DP);
    let index = top;
    while (index < entries.length - 1 && filesOf(entries[index] as Entry).length === 0) index++;
    const hiddenDp = scrolledDp - (flashList.getLayout(top)?.y ?? 0);
    place.current = scrolledDp > 0 ? { index, headingCount: index - top, hiddenDp } : null;
    return top;
  };
}
