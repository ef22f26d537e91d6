import sharp from 'sharp';
import { drawVillage } from '../../desktop/sample/photos/drawings';
import { seeded } from '../../desktop/sample/seeded';
import { Owner } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import { withRealPhone } from '../support/withRealPhone';

let phone;
withRealPhone(each => (phone = each));

async function searched(pictures) {
  await writePictures(phone, pictures);
  return (await (await Owner.of(phone)).scan()).findSimilar();
}

const CAMERA = 'DCIM/Camera';
const CHAT = 'WhatsApp/Media/WhatsApp Images';

/** Hours before the age that files have by default. */
const EARLIER_DAYS = 10.2;

/** Each takes a photo of 800 by 600 pixels. */
const EDITS = {
  brighter: photo => sharp(photo).linear(1.04),
  'blurred in one spot': async photo => {
    const spot = { left: 340, top: 440, width: 120, height: 120 };
    const input = await sharp(photo).extract(spot).blur(4).toBuffer();
    return sharp(photo).composite([{ input, left: spot.left, top: spot.top }]);
  },
  cropped: photo => sharp(photo).extract({ left: 40, top: 30, width: 720, height: 540 }),
  straightened: async photo =>
    sharp(await sharp(photo).rotate(2).keepExif().toBuffer())
      .extract({ left: 30, top: 28, width: 760, height: 570 })
      .resize(800, 600),
};

const edited = async (photo, name) => (await EDITS[name](photo)).keepExif().jpeg().toBuffer();

describe('an edit that keeps the camera’s time', () => {
  test.each(Object.keys(EDITS))('is no copy and no retake when it is %s', async name => {
    const photos = await Promise.all([1, 2, 3].map(scene => shotOf(scene, scene * 900)));
    const edits = await Promise.all(photos.map(photo => edited(photo, name)));
    const originals = Object.fromEntries(photos.map((photo, at) => [`${CAMERA}/${at}.jpg`, photo]));
    await writePictures(phone, originals, EARLIER_DAYS);
    const owner = await searched({
      [`${CAMERA}/0~2.jpg`]: edits[0],
      [`${CHAT}/1.jpg`]: edits[1],
      'Pictures/2 smaller.jpg': sharp(edits[2]).resize(600).keepExif().toBuffer(),
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 6]);
  });

  test('is no retake of the next shot either', async () => {
    const photo = await shotOf(4, 0);
    const next = shotOf(4, 3, { take: 1, isShaken: true });
    await writePictures(
      phone,
      { [`${CAMERA}/1.jpg`]: photo, [`${CAMERA}/2.jpg`]: next },
      EARLIER_DAYS,
    );
    const owner = await searched({
      [`${CAMERA}/1~2.jpg`]: edited(photo, 'brighter'),
      [`${CAMERA}/1~3.jpg`]: edited(photo, 'cropped'),
    });
    expect(owner.photoGroups).toEqual([`retakes: ${CAMERA}/1.jpg > ${CAMERA}/2.jpg`]);
  });

  test('is not taken for the shot when the shot was written again after it', async () => {
    const photo = await shotOf(4, 0);
    await writePictures(
      phone,
      { [`${CAMERA}/2.jpg`]: shotOf(4, 3, { take: 1, isShaken: true }) },
      11,
    );
    await writePictures(phone, { [`${CAMERA}/1~2.jpg`]: edited(photo, 'brighter') }, EARLIER_DAYS);
    const owner = await searched({ 'Download/1.jpg': photo });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 3]);
  });

  test('is known also when it has dropped the fraction of the second', async () => {
    const photo = await shotOf(5, 0);
    const taken = { DateTimeOriginal: '2026:05:02 12:00:00' };
    const original = sharp(photo).withExif({ IFD2: { ...taken, SubSecTimeOriginal: '175' } });
    await writePictures(phone, { [`${CAMERA}/1.jpg`]: original.toBuffer() }, EARLIER_DAYS);
    const owner = await searched({
      [`${CAMERA}/1~2.jpg`]: EDITS.brighter(photo).withExif({ IFD2: taken }).toBuffer(),
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 2]);
  });
});

test('an edit that has lost the camera’s time is no retake, however soon it was saved', async () => {
  const photo = await shotOf(6, 0, { takenMs: phone.nowMs - 10 * 86_400_000 });
  const owner = await searched({
    [`${CAMERA}/1.jpg`]: photo,
    [`${CAMERA}/1~2.jpg`]: (await EDITS.straightened(photo)).toBuffer(),
  });
  expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 2]);
});

test('a faint pattern that was blurred away makes an edit, in the smaller file or in the larger', async () => {
  const cells = seeded(1)
    .bytes(400)
    .map(byte => 112 + (byte % 32));
  const pattern = await sharp(cells, { raw: { width: 20, height: 20, channels: 1 } })
    .resize(80, 80, { kernel: 'nearest' })
    .png()
    .toBuffer();
  const blurred = await sharp(pattern).blur(4).toBuffer();
  const showing = async (scene, input, width) =>
    sharp(await sharp(drawVillage(scene)).composite([{ input }]).toBuffer())
      .resize(width)
      .jpeg()
      .toBuffer();
  const owner = await searched({
    'Pictures/a.jpg': showing(1, pattern, 1200),
    'Download/a.jpg': showing(1, blurred, 800),
    'Pictures/b.jpg': showing(2, blurred, 1200),
    'Download/b.jpg': showing(2, pattern, 800),
    'Pictures/c.jpg': showing(3, pattern, 1200),
    'Download/c.jpg': showing(3, pattern, 800),
  });
  expect(owner.photoGroups).toEqual(['smallerCopies: Pictures/c.jpg > Download/c.jpg']);
});

test('two files of one camera time that were written together are two shots', async () => {
  const owner = await searched({
    [`${CAMERA}/1.jpg`]: shotOf(7, 0),
    [`${CAMERA}/2.jpg`]: shotOf(7, 0, { take: 1, isShaken: true }),
  });
  expect(owner.photoGroups).toEqual([`retakes: ${CAMERA}/1.jpg > ${CAMERA}/2.jpg`]);
});

describe('files that differ only by a camera’s marks', () => {
  const [COVER, ORIGINAL] = ['PORTRAIT-01.COVER.jpg', 'PORTRAIT-02.ORIGINAL.jpg'];

  test('are no retakes and no copies of each other, until one is renamed alone', async () => {
    const photo = await shotOf(9, 900);
    const owner = await searched({
      [`${CAMERA}/a.${COVER}`]: shotOf(8, 0),
      [`${CAMERA}/a.${ORIGINAL}`]: shotOf(8, 0, { take: 1, isShaken: true }),
      [`${CAMERA}/b.LONG_EXPOSURE-01.COVER.jpg`]: sharp(photo).resize(500).toBuffer(),
      [`${CAMERA}/b.LONG_EXPOSURE-02.ORIGINAL.jpg`]: photo,
    });
    expect(owner.photoGroups).toEqual([]);
    await owner.rename(`${CAMERA}/a.${ORIGINAL}`, 'c.jpg', false);
    expect(owner.photoGroups).toEqual([`retakes: ${CAMERA}/a.${COVER} > ${CAMERA}/c.jpg`]);
  });

  test('take part in a series with one file, which is part of a set', async () => {
    phone.write({ [`${CAMERA}/c.RAW-02.ORIGINAL.dng`]: {} });
    const owner = await searched({
      [`${CAMERA}/a.jpg`]: shotOf(1, 0),
      [`${CAMERA}/b.${COVER}`]: shotOf(1, 4, { take: 1, isShaken: true }),
      [`${CAMERA}/b.${ORIGINAL}`]: shotOf(1, 4, { take: 1 }),
      [`${CAMERA}/c.RAW-01.MP.COVER.jpg`]: shotOf(1, 8, { take: 3, isShaken: true }),
      [`${CAMERA}/d.RAW-01.COVER.jpg`]: shotOf(1, 12, { take: 4, isShaken: true }),
    });
    expect(owner.rows).toEqual({
      [`${CAMERA}/a.jpg`]: 'keptCopy',
      [`${CAMERA}/b.${COVER}`]: 'retake inSet similar',
      [`${CAMERA}/c.RAW-01.MP.COVER.jpg`]: 'retake inSet similar',
      [`${CAMERA}/d.RAW-01.COVER.jpg`]: 'retake similar',
    });
  });

  test('are companions among identical files too, and other numbered names are not', async () => {
    const copy = (content, ageDays) => ({ content, ageDays });
    phone.write({
      [`Download/a.${COVER}`]: copy('A', 60),
      [`Download/a.${ORIGINAL}`]: {},
      'Download/b.page-01.jpg': copy('B', 60),
      'Download/b.page-02.jpg': {},
      'Pictures/Album/a.jpg': copy('A', 5),
      'Pictures/Album/b.jpg': copy('B', 5),
    });
    const { rows } = await (await Owner.of(phone)).scan();
    expect(rows[`Download/a.${COVER}`]).toContain('inSet');
    expect(rows['Download/b.page-01.jpg']).toMatch(/^spareCopy(?!.*inSet)/);
  });
});
