import sumBy from 'lodash/sumBy';
import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import { isAndroidsOwn, type Folder } from '../../../fileIndex/rules/Folder';
import { absolutePathOf } from '../../../fileIndex/rules/IndexedFile';
import { caseless } from '../../../fileIndex/rules/names';
import { eachOf, filtered, mapped, type Work } from '../../../work/rules/Work';
import { NO_TRANSFER, pathAfter, type Route, type Transfer } from '../../rules/Transfer';
import type { Chosen, Load } from './Chosen';

export type PickedOperation = 'move' | 'copy';

export interface Picked {
  name: PickedOperation;
  destination: Folder;
}

/** A file or a folder that is there already is left out of a move. */
export function* transferTo(
  index: FileIndex,
  { items, paths }: Load,
  { name, destination }: Picked,
): Work<Transfer> {
  const prefixOf = (folder: Folder): string => destination.prefix + (paths.get(folder) ?? '');
  const goes = (folder: Folder): boolean => name === 'copy' || prefixOf(folder) !== folder.prefix;
  const going = yield* filtered(items, item => goes(item.folder));
  const there = paths.size > 0 ? [...presentFolders(index).keys()] : [];
  const takenPrefixes = new Set(yield* mapped(there, caseless));
  return {
    ...NO_TRANSFER,
    target: destination,
    routes: yield* mapped(going, item => ({ item, prefix: prefixOf(item.folder), name: null })),
    folders: yield* mapped([...paths.keys()].filter(goes).reverse(), from => ({
      from,
      prefix: prefixOf(from),
      staysBehind: name === 'copy' || isAndroidsOwn(from),
      merges: takenPrefixes.has(caseless(prefixOf(from))),
    })),
  };
}

/** The routes whose name is taken, in any letter case: at the destination, or by an earlier route. */
export function* clashesOf(index: FileIndex, { routes, folders }: Transfer): Work<Route[]> {
  const prefixes = new Set(routes.map(route => route.prefix));
  const keys = new Set([...prefixes].map(caseless));
  const isDestination = yield* mapped(index.folders, folder => keys.has(caseless(folder.prefix)));
  const taken = new Set<string>();
  yield* eachOf(index.present.files, file => {
    if (isDestination[file.folder.id]) taken.add(caseless(absolutePathOf(file)));
  });
  // A file can have the name that a folder needs, and a folder a file's.
  const blocked = folders
    .map(({ prefix }) => prefix)
    .filter(prefix => taken.has(caseless(prefix.slice(0, -1))));
  for (const { parent, prefix } of presentFolders(index).values())
    if (parent && isDestination[parent.id]) taken.add(caseless(prefix.slice(0, -1)));
  return yield* filtered(routes, route => {
    const key = caseless(pathAfter(route));
    const isClash = taken.has(key) || blocked.some(prefix => route.prefix.startsWith(prefix));
    taken.add(key);
    return isClash;
  });
}

export type DestinationProblem =
  | { reason: 'alreadyThere' | 'ownInside' }
  | { reason: 'noRoom'; neededBytes: number; freeBytes: number };

/** Why the files cannot go there. A move within a volume needs no room. */
export function problemOf(
  { files, folders }: Chosen,
  { items }: Load,
  { name, destination }: Picked,
  freeBytes: number | null,
): DestinationProblem | null {
  const isThere = (parent: Folder | null): boolean => parent?.prefix === destination.prefix;
  if (folders.some(({ prefix }) => destination.prefix.startsWith(prefix)))
    return { reason: 'ownInside' };
  const isInVain =
    name === 'copy'
      ? folders.some(({ parent }) => isThere(parent))
      : files.every(({ folder }) => isThere(folder)) &&
        folders.every(({ parent }) => isThere(parent));
  if (isInVain) return { reason: 'alreadyThere' };
  const { root } = destination.volume;
  const neededBytes = sumBy(items, ({ folder, sizeBytes }) =>
    name === 'copy' || folder.volume.root !== root ? sizeBytes : 0,
  );
  return freeBytes !== null && neededBytes > freeBytes
    ? { reason: 'noRoom', neededBytes, freeBytes }
    : null;
}
