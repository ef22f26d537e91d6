import type { Folder } from './Folder';

/** In the order in which they claim a file. */
export const CATEGORIES = ['tempDownload', 'oldInstaller', 'duplicateImage', 'largeOrOld'] as const;

export type Category = (typeof CATEGORIES)[number];

export type Reason =
  | 'partialDownload'
  | 'emptyDownload'
  | 'appInstalled'
  | 'oldInstaller'
  | 'spareCopy'
  | 'keptCopy'
  | 'large'
  | 'old'
  | 'largeAndOld';

export interface ScannedFile {
  readonly id: number;
  readonly name: string;
  readonly folder: Folder;
  readonly sizeBytes: number;
  /** Null when the file's date cannot be right. */
  readonly modifiedMs: number | null;
}

export interface JunkItem extends ScannedFile {
  readonly category: Category;
  readonly reason: Reason;
  /** A sum of `CAUTION` flags. */
  cautions: number;
  /** For a spare copy: the file that must survive it. */
  readonly keptId: number | null;
}

export function toItem(
  file: ScannedFile,
  category: Category,
  reason: Reason,
  cautions: number,
  keptId: number | null = null,
): JunkItem {
  // Spelled out: spreading is several times slower, and this runs for each listed file.
  const { id, name, folder, sizeBytes, modifiedMs } = file;
  return { id, name, folder, sizeBytes, modifiedMs, category, reason, cautions, keptId };
}

/** The path below the file's volume. */
export function pathOf({ folder, name }: ScannedFile): string {
  return folder.path === '' ? name : `${folder.path}/${name}`;
}

export function absolutePathOf(file: ScannedFile): string {
  return file.folder.prefix + file.name;
}

/** Compares code units, since `localeCompare` is very slow on Hermes. */
function byText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function byPath(a: ScannedFile, b: ScannedFile): number {
  if (a.folder === b.folder) return byText(a.name, b.name);
  const [first, second] = [a.folder.prefix, b.folder.prefix];
  // The names count only if one folder lies within the other, and joining strings is the slow part.
  const isNested =
    first.length < second.length ? second.startsWith(first) : first.startsWith(second);
  return isNested ? byText(first + a.name, second + b.name) : byText(first, second);
}

export function largestFirst(a: ScannedFile, b: ScannedFile): number {
  return b.sizeBytes - a.sizeBytes || byPath(a, b);
}
