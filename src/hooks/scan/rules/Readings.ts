import type { InstallerVersions } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';

/** Files with the same bytes. It keeps its label while it keeps a file, so that a page that shows it can follow it. */
export interface IdenticalSet {
  label: number;
  ids: readonly number[];
}

/** What reading files has told. It goes by id, so it stays with a file that the app moves. */
export interface Readings {
  installers: ReadonlyMap<number, InstallerVersions | null>;
  /** By an archive's id. */
  unpacked: ReadonlyMap<number, { folder: Folder; fileIds: readonly number[] }>;
  /** By a top folder's id: the files that it held when its dates were read, or null if it was not forgotten then. */
  forgotten: ReadonlyMap<number, ReadonlySet<number> | null>;
  identical: readonly IdenticalSet[];
  /** By id: 1 for the files of the last comparison that ran to its end. */
  isCompared: Uint8Array;
  unreadable: number;
  lastLabel: number;
}

export const NOTHING_READ: Readings = {
  installers: new Map(),
  unpacked: new Map(),
  forgotten: new Map(),
  identical: [],
  isCompared: new Uint8Array(),
  unreadable: 0,
  lastLabel: 0,
};

export interface Comparison {
  identicalIds: readonly number[][];
  unreadable: number;
  /** Null if it was cancelled. */
  isCompared: Uint8Array | null;
}

/** After a comparison that was cancelled, the earlier sets that it did not reach still stand. */
export function withComparison(earlier: Readings, comparison: Comparison): Readings {
  const labelsById = new Map(
    earlier.identical.flatMap(({ label, ids }) => ids.map(id => [id, label])),
  );
  const usedLabels = new Set<number>();
  let { lastLabel } = earlier;
  const found = comparison.identicalIds.map(ids => {
    const known = ids.map(id => labelsById.get(id)).find(each => each && !usedLabels.has(each));
    const label = known ?? ++lastLabel;
    usedLabels.add(label);
    return { label, ids };
  });
  const foundIds = new Set(comparison.identicalIds.flat());
  const standing = comparison.isCompared
    ? []
    : earlier.identical.filter(({ ids }) => !ids.some(id => foundIds.has(id)));
  return {
    ...earlier,
    identical: [...found, ...standing],
    isCompared: comparison.isCompared ?? earlier.isCompared,
    unreadable: Math.max(comparison.unreadable, comparison.isCompared ? 0 : earlier.unreadable),
    lastLabel,
  };
}
