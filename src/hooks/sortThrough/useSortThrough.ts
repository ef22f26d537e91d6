import { useLayoutEffect, useMemo, useRef } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { isSelected } from '../selection/rules/Selection';
import type { Tab } from '../selection/selectionReducer';
import { useSelection } from '../selection/useSelection';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { placeIn, type Place } from './rules/Place';
import { decisionsTakenBack, fileDecided } from './sortThroughSlice';

export interface SortThrough extends Place {
  /** Of the decided files, those that are ticked. */
  discarded: IndexedFile[];
  /** Of the file on screen. Discarding only ticks it. */
  decide(isDiscarded: boolean): void;
  stepBack(): void;
  /** Asks about every file again. The ticks stay until their files come up. */
  startAgain(): void;
}

export function useSortThrough(tab: Tab, files: readonly IndexedFile[]): SortThrough {
  const dispatch = useAppDispatch();
  const ticks = useSelection(tab);
  const decisions = useAppSelector(state => state.sortThrough[tab]);
  const place = useMemo(() => placeIn(files, decisions.ids), [files, decisions.ids]);

  // Leaving the list ended its selection. Clean's outlives its pages, and drops a tick only for a reason.
  const atStart = useRef({ ticks, place, decisions });
  useLayoutEffect(() => {
    const start = atStart.current;
    const earlier = start.place.decided.filter(file => isSelected(start.decisions.discarded, file));
    if (tab !== 'clean') start.ticks.set(earlier, true);
  }, [tab]);

  return {
    ...place,
    discarded: place.decided.filter(ticks.has),
    decide(isDiscarded) {
      const [file] = place.upcoming;
      if (!file) return;
      ticks.set([file], isDiscarded);
      dispatch(fileDecided({ tab, file, isDiscarded }));
    },
    stepBack() {
      if (!place.latest) return;
      ticks.set([place.latest], false);
      dispatch(decisionsTakenBack({ tab, files: [place.latest] }));
    },
    startAgain: () => dispatch(decisionsTakenBack({ tab, files })),
  };
}
