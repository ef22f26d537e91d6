import { isDownloadFolder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import {
  finishedNameOf,
  hasUnfinishedName,
  isPendingName,
  isTmpName,
  isUnfinished,
} from '../../../fileIndex/rules/unfinished';
import { CAUTION, hasCaution } from '../../../operations/rules/cautions';
import { toRow, type CleanRow } from '../CleanRow';
import { isRecent } from '../Criteria';
import type { FileFinder } from '../Finder';

/** Names that only a downloader gives. `wheel.part`, `a.tmp` or an empty file may belong to a project. */
const SURELY_PARTIAL =
  /^\.pending-|\.(crdownload|opdownload|!ut|!qb|ytdl)$|\.part-frag\d+(\.part)?$|[^.]\.[a-z\d]*[a-z][a-z\d]*\.part$/i;

const downloadOf = ({ folder, name }: IndexedFile): string =>
  folder.prefix + finishedNameOf(name).toLowerCase();

const mayBeRunning = (row: CleanRow): boolean => hasCaution(row.cautions, 'recent');

/** A placeholder or a piece. Only the other files of its download show whether that still runs. */
const isOneOfSeveral = ({ name, reason }: CleanRow): boolean =>
  reason === 'emptyDownload' || /\.(ytdl|part-frag\d+)$/i.test(name);

/** Finds unfinished and empty downloads. */
export const downloadFinder: FileFinder = {
  looksIn: folder => folder.area === 'download' && !folder.isHidden,

  rowOf(file, criteria) {
    const { name, folder } = file;
    if (name[0] === '.' ? !isPendingName(name) : !isUnfinished(file)) return null;
    const reason = hasUnfinishedName(name) ? 'partialDownload' : 'emptyDownload';
    const inSet = isDownloadFolder(folder) || SURELY_PARTIAL.test(name) ? 0 : CAUTION.inSet;
    const unsaved = isTmpName(name) ? CAUTION.unsaved : 0;
    // Without a usable date, nothing shows that the download has stopped.
    const recent = file.modifiedMs === null || isRecent(file, criteria) ? CAUTION.recent : 0;
    return toRow(file, 'tempDownload', reason, inSet | unsaved | recent);
  },

  /** A download that is still running needs all of its files, also the placeholder and the pieces that it wrote earlier. */
  settle(rows, { isListingWhole }) {
    const running = new Set(rows.filter(mayBeRunning).map(downloadOf));
    if (running.size === 0 && isListingWhole) return rows;
    const mayBeNeeded = (row: CleanRow): boolean =>
      (!isListingWhole && isOneOfSeveral(row)) ||
      (running.size > 0 && running.has(downloadOf(row)));
    return rows.map(row =>
      !mayBeRunning(row) && mayBeNeeded(row)
        ? { ...row, cautions: row.cautions | CAUTION.recent }
        : row,
    );
  },
};
