import { sortedByRank, type Work } from '../../work/rules/Work';
import type { Folder } from './Folder';
import type { Kind } from './kinds';

/** An id names one file with one length and date, wherever the app moves it. */
export interface IndexedFile {
  readonly id: number;
  readonly name: string;
  readonly folder: Folder;
  /** Its length. For an unfinished download that only reserves its length, the room that it takes. */
  readonly sizeBytes: number;
  /** Null when the file's date cannot be right. */
  readonly modifiedMs: number | null;
  readonly kind: Kind;
}

/** By its own name or a folder's, or because it lies in a bin. */
export function isHidden(file: IndexedFile): boolean {
  return file.folder.isHidden || file.name[0] === '.';
}

/** The path below the file's volume. */
export function pathOf({ folder, name }: IndexedFile): string {
  return folder.path === '' ? name : `${folder.path}/${name}`;
}

export function absolutePathOf(file: IndexedFile): string {
  return file.folder.prefix + file.name;
}

/** Compares code units, since `localeCompare` is very slow on Hermes. */
export function byText(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

export function byPath(a: IndexedFile, b: IndexedFile): number {
  if (a.folder === b.folder) return byText(a.name, b.name);
  const [first, second] = [a.folder.prefix, b.folder.prefix];
  // The names count only if one folder lies within the other, and joining strings is the slow part.
  const isNested =
    first.length < second.length ? second.startsWith(first) : first.startsWith(second);
  return isNested ? byText(first + a.name, second + b.name) : byText(first, second);
}

function largestFirst(a: IndexedFile, b: IndexedFile): number {
  return b.sizeBytes - a.sizeBytes || byPath(a, b);
}

export const sortedBySize = <File extends IndexedFile>(files: readonly File[]): Work<File[]> =>
  sortedByRank(files, file => file.sizeBytes, largestFirst);
