import type { Volume } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import { pathOf, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { EMPTY_KEEP_LIST, KeepList, volumeNameOf, type KeepEntry } from './KeepList';

/** What the owner asks to keep. */
export interface KeepChoice {
  folders: readonly Folder[];
  /** Those outside the folders. */
  files: readonly IndexedFile[];
}

/** More could not be read on the sheet. */
const MAX_FOLDERS_OFFERED = 5;

/** What was selected, and then the folders that its files lie in, where those are few. */
export function keepChoicesOf(
  selected: readonly IndexedFile[],
  folders: readonly Folder[],
): KeepChoice[] {
  const whole = new KeepList(entriesFor({ folders, files: [] }, EMPTY_KEEP_LIST, 0));
  const files = selected.filter(file => !whole.has(file));
  const around = [...new Set(files.map(file => file.folder))];
  const offersFolders =
    folders.length === 0 &&
    around.length <= MAX_FOLDERS_OFFERED &&
    around.every(folder => folder.parent);
  return [{ folders, files }, ...(offersFolders ? [{ folders: around, files: [] }] : [])];
}

/** The entries that `list` lacks. */
export function entriesFor(
  { folders, files }: KeepChoice,
  list: KeepList,
  keptAtMs: number,
): KeepEntry[] {
  const entry = (volume: Volume, path: string, isFolder: boolean): KeepEntry => ({
    volume: volumeNameOf(volume),
    path,
    isFolder,
    keptAtMs,
  });
  return [
    ...folders
      .filter(folder => !list.hasFolder(folder))
      .map(({ volume, path }) => entry(volume, path, true)),
    ...files
      .filter(file => !list.has(file))
      .map(file => entry(file.folder.volume, pathOf(file), false)),
  ];
}
