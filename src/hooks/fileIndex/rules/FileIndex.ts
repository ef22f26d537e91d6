import type { Access, LimitReached, Volume, VolumeUsage } from 'storage-module';
import type { FileSet } from './FileSet';
import type { Folder } from './Folder';
import type { IndexedFile } from './IndexedFile';

/** The one listing, as its last refresh and any operations since have left it. It is never changed in place. */
export interface FileIndex {
  readonly indexId: string;
  /** Within one index, it rises whenever anything is new but the time and the usage. */
  readonly revision: number;
  readonly access: Access;
  readonly volumes: readonly Volume[];
  /** As the system measured it when the files were as listed here. Null if it did not answer. */
  readonly usage: VolumeUsage[] | null;
  /** It was measured after an operation, so it also holds whatever has changed outside since the files were listed. */
  readonly isUsageNewer?: boolean;
  /** By id, with empty ones, and with those that are gone. */
  readonly folders: readonly Folder[];
  readonly goneFolderIds: readonly number[];
  /** For each marker name of the listing's rules: the folders that hold it, in the order of their ids. */
  readonly markedFolderIds: readonly number[][];
  /** The files that Android's media index marks as favourites. */
  readonly favouriteIds: ReadonlySet<number>;
  /** Undefined for a file that is gone. */
  readonly byId: readonly (IndexedFile | undefined)[];
  readonly present: FileSet;
  /** By id: the dates that lay too far ahead when they were listed. It may have been the clock that was wrong. */
  readonly datesAheadMs: ReadonlyMap<number, number>;
  /** Incomplete: a limit ended the listing. */
  readonly status: 'done' | 'cancelled' | 'incomplete';
  readonly unreadable: number;
  readonly limits: readonly LimitReached[];
  readonly listedAtMs: number;
}

/** Whether what was worked out from `earlier` still holds for `later`. */
export const isSameRevision = (earlier: FileIndex | undefined, later: FileIndex): boolean =>
  earlier?.indexId === later.indexId && earlier.revision === later.revision;

const presentByIndex = new WeakMap<FileIndex, ReadonlyMap<string, Folder>>();

/** The folders that are there, by their prefixes, parents first. */
export function presentFolders(index: FileIndex): ReadonlyMap<string, Folder> {
  const known = presentByIndex.get(index);
  if (known) return known;
  const goneIds = new Set(index.goneFolderIds);
  const present = new Map<string, Folder>();
  for (const folder of index.folders)
    if (!goneIds.has(folder.id)) present.set(folder.prefix, folder);
  presentByIndex.set(index, present);
  return present;
}

/** Those that are still there. */
export const filesWithIds = ({ byId }: FileIndex, ids: readonly number[]): IndexedFile[] =>
  ids.map(id => byId[id]).filter(file => file !== undefined);

export function required<T>(value: T | undefined): T {
  if (value === undefined)
    throw new Error('The engine named a file or folder that it never listed');
  return value;
}
