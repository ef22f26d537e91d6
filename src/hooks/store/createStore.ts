import {
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { appsReducer, type AppsState } from '../apps/appsSlice';
import { binReducer, type BinState } from '../bin/binSlice';
import { deletionReducer, type DeletionState } from '../deletion/deletionSlice';
import { deviceReducer, type DeviceState } from '../device/deviceSlice';
import { filesFlagged, indexReducer, type IndexState } from '../fileIndex/indexSlice';
import { filesReducer, type FilesState } from '../files/filesSlice';
import { historyFormat, historyReducer, type HistoryState } from '../history/historySlice';
import { junkReducer, type JunkState } from '../junk/junkSlice';
import { keepSheetReducer, type KeepSheetState } from '../kept/keepSheetSlice';
import {
  keepListChanged,
  keptFormat,
  keptReducer,
  selectKeepList,
  type KeptState,
} from '../kept/keptSlice';
import { launchFormat, launchReducer, type LaunchState } from '../launch/launchSlice';
import { permissionsReducer, type PermissionsState } from '../permissions/permissionsSlice';
import {
  keptFindingsFormat,
  keptFindingsReducer,
  selectFlaggedIds,
  type KeptFindingsState,
} from '../safety/keptFindingsSlice';
import { safetyReducer, type SafetyState } from '../safety/safetySlice';
import { settingsFormat, settingsReducer, type SettingsState } from '../settings/settingsSlice';
import { viewerReducer, type ViewerState } from '../viewer/viewerSlice';
import type { SavedFormat } from './SavedFormat';
import { SavedValue, type SavedStatus } from './SavedValue';
import { savingReducer, statusChanged, type SavedKey } from './savingSlice';
import type { Services } from './Services';

export interface RootState {
  fileIndex: IndexState;
  clean: JunkState;
  files: FilesState;
  apps: AppsState;
  safety: SafetyState;
  bin: BinState;
  keepSheet: KeepSheetState;
  viewer: ViewerState;
  deletion: DeletionState;
  device: DeviceState;
  permissions: PermissionsState;
  saving: Record<SavedKey, SavedStatus>;
  history: HistoryState;
  settings: SettingsState;
  launch: LaunchState;
  kept: KeptState;
  keptFindings: KeptFindingsState;
}

interface SavedData {
  values: { [Key in SavedKey]: SavedValue<RootState[Key]> };
  /** Resolves once every change so far has been written, has failed or is overdue. */
  flush(): Promise<void>;
}

interface ThunkExtra {
  services: Services;
  savedData: SavedData;
  /** Resolves at the next change of the state. */
  nextChange(): Promise<void>;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

function persisted<State extends object>(
  key: SavedKey,
  value: SavedValue<State>,
  reducer: Reducer<State>,
): Reducer<State> {
  const config = {
    key,
    // With a timeout, a slow read would count as "nothing saved".
    timeout: 0,
    serialize: false,
    deserialize: false,
    stateReconciler: (saved: State, _: State, current: State) => value.format.merge(saved, current),
    storage: {
      getItem: () => value.read(),
      setItem: async (_: string, state: State) => value.write(state),
      removeItem: () => value.discard(),
    },
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

/** Tells the other reducers whenever what `select` gives is new, be it from an action or from a late read. */
function announce<T>(
  store: AppStore,
  select: (state: RootState) => T,
  actionOf: (value: T) => UnknownAction,
): void {
  let last = select(store.getState());
  store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    store.dispatch(actionOf(value));
  });
}

/** Resolves once the saved data has been read, however long that takes. */
export async function createStore(services: Services): Promise<AppStore> {
  const saved = <State extends object>(
    key: SavedKey,
    format: SavedFormat<State>,
  ): SavedValue<State> =>
    new SavedValue(key, format, services.keyValueStore, change => {
      store.dispatch(statusChanged({ key, change }));
    });
  const values = {
    history: saved('history', historyFormat),
    settings: saved('settings', settingsFormat),
    launch: saved('launch', launchFormat),
    kept: saved('kept', keptFormat),
    keptFindings: saved('keptFindings', keptFindingsFormat),
  };
  const savedData: SavedData = {
    values,
    async flush() {
      await persistor.flush();
      await Promise.all(Object.values(values).map(value => value.flush()));
    },
  };
  const nextChange = (): Promise<void> =>
    new Promise(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  const reducer = {
    fileIndex: indexReducer,
    clean: junkReducer,
    files: filesReducer,
    apps: appsReducer,
    safety: safetyReducer,
    bin: binReducer,
    keepSheet: keepSheetReducer,
    viewer: viewerReducer,
    deletion: deletionReducer,
    device: deviceReducer,
    permissions: permissionsReducer,
    saving: savingReducer,
    history: persisted('history', values.history, historyReducer),
    settings: persisted('settings', values.settings, settingsReducer),
    launch: persisted('launch', values.launch, launchReducer),
    kept: persisted('kept', values.kept, keptReducer),
    keptFindings: persisted('keptFindings', values.keptFindings, keptFindingsReducer),
  };
  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: { services, savedData, nextChange } },
        // Both checks would visit every file on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  announce(store, selectKeepList, keepListChanged);
  announce(store, selectFlaggedIds, filesFlagged);
  let onRead = (): void => {};
  const persistor = persistStore(store, null, () => onRead());
  await new Promise<void>(resolve => {
    onRead = resolve;
  });
  return store;
}
