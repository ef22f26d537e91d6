import type { UnknownAction } from '@reduxjs/toolkit';
import { indexDropped } from '../../fileIndex/indexSlice';
import { historyCleared } from '../../history/historySlice';
import type { EndedRun } from '../OperationRun';
import { operationEnded } from '../operationSlice';
import { rowOf } from '../rules/operationTable';
import { prefixAbove, prefixesAbove } from '../rules/Route';

const MOST_RUNS = 5;

/** Whether `later` took away a file or a folder that `earlier` had put in place. */
function touches(later: EndedRun, earlier: EndedRun): boolean {
  if (!later.hasDoneAnything || rowOf(later.name).keepsSource) return false;
  if (later.undone?.id === earlier.id) return true;
  const ids = new Set(earlier.handled.map(({ id }) => id));
  if (later.handled.some(({ id }) => ids.has(id))) return true;
  const placed = (earlier.plan?.folders ?? []).flatMap(each => (each.merges ? [] : each.prefix));
  // A new folder lies in its `from`, which stays as it is.
  const taken = (later.plan?.folders ?? []).flatMap(({ from, prefix }) =>
    prefixAbove(prefix) === from.prefix ? [] : from.prefix,
  );
  const aboveTaken = prefixesAbove([...taken, ...later.handled.map(each => each.folder.prefix)]);
  const arrivedPaths = taken.length > 0 ? earlier.arrivals.map(each => each.absolutePath) : [];
  const abovePlaced = prefixesAbove([...placed, ...arrivedPaths]);
  return placed.some(each => aboveTaken.has(each)) || taken.some(each => abovePlaced.has(each));
}

/** The moves and renames that can still be undone, newest first. They go by ids, so they end with their index. */
export function undoableReducer(
  state: readonly EndedRun[] = [],
  action: UnknownAction,
): readonly EndedRun[] {
  if (indexDropped.match(action) || historyCleared.match(action)) return [];
  if (!operationEnded.match(action)) return state;
  const { run } = action.payload;
  const own = rowOf(run.name).undo?.outlastsSummary && run.hasDoneAnything ? [run] : [];
  return [...own, ...state.filter(earlier => !touches(run, earlier))].slice(0, MOST_RUNS);
}
