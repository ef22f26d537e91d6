import type { IndexedFile } from './IndexedFile';
import { folded } from './names';
import { eachOf, mapped, type Work } from './Work';

/** In the order of their list, so that a keystroke reads memory from front to back and touches no file. */
interface Columns {
  names: string[];
  sizes: number[];
}

const columnsByList = new WeakMap<readonly IndexedFile[], Columns>();

export function* prepareSearch(files: readonly IndexedFile[]): Work<Columns> {
  const columns = columnsByList.get(files) ?? {
    names: yield* mapped(files, file => folded(file.name)),
    sizes: yield* mapped(files, file => file.sizeBytes),
  };
  columnsByList.set(files, columns);
  return columns;
}

export const searchWords = (text: string): string[] => folded(text).trim().split(/\s+/);

/** The files whose names hold every word of `text`, in their order. The words are plain text. */
export function* search<File extends IndexedFile>(
  files: readonly File[],
  text: string,
): Work<{ files: File[]; bytes: number }> {
  const [first = '', ...others] = searchWords(text);
  const { names, sizes } = yield* prepareSearch(files);
  const found: File[] = [];
  let bytes = 0;
  yield* eachOf(names, (name, at) => {
    if (!name.includes(first) || (others.length > 0 && !others.every(word => name.includes(word))))
      return;
    found.push(files[at] as File);
    bytes += sizes[at] ?? 0;
  });
  return { files: found, bytes };
}
