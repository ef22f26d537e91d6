import partition from 'lodash/partition';
import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import { isAndroidsOwn, type Folder } from '../../../fileIndex/rules/Folder';
import { caseless } from '../../../fileIndex/rules/names';
import { filtered, mapped, type Work } from '../../../work/rules/Work';
import type { Planned } from '../../rules/Plan';
import { folderRoute, type Route } from '../../rules/Route';
import { companionNameAfter } from './companions';
import { transferContentsOf, type FilesAndFolders } from './FilesAndFolders';
import { withFreeNames, type FreeRoutes } from './withFreeNames';

/** With `refuse`, no clash was foreseen, so one is a failure. */
export type OnClash = 'keepBoth' | 'skip' | 'refuse';

export interface TransferRequest {
  destination: Folder;
  keepsSource: boolean;
  onClash: OnClash;
}

export interface PlannedTransfer extends Planned {
  /** Of the files and folders whose names are taken at the destination. */
  takenNames: string[];
}

const NUMBERING = { markOf: (attempt: number): string => `${attempt + 1}` };

const itemsOf = (routes: readonly Route[]): Planned['items'] => routes.map(route => route.item);

/** Leaves out what had to get another name, unless the owner wants to keep both. */
function underChoice(free: FreeRoutes, onClash: OnClash): PlannedTransfer {
  const [renamed, asWanted] = partition(free.routes, 'isRenamed');
  const [renamedFolders, foldersAsWanted] = partition(free.folders, 'isRenamed');
  const sources = new Set<Folder | null>(renamedFolders.map(({ from }) => from));
  const takenNames = [
    ...renamedFolders.flatMap(({ from }) => (sources.has(from.parent) ? [] : from.name)),
    ...renamed.flatMap(({ item }) => (sources.has(item.folder) ? [] : item.name)),
  ];
  if (onClash === 'keepBoth') return { ...free, items: itemsOf(free.routes), takenNames };
  return {
    ...free,
    takenNames,
    items: itemsOf(asWanted),
    routes: asWanted,
    folders: foldersAsWanted,
    ...(onClash === 'skip' ? { skippedCount: renamed.length } : { clashing: itemsOf(renamed) }),
  };
}

/** A move or a copy. A file or a folder that is there already is left out of a move. */
export function* planTransfer(
  index: FileIndex,
  what: FilesAndFolders,
  { destination, keepsSource, onClash }: TransferRequest,
): Work<PlannedTransfer> {
  const { items, missing, paths } = yield* transferContentsOf(index, what);
  const prefixOf = (folder: Folder): string => destination.prefix + (paths.get(folder) ?? '');
  const goes = (folder: Folder): boolean => keepsSource || prefixOf(folder) !== folder.prefix;
  const going = yield* filtered(items, item => goes(item.folder));
  const goingFolders = [...paths.keys()].filter(goes).reverse();
  // When `Photos/Photos` goes up a level, a subfolder of that name takes its place.
  const arriving = new Set(yield* mapped(goingFolders, folder => caseless(prefixOf(folder))));
  const wanted = {
    routes: yield* mapped(going, item => ({ item, prefix: prefixOf(item.folder), name: null })),
    folders: yield* mapped(goingFolders, from => ({
      ...folderRoute(from, prefixOf(from)),
      staysBehind: keepsSource || isAndroidsOwn(from) || arriving.has(caseless(from.prefix)),
    })),
  };
  const planned = underChoice(yield* withFreeNames(index, wanted, NUMBERING), onClash);
  return { ...planned, missing, target: destination };
}

/** Of one file, whose companions follow its name. */
export function* planRename(
  index: FileIndex,
  what: FilesAndFolders,
  newName: string,
): Work<PlannedTransfer> {
  const { items, missing } = yield* transferContentsOf(index, what);
  const oldName = items[0]?.name ?? '';
  const routes = items
    .map((item, at) => ({
      item,
      prefix: item.folder.prefix,
      name: at === 0 ? newName : companionNameAfter(item.name, oldName, newName),
    }))
    .filter(({ item, name }) => name !== item.name);
  const free = yield* withFreeNames(index, { routes, folders: [] }, NUMBERING);
  return { ...underChoice(free, 'refuse'), missing, target: newName };
}

export function planFolderRename(index: FileIndex, prefix: string, name: string): Planned {
  const from = presentFolders(index).get(prefix);
  const folders = from ? [folderRoute(from, `${from.parent?.prefix}${name}/`)] : [];
  return { items: [], folders, target: name };
}
