import { mapped, sorted, type Work } from '../../work/rules/Work';
import { byPath, byText, type IndexedFile } from './IndexedFile';
import { folded, naturalKey } from './names';

/** The keys of a million names would not fit in memory at once. */
const RUN_FILES = 2 ** 17;

const keyOf = (file: IndexedFile): string => naturalKey(folded(file.name));

function* sortedRun<File extends IndexedFile>(files: readonly File[]): Work<File[]> {
  const keyed = yield* mapped(files, file => ({ file, key: keyOf(file) }));
  return yield* mapped(yield* sorted(keyed, byKey), ({ file }) => file);
}

function byKey(a: { file: IndexedFile; key: string }, b: typeof a): number {
  return byText(a.key, b.key) || byPath(a.file, b.file);
}

/** In natural order. A longer list than `runFiles` is sorted in runs, which are then merged. */
export function* sortedByName<File extends IndexedFile>(
  files: readonly File[],
  runFiles = RUN_FILES,
): Work<File[]> {
  if (files.length <= runFiles) return yield* sortedRun(files);
  const heads: { file: File; key: string; rest: File[] }[] = [];
  function takeNextOf(rest: File[]): void {
    const file = rest.pop();
    if (file) heads.push({ file, key: keyOf(file), rest });
  }
  for (let start = 0; start < files.length; start += runFiles) {
    takeNextOf((yield* sortedRun(files.slice(start, start + runFiles))).reverse());
  }
  return yield* mapped(files, () => {
    const first = heads.reduce((best, head) => (byKey(head, best) < 0 ? head : best));
    heads.splice(heads.indexOf(first), 1);
    takeNextOf(first.rest);
    return first.file;
  });
}
