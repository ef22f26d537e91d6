import { standingOf } from '../../src/hooks/fileIndex/rules/Standing';
import { listCautions } from '../../src/hooks/operations/rules/cautions';
import { DAY_MS } from '../support/fileState';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const EMPTY = { sizeBytes: 0 };
const B = { content: 'B' };

test('each folder has its standing, in any letter case and on any volume', async () => {
  const folders = {
    camera: ['DCIM/Camera', 'dcim/OpenCamera', 'DCIM/100ANDRO', 'SD/DCIM/101_PANA'],
    inbox: ['', 'SD/', 'DOWNLOADS', 'Bluetooth', 'DCIM', 'Pictures', 'Movies', 'Download/Telegram'],
    owner: ['DCIM/Camera/Raw', 'DCIM/2024 Trip', 'Download/Telegram/x', 'Documents', 'Music/a/b'],
    app: ['Telegram', 'Android/media/x', 'Music/Cache', 'DCIM/Camera/tmp/x', 'Pictures/Secret/x'],
  };
  const paths = Object.values(folders).flatMap(each => each.map(path => `${path}/a`));
  const pathIn = folder => `${folder}/a`.replace('//', '/').replace(/^\//, '');
  phone.write({ 'Pictures/Secret/.nomedia': EMPTY });
  const { files } = await scanned(Object.fromEntries(paths.map(path => [path, EMPTY])));
  for (const [standing, each] of Object.entries(folders)) {
    expect(each.map(path => standingOf(files[pathIn(path)].folder))).toEqual(
      each.map(() => standing),
    );
  }
});

test('a .tmp beside an emptied vault is not taken, and counts as an only copy', async () => {
  const owner = await scanned({
    'Download/vault.kdbx': EMPTY,
    'Download/vault.kdbx.tmp': { sizeBytes: 40e3 },
  });
  expect(owner.rows['Download/vault.kdbx.tmp']).toBe('partialDownload unsaved');
  owner.selectAll();
  expect(owner.selected).toEqual(['Download/vault.kdbx']);
  owner.tick('Download/vault.kdbx.tmp');
  expect(owner.openSheet().onlyCopyCount).toBe(1);
});

test.each([
  ['an old chat backup or an installer that may be one', 'Backups/a.apk', { ageDays: 400 }, 1],
  ['a download that may still run', 'Download/a.zip.part', { ageDays: 0 }, 1],
  ['a safe file', 'Download/a.zip.part', {}, 0],
  ['a cautioned copy, whose content stays', 'Pictures/Trip/a.jpg', copy(90), 0],
])('the confirm sheet counts the only copies of %s', async (_, path, spec, count) => {
  const owner = await scanned({ [path]: spec, 'Pictures/kept.jpg': copy(2) });
  owner.tick(path);
  expect(owner.openSheet().onlyCopyCount).toBe(count);
});

test('files of nothing but zeros form no group, and one byte of data is enough for one', async () => {
  const zeros = { content: '', sizeBytes: 20e6 };
  const late = { content: `${'\0'.repeat(999_999)}x` };
  const owner = await scanned({
    'Download/set.part2.rar': zeros,
    'Download/set.part3.rar': zeros,
    'Download/a.pdf': { ...late, ageDays: 2 },
    'Download/b.pdf': late,
  });
  const rows = { 'Download/a.pdf': 'keptCopy', 'Download/b.pdf': 'spareCopy' };
  expect(owner.rows).toEqual(rows);
  phone.write({ 'Download/set.part4.rar': zeros });
  expect((await owner.scan()).rows).toEqual(rows);
});

test('a video whose other copy is a chat app’s is the original, and Originals keeps it', async () => {
  const [mine, theirs] = ['Movies/Trip/v.mp4', 'Telegram/Telegram Video/2_501.mp4'];
  const owner = await scanned({ [mine]: copy(100), [theirs]: copy(5) });
  expect(owner.rows).toEqual({ [theirs]: 'keptCopy', [mine]: 'spareCopy original filed' });
  owner.keepOriginals();
  expect(owner.rows).toEqual({ [mine]: 'keptCopy', [theirs]: 'spareCopy inSet' });
});

test('no album and no camera roll loses a photo under either rule', async () => {
  const owner = await scanned({
    'Pictures/Wedding/c.jpg': copy(50),
    'Download/c.jpg': copy(10),
    'DCIM/Camera/f.jpg': copy(50, B),
    'DCIM/Chat/f.jpg': copy(10, B),
  });
  owner.selectAll();
  expect(owner.selected).toEqual([]);
  owner.keepOriginals();
  owner.selectAll();
  expect(owner.selected).toEqual(['Download/c.jpg']);
  expect(owner.rows['DCIM/Chat/f.jpg']).toBe('spareCopy filed');
});

test('Originals prefers the camera, then the owner’s folders, then an inbox, then an app’s', async () => {
  const bestFirst = ['DCIM/Camera/a.jpg', 'Documents/a.jpg', 'DCIM/a.jpg', 'Editor/a.jpg'];
  const owner = await scanned(
    Object.fromEntries(bestFirst.map((path, at) => [path, copy(2 + at)])),
  );
  owner.keepOriginals();
  for (const path of bestFirst.slice(0, -1)) {
    expect(owner.rows[path]).toBe('keptCopy');
    await owner.deleteInFiles([path]);
  }
});

describe('who could miss an extra copy', () => {
  test.each([
    ['nobody, in an inbox', 'Download/Quick Share/a.pdf', 'Documents/a.pdf', [], ''],
    ['nobody, beside its kept copy', 'DCIM/Camera/a.jpg', 'DCIM/Camera/b.jpg', [], ''],
    ['nobody, under another picture ending', 'Download/a.jpeg', 'Pictures/a.jpg', [], ''],
    ['nobody, beside another export', 'Download/a.pdf', 'Documents/a.pdf', ['Download/a.docx'], ''],
    ['its album', 'Movies/Trip/a.mp4', 'Movies/a.mp4', [], 'filed'],
    ['one of two camera rolls', 'DCIM/100ANDRO/a.jpg', 'DCIM/Camera/a.jpg', [], 'filed'],
    ['its folder', 'Documents/Tax/a.pdf', 'Documents/Tax/b.pdf', [], 'inSet'],
    ['the app whose cache holds both', 'DCIM/cache/a.jpg', 'DCIM/cache/b.jpg', [], 'filed'],
    [
      'the owner, once an app clears the other',
      'Download/a.pdf',
      'Scanner/a.pdf',
      [],
      'original inSet',
    ],
    [
      'the owner, once a temporary file is replaced',
      'a.kdbx',
      'Documents/a.kdbx.tmp',
      [],
      'original inSet',
    ],
    ['the app that is saving it', 'a.tmp', 'Documents/a.odt', [], 'inSet unsaved'],
    ['the app that opens it', 'Download/vault.kdbx', 'Download/vault.kdbx.bak', [], 'inSet'],
    [
      'the rest of its archive',
      'Download/set.part1.rar',
      'Download/set.part1 (1).rar',
      [],
      'inSet',
    ],
    ['the rest of its numbered set', 'Download/set.7z.002', 'Documents/set.7z.002', [], 'inSet'],
    ['its cue sheet', 'Download/live.flac', 'Music/live.flac', ['Download/live.cue'], 'inSet'],
    ['whoever backed it up to a card', 'SD/Download/a.pdf', 'Download/a.pdf', [], 'backup'],
    ['whoever takes the card out', 'Download/a.pdf', 'SD/Documents/a.pdf', [], 'backup'],
  ])('%s', async (_, extra, kept, others, cautions) => {
    phone.write(Object.fromEntries(others.map(path => [path, {}])));
    const owner = await scanned({ [extra]: copy(60), [kept]: copy(5) });
    expect(owner.rows).toEqual({ [kept]: 'keptCopy', [extra]: `spareCopy ${cautions}`.trim() });
  });
});

test('a downloader’s scraps are taken at any depth, and a saved page’s script is no download', async () => {
  const scraps = ['part', 'part-Frag12', 'part-Frag13.part', 'ytdl'].map(
    ending => `Download/Grab/clip.mp4.${ending}`,
  );
  const others = [
    'Download/Grab/talk.mp4',
    'Download/notes.ytdl',
    'Download/Recipe_files/app.js.download',
  ];
  const owner = await scanned(Object.fromEntries([...scraps, ...others].map(path => [path, {}])));
  owner.selectAll();
  expect([Object.keys(owner.rows).sort(), owner.selected]).toEqual([scraps, scraps]);
});

test('a download that still runs keeps its placeholder and its older pieces', async () => {
  const owner = await scanned({
    'Download/Film.mkv': EMPTY,
    'Download/film.mkv.ytdl': {},
    'Download/film.mkv.part-Frag1': {},
    'Download/film.mkv.part-Frag2.part': { ageDays: 0 },
    'Download/other.mkv.part': {},
  });
  owner.selectAll();
  expect(owner.selected).toEqual(['Download/other.mkv.part']);
});

test('a download is not safe while the clock is behind, and has its date once the clock is right', async () => {
  let behindMs = 3 * DAY_MS;
  const path = 'Download/a.mkv.part';
  const owner = await scanned(
    { [path]: { ageDays: 1 / 24 } },
    { now: () => Date.now() - behindMs },
  );
  expect([owner.item(path).modifiedMs, owner.rows[path]]).toEqual([null, 'partialDownload recent']);
  behindMs = 0;
  await owner.scan();
  expect(owner.item(path).modifiedMs).toBe(phone.nowMs - DAY_MS / 24);
  expect(owner.rows).toEqual({ [path]: 'partialDownload recent' });
  const { id } = owner.item(path);
  expect((await owner.scan()).item(path).id).toBe(id);
});

test.each([
  ['DCIM/.thumbnails/1.jpg', { sizeBytes: 40e3 }, []],
  ['DCIM/.thumbnails/.thumbdata3--1967290299', { sizeBytes: 900e6 }, []],
  ['DCIM/.thumbnails/IMG_1.jpg', { sizeBytes: 4e6 }, ['personal']],
  ['Pictures/.thumbnails/private.mp4', {}, ['personal']],
  ['Download/contract.pdf.apk', { ageDays: 200 }, ['personal']],
  ['Download/a.apk.1', { ageDays: 200 }, []],
])(
  '%s %j is safe only if it is what its place or its ending says',
  async (path, spec, cautions) => {
    expect(listCautions((await scanned({ [path]: spec })).item(path).cautions)).toEqual(cautions);
  },
);
