import { useBinActions } from '../../hooks/bin/useBin';
import { isOffered } from '../../hooks/clean/rules/CleanRow';
import { useCleanActions } from '../../hooks/clean/useCleanActions';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useDeleteFiles } from '../../hooks/operations/useOperation';
import type { Tab } from '../../hooks/selection/selectionReducer';

export interface TabActions {
  canGo(file: IndexedFile): boolean;
  /** Opens the confirm sheet. */
  remove(files: readonly IndexedFile[]): void;
  /** Only in the bin. */
  restore?(files: readonly IndexedFile[]): void;
}

const [always, never] = [(): boolean => true, (): boolean => false];

/** Clean deletes only what it offers, with each row's kept copy and cautions. Files deletes anything. */
export function useTabActions(tab: Tab | null): TabActions {
  const deleteFiles = useDeleteFiles();
  const bin = useBinActions();
  const { deleteOffered } = useCleanActions();
  if (tab === 'clean') return { canGo: isOffered, remove: deleteOffered };
  if (tab === 'bin') return { canGo: always, ...bin };
  return { canGo: tab === null ? never : always, remove: deleteFiles };
}
