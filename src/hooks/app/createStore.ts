import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { appsReducer } from '../apps/appsSlice';
import { binReducer } from '../bin/binSlice';
import { cleanReducer } from '../clean/cleanSlice';
import { deviceReducer } from '../device/deviceSlice';
import { indexReducer } from '../fileIndex/indexSlice';
import { filesReducer } from '../files/filesSlice';
import { goalReducer } from '../suggestions/goalSlice';
import { historyFormat, historyReducer } from '../history/historySlice';
import { keepListFormat, keepListReducer } from '../keepList/keepListSlice';
import { keepSheetReducer } from '../keepList/keepSheetSlice';
import { launchFormat, launchReducer } from '../launch/launchSlice';
import { filingReducer } from '../operations/filing/filingSlice';
import { notesReducer } from '../operations/notes/notesSlice';
import { operationReducer } from '../operations/operationSlice';
import { undoableReducer } from '../operations/undo/undoableSlice';
import { permissionsReducer } from '../permissions/permissionsSlice';
import { acceptedFindingsFormat, acceptedFindingsReducer } from '../safety/acceptedFindingsSlice';
import { safetyReducer } from '../safety/safetySlice';
import type { SavedFormat } from '../saving/SavedFormat';
import { SavedValue } from '../saving/SavedValue';
import { savingReducer, statusChanged, STORAGE_KEYS, type SavedKey } from '../saving/savingSlice';
import { lostTicksReducer } from '../selection/lostTicksSlice';
import { settingsFormat, settingsReducer } from '../settings/settingsSlice';
import { decisionsFormat, decisionsReducer } from '../decisions/decisionsSlice';
import { similarReducer } from '../similar/similarSlice';
import { sortThroughFormat, sortThroughReducer } from '../sortThrough/sortThroughSlice';
import type { Services } from '../store/Services';
import { viewerReducer } from '../viewer/viewerSlice';
import { countScreenHolders } from '../work/countScreenHolders';
import { workReducer } from '../work/workSlice';
import { countLostTicks } from './countLostTicks';
import { followChanges } from './followChanges';
import type { AppStore, SavedData } from './RootState';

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

/** Resolves once the saved data has been read, however long that takes. */
export async function createStore(services: Services): Promise<AppStore> {
  const saved = <State extends object>(
    key: SavedKey,
    format: SavedFormat<State>,
  ): SavedValue<State> =>
    new SavedValue(STORAGE_KEYS[key], format, services.keyValueStore, change => {
      store.dispatch(statusChanged({ key, change }));
    });
  const values = {
    history: saved('history', historyFormat),
    settings: saved('settings', settingsFormat),
    launch: saved('launch', launchFormat),
    keepList: saved('keepList', keepListFormat),
    acceptedFindings: saved('acceptedFindings', acceptedFindingsFormat),
    decisions: saved('decisions', decisionsFormat),
    sortThrough: saved('sortThrough', sortThroughFormat),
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
  const holdScreenOn = countScreenHolders(isOn => services.storage.keepScreenOn(isOn));
  const reducer = {
    work: workReducer,
    fileIndex: indexReducer,
    clean: cleanReducer,
    similar: similarReducer,
    files: filesReducer,
    apps: appsReducer,
    goal: goalReducer,
    safety: safetyReducer,
    bin: binReducer,
    keepSheet: keepSheetReducer,
    viewer: viewerReducer,
    operation: operationReducer,
    notes: notesReducer,
    undoable: undoableReducer,
    lostTicks: lostTicksReducer,
    filing: filingReducer,
    device: deviceReducer,
    permissions: permissionsReducer,
    saving: savingReducer,
    history: persisted('history', values.history, historyReducer),
    settings: persisted('settings', values.settings, settingsReducer),
    launch: persisted('launch', values.launch, launchReducer),
    keepList: persisted('keepList', values.keepList, keepListReducer),
    acceptedFindings: persisted(
      'acceptedFindings',
      values.acceptedFindings,
      acceptedFindingsReducer,
    ),
    decisions: persisted('decisions', values.decisions, decisionsReducer),
    sortThrough: persisted('sortThrough', values.sortThrough, sortThroughReducer),
  };
  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: { services, savedData, nextChange, holdScreenOn } },
        // Both checks would visit every file on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(countLostTicks),
  });
  followChanges(store);
  let onRead = (): void => {};
  const persistor = persistStore(store, null, () => onRead());
  await new Promise<void>(resolve => {
    onRead = resolve;
  });
  return store;
}
