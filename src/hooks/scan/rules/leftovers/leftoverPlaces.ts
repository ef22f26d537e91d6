import { WORK_FOLDER } from 'storage-module';
import { binPlaceOf } from '../../../fileIndex/rules/binPlace';
import type { Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { CHAT_APP_FOLDER } from '../../../fileIndex/rules/Source';
import { CAUTION } from '../../../operations/rules/cautions';
import type { Reason } from '../CleanRow';
import { isOlderThan, type Criteria } from '../Criteria';

const LARGEST_THUMBNAIL_BYTES = 2_000_000;
const GALLERY_RECORD = /^\.(thumb|database_uuid$)/i;
const CURRENT_BACKUP = /^msgstore\.db\.crypt\d+$/i;
export const DATED_BACKUP = /^msgstore-(\d{4}-\d\d-\d\d)\.(\d+)\.db\.crypt\d+$/i;

interface KnownPlace {
  reason: Reason;
  /** They match the folder at which the place begins. */
  paths: RegExp;
  isInChatApp?: boolean;
  hasSubfolders: boolean;
  /** Null for a file that is no leftover. */
  cautionsOf(file: IndexedFile, criteria: Criteria): number | null;
}

const after =
  (days: number, cautions: number): KnownPlace['cautionsOf'] =>
  (file, criteria) =>
    isOlderThan(days, file, criteria) ? cautions : null;

const PLACES: KnownPlace[] = [
  {
    // Its source stays until the copy has left this folder.
    reason: 'unfinishedCopy',
    paths: new RegExp(`^\\${WORK_FOLDER}$`, 'i'),
    hasSubfolders: false,
    cautionsOf: ({ name }) => (/^[\da-f-]{36}\.copy$/i.test(name) ? 0 : null),
  },
  {
    reason: 'thumbnailCache',
    paths: /^(dcim|pictures|movies|music)\/\.thumbnails$/i,
    hasSubfolders: true,
    cautionsOf({ kind, name, sizeBytes }) {
      // People and apps also hide real files there.
      const isThumbnail =
        kind === 'image' ? sizeBytes < LARGEST_THUMBNAIL_BYTES : GALLERY_RECORD.test(name);
      return isThumbnail ? 0 : CAUTION.personal;
    },
  },
  {
    reason: 'viewedStatus',
    paths: /\/\.statuses$/i,
    isInChatApp: true,
    hasSubfolders: false,
    cautionsOf: (file, criteria) =>
      (file.kind === 'image' || file.kind === 'video') && isOlderThan(2, file, criteria) ? 0 : null,
  },
  {
    reason: 'oldChatBackup',
    paths: /\/databases$/i,
    isInChatApp: true,
    hasSubfolders: false,
    cautionsOf: ({ name, sizeBytes }) =>
      sizeBytes > 0 && (CURRENT_BACKUP.test(name) || DATED_BACKUP.test(name))
        ? CAUTION.backup
        : null,
  },
  {
    reason: 'appCache',
    paths: /\/\.(thumbs|stickerthumbs|shared)$/i,
    isInChatApp: true,
    hasSubfolders: true,
    cautionsOf: after(7, 0),
  },
  {
    reason: 'appCache',
    paths: /\/\.trash$/i,
    isInChatApp: true,
    hasSubfolders: true,
    cautionsOf: after(30, CAUTION.unsaved),
  },
  {
    reason: 'appCache',
    paths: /(^|\/)\.(cache|disk_cache|temp|tmp)$/i,
    hasSubfolders: true,
    cautionsOf: after(30, CAUTION.unsaved),
  },
  {
    reason: 'log',
    paths: /^(miui\/debug_log|debuglogger|mtklog)$/i,
    hasSubfolders: true,
    cautionsOf: after(7, 0),
  },
  {
    reason: 'log',
    paths: /^logs?$/i,
    hasSubfolders: false,
    cautionsOf: (file, criteria) =>
      /\.log$|^dumpstate/i.test(file.name) && isOlderThan(7, file, criteria) ? 0 : null,
  },
];

interface FoundPlace {
  place: KnownPlace;
  /** The folder at which it begins. */
  top: Folder;
}

/** Every place has such a name. Most folders are settled by it, with no look at their paths. */
const PLACE_NAMES = /^(\.|databases$|debug|mtklog$|logs?$)/i;

const isInChatApp = ({ area, path }: Folder): boolean =>
  area === 'appMedia' || CHAT_APP_FOLDER.test(path);

/** The leftover place that a folder lies in. Of two, it is the outer one. What lies in the app's own bin is in none. */
export function leftoverPlaceOf(folder: Folder): FoundPlace | null {
  let found: FoundPlace | null = null;
  for (let top: Folder | null = folder; top; top = top.parent) {
    if (!PLACE_NAMES.test(top.name)) continue;
    const start = top;
    const place = PLACES.find(
      each =>
        (each.hasSubfolders || start === folder) &&
        each.paths.test(start.path) &&
        (!each.isInChatApp || isInChatApp(start)),
    );
    if (place) found = { place, top };
  }
  return found && !binPlaceOf(folder) ? found : null;
}
