import fs from 'node:fs';
import { join } from 'node:path';
import { writeSparseFile } from '../../desktop/sample/writeSparseFile';
import { chooseKeepRule } from '../../src/hooks/clean/cleanActions';
import { bundlesOf } from '../../src/hooks/scan/rules/Bundle';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const B = { content: 'B' };
const CHAT = 'Android/media/com.chat/Chat';
const keptIn = owner =>
  Object.keys(owner.rows)
    .filter(path => owner.rows[path] === 'keptCopy')
    .sort();

test('with Originals, the oldest copy in an album stays and only its numbered twin is taken', async () => {
  const owner = await scanned({
    'Pictures/Family/a.jpg': copy(60),
    'Pictures/Holiday/a.jpg': copy(10),
    'Pictures/Holiday/b.jpg': copy(20, B),
    'Pictures/Holiday/b (1).jpg': copy(10, B),
  });
  owner.keepOriginals();
  owner.selectAll();
  expect(owner.selected).toEqual(['Pictures/Holiday/b (1).jpg']);
  expect(owner.state.settings.keep).toBe('originals');
});

test('copies of any kind form groups, and one tap keeps the camera’s video', async () => {
  const video = { sizeBytes: 80e6 };
  const owner = await scanned({
    'DCIM/Camera/v.mp4': copy(30, video),
    'Movies/Shared/v.mp4': copy(10, video),
    'Download/tax.pdf': copy(30, B),
    'Download/tax (1).pdf': copy(10, B),
    'Download/tax (2).pdf': copy(5, B),
    ...many(
      2,
      index => `Download/${index}.txt`,
      () => copy(5, { sizeBytes: 99_999 }),
    ),
  });
  expect(keptIn(owner)).toEqual(['Download/tax (2).pdf', 'Movies/Shared/v.mp4']);
  expect(owner.rows['DCIM/Camera/v.mp4']).toBe('spareCopy original filed');
  owner.selectWhatLosesNothing();
  expect(owner.selected).toEqual(['Download/tax (1).pdf', 'Download/tax (2).pdf']);
  owner.tickCards();
  expect(owner.rows['Movies/Shared/v.mp4']).toBe('spareCopy filed');
});

test('an installer that its own group claims joins no duplicate group', async () => {
  const owner = await scanned({
    'Download/old.apk': copy(300),
    'Download/a.apk': copy(5),
    'Download/b.apk': copy(6),
  });
  expect(owner.rows).toEqual({
    'Download/old.apk': 'oldInstaller',
    'Download/a.apk': 'keptCopy',
    'Download/b.apk': 'spareCopy',
  });
});

test('old chat backups are listed only beside the current one, and never the newest', async () => {
  const names = ['', '-increment-1', '-2026-01-01.1', '-2026-01-02.1', '-2026-01-02.2'];
  const paths = names.map(name => `${CHAT}/Databases/msgstore${name}.db.crypt15`);
  const owner = await scanned(
    many(
      5,
      index => paths[index],
      () => copy(400),
    ),
  );
  expect(owner.rows).toEqual({
    [paths[2]]: 'oldChatBackup backup',
    [paths[3]]: 'oldChatBackup backup',
  });
  phone.remove(paths[0]);
  expect((await owner.scan()).rows).toEqual({});
});

test('a thumbnail cache is one row, and its marker stays', async () => {
  const owner = await scanned({
    ...many(
      4000,
      index => `DCIM/.thumbnails/${index % 2 ? 'sub/' : ''}${index}.jpg`,
      () => ({ sizeBytes: 100 }),
    ),
    'DCIM/.thumbnails/.nomedia': { sizeBytes: 0 },
    'Documents/site/.thumbnails/a.jpg': {},
  });
  expect(bundlesOf(owner.results.sections.leftover)).toMatchObject([
    { bytes: 400_000, subject: { folder: { path: 'DCIM/.thumbnails' } } },
  ]);
  owner.selectAll();
  await owner.delete();
  expect(phone.paths()).toEqual(['DCIM/.thumbnails/.nomedia', 'Documents/site/.thumbnails/a.jpg']);
});

test('statuses are leftovers after two days, and an app’s old documents are large or old', async () => {
  const owner = await scanned({
    [`${CHAT}/.Statuses/old.mp4`]: { ageDays: 2.1 },
    [`${CHAT}/.Statuses/new.jpg`]: { ageDays: 1.9 },
    [`${CHAT}/.Statuses/note.txt`]: {},
    [`${CHAT}/Documents/a.pdf`]: { ageDays: 400 },
  });
  expect(owner.rows).toEqual({
    [`${CHAT}/.Statuses/old.mp4`]: 'viewedStatus',
    [`${CHAT}/Documents/a.pdf`]: 'old personal appOwned',
  });
});

// Only GNU's stat tells the room.
(process.platform === 'linux' ? test : test.skip)(
  'an unfinished download counts the room that it takes',
  async () => {
    phone.write({ 'Download/whole.part': {} });
    writeSparseFile(
      phone.locate('Download/reserved.mkv.part'),
      Buffer.alloc(2 ** 20, 1),
      4e9,
      phone.nowMs - 9e8,
    );
    const owner = await scanned({});
    owner.selectAll();
    expect((await owner.delete()).freed).toBe(1e6 + 2 ** 20);
  },
);

test('a choice by hand outlives Originals and a new scan, and so do the ticks', async () => {
  const owner = await scanned({
    'DCIM/a.jpg': copy(90),
    'Movies/a.jpg': copy(50),
    'Download/a.jpg': copy(5),
    'Download/x.part': {},
  });
  owner.keepInstead('Movies/a.jpg');
  expect(owner.rows['DCIM/a.jpg']).toBe('spareCopy');
  owner.selectAll();
  const { selected } = owner;
  owner.keepOriginals();
  await owner.scan();
  expect([keptIn(owner), owner.selected, selected.length]).toEqual([['Movies/a.jpg'], selected, 3]);
});

test('Originals settles on the copy outside a cache, however often it is chosen', async () => {
  const owner = await scanned({ 'DCIM/cache/a.jpg': copy(5), 'Pictures/a.jpg': copy(50) });
  for (let round = 0; round < 2; round++) {
    owner.store.dispatch(chooseKeepRule('originals'));
    expect(owner.rows).toEqual({
      'Pictures/a.jpg': 'keptCopy',
      'DCIM/cache/a.jpg': 'spareCopy filed',
    });
  }
});

describe('what comparisons learned', () => {
  const COPIES = many(
    5,
    index => `secret-${index}.jpg`,
    index => copy(5 + index),
  );
  let folder;

  async function scanAfterRestart() {
    phone.restartEngine([`-Dstate=${folder}`]);
    const owner = await (await Owner.of(phone)).scan();
    return [owner.results.bytesRead, owner.items.length];
  }
  const memoryFile = () => join(folder, fs.readdirSync(folder)[0]);

  beforeEach(async () => {
    folder = join(phone.home, 'state');
    fs.mkdirSync(folder);
    fs.chmodSync(folder, 0o777);
    phone.write(COPIES);
    expect(await scanAfterRestart()).toEqual([5e6, 5]);
  });

  test('outlives a restart, and holds no name', async () => {
    expect(await scanAfterRestart()).toEqual([0, 5]);
    expect(fs.readFileSync(memoryFile(), 'latin1')).not.toContain('secret');
  });

  test('lets a new file be compared with one copy of each content', async () => {
    phone.write({ 'new.jpg': copy(1) });
    expect(await scanAfterRestart()).toEqual([2e6, 6]);
    expect(await scanAfterRestart()).toEqual([0, 6]);
  });

  test.each([
    ['emptied', () => Buffer.alloc(0)],
    ['cut', bytes => bytes.subarray(0, -12)],
    ['changed in one label', bytes => bytes.fill(9, bytes.length - 9, bytes.length - 8)],
  ])('only costs time when its file is %s', async (_, damage) => {
    fs.writeFileSync(memoryFile(), damage(fs.readFileSync(memoryFile())));
    expect(await scanAfterRestart()).toEqual([5e6, 5]);
  });

  test('is dropped when access has changed meanwhile', async () => {
    await phone.setAccess({ allFiles: false });
    expect(await scanAfterRestart()).toEqual([5e6, 5]);
  });
});
