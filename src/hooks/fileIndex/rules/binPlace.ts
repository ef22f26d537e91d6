import { BIN_FOLDER } from 'storage-module';
import type { Folder } from './Folder';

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
