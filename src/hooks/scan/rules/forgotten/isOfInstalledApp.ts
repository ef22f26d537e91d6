import type { InstalledApp } from 'storage-module';
import { mediaOwnerOf, type Folder } from '../../../fileIndex/rules/Folder';
import { folded } from '../../../fileIndex/rules/names';

/** So many packages have these that they name no app. */
const COMMON_PARTS = new Set(['android', 'apps', 'mobile', 'example']);

/** A shorter part of a package is a domain's ending, or an abbreviation that any folder might have. */
const SHORTEST_PART = 4;

const bare = (name: string): string => folded(name).replace(/[^\p{L}\p{N}]/gu, '');

/** An app names its top folder after itself, its package or a part of that, as in `Tencent` for `com.tencent.mm`. */
function namesOf({ packageName, label }: InstalledApp): string[] {
  const parts = packageName
    .toLowerCase()
    .split('.')
    .filter(part => part.length >= SHORTEST_PART && !COMMON_PARTS.has(part));
  return [label, packageName, ...parts].map(bare).filter(name => name !== '');
}

/** The result tells whether a top folder, or a folder of `Android/media`, is that of one of these apps. */
export function isOfInstalledApp(apps: readonly InstalledApp[]): (top: Folder) => boolean {
  const packages = new Set(apps.map(app => app.packageName.toLowerCase()));
  const names = new Set(apps.flatMap(namesOf));
  return top => {
    const owner = mediaOwnerOf(top);
    return owner === null ? names.has(bare(top.name)) : packages.has(owner);
  };
}
