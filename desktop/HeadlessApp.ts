import type { Access, StorageModule } from 'storage-module';
import { indexDropped } from '../src/hooks/fileIndex/indexSlice';
import { refreshIndex } from '../src/hooks/fileIndex/refreshIndex';
import type { FileIndex } from '../src/hooks/fileIndex/rules/FileIndex';
import type { ScanResults } from '../src/hooks/junk/rules/ScanResults';
import { scanForJunk } from '../src/hooks/junk/scanForJunk';
import { reviewFiles } from '../src/hooks/safety/reviewFiles';
import type { ReviewResults } from '../src/hooks/safety/runReview';
import { createStore, type AppStore } from '../src/hooks/store/createStore';
import type { KeyValueStore, Services } from '../src/hooks/store/Services';
import { buildEngine } from './engine/buildEngine';
import { desktopStorage, noSystem } from './engine/desktopStorage';
import { EngineClient } from './engine/EngineClient';
import { spawnEngine } from './engine/spawnEngine';
import { NO_PHONE } from './phone/SimulatedPhone';
import { withSimulatedInstallers } from './phone/withSimulatedInstallers';

export interface Timing {
  ms: number;
  bytesRead: number;
}

export function memoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

export function headlessServices(storage: StorageModule): Services {
  return {
    storage,
    deviceInfo: { getPowerState: async () => ({}), getTotalMemory: async () => -1 },
    keyValueStore: memoryStore(),
    share: () => Promise.reject(new Error('There is nowhere to share to')),
    now: Date.now,
    systemLocale: () => 'en',
  };
}

/** The app's store and the real engine, without screens. Its settings are the defaults. */
export class HeadlessApp {
  private constructor(
    readonly store: AppStore,
    private readonly engine: EngineClient,
  ) {}

  static async start(
    root: string,
    isLimited = false,
    javaOptions: string[] = [],
    phone = NO_PHONE,
  ): Promise<HeadlessApp> {
    const jar = buildEngine();
    const access: Access = { allFiles: !isLimited, media: 'granted', photoLocations: true };
    const engine = new EngineClient({
      connect: events => spawnEngine({ jar, roots: [root], javaOptions }, events),
      access,
      confirmDeletion: async () => false,
      onStopped: () => 'The engine stopped unexpectedly.',
    });
    // Waits for the JVM, so that its start is not timed as part of a scan.
    await engine.call('getAccess');
    const storage = withSimulatedInstallers(desktopStorage(engine, noSystem), engine, phone, root);
    const store = await createStore(headlessServices(storage));
    return new HeadlessApp(store, engine);
  }

  get results(): ScanResults {
    const { scan, results } = this.store.getState().clean;
    if (scan.phase === 'idle' && results) return results;
    throw new Error(`The scan failed: ${scan.phase === 'failed' ? scan.cause : scan.phase}`);
  }

  /** Builds the index, or brings it up to date. */
  async list(): Promise<FileIndex> {
    await this.store.dispatch(refreshIndex());
    const { index, failureCause } = this.store.getState().fileIndex;
    if (!index) throw new Error(`The listing failed: ${failureCause}`);
    return index;
  }

  /** Drops the index, and all that comparisons learned. */
  async forget(): Promise<void> {
    this.store.dispatch(indexDropped(null));
    await this.engine.call('dropIndex');
  }

  /** A scan with nothing remembered. */
  async firstScan(): Promise<Timing> {
    await this.forget();
    return this.rescan();
  }

  async rescan(): Promise<Timing> {
    const startMs = performance.now();
    await this.store.dispatch(scanForJunk());
    return { ms: Math.round(performance.now() - startMs), bytesRead: this.results.bytesRead };
  }

  async review(): Promise<ReviewResults & { ms: number }> {
    const startMs = performance.now();
    await this.store.dispatch(reviewFiles());
    const { review, results } = this.store.getState().safety;
    if (!results)
      throw new Error(
        `The review failed: ${review.phase === 'failed' ? review.cause : review.phase}`,
      );
    return { ...results, ms: Math.round(performance.now() - startMs) };
  }

  close(): void {
    this.engine.close();
  }
}
