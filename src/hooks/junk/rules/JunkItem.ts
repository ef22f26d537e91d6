import { cautionsOfPlace } from '../../deletion/rules/cautions';
import type { PlanItem } from '../../deletion/rules/DeletionPlan';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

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

export interface JunkItem extends PlanItem<Category> {
  readonly reason: Reason;
}

export function toItem(
  file: IndexedFile,
  category: Category,
  reason: Reason,
  cautions: number,
  keptId: number | null = null,
): JunkItem {
  // Spelled out: spreading is several times slower, and this runs for each listed file.
  const { id, name, folder, sizeBytes, modifiedMs, kind } = file;
  const all = reason === 'keptCopy' ? 0 : cautions | cautionsOfPlace(folder);
  return { id, name, folder, sizeBytes, modifiedMs, kind, category, reason, cautions: all, keptId };
}
