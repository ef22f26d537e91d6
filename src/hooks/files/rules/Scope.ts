import memoize from 'lodash/memoize';
import { DAY_MS } from '../../fileIndex/rules/dates';
import type { FileSet } from '../../fileIndex/rules/FileSet';
import { mediaOwnerOf, type Folder } from '../../fileIndex/rules/Folder';
import { isHidden, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { KINDS } from '../../fileIndex/rules/kinds';
import type { Source } from '../../fileIndex/rules/Source';
import { show, viewBy } from '../../lists/rules/ListView';
import { PAUSE, type Work } from '../../work/rules/Work';

/** These cut across the kinds. */
const CROSS_CATEGORIES = ['download', 'large', 'recent'] as const;

export const FILE_CATEGORIES = [...KINDS, ...CROSS_CATEGORIES, 'hidden'] as const;

export type FileCategory = (typeof FILE_CATEGORIES)[number];

/** The media index holds none of these. */
export function needsAllFiles(category: FileCategory | 'all'): boolean {
  return ['document', 'archive', 'installer', 'other', 'hidden'].includes(category);
}

/** Which files a list holds. */
export type Scope =
  | { category: FileCategory | 'all'; isLargestFirst?: boolean }
  | { source: Source }
  /** What is new, in one source or with null in all. */
  | { sinceMs: number; newIn: Source | null }
  | { app: { packageName: string; label: string } }
  /** The files that Safety could not check, or the videos that the plan would move to a card. */
  | { ids: readonly number[]; about: 'unchecked' | 'forCard' };

export interface CutOffs {
  largeBytes: number;
  recentAfterMs: number;
}

export const RECENT_DAYS = 7;

export function cutOffsAt(nowMs: number, largeFileMB: number): CutOffs {
  return { largeBytes: largeFileMB * 1e6, recentAfterMs: nowMs - RECENT_DAYS * DAY_MS };
}

export const isNew = (file: IndexedFile, sinceMs: number): boolean =>
  (file.modifiedMs ?? 0) > sinceMs && !isHidden(file);

type Test = (file: IndexedFile) => boolean;

export function crossTests({
  largeBytes,
  recentAfterMs,
}: CutOffs): Record<(typeof CROSS_CATEGORIES)[number], Test> {
  return {
    download: file => file.folder.area === 'download',
    large: file => file.sizeBytes >= largeBytes,
    recent: file => file.modifiedMs !== null && file.modifiedMs > recentAfterMs,
  };
}

/** Hidden files and bins are in no scope but their own. */
export function testOf(scope: Scope, cutOffs: CutOffs): Test {
  if ('ids' in scope) {
    const ids = new Set(scope.ids);
    return file => ids.has(file.id);
  }
  if ('sinceMs' in scope) {
    const { sinceMs, newIn } = scope;
    return file => isNew(file, sinceMs) && (!newIn || file.folder.source.key === newIn.key);
  }
  if ('source' in scope)
    return file => file.folder.source.key === scope.source.key && !isHidden(file);
  if ('app' in scope) {
    const owner = scope.app.packageName.toLowerCase();
    const isOwn = memoize((folder: Folder) => mediaOwnerOf(folder) === owner);
    return file => isOwn(file.folder) && !isHidden(file);
  }
  const { category } = scope;
  if (category === 'hidden') return isHidden;
  if (category === 'all') return file => !isHidden(file);
  if (category === 'download' || category === 'large' || category === 'recent') {
    const test = crossTests(cutOffs)[category];
    return file => test(file) && !isHidden(file);
  }
  return file => file.kind === category && !isHidden(file);
}

/** Whether its files are best shown as pictures. */
export function isPictorial(scope: Scope): boolean {
  if ('category' in scope) return scope.category === 'image' || scope.category === 'video';
  const source = 'source' in scope ? scope.source : 'newIn' in scope && scope.newIn;
  if (!source) return false;
  if (source.type === 'chat') return source.media === 'images' || source.media === 'videos';
  if (source.type === 'folder') return /^(pictures|movies)$/i.test(source.folder.path);
  return source.type === 'camera' || source.type === 'screenshots';
}

const subsets = new WeakMap<FileSet, Map<string, FileSet>>();

/** Remembered for as long as `all` is in use. */
export function* filesIn(all: FileSet, scope: Scope, cutOffs: CutOffs): Work<FileSet> {
  if ('ids' in scope || 'sinceMs' in scope) return yield* all.where(testOf(scope, cutOffs));
  const known = subsets.get(all) ?? new Map<string, FileSet>();
  subsets.set(all, known);
  const name =
    'category' in scope
      ? scope.category
      : 'app' in scope
        ? `app ${scope.app.packageName}`
        : `source ${scope.source.key}`;
  const key = name === 'large' || name === 'recent' ? `${name} ${JSON.stringify(cutOffs)}` : name;
  const subset = known.get(key) ?? (yield* all.where(testOf(scope, cutOffs)));
  known.set(key, subset);
  return subset;
}

/** Sorts all files by date, and parts them by kind, ahead of need. A list then opens with little or no work. */
export function* sortAhead(all: FileSet, cutOffs: CutOffs): Work<void> {
  yield PAUSE;
  yield* all.inOrder('date');
  for (const category of KINDS)
    yield* show(yield* filesIn(all, { category }, cutOffs), viewBy('date'), 0);
}
