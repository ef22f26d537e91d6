import attempt from 'lodash/attempt';
import type { Access, StorageModule, Vitals } from 'storage-module';
import * as v from 'valibot';
import type { Services } from '../../src/hooks/store/Services';
import { desktopStorage } from '../engine/desktopStorage';
import { EngineClient } from '../engine/EngineClient';
import { simulatedApps } from '../phone/simulatedApps';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { withSimulatedInstallers } from '../phone/withSimulatedInstallers';
import { withSimulatedStorage } from '../phone/withSimulatedStorage';
import { readComputer } from './Computer';
import { connectSocket } from './connectSocket';
import { askSimulated, showSharedFiles, showSharedText, showSimulatedPage } from './systemDialogs';
import { text } from './texts';

const ACCESS_KEY = 'simulated-access';

const USAGE_ACCESS_KEY = 'simulated-usage-access';

interface Demo {
  roots: string[];
  phone: SimulatedPhone;
  onEngineState(isRunning: boolean): void;
}

const savedAccess = v.fallback(
  v.object({
    allFiles: v.boolean(),
    media: v.picklist(['granted', 'denied']),
    photoLocations: v.boolean(),
  }),
  { allFiles: false, media: 'denied', photoLocations: false },
);

const mediaUrl = (path: string, version = ''): string =>
  `/media?${new URLSearchParams({ path, version })}`;

function browserStorage({ roots: [root = ''], phone, onEngineState }: Demo): StorageModule {
  let hasUsageAccess = localStorage.getItem(USAGE_ACCESS_KEY) === 'true';
  const engine = new EngineClient({
    connect: connectSocket,
    access: v.parse(savedAccess, attempt(JSON.parse, localStorage.getItem(ACCESS_KEY))),
    favourites: phone.favourites,
    confirmDeletion: async count => (await askSimulated(text('delete', { count }))) === true,
    onStopped() {
      onEngineState(false);
      return text('engineStopped');
    },
  });

  async function askFor(permission: 'media' | 'allFiles'): Promise<void> {
    const isAllowed = await askSimulated(text(permission));
    if (isAllowed === null) return;
    const change: Partial<Access> =
      permission === 'allFiles'
        ? { allFiles: isAllowed }
        : { media: isAllowed ? 'granted' : 'denied', photoLocations: isAllowed };
    const access = await engine.setAccess(change);
    // A phone's permissions do not need room on its disk, so a full localStorage must not undo this one.
    attempt(() => localStorage.setItem(ACCESS_KEY, JSON.stringify(access)));
  }

  async function openSettings(page: string): Promise<boolean> {
    if (page === 'battery') await showSimulatedPage(text('battery'));
    else if (page === 'usageAccess') {
      hasUsageAccess = (await askSimulated(text('usageAccess'))) ?? hasUsageAccess;
      attempt(() => localStorage.setItem(USAGE_ACCESS_KEY, String(hasUsageAccess)));
    } else await askFor(page === 'allFiles' ? 'allFiles' : 'media');
    return true;
  }

  const storage = desktopStorage(engine, {
    ...simulatedApps(phone, () => hasUsageAccess, Date.now()),
    async openAppInfo(packageName) {
      if (await showSimulatedPage(text('appInfo', { packageName }), text('uninstall'))) {
        phone.apps = phone.apps?.filter(app => app.packageName !== packageName);
      }
      return true;
    },
    async clearAppCaches() {
      if (!(await askSimulated(text('clearCaches'), text('clear'), text('close')))) return true;
      for (const app of phone.apps ?? []) {
        app.sizeBytes &&= Math.max(0, app.sizeBytes - app.cacheBytes);
        app.cacheBytes = 0;
      }
      return true;
    },
    async requestMediaAccess() {
      await askFor('media');
    },
    openSettings,
    async getVitals() {
      const vitals: Vitals = {
        battery: phone.battery ?? null,
        ramAvailableBytes: (await readComputer()).ramAvailableBytes,
      };
      return JSON.stringify(vitals);
    },
    uriOf: (path, version, size) => `${mediaUrl(path, version)}&size=${size}`,
    openPath: (path, type) =>
      /^(image|video|audio)\//.test(type) && window.open(mediaUrl(path)) !== null,
    sharePaths(paths, type) {
      showSharedFiles(paths, type);
      return true;
    },
  });
  return {
    ...withSimulatedStorage(withSimulatedInstallers(storage, engine, phone, root), engine, phone),
    refreshIndex(...request) {
      onEngineState(true);
      return storage.refreshIndex(...request);
    },
  };
}

export function browserServices(demo: Demo): Services {
  const { percent = -100, charging } = demo.phone.battery ?? {};
  return {
    storage: browserStorage(demo),
    deviceInfo: {
      getPowerState: async () => ({
        batteryLevel: percent / 100,
        batteryState: charging === 'discharging' ? 'unplugged' : charging,
      }),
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
