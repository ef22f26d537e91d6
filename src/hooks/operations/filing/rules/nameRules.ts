import { BIN_FOLDER, WORK_FOLDER } from 'storage-module';
import { binPlaceOf } from '../../../fileIndex/rules/binPlace';
import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import {
  isAndroidsOwn,
  isHiddenFolderName,
  LISTING_RULES,
  type Folder,
} from '../../../fileIndex/rules/Folder';
import { caseless, isTrashedName } from '../../../fileIndex/rules/names';
import { isPendingName } from '../../../fileIndex/rules/unfinished';
import { byteLengthOf, MAX_NAME_BYTES } from '../../transfer/rules/nameParts';
import { filtered, type Work } from '../../../work/rules/Work';

export const REFUSED_CHARACTERS = '/ \\ < > : " | ? *';

/** A name that is being changed, or with no `oldName` given to a new folder. */
export interface Naming {
  parent: Folder;
  oldName: string | null;
  isFolder: boolean;
}

export type NameProblem =
  'empty' | 'tooLong' | 'dots' | 'lastDot' | 'character' | 'reserved' | 'taken';

const RESERVED_PATHS = new Set(
  [BIN_FOLDER, WORK_FOLDER, 'Android', ...LISTING_RULES.closedFolders].map(caseless),
);

const pathIn = (parent: Folder, name: string): string =>
  parent.path ? `${parent.path}/${name}` : name;

/** All but `taken`, which needs the index. Android deletes a file that is named as if it lay in its bin. */
export function problemOfName(name: string, { parent }: Naming): NameProblem | null {
  if (name === '') return 'empty';
  if (name === '.' || name === '..') return 'dots';
  if (/[/\\<>:"|?*\p{Cc}\p{Cs}]/u.test(name)) return 'character';
  // A card drops a dot at the end without a word, and Windows cannot open such a name.
  if (name.endsWith('.')) return 'lastDot';
  if (byteLengthOf(name) > MAX_NAME_BYTES) return 'tooLong';
  const isReserved =
    RESERVED_PATHS.has(caseless(pathIn(parent, name))) ||
    isTrashedName(name) ||
    isPendingName(name);
  return isReserved ? 'reserved' : null;
}

/** In any letter case, by anything but the file or the folder itself. */
export function* isNameTaken(
  index: FileIndex,
  name: string,
  { parent, oldName }: Naming,
): Work<boolean> {
  const key = caseless(name);
  const isNamesake = (other: { name: string }, folder: Folder | null): boolean =>
    folder?.prefix === parent.prefix && other.name !== oldName && caseless(other.name) === key;
  const files = yield* filtered(index.present.files, file => isNamesake(file, file.folder));
  const folders = [...presentFolders(index).values()];
  return files.length > 0 || folders.some(folder => isNamesake(folder, folder.parent));
}

/** In lower case, with its dot. */
export const endingIn = (name: string): string =>
  /(?<=.)\.[^.]*$/.exec(name)?.[0].toLowerCase() ?? '';

export type NameQuestion = 'hidden' | 'binName' | 'ending';

/** What the owner is asked before a sound name is used. */
export function questionOn(name: string, { oldName, isFolder }: Naming): NameQuestion | null {
  if (name[0] === '.' && oldName?.[0] !== '.') return 'hidden';
  if (isFolder && isHiddenFolderName(name) && !isHiddenFolderName(oldName ?? '')) return 'binName';
  return !isFolder && endingIn(name) !== endingIn(oldName ?? name) ? 'ending' : null;
}

/** Whether the owner may file things in it, or take them from it. */
export const isOpenFolder = (folder: Folder): boolean =>
  binPlaceOf(folder) === null &&
  ![BIN_FOLDER, WORK_FOLDER].map(caseless).includes(caseless(folder.path));

/** A volume, or a folder that Android expects to find, keeps its name. */
export const hasFixedName = (folder: Folder): boolean =>
  !folder.parent ||
  isAndroidsOwn(folder) ||
  folder.area === 'android' ||
  /^android\/media$/i.test(folder.path);
