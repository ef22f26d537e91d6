import type { Access, ComparisonBatch, LimitReached, StorageModule } from 'storage-module';
import { inSlices } from '../fileIndex/inSlices';
import { criteriaAt, type Thresholds } from '../fileIndex/rules/Criteria';
import { required, type FileIndex } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { eachOf } from '../fileIndex/rules/Work';
import { CompanionFinder } from './rules/CompanionFinder';
import type { CopyFacts } from './rules/duplicateGroups';
import type { Findings } from './rules/Findings';
import { FindingsBuilder } from './rules/FindingsBuilder';

export interface ScanResults {
  status: FileIndex['status'];
  access: Access;
  thresholds: Thresholds;
  filesChecked: number;
  unreadable: number;
  bytesRead: number;
  limits: readonly LimitReached[];
  copyFacts: CopyFacts;
  findings: Findings;
}

interface ScanRequest {
  storage: StorageModule;
  index: FileIndex;
  thresholds: Thresholds;
  isCancelled(): boolean;
  /** From 0 to 1. */
  onCompared(fraction: number): void;
}

/** Classifies and compares the files of an index. */
export async function runScan(request: ScanRequest): Promise<ScanResults> {
  const { storage, index, thresholds, isCancelled } = request;
  const { indexId, access, present } = index;
  const builder = new FindingsBuilder(criteriaAt(index.listedAtMs, thresholds));
  const companions = new CompanionFinder();
  const groups: IndexedFile[][] = [];

  async function compare(): Promise<ComparisonBatch> {
    await storage.beginComparison(indexId, builder.candidateIds);
    for (;;) {
      if (isCancelled()) await storage.cancelComparison();
      const batch = await storage.nextComparison();
      for (const ids of batch.groups) {
        groups.push(ids.map(id => required(index.everListed[id])));
        groups.at(-1)?.forEach(copy => companions.lookFor(copy));
      }
      if (batch.done) return batch;
      request.onCompared(batch.bytesTotal === 0 ? 0 : batch.bytesSettled / batch.bytesTotal);
    }
  }

  async function readInstallers(): Promise<void> {
    // An unread installer gets no row: it could be an update that is waiting.
    for (const file of builder.installers) {
      if (!isCancelled()) builder.addInstaller(file, await storage.readInstaller(indexId, file.id));
    }
  }

  await inSlices(
    eachOf(present.files, file => builder.addFile(file)),
    storage.nextTask,
  );
  const [comparison] = await Promise.all([compare(), readInstallers()]);
  const status = isCancelled() ? 'cancelled' : index.status;
  await inSlices(
    eachOf(present.files, file => companions.see(file)),
    storage.nextTask,
  );
  const copyFacts = {
    locationsHidden: !access.allFiles && !access.photoLocations,
    withCompanion: index.status === 'done' ? companions.foundIds : null,
  };
  return {
    status,
    access,
    thresholds,
    filesChecked: present.files.length,
    unreadable: index.unreadable + comparison.unreadable,
    bytesRead: comparison.bytesRead,
    limits: index.limits,
    copyFacts,
    findings: await inSlices(builder.build(groups, copyFacts), storage.nextTask),
  };
}
