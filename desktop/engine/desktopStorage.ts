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
  async function run(...call: Parameters<EngineClient['call']>): Promise<void> {
    await engine.call(...call);
  }
  const native: NativeStorage = {
    requestMediaAccess: system.requestMediaAccess,
    openSettings: system.openSettings,
    getVitals: system.getVitals,
    keepScreenOn: () => {},
    getAccess: () => engine.call('getAccess'),
    getVolumes: () => engine.call('getVolumes'),
    startScan: (skipFolders, markerName) => engine.call('startScan', skipFolders, markerName),
    nextListing: scanId => engine.call('nextListing', scanId),
    addCandidates: (scanId, ids) => run('addCandidates', scanId, ids),
    nextComparison: scanId => engine.call('nextComparison', scanId),
    readInstaller: (scanId, id) => engine.call('readInstaller', scanId, id),
    cancelScan: scanId => run('cancelScan', scanId),
    openFile: async (scanId, id) =>
      system.openPath(JSON.parse(await engine.call('pathOf', scanId, id)) as string),
    beginDeletion: (scanId, ids, keptIds) => run('beginDeletion', scanId, ids, keptIds),
    continueDeletion: () => engine.call('continueDeletion'),
  };
  return wrapNativeModule(native, system.thumbnailUri);
}
