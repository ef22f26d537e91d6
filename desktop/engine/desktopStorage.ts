import {
  wrapNativeModule,
  type NativeStorage,
  type Pictures,
  type StorageModule,
} from 'storage-module';
import type { EngineClient } from './EngineClient';

/** The part of the native module that is the system's on a phone, not the engine's. */
export interface DesktopSystem
  extends
    Pick<NativeStorage, 'requestMediaAccess' | 'openSettings' | 'getVitals'>,
    Pick<Pictures, 'uriOf'> {
  openPath(path: string, mimeType: string): boolean;
  sharePaths(paths: string[], mimeType: string): boolean;
}

/** For commands and tests, where nobody is there to see a dialog or a picture. */
export const noSystem: DesktopSystem = {
  requestMediaAccess: async () => {},
  openSettings: async () => false,
  getVitals: async () => JSON.stringify({ battery: null, ramAvailableBytes: null }),
  uriOf: path => path,
  openPath: () => false,
  sharePaths: () => false,
};

/** The desktop's twin of the Android adapter. */
export function desktopStorage(engine: EngineClient, system: DesktopSystem): StorageModule {
  const pathOf = async (indexId: string, id: number): Promise<string | null> =>
    JSON.parse(await engine.call('pathOf', indexId, id)) as string | null;
  const native: NativeStorage = {
    callEngine: (method, args) => engine.call(method, ...args),
    requestMediaAccess: system.requestMediaAccess,
    openSettings: system.openSettings,
    getVitals: system.getVitals,
    keepScreenOn: () => {},
    async openFile(indexId, id, mimeType) {
      const path = await pathOf(indexId, id);
      return path !== null && system.openPath(path, mimeType);
    },
    async shareFiles(indexId, ids, mimeType) {
      const paths = await Promise.all(ids.map(id => pathOf(indexId, id)));
      return paths.every(path => path !== null) && system.sharePaths(paths, mimeType);
    },
  };
  return wrapNativeModule(native, { uriOf: system.uriOf, drawsVideoFrames: false });
}
