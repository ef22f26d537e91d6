import { useCallback, useMemo } from 'react';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useFileList, type FileListState } from '../lists/useFileList';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { ageChosen } from './ageChosen';
import { onInternalStorage, withKey, type Suggestion } from './rules/Suggestion';

export function useSuggestions(isInternalOnly: boolean): readonly Suggestion[] {
  const all = useAppSelector(({ clean }) => clean.suggestions);
  return useMemo(() => (isInternalOnly ? onInternalStorage(all) : all), [all, isInternalOnly]);
}

/** One of them, or one of their parts. Undefined once nothing is left of it. */
export function useSuggestion(key: string, isInternalOnly: boolean): Suggestion | undefined {
  return withKey(useSuggestions(isInternalOnly), key);
}

export function useSuggestionList(files: readonly IndexedFile[]): FileListState<IndexedFile> {
  return useFileList(
    useCallback(
      function* () {
        return new FileSet(files);
      },
      [files],
    ),
    'size',
  );
}

export function useChooseAge(): (suggestion: Suggestion, days: number) => void {
  const dispatch = useAppDispatch();
  return ({ key }, days) => dispatch(ageChosen({ key, days }));
}
