import sumBy from 'lodash/sumBy';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import * as review from './reviewActions';
import { type Section, type Tally } from './rules/Findings';
import { CATEGORIES, type Category, type JunkItem } from './rules/JunkItem';
import { isSelected, type Selection } from './rules/Selection';

function selectSelection({ junk }: RootState): Selection | null {
  return junk.phase === 'review' ? junk.selection : null;
}

/** Of one category, or of all. */
export function useSelectedTotal(category?: Category): Tally {
  return useAppSelector(state => {
    const totals = selectSelection(state)?.totals;
    const counted = totals ? (category ? [category] : CATEGORIES).map(each => totals[each]) : [];
    return { count: sumBy(counted, 'count'), bytes: sumBy(counted, 'bytes') };
  }, shallowEqual);
}

export function useSelectedCountIn(section: Section): number {
  return useAppSelector(state => {
    const selection = selectSelection(state);
    if (!selection || selection.totals[section.items[0].category].count === 0) return 0;
    return sumBy(section.items, item => Number(isSelected(selection, item)));
  });
}

interface RowSelection {
  isTicked: boolean;
  toggle(): void;
  keepInstead(): void;
}

export function useRowSelection(item: JunkItem): RowSelection {
  const dispatch = useAppDispatch();
  const isTicked = useAppSelector(state => {
    const selection = selectSelection(state);
    return selection !== null && isSelected(selection, item);
  });
  return {
    isTicked,
    toggle: () => dispatch(review.setTick(item, !isTicked)),
    keepInstead: () => dispatch(review.keepInstead(item)),
  };
}

interface BulkSelection {
  selectAll(): void;
  selectCautioned(): void;
  clear(): void;
  keepOriginals(): void;
}

export function useBulkSelection(sections: readonly Section[]): BulkSelection {
  const dispatch = useAppDispatch();
  return {
    selectAll: () => dispatch(review.selectAll(sections)),
    selectCautioned: () => dispatch(review.selectCautioned(sections)),
    clear: () => dispatch(review.clearTicks(sections)),
    keepOriginals: () => dispatch(review.keepOriginals()),
  };
}
