import sortBy from 'lodash/sortBy';
import { secondLevelOf, type Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { CAUTION } from '../../../operations/rules/cautions';
import { toRow, type CleanRow, type Reason } from '../CleanRow';
import type { Criteria } from '../Criteria';
import type { FileFinder } from '../Finder';

const LARGEST_THUMBNAIL_BYTES = 2_000_000;
const GALLERY_RECORD = /^\.(thumb|database_uuid$)/i;
const CURRENT_BACKUP = /^msgstore\.db\.crypt\d+$/i;
const DATED_BACKUP = /^msgstore-(\d{4}-\d\d-\d\d)\.(\d+)\.db\.crypt\d+$/i;

interface Place {
  reason: Reason;
  paths: RegExp;
  /** Null for a file that is no leftover. */
  cautionsOf(file: IndexedFile, criteria: Criteria): number | null;
}

const PLACES: Place[] = [
  {
    reason: 'thumbnailCache',
    paths: /^(dcim|pictures|movies|music)\/\.thumbnails(\/|$)/i,
    cautionsOf({ kind, name, sizeBytes }) {
      if (name.toLowerCase() === '.nomedia') return null;
      // People and apps also hide real files there.
      const isThumbnail =
        kind === 'image' ? sizeBytes < LARGEST_THUMBNAIL_BYTES : GALLERY_RECORD.test(name);
      return isThumbnail ? 0 : CAUTION.personal;
    },
  },
  {
    reason: 'viewedStatus',
    paths: /^android\/media\/.+\/\.statuses$/i,
    cautionsOf: ({ kind, modifiedMs }, { twoDaysAgoMs }) =>
      (kind === 'image' || kind === 'video') && (modifiedMs ?? Infinity) < twoDaysAgoMs ? 0 : null,
  },
  {
    reason: 'oldChatBackup',
    paths: /^android\/media\/.+\/databases$/i,
    cautionsOf: ({ name, sizeBytes }) =>
      sizeBytes > 0 && (CURRENT_BACKUP.test(name) || DATED_BACKUP.test(name))
        ? CAUTION.backup
        : null,
  },
];

const placeOf = (folder: Folder): Place | undefined =>
  PLACES.find(({ paths }) => paths.test(folder.path));

function backupOrder({ name }: IndexedFile): string {
  const [, day, number = ''] = DATED_BACKUP.exec(name) ?? [];
  return `${day} ${number.padStart(9, '0')}`;
}

/** Only beside the current backup. The newest dated one stays too, in case the current one is bad. */
function olderBackups(rows: readonly CleanRow[]): CleanRow[] {
  const dated = rows.filter(({ name }) => DATED_BACKUP.test(name));
  const newest = sortBy(dated, backupOrder).at(-1);
  return dated.length < rows.length ? dated.filter(row => row !== newest) : [];
}

/** Finds what apps made and no longer need: thumbnail caches, viewed statuses and old chat backups. */
export const leftoverFinder: FileFinder = {
  looksIn: folder =>
    (folder.isHidden || folder.area === 'appMedia') && placeOf(folder) !== undefined,
  rowOf(file, criteria) {
    const place = placeOf(file.folder);
    const cautions = place?.cautionsOf(file, criteria) ?? null;
    if (!place || cautions === null) return null;
    const row = toRow(file, 'leftover', place.reason, cautions);
    // Its app no longer needs it.
    return row.cautions & CAUTION.appOwned
      ? { ...row, cautions: row.cautions & ~CAUTION.appOwned }
      : row;
  },
  settle: rows => (rows[0]?.reason === 'oldChatBackup' ? olderBackups(rows) : rows),
  sectionFolderOf: ({ folder, reason }) =>
    reason === 'thumbnailCache' ? secondLevelOf(folder) : folder,
};
