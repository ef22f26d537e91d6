import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { eachOf, filtered, type Work } from '../../work/rules/Work';
import { required, type FileIndex } from './FileIndex';
import type { Folder } from './Folder';
import { absolutePathOf, type IndexedFile } from './IndexedFile';

export interface BeforeAndAfter {
  before: IndexedFile;
  after: IndexedFile;
}

/** What lies between two revisions of one index. Each file is in one list at most. */
export interface IndexChange {
  gone: IndexedFile[];
  came: IndexedFile[];
  /** At the same path, under a new id. */
  changed: BeforeAndAfter[];
  /** By the app, under the same id. */
  moved: BeforeAndAfter[];
  /** A folder has changed when it gained or lost a marker. One that moved is gone in one place, and came in another. */
  folders: Record<'gone' | 'came' | 'changed', Folder[]>;
}

/** The files that are no longer as, or where, they were. */
export const leftIn = ({ gone, changed, moved }: IndexChange): IndexedFile[] =>
  gone.concat([...changed, ...moved].map(({ before }) => before));

/** The files that are new, or new in their places. */
export const arrivedIn = ({ came, changed, moved }: IndexChange): IndexedFile[] =>
  came.concat([...changed, ...moved].map(({ after }) => after));

function foldersBetween(earlier: FileIndex, later: FileIndex): IndexChange['folders'] {
  const isKnown = (id: number): boolean => id < earlier.folders.length;
  const named = (ids: number[]): Folder[] => ids.map(id => required(later.folders[id]));
  const newIds = later.folders.slice(earlier.folders.length).map(folder => folder.id);
  const remarkedIds = later.markedFolderIds.flatMap((ids, marker) =>
    xor(ids, earlier.markedFolderIds[marker]),
  );
  return {
    gone: named(difference(later.goneFolderIds, earlier.goneFolderIds).filter(isKnown)),
    came: named(difference([...earlier.goneFolderIds, ...newIds], later.goneFolderIds)),
    changed: named(remarkedIds.filter(isKnown)),
  };
}

export function* changeBetween(earlier: FileIndex, later: FileIndex): Work<IndexChange> {
  const left: IndexedFile[] = [];
  const arrived: IndexedFile[] = [];
  const moved: BeforeAndAfter[] = [];
  yield* eachOf(earlier.byId === later.byId ? [] : later.byId, (after, id) => {
    const before = earlier.byId[id];
    if (before === after) return;
    if (before && after) moved.push({ before, after });
    else if (before) left.push(before);
    else if (after) arrived.push(after);
  });

  const leftByPath = new Map<string, IndexedFile>();
  const changed: BeforeAndAfter[] = [];
  if (arrived.length > 0) yield* eachOf(left, file => leftByPath.set(absolutePathOf(file), file));
  const came = yield* filtered(arrived, after => {
    const before = leftByPath.size > 0 && leftByPath.get(absolutePathOf(after));
    if (before) changed.push({ before, after });
    return !before;
  });
  const replaced = new Set(changed.map(({ before }) => before));
  const gone = yield* filtered(left, file => !replaced.has(file));
  return { gone, came, changed, moved, folders: foldersBetween(earlier, later) };
}
