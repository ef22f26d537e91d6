import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import type { Origin } from '../../../history/rules/Origin';
import { eachOf, filtered, mapped, type Work } from '../../../work/rules/Work';
import { atItsPlace, findIn } from '../../rules/FileAtPlace';
import { plainItem, type PlanItem } from '../../rules/Plan';
import { companionsOf } from './companions';

/** What the owner wants to move, copy or rename. A folder goes whole, with the files that no bulk selection takes. */
export interface FilesAndFolders {
  origin: Origin;
  /** Those that lie in none of the folders. */
  files: readonly IndexedFile[];
  folders: readonly Folder[];
  takesCompanions: boolean;
}

/** All that those files and folders come to, as an index lists it now. */
export interface TransferContents {
  /** With those in the folders, and with the companions that are taken. */
  items: PlanItem[];
  missing: PlanItem[];
  /** Of the files outside the folders, whether they are taken or not. */
  companions: IndexedFile[];
  /** The folders and all below them, parents first, each with its path from the top one's name on. */
  paths: Map<Folder, string>;
}

export function filesAndFolders(
  origin: Origin,
  files: readonly IndexedFile[],
  folders: readonly Folder[] = [],
): FilesAndFolders {
  const whole = new Set(folders);
  const isWithin = (folder: Folder | null): boolean =>
    folder !== null && (whole.has(folder) || isWithin(folder.parent));
  const outside = files.filter(file => !isWithin(file.folder));
  return { origin, folders, files: outside, takesCompanions: true };
}

export function* transferContentsOf(
  index: FileIndex,
  { files, folders, takesCompanions }: FilesAndFolders,
): Work<TransferContents> {
  const { found, missing } = yield* findIn(index, yield* mapped(files, atItsPlace));
  const companions = yield* companionsOf(index, found);
  const paths = new Map<Folder, string>();
  const prefixes = new Set(folders.map(folder => folder.prefix));
  yield* eachOf(folders.length > 0 ? [...presentFolders(index).values()] : [], folder => {
    const above = prefixes.has(folder.prefix) ? '' : folder.parent && paths.get(folder.parent);
    if (typeof above === 'string') paths.set(folder, `${above}${folder.name}/`);
  });
  const within = yield* filtered(paths.size > 0 ? index.present.files : [], file =>
    paths.has(file.folder),
  );
  const more = takesCompanions ? companions.concat(within) : within;
  const items = found.concat(yield* mapped(more, file => plainItem(file, 0)));
  return { items, missing, companions, paths };
}
