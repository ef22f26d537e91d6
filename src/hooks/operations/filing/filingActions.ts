import type { AppThunk } from '../../app/RootState';
import type { Folder } from '../../fileIndex/rules/Folder';
import { volumeNameOf } from '../../keepList/rules/KeepList';
import { placeUsed } from '../../launch/launchSlice';
import { inSlices } from '../../work/inSlices';
import { releaseLock, takeLock } from '../../work/lock';
import { planAfresh, planFrom, type PlanIn, type PlannedIn } from '../planAfresh';
import { rowOf } from '../rules/operationTable';
import { startOperation } from '../startOperation';
import type { FilesAndFolders } from '../transfer/rules/FilesAndFolders';
import {
  planFolderRename,
  planRename,
  planTransfer,
  type OnClash,
  type PlannedTransfer,
} from '../transfer/rules/planTransfer';
import type { PickerOperation } from './filingSlice';
import { isNameTaken, type Naming } from './rules/nameRules';

/** The files and folders whose names are taken at the destination. */
export interface Clashes {
  count: number;
  firstName: string;
}

/** Null while other work has the lock, or if the listing fails. The operation then looks for itself. */
function planAfreshIfFree(
  planIn: PlanIn<PlannedTransfer>,
): AppThunk<Promise<PlannedIn<PlannedTransfer> | null>> {
  return async dispatch =>
    dispatch(takeLock('operation'))
      ? dispatch(planAfresh(planIn))
          .catch(() => null)
          .finally(() => dispatch(releaseLock()))
      : null;
}

/** Moves or copies. Without `onClash` it starts only if no name is taken, and otherwise resolves to the clashes. */
export function transferTo(
  name: PickerOperation,
  what: FilesAndFolders,
  destination: Folder,
  onClash?: OnClash,
): AppThunk<Promise<Clashes | null>> {
  return async (dispatch, getState) => {
    const { keepsSource = false } = rowOf(name);
    const planIn: PlanIn<PlannedTransfer> = index =>
      planTransfer(index, what, { destination, keepsSource, onClash: onClash ?? 'refuse' });
    const fresh = await dispatch(planAfreshIfFree(planIn));
    const known = getState().fileIndex.index;
    if (!known) return null;
    const { takenNames, items } = (fresh ?? (await dispatch(planFrom(known, planIn)))).planned;
    if (!onClash && takenNames[0]) return { count: takenNames.length, firstName: takenNames[0] };
    const { volume, path } = destination;
    if (path !== '') dispatch(placeUsed({ volume: volumeNameOf(volume), path }));
    const request = { name, origin: what.origin, fileCount: items.length };
    await dispatch(startOperation(request, planIn, fresh ?? undefined));
    return null;
  };
}

/** Of the one file or folder in `what`. */
export function renameTo(what: FilesAndFolders, name: string): AppThunk<Promise<unknown>> {
  const { origin, files, folders } = what;
  const [folder] = folders;
  return folder
    ? startOperation({ name: 'renameFolder', origin, fileCount: 0 }, index =>
        planFolderRename(index, folder.prefix, name),
      )
    : startOperation({ name: 'rename', origin, fileCount: files.length }, index =>
        planRename(index, what, name),
      );
}

/** With `what`, a name that one of its companions would get counts too. */
export function checkNameTaken(
  name: string,
  naming: Naming,
  what?: FilesAndFolders,
): AppThunk<Promise<boolean>> {
  return async (_, getState, { services: { storage } }) => {
    const { index } = getState().fileIndex;
    if (!index) return false;
    if (!what?.files.length) return inSlices(isNameTaken(index, name, naming), storage.nextTask);
    return (await inSlices(planRename(index, what, name), storage.nextTask)).takenNames.length > 0;
  };
}
