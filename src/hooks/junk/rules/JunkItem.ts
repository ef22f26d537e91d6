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
  return `${file.folder.volume.root}/${pathOf(file)}`;
}

/** Compares code units, since `localeCompare` is very slow on Hermes. */
export function byPath(a: ScannedFile, b: ScannedFile): number {
  const [first, second] =
    a.folder === b.folder ? [a.name, b.name] : [absolutePathOf(a), absolutePathOf(b)];
  return first < second ? -1 : Number(first > second);
}

export function largestFirst(a: ScannedFile, b: ScannedFile): number {
  return b.sizeBytes - a.sizeBytes || byPath(a, b);
}
