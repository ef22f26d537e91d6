import type { Folder } from '../../../fileIndex/rules/Folder';
import { standingOf } from '../../../fileIndex/rules/Standing';
import { CAUTION } from '../../../operations/rules/cautions';
import { toRow, type CleanRow } from '../CleanRow';
import { isOrdinaryFile, isOrdinaryFolder, type FileFinder } from '../Finder';

const SMALLEST_BYTES = 1_000_000;

/** Whether files in it are there to stay, and so can stand in for an archive. */
export const isLastingFolder = (folder: Folder): boolean =>
  isOrdinaryFolder(folder) && folder.area !== 'appMedia' && !folder.isCache;

/** Finds ZIPs whose every file lies unpacked in one folder. */
export const unpackedFinder: FileFinder = {
  looksIn: folder =>
    isOrdinaryFolder(folder) &&
    // No inbox lies deeper, and a standing costs more than this test.
    ((!folder.parent?.parent?.parent && standingOf(folder) === 'inbox') ||
      /^documents(\/|$)/i.test(folder.path)),
  rowOf: file =>
    file.kind === 'archive' &&
    file.sizeBytes >= SMALLEST_BYTES &&
    /\.zip$/i.test(file.name) &&
    isOrdinaryFile(file)
      ? toRow(file, 'unpackedArchive', 'unpacked', CAUTION.backup)
      : null,
  settle: (rows, { unpacked, isDisposable }) =>
    rows.flatMap((row): CleanRow[] => {
      const found = unpacked.get(row.id);
      if (!found || found.fileIds.some(isDisposable)) return [];
      const evidence = { kind: 'unpacked', ids: found.fileIds } as const;
      return [{ ...row, evidence, unpackedIn: found.folder }];
    }),
};
