import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import { mapped, type Work } from '../../../work/rules/Work';
import { findIn } from '../../rules/FileAtPlace';
import type { Done } from '../../rules/Operation';
import type { Planned } from '../../rules/Plan';
import { folderRoute, type FolderRoute } from '../../rules/Route';
import type { NamingRules } from './NamesAtDestination';
import { planFolderRename } from './planTransfer';
import { withFreeNames } from './withFreeNames';

/** A folder that the operation merged into stays. So does one that another of the routes has still to take. */
function foldersBack(index: FileIndex, done: readonly FolderRoute[]): FolderRoute[] {
  const present = presentFolders(index);
  const lastTo = new Map(done.map(route => [route.prefix, route]));
  return done.flatMap(route => {
    const from = present.get(route.prefix);
    const staysBehind = route.merges || lastTo.get(route.prefix) !== route;
    const { modifiedMs } = route;
    return from ? { ...folderRoute(from, route.from.prefix), staysBehind, modifiedMs } : [];
  });
}

/** Takes back a move or a rename of files. They are found by where they went. */
export function* planMoveBack(
  index: FileIndex,
  { plan, arrivals }: Done,
  restoredWord: string,
): Work<Planned> {
  const { found, missing } = yield* findIn(index, arrivals);
  const originalDates = new Map(
    yield* mapped(arrivals, each => [each.item.id, each.originalModifiedMs] as const),
  );
  const routes = yield* mapped(found, item => {
    const { id, folder, name } = item.countedAs ?? item;
    const modifiedMs = originalDates.get(id);
    return { item, prefix: folder.prefix, name: name === item.name ? null : name, modifiedMs };
  });
  const isSameIndex = index.indexId === plan.index.indexId;
  const rules: NamingRules = {
    markOf: attempt => (attempt === 1 ? restoredWord : `${restoredWord} ${attempt}`),
    wasThere: {
      file: ({ id }) => isSameIndex && id < plan.idCount,
      folder: ({ id }) => isSameIndex && id < plan.folderCount,
    },
  };
  const folders = foldersBack(index, plan.folders);
  const free = yield* withFreeNames(index, { routes, folders }, rules);
  return { ...free, items: found, missing };
}

export function planFolderRenameBack(index: FileIndex, { plan }: Done): Planned {
  const [route] = plan.folders;
  return planFolderRename(index, route?.prefix ?? '', route?.from.name ?? '');
}

/** Takes files out of the bin. */
export function* planRestore(
  index: FileIndex,
  { arrivals }: Pick<Done, 'arrivals'>,
): Work<Planned> {
  const { found, missing } = yield* findIn(index, arrivals);
  return { items: found, missing };
}
