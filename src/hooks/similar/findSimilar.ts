import type { AppThunk, RootState } from '../app/RootState';
import { similarSearchChosen } from '../launch/launchSlice';
import type { Found } from '../scan/rules/Found';
import { selectIsScanBehind } from '../scan/selectIsScanBehind';
import { inSlices } from '../work/inSlices';
import { selectLockHolder } from '../work/lock';
import { filtered } from '../work/rules/Work';
import { runJob } from '../work/runJob';
import { jobChanged } from '../work/workSlice';
import { candidatesAmong } from './rules/candidates';
import { picturesTakingPart } from './rules/picturesTakingPart';
import type { SimilarPhotos } from './rules/SimilarPhotos';
import { searchPhotos } from './searchPhotos';
import { searchEnded, searchWanted } from './similarSlice';

/** Shows what was found, unless the search has given way by then. */
export type ShowPhotos = (
  found: SimilarPhotos,
  isCurrent: () => boolean,
) => AppThunk<Promise<void>>;

/** It needs a scan that has compared all files, and it gives way to whatever takes the lock. */
function selectScanToSearch(state: RootState): Found | null {
  const { results } = state.clean;
  const isWhole = results?.status === 'done' || results?.status === 'incomplete';
  return isWhole && !selectLockHolder(state) && !selectIsScanBehind(state) ? results : null;
}

export const selectIsSearchWhole = ({ similar, clean }: RootState): boolean =>
  similar.searchedFor === clean.results?.assigned.groups;

export const selectIsSearchDue = (state: RootState): boolean =>
  state.similar.isWanted && selectScanToSearch(state) !== null && !selectIsSearchWhole(state);

/** Goes on from what the engine remembers. `followChanges` starts it whenever it is due. */
export const continueSearch = (show: ShowPhotos): AppThunk<Promise<void>> =>
  runJob({
    name: 'similar',
    run:
      control =>
      async (dispatch, getState, { services: { storage } }) => {
        const found = selectScanToSearch(getState());
        if (!found) return;
        const { classified, assigned } = found;
        let hasYielded = false;
        const mustYield = (): boolean =>
          (hasYielded ||= selectScanToSearch(getState())?.assigned !== assigned);
        const takesPart = await inSlices(picturesTakingPart(found), storage.nextTask);
        const images = await inSlices(
          filtered(classified.index.present.files, takesPart),
          storage.nextTask,
        );
        const candidates = await inSlices(candidatesAmong(images), storage.nextTask);
        if (mustYield()) return;
        const isWhole = await searchPhotos({
          storage,
          index: classified.index,
          candidates,
          control,
          mustYield,
          onFound: similar => dispatch(show(similar, () => !mustYield())),
        }).catch((error: unknown) => (mustYield() ? false : Promise.reject(error)));
        if (isWhole) dispatch(searchEnded(assigned.groups));
      },
  });

/** The owner's tap. From now on, each scan starts a search too. */
export function findSimilar(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(similarSearchChosen());
    dispatch(searchWanted());
    // A search that has failed is not due again by itself.
    if (getState().work.jobs.similar.phase === 'failed')
      dispatch(jobChanged({ name: 'similar', job: { phase: 'idle' } }));
  };
}
