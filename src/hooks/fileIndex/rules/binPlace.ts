import { BIN_FOLDER } from 'storage-module';
import { folderAt, type Folder } from './Folder';
import type { IndexedFile } from './IndexedFile';

const IN_BIN = new RegExp(`^\\${BIN_FOLDER}/(\\d{1,15})(?:/|$)`, 'i');

export interface BinPlace {
  binnedMs: number;
  /** The folder that its files came from, below the same volume. */
  originalPath: string;
}

/** Null for a folder that is not in the app's bin. */
export function binPlaceOf({ path }: Pick<Folder, 'path'>): BinPlace | null {
  const match = path[0] === '.' ? IN_BIN.exec(path) : null;
  return match && { binnedMs: Number(match[1]), originalPath: path.slice(match[0].length) };
}

/** `Bin.kt` puts a `~` before a name that Android would let expire. */
const SHIELD = /^~(?=~*\.(trashed|pending)-)/i;

/** Its name, or for a binned file the one that it will come back under. */
export function ownNameOf({ name, folder }: IndexedFile): string {
  return name[0] === '~' && binPlaceOf(folder) ? name.replace(SHIELD, '') : name;
}

export const isBinned = ({ folder }: IndexedFile): boolean =>
  folder.isHidden && binPlaceOf(folder) !== null;

const homes = new WeakMap<Folder, Folder>();

/** A binned file as it would be once it is restored. Any other stays as it is. */
export function asRestored(file: IndexedFile): IndexedFile {
  const { folder } = file;
  const place = folder.isHidden && binPlaceOf(folder);
  if (!place) return file;
  const home = homes.get(folder) ?? folderAt(folder.volume, place.originalPath);
  homes.set(folder, home);
  return { ...file, name: ownNameOf(file), folder: home };
}
