import moment from 'moment';

export interface ExifFacts {
  takenMs: number;
  /** From 1 to 8. */
  orientation: number;
  thumbnail: Buffer | null;
}

const [SHORT, LONG, TEXT] = [3, 4, 2];

type Entry = [tag: number, type: number, count: number, value: number];

function directory(entries: Entry[], nextAt = 0): Buffer {
  const bytes = Buffer.alloc(6 + entries.length * 12);
  bytes.writeUInt16LE(entries.length);
  entries.forEach(([tag, type, count, value], at) => {
    bytes.writeUInt16LE(tag, 2 + at * 12);
    bytes.writeUInt16LE(type, 4 + at * 12);
    bytes.writeUInt32LE(count, 6 + at * 12);
    bytes.writeUInt32LE(value, 10 + at * 12);
  });
  bytes.writeUInt32LE(nextAt, bytes.length - 4);
  return bytes;
}

/** Where each part begins, from the start of the TIFF header. */
const AT = { shot: 38, time: 56, thumbnailFacts: 76, thumbnail: 106 };

/** The JPEG with the EXIF segment that a camera would write. No image library writes one with a thumbnail. */
export function withExif(jpeg: Buffer, { takenMs, orientation, thumbnail }: ExifFacts): Buffer {
  const main: Entry[] = [
    [0x0112, SHORT, 1, orientation],
    [0x8769, LONG, 1, AT.shot],
  ];
  const ofThumbnail: Entry[] = [
    [0x0201, LONG, 1, AT.thumbnail],
    [0x0202, LONG, 1, thumbnail?.length ?? 0],
  ];
  const segment = Buffer.concat([
    Buffer.from('\xff\xe1\0\0Exif\0\0II*\0\x08\0\0\0', 'latin1'),
    directory(main, thumbnail ? AT.thumbnailFacts : 0),
    directory([[0x9003, TEXT, 20, AT.time]]),
    Buffer.from(`${moment(takenMs).locale('en').format('YYYY:MM:DD HH:mm:ss')}\0`),
    ...(thumbnail ? [directory(ofThumbnail), thumbnail] : []),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}
