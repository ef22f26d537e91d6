import type { AppThunk } from '../app/RootState';
import { listFiles } from '../fileIndex/refreshIndex';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { inSlices } from '../work/inSlices';
import type { Work } from '../work/rules/Work';
import type { Planned } from './rules/Plan';

export type PlanIn<Result extends Planned = Planned> = (index: FileIndex) => Work<Result> | Result;

export interface PlannedIn<Result extends Planned = Planned> {
  index: FileIndex;
  planned: Result;
}

export function planFrom<Result extends Planned>(
  index: FileIndex,
  planIn: PlanIn<Result>,
): AppThunk<Promise<PlannedIn<Result>>> {
  return async (_, __, { services: { storage } }) => {
    const work = planIn(index);
    return { index, planned: 'items' in work ? work : await inSlices(work, storage.nextTask) };
  };
}

/** Plans from the index, and again from a new listing if the folders that the plan rests on have changed. The caller holds the lock. */
export function planAfresh<Result extends Planned>(
  planIn: PlanIn<Result>,
): AppThunk<Promise<PlannedIn<Result>>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const known = getState().fileIndex.index;
    if (known?.status === 'done') {
      const first = await dispatch(planFrom(known, planIn));
      const { restsOnFolderIds: ids = [] } = first.planned;
      if (ids.length === 0 || !(await storage.hasOtherEntries(known.indexId, ids))) return first;
    }
    return dispatch(planFrom(await dispatch(listFiles()), planIn));
  };
}
