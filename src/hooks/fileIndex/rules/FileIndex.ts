import type { Access, LimitReached, Volume } from 'storage-module';
import type { FileSet } from './FileSet';
import type { Folder } from './Folder';
import type { IndexedFile } from './IndexedFile';

/** The one listing, as its last refresh and any deletions since have left it. */
export interface FileIndex {
  readonly indexId: string;
  readonly access: Access;
  readonly volumes: readonly Volume[];
  /** By id. */
  readonly folders: readonly Folder[];
  /** By id, with those that are gone. */
  readonly everListed: readonly IndexedFile[];
  readonly present: FileSet;
  /** By id: the room that an unfinished download takes, where that is less than its length. */
  readonly roomBytes: ReadonlyMap<number, number>;
  /** By id: the dates that lay too far ahead when they were listed. It may have been the clock that was wrong. */
  readonly datesAheadMs: ReadonlyMap<number, number>;
  /** Incomplete: a limit ended the listing. */
  readonly status: 'done' | 'cancelled' | 'incomplete';
  readonly unreadable: number;
  readonly limits: readonly LimitReached[];
  readonly listedAtMs: number;
}

export function required<T>(value: T | undefined): T {
  if (value === undefined)
    throw new Error('The engine named a file or folder that it never listed');
  return value;
}
