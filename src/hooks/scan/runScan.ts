import type { StorageModule } from 'storage-module';
import { findCompanions } from '../fileIndex/findCompanions';
import type { Folder } from '../fileIndex/rules/Folder';
import { inSlices } from '../work/inSlices';
import type { Work } from '../work/rules/Work';
import type { JobControl, Reading } from '../work/runJob';
import { readEmptyFolders, readUnpacked } from './readFolders';
import { readForgotten } from './readForgotten';
import {
  assignEarly,
  EARLY_CATEGORIES,
  withLateCategories,
  type Assigned,
} from './rules/assignRows';
import { CATEGORIES, FILE_FINDERS } from './rules/categories';
import { sortRows, type Classified } from './rules/classify';
import type { Found } from './rules/Found';
import { areAllMarkedIn, idsMarkedIn } from './rules/marks';
import { withComparison, type Readings } from './rules/Readings';

export interface ScanOutcome {
  found: Found;
  readings: Readings;
}

interface ScanRequest {
  storage: StorageModule;
  classified: Classified;
  earlier: Readings;
  reading: Reading;
  control: JobControl;
  /** Called once, if the comparison takes long enough to be worth it. */
  onInterim(outcome: ScanOutcome): Promise<void>;
}

const INTERIM_AFTER_MS = 400;

const installerIdsIn = ({ rows }: Classified): number[] =>
  [...FILE_FINDERS]
    .filter(([, finder]) => finder.needsInstallerVersions)
    .flatMap(([category]) => [...rows[category].values()])
    .flatMap(set => set.files.map(row => row.id));

/** Reads what the classified files call for, and gives each its one row. */
export async function runScan(request: ScanRequest): Promise<ScanOutcome> {
  const { storage, classified, reading, control } = request;
  const { index } = classified;
  const { indexId, access, present } = index;
  const sliced = <T>(work: Work<T>): Promise<T> => inSlices(work, storage.nextTask);
  const mayRead = (isKnown: boolean): boolean =>
    !control.isCancelled() && (reading === 'all' || (reading === 'new' && !isKnown));

  const installers = new Map(request.earlier.installers);
  const installerIds = installerIdsIn(classified);
  for (const id of installerIds) {
    if (mayRead(installers.has(id))) installers.set(id, await storage.readInstaller(indexId, id));
  }
  let readings: Readings = { ...request.earlier, installers };
  let emptyFolderReading: Promise<Folder[]> | undefined;
  let forgottenReading: ReturnType<typeof readForgotten> | undefined;
  let bytesRead = 0;
  await sliced(sortRows(classified, control.isCancelled, EARLY_CATEGORIES));
  const early = await sliced(assignEarly(classified, readings));
  const isAllCompared = (): boolean => areAllMarkedIn(early.isCandidate, readings.isCompared);

  function* assignAll(): Work<Assigned> {
    yield* sortRows(classified, control.isCancelled);
    return yield* withLateCategories(early, classified, readings);
  }

  async function outcomeOf(status: Found['status']): Promise<ScanOutcome> {
    const [withCompanion, emptyFolders, forgotten, assigned] = await Promise.all([
      findCompanions(
        storage,
        index,
        readings.identical.flatMap(set => set.ids),
      ),
      (emptyFolderReading ??= readEmptyFolders(storage, classified)),
      (forgottenReading ??= readForgotten(
        storage,
        classified,
        reading === 'all' ? new Map() : readings.forgotten,
      )),
      status === 'comparing' ? early : sliced(assignAll()),
    ]);
    const found: Found = {
      status,
      classified,
      assigned,
      isLargestFirst: !control.isCancelled(),
      surroundings: {
        locationsHidden: !access.allFiles && !access.photoLocations,
        withCompanion,
      },
      emptyFolders,
      forgottenFolders: forgotten.trees,
      access,
      filesChecked: present.files.length,
      unreadable: index.unreadable + readings.unreadable,
      bytesRead,
      limits: index.limits,
      foundIn: CATEGORIES.filter(
        each => assigned.sections[each].length + assigned.groups[each].length > 0,
      ),
    };
    return { found, readings: { ...readings, forgotten: forgotten.verdicts } };
  }

  async function compare(): Promise<Readings> {
    await storage.beginComparison(indexId, idsMarkedIn(early.isCandidate));
    const identicalIds: number[][] = [];
    let sorting: Promise<void> | undefined;
    let interimDueMs = Date.now() + INTERIM_AFTER_MS;
    for (let wasCancelled = false; ;) {
      wasCancelled ||= control.isCancelled();
      if (wasCancelled) await storage.cancelComparison();
      const [batch] = await Promise.all([
        storage.nextComparison(),
        (sorting ??= sliced(sortRows(classified, control.isCancelled))),
      ]);
      identicalIds.push(...batch.groups);
      bytesRead = batch.bytesRead;
      if (batch.done) {
        const isCompared = wasCancelled ? null : early.isCandidate;
        return withComparison(readings, { identicalIds, unreadable: batch.unreadable, isCompared });
      }
      control.report({ stage: 'comparing', done: batch.bytesSettled, total: batch.bytesTotal });
      if (Date.now() >= interimDueMs) {
        interimDueMs = Infinity;
        // Catching up lacks only a few files, so all categories can stay in view.
        await request.onInterim(await outcomeOf(reading === 'all' ? 'comparing' : index.status));
      }
    }
  }

  // An id stands for one content, so a comparison holds until a file comes. Only a scan tries an unreadable one again.
  const isDue = !isAllCompared() || (reading === 'all' && readings.unreadable > 0);
  if (isDue && mayRead(false)) readings = await compare();
  const archives = await readUnpacked(storage, classified, {
    ...control,
    isCancelled: () => !mayRead(false),
  });
  readings = { ...readings, unpacked: archives.unpacked };
  bytesRead += archives.bytesRead;
  const isWhole =
    isAllCompared() && archives.isWhole && installerIds.every(id => installers.has(id));
  return outcomeOf(isWhole ? index.status : 'cancelled');
}
