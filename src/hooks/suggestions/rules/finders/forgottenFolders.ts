import type { Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { extensionOf } from '../../../fileIndex/rules/kinds';
import type { FolderTree } from '../../../scan/rules/forgotten/treesOfOldFiles';
import { leftoverPlaceOf } from '../../../scan/rules/leftovers/leftoverPlaces';
import { eachOf, type Work } from '../../../work/rules/Work';
import type { Draft, Finder, FinderFacts } from '../Finder';

/** As in `IMG_2041`, `DSC00012`, `PXL_20240314_101500` or `20240314_101500`. */
const CAMERA_NAME =
  /^((img|vid|pxl|mvimg|dsc[nf]?|mov|pano|video|dji|gopr)[_-]?\d{4}|\d{8}[_-]\d{6})/i;
const CAMERA_FOLDER = /\/(dcim|camera)(\/|$)/i;

/** Apps make these themselves. The other image formats come from cameras and scanners. */
const APP_IMAGES = new Set(['png', 'gif', 'webp', 'bmp']);

/** A JPEG of this size is a camera's, whatever it was renamed to. */
const CAMERA_JPEG_BYTES = 1_500_000;

const MUSIC = new Set(['mp3', 'flac', 'ogg', 'wma', 'mid', 'midi', 'm4b']);
const RECORDER = /record|voice|call|memo|dictat|(^|[^a-z])rec([^a-z]|$)/i;

/** A camera's photo or video, a recording or a document, as far as its name, folder and size tell. */
function isOwnersWork({ name, folder, kind, sizeBytes }: IndexedFile): boolean {
  const ending = extensionOf(name);
  if (kind === 'audio') return !MUSIC.has(ending) || RECORDER.test(`${folder.path}/${name}`);
  if (kind !== 'image' && kind !== 'video') return kind === 'document';
  if (CAMERA_NAME.test(name) || CAMERA_FOLDER.test(`/${folder.path}`)) return true;
  if (kind === 'video' || APP_IMAGES.has(ending)) return false;
  return !ending.startsWith('j') || sizeBytes >= CAMERA_JPEG_BYTES;
}

/** Without the marker, a gallery would show what is left. The chat backups that no other card has are the last ones. */
const mustStay = ({ name, folder }: IndexedFile): boolean =>
  name.toLowerCase() === '.nomedia' || leftoverPlaceOf(folder)?.place.reason === 'oldChatBackup';

const pathTo = (folder: Folder | null): Folder[] =>
  folder ? [...pathTo(folder.parent), folder] : [];

/** By the subfolders at the first depth at which the files part ways. */
function bySubfolder(byFolder: ReadonlyMap<Folder, IndexedFile[]>, top: Folder): Draft[] {
  const paths = [...byFolder.keys()].map(pathTo);
  const [first = []] = paths;
  let depth = 0;
  while (depth < first.length && paths.every(path => path[depth] === first[depth])) depth++;
  const parts = new Map<Folder, IndexedFile[]>();
  [...byFolder].forEach(([folder, files], at) => {
    const subfolder = paths[at]?.[depth] ?? folder;
    const all = parts.get(subfolder) ?? [];
    files.forEach(file => all.push(file));
    parts.set(subfolder, all);
  });
  return [...parts].map(([{ prefix, path }, files]) => ({
    partKey: `in ${prefix}`,
    subject: path.slice(top.path.length - top.name.length),
    files,
  }));
}

function* partOf({ top, files }: FolderTree, { standsAlone }: FinderFacts): Work<Draft> {
  const apart: IndexedFile[] = [];
  const byFolder = new Map<Folder, IndexedFile[]>();
  yield* eachOf(files, file => {
    if (!standsAlone(file) || mustStay(file)) return;
    if (isOwnersWork(file)) apart.push(file);
    else if (byFolder.has(file.folder)) byFolder.get(file.folder)?.push(file);
    else byFolder.set(file.folder, [file]);
  });
  const subject = top.name;
  return {
    partKey: top.prefix,
    subject,
    parts: [
      { partKey: `apart ${top.prefix}`, subject, files: apart, standsApart: true },
      ...bySubfolder(byFolder, top),
    ],
  };
}

/** A part for each folder, and within it for each subfolder. What may be the owner's only copy of their own work stands apart. */
export const findForgottenFolders: Finder = function* (facts) {
  const parts: Draft[] = [];
  for (const tree of facts.found.forgottenFolders) {
    parts.push(yield* partOf(tree, facts));
    yield;
  }
  return [{ parts }];
};
