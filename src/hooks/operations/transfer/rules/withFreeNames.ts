import uniqBy from 'lodash/uniqBy';
import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import { absolutePathOf } from '../../../fileIndex/rules/IndexedFile';
import { caseless } from '../../../fileIndex/rules/names';
import { eachOf, mapped, type Work } from '../../../work/rules/Work';
import { pathAfter, type FolderRoute, type Route } from '../../rules/Route';
import { isSet, setKeyOf } from './companions';
import { withMark } from './nameParts';
import { NamesAtDestination, type NamingRules } from './NamesAtDestination';

export interface Routes {
  routes: readonly Route[];
  folders: readonly FolderRoute[];
}

export interface FreeRoutes extends Routes {
  /** The folders that the routes start in, and those whose names were looked at. */
  restsOnFolderIds: number[];
}

const keyOf = (route: Route): string => caseless(pathAfter(route));

/** Each of the clashing routes, with those of its companions. */
function* inSets(clashing: readonly Route[], all: readonly Route[]): Work<Route[][]> {
  const byKey = new Map<string, Route[]>();
  yield* eachOf(clashing.length > 0 ? all : [], route => {
    const key = setKeyOf(route.item);
    if (key) byKey.set(key, [...(byKey.get(key) ?? []), route]);
  });
  const sets: Route[][] = [];
  const placed = new Set<Route>();
  yield* eachOf(clashing, route => {
    if (placed.has(route)) return;
    const beside = byKey.get(setKeyOf(route.item) ?? '') ?? [];
    const companions = isSet(beside.map(({ item }) => item)) ? beside : [];
    const set = uniqBy([route, ...companions.filter(each => !placed.has(each))], keyOf);
    set.forEach(each => placed.add(each));
    sets.push(set);
  });
  return sets;
}

/** The routes as they are if both files of each clash are kept. Companions get the same mark, so they stay a set. */
export function* withFreeNames(
  index: FileIndex,
  wanted: Routes,
  rules: NamingRules,
): Work<FreeRoutes> {
  const [prefixes, sourceIds] = [new Set<string>(), new Set<number>()];
  yield* eachOf(wanted.routes, ({ item, prefix }) => {
    prefixes.add(prefix);
    sourceIds.add(item.folder.id);
  });
  yield* eachOf(wanted.folders, ({ from, prefix }) => {
    prefixes.add(prefix);
    sourceIds.add(from.id);
  });
  const names = yield* NamesAtDestination.around(index, prefixes, rules);
  const folders = yield* mapped(wanted.folders, route => ({
    ...route,
    ...names.folderFor(route.prefix),
  }));
  const routes = yield* mapped(wanted.routes, ({ item, prefix, name, modifiedMs }): Route => {
    const folder = names.folderFor(prefix);
    return { item, name, modifiedMs, prefix: folder.prefix, isRenamed: folder.isRenamed };
  });

  // Own names go first, so that no mark takes one of them away.
  const clashing: Route[] = [];
  yield* eachOf(routes, route => {
    const ownPath = route.name === null ? undefined : absolutePathOf(route.item);
    if (names.isFree(pathAfter(route), ownPath)) names.take(pathAfter(route));
    else clashing.push(route);
  });

  // Thousands of one name would otherwise each try every mark.
  const lastAttempts = new Map<string, number>();
  yield* eachOf(yield* inSets(clashing, routes), set => {
    const key = set.map(keyOf).join('/');
    let attempt = lastAttempts.get(key) ?? 1;
    const markedName = ({ item, name }: Route): string =>
      withMark(name ?? item.name, rules.markOf(attempt));
    while (!set.every(route => names.isFree(route.prefix + markedName(route)))) attempt++;
    lastAttempts.set(key, attempt);
    for (const route of set) {
      Object.assign(route, { name: markedName(route), isRenamed: true });
      names.take(pathAfter(route));
    }
  });
  return { routes, folders, restsOnFolderIds: [...new Set([...sourceIds, ...names.folderIds])] };
}
