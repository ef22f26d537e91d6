import { useBinActions } from '../../hooks/bin/useBin';
import { isOffered } from '../../hooks/scan/rules/CleanRow';
import { useCleanActions } from '../../hooks/clean/useCleanActions';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import { useDeleteFiles } from '../../hooks/operations/useOperation';
import type { Tab } from '../../hooks/selection/selectionReducer';

export interface TabActions {
  canGo(file: IndexedFile): boolean;
  /** Opens the confirm sheet. */
  remove(files: readonly IndexedFile[]): void;
  /** Opens "More". Not in the bin. */
  openMore?(files: readonly IndexedFile[]): void;
  /** Only in the bin. */
  restore?(files: readonly IndexedFile[]): void;
}

const [always, never] = [(): boolean => true, (): boolean => false];

/** Clean deletes only what it offers, with each row's kept copy and cautions. Files deletes anything. */
export function useTabActions(tab: Tab | null): TabActions {
  const deleteFiles = useDeleteFiles();
  const bin = useBinActions();
  const { deleteOffered } = useCleanActions();
  const filing = useFiling();
  if (tab === null) return { canGo: never, remove: deleteFiles };
  if (tab === 'bin') return { canGo: always, ...bin };
  const openMore = (files: readonly IndexedFile[]): void => filing.openMore(tab, files);
  return tab === 'clean'
    ? { canGo: isOffered, remove: deleteOffered, openMore }
    : { canGo: always, remove: deleteFiles, openMore };
}
