import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useFileList, type FileListState } from '../lists/useFileList';
import { removeEmptyFolders, type Removal } from '../operations/folderOperations';
import { useTabSelection, type TabSelection } from '../selection/useTabSelection';
import { useSettings } from '../settings/useSettings';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { useSliced } from '../work/useSliced';
import { folderToggled, hiddenShown } from './filesSlice';
import { followFolderTicks } from './followFolderTicks';
import { contentsOf, type FolderContents, type Subfolder } from './rules/FolderContents';
import { overviewOf, type Overview } from './rules/Overview';
import { cutOffsAt, filesIn, sortAhead, type CutOffs, type Scope } from './rules/Scope';

const NO_FILES = new FileSet([]);

/** From the time of the listing, so that a tile and its list agree. */
function useCutOffs(index: FileIndex | null): CutOffs {
  const { largeFileMB } = useSettings().settings;
  const listedAtMs = index?.listedAtMs ?? 0;
  return useMemo(() => cutOffsAt(listedAtMs, largeFileMB), [listedAtMs, largeFileMB]);
}

/** An overview, with the index that it is of. It can lag behind the newest one for a moment. */
export type IndexOverview = Overview & { index: FileIndex };

/** Null while there is no index. */
export function useOverview(): IndexOverview | null {
  const index = useKnownIndex();
  const cutOffs = useCutOffs(index);
  return useSliced(
    useCallback(
      function* () {
        return index && { ...(yield* overviewOf(index.present.files, cutOffs)), index };
      },
      [index, cutOffs],
    ),
  ).value;
}

export function useSortedAhead(): void {
  const index = useKnownIndex();
  const cutOffs = useCutOffs(index);
  const present = index?.present ?? NO_FILES;
  useSliced(useCallback(() => sortAhead(present, cutOffs), [present, cutOffs]));
}

export function useScopeList(scope: Scope): FileListState<IndexedFile> {
  const index = useKnownIndex();
  const cutOffs = useCutOffs(index);
  const present = index?.present ?? NO_FILES;
  const isBySize =
    'app' in scope ||
    ('ids' in scope && scope.about === 'forCard') ||
    ('category' in scope &&
      (scope.isLargestFirst || scope.category === 'large' || scope.category === 'hidden'));
  return useFileList(
    useCallback(() => filesIn(present, scope, cutOffs), [present, scope, cutOffs]),
    isBySize ? 'size' : 'date',
  );
}

interface FolderView {
  folder: Folder | null;
  isGone: boolean;
  contents: FolderContents | null;
  showsHidden: boolean;
  showHidden(showsHidden: boolean): void;
}

export function useFolder(openedId: number | null): FolderView {
  const dispatch = useAppDispatch();
  const index = useKnownIndex();
  // In a new index the id would name another folder.
  const [openedIn] = useState(index?.indexId);
  const folderId = index?.indexId === openedIn ? openedId : null;
  const showsHidden = useAppSelector(({ files }) => files.showsHidden);
  const { value } = useSliced(
    useCallback(
      function* () {
        return index && (yield* contentsOf(index, folderId, showsHidden));
      },
      [index, folderId, showsHidden],
    ),
  );
  return {
    folder: index?.folders[folderId ?? -1] ?? null,
    isGone: index?.goneFolderIds.includes(folderId ?? -1) === true,
    contents: value,
    showsHidden,
    showHidden: isOn => dispatch(hiddenShown(isOn)),
  };
}

export interface FilesSelection extends TabSelection {
  leftOutCount: number;
  folders: readonly Folder[];
  toggleFolder(folder: Folder): void;
  removeEmptyFolders(folders: readonly Folder[]): Promise<Removal>;
}

/** It starts and ends with the page that uses it, and so does its notice about the Keep list. */
export function useFilesSelection(subfolders?: readonly Subfolder[]): FilesSelection {
  const dispatch = useAppDispatch();
  const selection = useTabSelection('files');
  const { leave } = selection.ticks;
  useLayoutEffect(() => {
    leave();
    return leave;
  }, [leave]);
  useEffect(() => {
    if (subfolders) dispatch(followFolderTicks(subfolders));
  }, [dispatch, subfolders, selection.ticks]);
  return {
    ...selection,
    leftOutCount: useAppSelector(({ files }) => files.leftOutCount),
    folders: useAppSelector(({ files }) => files.folders),
    toggleFolder: folder => dispatch(folderToggled(folder)),
    removeEmptyFolders: folders => dispatch(removeEmptyFolders(folders)),
  };
}
