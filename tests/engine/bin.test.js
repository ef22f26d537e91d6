import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import fs from 'node:fs';
import { join } from 'node:path';
import { untilSettled } from '../../desktop/HeadlessApp';
import { ownNameOf } from '../../src/hooks/fileIndex/rules/binPlace';
import { lastSevenDays } from '../../src/hooks/history/lastSevenDays';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { undo } from '../../src/hooks/operations/undo/undo';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { testOffCards } from '../support/RealPhone';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));
const small = (content, more) => ({ content, sizeBytes: 9, ...more });
const inBin = path =>
  expect.stringMatching(new RegExp(`^(SD/)?\\.StorageCleanerBin/\\d+/${path}$`));

test('three files of one name all exist after two are restored, and the one in place keeps the name', async () => {
  const path = 'DCIM/IMG_1.jpg';
  // A clock that stands still must not make two moves meet.
  const owner = await scanned({ [path]: small('A') }, { now: () => phone.nowMs });
  await owner.binInFiles(path);
  phone.write({ [path]: small('B') });
  await (await owner.refresh()).binInFiles(path);
  phone.write({ [path]: small('C') });
  expect(await owner.restore()).toMatchObject({ renamedCount: 2, failed: {} });
  expect(mapValues(phone.contents(), ({ bytes }) => bytes[0])).toEqual({
    'DCIM/IMG_1 (restored 2).jpg': 'A',
    'DCIM/IMG_1 (restored).jpg': 'B',
    [path]: 'C',
  });
  expect(fs.readdirSync(phone.locate('.StorageCleanerBin'))).toEqual([]);
});

test('a file on a card stays on it, and counts as freed only when it is deleted from the bin', async () => {
  const owner = await scanned({ 'SD/Movies/film.mkv': { sizeBytes: 4e9 } });
  const { ino } = fs.statSync(phone.locate('SD/Movies/film.mkv'));
  const moved = await owner.binInFiles('SD/Movies/film.mkv');
  expect(moved.record).toMatchObject({
    itemsMoved: 1,
    bytesMoved: 4e9,
    itemsDeleted: 0,
    bytesFreed: 0,
  });
  expect(phone.paths()).toEqual([
    expect.stringMatching(/^SD\/\.StorageCleanerBin\/\d+\/Movies\/film.mkv$/),
  ]);
  expect(fs.statSync(phone.locate(phone.paths()[0])).ino).toBe(ino);

  phone.ejectCard();
  expect(Object.values((await owner.restore()).failed)).toEqual(['unreachable']);
  expect((await owner.refresh()).binned).toEqual([]);
  phone.insertCard();
  await (await owner.refresh()).deleteFromBin();
  expect(phone.paths()).toEqual([]);
  const { records } = owner.state.history;
  expect(
    records.map(({ source, bytesMoved, bytesFreed }) => [source, bytesMoved, bytesFreed]),
  ).toEqual([
    ['bin', 0, 4e9],
    ['files', 4e9, 0],
  ]);
  expect(sumBy(records, 'bytesFreed')).toBe(4e9);
  // The week counts internal storage alone.
  expect(sumBy(lastSevenDays(records, Date.now()), 'bytesFreed')).toBe(0);
});

test('a file outlives its folder and the app’s data, and comes back with its path, bytes and date', async () => {
  const path = 'Documents/Años/2024 #1/税.pdf';
  const owner = await scanned({ [path]: small('A', { ageDays: 400 }) });
  const before = phone.contents();
  await owner.deleteInFiles([path], [owner.files[path].folder.parent.id], 'bin');
  expect(fs.readdirSync(phone.locate('Documents'))).toEqual([]);
  phone.restartEngine();
  const afresh = await (await Owner.of(phone)).refresh();
  await afresh.restore();
  expect(phone.contents()).toEqual(before);
  expect(Object.keys(afresh.files)).toEqual([path]);
  expect(afresh.state.history.records).toEqual([]);
});

test.each(['bin', 'restore'])(
  'a kill halfway through 10,000 files leaves each in exactly one place: %s',
  async action => {
    phone.givePrivateFolder();
    let stepsToLive = Infinity;
    const storage = {
      ...phone.storage,
      continueOperation() {
        const step = phone.storage.continueOperation();
        // In the middle of a step, and so between any two system calls.
        if (stepsToLive-- === 0) setTimeout(() => phone.restartEngine(), 10);
        return step;
      },
    };
    const files = many(
      10_000,
      at => `Download/${at % 7}/${at}.bin`,
      at => small(`${at}`),
    );
    const owner = await scanned(files, { storage });
    const before = phone.contents();
    const toBin = () => owner.binInFiles(...Object.keys(files));
    if (action === 'restore') await toBin();
    stepsToLive = 1;
    expect(await (action === 'bin' ? toBin() : owner.restore())).toMatchObject({ hasEnded: false });
    const { doneCount, leftCount } = await owner.settled();
    expect(doneCount + leftCount).toBe(10_000);

    const afresh = await (await Owner.of(phone)).refresh();
    expect(afresh.binned.length).toBeGreaterThan(0);
    expect(afresh.binned.length).toBeLessThan(10_000);
    expect(phone.paths()).toHaveLength(10_000);
    expect(await afresh.restore()).toMatchObject({ renamedCount: 0 });
    expect(phone.contents()).toEqual(before);
  },
);

testOffCards.each([
  ['a file', bin => fs.writeFileSync(bin, '')],
  ['a link', bin => fs.symlinkSync(phone.locate('SD/'), bin)],
  ['closed', bin => fs.mkdirSync(bin, 0o555)],
  ['impossible to make', () => phone.protect('')],
])('where the bin’s folder is %s, the move is refused and nothing is deleted', async (_, spoil) => {
  const owner = await scanned({ 'DCIM/a.jpg': small('A') });
  spoil(phone.locate('.StorageCleanerBin'));
  const before = phone.contents();
  expect((await owner.binInFiles('DCIM/a.jpg')).failed).toEqual({ 'DCIM/a.jpg': 'noBin' });
  expect(phone.contents()).toEqual(before);
  expect(Object.keys(owner.files)).toEqual(['DCIM/a.jpg']);
});

testOffCards('a move that the system refuses never becomes a deletion', async () => {
  const owner = await scanned({ 'DCIM/a.jpg': small('A'), 'Music/b.mp3': small('B') });
  phone.protect('DCIM');
  expect((await owner.binInFiles('DCIM/a.jpg', 'Music/b.mp3')).failed).toEqual({
    'DCIM/a.jpg': 'notMoved',
  });
  expect(phone.paths()).toEqual([inBin('Music/b.mp3'), 'DCIM/a.jpg']);
});

test('a file that the index could not list in the bin stays where it is', async () => {
  const path = `${'d/'.repeat(199)}a.txt`;
  const owner = await scanned({ [path]: small('A') });
  expect((await owner.binInFiles(path)).failed).toEqual({ [path]: 'noBin' });
});

test('a move has the checks of a deletion', async () => {
  const owner = await scanned({
    'Download/a.jpg': copy(9),
    'DCIM/a.jpg': copy(2),
    'Download/b.part': {},
  });
  owner.selectAll();
  phone.remove('DCIM/a.jpg');
  phone.edit('Download/b.part');
  expect((await owner.delete('bin')).failed).toEqual({
    'Download/a.jpg': 'keptCopyGone',
    'Download/b.part': 'changed',
  });
  expect(phone.paths()).toEqual(['Download/a.jpg', 'Download/b.part']);
});

test('with limited access nothing can be moved, and asking for it deletes nothing', async () => {
  await phone.setAccess({ allFiles: false });
  const owner = await scanned({ 'Download/a.jpg': copy(9), 'DCIM/a.jpg': copy(2) });
  owner.selectAll();
  const plan = owner.openSheet();
  await owner.store.dispatch(confirm('bin'));
  expect([plan.bin, owner.state.operation.phase]).toEqual(['needsAllFiles', 'confirming']);
  await expect(phone.storage.beginOperation(plan.index.indexId, plan.items, 'bin')).rejects.toThrow(
    'needs All Files Access',
  );
  expect(phone.paths()).toHaveLength(2);
});

test('a binned copy is no kept copy, and cannot be binned again', async () => {
  const owner = await scanned({ 'Download/a.jpg': copy(9), 'DCIM/a.jpg': copy(2) });
  await owner.binInFiles('DCIM/a.jpg');
  expect(owner.rows).toEqual({});
  expect((await owner.scan()).rows).toEqual({});
  owner.store.dispatch(deleteFiles(owner.binned));
  expect(owner.state.operation.plan.bin).toBe('holdsAll');
});

test('Undo brings the files back and takes them out of History', async () => {
  const owner = await scanned({ 'Download/a.part': small('A'), 'SD/Download/b.part': small('B') });
  const before = phone.contents();
  owner.selectAll();
  owner.openSheet();
  await owner.store.dispatch(confirm('bin'));
  expect(owner.state.history.records).toMatchObject([{ itemsMoved: 2, bytesFreed: 0 }]);
  await Promise.all([owner.store.dispatch(undo()), owner.store.dispatch(undo())]);
  expect(phone.contents()).toEqual(before);
  expect(owner.state.history.records).toEqual([]);
  await owner.does(untilSettled());
  expect(Object.keys(owner.rows)).toHaveLength(2);
});

testOffCards(
  'a restore steps aside from a file or a link where its folder was, and shortens a name that is full',
  async () => {
    const long = `Music/${'é'.repeat(125)}.mp3`;
    const files = { 'Trip/a.jpg': small('A'), 'Link/b.jpg': small('B'), [long]: small('C') };
    const owner = await scanned(files);
    await owner.binInFiles(...Object.keys(files));
    ['Trip', 'Link'].forEach(path => phone.remove(path));
    phone.write({ Trip: small('D'), [long]: small('E') });
    fs.symlinkSync(phone.locate('SD/'), phone.locate('Link'));
    expect(await owner.restore()).toMatchObject({ renamedCount: 3 });
    expect(phone.paths()).toEqual([
      'Link (restored)/b.jpg',
      `Music/${'é'.repeat(120)} (restored).mp3`,
      long,
      'Trip',
      'Trip (restored)/a.jpg',
    ]);
  },
);

testOffCards('a name that is not valid text comes back as it was', async () => {
  phone.write({ 'DCIM/other.jpg': small('A') });
  const path = Buffer.concat([
    Buffer.from(phone.locate('DCIM/caf')),
    Buffer.from([0xe9, 0x2e, 0x6a]),
  ]);
  fs.writeFileSync(path, 'B');
  const owner = await scanned({});
  await owner.binInFiles('DCIM/caf\uFFFD.j');
  expect(fs.existsSync(path)).toBe(false);
  await owner.restore();
  expect(fs.readFileSync(path, 'utf8')).toBe('B');
});

test('the media index hears of both paths, each way', async () => {
  const log = join(phone.home, 'media.log');
  fs.writeFileSync(log, '');
  fs.chmodSync(log, 0o666);
  phone.restartEngine([`-Dmedia.log=${log}`]);
  const owner = await scanned({ 'DCIM/a.jpg': small('A') });
  await owner.binInFiles('DCIM/a.jpg');
  const [from, to] = ['DCIM/a.jpg', phone.paths()[0]].map(path => phone.locate(path));
  await owner.restore();
  expect(fs.readFileSync(log, 'utf8')).toBe(`${from}\n${to}\n${to}\n${from}\n`);
});

testOffCards(
  'a download that only reserves its length counts its room in Files and in the bin too',
  async () => {
    phone.write({ 'Download/film.mkv.part': small('A') });
    fs.truncateSync(phone.locate('Download/film.mkv.part'), 3e9);
    const room = fs.statSync(phone.locate('Download/film.mkv.part')).blocks * 512;
    const owner = await scanned({});
    expect((await owner.binInFiles('Download/film.mkv.part')).record.bytesMoved).toBe(room);
    expect((await owner.deleteFromBin()).freed).toBe(room);
  },
);

test.each(['.trashed-1900000000-a.jpg', '.PENDING-1900000000-a.jpg', '~.trashed-1-a.jpg'])(
  '%s has a name in the bin that Android will not expire, and comes back under its own',
  async name => {
    const owner = await scanned({ [`DCIM/${name}`]: small('A') });
    const before = phone.contents();
    await owner.binInFiles(`DCIM/${name}`);
    expect(phone.paths()).toEqual([inBin(`DCIM/~${name}`)]);
    expect(owner.binned.map(ownNameOf)).toEqual([name]);
    expect(await owner.restore()).toMatchObject({ renamedCount: 0 });
    expect(phone.contents()).toEqual(before);
  },
);

test('a restore refuses a file that is not in the bin', async () => {
  const owner = await scanned({ 'DCIM/a.jpg': small('A') });
  const summary = await owner.restore([owner.files['DCIM/a.jpg']]);
  expect(summary.failed).toEqual({ 'DCIM/a.jpg': 'notMoved' });
  expect([phone.paths(), phone.folders()]).toEqual([['DCIM/a.jpg'], ['DCIM']]);
});
