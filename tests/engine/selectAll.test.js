import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const B = { content: 'B' };
const EMPTY = { sizeBytes: 0 };

test.each([
  [
    'no vault, backup or part of an archive, however large',
    {
      'Download/vault.hc': { sizeBytes: 1e9 },
      'Download/keys.kdbx': { sizeBytes: 120e6 },
      'Download/family.7z': { sizeBytes: 800e6 },
      'Download/set.7z.001': { sizeBytes: 500e6 },
      'Download/Chat/chat.backup': { sizeBytes: 2e9 },
    },
    [],
  ],
  [
    'below Download only what a downloader named',
    {
      'Download/proj/pkg/__init__.py': EMPTY,
      'Download/proj/wheel.part': {},
      'Download/Show/e1.mkv.part': {},
      'Download/failed.pdf': EMPTY,
    },
    ['Download/Show/e1.mkv.part', 'Download/failed.pdf'],
  ],
  [
    'only the installers directly in Download',
    { 'Download/Backup/app/base.apk': { ageDays: 200 }, 'Download/app.apk': { ageDays: 200 } },
    ['Download/app.apk'],
  ],
  [
    'no page of a comic, cover of an album or attachment of a note',
    {
      'Reader/Ch 1/002.jpg': copy(30),
      'Reader/Ch 1/.nomedia': EMPTY,
      'Reader/Ch 2/002.jpg': copy(10),
      'Reader/Ch 2/.nomedia': EMPTY,
      'Music/CD1/cover.jpg': copy(30, B),
      'Music/CD2/cover.jpg': copy(10, B),
      'Documents/Notes/files/cover.jpg': copy(40, B),
    },
    [],
  ],
  [
    'no picture that an album needs',
    {
      'Pictures/Family/a.jpg': copy(60),
      'Pictures/Holiday/a.jpg': copy(10),
      'Pictures/Holiday/b.jpg': copy(20, B),
      'Pictures/Holiday/b (1).jpg': copy(10, B),
    },
    ['Pictures/Holiday/b.jpg'],
  ],
])('Select all takes %s', async (_, files, taken) => {
  const owner = await scanned(files);
  expect(owner.items.length).toBeGreaterThan(taken.length);
  owner.selectAll();
  expect(owner.selected).toEqual(taken);
});

test.each([
  ['Pictures/Wedding/a.jpg', 'Editor/temp/a.jpg', [], 'spareCopy original filed'],
  ['Pictures/Wedding/a.jpg', 'Editor/TMP/x/a.jpg', [], 'spareCopy original filed'],
  ['Pictures/a.jpg', 'Editor/x/a.jpg', ['Editor/.NoMedia'], 'spareCopy original filed'],
  ['Pictures/x/y/a.jpg', 'DCIM/a.jpg', ['Pictures/x/.nomedia'], 'spareCopy inSet filed'],
  ['DCIM/Trip/p.heic', 'DCIM/Trip/q.heic', ['DCIM/Trip/p.mov'], 'spareCopy inSet'],
  ['DCIM/Trip/p.jpg', 'DCIM/Trip/q.jpg', ['DCIM/Trip/P.JPG.xmp'], 'spareCopy inSet'],
  ['DCIM/Trip/p.jpg', 'DCIM/Trip/q.jpg', ['DCIM/Trip/p.jpg.meta.json'], 'spareCopy inSet'],
  ['DCIM/Trip/p.jpg', 'DCIM/Trip/q.jpg', ['DCIM/Trip/p2.mov', 'DCIM/Copy/p.mov'], 'spareCopy'],
  ['DCIM/x/a.jpg', 'DCIM/x/b.jpg', ['DCIM/x/.ttxfolder'], 'spareCopy synced'],
  ['DCIM/x/a.jpg', 'DCIM/x/b.jpg', ['DCIM/x/.sync/ID'], 'spareCopy synced'],
  ['SD/a.jpg', 'SD/Download/a.jpg', [], 'spareCopy'],
  ['Download/site/a.jpg', 'Movies/a.jpg', [], 'spareCopy inSet'],
])('%s, with the kept copy %s and beside %j, is a %s', async (spare, kept, others, row) => {
  phone.write(Object.fromEntries(others.map(path => [path, {}])));
  const owner = await scanned({ [spare]: copy(60), [kept]: copy(5) });
  expect(owner.rows).toEqual({ [kept]: 'keptCopy', [spare]: row });
});

test('no copy is safe after a listing that was cut short, which may have missed its companion', async () => {
  phone.restartEngine(['-Dlimit.files=3']);
  const { rows } = await scanned({
    'a.jpg': copy(1),
    'b.jpg': copy(2),
    'c.jpg': copy(3),
    'd.jpg': copy(4),
  });
  expect(Object.values(rows)).toEqual(['keptCopy', 'spareCopy inSet', 'spareCopy inSet']);
});
