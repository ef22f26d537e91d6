import castArray from 'lodash/castArray';
import type { Access, StorageModule } from 'storage-module';
import { createStore } from '../src/hooks/app/createStore';
import type { AppStore, AppThunk } from '../src/hooks/app/RootState';
import { findSimilar } from '../src/hooks/similar/findSimilar';
import type { ScanResults } from '../src/hooks/clean/rules/ScanResults';
import { scanFiles } from '../src/hooks/clean/scanFiles';
import { indexDropped } from '../src/hooks/fileIndex/indexSlice';
import { refreshIndex } from '../src/hooks/fileIndex/refreshIndex';
import { required, type FileIndex } from '../src/hooks/fileIndex/rules/FileIndex';
import { reviewFiles } from '../src/hooks/safety/reviewFiles';
import type { ReviewResults } from '../src/hooks/safety/runReview';
import type { SimilarPhotos } from '../src/hooks/similar/rules/SimilarPhotos';
import type { KeyValueStore, Services } from '../src/hooks/store/Services';
import type { JobName } from '../src/hooks/work/workSlice';
import { buildEngine } from './engine/buildEngine';
import { desktopStorage, noSystem } from './engine/desktopStorage';
import { EngineClient } from './engine/EngineClient';
import { spawnEngine } from './engine/spawnEngine';
import { simulatedApps } from './phone/simulatedApps';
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

/** Resolves once every tab has caught up, and no job runs. */
export const untilSettled =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { nextChange }) => {
    while (Object.values(getState().work.jobs).some(job => job.phase === 'running'))
      await nextChange();
  };

/** The app's store and the real engine, without screens. Its settings are the defaults. */
export class HeadlessApp {
  private constructor(
    readonly store: AppStore,
    private readonly engine: EngineClient,
  ) {}

  static async start(
    volumes: string | [internal: string, card: string],
    isLimited = false,
    javaOptions: string[] = [],
    phone = NO_PHONE,
  ): Promise<HeadlessApp> {
    const jar = buildEngine();
    const roots = castArray(volumes);
    const root = required(roots[0]);
    const access: Access = { allFiles: !isLimited, media: 'granted', photoLocations: true };
    const engine = new EngineClient({
      connect: events => spawnEngine({ jar, roots, javaOptions }, events),
      access,
      favourites: phone.favourites,
      confirmDeletion: async () => false,
      onStopped: () => 'The engine stopped unexpectedly.',
    });
    // Waits for the JVM, so that its start is not timed as part of a scan.
    await engine.call('getAccess');
    const system = { ...noSystem, ...simulatedApps(phone, () => true, Date.now()) };
    const storage = withSimulatedInstallers(desktopStorage(engine, system), engine, phone, root);
    const store = await createStore(headlessServices(storage));
    return new HeadlessApp(store, engine);
  }

  get results(): ScanResults {
    return this.resultsOf('scan', this.store.getState().clean.results);
  }

  /** Builds the index, or brings it up to date. */
  async list(): Promise<FileIndex> {
    await this.store.dispatch(refreshIndex());
    const { index, failureCause } = this.store.getState().fileIndex;
    if (!index || failureCause !== null) throw new Error(`The listing failed: ${failureCause}`);
    return index;
  }

  /** Drops the index, and all that comparisons learned. */
  async forget(): Promise<void> {
    this.store.dispatch(indexDropped());
    await this.engine.call('dropIndex');
  }

  /** A scan with nothing remembered. */
  async firstScan(): Promise<Timing> {
    await this.forget();
    return this.rescan();
  }

  async rescan(): Promise<Timing> {
    const startMs = performance.now();
    await this.store.dispatch(scanFiles());
    return { ms: Math.round(performance.now() - startMs), bytesRead: this.results.bytesRead };
  }

  /** A scan, and the search for similar photos after it. */
  async findSimilar(): Promise<Timing & { found: SimilarPhotos }> {
    const startMs = performance.now();
    const scan = await this.rescan();
    this.store.dispatch(findSimilar());
    await this.store.dispatch(untilSettled());
    const found = this.resultsOf('similar', this.store.getState().clean.choices.similar);
    const bytesRead = scan.bytesRead + found.bytesRead;
    return { found, bytesRead, ms: Math.round(performance.now() - startMs) };
  }

  async review(): Promise<ReviewResults & { ms: number }> {
    const startMs = performance.now();
    await this.store.dispatch(reviewFiles());
    const results = this.resultsOf('review', this.store.getState().safety.results);
    return { ...results, ms: Math.round(performance.now() - startMs) };
  }

  close(): void {
    this.engine.close();
  }

  private resultsOf<Results>(name: JobName, results: Results | null): Results {
    const job = this.store.getState().work.jobs[name];
    if (job.phase !== 'failed' && results) return results;
    throw new Error(`The ${name} failed: ${job.phase === 'failed' ? job.cause : job.phase}`);
  }
}
