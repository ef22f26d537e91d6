import type { AppThunk } from '../app/RootState';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { absolutePathOf } from '../fileIndex/rules/IndexedFile';
import { entriesMoved, selectKeepList } from '../keepList/keepListSlice';
import { changesAfterMove } from '../keepList/rules/changesAfterMove';
import { followersOf, type Follower } from '../keepList/rules/Follower';
import type { OperationRun } from './OperationRun';
import { rowOf } from './rules/operationTable';
import type { Plan } from './rules/Plan';
import { pathAfter, prefixesAbove } from './rules/Route';

/** What the Keep list needs if all of the plan is carried out. */
export function followersOfPlan(run: OperationRun, plan: Plan): AppThunk<Follower[]> {
  return (_, getState) => {
    const list = selectKeepList(getState());
    run.keepEntries = list.entries;
    if (!rowOf(run.name).movesKeepEntries) return [];
    const folders = plan.folders.map(({ from, prefix, merges }) => ({
      from: from.prefix,
      to: prefix,
      merges,
    }));
    return followersOf(list.entries, {
      volumes: plan.index.volumes,
      folders: folders.reverse(),
      files: plan.routes
        .filter(({ item }) => list.has(item))
        .map(route => ({ from: absolutePathOf(route.item), to: pathAfter(route) })),
      entriesBefore: run.undone?.keepEntries,
    });
  };
}

/** Puts the places that kept files are going to on the Keep list before they go, so that a kill leaves none unprotected. */
export function protectDestinations(followers: readonly Follower[]): AppThunk<void> {
  return dispatch => {
    const added = followers.flatMap(({ entry, isNew }) => (isNew && entry ? entry : []));
    if (added.length > 0) dispatch(entriesMoved({ added, removed: [] }));
  };
}

/** Leaves only the entries for where the files really are. `index` lists them after the operation. */
export function mendKeepList(
  followers: readonly Follower[],
  index: FileIndex,
  arrivedPaths: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _, { savedData }) => {
    if (followers.length === 0) return;
    const arrived = new Set([...arrivedPaths, ...prefixesAbove(arrivedPaths)]);
    dispatch(entriesMoved(changesAfterMove(followers, index, arrived)));
    await savedData.flush();
  };
}
