import uniq from 'lodash/uniq';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { folded } from '../../fileIndex/rules/names';
import type { Work } from '../../work/rules/Work';

/** The names of some files as one text, which takes half the memory of single strings and is searched in one call. */
interface Page {
  text: string;
  /** Where each name's line ends. */
  ends: Int32Array;
  sizes: Float64Array;
}

const PAGE_FILES = 2048;

const pagesByList = new WeakMap<readonly IndexedFile[], Page[]>();

export function* prepareSearch(files: readonly IndexedFile[]): Work<Page[]> {
  const known = pagesByList.get(files);
  if (known) return known;
  const pages: Page[] = [];
  for (let start = 0; start < files.length; start += PAGE_FILES) {
    const some = files.slice(start, start + PAGE_FILES);
    const names = some.map(file => folded(file.name));
    let end = -1;
    pages.push({
      text: names.join('\n'),
      ends: new Int32Array(names.map(name => (end += name.length + 1))),
      sizes: new Float64Array(some.map(file => file.sizeBytes)),
    });
    yield;
  }
  pagesByList.set(files, pages);
  return pages;
}

export const searchWords = (text: string): string[] => uniq(folded(text).trim().split(/\s+/));

export const hasAll = (name: string, words: readonly string[]): boolean =>
  words.every(word => name.includes(word));

/** The files whose names hold every word of `text`, in their order. The words are plain text. */
export function* search<File extends IndexedFile>(
  files: readonly File[],
  text: string,
): Work<{ files: File[]; bytes: number }> {
  const [first = '', ...others] = searchWords(text);
  const found: File[] = [];
  let bytes = 0;
  function searchPage({ text: names, ends, sizes }: Page, firstAt: number): void {
    // A word holds no line break, so a hit lies within one name.
    let hit = names.indexOf(first);
    for (let line = 0; hit >= 0 && line < ends.length; line++) {
      const end = ends[line] ?? 0;
      if (hit > end) continue;
      hit = names.indexOf(first, end + 1);
      if (others.length > 0 && !hasAll(names.slice((ends[line - 1] ?? -1) + 1, end), others))
        continue;
      found.push(files[firstAt + line] as File);
      bytes += sizes[line] ?? 0;
    }
  }
  for (const [at, page] of (yield* prepareSearch(files)).entries()) {
    searchPage(page, at * PAGE_FILES);
    yield;
  }
  return { files: found, bytes };
}
