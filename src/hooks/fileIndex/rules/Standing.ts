import memoize from 'lodash/memoize';
import type { Folder } from './Folder';

/** Who looks after a place. The first is the best one in which to keep a copy, and the last the worst. */
export const STANDINGS = ['camera', 'owner', 'inbox', 'app'] as const;

export type Standing = (typeof STANDINGS)[number];

/** By the path below the volume. The first that fits decides, and any other folder is an app's. */
const PLACES: [Standing, RegExp][] = [
  ['camera', /^dcim\/(camera|opencamera|[1-9]\d\d\w{5})$/i],
  ['inbox', /^(|downloads?|bluetooth|dcim|pictures|movies)$/i],
  ['inbox', /^downloads?\/(quick share|nearby share|bluetooth|telegram)$/i],
  ['owner', /^(downloads?|bluetooth|dcim|pictures|movies)\//i],
  ['owner', /^(documents|music|recordings|podcasts|audiobooks)(\/|$)/i],
];

const standingByPath = memoize(
  ({ path }: Folder): Standing => PLACES.find(([, paths]) => paths.test(path))?.[0] ?? 'app',
);
standingByPath.cache = new WeakMap();

export function standingOf(folder: Folder): Standing {
  return folder.isCache || folder.isBelowNoMedia ? 'app' : standingByPath(folder);
}
