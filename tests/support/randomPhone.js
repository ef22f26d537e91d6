import fc from 'fast-check';
import { dirname } from 'node:path';
import { resized } from '../../desktop/sample/photos/shoot';
import { writeZip } from '../../desktop/sample/writeZip';
import { DAY_MS } from './fileState';
import { shotOf } from './photos';

// Random phones, with what their owner would say of each file. Nothing here comes from the app's rules.

const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp';

/** Someone would miss each file of these, whatever copies it has. */
const ALBUMS_AND_PROJECTS = [
  'Pictures/Wedding',
  'DCIM/Trip',
  'Movies/Holiday',
  'Documents/Site/img',
  'Download/Thesis',
  'MyGame/assets',
  'Android/media/com.editor/Poster/images',
  'SHAREit/files/Poster',
  'Sync/Family',
  'SD/Pictures/Wedding',
];

/** Nobody wants what lies here. */
const JUNK_FOLDERS = ['MIUI/debug_log', 'DCIM/.thumbnails', `${dirname(CHAT)}/.Statuses`];

const OTHER_FOLDERS = [
  'DCIM/Camera',
  'DCIM/Camera',
  'Download',
  'Download',
  'Download',
  'Bluetooth',
  'Documents',
  'SHAREit/pictures',
  'Pictures/Screenshots',
  `${CHAT} Images`,
  `${CHAT} Images/Sent`,
  'Telegram/Telegram Images',
  'Viewer/cache',
  'SD/DCIM/Camera',
  'SD/Download',
];

const FOLDERS = [...ALBUMS_AND_PROJECTS, ...JUNK_FOLDERS, ...OTHER_FOLDERS];

const isBelow = (folders, path) => folders.some(folder => path.startsWith(`${folder}/`));

export const isInAlbumOrProject = path => isBelow(ALBUMS_AND_PROJECTS, path);

export const isJunk = path => isBelow(JUNK_FOLDERS, path) || path.endsWith('.crdownload');

/** Newest first. */
export const BACKUPS = ['', '-2025-01-03.1', '-2025-01-02.1', '-2025-01-01.1'].map(
  day => `WhatsApp/Databases/msgstore${day}.db.crypt15`,
);

/** Each with its scene, the shot that it shows, and its width. */
export async function drawPictures() {
  const pictures = [];
  for (const [scene, take] of [
    [1, 0],
    [1, 1],
    [2, 0],
  ]) {
    const content = await shotOf(scene, scene * 600 + take * 4, { take, longSide: 400 });
    const shot = { scene, shot: `${scene} ${take}`, ending: 'jpg' };
    pictures.push({ ...shot, content, width: 400 });
    pictures.push({ ...shot, content: await resized(content, 260, 70), width: 260 });
  }
  return pictures.map(picture => ({ ...picture, sizeBytes: picture.content.length }));
}

const OTHER_CONTENTS = [
  { content: 'logo', ending: 'png', sizeBytes: 500 },
  { content: 'bill', ending: 'pdf', sizeBytes: 100_000 },
  { content: 'clip', ending: 'mov', sizeBytes: 1_000_000 },
  { content: 'half', ending: 'crdownload', sizeBytes: 100_000 },
];

const file = fc.record({
  folder: fc.constantFrom(...FOLDERS),
  stem: fc.constantFrom('a', 'a (1)', 'b', 'IMG_2041'),
  contentAt: fc.nat(),
  ageDays: fc.constantFrom(3, 20, 60, 400, 400, 500),
});

export const randomPhone = fc.record({
  files: fc.array(file, { minLength: 14, maxLength: 30 }),
  zips: fc.array(
    fc.record({
      folder: fc.constantFrom(
        'Download',
        'Download',
        'Documents',
        'Documents/Site/img',
        'SD/Download',
      ),
      unpackedIn: fc.constantFrom(...FOLDERS, ...Array(12).fill('Download')),
      second: file,
      isWhole: fc.constantFrom(true, true, true, false),
    }),
    { maxLength: 2 },
  ),
  backupCount: fc.integer({ min: 0, max: BACKUPS.length }),
  hasOldFolders: fc.boolean(),
});

/** Writes it over whatever the phone held. Returns the files that each ZIP holds, by its path. */
export function writeRandomPhone(phone, { files, zips, backupCount, hasOldFolders }, pictures) {
  phone.clear();
  const contents = [...pictures, ...OTHER_CONTENTS];
  let written = 0;
  const entryOf = ({ stem, contentAt }) => {
    const { content, ending, sizeBytes } = contents[contentAt % contents.length];
    return { name: `${stem}.${ending}`, content: Buffer.from(content), sizeBytes };
  };
  // Each has a date of its own, as on a phone.
  const write = (path, spec, ageDays) =>
    phone.write({ [path]: { ...spec, ageDays: ageDays + ++written / 1440 } });

  write('Sync/.stfolder/marker', { sizeBytes: 9 }, 500);
  for (const each of files)
    write(`${each.folder}/${entryOf(each).name}`, entryOf(each), each.ageDays);
  for (const path of BACKUPS.slice(0, backupCount)) write(path, { sizeBytes: 900 }, 400);
  const packed = new Map();
  zips.forEach(({ folder, unpackedIn, second, isWhole }, nth) => {
    const clip = entryOf({ stem: `lesson ${nth}`, contentAt: pictures.length + 2 });
    const entries = [clip, entryOf(second)];
    const path = `${folder}/course ${nth}.zip`;
    phone.makeFolders(folder);
    writeZip(phone.locate(path), entries, phone.nowMs - second.ageDays * DAY_MS);
    packed.set(path, entries);
    for (const entry of isWhole ? entries : [clip])
      write(`${unpackedIn}/${entry.name}`, entry, second.ageDays);
  });
  if (hasOldFolders) phone.backdateFolders();
  return packed;
}
