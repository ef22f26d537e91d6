import { join } from 'node:path';
import memoize from 'lodash/memoize';
import { drawLandscape } from './drawLandscape';
import { writeSparseFile } from './writeSparseFile';

type SampleFile = [path: string, sizeMB: number, ageDays: number, picture?: number];

const CHAT = 'Android/media/com.example.chat/Media';

/** Files with the same picture and size are copies. */
const FILES: SampleFile[] = [
  ['Download/holiday-video.mp4.crdownload', 86.4, 12],
  ['Download/city-map.zip.part', 23.1, 40],
  ['Download/podcast-episode.mp3.part', 9.8, 0.1],
  ['Download/invoice.pdf', 0, 25],
  ['Download/transit-app-4.2.apk', 38.5, 310],
  ['Download/puzzle-game.xapk', 142, 420],
  ['Backups/notes-app.apk', 17.2, 600],
  ['Download/linux-live.iso', 720, 65],
  ['Download/tax-return.pdf', 1.3, 540],
  ['Documents/lease.pdf', 2.2, 800],
  ['Documents/shopping-list.txt', 0.001, 2],
  ['Movies/concert.mp4', 412, 95],
  ['DCIM/Camera/IMG_2041.jpg', 4.8, 60, 1],
  ['Download/IMG_2041 (1).jpg', 4.8, 3, 1],
  ['DCIM/Camera/IMG_2107.jpg', 5.6, 14, 2],
  ['Pictures/Edits/IMG_2107.jpg', 5.6, 20, 2],
  ['Pictures/Shared/lake.jpg', 5.6, 31, 2],
  ['Pictures/Wallpapers/hills.jpg', 3.1, 8, 5],
  ['Download/hills.jpg', 3.1, 45, 5],
  ['Pictures/night.jpg', 2.4, 5, 3],
  [`${CHAT}/Sent/IMG-0007.jpg`, 2.4, 33, 3],
  ['DCIM/Camera/IMG_0311.jpg', 3.9, 700, 4],
  ['DCIM/Camera/IMG_0458.jpg', 4.1, 520, 6],
  ['DCIM/Camera/IMG_0972.jpg', 3.6, 260, 7],
  ['DCIM/Camera/IMG_2230.jpg', 4.4, 1, 8],
  ['DCIM/Camera/.trashed-1900000000-IMG_2230.jpg', 4.4, 0.5, 8],
];

const DAY_MS = 24 * 60 * 60 * 1000;

/** A small phone with something for each category. Only its pictures have real content. */
export function writeSamplePhone(root: string, nowMs: number): void {
  const draw = memoize(drawLandscape);
  for (const [path, sizeMB, ageDays, picture] of FILES) {
    const start = picture === undefined ? path : draw(picture);
    writeSparseFile(join(root, path), start, Math.round(sizeMB * 1e6), nowMs - ageDays * DAY_MS);
  }
}
