import fs from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { memoryStore } from '../../desktop/HeadlessApp';
import * as draw from '../../desktop/sample/photos/drawings';
import { resized, STEADY } from '../../desktop/sample/photos/shoot';
import { withExif } from '../../desktop/sample/photos/withExif';
import { seeded } from '../../desktop/sample/seeded';
import { findSimilar } from '../../src/hooks/similar/findSimilar';
import { retrySaving } from '../../src/hooks/saving/retrySaving';
import { settingsChanged } from '../../src/hooks/settings/settingsSlice';
import { keepFiles } from '../../src/hooks/decisions/decisionActions';
import { jobCancelled } from '../../src/hooks/work/workSlice';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import { withRealPhone } from '../support/withRealPhone';

let phone;
withRealPhone(each => (phone = each));

async function searched(pictures, services) {
  await writePictures(phone, pictures);
  return (await (await Owner.of(phone, services)).scan()).findSimilar();
}

const CAMERA = 'DCIM/Camera';
const png = drawing => sharp(drawing).png().toBuffer();
const jpeg = drawing => sharp(drawing).jpeg({ quality: 90 }).toBuffer();

const fourRetakes = () => ({
  [`${CAMERA}/1.jpg`]: shotOf(1, 0, { take: 1, isShaken: true }),
  [`${CAMERA}/2.jpg`]: shotOf(1, 4),
  [`${CAMERA}/3.jpg`]: shotOf(1, 9, { take: 3, isShaken: true }),
  [`${CAMERA}/4.jpg`]: shotOf(1, 12, { take: 4, isShaken: true }),
});

describe('smaller copies', () => {
  test('a portrait that lies on its side is kept over an upright copy, a file of yet more pixels is left out, and cut-off EXIF stops nothing', async () => {
    const portrait = await sharp(draw.drawVillage(1)).resize(900, 1200).png().toBuffer();
    const photo = await shotOf(portrait, 0, { longSide: 4000 });
    const other = await shotOf(2, 500);
    const exifBytes = other.readUInt16BE(4) + 2;
    const cutOff = Buffer.concat([other.subarray(0, 40), other.subarray(2 + exifBytes)]);
    cutOff.writeUInt16BE(36, 4);
    const enlargement = await resized(photo, 8000, 20);
    expect(enlargement.length).toBeLessThan(photo.length);
    const owner = await searched({
      [`${CAMERA}/a.jpg`]: photo,
      'Pictures/small.jpg': resized(photo, 1000, 60),
      'Download/huge.jpg': enlargement,
      [`${CAMERA}/b.jpg`]: cutOff,
    });
    expect(owner.photoGroups).toEqual([`smallerCopies: ${CAMERA}/a.jpg > Pictures/small.jpg`]);
    expect(owner.similar.comparedCount).toBe(4);
  });

  test.each([2, 3, 4, 5, 6, 7, 8])('orientation %i is turned upright', async orientation => {
    const stored = await jpeg(draw.drawVillage(3));
    const photo = withExif(stored, { takenMs: phone.nowMs, orientation, thumbnail: null });
    const owner = await searched({ 'DCIM/a.jpg': photo, 'DCIM/b.png': resized(photo, 500) });
    expect(owner.photoGroups).toEqual(['smallerCopies: DCIM/a.jpg > DCIM/b.png']);
  });

  test('without a camera’s file, neither a later enlargement nor a smaller PNG wins by its bytes', async () => {
    const [first, second] = [
      await jpeg(draw.drawVillage(4)),
      await resized(await shotOf(5, 0), 800, 85),
    ];
    const pictures = {
      'Pictures/a.jpg': await resized(first, 600, 70),
      'Pictures/a enlarged.jpg': await resized(await resized(first, 600, 70), 1800, 95),
      'Pictures/b.jpg': second,
      'Pictures/b small.png': await resized(second, 500),
    };
    expect(pictures['Pictures/b small.png'].length).toBeGreaterThan(second.length);
    expect((await searched(pictures)).photoGroups).toEqual([
      'smallerCopies: Pictures/a.jpg > Pictures/a enlarged.jpg',
      'smallerCopies: Pictures/b.jpg > Pictures/b small.png',
    ]);
  });

  test('a stale thumbnail decides nothing', async () => {
    const photo = await shotOf(6, 0);
    const paint = Buffer.from('<svg width="40" height="40"><circle cx="20" cy="20" r="20"/></svg>');
    const painted = await sharp(photo)
      .composite([{ input: paint }])
      .jpeg()
      .toBuffer();
    const thumbnail = await resized(photo, 160, 80);
    const owner = await searched({
      [`${CAMERA}/a.jpg`]: withExif(painted, { takenMs: phone.nowMs, orientation: 1, thumbnail }),
      'Download/a.jpg': resized(photo, 500, 70),
    });
    expect(owner.photoGroups).toEqual([]);
  });

  test('of identical files only the original takes part, and it is not offered while its copies are there', async () => {
    const photo = await shotOf(7, 0);
    const small = await resized(photo, 500, 60);
    const owner = await searched({
      [`${CAMERA}/a.jpg`]: photo,
      'Pictures/x.jpg': small,
      'Download/x.jpg': small,
    });
    expect(owner.photoGroups).toEqual([`smallerCopies: ${CAMERA}/a.jpg > Pictures/x.jpg`]);
    expect(owner.rows).toEqual({ 'Download/x.jpg': 'keptCopy', 'Pictures/x.jpg': 'spareCopy' });
    await owner.does(settingsChanged({ keep: 'originals' }));
    expect(owner.photoGroups).toEqual([`smallerCopies: ${CAMERA}/a.jpg > Pictures/x.jpg`]);
    owner.selectAll();
    await owner.delete();
    expect(owner.rows['Pictures/x.jpg']).toBe('smallerCopy similar');
  });
});

describe('what forms no group', () => {
  test('unrelated pictures that each go from light to dark', async () => {
    const sky = seed =>
      sharp(
        seeded(seed)
          .bytes(48)
          .map((byte, at) => 230 - Math.floor(at / 12) * 60 + (byte % 9)),
        {
          raw: { width: 4, height: 4, channels: 3 },
        },
      )
        .resize(800, 600)
        .composite([
          {
            input: Buffer.from(
              `<svg width="800" height="600"><path d="M0 600L${seed * 190} 330L800 600z" opacity="0.2"/></svg>`,
            ),
          },
        ])
        .png()
        .toBuffer();
    const pictures = {};
    for (const seed of [1, 2, 3])
      pictures[`${CAMERA}/${seed}.jpg`] = shotOf(await sky(seed), seed * 5);
    expect((await searched(pictures)).photoGroups).toEqual([]);
  });

  test('a slow pan does not chain its two ends together', async () => {
    const at = shiftX => ({ hand: { ...STEADY, zoom: 0.5, shiftX } });
    const owner = await searched({
      [`${CAMERA}/x.jpg`]: shotOf(8, 0, at(-0.12)),
      [`${CAMERA}/y.jpg`]: shotOf(8, 5, { hand: { ...at(0).hand, shake: 0.004 } }),
      [`${CAMERA}/z.jpg`]: shotOf(8, 10, at(0.12)),
    });
    expect(owner.photoGroups).toEqual([
      expect.stringMatching(/^retakes: \S+[xz]\.jpg > \S+y\.jpg$/),
    ]);
  });

  test('pages, chats, captions, night shots, logos, an edit and RAW files', async () => {
    const village = draw.drawVillage(9);
    const owner = await searched({
      ...many(
        10,
        at => `${CAMERA}/page${at}.jpg`,
        at => shotOf(draw.drawPage(at + 1), at * 4, { longSide: 1600, take: at % 2 && at }),
      ),
      ...many(
        10,
        at => `Pictures/${at % 2 ? 'Screenshots' : 'Chat'}/${at}.png`,
        at => png(draw.drawChat(at + 1, 1)),
      ),
      ...many(
        2,
        at => `Download/meme${at}.jpg`,
        at => draw.withCaption(village, at),
      ),
      ...many(
        3,
        at => `${CAMERA}/night${at}.jpg`,
        at => shotOf(draw.drawNight(at, 1 + at), 100 + at),
      ),
      ...many(
        2,
        at => `Download/logo${at}.png`,
        at => png(draw.drawLogo(at)),
      ),
      ...many(
        3,
        at => `${CAMERA}/${at}.dng`,
        at => shotOf(10, 200 + at, { take: at }),
      ),
      'Pictures/colour.jpg': jpeg(draw.drawVillage(11)),
      'Pictures/paler.jpg': sharp(draw.drawVillage(11))
        .modulate({ saturation: 0.6 })
        .jpeg()
        .toBuffer(),
    });
    expect(owner.photoGroups).toEqual([]);
    expect(owner.similar).toMatchObject({
      darkIds: [],
      comparedCount: 29,
      notCompared: { format: 3 },
    });
  });

  test('shots of one scene that are over a minute apart, by the camera’s clock', async () => {
    const owner = await searched({
      [`${CAMERA}/1.jpg`]: shotOf(12, 0),
      [`${CAMERA}/2.jpg`]: shotOf(12, 55, { take: 2, isShaken: true }),
      [`${CAMERA}/3.jpg`]: shotOf(12, 110, { take: 3, isShaken: true }),
      [`${CAMERA}/4.jpg`]: shotOf(12, 171, { take: 4, isShaken: true }),
    });
    expect(owner.photoGroups).toEqual([
      `retakes: ${CAMERA}/1.jpg > ${CAMERA}/2.jpg, ${CAMERA}/3.jpg`,
    ]);
  });
});

describe('retakes', () => {
  test('a favourite is never ticked, nothing goes without the best, and the group then forms again', async () => {
    await phone.engine.call('setFavourites', `${CAMERA}/3.jpg`);
    phone.write({ [`${CAMERA}/4.mp4`]: {} });
    const pictures = fourRetakes();
    const owner = await searched({
      ...pictures,
      'Download/1.jpg': resized(await pictures[`${CAMERA}/1.jpg`], 500, 60),
    });
    expect(owner.rows).toEqual({
      [`${CAMERA}/2.jpg`]: 'keptCopy',
      [`${CAMERA}/1.jpg`]: 'retake similar',
      [`${CAMERA}/3.jpg`]: 'retake favourite similar',
      [`${CAMERA}/4.jpg`]: 'retake inSet similar',
      'Download/1.jpg': 'retake similar',
    });
    owner.selectAll();
    expect(owner.selected).toEqual([]);
    owner.selectCautioned();
    expect(owner.selected).toEqual([`${CAMERA}/1.jpg`, `${CAMERA}/4.jpg`, 'Download/1.jpg']);
    expect(owner.selectAllInFiles()).not.toContain(`${CAMERA}/3.jpg`);

    phone.remove(`${CAMERA}/2.jpg`);
    expect(owner.openSheet().onlyCopyCount).toBe(3);
    const { handled, failed } = await owner.confirm();
    expect([handled, new Set(Object.values(failed))]).toEqual([[], new Set(['keptCopyGone'])]);
    expect(owner.photoGroups).toEqual([expect.stringMatching(/^retakes: .*1\.jpg/)]);
    expect(owner.photoGroups[0]).not.toContain('2.jpg');
    expect(owner.selected).toEqual([]);
  });

  test('a best one that was edited since protects the others too', async () => {
    const owner = await searched(fourRetakes());
    owner.tick(`${CAMERA}/1.jpg`);
    phone.edit(`${CAMERA}/2.jpg`);
    expect((await owner.delete()).failed).toEqual({ [`${CAMERA}/1.jpg`]: 'keptCopyChanged' });
  });

  test('they go to the bin and come back with no reading, and History counts them', async () => {
    const owner = await searched(fourRetakes());
    const before = owner.rows;
    owner.selectCautioned();
    const { record } = await owner.delete('bin');
    expect(record.byReason.retake.count).toBe(3);
    expect(owner.rows).toEqual({});
    await owner.restore();
    expect([owner.rows, owner.similar.bytesRead]).toEqual([before, 0]);
  });

  test('with limited access they are found, and deleted through the system’s dialog', async () => {
    await phone.setAccess({ allFiles: false });
    const owner = await searched(fourRetakes());
    owner.selectCautioned();
    await owner.delete();
    expect([phone.dialogs, phone.paths()]).toEqual([[3], [`${CAMERA}/2.jpg`]]);
  });

  test('“Keep all” holds after a restart and a rename, and saves no name', async () => {
    const saved = new Map();
    const owner = await searched(fourRetakes(), { keyValueStore: memoryStore(saved) });
    await owner.does(keepFiles(owner.items));
    await owner.does(retrySaving());
    expect(saved.get('settledPhotos')).not.toMatch(/jpg|Camera/);
    fs.renameSync(phone.locate(`${CAMERA}/1.jpg`), phone.locate(`${CAMERA}/other.jpg`));
    const later = await (await Owner.of(phone, { keyValueStore: memoryStore(saved) })).scan();
    expect([later.photoGroups.length, later.rows]).toEqual([1, {}]);
  });
});

test('only a camera’s photo with nothing in it is a dark shot', async () => {
  const owner = await searched({
    [`${CAMERA}/pocket.jpg`]: shotOf(draw.drawNight(1, 0), 0),
    [`${CAMERA}/pocket2.jpg`]: shotOf(draw.drawNight(1, 0), 3, { hasThumbnail: false }),
    [`${CAMERA}/moon.jpg`]: shotOf(draw.drawNight(1, 1), 6),
    [`${CAMERA}/dusk.jpg`]: shotOf(1, 500, { hand: { ...STEADY, exposure: -0.9 } }),
    'Pictures/black wallpaper.png': png(draw.drawNight(1, 0)),
  });
  expect(owner.rows).toEqual({
    [`${CAMERA}/pocket.jpg`]: 'darkShot personal',
    [`${CAMERA}/pocket2.jpg`]: 'darkShot personal',
  });
});

describe('damaged and huge pictures', () => {
  test('each costs only itself, and is counted with its reason', async () => {
    const photo = await shotOf(13, 0);
    const claim = await png(draw.drawLogo(1));
    for (const at of [16, 20]) claim.writeUInt32BE(60_000, at);
    claim.writeUInt32BE(crc32(claim.subarray(12, 29)), 29);
    const vast = await sharp(draw.drawVillage(14))
      .resize(16_320, 12_240, { kernel: 'linear' })
      .jpeg({ quality: 50, optimiseCoding: false })
      .toBuffer();
    const owner = await searched({
      [`${CAMERA}/a.HEIC`]: photo,
      'Download/a.jpg': resized(photo, 500, 60),
      [`${CAMERA}/vast.jpg`]: vast,
      'Download/vast.jpg': resized(await png(draw.drawVillage(14)), 900, 70),
      'Pictures/claim.png': claim,
      'Pictures/empty.jpg': Buffer.alloc(0),
      'Pictures/text.jpg': Buffer.from('no picture'),
      [`${CAMERA}/cut.jpg`]: (await shotOf(13, 2, { take: 1 })).subarray(0, -5000),
    });
    expect(owner.photoGroups).toEqual([
      `smallerCopies: ${CAMERA}/a.HEIC > Download/a.jpg`,
      `smallerCopies: ${CAMERA}/vast.jpg > Download/vast.jpg`,
    ]);
    // An empty file is no picture, and takes no part.
    expect(owner.similar.notCompared).toEqual({ tooLarge: 1, damaged: 1, format: 1, tooMany: 0 });
  });

  test('whatever EXIF holds, the picture behind it is still compared', async () => {
    const { between } = seeded(20270105);
    const body = await sharp(draw.drawVillage(15)).resize(160, 120).jpeg().toBuffer();
    const sound = withExif(body, {
      takenMs: phone.nowMs,
      orientation: 6,
      thumbnail: await resized(body, 32, 50),
    });
    const exifEnd = 4 + sound.readUInt16BE(4);
    const mutated = () => {
      const bytes = Buffer.from(sound);
      for (let count = between(1, 9); count > 0; count--)
        bytes[between(12, between(0, 4) ? 120 : exifEnd)] = [0, 255, 128, between(0, 256)][
          between(0, 4)
        ];
      if (between(0, 4) > 0) return bytes;
      const end = between(12, exifEnd);
      bytes.writeUInt16BE(end - 4, 4);
      return Buffer.concat([bytes.subarray(0, end), bytes.subarray(exifEnd)]);
    };
    // A byte more for each keeps them from being identical.
    const owner = await searched(
      many(
        1500,
        at => `DCIM/${at}.jpg`,
        at => Buffer.concat([mutated(), Buffer.alloc(at)]),
      ),
    );
    expect(owner.similar.comparedCount).toBe(1500);
  });
});

describe('the job', () => {
  const remembering = () => phone.restartEngine([`-Dstate=${join(phone.home, 'state')}`]);

  test('it waits for a tap once, follows each scan after that, and reads only what is new, also after a restart', async () => {
    remembering();
    const saved = new Map();
    await writePictures(phone, fourRetakes());
    const owner = await (await Owner.of(phone, { keyValueStore: memoryStore(saved) })).scan();
    expect(owner.similar).toBeNull();
    await owner.findSimilar();
    await owner.does(retrySaving());

    remembering();
    const later = await (await Owner.of(phone, { keyValueStore: memoryStore(saved) })).scan();
    expect([later.photoGroups, later.similar.bytesRead]).toEqual([owner.photoGroups, 0]);
    const lone = await shotOf(2, 30, { longSide: 2400 });
    await writePictures(phone, { [`${CAMERA}/5.jpg`]: lone });
    await later.scan();
    expect(later.similar.comparedCount).toBe(5);
    expect(later.similar.bytesRead).toBeLessThan(Math.min(128_000, lone.length / 4));
  });

  test('a damaged memory only costs time', async () => {
    remembering();
    const owner = await searched(fourRetakes());
    const path = join(phone.home, 'state/photos-1.bin');
    fs.writeFileSync(path, fs.readFileSync(path).fill(0x7f, 8, 12));
    remembering();
    expect((await searched({})).photoGroups).toEqual(owner.photoGroups);
  });

  test('Stop and an operation each pause it, and it goes on where it was', async () => {
    const photo = await shotOf(3, 0, { longSide: 4000, hasThumbnail: false });
    await writePictures(
      phone,
      many(
        60,
        at => `Pictures/${at}.jpg`,
        at => Buffer.concat([photo, Buffer.alloc(at)]),
      ),
    );
    phone.write({ 'Download/a.part': {} });
    const owner = await (await Owner.of(phone)).scan();
    const checked = () => owner.state.work.jobs.similar.progress?.done ?? 0;
    const untilOver = count =>
      new Promise(resolve => owner.store.subscribe(() => checked() > count && resolve()));

    owner.store.dispatch(findSimilar());
    await untilOver(0);
    await owner.does(jobCancelled('similar'));
    const atStop = owner.similar.checkedCount;
    expect(atStop).toBeGreaterThan(0);
    expect(atStop).toBeLessThan(60);

    owner.store.dispatch(findSimilar());
    await untilOver(0);
    expect(checked()).toBeGreaterThanOrEqual(atStop);
    owner.tick('Download/a.part');
    expect(owner.openSheet()).toBeDefined();
    expect((await owner.confirm()).handled).toHaveLength(1);
    expect(owner.similar.checkedCount).toBe(60);
  });
});
