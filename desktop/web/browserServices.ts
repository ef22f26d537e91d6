import attempt from 'lodash/attempt';
import type { Access, StorageModule, Vitals } from 'storage-module';
import * as v from 'valibot';
import type { Services } from '../../src/hooks/store/Services';
import { desktopStorage } from '../engine/desktopStorage';
import { EngineClient } from '../engine/EngineClient';
import { readComputer } from './Computer';
import { connectSocket } from './connectSocket';
import { askSimulated, showSharedFiles, showSharedText } from './systemDialogs';
import { text } from './texts';

const ACCESS_KEY = 'simulated-access';

const savedAccess = v.fallback(
  v.object({
    allFiles: v.boolean(),
    media: v.picklist(['granted', 'denied']),
    photoLocations: v.boolean(),
  }),
  { allFiles: false, media: 'denied', photoLocations: false },
);

const mediaUrl = (path: string): string => `/media?${new URLSearchParams({ path })}`;

function browserStorage(onEngineState: (isRunning: boolean) => void): StorageModule {
  const engine = new EngineClient({
    connect: connectSocket,
    access: v.parse(savedAccess, attempt(JSON.parse, localStorage.getItem(ACCESS_KEY))),
    confirmDeletion: async count => (await askSimulated(text('delete', { count }))) === true,
    onStopped() {
      onEngineState(false);
      return text('engineStopped');
    },
  });

  async function askFor(permission: 'media' | 'allFiles'): Promise<boolean> {
    const isAllowed = await askSimulated(text(permission));
    if (isAllowed === null) return true;
    const change: Partial<Access> =
      permission === 'allFiles'
        ? { allFiles: isAllowed }
        : { media: isAllowed ? 'granted' : 'denied', photoLocations: isAllowed };
    const access = await engine.setAccess(change);
    // A phone's permissions do not need room on its disk, so a full localStorage must not undo this one.
    attempt(() => localStorage.setItem(ACCESS_KEY, JSON.stringify(access)));
    return true;
  }

  const storage = desktopStorage(engine, {
    async requestMediaAccess() {
      await askFor('media');
    },
    openSettings: page => askFor(page === 'allFiles' ? 'allFiles' : 'media'),
    async getVitals() {
      const vitals: Vitals = {
        battery: null,
        ramAvailableBytes: (await readComputer()).ramAvailableBytes,
      };
      return JSON.stringify(vitals);
    },
    uriOf: mediaUrl,
    openPath: (path, type) =>
      /^(image|video|audio)\//.test(type) && window.open(mediaUrl(path)) !== null,
    sharePaths(paths, type) {
      showSharedFiles(paths, type);
      return true;
    },
  });
  return {
    ...storage,
    refreshIndex(...request) {
      onEngineState(true);
      return storage.refreshIndex(...request);
    },
  };
}

export function browserServices(onEngineState: (isRunning: boolean) => void): Services {
  return {
    storage: browserStorage(onEngineState),
    deviceInfo: {
      getPowerState: async () => ({}),
      getTotalMemory: async () => (await readComputer()).ramTotalBytes,
    },
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    share: showSharedText,
    now: () => Date.now(),
    systemLocale: () => navigator.language,
  };
}
