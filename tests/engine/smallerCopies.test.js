import times from 'lodash/times';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawVillage } from '../../desktop/sample/photos/drawings';
import { resized } from '../../desktop/sample/photos/shoot';
import { withExif } from '../../desktop/sample/photos/withExif';
import { seeded } from '../../desktop/sample/seeded';
import { drawPaper } from '../support/drawPaper';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import * as files from '../support/pictureFiles';
import { withRealPhone } from '../support/withRealPhone';

let phone;
withRealPhone(each => (phone = each));

async function searched(pictures) {
  await writePictures(phone, pictures);
  return (await (await Owner.of(phone)).scan()).findSimilar();
}

const CAMERA = 'DCIM/Camera';
const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images';
const village = (seed, width) => sharp(drawVillage(seed)).resize(width);
const jpeg = (image, quality = 85) => image.jpeg({ quality }).toBuffer();

describe('print', () => {
  const invoice = total =>
    sharp(drawPaper([...times(20, row => `${1000 + row * 37} 2026 0502 ${row} 4711 0815`), total]));

  test('two invoices that differ in one digit are no copies, wherever they lie and whatever their sizes', async () => {
    const owner = await searched({
      'Documents/a.png': invoice('136 50').png().toBuffer(),
      'Documents/b.png': invoice('186 50').png().toBuffer(),
      [`${CHAT}/c.jpg`]: jpeg(invoice('196 50')),
      'Download/d.jpg': jpeg(invoice('138 50').resize(700)),
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 4]);
  });

  test('white scans with one line each are neither copies nor retakes', async () => {
    const scan = at => drawPaper([`2026 0502 4711 0815 2233 9876 5400 1200 ${at} 3344 5566 7788`]);
    const owner = await searched({
      ...many(
        10,
        at => `${CAMERA}/${at}.jpg`,
        async at =>
          withExif(await jpeg(sharp(scan(at))), {
            takenMs: phone.nowMs + at * 20_000,
            orientation: 1,
            thumbnail: null,
          }),
      ),
      ...many(
        10,
        at => `${CHAT}/${at}.jpg`,
        at => jpeg(sharp(scan(at)).resize(at % 2 ? 900 : 1240), 70),
      ),
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 20]);
  });
});

describe('more pixels', () => {
  test.each([
    ['older', 20],
    ['newer', 5],
  ])(
    'a full-size photo without EXIF never gives way to a preview of more bytes when it is %s',
    async (_, ageDays) => {
      const drawn = sharp(drawVillage(1), { density: 240 });
      const [sharpOne, softOne] = [await jpeg(drawn, 60), await jpeg(village(2, 4000), 60)];
      const previews = {
        'Download/sharp.png': await resized(sharpOne, 2048),
        'Download/soft.png': await resized(softOne, 2048),
      };
      expect(previews['Download/sharp.png'].length).toBeGreaterThan(sharpOne.length);
      expect(previews['Download/soft.png'].length).toBeGreaterThan(softOne.length);
      const full = { 'Pictures/Wedding/sharp.jpg': sharpOne, 'Pictures/Wedding/soft.jpg': softOne };
      await writePictures(phone, full, ageDays);
      const { photoGroups } = await searched(previews);
      expect(photoGroups).toContain(
        'smallerCopies: Pictures/Wedding/sharp.jpg > Download/sharp.png',
      );
      expect(photoGroups.filter(group => />.*Wedding/.test(group))).toEqual([]);
    },
  );

  test('a photo that is sharp in one corner only is no enlargement', async () => {
    const corner = await village(3, 500).png().toBuffer();
    const photo = await jpeg(
      village(4, 2400).composite([{ input: corner, gravity: 'southeast' }]),
      92,
    );
    const owner = await searched({
      'Download/small.jpg': resized(photo, 500, 80),
      'Pictures/full.jpg': photo,
    });
    expect(owner.photoGroups).toEqual(['smallerCopies: Pictures/full.jpg > Download/small.jpg']);
  });

  test('a larger file that shows no more, and is older than its source, forms no group', async () => {
    const small = await jpeg(village(5, 500));
    const owner = await searched({
      'Pictures/large.jpg': resized(small, 1500, 92),
      'Pictures/small.jpg': small,
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 2]);
  });

  test('a camera’s file never gives way to a larger one that was saved later with its EXIF', async () => {
    const photo = await shotOf(6, 0);
    await writePictures(phone, { [`${CAMERA}/a.jpg`]: photo }, 11);
    const owner = await searched({
      'Pictures/a.jpg': jpeg(sharp(photo).resize(900).sharpen().keepExif(), 95),
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 2]);
  });
});

describe('what a file holds besides its picture', () => {
  const small = (seed, exif) => (exif ? village(seed, 500).withExif(exif) : village(seed, 500));
  const smallJpeg = change => async seed => change(await jpeg(small(seed)));
  const smallPng = change => async seed => change(await small(seed).png().toBuffer());

  /** Each small picture lies beside a larger one of the same scene. Returns the names of those that are offered. */
  async function offeredAmong(smallOnes, exifOfLarge) {
    const pictures = {};
    Object.entries(smallOnes).forEach(([name, make], at) => {
      const large = village(20 + at, 1000);
      pictures[`${CAMERA}/${at}.jpg`] = jpeg(exifOfLarge ? large.withExif(exifOfLarge) : large);
      pictures[`Pictures/${name}.jpg`] = make(20 + at);
    });
    const owner = await searched(pictures);
    expect(owner.similar.comparedCount).toBe(Object.keys(pictures).length);
    return owner.photoGroups.map(group => group.replace(/.*> Pictures\/|\.jpg$/g, '')).sort();
  }

  test('a JPEG with a clip, a gain map, depth, a location or a time that the other lacks is never offered', async () => {
    const noise = seeded(2).bytes(3000).toString('latin1');
    const offered = await offeredAmong({
      plain: smallJpeg(bytes => bytes),
      padded: smallJpeg(bytes => Buffer.concat([bytes, Buffer.alloc(200_000)])),
      signed: smallJpeg(bytes => files.withXmp(bytes, 'xmp:CreatorTool="A chat app"')),
      clip: smallJpeg(files.withClip),
      'clip behind padding': smallJpeg(bytes =>
        files.withClip(Buffer.concat([bytes, Buffer.alloc(200_000)])),
      ),
      'gain map': smallJpeg(files.withGainMap),
      'further picture': smallJpeg(bytes => files.withSegment(bytes, 0xe2, 'MPF\0II*\0')),
      'depth in XMP': smallJpeg(bytes => files.withXmp(bytes, 'GDepth:Data="AAAA"')),
      'maker’s segment': smallJpeg(bytes => files.withSegment(bytes, 0xe7, noise)),
      'maker’s trailer': smallJpeg(bytes => Buffer.concat([bytes, Buffer.from(noise, 'latin1')])),
      location: seed => jpeg(small(seed, files.locatedAt(30))),
      'blanked location': seed => jpeg(small(seed, files.locatedAt(0))),
      'location in XMP': smallJpeg(bytes => files.withXmp(bytes, 'exif:GPSLatitude="51,30N"')),
      time: seed => jpeg(small(seed, files.takenAt('12:00:00'))),
      'time in XMP': smallJpeg(bytes => files.withXmp(bytes, 'xmp:CreateDate="2026-05-02"')),
      'time in IPTC': smallJpeg(bytes =>
        files.withSegment(
          bytes,
          0xed,
          'Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x0d\x1c\x02\x37\0\x0820260502',
        ),
      ),
    });
    expect(offered).toEqual(['padded', 'plain', 'signed']);
  });

  test('nor is a PNG with any of them, whatever its name', async () => {
    const note = attributes => `XML:com.adobe.xmp\0\0\0\0\0${files.xmp(attributes)}`;
    const offered = await offeredAmong({
      plain: smallPng(bytes => bytes),
      signed: smallPng(bytes => files.withChunk(bytes, 'iTXt', note('xmp:CreatorTool="An app"'))),
      location: seed => small(seed, files.locatedAt(30)).png().toBuffer(),
      time: seed => small(seed, files.takenAt('12:00:00')).png().toBuffer(),
      'location in XMP': smallPng(bytes =>
        files.withChunk(bytes, 'iTXt', note('exif:GPSLatitude="51,30N"')),
      ),
      'compressed note': smallPng(bytes =>
        files.withChunk(bytes, 'zTXt', 'Comment\0\0x\x9c\x03\0\0\0\0\x01'),
      ),
      animation: smallPng(bytes => files.withChunk(bytes, 'acTL', '\0\0\0\x02\0\0\0\0')),
      clip: smallPng(files.withClip),
    });
    expect(offered).toEqual(['plain', 'signed']);
  });

  test('a time and a location may go only if the one that stays has the same', async () => {
    const exif = { ...files.takenAt('12:00:00'), ...files.locatedAt(30) };
    const smallOnes = {
      same: seed => jpeg(small(seed, exif)),
      'same in a PNG': seed => small(seed, exif).png().toBuffer(),
      'other location': seed => jpeg(small(seed, { ...exif, ...files.locatedAt(31) })),
      'other time': seed => jpeg(small(seed, { ...exif, ...files.takenAt('15:00:00') })),
    };
    expect(await offeredAmong(smallOnes, exif)).toEqual(['same', 'same in a PNG']);
  });

  test('a motion photo in an album is no copy and no retake of its still, and its own copies are found', async () => {
    const still = await shotOf(7, 0);
    const owner = await searched({
      [`${CAMERA}/still.jpg`]: still,
      'Pictures/Album/motion.jpg': files.withClip(still),
      [`${CAMERA}/other.jpg`]: shotOf(8, 900).then(files.withClip),
      'Download/other.jpg': resized(await shotOf(8, 900), 500, 70),
    });
    expect(owner.photoGroups).toEqual([`smallerCopies: ${CAMERA}/other.jpg > Download/other.jpg`]);
  });

  test('only a copy that has nothing more goes along with the retakes of its photo', async () => {
    const shaken = await shotOf(9, 4, { take: 1, isShaken: true });
    await writePictures(
      phone,
      { [`${CAMERA}/1.jpg`]: shotOf(9, 0), [`${CAMERA}/2.jpg`]: shaken },
      11,
    );
    const owner = await searched({
      'Download/plain.jpg': resized(shaken, 500, 70),
      'Download/clip.jpg': jpeg(sharp(shaken).resize(600).keepExif()).then(files.withClip),
    });
    expect(owner.photoGroups).toEqual([
      `retakes: ${CAMERA}/1.jpg > ${CAMERA}/2.jpg, Download/plain.jpg`,
    ]);
  });

  test('a copy of a copy is not listed under a photo that lacks what it has', async () => {
    const located = width => jpeg(village(10, width).withExif(files.locatedAt(30)));
    const owner = await searched({
      'Pictures/large.jpg': jpeg(village(10, 1200)),
      'Pictures/middle.jpg': located(800),
      'Pictures/small.jpg': located(500),
      'Pictures/tiny.jpg': jpeg(village(10, 400)),
    });
    expect(owner.photoGroups).toEqual([
      'smallerCopies: Pictures/large.jpg > Pictures/tiny.jpg',
      'smallerCopies: Pictures/middle.jpg > Pictures/small.jpg',
    ]);
  });
});

describe('pictures of one size', () => {
  const remembering = () => phone.restartEngine([`-Dstate=${join(phone.home, 'state')}`]);

  test('only one in a chat app’s folder is offered, and the verdict follows a move in and out', async () => {
    remembering();
    const owner = await searched({
      'Pictures/a.jpg': jpeg(village(11, 800), 92),
      'Download/b.jpg': jpeg(village(11, 800), 60),
    });
    expect(owner.photoGroups).toEqual([]);
    phone.write({ 'Telegram/Telegram Images/note.txt': {} });
    await owner.scan();
    await owner.move(['Download/b.jpg'], 'Telegram/Telegram Images/');
    expect(owner.photoGroups).toEqual([
      'smallerCopies: Pictures/a.jpg > Telegram/Telegram Images/b.jpg',
    ]);
    await owner.move(['Telegram/Telegram Images/b.jpg'], 'Download/');
    expect(owner.photoGroups).toEqual([]);
    remembering();
    const later = await searched({});
    expect([later.photoGroups, later.similar.bytesRead]).toEqual([[], 0]);
  });

  test('a chat’s picture stays when the other is the one that was compressed more', async () => {
    const owner = await searched({
      [`${CHAT}/a.jpg`]: jpeg(village(12, 800), 92),
      'Pictures/b.jpg': jpeg(village(12, 800), 60),
    });
    expect([owner.photoGroups, owner.similar.comparedCount]).toEqual([[], 2]);
  });

  test('of 500 chat images with the same pixels, all but one are in the group, also after a restart', async () => {
    remembering();
    const picture = await jpeg(village(13, 320));
    const owner = await searched(
      many(
        500,
        at => `${CHAT}/${at}.jpg`,
        at => files.withSegment(picture, 0xfe, 'x'.repeat(1 + ((at * 7) % 500))),
      ),
    );
    expect(owner.similar.groups.map(({ kind, otherIds }) => [kind, otherIds.length])).toEqual([
      ['smallerCopies', 499],
    ]);
    remembering();
    const later = await searched({});
    expect([later.photoGroups, later.similar.bytesRead]).toEqual([owner.photoGroups, 0]);
  });
});

describe('decoding', () => {
  test('damage to the structure of a JPEG, a PNG, a WebP or an AVIF ends no search', async () => {
    const { between } = seeded(20270106);
    const exif = { ...files.takenAt('12:00:00'), ...files.locatedAt(30) };
    const sound = await Promise.all(
      ['jpeg', 'png', 'webp', 'avif'].map(format =>
        village(19, 16).withExif(exif).toFormat(format).toBuffer(),
      ),
    );
    const damaged = at => {
      const bytes = Buffer.from(sound[at % sound.length]);
      for (let count = between(1, 6); count > 0; count--)
        bytes[between(2, Math.min(bytes.length, 400))] = [0, 255, 128, between(0, 256)][
          between(0, 4)
        ];
      // Each gets another length, so that no two are identical.
      return Buffer.concat([between(0, 4) ? bytes : bytes.subarray(0, between(4, 400))], 2000 + at);
    };
    const owner = await searched(many(800, at => `Pictures/${at}.jpg`, damaged));
    expect(owner.similar.checkedCount).toBe(800);
  });

  test('a progressive JPEG that claims a vast size is too large, and as a thumbnail it is passed over', async () => {
    const claim = await files.claimingSide(drawVillage(14), 15_000);
    const photo = await jpeg(village(15, 800));
    const exif = { takenMs: phone.nowMs, orientation: 1 };
    const owner = await searched({
      'Pictures/claim.jpg': claim,
      'Pictures/claim behind stray bytes.jpg': files.withSegment(claim, 0xfe, 'ab').fill(2, 5, 6),
      'Pictures/claim with a thumbnail.jpg': withExif(claim, {
        ...exif,
        thumbnail: await resized(photo, 160, 70),
      }),
      [`${CAMERA}/a.jpg`]: withExif(photo, { ...exif, thumbnail: claim }),
      'Download/a.jpg': village(15, 500).jpeg({ progressive: true }).toBuffer(),
    });
    expect(owner.similar.notCompared).toEqual({ tooLarge: 3, format: 0, tooMany: 0 });
    expect(owner.photoGroups).toEqual([`smallerCopies: ${CAMERA}/a.jpg > Download/a.jpg`]);
  });

  test('a JPEG is compared whether its colour profile is sRGB or one that does not fit it', async () => {
    const unfit = await jpeg(village(17, 1000).withIccProfile('srgb'));
    unfit.write('Lab ', unfit.indexOf('RGB XYZ '));
    const owner = await searched({
      'Pictures/a.jpg': jpeg(village(16, 1000).withIccProfile('srgb')),
      'Download/a.jpg': jpeg(village(16, 500).withIccProfile('srgb')),
      'Pictures/b.jpg': unfit,
      'Download/b.jpg': jpeg(village(17, 500)),
    });
    expect(owner.photoGroups).toEqual([
      'smallerCopies: Pictures/a.jpg > Download/a.jpg',
      'smallerCopies: Pictures/b.jpg > Download/b.jpg',
    ]);
  });

  test.each([3, 6])(
    'a thumbnail is turned by its photo’s orientation %i, and spares reading the photo',
    async orientation => {
      const stored = await jpeg(village(18, 2400), 95);
      const photo = withExif(stored, {
        takenMs: phone.nowMs,
        orientation,
        thumbnail: await resized(stored, 160, 80),
      });
      const owner = await searched({ [`${CAMERA}/a.jpg`]: photo });
      expect(owner.similar.bytesRead).toBeLessThan(photo.length / 10);
      await writePictures(phone, { 'Download/a.jpg': resized(photo, 600, 70) });
      await owner.scan();
      expect(owner.photoGroups).toEqual([`smallerCopies: ${CAMERA}/a.jpg > Download/a.jpg`]);
    },
  );
});
