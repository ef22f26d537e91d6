import chunk from 'lodash/chunk';
import type { InstallerFacts, OnBatch, StorageModule } from 'storage-module';
import { required } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { fewAtOnce } from '../work/fewAtOnce';
import { inSlices } from '../work/inSlices';
import { eachOf, filtered, mapped, type Work } from '../work/rules/Work';
import type { JobControl } from '../work/runJob';
import type { JobProgress } from '../work/workSlice';
import { secondHeaderOffset } from './rules/content';
import { isFinding, type Verdict } from './rules/Finding';
import {
  judge,
  needsSecondHeader,
  needsSystem,
  needsZip,
  ZIP_QUERY,
  type FileFacts,
} from './rules/judge';

/** Each reads a whole file. */
const INSTALLERS_AT_ONCE = 3;

/** The facts of all the files of a large review would not fit in memory together. */
const FILES_AT_ONCE = 20_000;

/** Reads in stages, cheapest first. Each takes only the files for which the facts so far call for it. */
async function readFacts(
  storage: StorageModule,
  indexId: string,
  wanted: readonly IndexedFile[],
  { isCancelled, report }: JobControl,
): Promise<{ all: FileFacts[]; bytesRead: number }> {
  const sliced = <T>(work: Work<T>): Promise<T> => inSlices(work, storage.nextTask);
  const byId = new Map<number, FileFacts>();
  const all = await sliced(mapped(wanted, (file): FileFacts => ({ file })));
  await sliced(eachOf(all, facts => byId.set(facts.file.id, facts)));
  let bytesRead = 0;

  async function read<Name extends Exclude<keyof FileFacts, 'file'>>(
    stage: JobProgress['stage'],
    name: Name,
    isNeeded: (facts: FileFacts) => boolean,
    ask: (ids: number[], onBatch: OnBatch<NonNullable<FileFacts[Name]>>) => Promise<unknown>,
  ): Promise<void> {
    if (isCancelled()) return;
    const ids = (await sliced(filtered(all, isNeeded))).map(({ file }) => file.id);
    let done = 0;
    await ask(ids, batch => {
      batch.ids.forEach((id, at) =>
        Object.assign(required(byId.get(id)), { [name]: batch.facts[at] }),
      );
      bytesRead += batch.bytesRead;
      done += batch.ids.length;
      report({ stage, done, total: ids.length });
      return !isCancelled();
    });
  }

  function readHeaders(ids: number[], onBatch: OnBatch<string>): Promise<void> {
    const files = ids.map(id => {
      const { file, header } = required(byId.get(id));
      return { id, offset: secondHeaderOffset(header ?? '', file.sizeBytes) ?? 0 };
    });
    return storage.readHeaders(indexId, files, onBatch);
  }

  function askTheSystem(ids: number[], onBatch: OnBatch<InstallerFacts>): Promise<unknown> {
    return fewAtOnce(
      INSTALLERS_AT_ONCE,
      ids,
      () => !isCancelled(),
      async id => {
        const facts = [await storage.inspectInstaller(indexId, id)];
        onBatch({ ids: [id], facts, bytesRead: 0, done: false });
      },
    );
  }

  await read('headers', 'header', () => true, readHeaders);
  await read('headers', 'secondHeader', needsSecondHeader, readHeaders);
  await read('archives', 'zip', needsZip, (ids, onBatch) =>
    storage.readZips(indexId, ids, ZIP_QUERY, onBatch),
  );
  await read('installers', 'installer', needsSystem, askTheSystem);
  await read(
    'hashes',
    'hash',
    facts => isFinding(judge(facts)),
    (ids, onBatch) => storage.readHashes(indexId, ids, onBatch),
  );
  return { all, bytesRead };
}

/** One verdict for each of the files, in their order. */
export async function readVerdicts(
  storage: StorageModule,
  indexId: string,
  wanted: readonly IndexedFile[],
  control: JobControl,
): Promise<{ verdicts: Verdict[]; bytesRead: number }> {
  const verdicts: Verdict[] = [];
  let bytesRead = 0;
  for (const some of chunk(wanted, FILES_AT_ONCE)) {
    const report = (progress: JobProgress): void =>
      control.report(
        progress.total === some.length
          ? { ...progress, done: verdicts.length + progress.done, total: wanted.length }
          : progress,
      );
    const facts = await readFacts(storage, indexId, some, { ...control, report });
    await inSlices(
      eachOf(facts.all, each => verdicts.push(judge(each))),
      storage.nextTask,
    );
    bytesRead += facts.bytesRead;
  }
  return { verdicts, bytesRead };
}
