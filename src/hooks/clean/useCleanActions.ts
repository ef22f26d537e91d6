import { useCallback, useMemo } from 'react';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { sumOf, type Tally } from '../fileIndex/rules/Tally';
import { useFileList, type FileListState } from '../lists/useFileList';
import { useSelection } from '../selection/useSelection';
import type { KeepRule } from '../settings/settingRules';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import * as actions from './cleanActions';
import { keptCopyChosen } from './cleanSlice';
import { CATEGORIES, type Category } from '../scan/rules/categories';
import type { CleanRow } from '../scan/rules/CleanRow';
import type { Section } from '../scan/rules/Section';

/** A category's sections, or those of them with these ids. */
export function useSections(category: Category, ids?: readonly string[]): readonly Section[] {
  const sections = useAppSelector(({ clean }) => clean.sections[category]);
  return useMemo(() => {
    const wanted = new Set(ids);
    return ids ? sections.filter(({ id }) => wanted.has(id)) : sections;
  }, [sections, ids]);
}

export const useHasOffer = (): boolean =>
  useAppSelector(
    ({ clean: { sections, suggestions } }) =>
      suggestions.length > 0 || CATEGORIES.some(category => sections[category].length > 0),
  );

/** One section's rows for the shared list. */
export function useSectionList(items: readonly CleanRow[]): FileListState<CleanRow> {
  const isLargestFirst = useAppSelector(({ clean }) => clean.results?.isLargestFirst);
  return useFileList(
    useCallback(
      function* () {
        return new FileSet(items, new Map(isLargestFirst ? [['size', items]] : []));
      },
      [items, isLargestFirst],
    ),
    'size',
  );
}

export function useSelectedTotal(sections: readonly Section[]): Tally {
  const { totalOf } = useSelection('clean');
  return useMemo(() => sumOf(sections.map(section => totalOf(section.items))), [sections, totalOf]);
}

interface CleanActions {
  selectAll(): void;
  selectCautioned(): void;
  chooseKeepRule(rule: KeepRule): void;
  chooseKeptCopy(group: Section, copy: CleanRow | null): void;
  deleteSelected(): void;
  deleteOffered(files: readonly IndexedFile[]): void;
  keepSelected(): void;
}

export function useCleanActions(sections: readonly Section[] = []): CleanActions {
  const dispatch = useAppDispatch();
  return {
    selectAll: () => dispatch(actions.selectAll(sections)),
    selectCautioned: () => dispatch(actions.selectCautioned(sections)),
    chooseKeepRule: rule => dispatch(actions.chooseKeepRule(rule)),
    chooseKeptCopy: (group, copy) => dispatch(keptCopyChosen({ group, copy })),
    deleteSelected: () => dispatch(actions.deleteSelected()),
    deleteOffered: files => dispatch(actions.deleteOffered(files)),
    keepSelected: () => dispatch(actions.keepSelected()),
  };
}
