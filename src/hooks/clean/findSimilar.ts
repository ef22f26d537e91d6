import { shallowEqual } from 'react-redux';
import type { AppThunk, RootState } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { similarSearchChosen } from '../launch/launchSlice';
import { candidatesAmong } from '../similar/rules/candidates';
import type { SimilarPhotos } from '../similar/rules/SimilarPhotos';
import { searchPhotos } from '../similar/searchPhotos';
import { searchEnded, searchWanted } from '../similar/similarSlice';
import { inSlices } from '../work/inSlices';
import { selectLockHolder } from '../work/lock';
import { filtered, type Work } from '../work/rules/Work';
import { runJob } from '../work/runJob';
import { choicesChanged, offerMade, selectIsScanBehind } from './cleanSlice';
import { isOrdinaryFile, isOrdinaryFolder } from './rules/Finder';
import { withOffer } from './rules/offer';
import type { ScanResults } from './rules/ScanResults';

/** Of identical images, only the kept copy takes part. */
function* imagesToSearch({ classified, assigned, sections }: ScanResults): Work<IndexedFile[]> {
  const keptById = new Map(sections.duplicateImage.map(({ keptCopy }) => [keptCopy?.id, keptCopy]));
  const extras = new Set(
    assigned.groups.duplicateImage.flatMap(({ copies }) => {
      const kept = copies.find(({ id }) => keptById.has(id)) ?? copies[0];
      return copies.filter(copy => copy !== kept);
    }),
  );
  return yield* filtered(
    classified.index.present.files,
    file =>
      file.kind === 'image' &&
      isOrdinaryFolder(file.folder) &&
      isOrdinaryFile(file) &&
      !extras.has(file),
  );
}

/** All that `imagesToSearch` depends on. */
const selectSearchBasis = ({ clean: { results, choices } }: RootState): unknown[] => [
  results?.assigned.groups,
  choices.rule,
  choices.chosenIds,
  choices.keepList,
];

/** It needs a scan that has compared all files, and it gives way to whatever takes the lock. */
function selectResultsToSearch(state: RootState): ScanResults | null {
  const { results } = state.clean;
  const isWhole = results?.status === 'done' || results?.status === 'incomplete';
  return isWhole && !selectLockHolder(state) && !selectIsScanBehind(state) ? results : null;
}

export const selectIsSearchWhole = (state: RootState): boolean =>
  shallowEqual(state.similar.searchedFor, selectSearchBasis(state));

export const selectIsSearchDue = (state: RootState): boolean =>
  state.similar.isWanted && selectResultsToSearch(state) !== null && !selectIsSearchWhole(state);

function offer(similar: SimilarPhotos, isCurrent: () => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { results, choices } = getState().clean;
    if (!results) return;
    const offered = await inSlices(withOffer(results, { ...choices, similar }), storage.nextTask);
    if (!isCurrent()) return;
    const isAsBefore = getState().clean.results === results;
    dispatch(isAsBefore ? offerMade(offered) : choicesChanged({ similar }));
  };
}

/** Goes on from what the engine remembers. `followChanges` starts it whenever it is due. */
export const continueSearch = (): AppThunk<Promise<void>> =>
  runJob({
    name: 'similar',
    run:
      control =>
      async (dispatch, getState, { services: { storage } }) => {
        const [results, basis] = [selectResultsToSearch(getState()), selectSearchBasis(getState())];
        if (!results) return;
        let hasYielded = false;
        const mustYield = (): boolean =>
          (hasYielded ||=
            !selectResultsToSearch(getState()) ||
            !shallowEqual(basis, selectSearchBasis(getState())));
        const images = await inSlices(imagesToSearch(results), storage.nextTask);
        const candidates = await inSlices(candidatesAmong(images), storage.nextTask);
        if (mustYield()) return;
        const isWhole = await searchPhotos({
          storage,
          index: results.classified.index,
          candidates,
          control,
          mustYield,
          onFound: similar => dispatch(offer(similar, () => !mustYield())),
        }).catch((error: unknown) => (mustYield() ? false : Promise.reject(error)));
        if (isWhole) dispatch(searchEnded(basis));
      },
  });

/** The owner's tap. From now on, each scan starts a search too. */
export function findSimilar(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(similarSearchChosen());
    dispatch(searchWanted());
    if (getState().work.jobs.similar.phase === 'failed') dispatch(continueSearch());
  };
}
