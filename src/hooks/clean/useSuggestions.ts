import { useCallback, useMemo } from 'react';
import { DAY_MS } from '../fileIndex/rules/dates';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useFileList, type FileListState } from '../lists/useFileList';
import { removeEmptyFolders, type Removal } from '../operations/removeEmptyFolders';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import { chooseAge } from './cleanActions';
import { EMPTY_FOR_DAYS, notKept } from './rules/emptyFolders/emptyTrees';
import { onInternalStorage, type Suggestion } from './rules/suggestions/Suggestion';

export function useSuggestions(isInternalOnly: boolean): readonly Suggestion[] {
  const all = useAppSelector(({ clean }) => clean.suggestions);
  return useMemo(() => (isInternalOnly ? onInternalStorage(all) : all), [all, isInternalOnly]);
}

/** One of them, or one of their parts. Undefined once nothing is left of it. */
export function useSuggestion(key: string, isInternalOnly: boolean): Suggestion | undefined {
  return useSuggestions(isInternalOnly)
    .flatMap(each => [each, ...each.parts])
    .find(each => each.key === key);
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
  return (suggestion, days) => dispatch(chooseAge(suggestion, days));
}

interface EmptyFolders {
  folders: readonly Folder[];
  remove(folders: readonly Folder[]): Promise<Removal>;
}

export function useEmptyFolders(): EmptyFolders {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const trees = useAppSelector(({ clean }) => clean.results?.emptyFolders);
  const indexId = useAppSelector(({ clean }) => clean.results?.classified.index.indexId ?? '');
  const keepList = useAppSelector(({ clean }) => clean.choices.keepList);
  return {
    folders: useMemo(() => notKept(trees ?? [], keepList), [trees, keepList]),
    remove: folders =>
      dispatch(removeEmptyFolders(indexId, folders, now() - EMPTY_FOR_DAYS * DAY_MS)),
  };
}
