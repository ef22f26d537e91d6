import { proposeDeletion } from '../deletion/proposeDeletion';
import { cautionsOfPlace } from '../deletion/rules/cautions';
import type { PlanItem } from '../deletion/rules/DeletionPlan';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { AppThunk } from '../store/createStore';

/** Spelled out: spreading is several times slower. */
function toItem({ id, name, folder, sizeBytes, modifiedMs, kind }: IndexedFile): PlanItem {
  return {
    id,
    name,
    folder,
    sizeBytes,
    modifiedMs,
    kind,
    category: kind,
    cautions: cautionsOfPlace(folder),
    keptId: null,
  };
}

/** Opens the confirm sheet. Files has compared nothing, so any file may be an only copy. */
export function deleteFiles(
  files: readonly IndexedFile[],
  folderIds?: readonly number[],
): AppThunk<void> {
  return proposeDeletion({
    origin: 'files',
    items: files.map(toItem),
    mayBeOnlyCopy: () => true,
    folderIds,
  });
}
