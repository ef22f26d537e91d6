import { isDownloadFolder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { kindOf } from '../../../fileIndex/rules/kinds';
import { CAUTION } from '../../../operations/rules/cautions';
import { toRow, type CleanRow } from '../CleanRow';
import { isOld } from '../Criteria';
import { isOrdinaryFile, isOrdinaryFolder, type FileFinder, type SettlingFacts } from '../Finder';

/** Someone put an installer there on purpose, unless it lies where browsers leave them. */
export const cautionOfInstaller = ({ folder }: IndexedFile): number =>
  isDownloadFolder(folder) ? 0 : CAUTION.backup;

/** Some apps add `.apk` to a document or a picture that they receive. */
function mayBeMisnamed({ name, sizeBytes }: IndexedFile): boolean {
  const kind = kindOf(name.replace(/\.[a-z]+[.\d]*$/i, ''), sizeBytes);
  return kind !== 'other' && kind !== 'installer' && kind !== 'archive';
}

function settled(row: CleanRow, { installers, criteria }: SettlingFacts): CleanRow[] {
  const versions = installers.get(row.id);
  // One that has not been read could be an update that is waiting.
  if (versions === undefined) return [];
  if (versions && versions.installedVersionCode !== null) {
    const update = versions.versionCode > versions.installedVersionCode ? CAUTION.update : 0;
    return [{ ...row, reason: 'appInstalled', cautions: row.cautions | update }];
  }
  const misnamed = !versions && mayBeMisnamed(row) ? CAUTION.personal : 0;
  return isOld(row, criteria) ? [{ ...row, cautions: row.cautions | misnamed }] : [];
}

/** Finds installers that are old, or whose app is installed. */
export const installerFinder: FileFinder = {
  looksIn: isOrdinaryFolder,
  rowOf: file =>
    file.kind === 'installer' && isOrdinaryFile(file)
      ? toRow(file, 'oldInstaller', 'oldInstaller', cautionOfInstaller(file))
      : null,
  needsInstallerVersions: true,
  settle: (rows, facts) => rows.flatMap(row => settled(row, facts)),
};
