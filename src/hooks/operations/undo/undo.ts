import pick from 'lodash/pick';
import type { AppThunk } from '../../app/RootState';
import { restoredWord } from '../../language/useWording';
import type { EndedRun } from '../OperationRun';
import { rowOf } from '../rules/operationTable';
import { startOperation } from '../startOperation';

/** Takes back `run`, or without it the operation whose summary is open. */
export function undo(run?: EndedRun): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const word = await dispatch(restoredWord());
    const { operation, history, undoable } = getState();
    const done = run ?? (operation.phase === 'done' ? operation.run : null);
    const row = done && rowOf(done.name).undo;
    if (!done?.plan || !done.hasDoneAnything || !row || (run && !undoable.includes(run)))
      return null;
    const { plan, arrivals, origin, keepEntries } = done;
    // The saved record has fewer lines, but knows what later operations have changed.
    const saved = history.records.find(({ id }) => id === done.record?.id);
    const record =
      saved && done.record ? { ...done.record, ...pick(saved, 'bytesReturned') } : null;
    const undone = { id: done.id, record, keepEntries };
    return dispatch(
      startOperation({ name: row.by, origin, fileCount: arrivals.length, undone }, index =>
        row.plan(index, { plan, arrivals }, word),
      ),
    );
  };
}
