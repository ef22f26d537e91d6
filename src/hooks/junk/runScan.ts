import type { ComparisonBatch, StorageModule } from 'storage-module';
import { inSlices } from '../fileIndex/inSlices';
import { criteriaAt, type Thresholds } from '../fileIndex/rules/Criteria';
import { required, type FileIndex } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { eachOf } from '../fileIndex/rules/Work';
import { NOTHING_KEPT } from '../kept/rules/KeepList';
import { CompanionFinder } from './rules/CompanionFinder';
import type { CopyFacts } from './rules/duplicateGroups';
import { FindingsBuilder } from './rules/FindingsBuilder';
import { CATEGORIES, needsComparison } from './rules/JunkItem';
import type { ScanResults } from './rules/ScanResults';

interface ScanRequest {
  storage: StorageModule;
  index: FileIndex;
  thresholds: Thresholds;
  keeping: Pick<CopyFacts, 'rule' | 'chosenIds'>;
  isCancelled(): boolean;
  /** Called once, if the comparison takes long enough to be worth it. */
  onQuickResults(results: ScanResults): void;
  /** From 0 to 1. */
  onCompared(fraction: number): void;
}

const QUICK_RESULTS_AFTER_MS = 400;

/** Classifies and compares the files of an index. */
export async function runScan(request: ScanRequest): Promise<ScanResults> {
  const { storage, index, thresholds, isCancelled } = request;
  const { indexId, access, present } = index;
  const builder = new FindingsBuilder(criteriaAt(index.listedAtMs, thresholds));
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
    let quickDueMs = Date.now() + QUICK_RESULTS_AFTER_MS;
    for (;;) {
      if (isCancelled()) await storage.cancelComparison();
      const batch = await storage.nextComparison();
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

  await inSlices(builder.addFiles(index), storage.nextTask);
  await readInstallers();
  const compared = await compare();
  const status = isCancelled() ? 'cancelled' : index.status;
  await inSlices(
    eachOf(present.files, file => companions.see(file)),
    storage.nextTask,
  );
  return resultsSoFar(status, compared);
}
