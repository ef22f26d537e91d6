import { wrapNativeModule, type NativeStorage, type StorageModule } from 'storage-module';
import type { EngineClient } from './EngineClient';

/** The part of the native module that is the system's on a phone, not the engine's. */
export interface DesktopSystem
  extends
    Pick<NativeStorage, 'requestMediaAccess' | 'openSettings' | 'getVitals'>,
    Pick<StorageModule, 'thumbnailUri'> {
  openPath(path: string): boolean;
}

/** For commands and tests, where nobody is there to see a dialog or a picture. */
export const noSystem: DesktopSystem = {
  requestMediaAccess: async () => {},
  openSettings: async () => false,
  getVitals: async () => JSON.stringify({ battery: null, ramAvailableBytes: null }),
  thumbnailUri: () => null,
  openPath: () => false,
};

/** The desktop's twin of the Android adapter. */
export function desktopStorage(engine: EngineClient, system: DesktopSystem): StorageModule {
  const native: NativeStorage = {
    callEngine: (method, args) => engine.call(method, ...args),
    requestMediaAccess: system.requestMediaAccess,
    openSettings: system.openSettings,
    getVitals: system.getVitals,
    keepScreenOn: () => {},
    openFile: async (scanId, id) =>
      system.openPath(JSON.parse(await engine.call('pathOf', scanId, id)) as string),
  };
  return wrapNativeModule(native, system.thumbnailUri);
}
