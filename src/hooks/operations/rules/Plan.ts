import sumBy from 'lodash/sumBy';
import type { OperationTarget, OperationTerms } from 'storage-module';
import { isBinned } from '../../fileIndex/rules/binPlace';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Counted } from '../../history/rules/CleanupRecord';
import type { Origin } from '../../history/rules/Origin';
import { CAUTIONS, hasCaution, type Caution } from './cautions';
import type { FolderRoute, Route } from './Route';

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
  /** One for each item, where files go to a place of the owner's choice. */
  routes?: readonly Route[];
  /** They are taken after all files. Children come first. */
  folders?: readonly FolderRoute[];
  /** For its summary: the folder that the owner picked, or the new name. */
  target?: Folder | string | null;
  terms?: OperationTerms;
  /** The confirm sheet lists by these, and all other files by folder. */
  parts?: readonly Part[];
  /** Files that it takes though the page does not show them. */
  unshownCount?: number;
  leftOut?: LeftOut;
}

/** What is worked out from the index for an operation that needs no confirm, with the files that it will not try. */
export interface Planned extends Omit<Proposal, 'origin'> {
  /** The index no longer lists them. */
  missing?: readonly PlanItem[];
  /** Their names are taken, and nobody has said what to do about that. */
  clashing?: readonly PlanItem[];
  skippedCount?: number;
  /** The folders whose entries it rests on. If they have changed, it is worked out again from a new listing. */
  restsOnFolderIds?: readonly number[];
}

/** What the confirm sheet shows. The operation takes this same object, so the two cannot differ. */
export interface Plan extends Required<Omit<Proposal, 'mayBeOnlyCopy'>> {
  index: Pick<FileIndex, 'indexId' | 'access' | 'volumes'>;
  /** Every file's id is below the first, and every folder's below the second. */
  idCount: number;
  folderCount: number;
  bytes: number;
  cautions: { caution: Caution; count: number }[];
  onlyCopyCount: number;
  /** Whether these files can go to the bin instead, or why not. */
  bin: 'open' | 'needsAllFiles' | 'holdsAll';
  /** A move to the bin leaves these where they are. */
  binnedCount: number;
}

export const isOnInternal = ({ index }: Plan, absolutePath: string): boolean =>
  index.volumes.some(({ isPrimary, root }) => isPrimary && absolutePath.startsWith(`${root}/`));

export function planOf<Item extends PlanItem>(
  index: FileIndex,
  {
    origin,
    items,
    mayBeOnlyCopy,
    routes = [],
    folders = [],
    target = null,
    terms = {},
    parts = [],
    unshownCount = 0,
    leftOut = { withEvidence: 0, favourites: 0 },
  }: Proposal<Item>,
): Plan {
  const { indexId, access, volumes } = index;
  const countsByFlags = new Map<number, number>();
  let [bytes, onlyCopyCount, binnedCount] = [0, 0, 0];
  for (let at = 0; at < items.length; at++) {
    const item = items[at] as Item;
    bytes += item.sizeBytes;
    if (isBinned(item)) binnedCount++;
    if (mayBeOnlyCopy?.(item) ?? true) onlyCopyCount++;
    if (item.cautions)
      countsByFlags.set(item.cautions, (countsByFlags.get(item.cautions) ?? 0) + 1);
  }
  const cautions = CAUTIONS.map(caution => ({
    caution,
    count: sumBy([...countsByFlags], ([flags, count]) => (hasCaution(flags, caution) ? count : 0)),
  })).filter(({ count }) => count > 0);
  return {
    index: { indexId, access, volumes },
    idCount: index.byId.length,
    folderCount: index.folders.length,
    origin,
    items,
    routes,
    folders,
    target,
    terms,
    parts,
    unshownCount,
    leftOut,
    bytes,
    cautions,
    onlyCopyCount,
    bin: binnedCount === items.length ? 'holdsAll' : access.allFiles ? 'open' : 'needsAllFiles',
    binnedCount,
  };
}
