import { useCallback, useMemo } from 'react';
import { FileSet } from '../fileIndex/rules/FileSet';
import { sumOf, type Tally } from '../fileIndex/rules/Tally';
import { useFileList, type FileListState } from '../fileIndex/useFileList';
import { useSelection } from '../selection/useSelection';
import type { KeepRule } from '../settings/settingRules';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { choiceTakenBack, keptCopyChosen } from './junkSlice';
import * as review from './reviewActions';
import { allSections, itemsWhere, type Section } from './rules/Findings';
import type { Category, JunkItem } from './rules/JunkItem';

const NO_SECTIONS: readonly Section[] = [];

/** A category's sections, or those of them with these ids. */
export function useSections(category: Category, ids?: readonly string[]): readonly Section[] {
  const sections = useAppSelector(({ clean }) => clean.results?.findings[category]) ?? NO_SECTIONS;
  return useMemo(() => {
    const wanted = new Set(ids);
    return ids ? sections.filter(({ id }) => wanted.has(id)) : sections;
  }, [sections, ids]);
}

/** One section's rows for the shared list. They are largest first already. */
export function useSectionList(items: readonly JunkItem[]): FileListState<JunkItem> {
  return useFileList(
    useCallback(
      function* () {
        return new FileSet(items, new Map([['size', items]]));
      },
      [items],
    ),
    'size',
  );
}

export function useSelectedTotal(sections: readonly Section[]): Tally {
  const { totalOf } = useSelection('clean');
  return useMemo(() => sumOf(sections.map(section => totalOf(section.items))), [sections, totalOf]);
}

interface Review {
  selectAll(): void;
  selectCautioned(): void;
  chooseKeepRule(rule: KeepRule): void;
  keepOriginals(categories: readonly Category[]): void;
  keepInstead(item: JunkItem): void;
  takeChoiceBack(keptCopy: JunkItem): void;
  deleteSelected(): void;
  keepSelected(): void;
}

export function useReview(sections: readonly Section[] = []): Review {
  const dispatch = useAppDispatch();
  return {
    selectAll: () => dispatch(review.selectAll(sections)),
    selectCautioned: () => dispatch(review.selectCautioned(sections)),
    chooseKeepRule: rule => dispatch(review.chooseKeepRule(rule)),
    keepOriginals: categories => dispatch(review.keepOriginals(categories)),
    takeChoiceBack: keptCopy => dispatch(choiceTakenBack(keptCopy)),
    keepInstead: item => dispatch(keptCopyChosen(item)),
    deleteSelected: () => dispatch(review.deleteSelected()),
    keepSelected: () => dispatch(review.keepSelected()),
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
