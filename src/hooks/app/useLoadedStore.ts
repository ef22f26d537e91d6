import memoize from 'lodash/memoize';
import { useEffect, useState } from 'react';
import type { Services } from '../store/Services';
import { createStore } from './createStore';
import type { AppStore } from './RootState';

// Android mounts the app anew when it recreates the Activity. A running deletion must keep its store.
const storeFor = memoize(createStore);

/** Null until the saved data has been read. */
export function useLoadedStore(services: Services): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    storeFor(services).then(setStore);
  }, [services]);
  return store;
}
