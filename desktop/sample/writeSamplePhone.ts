import memoize from 'lodash/memoize';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { backdateFolders } from './backdateFolders';
import { drawLandscape } from './drawLandscape';
import { APP_ENTRIES, writeSparseZip } from './harmlessFiles';
import { tone } from './tone';
import { writeSampleClutter } from './writeSampleClutter';
import { writeSamplePhotos } from './writeSamplePhotos';
import { writePhoneFile } from './writeSparseFile';

type SampleFile = [path: string, sizeMB: number, ageDays: number, picture?: number];

const CHAT = 'Android/media/com.example.chat/Chat/Media';

/** Files with the same picture and size are copies. */
const FILES: SampleFile[] = [
  ['Download/holiday-video.mp4.crdownload', 86.4, 12],
  ['Download/city-map.zip.part', 23.1, 40],
  ['Download/podcast-episode.mp3.part', 9.8, 0.1],
  ['Download/invoice.pdf', 0, 25],
  ['Download/transit-app-4.2.apk', 38.5, 310],
  ['Download/maps-5.1.apk', 61, 4],
  ['Download/invoice.pdf.apk', 0.4, 6],
  ['Download/bank-update.apk', 5.2, 2],
  ['Download/printer-driver.zip', 12, 20],
  ['Download/puzzle-game.xapk', 142, 420],
  ['Backups/notes-app.apk', 17.2, 600],
  ['Download/linux-live.iso', 720, 65],
  ['Download/tax-return.pdf', 1.3, 540],
  ['Documents/lease.pdf', 2.2, 800],
  ['Music/Scales/morning.wav', 3.2, 30],
  ['Download/photos-2024.zip', 64, 90],
  ['Pictures/Screenshots/Screenshot_0114.jpg', 0.9, 400, 9],
  ['Pictures/Screenshots/Screenshot_0286.jpg', 1.1, 200, 10],
  ['Pictures/Screenshots/Screenshot_0412.jpg', 0.8, 4, 11],
  ['DCIM/Camera/VID_2110.mp4', 58, 13],
  ['Movies/Shared/VID_2110.mp4', 58, 9],
  ['DCIM/.thumbnails/1041.jpg', 0.2, 60, 1],
  [`${CHAT}/.Statuses/5f2c.jpg`, 0.6, 6, 12],
  [`${CHAT}/Chat Video/VID-0012.mp4`, 14.5, 50],
  ['Movies/concert.mp4', 412, 95],
  ['DCIM/Camera/IMG_2041.jpg', 4.8, 60, 1],
  ['Download/IMG_2041 (1).jpg', 4.8, 3, 1],
  ['DCIM/Camera/IMG_2107.jpg', 5.6, 14, 2],
  ['Pictures/Edits/IMG_2107.jpg', 5.6, 20, 2],
  ['Pictures/Shared/lake.jpg', 5.6, 31, 2],
  ['Pictures/Wallpapers/hills.jpg', 3.1, 8, 5],
  ['Download/hills.jpg', 3.1, 45, 5],
  ['Pictures/night.jpg', 2.4, 5, 3],
  [`${CHAT}/Chat Images/Sent/IMG-0007.jpg`, 2.4, 33, 3],
  ['DCIM/Camera/IMG_0311.jpg', 3.9, 700, 4],
  ['DCIM/Camera/IMG_0458.jpg', 4.1, 520, 6],
  ['DCIM/Camera/IMG_0972.jpg', 3.6, 260, 7],
  ['DCIM/Camera/IMG_2230.jpg', 4.4, 1, 8],
  ['DCIM/Camera/.trashed-1900000000-IMG_2230.jpg', 4.4, 0.5, 8],
];

const DAY_MS = 24 * 60 * 60 * 1000;

const SHOPPING_LIST = 'Shopping\n\n- Bread\n- Tomatoes\n- Olive oil\n- Café molido\n';

/** The clip is a pan across one of the drawn landscapes. */
function startOf(path: string): string | Buffer {
  if (path.includes('.pdf')) return `%PDF-1.7 ${path}`;
  if (path.endsWith('.mp4')) return readFileSync(join(__dirname, 'clip.mp4'));
  return path.endsWith('.wav') ? tone(4) : path;
}

/** Null for a file that is no ZIP. */
function entriesOf(path: string): string[] | null {
  if (path.endsWith('driver.zip')) return ['readme.txt', 'setup.exe'];
  if (path.endsWith('.zip')) return ['IMG_0311.jpg'];
  return /(?<!\.pdf)\.apk$/.test(path) ? APP_ENTRIES : null;
}

/** A nearly full phone with something for each screen. Only its media and its text have real content. */
export async function writeSamplePhone(root: string, nowMs: number): Promise<void> {
  const draw = memoize(drawLandscape);
  for (const [path, sizeMB, ageDays, picture] of FILES) {
    const state = [Math.round(sizeMB * 1e6), nowMs - ageDays * DAY_MS] as const;
    const entries = entriesOf(path);
    if (entries) writeSparseZip(join(root, path), entries, ...state);
    else
      writePhoneFile(
        join(root, path),
        picture === undefined ? startOf(path) : draw(picture),
        ...state,
      );
  }
  writeSampleClutter(root, nowMs);
  await writeSamplePhotos(root, nowMs);
  const list = Buffer.from(SHOPPING_LIST);
  writePhoneFile(join(root, 'Documents/shopping-list.txt'), list, list.length, nowMs - 2 * DAY_MS);
  backdateFolders(root);
}
