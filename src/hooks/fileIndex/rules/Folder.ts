import type { ListingRules, Volume } from 'storage-module';
import { folderSource, sourceBelow, type Source } from './Source';

const BINS = new Set(['trash', 'trashbin', 'recycle', 'recyclebin', '$recycle.bin', 'lost.dir']);

/** A listing goes no deeper. `Limits.kt` has the same number. */
export const MAX_FOLDER_DEPTH = 200;

/** Its files count as hidden: it starts with a dot, or is named as other apps name their bins. */
export const isHiddenFolderName = (name: string): boolean =>
  name[0] === '.' || BINS.has(name.toLowerCase());

/** Sync apps mark their folders with one of these. */
const SYNC_MARKERS = ['.stfolder', '.ttxfolder', '.sync'];
const NO_MEDIA = '.nomedia';

export const LISTING_RULES: ListingRules = {
  closedFolders: ['Android/data', 'Android/obb'],
  markerNames: [NO_MEDIA, ...SYNC_MARKERS],
};

/** Whether the path is a marker's, or lies in one. */
export const isPartOfMarker = (path: string): boolean =>
  path.includes('/.') &&
  path
    .toLowerCase()
    .split('/')
    .some(each => LISTING_RULES.markerNames.includes(each));

/** A folder, with all that the rules need to know about the place of a file in it. */
export interface Folder {
  readonly id: number;
  readonly parent: Folder | null;
  readonly volume: Volume;
  readonly name: string;
  /** Below the volume; empty for its root. */
  readonly path: string;
  /** The absolute path, ending in a slash. */
  readonly prefix: string;
  /** The top-level folder that it lies in, where that matters. */
  readonly area: 'download' | 'camera' | 'pictures' | 'movies' | 'android' | 'appMedia' | 'other';
  readonly source: Source;
  /** Hidden, a bin, or below either. */
  readonly isHidden: boolean;
  readonly isCache: boolean;
  /** These two are known only once the listing has ended. */
  isSynced: boolean;
  isBelowNoMedia: boolean;
}

const AREAS = new Map<string, Folder['area']>([
  ['download', 'download'],
  ['downloads', 'download'],
  ['dcim', 'camera'],
  ['pictures', 'pictures'],
  ['movies', 'movies'],
  ['android', 'android'],
]);

const CACHES = new Set(['cache', 'temp', 'tmp']);

export function rootFolder(id: number, volume: Volume): Folder {
  return {
    id,
    parent: null,
    volume,
    name: '',
    path: '',
    prefix: `${volume.root}/`,
    area: 'other',
    source: folderSource('', volume),
    isHidden: false,
    isCache: false,
    isSynced: false,
    isBelowNoMedia: false,
  };
}

export function childFolder(id: number, parent: Folder, name: string): Folder {
  const lowerName = name.toLowerCase();
  const path = parent.parent ? `${parent.path}/${name}` : name;
  return {
    id,
    parent,
    volume: parent.volume,
    name,
    path,
    prefix: `${parent.prefix}${name}/`,
    area: areaBelow(parent, lowerName),
    source: sourceBelow(parent, path, name, lowerName),
    isHidden: parent.isHidden || isHiddenFolderName(name),
    isCache: parent.isCache || CACHES.has(lowerName),
    isSynced: false,
    isBelowNoMedia: false,
  };
}

/** For a path that need not be on the disk. It has no id, and knows of no marker. */
export const folderAt = (volume: Volume, path: string): Folder =>
  (path ? path.split('/') : []).reduce(
    (parent, name) => childFolder(-1, parent, name),
    rootFolder(-1, volume),
  );

function areaBelow(parent: Folder, lowerName: string): Folder['area'] {
  if (!parent.parent) return AREAS.get(lowerName) ?? 'other';
  return parent.area === 'android' && lowerName === 'media' ? 'appMedia' : parent.area;
}

export function isTopFolder(folder: Folder): boolean {
  return folder.parent?.parent === null;
}

const ANDROID_FOLDERS =
  /^(alarms|android|audiobooks|bluetooth|dcim|documents|downloads?|movies|music|notifications|pictures|podcasts|recordings|ringtones|screenshots)$/i;

/** One of the top folders that Android makes, and that apps expect to find. */
export const isAndroidsOwn = (folder: Pick<Folder, 'path'>): boolean =>
  ANDROID_FOLDERS.test(folder.path);

/** `Download` itself, where browsers put files. Its subfolders are someone's arrangement. */
export function isDownloadFolder(folder: Folder): boolean {
  return folder.area === 'download' && isTopFolder(folder);
}

/** `folders` are in the order of their ids, and `markedFolderIds` in that of the marker names. */
export function markFolders(
  folders: readonly Folder[],
  [noMediaIds, ...syncedIds]: readonly number[][],
): void {
  const [noMedia, synced] = [new Set(noMediaIds), new Set(syncedIds.flat())];
  folders.forEach(folder => {
    folder.isSynced = synced.has(folder.id) || folder.parent?.isSynced === true;
    folder.isBelowNoMedia = noMedia.has(folder.id) || folder.parent?.isBelowNoMedia === true;
  });
}

/** In lower case: the package whose folder of `Android/media` this lies in. */
export function mediaOwnerOf({ area, path }: Folder): string | null {
  return area === 'appMedia' ? (path.split('/', 3)[2]?.toLowerCase() ?? null) : null;
}

/** An app expects to find these files where they are. */
export const isUsedByApp = ({ area, source }: Folder): boolean =>
  area === 'appMedia' || source.type === 'chat';
