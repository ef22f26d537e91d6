import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { absolutePathOf, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, type Work } from '../../work/rules/Work';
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

export function* findIn(index: FileIndex, wanted: readonly FileAtPlace[]): Work<Lookup> {
  const prefixes = new Set<string>();
  yield* eachOf(wanted, ({ absolutePath }) => prefixes.add(prefixAbove(absolutePath)));
  const listed = yield* filesByPath(index, prefixes);
  const lookup: Lookup = { found: [], missing: [] };
  yield* eachOf(wanted, ({ absolutePath, item }) => {
    const alike = listed.get(absolutePath) ?? [];
    const at = alike.findIndex(
      file => file.sizeBytes === item.sizeBytes && file.modifiedMs === item.modifiedMs,
    );
    const [file] = at < 0 ? [] : alike.splice(at, 1);
    if (file) lookup.found.push(Object.assign(plainItem(file, 0), { countedAs: item }));
    else lookup.missing.push(item);
  });
  return lookup;
}
