import memoize from 'lodash/memoize';
import { TRANSFER_FOLDER } from './appFolders';
import type { Folder } from './Folder';

/** Who looks after a place. The first is the best one in which to keep a copy, and the last the worst. */
export const STANDINGS = ['camera', 'owner', 'inbox', 'app'] as const;

export type Standing = (typeof STANDINGS)[number];

/** By the path below the volume. The first that fits decides, and any other folder is an app's. */
const PLACES: [Standing, RegExp][] = [
  ['camera', /^dcim\/(camera|opencamera|[1-9]\d\d\w{5})$/i],
  ['inbox', /^(|downloads?|bluetooth|dcim|pictures|movies)$/i],
  ['inbox', /^downloads?\/(quick share|nearby share|bluetooth|telegram)$/i],
  ['app', TRANSFER_FOLDER],
  ['owner', /^(downloads?|bluetooth|dcim|pictures|movies)\//i],
  ['owner', /^(documents|music|recordings|podcasts|audiobooks)(\/|$)/i],
];

const standingByPath = memoize(
  ({ path }: Folder): Standing => PLACES.find(([, paths]) => paths.test(path))?.[0] ?? 'app',
);
standingByPath.cache = new WeakMap();

/** Whether a file lasts in a place of this standing at least as well as in one of the other. */
export const isAtLeast = (standing: Standing, other: Standing): boolean =>
  STANDINGS.indexOf(standing) <= STANDINGS.indexOf(other);

export function standingOf(folder: Folder): Standing {
  return folder.isCache || folder.isBelowNoMedia ? 'app' : standingByPath(folder);
}
