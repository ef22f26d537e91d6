import {
  wrapNativeModule,
  type NativeStorage,
  type Pictures,
  type StorageModule,
} from 'storage-module';
import { simulatedApps, type NativeApps } from '../phone/simulatedApps';
import { NO_PHONE } from '../phone/SimulatedPhone';
import type { EngineClient } from './EngineClient';

/** The part of the native module that is the system's on a phone, not the engine's. */
export interface DesktopSystem
  extends
    Pick<
      NativeStorage,
      'requestMediaAccess' | 'openSettings' | 'getVitals' | 'openAppInfo' | 'clearAppCaches'
    >,
    NativeApps,
    Pick<Pictures, 'uriOf'> {
  openPath(path: string, mimeType: string): boolean;
  sharePaths(paths: string[], mimeType: string): boolean;
}

/** For commands and tests, where nobody is there to see a dialog or a picture. */
export const noSystem: DesktopSystem = {
  ...simulatedApps(NO_PHONE, () => false, 0),
  openAppInfo: async () => false,
  clearAppCaches: async () => false,
  requestMediaAccess: async () => {},
  openSettings: async () => false,
  getVitals: async () => JSON.stringify({ battery: null, ramAvailableBytes: null }),
  uriOf: path => path,
  openPath: () => false,
  sharePaths: () => false,
};

/** The desktop's twin of the Android adapter. */
export function desktopStorage(engine: EngineClient, system: DesktopSystem): StorageModule {
  const native: NativeStorage = {
    ...system,
    callEngine: (method, args) => engine.call(method, ...args),
    // The simulated media dialog grants the locations too.
    requestPhotoLocations: () => system.requestMediaAccess(),
    readLocales: async () => JSON.stringify(null),
    setAppLocale: async () => {},
    keepScreenOn: () => {},
    async openFile(indexId, id, mimeType) {
      const path = await engine.pathOf(indexId, id);
      return path !== null && system.openPath(path, mimeType);
    },
    async shareFiles(indexId, ids, mimeType) {
      const paths = await Promise.all(ids.map(id => engine.pathOf(indexId, id)));
      return paths.every(path => path !== null) && system.sharePaths(paths, mimeType);
    },
  };
  return wrapNativeModule(native, { uriOf: system.uriOf, drawsVideoFrames: false });
}
