import { join } from 'node:path';
import { DAY_MS } from '../../src/hooks/fileIndex/rules/dates';
import { drawNight, drawVillage } from './photos/drawings';
import { resized, retakeHand, shoot, STEADY } from './photos/shoot';
import { writeSparseFile } from './writeSparseFile';

/** Each shot after the first is a retake, and true marks a shaken one. */
const SERIES: [firstNumber: number, ageDays: number, retakes: boolean[]][] = [
  [2161, 9, [true, false, true]],
  [2170, 8.99, [true]],
  [2090, 21, [false, true]],
  [2075, 27, []],
];

const LONG_SIDE = 1200;

/** Retakes, a smaller copy and a dark shot. Padding gives each the size of a real photo. */
export async function writeSamplePhotos(root: string, nowMs: number): Promise<void> {
  const write = (path: string, photo: Buffer, sizeBytes: number, atMs: number): void =>
    writeSparseFile(join(root, path), photo, sizeBytes, atMs);
  const shots = SERIES.flatMap(([first, ageDays, retakes]) =>
    [false, ...retakes].map(async (isShaken, nth) => {
      const takenMs = nowMs - ageDays * DAY_MS + nth * 3000;
      const hand = nth === 0 ? STEADY : retakeHand(first + nth, isShaken);
      const photo = await shoot(drawVillage(first), { takenMs, longSide: LONG_SIDE, hand });
      write(`DCIM/Camera/IMG_${first + nth}.jpg`, photo, 3_600_000 + photo.length, takenMs);
      if (retakes.length > 0) return;
      write('Download/village.jpg', await resized(photo, 800, 60), 400_000, takenMs + DAY_MS);
    }),
  );
  const takenMs = nowMs - 11 * DAY_MS;
  const dark = await shoot(drawNight(0, 0), { takenMs, longSide: LONG_SIDE });
  write('DCIM/Camera/IMG_2134.jpg', dark, 1_900_000, takenMs);
  await Promise.all(shots);
}
