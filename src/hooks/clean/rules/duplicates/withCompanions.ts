import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { eachOf, type Work } from '../../../work/rules/Work';
import type { IdenticalSet } from '../Readings';

type Beside = Map<string, number[]>;

function add(beside: Beside, key: string, id: number): void {
  const ids = beside.get(key);
  if (ids) ids.push(id);
  else beside.set(key, [id]);
}

/** The same for a file and its companions, and far cheaper to look up than they are. */
function startOf(name: string): string {
  const dot = name.indexOf('.');
  return (dot < 0 ? name : name.slice(0, dot)).toLowerCase();
}

/**
 * The ids of those of `wanted` that have a companion among `all`: a file beside them with the same name up to the last dot,
 * such as a live photo's video, or with their name plus an ending, such as a sidecar.
 */
export function* withCompanions(
  wanted: readonly IndexedFile[],
  all: readonly IndexedFile[],
): Work<Set<number>> {
  const foundIds = new Set<number>();
  const starts = new Set<string>();
  const folders = new Map<number, { byStem: Beside; byName: Beside }>();
  yield* eachOf(wanted, ({ id, folder, name }) => {
    starts.add(startOf(name));
    const here = folders.get(folder.id) ?? { byStem: new Map(), byName: new Map() };
    folders.set(folder.id, here);
    const lowerName = name.toLowerCase();
    add(here.byStem, lowerName.slice(0, lowerName.lastIndexOf('.')), id);
    add(here.byName, lowerName, id);
  });

  yield* eachOf(wanted.length > 0 ? all : [], ({ id, folder, name }) => {
    const here = folders.get(folder.id);
    if (!here || !starts.has(startOf(name))) return;
    const lowerName = name.toLowerCase();
    const lastDot = lowerName.lastIndexOf('.');
    const found = (other: number): unknown => other === id || foundIds.add(other);
    here.byStem.get(lastDot < 0 ? lowerName : lowerName.slice(0, lastDot))?.forEach(found);
    for (let dot = lastDot; dot > 0; dot = lowerName.lastIndexOf('.', dot - 1)) {
      here.byName.get(lowerName.slice(0, dot))?.forEach(found);
    }
  });
  return foundIds;
}

const lastAnswers = new WeakMap<readonly IdenticalSet[], { revision: number; ids: Set<number> }>();

/** It visits every file, so the answer is kept for as long as the sets and the index stay as they are. */
export function* copiesWithCompanions(
  identical: readonly IdenticalSet[],
  { byId, present, revision }: FileIndex,
): Work<Set<number>> {
  const last = lastAnswers.get(identical);
  if (last?.revision === revision) return last.ids;
  const copies = identical.flatMap(set => set.ids.flatMap(id => byId[id] ?? []));
  const ids = yield* withCompanions(copies, present.files);
  if (identical.length > 0) lastAnswers.set(identical, { revision, ids });
  return ids;
}
