import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useDeleteFiles } from '../../hooks/files/useFiles';
import { useOffered } from '../../hooks/junk/useReview';
import type { Tab } from '../../hooks/selection/selectionReducer';

/** Clean deletes only what it offers, with that row's kept copy and cautions. Files deletes anything. */
export function useTabActions(tab: Tab, file: IndexedFile): { canGo: boolean; remove(): void } {
  const deleteFiles = useDeleteFiles();
  const offered = useOffered(tab === 'clean' ? file.id : null);
  if (tab === 'clean') return { canGo: offered.isOffered, remove: offered.remove };
  return { canGo: true, remove: () => deleteFiles([file]) };
}
