import { useBinActions } from '../../hooks/bin/useBin';
import { useOffered } from '../../hooks/clean/useCleanActions';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useDeleteFiles } from '../../hooks/operations/useOperation';
import type { Tab } from '../../hooks/selection/selectionReducer';

interface TabActions {
  canGo: boolean;
  remove(): void;
  /** Only in the bin. */
  restore?(): void;
}

/** Clean deletes only what it offers, with that row's kept copy and cautions. Files deletes anything. */
export function useTabActions(tab: Tab | null, file: IndexedFile): TabActions {
  const deleteFiles = useDeleteFiles();
  const bin = useBinActions();
  const offered = useOffered(tab === 'clean' ? file.id : null);
  if (tab === 'clean') return { canGo: offered.isOffered, remove: offered.remove };
  if (tab === 'bin')
    return { canGo: true, remove: () => bin.remove([file]), restore: () => bin.restore([file]) };
  return { canGo: tab !== null, remove: () => deleteFiles([file]) };
}
