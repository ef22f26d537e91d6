import type { ComparisonBatch, StorageModule } from 'storage-module';
import { inSlices } from '../fileIndex/inSlices';
import type { Thresholds } from '../fileIndex/rules/Criteria';
import { required, type FileIndex } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { NOTHING_KEPT } from '../kept/rules/KeepList';
import { CompanionFinder } from './rules/CompanionFinder';
import type { CopyFacts } from './rules/duplicateGroups';
import { FindingsBuilder } from './rules/FindingsBuilder';
import { CATEGORIES, needsComparison } from './rules/JunkItem';
import type { ScanResults } from './rules/ScanResults';

interface ScanRequest {
  storage: StorageModule;
  index: FileIndex;
  /** It has all files of the index. */
  builder: FindingsBuilder;
  thresholds: Thresholds;
  keeping: Pick<CopyFacts, 'rule' | 'chosenIds'>;
  isCancelled(): boolean;
  /** Called once, if the comparison takes long enough to be worth it. */
  onQuickResults(results: ScanResults): void;
  /** From 0 to 1. */
  onCompared(fraction: number): void;
}

const QUICK_RESULTS_AFTER_MS = 400;

/** Compares the classified files of an index. */
export async function runScan(request: ScanRequest): Promise<ScanResults> {
  const { storage, index, builder, thresholds, isCancelled } = request;
  const { indexId, access, present } = index;
  const companions = new CompanionFinder();
  const groups: IndexedFile[][] = [];

  const copyFacts: CopyFacts = {
    ...request.keeping,
    // The list can change while a scan runs, so it is applied to the results.
    keepList: NOTHING_KEPT,
    locationsHidden: !access.allFiles && !access.photoLocations,
    withCompanion: index.status === 'done' ? companions.foundIds : null,
  };

  async function resultsSoFar(
    status: ScanResults['status'],
    compared: ComparisonBatch,
  ): Promise<ScanResults> {
    const isQuick = status === 'comparing';
    const wanted = CATEGORIES.filter(category => !isQuick || !needsComparison(category));
    const work = builder.build(wanted, isQuick ? [] : groups, copyFacts);
    const findings = await inSlices(work, storage.nextTask);
    return {
      status,
      access,
      thresholds,
      filesChecked: present.files.length,
      unreadable: index.unreadable + compared.unreadable,
      bytesRead: compared.bytesRead,
      limits: index.limits,
      copyFacts,
      findings,
      foundIn: wanted.filter(category => findings[category].length > 0),
    };
  }

  async function readInstallers(): Promise<void> {
    // An unread installer gets no row: it could be an update that is waiting.
    for (const file of builder.installers) {
      if (!isCancelled()) builder.addInstaller(file, await storage.readInstaller(indexId, file.id));
    }
  }

  async function compare(): Promise<ComparisonBatch> {
    await storage.beginComparison(indexId, builder.candidateIds);
    let sorting: Promise<void> | undefined;
    let quickDueMs = Date.now() + QUICK_RESULTS_AFTER_MS;
    for (;;) {
      if (isCancelled()) await storage.cancelComparison();
      const [batch] = await Promise.all([
        storage.nextComparison(),
        (sorting ??= inSlices(builder.sortRows(), storage.nextTask)),
      ]);
      for (const ids of batch.groups) {
        const copies = ids.map(id => required(index.everListed[id]));
        groups.push(copies);
        copies.forEach(copy => companions.lookFor(copy));
      }
      if (batch.done) return batch;
      request.onCompared(batch.bytesTotal === 0 ? 0 : batch.bytesSettled / batch.bytesTotal);
      if (Date.now() >= quickDueMs) {
        quickDueMs = Infinity;
        request.onQuickResults(await resultsSoFar('comparing', batch));
      }
    }
  }

  await readInstallers();
  const compared = await compare();
  const status = isCancelled() ? 'cancelled' : index.status;
  await inSlices(companions.search(present.files), storage.nextTask);
  return resultsSoFar(status, compared);
}
