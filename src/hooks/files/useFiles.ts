import { useCallback, useEffect, useMemo, useState } from 'react';
import type { VolumeUsage } from 'storage-module';
import { deleteFiles } from '../deletion/deleteFiles';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Tally } from '../fileIndex/rules/Tally';
import { useFileList, type FileListState } from '../fileIndex/useFileList';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useSliced } from '../fileIndex/useSliced';
import { useSelection, type Ticks } from '../selection/useSelection';
import { useSettings } from '../settings/useSettings';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { hiddenShown } from './filesSlice';
import { breakdownOf, type Breakdown } from './rules/Breakdown';
import { contentsOf, type FolderContents } from './rules/FolderContents';
import { overviewOf, type Overview } from './rules/Overview';
import { cutOffsAt, filesIn, sortAhead, type CutOffs, type Scope } from './rules/Scope';

const NO_FILES = new FileSet([]);

/** From the time of the listing, so that a tile and its list agree. */
function useCutOffs(index: FileIndex | null): CutOffs {
  const { largeFileMB } = useSettings().settings;
  const listedAtMs = index?.listedAtMs ?? 0;
  return useMemo(() => cutOffsAt(listedAtMs, largeFileMB), [listedAtMs, largeFileMB]);
}

/** Null while there is no index. */
export function useOverview(): Overview | null {
  const index = useKnownIndex();
  const cutOffs = useCutOffs(index);
  const files = index?.present.files;
  return useSliced(
    useCallback(
      function* () {
        return files ? yield* overviewOf(files, cutOffs) : null;
      },
      [files, cutOffs],
    ),
  ).value;
}

export function useBreakdownOf(
  overview: Overview | null,
): (volume: VolumeUsage) => Breakdown | null {
  const index = useKnownIndex();
  const sawAll = index?.access.allFiles === true && index.status === 'done';
  // A card that came after the listing has no breakdown yet.
  const isListed = (volume: VolumeUsage): boolean =>
    index?.volumes.some(({ root }) => root === volume.root) === true;
  return volume => (overview && isListed(volume) ? breakdownOf(overview, volume, sawAll) : null);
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
    ('category' in scope && (scope.category === 'large' || scope.category === 'hidden'));
  return useFileList(
    useCallback(() => filesIn(present, scope, cutOffs), [present, scope, cutOffs]),
    isBySize ? 'size' : 'date',
  );
}

interface FolderView {
  folder: Folder | null;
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
    contents: value,
    showsHidden,
    showHidden: isOn => dispatch(hiddenShown(isOn)),
  };
}

export interface FilesSelection {
  ticks: Ticks;
  total: Tally;
  leftOutCount: number;
  selected(): IndexedFile[];
}

/** It ends with the page that uses it: no tick outlives the sight of its file. */
export function useFilesSelection(): FilesSelection {
  const ticks = useSelection('files');
  const { files } = useKnownIndex()?.present ?? NO_FILES;
  useEffect(() => ticks.clear, [ticks.clear]);
  const total = useMemo(() => ticks.totalOf(files), [ticks, files]);
  const leftOutCount = useAppSelector(state => state.files.leftOutCount);
  return { ticks, total, leftOutCount, selected: () => files.filter(ticks.has) };
}

export function useDeleteFiles(): (...what: Parameters<typeof deleteFiles>) => void {
  const dispatch = useAppDispatch();
  return (...what) => dispatch(deleteFiles(...what));
}
