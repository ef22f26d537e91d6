import sumBy from 'lodash/sumBy';
import type { OperationTarget } from 'storage-module';
import { isBinned } from '../../fileIndex/rules/binPlace';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Counted } from '../../history/rules/CleanupRecord';
import type { Origin } from '../../history/rules/Origin';
import { CAUTIONS, hasCaution, type Caution } from './cautions';
import type { Transfer } from './Transfer';

/** A file, with what its tab knows about deleting it. */
export interface PlanItem extends Counted {
  /** A sum of `CAUTION` flags. */
  readonly cautions: number;
  /** The file that must survive it. */
  readonly keptCopyId: number | null;
  readonly evidence?: OperationTarget['evidence'];
  /** The same file before an earlier operation moved it. History goes on counting it as that. */
  readonly countedAs?: PlanItem;
}

/** For a tab that has compared nothing. Spelled out: spreading is several times slower. */
export function plainItem(file: IndexedFile, cautions: number): PlanItem {
  const { id, name, folder, sizeBytes, modifiedMs, kind } = file;
  return { id, name, folder, sizeBytes, modifiedMs, kind, cautions, keptCopyId: null };
}

/** Files that have a name together, such as a suggestion's. It may hold more than a plan takes. */
export interface Part {
  id: string;
  subject: string | null;
  /** It is a part of a suggestion, and not all of it. */
  isPart?: boolean;
  standsApart?: boolean;
  files: readonly IndexedFile[];
}

/** How many of the proposed files the sheet does not take, for each reason. */
export interface LeftOut {
  /** What must outlive them was selected too. */
  withEvidence: number;
  /** They became favourites after they were listed. */
  favourites: number;
}

/** What a tab asks to have done. */
export interface Proposal<Item extends PlanItem = PlanItem> {
  origin: Origin;
  items: readonly Item[];
  /** Without it, any file may be. */
  mayBeOnlyCopy?(item: Item): boolean;
  /** Folders that were selected whole. They go too, if nothing is left in them. */
  folderIds?: readonly number[];
  /** The confirm sheet lists by these, and all other files by folder. */
  parts?: readonly Part[];
  /** Files that it takes though the page does not show them. */
  unshownCount?: number;
  /** For a move, a copy or a rename. */
  transfer?: Transfer | null;
  leftOut?: LeftOut;
}

/** What the confirm sheet shows. The operation takes this same object, so the two cannot differ. */
export interface Plan extends Required<Omit<Proposal, 'mayBeOnlyCopy'>> {
  index: Pick<FileIndex, 'indexId' | 'access' | 'volumes'>;
  /** Every file's id is below it. */
  idCount: number;
  bytes: number;
  cautions: { caution: Caution; count: number }[];
  onlyCopyCount: number;
  /** Whether these files can go to the bin instead, or why not. */
  bin: 'open' | 'needsAllFiles' | 'holdsAll';
  /** A move to the bin leaves these where they are. */
  binnedCount: number;
}

export function planOf<Item extends PlanItem>(
  index: FileIndex,
  {
    origin,
    items,
    mayBeOnlyCopy,
    folderIds = [],
    parts = [],
    transfer = null,
    unshownCount = 0,
    leftOut = { withEvidence: 0, favourites: 0 },
  }: Proposal<Item>,
): Plan {
  const { indexId, access, volumes } = index;
  const groups = new Map<number, { flags: number; count: number }>();
  // Neighbours mostly have the same cautions.
  let group: { flags: number; count: number } | undefined;
  let [bytes, onlyCopyCount, binnedCount] = [0, 0, 0];
  for (let at = 0; at < items.length; at++) {
    const item = items[at] as Item;
    bytes += item.sizeBytes;
    if (isBinned(item)) binnedCount++;
    if (mayBeOnlyCopy?.(item) ?? true) onlyCopyCount++;
    if (group?.flags !== item.cautions) group = groups.get(item.cautions);
    if (!group) groups.set(item.cautions, (group = { flags: item.cautions, count: 0 }));
    group.count++;
  }
  const cautions = CAUTIONS.map(caution => ({
    caution,
    count: sumBy([...groups.values()], ({ flags, count }) =>
      hasCaution(flags, caution) ? count : 0,
    ),
  })).filter(({ count }) => count > 0);
  return {
    index: { indexId, access, volumes },
    idCount: index.byId.length,
    origin,
    items,
    folderIds,
    parts,
    transfer,
    unshownCount,
    leftOut,
    bytes,
    cautions,
    onlyCopyCount,
    bin: binnedCount === items.length ? 'holdsAll' : access.allFiles ? 'open' : 'needsAllFiles',
    binnedCount,
  };
}
