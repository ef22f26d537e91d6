import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawVillage } from '../../desktop/sample/photos/drawings';
import { Owner } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import { locatedAt, takenAt, withClip, xmp } from '../support/pictureFiles';
import { withRealPhone } from '../support/withRealPhone';

let standIns;

// Each engine that starts from now on inherits the variable.
beforeAll(() => {
  standIns = fs.mkdtempSync(join(tmpdir(), 'cleaner-stand-ins-'));
  fs.chmodSync(standIns, 0o755);
  process.env.PHONE_LIKE_DECODER = standIns;
});

afterAll(() => {
  delete process.env.PHONE_LIKE_DECODER;
  fs.rmSync(standIns, { recursive: true });
});

describe('with a decoder that turns and scales as Android’s does', () => {
  describe('similar photos', () => {
    require('./similar.test');
  });
  describe('smaller copies', () => {
    require('./smallerCopies.test');
  });
  describe('edited photos', () => {
    require('./editedPhotos.test');
  });
});

describe('formats that only a phone decodes', () => {
  let phone;
  withRealPhone(each => (phone = each));

  async function searched(pictures) {
    await writePictures(phone, pictures);
    return (await (await Owner.of(phone)).scan()).findSimilar();
  }

  /** The file's bytes, once the decoder has its pixels. */
  async function decodable(image, change = bytes => bytes) {
    const encoded = await image.toBuffer();
    const hash = createHash('sha256').update(change(encoded)).digest('hex');
    await sharp(encoded).toFile(join(standIns, `${hash}.png`));
    return change(encoded);
  }

  const village = (seed, width) => sharp(drawVillage(seed)).resize(width);
  const avif = (image, change) => decodable(image.avif({ quality: 80, effort: 0 }), change);

  /** As Samsung's cameras write it. The box's old place is left unused, so that all offsets hold. */
  function withContentsLast(bytes) {
    const at = bytes.indexOf('meta') - 4;
    const moved = Buffer.concat([bytes, bytes.subarray(at, at + bytes.readUInt32BE(at))]);
    moved.write('free', at + 4);
    return moved;
  }

  test('a WebP is offered only if it has no location, time or clip that the other lacks', async () => {
    const small = seed => village(seed, 500).webp({ quality: 90 });
    const smallOnes = {
      plain: decodable(small(0)),
      location: decodable(small(1).withExif(locatedAt(30))),
      time: decodable(small(2).withExif(takenAt('12:00:00'))),
      xmp: decodable(
        small(3).withXmp(
          xmp('xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="51,30N"'),
        ),
      ),
      clip: decodable(small(4), withClip),
    };
    const pictures = Object.entries(smallOnes).flatMap(([name, picture], seed) => [
      [`Pictures/${name}.jpg`, village(seed, 1000).jpeg().toBuffer()],
      [`Download/${name}.webp`, picture],
    ]);
    const owner = await searched(Object.fromEntries(pictures));
    expect(owner.similar.comparedCount).toBe(10);
    expect(owner.photoGroups).toEqual(['smallerCopies: Pictures/plain.jpg > Download/plain.webp']);
  });

  test('an AVIF is never the copy that goes, and its time and location count when it stays', async () => {
    const exif = { ...takenAt('12:00:00'), ...locatedAt(30) };
    const owner = await searched({
      'Pictures/a.avif': avif(village(5, 1000).withExif(exif)),
      'Download/a.jpg': village(5, 500).withExif(exif).jpeg().toBuffer(),
      'Pictures/b.jpg': village(6, 1000).jpeg().toBuffer(),
      'Download/b.avif': avif(village(6, 500)),
    });
    expect(owner.similar.comparedCount).toBe(4);
    expect(owner.photoGroups).toEqual(['smallerCopies: Pictures/a.avif > Download/a.jpg']);
  });

  test('AVIFs are retakes by the camera’s time, whenever they were written', async () => {
    const shot = async (seconds, more) =>
      avif(sharp(await shotOf(7, seconds, more)).keepExif(), withContentsLast);
    await writePictures(phone, { 'DCIM/1.avif': shot(0) }, 30);
    const owner = await searched({
      'DCIM/2.avif': shot(4, { take: 1, isShaken: true }),
      'DCIM/3.avif': shot(900, { take: 3, isShaken: true }),
    });
    expect(owner.photoGroups).toEqual(['retakes: DCIM/1.avif > DCIM/2.avif']);
  });
});
