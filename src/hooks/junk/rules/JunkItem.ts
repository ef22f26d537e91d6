import { CAUTION, cautionsOfPlace } from '../../deletion/rules/cautions';
import type { PlanItem } from '../../deletion/rules/DeletionPlan';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

/** These always show, and come first. */
export const MAIN_CATEGORIES = [
  'tempDownload',
  'oldInstaller',
  'duplicateImage',
  'largeOrOld',
] as const;

export const CATEGORIES = [...MAIN_CATEGORIES, 'duplicateFile', 'leftover', 'trashed'] as const;

export type Category = (typeof CATEGORIES)[number];

export function isDuplicate(category: Category): boolean {
  return category === 'duplicateImage' || category === 'duplicateFile';
}

/** Its rows are known only once the comparison has ended, since a copy is never large or old. */
export function needsComparison(category: Category): boolean {
  return isDuplicate(category) || category === 'largeOrOld';
}

/** None of its rows is safe, so they are selected source by source. */
export function isBySource(category: Category): boolean {
  return category === 'largeOrOld' || category === 'trashed';
}

const LEFTOVER_REASONS = ['thumbnailCache', 'viewedStatus', 'oldChatBackup'] as const;

export type LeftoverReason = (typeof LEFTOVER_REASONS)[number];

export function isLeftover(reason: Reason): reason is LeftoverReason {
  return LEFTOVER_REASONS.some(each => each === reason);
}

export type Reason =
  | 'partialDownload'
  | 'emptyDownload'
  | 'appInstalled'
  | 'oldInstaller'
  | 'spareCopy'
  | 'keptCopy'
  | 'large'
  | 'old'
  | 'largeAndOld'
  | LeftoverReason
  | 'inSystemBin';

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
  let all = cautions;
  if (reason !== 'keptCopy' && (folder.isSynced || folder.area === 'appMedia')) {
    // A leftover is what its app no longer needs.
    all |= cautionsOfPlace(folder) & (category === 'leftover' ? ~CAUTION.appOwned : ~0);
  }
  return { id, name, folder, sizeBytes, modifiedMs, kind, category, reason, cautions: all, keptId };
}
