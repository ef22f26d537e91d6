import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { absolutePathOf, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, mapped, type Work } from '../../work/rules/Work';
import { plainItem, type PlanItem } from './Plan';
import { prefixAbove } from './Route';

/** A file by where it lies. Unlike an id, that still holds once the index has been replaced. */
export interface FileAtPlace {
  absolutePath: string;
  /** As it was when last seen. */
  item: PlanItem;
  /** The date that it had before it came to a volume that changed it. */
  originalModifiedMs?: number;
}

export const atItsPlace = (file: IndexedFile): FileAtPlace => ({
  absolutePath: absolutePathOf(file),
  item: plainItem(file, 0),
});

export interface Lookup {
  /** As the index lists them, and counted as they were asked for. */
  found: PlanItem[];
  /** The index does not list them with their size and date. */
  missing: PlanItem[];
}

/** The files of the folders with these prefixes, by their absolute paths. Two names that are not valid text can look alike. */
export function* filesByPath(
  index: FileIndex,
  prefixes: ReadonlySet<string>,
): Work<Map<string, IndexedFile[]>> {
  const listed = new Map<string, IndexedFile[]>();
  yield* eachOf(index.present.files, file => {
    if (!prefixes.has(file.folder.prefix)) return;
    const path = absolutePathOf(file);
    listed.set(path, [...(listed.get(path) ?? []), file]);
  });
  return listed;
}

const isAlike = (file: IndexedFile, { item }: FileAtPlace): boolean =>
  file.sizeBytes === item.sizeBytes && file.modifiedMs === item.modifiedMs;

export function* findIn(index: FileIndex, wanted: readonly FileAtPlace[]): Work<Lookup> {
  const lookup: Lookup = { found: [], missing: [] };
  const take = (file: IndexedFile, { item }: FileAtPlace): unknown =>
    lookup.found.push(Object.assign(plainItem(file, 0), { countedAs: item }));
  const byIds = yield* mapped(wanted, each => {
    const file = index.byId[each.item.id];
    return file && isAlike(file, each) && absolutePathOf(file) === each.absolutePath ? file : null;
  });
  // Mostly each still has its id, and no other file has to be looked at.
  if (!byIds.includes(null)) {
    yield* eachOf(wanted, (each, at) => take(byIds[at] as IndexedFile, each));
    return lookup;
  }
  const prefixes = new Set<string>();
  yield* eachOf(wanted, ({ absolutePath }) => prefixes.add(prefixAbove(absolutePath)));
  const listed = yield* filesByPath(index, prefixes);
  yield* eachOf(wanted, each => {
    const namesakes = listed.get(each.absolutePath) ?? [];
    const at = namesakes.findIndex(file => isAlike(file, each));
    const [file] = at < 0 ? [] : namesakes.splice(at, 1);
    if (file) take(file, each);
    else lookup.missing.push(each.item);
  });
  return lookup;
}
