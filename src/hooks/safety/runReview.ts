import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import type { InstallerFacts, OnBatch, StorageModule } from 'storage-module';
import { inSlices } from '../fileIndex/inSlices';
import { required, type FileIndex } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { recordOf } from '../fileIndex/rules/Tally';
import { eachOf, filtered, mapped, sorted, type Work } from '../fileIndex/rules/Work';
import { fewAtOnce } from '../store/fewAtOnce';
import { secondHeaderOffset } from './rules/content';
import {
  highestRiskFirst,
  isFinding,
  UNCHECKED_REASONS,
  type Finding,
  type UncheckedReason,
  type Verdict,
} from './rules/Finding';
import {
  judge,
  needsSecondHeader,
  needsSystem,
  needsZip,
  ZIP_QUERY,
  type FileFacts,
} from './rules/judge';
import { filesToReview } from './rules/reviewScope';

export interface ReviewResults extends Pick<
  FileIndex,
  'status' | 'access' | 'limits' | 'unreadable' | 'listedAtMs'
> {
  /** With the findings, and without the files that are not checked. */
  filesChecked: number;
  unchecked: Record<UncheckedReason, IndexedFile[]>;
  /** By id, of every file in the review. */
  verdicts: ReadonlyMap<number, Verdict>;
  bytesRead: number;
  /** However many have gone since. */
  foundCount: number;
  /** Highest risk first, kept ones included. */
  findings: readonly Finding[];
}

export interface ReviewProgress {
  stage: 'headers' | 'archives' | 'installers' | 'hashes';
  done: number;
  total: number;
}

interface ReviewRequest {
  storage: StorageModule;
  index: FileIndex;
  /** They stand for the files that a cancel keeps this review from reaching. */
  earlier?: ReviewResults['verdicts'];
  isCancelled(): boolean;
  onProgress(progress: ReviewProgress): void;
}

/** Each reads a whole file. */
const INSTALLERS_AT_ONCE = 3;

/** Reads in stages, cheapest first. Each takes only the files for which the facts so far call for it. */
export async function runReview({
  storage,
  index,
  earlier,
  isCancelled,
  onProgress,
}: ReviewRequest): Promise<ReviewResults> {
  const { indexId } = index;
  const sliced = <T>(work: Work<T>): Promise<T> => inSlices(work, storage.nextTask);
  const byId = new Map<number, FileFacts>();
  const all = await sliced(
    mapped(await sliced(filesToReview(index)), (file): FileFacts => ({ file })),
  );
  await sliced(eachOf(all, facts => byId.set(facts.file.id, facts)));
  let bytesRead = 0;

  async function read<Name extends Exclude<keyof FileFacts, 'file'>>(
    stage: ReviewProgress['stage'],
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
      onProgress({ stage, done, total: ids.length });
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
  const verdicts = new Map<number, Verdict>();
  const unchecked = recordOf(UNCHECKED_REASONS, (): IndexedFile[] => []);
  const findings: Finding[] = [];
  await sliced(
    eachOf(all, facts => {
      const { file } = facts;
      const [fresh, before] = [judge(facts), earlier?.get(file.id)];
      const isCutShort = fresh === 'stopped' || (isFinding(fresh) && fresh.fileHash === null);
      const verdict = isCutShort && before !== undefined && before !== 'stopped' ? before : fresh;
      verdicts.set(file.id, verdict);
      if (isFinding(verdict)) findings.push(verdict);
      else if (verdict) unchecked[verdict].push(file);
    }),
  );
  return {
    ...pick(index, 'access', 'limits', 'unreadable', 'listedAtMs'),
    status: isCancelled() ? 'cancelled' : index.status,
    filesChecked: all.length - sumBy(UNCHECKED_REASONS, reason => unchecked[reason].length),
    unchecked,
    verdicts,
    bytesRead,
    foundCount: findings.length,
    findings: await sliced(sorted(findings, highestRiskFirst)),
  };
}
