import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { CAUTION } from '../../../operations/rules/cautions';
import { toRow, type CleanRow } from '../CleanRow';
import type { FileFinder } from '../Finder';
import { DATED_BACKUP, leftoverPlaceOf } from './leftoverPlaces';

function backupOrder({ name }: IndexedFile): string {
  const [, day, number = ''] = DATED_BACKUP.exec(name) ?? [];
  return `${day} ${number.padStart(9, '0')}`;
}

/** Only beside the current backup. The newest dated one stays too, in case the current one is bad. */
function olderBackups(rows: readonly CleanRow[]): CleanRow[] {
  const [dated, undated] = partition(rows, ({ name }) => DATED_BACKUP.test(name));
  const current = sortBy(undated, row => row.modifiedMs ?? 0, 'name').at(-1);
  const newest = sortBy(dated, backupOrder, 'name').at(-1);
  if (!current || !newest) return [];
  const evidence = { kind: 'newerBackups', ids: [current.id, newest.id] } as const;
  return dated.filter(row => row !== newest).map(row => ({ ...row, evidence }));
}

/** Finds what apps made and no longer need: caches, logs, viewed statuses and old chat backups. */
export const leftoverFinder: FileFinder = {
  looksIn: folder => leftoverPlaceOf(folder) !== null,
  rowOf(file, criteria) {
    const place = leftoverPlaceOf(file.folder)?.place;
    const cautions = place?.cautionsOf(file, criteria) ?? null;
    if (!place || cautions === null || file.name.toLowerCase() === '.nomedia') return null;
    const row = toRow(file, 'leftover', place.reason, cautions);
    // Its app no longer needs it.
    return row.cautions & CAUTION.appOwned
      ? { ...row, cautions: row.cautions & ~CAUTION.appOwned }
      : row;
  },
  settle: rows => (rows[0]?.reason === 'oldChatBackup' ? olderBackups(rows) : rows),
  sectionFolderOf: ({ folder }) => leftoverPlaceOf(folder)?.top ?? folder,
};
