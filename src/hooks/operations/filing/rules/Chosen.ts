import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import type { Origin } from '../../../history/rules/Origin';
import { eachOf, filtered, mapped, type Work } from '../../../work/rules/Work';
import { atItsPlace, findIn } from '../../rules/FileAtPlace';
import { plainItem, type PlanItem } from '../../rules/Plan';

/** What the owner wants to move, copy or rename. A folder goes whole, with the files that no bulk selection takes. */
export interface Chosen {
  origin: Origin;
  /** Those that lie in none of the folders. */
  files: readonly IndexedFile[];
  folders: readonly Folder[];
}

/** What was chosen, as an index lists it now. */
export interface Load {
  /** With those in the folders. */
  items: PlanItem[];
  missing: PlanItem[];
  /** The chosen folders and all below them, parents first, each with its path from the chosen one's name on. */
  paths: Map<Folder, string>;
}

export function chosenOf(
  origin: Origin,
  files: readonly IndexedFile[],
  folders: readonly Folder[] = [],
): Chosen {
  const whole = new Set(folders);
  const isWithin = (folder: Folder | null): boolean =>
    folder !== null && (whole.has(folder) || isWithin(folder.parent));
  return { origin, folders, files: files.filter(file => !isWithin(file.folder)) };
}

export function* loadOf(index: FileIndex, chosen: Chosen): Work<Load> {
  const { found, missing } = yield* findIn(index, yield* mapped(chosen.files, atItsPlace));
  const paths = new Map<Folder, string>();
  if (chosen.folders.length === 0) return { items: found, missing, paths };
  const prefixes = new Set(chosen.folders.map(folder => folder.prefix));
  yield* eachOf([...presentFolders(index).values()], folder => {
    const above = prefixes.has(folder.prefix) ? '' : folder.parent && paths.get(folder.parent);
    if (typeof above === 'string') paths.set(folder, `${above}${folder.name}/`);
  });
  const within = yield* filtered(index.present.files, file => paths.has(file.folder));
  return { items: found.concat(yield* mapped(within, file => plainItem(file, 0))), missing, paths };
}
