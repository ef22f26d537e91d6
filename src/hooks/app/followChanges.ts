import type { UnknownAction } from '@reduxjs/toolkit';
import { choicesChanged, keepRuleChanged } from '../clean/cleanSlice';
import { showPhotos } from '../clean/showPhotos';
import { selectDecisions } from '../decisions/decisionsSlice';
import { selectIsScanBehind } from '../scan/selectIsScanBehind';
import { continueSearch, selectIsSearchDue } from '../similar/findSimilar';
import { catchUpScan } from '../clean/scanFiles';
import { selectKeepList } from '../keepList/keepListSlice';
import { selectNoteToSettle } from '../operations/notes/notesSlice';
import { settleNote } from '../operations/notes/settleNote';
import { undoKeepsThatLeft } from '../safety/acceptFinding';
import { catchUpReview } from '../safety/reviewFiles';
import { selectIsReviewBehind } from '../safety/safetySlice';
import { selectSettings } from '../settings/settingsSlice';
import type { JobName } from '../work/workSlice';
import type { AppStore, AppThunk, RootState } from './RootState';

/** Tells the reducers whenever what `select` gives is new, be it from an action or from a late read of saved data. */
function announce<T>(
  store: AppStore,
  select: (state: RootState) => T,
  actionOf: (value: T, before: T) => UnknownAction | AppThunk<void>,
): void {
  let last = select(store.getState());
  store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    const action = actionOf(value, last);
    last = value;
    store.dispatch(action);
  });
}

/** Starts `catchUp` whenever the job's results are behind. After a failure it is for the owner to try again. */
function keepUp(
  store: AppStore,
  name: JobName,
  selectIsBehind: (state: RootState) => boolean,
  catchUp: () => AppThunk<unknown>,
): void {
  store.subscribe(() => {
    const state = store.getState();
    const { phase } = state.work.jobs[name];
    if (phase !== 'running' && phase !== 'failed' && selectIsBehind(state))
      store.dispatch(catchUp());
  });
}

/** Makes the features follow what others change. */
export function followChanges(store: AppStore): void {
  announce(store, selectKeepList, keepList => choicesChanged({ keepList }));
  announce(store, state => selectSettings(state).keep, keepRuleChanged);
  announce(store, selectDecisions, decisions => choicesChanged({ decisions }));
  announce(store, selectKeepList, undoKeepsThatLeft);
  keepUp(store, 'refresh', state => selectNoteToSettle(state) !== null, settleNote);
  keepUp(store, 'review', selectIsReviewBehind, catchUpReview);
  keepUp(store, 'scan', selectIsScanBehind, catchUpScan);
  keepUp(store, 'similar', selectIsSearchDue, () => continueSearch(showPhotos));
}
