import type {
  Access,
  ComparisonBatch,
  LimitReached,
  ListingEnd,
  StorageModule,
} from 'storage-module';
import { FindingsBuilder } from './FindingsBuilder';
import { Listing } from './Listing';
import { Pacer } from './Pacer';
import { criteriaAt, type Thresholds } from './rules/Criteria';
import type { CopyFacts } from './rules/duplicateGroups';
import type { Findings } from './rules/Findings';
import { LISTING_RULES, type Folder } from './rules/Folder';

export interface ScanProgress {
  filesChecked: number;
  folder: Folder | null;
  /** From 0 to 1, once images are being compared. */
  compared: number | null;
}

export interface ScanResults {
  scanId: string;
  /** Incomplete: a limit ended the listing. */
  status: 'done' | 'cancelled' | 'incomplete';
  access: Access;
  thresholds: Thresholds;
  filesChecked: number;
  unreadable: number;
  bytesRead: number;
  limits: LimitReached[];
  copyFacts: CopyFacts;
  findings: Findings;
}

interface ScanRequest {
  storage: StorageModule;
  nowMs: number;
  thresholds: Thresholds;
  isCancelled(): boolean;
  onProgress(progress: ScanProgress): void;
}

/** Lists, classifies and compares. The engine works ahead while the rules run here. */
export async function runScan(request: ScanRequest): Promise<ScanResults> {
  const { storage, thresholds, onProgress } = request;
  const { scanId, access, volumes } = await storage.startScan(LISTING_RULES);
  const criteria = criteriaAt(request.nowMs, thresholds);
  const listing = new Listing(volumes, criteria);
  const pacer = new Pacer(storage.nextTask);
  const builder = new FindingsBuilder(criteria, pacer);
  let cancelled = false;

  async function passOnCancel(): Promise<void> {
    if (cancelled || !request.isCancelled()) return;
    cancelled = true;
    await storage.cancelScan(scanId);
  }

  async function list(): Promise<ListingEnd> {
    let batch = await storage.nextListing(scanId);
    for (;;) {
      await passOnCancel();
      const next = batch.end ? batch : storage.nextListing(scanId);
      const files = listing.add(batch);
      const added = storage.addCandidates(scanId, builder.addFiles(files));
      const folder = files.at(-1)?.folder;
      if (folder) onProgress({ filesChecked: listing.fileCount, folder, compared: null });
      const [following] = await Promise.all([next, added, pacer.pace()]);
      if (batch.end) return batch.end;
      batch = following;
    }
  }

  async function compare(): Promise<ComparisonBatch> {
    for (;;) {
      const batch = await storage.nextComparison(scanId);
      await builder.addDuplicates(batch.groups.map(ids => ids.map(id => listing.file(id))));
      if (batch.done) return batch;
      const compared = batch.bytesTotal === 0 ? 0 : batch.bytesSettled / batch.bytesTotal;
      onProgress({ filesChecked: listing.fileCount, folder: null, compared });
      await passOnCancel();
    }
  }

  async function finishRows(): Promise<void> {
    for (const file of builder.installers) {
      await passOnCancel();
      // An unread installer gets no row: it could be an update that is waiting.
      if (cancelled) break;
      builder.addInstaller(file, await storage.readInstaller(scanId, file.id));
    }
    await builder.sortRows();
  }

  try {
    const end = await list();
    listing.mark(end.markedFolderIds);
    const [comparison] = await Promise.all([compare(), finishRows()]);
    const isCutShort = end.limits.some(limit => limit.kind !== 'depth');
    const { companions } = builder;
    await pacer.forEach(listing.batches, ({ firstId, folderIds, names }) =>
      names.forEach((name, row) => companions.see(firstId + row, folderIds[row] ?? -1, name)),
    );
    const copyFacts = {
      locationsHidden: !access.allFiles && !access.photoLocations,
      withCompanion: isCutShort ? null : companions.foundIds,
    };
    return {
      scanId,
      status: cancelled ? 'cancelled' : isCutShort ? 'incomplete' : 'done',
      access,
      thresholds,
      filesChecked: listing.fileCount,
      unreadable: end.unreadable + comparison.unreadable,
      bytesRead: comparison.bytesRead,
      limits: end.limits,
      copyFacts,
      findings: await builder.build(copyFacts),
    };
  } catch (error) {
    // The engine may be what failed, and then there is nothing left to stop.
    storage.cancelScan(scanId).catch(() => {});
    throw error;
  }
}
