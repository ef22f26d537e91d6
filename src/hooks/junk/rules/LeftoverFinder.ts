import uniq from 'lodash/uniq';
import { CAUTION } from '../../deletion/rules/cautions';
import type { Criteria } from '../../fileIndex/rules/Criteria';
import { secondLevelOf, type Folder } from '../../fileIndex/rules/Folder';
import { byText, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { toItem, type JunkItem } from './JunkItem';

const PLACES = [
  ['thumbnails', /^(dcim|pictures|movies|music)\/\.thumbnails(\/|$)/i],
  ['statuses', /^android\/media\/.+\/\.statuses$/i],
  ['databases', /^android\/media\/.+\/databases$/i],
] as const;

type Place = (typeof PLACES)[number][0];

const CURRENT_BACKUP = /^msgstore\.db\.crypt\d+$/i;
const DATED_BACKUP = /^msgstore-(\d{4}-\d\d-\d\d)\.(\d+)\.db\.crypt\d+$/i;

function backupOrder({ name }: IndexedFile): string {
  const [, day, number = ''] = DATED_BACKUP.exec(name) ?? [];
  return `${day} ${number.padStart(9, '0')}`;
}

const LARGEST_THUMBNAIL_BYTES = 2_000_000;
const GALLERY_RECORD = /^\.(thumb|database_uuid$)/i;

/** People and apps also hide real files in a thumbnail cache. */
function isThumbnail({ kind, name, sizeBytes }: IndexedFile): boolean {
  return kind === 'image' ? sizeBytes < LARGEST_THUMBNAIL_BYTES : GALLERY_RECORD.test(name);
}

/** The folder whose one row a leftover belongs to. */
export function leftoverFolder({ folder, reason }: JunkItem): Folder {
  return reason === 'thumbnailCache' ? secondLevelOf(folder) : folder;
}

/** Finds what apps made and no longer need: thumbnail caches, viewed statuses and old chat backups. */
export class LeftoverFinder {
  private readonly places = new Map<Folder, Place | null>();
  private readonly datedBackups = new Map<Folder, IndexedFile[]>();
  private readonly currentBackups: IndexedFile[] = [];

  constructor(private readonly criteria: Criteria) {}

  /** A backup gets its row only from `oldBackups`, once its whole folder has been seen. */
  see(file: IndexedFile): JunkItem | null {
    const { folder, name, kind, modifiedMs } = file;
    const place = folder.isHidden || folder.area === 'appMedia' ? this.placeOf(folder) : null;
    if (place === 'thumbnails' && name.toLowerCase() !== '.nomedia')
      return toItem(file, 'leftover', 'thumbnailCache', isThumbnail(file) ? 0 : CAUTION.personal);
    if (place === 'statuses' && (kind === 'image' || kind === 'video')) {
      const hasExpired = modifiedMs !== null && modifiedMs < this.criteria.twoDaysAgoMs;
      return hasExpired ? toItem(file, 'leftover', 'viewedStatus', 0) : null;
    }
    if (place === 'databases' && file.sizeBytes > 0) {
      if (CURRENT_BACKUP.test(name)) this.currentBackups.push(file);
      if (DATED_BACKUP.test(name))
        this.datedBackups.set(folder, [...(this.datedBackups.get(folder) ?? []), file]);
    }
    return null;
  }

  /** The newest dated backup stays, in case the current one is bad. */
  oldBackups(isPresent: (file: IndexedFile) => boolean): JunkItem[] {
    return uniq(this.currentBackups.filter(isPresent).map(file => file.folder))
      .flatMap(folder =>
        (this.datedBackups.get(folder) ?? [])
          .filter(isPresent)
          .sort((a, b) => byText(backupOrder(b), backupOrder(a)))
          .slice(1),
      )
      .map(file => toItem(file, 'leftover', 'oldChatBackup', CAUTION.backup));
  }

  private placeOf(folder: Folder): Place | null {
    if (!this.places.has(folder))
      this.places.set(folder, PLACES.find(([, path]) => path.test(folder.path))?.[0] ?? null);
    return this.places.get(folder) ?? null;
  }
}
