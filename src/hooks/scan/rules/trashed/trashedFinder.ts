import { isTrashedName } from '../../../fileIndex/rules/names';
import { CAUTION } from '../../../operations/rules/cautions';
import { toRow } from '../CleanRow';
import { isOrdinaryFolder, type FileFinder } from '../Finder';

/** Finds the files in Android's own bin. */
export const trashedFinder: FileFinder = {
  looksIn: isOrdinaryFolder,
  rowOf: file =>
    file.name[0] === '.' && isTrashedName(file.name)
      ? toRow(file, 'trashed', 'inSystemBin', CAUTION.restorable)
      : null,
};
