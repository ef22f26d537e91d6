import type { OperationRoute } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { PlanItem } from './Plan';

/** Where one file goes. */
export interface Route extends Omit<OperationRoute, 'ids'> {
  item: PlanItem;
}

export interface FolderRoute {
  from: Folder;
  /** The absolute path that it gets, ending in a slash. */
  prefix: string;
  /** It stays where it is too: it is copied, or Android needs it. */
  staysBehind: boolean;
  /** It joins a folder that was there. */
  merges: boolean;
}

/** With `refuse`, no clash was foreseen, so one is a failure. */
export type OnClash = 'keepBoth' | 'skip' | 'refuse';

/** The plan of a move, a copy or a rename. */
export interface Transfer {
  routes: readonly Route[];
  /** The folders whose files have routes, or that are empty. Children come first. */
  folders: readonly FolderRoute[];
  /** Its files need no routes, since it is renamed as a whole. */
  renamedFolder: { from: Folder; name: string } | null;
  onClash: OnClash;
  /** For its summary: the folder that the owner picked, or the new name. */
  target: Folder | string | null;
}

/** A transfer, and the files that were meant for it and are not there. */
export interface PlannedTransfer {
  transfer: Transfer;
  missing: readonly PlanItem[];
}

export const NO_TRANSFER: Transfer = {
  routes: [],
  folders: [],
  renamedFolder: null,
  onClash: 'refuse',
  target: null,
};

export const prefixAfterRename = ({ from, name }: NonNullable<Transfer['renamedFolder']>): string =>
  `${from.parent?.prefix}${name}/`;

export const pathAfter = ({ item, prefix, name }: Route): string => prefix + (name ?? item.name);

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
