import type { InstallerVersions } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { CleanRow } from './CleanRow';
import type { Criteria } from './Criteria';
import type { Readings } from './Readings';

export interface SettlingFacts {
  criteria: Criteria;
  /** Otherwise a folder may hold files that have no row because they were not listed. */
  isListingWhole: boolean;
  /** By id. Null is a file that the system cannot read as an installer, and one that is absent has not been read. */
  installers: ReadonlyMap<number, InstallerVersions | null>;
  unpacked: Readings['unpacked'];
  /** Whether the file is safe to clear, a leftover, in a bin or gone, and so cannot stand in for another. */
  isDisposable(id: number): boolean;
}

/** Finds files one by one. */
export interface FileFinder {
  looksIn(folder: Folder): boolean;
  /** From the file alone, so that the row stands until the file changes. */
  rowOf(file: IndexedFile, criteria: Criteria): CleanRow | null;
  /** For what depends on a section's other rows. It keeps their order, and a row that it drops is left to later categories. */
  settle?(rows: readonly CleanRow[], facts: SettlingFacts): readonly CleanRow[];
  /** Has the system asked about the files of its rows before they are settled. */
  needsInstallerVersions?: boolean;
  /** With the layout `byFolder`: the folder whose section a row is in, if that is not its own. */
  sectionFolderOf?(row: CleanRow): Folder;
}

/** Finds groups of identical files among the ordinary ones that it takes. */
export interface CopyFinder {
  takes(file: IndexedFile): boolean;
}

/** Outside hidden folders, bins and `Android`, but for the apps' shared media. */
export const isOrdinaryFolder = (folder: Folder): boolean =>
  !folder.isHidden && folder.area !== 'android';

/** For a file in an ordinary folder. An app's other files, such as its databases, mean nothing without it. */
export const isOrdinaryFile = ({ name, folder, kind }: IndexedFile): boolean =>
  name[0] !== '.' && (folder.area !== 'appMedia' || (kind !== 'other' && kind !== 'installer'));
