import sumBy from 'lodash/sumBy';
import type { StorageModule } from 'storage-module';
import { filesWithIds, type FileIndex } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { inSlices } from '../work/inSlices';
import { recordOf } from '../work/rules/recordOf';
import { eachOf, filtered, sorted, type Work } from '../work/rules/Work';
import type { JobControl, Reading } from '../work/runJob';
import { readVerdicts } from './readVerdicts';
import {
  highestRiskFirst,
  isFinding,
  UNCHECKED_REASONS,
  type Finding,
  type UncheckedReason,
  type Verdict,
} from './rules/Finding';
import { filesToReview, stampOf } from './rules/reviewScope';

/** A verdict also rests on the name and the place that the file had then. */
interface Judged {
  file: IndexedFile;
  verdict: Verdict;
}

export interface ReviewResults {
  /** The revision that they are true of. */
  index: FileIndex;
  status: FileIndex['status'];
  /** With the findings, and without the files that are not checked. */
  filesChecked: number;
  unchecked: Record<UncheckedReason, IndexedFile[]>;
  bytesRead: number;
  /** There are findings, or there were before files went. */
  hadFindings: boolean;
  /** Highest risk first, accepted ones included. */
  findings: readonly Finding[];
  /** The findings, and those whose files have since moved out of the review, as into the bin. */
  flagged: readonly Finding[];
  /** By id, of every file that was in a review and is still in the index. */
  judged: ReadonlyMap<number, Judged>;
}

interface ReviewRequest {
  storage: StorageModule;
  index: FileIndex;
  earlier: ReviewResults | null;
  flaggedStamps: readonly string[];
  reading: Reading;
  control: JobControl;
}

const isCutShort = (verdict: Verdict): boolean =>
  verdict === 'stopped' || (isFinding(verdict) && verdict.fileHash === null);

export async function runReview(request: ReviewRequest): Promise<ReviewResults> {
  const { storage, index, earlier, reading, control } = request;
  const sliced = <T>(work: Work<T>): Promise<T> => inSlices(work, storage.nextTask);
  const earlierFlags = new Map(earlier?.flagged.map(finding => [finding.file.id, finding]));

  /** Undefined if it has none under its present name and place. */
  function earlierVerdictOn(file: IndexedFile): Verdict | undefined {
    const before = earlier?.judged.get(file.id);
    if (before?.file.name !== file.name || before.file.folder !== file.folder) return undefined;
    return isFinding(before.verdict) ? { ...before.verdict, file } : before.verdict;
  }

  // A card can round the date of a flagged file that the app has moved there.
  const movedStamps = filesWithIds(index, [...earlierFlags.keys()]).map(stampOf);
  const files = await sliced(filesToReview(index, [...request.flaggedStamps, ...movedStamps]));
  const isToBeRead = (file: IndexedFile): boolean =>
    reading === 'all' || (reading === 'new' && earlierVerdictOn(file) === undefined);
  const wanted = await sliced(filtered(files, isToBeRead));
  const { verdicts, bytesRead } = await readVerdicts(storage, index.indexId, wanted, control);
  // The files are asked about in the order in which they were read.
  let readCount = 0;

  /** Where this review did not get to the end of a file, what an earlier one said stands. */
  function verdictOn(file: IndexedFile): Verdict {
    const fresh = wanted[readCount] === file ? (verdicts[readCount++] ?? null) : 'stopped';
    if (!isCutShort(fresh)) return fresh;
    const [before, flag] = [earlierVerdictOn(file), earlierFlags.get(file.id)];
    if (before !== undefined && before !== 'stopped') return before;
    return fresh === 'stopped' && flag ? { ...flag, file } : fresh;
  }

  const judged = new Map<number, Judged>();
  const unchecked = recordOf(UNCHECKED_REASONS, (): IndexedFile[] => []);
  const findings: Finding[] = [];
  let isWhole = true;
  await sliced(
    eachOf(files, file => {
      const verdict = verdictOn(file);
      judged.set(file.id, { file, verdict });
      isWhole &&= !isCutShort(verdict);
      if (isFinding(verdict)) findings.push(verdict);
      else if (verdict) unchecked[verdict].push(file);
    }),
  );
  const isOutOfReview = (id: number): boolean => !judged.has(id) && index.byId[id] !== undefined;
  const stillFlagged = [...earlierFlags.values()].filter(({ file }) => isOutOfReview(file.id));
  await sliced(
    eachOf([...(earlier?.judged.values() ?? [])], each => {
      if (isOutOfReview(each.file.id)) judged.set(each.file.id, each);
    }),
  );
  return {
    index,
    status: isWhole ? index.status : 'cancelled',
    filesChecked: files.length - sumBy(UNCHECKED_REASONS, reason => unchecked[reason].length),
    unchecked,
    bytesRead,
    hadFindings: findings.length > 0 || (reading !== 'all' && earlier?.hadFindings === true),
    findings: await sliced(sorted(findings, highestRiskFirst)),
    flagged: [...findings, ...stillFlagged],
    judged,
  };
}
