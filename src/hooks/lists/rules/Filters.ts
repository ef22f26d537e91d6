import memoize from 'lodash/memoize';
import moment from 'moment';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { ListSummary } from '../../fileIndex/rules/ListSummary';

export interface Filters {
  olderThanMonths: number | null;
  kind: 'image' | 'video' | null;
  direction: 'sent' | 'received' | null;
}

export const NO_FILTERS: Filters = { olderThanMonths: null, kind: null, direction: null };

/** One chip. */
export type Filter = {
  [Name in keyof Filters]: { name: Name; value: NonNullable<Filters[Name]> };
}[keyof Filters];

export interface OfferedFilters {
  chips: Filter[];
  /** The chat apps that have a folder for what was sent. In the others, nothing tells the direction. */
  twoWayApps: ReadonlySet<string | null>;
}

const BY_AGE = [1, 6, 12, 24].map((value): Filter => ({ name: 'olderThanMonths', value }));
const BY_KIND = (['image', 'video'] as const).map((value): Filter => ({ name: 'kind', value }));
const BY_DIRECTION = (['sent', 'received'] as const).map((value): Filter => ({
  name: 'direction',
  value,
}));

const chatAppOf = ({ source }: Folder): string | null =>
  source.type === 'chat' ? source.app.toLowerCase() : null;

const isSent = ({ source, path }: Folder): boolean =>
  source.type === 'chat' && /\/sent(\/|$)/i.test(path);

/** A pair of chips is offered where the files are of both its sorts. */
export function filtersOffered({ hasImages, hasVideos, chatFolders }: ListSummary): OfferedFilters {
  const folders = [...(chatFolders ?? [])];
  const twoWayApps = new Set(folders.filter(isSent).map(chatAppOf));
  const hasReceived = folders.some(folder => twoWayApps.has(chatAppOf(folder)) && !isSent(folder));
  const chips = [
    ...(hasImages && hasVideos ? BY_KIND : []),
    ...(hasReceived ? BY_DIRECTION : []),
    ...BY_AGE,
  ];
  return { chips, twoWayApps };
}

/** Null if no filter is in use. */
export function testOf(
  { olderThanMonths, kind, direction }: Filters,
  { twoWayApps }: OfferedFilters,
  nowMs: number,
): ((file: IndexedFile) => boolean) | null {
  if (olderThanMonths === null && !kind && !direction) return null;
  const beforeMs = moment(nowMs).subtract(olderThanMonths, 'months').valueOf();
  const directionOf = memoize((folder: Folder) =>
    isSent(folder) ? 'sent' : twoWayApps.has(chatAppOf(folder)) && 'received',
  );
  return file =>
    (olderThanMonths === null || (file.modifiedMs ?? Infinity) < beforeMs) &&
    (!kind || file.kind === kind) &&
    (!direction || directionOf(file.folder) === direction);
}
