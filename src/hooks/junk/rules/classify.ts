import type { InstallerVersions } from 'storage-module';
import { CAUTION, hasCaution } from '../../deletion/rules/cautions';
import type { Criteria } from '../../fileIndex/rules/Criteria';
import { isDownloadFolder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { kindOf } from '../../fileIndex/rules/kinds';
import { isTrashedName } from '../../fileIndex/rules/names';
import {
  finishedNameOf,
  hasUnfinishedName,
  isPendingName,
  isTmpName,
  isUnfinished,
} from '../../fileIndex/rules/unfinished';
import { toItem, type JunkItem } from './JunkItem';

/** Names that only a downloader gives. `wheel.part`, `a.tmp` or an empty file may belong to a project. */
const SURELY_PARTIAL =
  /^\.pending-|\.(crdownload|opdownload|!ut|!qb|ytdl)$|\.part-frag\d+(\.part)?$|[^.]\.[a-z\d]*[a-z][a-z\d]*\.part$/i;

/** What a file can become, judged by its name, place and size alone. */
export type Prospect = 'excluded' | 'trashed' | 'tempDownload' | 'installer' | 'other';

const SMALLEST_FILE_COPY_BYTES = 100_000;

export function prospectOf(file: IndexedFile): Prospect {
  const { name, folder, kind } = file;
  if (folder.isHidden || folder.area === 'android') return 'excluded';
  if (name[0] === '.') {
    if (isTrashedName(name)) return 'trashed';
    return folder.area === 'download' && isPendingName(name) ? 'tempDownload' : 'excluded';
  }
  // An app's other files, such as its databases, mean nothing without it.
  if (folder.area === 'appMedia' && (kind === 'other' || kind === 'installer')) return 'excluded';
  if (folder.area === 'download' && isUnfinished(file)) return 'tempDownload';
  return kind === 'installer' ? 'installer' : 'other';
}

export function mayBeCopy({ kind, sizeBytes }: IndexedFile): boolean {
  return kind === 'image' ? sizeBytes > 0 : sizeBytes >= SMALLEST_FILE_COPY_BYTES;
}

export function asTrashed(file: IndexedFile): JunkItem {
  return toItem(file, 'trashed', 'inSystemBin', CAUTION.restorable);
}

function isOld(file: IndexedFile, criteria: Criteria): boolean {
  return file.modifiedMs !== null && file.modifiedMs < criteria.oldBeforeMs;
}

function recentCaution(file: IndexedFile, criteria: Criteria): number {
  return file.modifiedMs !== null && file.modifiedMs > criteria.recentAfterMs ? CAUTION.recent : 0;
}

export function asTempDownload(file: IndexedFile, criteria: Criteria): JunkItem {
  const reason = hasUnfinishedName(file.name) ? 'partialDownload' : 'emptyDownload';
  const inSet = isDownloadFolder(file.folder) || SURELY_PARTIAL.test(file.name) ? 0 : CAUTION.inSet;
  const unsaved = isTmpName(file.name) ? CAUTION.unsaved : 0;
  // Without a usable date, nothing shows that the download has stopped.
  const recent = file.modifiedMs === null ? CAUTION.recent : recentCaution(file, criteria);
  return toItem(file, 'tempDownload', reason, inSet | unsaved | recent);
}

const downloadOf = ({ folder, name }: IndexedFile): string =>
  folder.prefix + finishedNameOf(name).toLowerCase();

/** A download that is still running needs all of its files, also the placeholder and the pieces that it wrote earlier. */
export function withRunningDownloads(items: JunkItem[]): JunkItem[] {
  const isRecent = (item: JunkItem): boolean => hasCaution(item.cautions, 'recent');
  const running = new Set(items.filter(isRecent).map(downloadOf));
  if (running.size === 0) return items;
  return items.map(item =>
    !isRecent(item) && running.has(downloadOf(item))
      ? { ...item, cautions: item.cautions | CAUTION.recent }
      : item,
  );
}

/** Some apps add `.apk` to a document or a picture that they receive. */
function mayBeMisnamed({ name, sizeBytes }: IndexedFile): boolean {
  const kind = kindOf(name.replace(/\.[a-z]+[.\d]*$/i, ''), sizeBytes);
  return kind !== 'other' && kind !== 'installer' && kind !== 'archive';
}

/** An installer that is neither old nor of an installed app can still be listed as large. */
export function asInstaller(
  file: IndexedFile,
  versions: InstallerVersions | null,
  criteria: Criteria,
): JunkItem | null {
  const backup = isDownloadFolder(file.folder) ? 0 : CAUTION.backup;
  if (versions && versions.installedVersionCode !== null) {
    const update = versions.versionCode > versions.installedVersionCode ? CAUTION.update : 0;
    return toItem(file, 'oldInstaller', 'appInstalled', backup | update);
  }
  if (isOld(file, criteria)) {
    const misnamed = !versions && mayBeMisnamed(file) ? CAUTION.personal : 0;
    return toItem(file, 'oldInstaller', 'oldInstaller', backup | misnamed);
  }
  const large = asLargeOrOld(file, criteria);
  return large && { ...large, cautions: large.cautions | backup };
}

const { personal } = CAUTION;

export function asLargeOrOld(file: IndexedFile, criteria: Criteria): JunkItem | null {
  const old = isOld(file, criteria);
  if (file.sizeBytes < criteria.largeBytes)
    return old ? toItem(file, 'largeOrOld', 'old', personal) : null;
  return toItem(
    file,
    'largeOrOld',
    old ? 'largeAndOld' : 'large',
    personal | recentCaution(file, criteria),
  );
}
