import type { ShowPhotos } from '../similar/findSimilar';
import { inSlices } from '../work/inSlices';
import { choicesChanged, resultsRemade } from './cleanSlice';
import { resultsOf } from './rules/resultsOf';

/** Works the offer out in slices, since a search tells of more groups every moment. */
export const showPhotos: ShowPhotos =
  (similar, isCurrent) =>
  async (dispatch, getState, { services: { storage } }) => {
    const { results, choices, handKeptIds } = getState().clean;
    if (!results) return;
    const work = resultsOf(results, { ...choices, similar }, handKeptIds);
    const offered = await inSlices(work, storage.nextTask);
    if (!isCurrent()) return;
    const isAsBefore = getState().clean.results === results;
    dispatch(isAsBefore ? resultsRemade(offered) : choicesChanged({ similar }));
  };
