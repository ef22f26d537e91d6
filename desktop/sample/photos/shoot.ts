import sharp, { type Sharp } from 'sharp';
import { seeded } from '../seeded';
import { withExif } from './withExif';

/** How one shot of a scene differs from another. Lengths are shares of the picture's sides. */
export interface Hand {
  shiftX: number;
  shiftY: number;
  degrees: number;
  zoom: number;
  exposure: number;
  /** How far the middle of the scene has moved by itself. */
  subjectShift: number;
  /** The length and the direction of the smear. */
  shake: number;
  shakeDegrees: number;
}

export const STEADY: Hand = {
  shiftX: 0,
  shiftY: 0,
  degrees: 0,
  zoom: 0,
  exposure: 0,
  subjectShift: 0,
  shake: 0,
  shakeDegrees: 0,
};

/** Up to 6% of shift, 4 degrees, 6% of zoom and 20% of exposure away from a steady shot, with a subject that has moved. */
export function retakeHand(seed: number, isShaken: boolean): Hand {
  const { between } = seeded(seed);
  const upTo = (most: number): number => (between(-1000, 1001) / 1000) * most;
  return {
    shiftX: upTo(0.06),
    shiftY: upTo(0.06),
    degrees: upTo(4),
    zoom: upTo(0.06),
    exposure: upTo(0.2),
    subjectShift: upTo(0.06),
    shake: isShaken ? 0.01 + upTo(0.004) : 0,
    shakeDegrees: upTo(90),
  };
}

export interface Shot {
  takenMs: number;
  longSide: number;
  hand?: Hand;
  hasThumbnail?: boolean;
}

const MAX_SCENE_SIDE = 1200;

/** The scene reaches this much beyond a steady shot. */
const MARGIN = 1.18;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

// Jest makes each use of a global slow, and these are used for every pixel.
const { min, max, floor } = Math;

function viewThrough(scene: Buffer, width: number, height: number, hand: Hand): Uint8ClampedArray {
  const view = new Uint8ClampedArray(scene.length);
  const scale = 1 / (MARGIN * (1 + hand.zoom));
  const cos = Math.cos(radians(hand.degrees)) * scale;
  const sin = Math.sin(radians(hand.degrees)) * scale;
  const moments = hand.shake > 0 ? 9 : 1;
  const smearX = (Math.cos(radians(hand.shakeDegrees)) * hand.shake * max(width, height)) / moments;
  const smearY = (Math.sin(radians(hand.shakeDegrees)) * hand.shake * max(width, height)) / moments;
  const moved = hand.subjectShift * width;

  /** Where in the scene a point of the view is, with both counted from their middles. */
  function sceneOffset(viewX: number, viewY: number): number {
    const x = viewX * cos - viewY * sin;
    const y = viewX * sin + viewY * cos;
    const acrossSubject = (x - moved) / (0.13 * width);
    const downSubject = y / (0.2 * height);
    const isSubject = acrossSubject * acrossSubject + downSubject * downSubject < 1;
    const column = min(width - 1, max(0, (isSubject ? x - moved : x) + width / 2));
    const row = min(height - 1, max(0, y + height / 2));
    return (floor(row) * width + floor(column)) * 3;
  }

  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = (pixel % width) + (hand.shiftX - 0.5) * width;
    const y = floor(pixel / width) + (hand.shiftY - 0.5) * height;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let moment = 0; moment < moments; moment++) {
      const at = sceneOffset(x + moment * smearX, y + moment * smearY);
      red += scene[at] ?? 0;
      green += scene[at + 1] ?? 0;
      blue += scene[at + 2] ?? 0;
    }
    view[pixel * 3] = (red * (1 + hand.exposure)) / moments;
    view[pixel * 3 + 1] = (green * (1 + hand.exposure)) / moments;
    view[pixel * 3 + 2] = (blue * (1 + hand.exposure)) / moments;
  }
  return view;
}

/** Enough of it to make a photo of 12 megapixels take about 3 MB. */
function grain(seed: number): Parameters<Sharp['composite']>[0] {
  const input = Buffer.from(
    seeded(seed)
      .bytes(128 * 128 * 3)
      .map(byte => 118 + (byte % 21)),
  );
  return [{ input, raw: { width: 128, height: 128, channels: 3 }, tile: true, blend: 'overlay' }];
}

/** A camera's file of any picture: 4 by 3, with grain and EXIF. A portrait lies on its side. */
export async function shoot(picture: Buffer, shot: Shot): Promise<Buffer> {
  const { takenMs, longSide, hand = STEADY, hasThumbnail = true } = shot;
  const size = (await sharp(picture).metadata()).autoOrient;
  const isPortrait = size.height > size.width;
  const side = min(longSide, MAX_SCENE_SIDE);
  const [width, height] = isPortrait ? [side * 0.75, side] : [side, side * 0.75];
  const scene = await sharp(picture)
    .rotate()
    .resize(width, height)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const view = viewThrough(scene, width, height, hand);
  const stored = (sidePx: number): Sharp =>
    sharp(view, { raw: { width, height, channels: 3 } })
      .rotate(isPortrait ? 270 : 0)
      .resize(sidePx, sidePx * 0.75);
  return withExif(
    await stored(longSide)
      .composite(grain(takenMs))
      .jpeg({ quality: 92, optimiseCoding: false })
      .toBuffer(),
    {
      takenMs,
      orientation: isPortrait ? 6 : 1,
      thumbnail: hasThumbnail ? await stored(320).jpeg().toBuffer() : null,
    },
  );
}

/** Upright and without EXIF, as a chat app sends it. Without a quality it is a PNG. */
export function resized(photo: Buffer, longSide: number, quality?: number): Promise<Buffer> {
  const image = sharp(photo).rotate().resize(longSide, longSide, { fit: 'inside' });
  return (quality ? image.jpeg({ quality }) : image.png()).toBuffer();
}
