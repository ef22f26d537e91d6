import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppsState } from '../apps/appsSlice';
import type { BinState } from '../bin/binSlice';
import type { CleanState } from '../clean/cleanSlice';
import type { DeviceState } from '../device/deviceSlice';
import type { IndexState } from '../fileIndex/indexSlice';
import type { FilesState } from '../files/filesSlice';
import type { GoalState } from '../suggestions/goalSlice';
import type { HistoryState } from '../history/historySlice';
import type { KeepListState } from '../keepList/keepListSlice';
import type { KeepSheetState } from '../keepList/keepSheetSlice';
import type { LaunchState } from '../launch/launchSlice';
import type { FilingState } from '../operations/filing/filingSlice';
import type { NotesState } from '../operations/notes/notesSlice';
import type { EndedRun } from '../operations/OperationRun';
import type { OperationState } from '../operations/operationSlice';
import type { PermissionsState } from '../permissions/permissionsSlice';
import type { AcceptedFindingsState } from '../safety/acceptedFindingsSlice';
import type { SafetyState } from '../safety/safetySlice';
import type { SavedStatus, SavedValue } from '../saving/SavedValue';
import type { SavedKey } from '../saving/savingSlice';
import type { LostTicks } from '../selection/lostTicksSlice';
import type { SettingsState } from '../settings/settingsSlice';
import type { DecisionKeys } from '../decisions/rules/Decisions';
import type { SimilarState } from '../similar/similarSlice';
import type { SortThroughState } from '../sortThrough/sortThroughSlice';
import type { Services } from '../store/Services';
import type { ViewerState } from '../viewer/viewerSlice';
import type { HoldScreenOn } from '../work/countScreenHolders';
import type { WorkState } from '../work/workSlice';

export interface RootState {
  work: WorkState;
  fileIndex: IndexState;
  clean: CleanState;
  similar: SimilarState;
  files: FilesState;
  apps: AppsState;
  goal: GoalState;
  safety: SafetyState;
  bin: BinState;
  keepSheet: KeepSheetState;
  viewer: ViewerState;
  operation: OperationState;
  notes: NotesState;
  undoable: readonly EndedRun[];
  lostTicks: LostTicks;
  filing: FilingState;
  device: DeviceState;
  permissions: PermissionsState;
  saving: Record<SavedKey, SavedStatus>;
  history: HistoryState;
  settings: SettingsState;
  launch: LaunchState;
  keepList: KeepListState;
  acceptedFindings: AcceptedFindingsState;
  decisions: DecisionKeys;
  sortThrough: SortThroughState;
}

export interface SavedData {
  values: { [Key in SavedKey]: SavedValue<RootState[Key]> };
  /** Resolves once every change so far has been written, has failed or is overdue. */
  flush(): Promise<void>;
}

interface ThunkExtra {
  services: Services;
  savedData: SavedData;
  /** Resolves at the next change of the state. */
  nextChange(): Promise<void>;
  holdScreenOn: HoldScreenOn;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
