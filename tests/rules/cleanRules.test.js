import { settingsChanged } from '../../src/hooks/settings/settingsSlice';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { RealPhone } from '../support/RealPhone';
import { copy } from '../support/withRealPhone';

const phone = new RealPhone();
afterAll(() => phone.close());

async function rowsOf(files, settings = {}) {
  for (const path of phone.paths()) phone.remove(path);
  phone.write(files);
  const owner = await Owner.of(phone);
  owner.store.dispatch(settingsChanged(settings));
  return (await owner.scan()).rows;
}

const LARGE = { sizeBytes: 100e6 };

test.each([
  ...['crdownload', 'PART', 'partial', 'Download', 'opdownload', '!ut', '!qB'].map(extension => [
    `Download/a.${extension}`,
    {},
    'partialDownload',
  ]),
  ['SD/DOWNLOADS/deep/a.part', {}, 'partialDownload inSet'],
  ['Download/deep/a.MKV.Part', {}, 'partialDownload'],
  ['Download/deep/set.001.part', {}, 'partialDownload inSet'],
  ['Download/a.TMP', {}, 'partialDownload unsaved'],
  ['Download/deep/a.tmp', {}, 'partialDownload inSet unsaved'],
  ['Download/deep/a.!qB', {}, 'partialDownload'],
  ['Download/deep/.pending-1-a', {}, 'partialDownload'],
  ['Documents/Download/a.part', {}, undefined],
  ['Download/.pending-1800000000-a.jpg', {}, 'partialDownload'],
  ['DCIM/.pending-1800000000-a.jpg', { ageDays: 400 }, undefined],
  ['Download/part', {}, undefined],
  ['Documents/empty.txt', { sizeBytes: 0 }, undefined],
  ['Download/empty.apk', { sizeBytes: 0, ageDays: 400 }, 'emptyDownload'],
  ['Download/a.part', { ...LARGE, ageDays: 0.9 }, 'partialDownload recent'],
  ...['apk', 'APKS', 'apkm', 'xapk'].map(extension => [
    `Download/a.${extension}`,
    { ageDays: 181 },
    'oldInstaller',
  ]),
  ['Download/a.apk', { ageDays: 179 }, undefined],
  ['Download/a.apk', LARGE, 'large personal'],
  ['Apps/a.apk', { ageDays: 181 }, 'oldInstaller backup'],
  ['Apps/a.apk', LARGE, 'large personal backup'],
  ['Download/a.iso', { sizeBytes: 99_999_999 }, undefined],
  ['Download/a.iso', { ...LARGE, ageDays: 400 }, 'largeAndOld personal'],
  ['Download/a.iso', { ...LARGE, ageDays: 0.5 }, 'large personal recent'],
  ['Download/a.MP4', LARGE, 'large personal'],
  ['Movies/a.iso', LARGE, 'large personal'],
  ['android/MEDIA/chat/a.opus', { ageDays: 400 }, 'old personal appOwned'],
  ['a.txt', { modifiedMs: 0 }, undefined],
  ['a.txt', { modifiedMs: Date.UTC(1980, 11, 31) }, undefined],
  ['a.txt', { modifiedMs: Date.UTC(1981, 0, 1) }, 'old personal'],
])('%s %j is listed as %s', async (path, spec, row) => {
  expect((await rowsOf({ [path]: spec }))[path]).toBe(row);
});

test('the thresholds come from the settings', async () => {
  const rows = await rowsOf(
    { a: { sizeBytes: 10e6 }, b: { ageDays: 31 }, c: {} },
    { largeFileMB: 10, oldFileDays: 30 },
  );
  expect(rows).toEqual({ a: 'large personal', b: 'old personal' });
});

test.each([
  ['the newest', { 'a.jpg': copy(9), 'b.jpg': copy(2) }, 'b.jpg'],
  ['the camera’s on a tie', { 'A/a.jpg': copy(5), 'dcim/z.CR3': copy(5) }, 'dcim/z.CR3'],
  ['the first by path on a tie', { 'b/a.avif': copy(5), 'a/z.webp': copy(5) }, 'a/z.webp'],
  [
    'the first by path in nested folders',
    { 'a/z.jpg': copy(5), 'a/b/c.jpg': copy(5) },
    'a/b/c.jpg',
  ],
  [
    'one with a date before one from the future',
    { 'a.jpg': copy(-2), 'b.heic': copy(900) },
    'b.heic',
  ],
])('the kept copy is %s', async (_, files, kept) => {
  const rows = await rowsOf(files);
  expect(Object.keys(rows)).toHaveLength(2);
  expect(rows[kept]).toBe('keptCopy');
});

test('a temporary download joins no group, and an image none with other files', async () => {
  const rows = await rowsOf({
    'a.jpg': copy(5),
    'Download/.pending-1-a.jpg': copy(2),
    'a.mp4': copy(5),
    'b.mp4': copy(5),
  });
  expect(rows).toEqual({
    'Download/.pending-1-a.jpg': 'partialDownload',
    'a.mp4': 'keptCopy',
    'b.mp4': 'spareCopy',
  });
});

test('rows are largest first, within sources that are largest first', async () => {
  const old = sizeBytes => ({ sizeBytes, ageDays: 400 });
  const rows = await rowsOf({ 'a/1': old(5), 'b/1': old(3), 'b/2': old(4), 'b/0': old(3) });
  expect(Object.keys(rows)).toEqual(['b/2', 'b/0', 'b/1', 'a/1']);
});

test('a folder of more rows than one slice sorts is still largest first', async () => {
  const files = many(
    9001,
    index => `a/${index}`,
    index => ({ sizeBytes: 1 + ((index * 7919) % 9001), ageDays: 400 }),
  );
  const sizes = Object.keys(await rowsOf(files)).map(path => files[path].sizeBytes);
  expect(sizes).toEqual(Array.from({ length: 9001 }, (_, index) => 9001 - index));
});
