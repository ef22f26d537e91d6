import { drawVillage } from '../../desktop/sample/photos/drawings';
import { retakeHand, shoot, STEADY } from '../../desktop/sample/photos/shoot';

const NOON_MS = Date.UTC(2026, 4, 2, 12);

/** A camera's photo of a drawn scene, `seconds` after noon. Each `take` after the first is held a little differently. */
export function shotOf(scene, seconds, { take = 0, isShaken = false, ...more } = {}) {
  return shoot(typeof scene === 'number' ? drawVillage(scene) : scene, {
    takenMs: NOON_MS + seconds * 1000,
    longSide: 800,
    hand: take === 0 ? STEADY : retakeHand(take, isShaken),
    ...more,
  });
}

/** Writes pictures, or promises of them, by their paths. Each file is a second newer than the one before. */
export async function writePictures(phone, pictures, ageDays = 10) {
  for (const [at, [path, picture]] of Object.entries(pictures).entries()) {
    const content = await picture;
    phone.write({ [path]: { content, sizeBytes: content.length, ageDays: ageDays - at / 86_400 } });
  }
}
