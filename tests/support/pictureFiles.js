import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { seeded } from '../../desktop/sample/seeded';

// What cameras and editors put into a picture's file besides the picture.

const latin1 = text => Buffer.from(text, 'latin1');

/** A JPEG with one more segment at its start. */
export function withSegment(jpeg, marker, content) {
  const segment = Buffer.concat([Buffer.from([0xff, marker, 0, 0]), latin1(content)]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

export const xmp = attributes =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description ${attributes}/></rdf:RDF></x:xmpmeta>`;

export const withXmp = (jpeg, attributes) =>
  withSegment(jpeg, 0xe1, `http://ns.adobe.com/xap/1.0/\0${xmp(attributes)}`);

/** A PNG with one more chunk at its end. */
export function withChunk(png, type, content) {
  const chunk = Buffer.concat([Buffer.alloc(4), latin1(type), latin1(content), Buffer.alloc(4)]);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([png.subarray(0, -12), chunk, png.subarray(-12)]);
}

export const withClip = picture =>
  Buffer.concat([picture, latin1('\0\0\0\x10ftypmp42\0\0\0\0'), seeded(1).bytes(500)]);

export async function withGainMap(jpeg) {
  const gainMap = await sharp(jpeg).resize(16).greyscale().jpeg().toBuffer();
  return Buffer.concat([withXmp(jpeg, 'hdrgm:Version="1.0"'), gainMap]);
}

/** For sharp's `withExif`. */
export const takenAt = time => ({ IFD2: { DateTimeOriginal: `2026:05:02 ${time}` } });

export const locatedAt = minutesNorth => ({
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: minutesNorth === 0 ? '0/1 0/1 0/1' : `51/1 ${minutesNorth}/1 0/1`,
    GPSLongitudeRef: 'E',
    GPSLongitude: minutesNorth === 0 ? '0/1 0/1 0/1' : '7/1 5/1 0/1',
  },
});

/** A progressive JPEG whose header claims another size than its pixels have. */
export async function claimingSide(picture, sidePx) {
  const jpeg = await sharp(picture).resize(160, 160).jpeg({ progressive: true }).toBuffer();
  const frameAt = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
  for (const at of [5, 7]) jpeg.writeUInt16BE(sidePx, frameAt + at);
  return jpeg;
}
