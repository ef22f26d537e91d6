import { useMemo } from 'react';
import { sumOf, type Tally } from '../fileIndex/rules/Tally';
import { useSelection } from '../selection/useSelection';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { keptCopyChosen, originalsChosen } from './junkSlice';
import * as review from './reviewActions';
import { allSections, itemsWhere, type Section } from './rules/Findings';
import type { JunkItem } from './rules/JunkItem';

export function useSelectedTotal(sections: readonly Section[]): Tally {
  const { totalOf } = useSelection('clean');
  return useMemo(() => sumOf(sections.map(section => totalOf(section.items))), [sections, totalOf]);
}

interface Review {
  selectAll(): void;
  selectCautioned(): void;
  clear(): void;
  keepOriginals(): void;
  keepInstead(item: JunkItem): void;
  deleteSelected(): void;
}

export function useReview(sections: readonly Section[] = []): Review {
  const dispatch = useAppDispatch();
  return {
    selectAll: () => dispatch(review.selectAll(sections)),
    selectCautioned: () => dispatch(review.selectCautioned(sections)),
    clear: () => dispatch(review.clearTicks(sections)),
    keepOriginals: () => dispatch(originalsChosen()),
    keepInstead: item => dispatch(keptCopyChosen(item)),
    deleteSelected: () => dispatch(review.deleteSelected()),
  };
}

/** Whether Clean offers this file for deletion, as it does no kept copy. */
export function useOffered(id: number | null): { isOffered: boolean; remove(): void } {
  const dispatch = useAppDispatch();
  const findings = useAppSelector(({ clean }) => clean.results?.findings);
  const items = useMemo(
    () =>
      findings && id !== null ? itemsWhere(allSections(findings), item => item.id === id) : [],
    [findings, id],
  );
  return { isOffered: items.length > 0, remove: () => dispatch(review.deleteItems(items)) };
}
