import { useMemo } from 'react';
import { DAY_MS } from '../fileIndex/rules/dates';
import type { Folder } from '../fileIndex/rules/Folder';
import { useKeepList } from '../keepList/useKeepList';
import { removeEmptyFolders, type Removal } from '../operations/folderOperations';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import { EMPTY_FOR_DAYS, notKept } from './rules/emptyFolders/emptyTrees';

interface EmptyFolders {
  folders: readonly Folder[];
  remove(folders: readonly Folder[]): Promise<Removal>;
}

export function useEmptyFolders(): EmptyFolders {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const trees = useAppSelector(({ clean }) => clean.results?.emptyFolders);
  const keepList = useKeepList();
  return {
    folders: useMemo(() => notKept(trees ?? [], keepList), [trees, keepList]),
    remove: folders => dispatch(removeEmptyFolders(folders, now() - EMPTY_FOR_DAYS * DAY_MS)),
  };
}
