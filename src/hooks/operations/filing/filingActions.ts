import type { Outcome } from 'storage-module';
import type { AppThunk } from '../../app/RootState';
import { listFiles, listOwnChanges } from '../../fileIndex/refreshIndex';
import { presentFolders, type FileIndex } from '../../fileIndex/rules/FileIndex';
import { isPartOfMarker, type Folder } from '../../fileIndex/rules/Folder';
import { volumeNameOf } from '../../keepList/rules/KeepList';
import { placeUsed } from '../../launch/launchSlice';
import { inSlices } from '../../work/inSlices';
import { releaseLock, waitForLock } from '../../work/lock';
import type { Work } from '../../work/rules/Work';
import { NO_TRANSFER, type OnClash, type PlannedTransfer } from '../rules/Transfer';
import { startTransfer } from '../startOperation';
import { folderEntered } from './filingSlice';
import { loadOf, type Chosen } from './rules/Chosen';
import { isNameTaken, type Naming } from './rules/nameRules';
import { clashesOf, transferTo, type Picked } from './rules/transferTo';

/** The files whose names are taken at the destination. */
export interface Clashes {
  count: number;
  firstName: string;
}

/** Moves or copies. Without `onClash` it starts only if no name is taken, and otherwise resolves to the clashes. */
export function transferChosen(
  chosen: Chosen,
  picked: Picked,
  onClash?: OnClash,
): AppThunk<Promise<Clashes | null>> {
  return async (dispatch, getState, { services: { storage } }) => {
    function* planIn(index: FileIndex): Work<PlannedTransfer> {
      const load = yield* loadOf(index, chosen);
      const transfer = yield* transferTo(index, load, picked);
      return { transfer: { ...transfer, onClash: onClash ?? 'refuse' }, missing: load.missing };
    }
    const known = getState().fileIndex.index;
    if (!known) return null;
    const planned = await inSlices(planIn(known), storage.nextTask);
    const clashes = onClash
      ? []
      : await inSlices(clashesOf(known, planned.transfer), storage.nextTask);
    if (clashes[0]) return { count: clashes.length, firstName: clashes[0].item.name };
    const { volume, path } = picked.destination;
    if (path !== '') dispatch(placeUsed({ volume: volumeNameOf(volume), path }));
    const fileCount = planned.transfer.routes.length;
    await dispatch(
      startTransfer({ name: picked.name, origin: chosen.origin, fileCount }, function* (index) {
        return index === known ? planned : yield* planIn(index);
      }),
    );
    return null;
  };
}

/** Of the one file or folder that was chosen. */
export function renameChosen(chosen: Chosen, name: string): AppThunk<Promise<void>> {
  const request = {
    name: 'rename',
    origin: chosen.origin,
    fileCount: chosen.files.length,
  } as const;
  return startTransfer(request, function* (index) {
    const { items, missing } = yield* loadOf(index, { ...chosen, folders: [] });
    const from = presentFolders(index).get(chosen.folders[0]?.prefix ?? '');
    const routes = items.map(item => ({ item, prefix: item.folder.prefix, name }));
    const renamedFolder = from ? { from, name } : null;
    return { transfer: { ...NO_TRANSFER, routes, renamedFolder, target: name }, missing };
  });
}

export function checkNameTaken(name: string, naming: Naming): AppThunk<Promise<boolean>> {
  return async (_, getState, { services: { storage } }) => {
    const { index } = getState().fileIndex;
    return index !== null && inSlices(isNameTaken(index, name, naming), storage.nextTask);
  };
}

/** The picker, if it is open, goes into the new folder. */
export function makeFolder(parent: Folder, name: string): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState, { services: { storage } }) => {
    await dispatch(waitForLock('operation', () => false));
    try {
      const { index } = getState().fileIndex;
      const present = index && presentFolders(index).get(parent.prefix);
      if (!present) return 'missing';
      await storage.beginOperation(index.indexId, [], 'rename');
      const outcome = await storage.makeFolder(present.id, name);
      await storage.finishOperation([]);
      const prefix = `${parent.prefix}${name}/`;
      await dispatch(outcome === 'ok' && !isPartOfMarker(prefix) ? listOwnChanges() : listFiles());
      if (outcome === 'ok') dispatch(folderEntered(prefix));
      return outcome;
    } catch {
      return 'system';
    } finally {
      dispatch(releaseLock());
    }
  };
}
