import type en from '../../../../locales/en.json';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { cautionsOfPlace } from '../../operations/rules/cautions';
import type { PlanItem } from '../../operations/rules/Plan';
import type { Category } from './categories';

/** Each has its string. */
export type Reason = keyof typeof en.reason;

/** A file that Clean lists. */
export interface CleanRow extends PlanItem {
  readonly category: Category;
  readonly reason: Reason;
  /** For an unpacked archive. */
  readonly unpackedIn?: Folder;
  /** For a copy on a card. Its kept copy is the original, whichever its group keeps until it is ticked. */
  readonly isOnCard?: boolean;
}

/** It adds the cautions of the file's place. */
export function toRow(
  file: IndexedFile,
  category: Category,
  reason: Reason,
  cautions: number,
  keptCopyId: number | null = null,
): CleanRow {
  // Spelled out: spreading is several times slower, and this runs for each listed file.
  const { id, name, folder, sizeBytes, modifiedMs, kind } = file;
  const all =
    folder.isSynced || folder.area === 'appMedia' ? cautions | cautionsOfPlace(folder) : cautions;
  return {
    id,
    name,
    folder,
    sizeBytes,
    modifiedMs,
    kind,
    category,
    reason,
    cautions: all,
    keptCopyId,
  };
}

export const isCleanRow = (file: IndexedFile): file is CleanRow => 'reason' in file;

/** For a file on one of Clean's lists: all are offered for deletion but the kept copies. */
export const isOffered = (file: IndexedFile): boolean =>
  !isCleanRow(file) || file.reason !== 'keptCopy';
