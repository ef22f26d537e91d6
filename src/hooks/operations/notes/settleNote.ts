import type { AppThunk } from '../../app/RootState';
import { listFiles } from '../../fileIndex/refreshIndex';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { cleanupRecorded } from '../../history/historySlice';
import { withShares } from '../../history/rules/CleanupRecord';
import { entriesMoved } from '../../keepList/keepListSlice';
import { entriesAfterRestore } from '../../keepList/rules/entriesAfterRestore';
import { restoredWord } from '../../language/useWording';
import { inSlices } from '../../work/inSlices';
import { runJob } from '../../work/runJob';
import { mendKeepList } from '../followKeepEntries';
import { isDirect } from '../rules/operationTable';
import { startOperation } from '../startOperation';
import { noteSettled, selectNoteToSettle, settledClosed } from './notesSlice';
import { canBeSettled, type Note, type NotedFile } from './rules/Note';
import { restoredUnderMarks } from './rules/restoredUnderMarks';
import { planRest, whereaboutsOf } from './rules/whereabouts';

/** The saved record of a killed operation holds only what had gone by its last step. */
function completeRecord({ record, isUndo }: Note, done: readonly NotedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    const saved = getState().history.records.find(({ id }) => id === record?.id);
    if (!record || !saved?.interrupted) return;
    const shares = done.flatMap(({ share }) => share ?? []);
    const { finishedAt, itemsFailed } = saved;
    const interrupted = isUndo && record.interrupted;
    const whole = withShares(record, shares, isUndo ? -1 : 1);
    dispatch(cleanupRecorded({ ...whole, finishedAt, itemsFailed, interrupted }));
  };
}

/** The engine names a file that comes back from the bin to find its own name taken, so no note can foresee that name. */
function protectRestored(index: FileIndex, done: readonly NotedFile[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const moved = restoredUnderMarks(index, done, await dispatch(restoredWord()));
    const added = entriesAfterRestore(getState().keepList.entries, moved);
    if (added.length > 0) dispatch(entriesMoved({ added, removed: [] }));
  };
}

/** Removes the half files of one operation that was cut short, mends the Keep list and History, and tells the owner. */
export const settleNote = (): AppThunk<Promise<void>> =>
  runJob({
    name: 'refresh',
    isCatchingUp: true,
    run:
      () =>
      async (dispatch, getState, { services: { storage }, savedData }) => {
        const note = selectNoteToSettle(getState());
        if (!note) return;
        await storage.removeHalfFiles(note.id);
        const index = await dispatch(listFiles());
        if (!canBeSettled(note, index)) return;
        const { done, left } = await inSlices(whereaboutsOf(index, note), storage.nextTask);
        const inBoth = left.filter(({ copy }) => copy).map(({ noted }) => noted);
        if (note.files) {
          const arrivedPaths = [...done, ...inBoth].flatMap(({ to }) => to ?? []);
          await dispatch(mendKeepList(note.followers, index, arrivedPaths));
          await dispatch(protectRestored(index, done));
          dispatch(completeRecord(note, done));
        }
        await savedData.flush();
        await storage.removeNote(note.id);
        const [doneCount, bothCount] = [done.length, inBoth.length];
        dispatch(noteSettled({ note, doneCount, bothCount, leftCount: left.length - bothCount }));
      },
  });

/** Only a move or a copy. What deletes is confirmed anew, with its evidence. */
export const canGoOn = ({ name, files }: Note): boolean =>
  isDirect(name) && files?.[0] !== undefined && files[0].to !== null;

/** Carries out the rest of the operation that the owner has just been told of. */
export function goOn(): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const { settled } = getState().notes;
    const name = settled?.note.name;
    if (!settled || !name || !isDirect(name)) return null;
    const { note, leftCount, bothCount } = settled;
    const request = { name, origin: note.origin, fileCount: leftCount + bothCount };
    const started = dispatch(startOperation(request, index => planRest(index, note)));
    dispatch(settledClosed());
    return started;
  };
}
