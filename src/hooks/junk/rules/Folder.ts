import type { ListingRules, Volume } from 'storage-module';

const BINS = String.raw`trash|trashbin|recycle|recyclebin|\$recycle\.bin|lost\.dir`;

export const LISTING_RULES: ListingRules = {
  // Hidden folders, bins, and all of Android/ but Android/media.
  skipFolders: new RegExp(String.raw`(^|/)(\.[^/]*|${BINS})$|^android/(?!media$)[^/]*$`, 'i'),
  markerName: '.stfolder',
};

/** A folder, with all that the rules need to know about the place of a file in it. */
export interface Folder {
  readonly id: number;
  readonly parent: Folder | null;
  readonly volume: Volume;
  /** Below the volume; empty for its root. */
  readonly path: string;
  /** The absolute path, ending in a slash. */
  readonly prefix: string;
  /** The top-level folder that it lies in, where that matters. */
  readonly area: 'download' | 'camera' | 'android' | 'appMedia' | 'other';
  readonly isExcluded: boolean;
  readonly isCache: boolean;
  /** Known only once the listing has ended. */
  isSynced: boolean;
}

const AREAS = new Map<string, Folder['area']>([
  ['download', 'download'],
  ['downloads', 'download'],
  ['dcim', 'camera'],
  ['android', 'android'],
]);

export function rootFolder(id: number, volume: Volume): Folder {
  return {
    id,
    parent: null,
    volume,
    path: '',
    prefix: `${volume.root}/`,
    area: 'other',
    isExcluded: false,
    isCache: false,
    isSynced: false,
  };
}

export function childFolder(id: number, parent: Folder, name: string): Folder {
  const lowerName = name.toLowerCase();
  const path = parent.parent ? `${parent.path}/${name}` : name;
  return {
    id,
    parent,
    volume: parent.volume,
    path,
    prefix: `${parent.prefix}${name}/`,
    area: areaBelow(parent, lowerName),
    isExcluded: parent.isExcluded || LISTING_RULES.skipFolders.test(path),
    isCache: parent.isCache || lowerName === 'cache',
    isSynced: false,
  };
}

function areaBelow(parent: Folder, lowerName: string): Folder['area'] {
  if (!parent.parent) return AREAS.get(lowerName) ?? 'other';
  return parent.area === 'android' && lowerName === 'media' ? 'appMedia' : parent.area;
}
