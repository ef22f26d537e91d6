import type { FolderTarget, OperationRoute } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { PlanItem } from './Plan';

/** Where one file goes. */
export interface Route extends Omit<OperationRoute, 'ids'> {
  item: PlanItem;
  /** Its own name was taken there, or its folder's. */
  isRenamed?: boolean;
}

/** Where one folder goes. One that is only removed has its own prefix. */
export interface FolderRoute extends Omit<FolderTarget, 'id'> {
  from: Folder;
  /** It joins a folder that was there. */
  merges: boolean;
  isRenamed?: boolean;
}

export const folderRoute = (from: Folder, prefix = from.prefix): FolderRoute => ({
  from,
  prefix,
  staysBehind: false,
  merges: false,
  modifiedMs: null,
});

export const pathAfter = ({ item, prefix, name }: Route): string => prefix + (name ?? item.name);

/** The prefix of the folder that a file or a folder lies in. */
export const prefixAbove = (path: string): string =>
  path.slice(0, path.lastIndexOf('/', path.length - 2) + 1);

/** The prefixes of these paths' folders, and of all above them. */
export function prefixesAbove(paths: Iterable<string>): Set<string> {
  const all = new Set<string>();
  for (const path of paths) {
    let prefix = path.endsWith('/') ? path : prefixAbove(path);
    for (; prefix.length > 1 && !all.has(prefix); prefix = prefixAbove(prefix)) all.add(prefix);
  }
  return all;
}

const IDS_PER_ROUTE = 1000;

/** As the engine takes them: neighbours that go the same way share one. */
export function joinedRoutes(routes: readonly Route[]): OperationRoute[] {
  const all: (OperationRoute & { ids: number[] })[] = [];
  for (const { item, prefix, name, modifiedMs } of routes) {
    const last = all.at(-1);
    const goesAlike =
      last?.prefix === prefix && last.name === name && last.modifiedMs === modifiedMs;
    if (goesAlike && last.ids.length < IDS_PER_ROUTE) last.ids.push(item.id);
    else all.push({ ids: [item.id], prefix, name, modifiedMs });
  }
  return all;
}
