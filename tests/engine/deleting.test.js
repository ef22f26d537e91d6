import fs from 'node:fs';
import { join } from 'node:path';
import { memoryStore } from '../../desktop/HeadlessApp';
import { deleteOffered } from '../../src/hooks/clean/cleanActions';
import { totalOf } from '../../src/hooks/scan/rules/Section';
import { lastSevenDays } from '../../src/hooks/history/lastSevenDays';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { stopRequested } from '../../src/hooks/operations/operationSlice';
import { afterEachStep } from '../support/afterEachStep';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { testOffCards, testOffFat32 } from '../support/RealPhone';
import { until } from '../support/until';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

/** Copies so large that verifying them takes the engine several steps. */
const slowCopies = () =>
  many(
    41,
    index => `Pictures/${index}.jpg`,
    () => copy(5, { sizeBytes: 100e6 }),
  );

const pausing = afterStep => afterEachStep(phone.storage, afterStep);

test('the last copy stays when the card with the kept one is gone', async () => {
  const owner = await scanned({ 'DCIM/a.jpg': copy(50), 'SD/Photos/a.jpg': copy(5) });
  owner.tick('DCIM/a.jpg');
  phone.ejectCard();
  expect(await owner.delete()).toMatchObject({
    freed: 0,
    failed: { 'DCIM/a.jpg': 'keptCopyGone' },
  });
  expect(phone.paths()).toEqual(['DCIM/a.jpg']);
});

describe.each([true, false])('all files: %s', allFiles => {
  test.each(['a', 'b'])('nothing goes when %s.jpg changes but keeps size and date', async name => {
    await phone.setAccess({ allFiles });
    const files = { 'Pictures/a.jpg': copy(20), 'Pictures/b.jpg': copy(10) };
    const owner = await scanned(files);
    owner.selectAll();
    const path = `Pictures/${name}.jpg`;
    phone.write({ [path]: { ...files[path], content: `A${'\0'.repeat(999_998)}B` } });
    expect((await owner.delete()).failed).toEqual({ 'Pictures/a.jpg': 'keptCopyDifferent' });
    expect(phone.paths()).toHaveLength(2);
    // The refusal made the engine forget that the two were the same.
    expect((await owner.scan()).rows).toEqual({});
  });
});

test('a download that is still growing is not taken, nor deleted if ticked', async () => {
  const owner = await scanned({
    'Download/film.mkv.part': { ageDays: 0 },
    'Download/dead.zip.crdownload': { ageDays: 9 },
    'Download/set.part1.rar': { ageDays: 20 },
  });
  expect(owner.rows).toEqual({
    'Download/film.mkv.part': 'partialDownload recent',
    'Download/dead.zip.crdownload': 'partialDownload',
  });
  owner.selectAll();
  expect(owner.selected).toEqual(['Download/dead.zip.crdownload']);
  owner.tick('Download/film.mkv.part');
  fs.appendFileSync(phone.locate('Download/film.mkv.part'), 'more');
  expect((await owner.delete()).failed).toEqual({ 'Download/film.mkv.part': 'changed' });
  expect(phone.paths()).toEqual(['Download/film.mkv.part', 'Download/set.part1.rar']);
});

testOffCards('summary, history and chart count only the copy that went', async () => {
  const big = { sizeBytes: 120e6 };
  const owner = await scanned({
    'a/x.jpg': copy(3, big),
    'b/x.jpg': copy(4, big),
    'c/x.jpg': copy(5, big),
  });
  expect(totalOf(owner.results.sections.duplicateImage)).toEqual({ count: 2, bytes: 240e6 });
  owner.selectCautioned();
  phone.protect('c');
  const { record, failed } = await owner.delete();
  expect(failed).toEqual({ 'c/x.jpg': 'system' });
  expect(record).toMatchObject({
    bytesFreed: 120e6,
    itemsDeleted: 1,
    itemsFailed: 1,
    interrupted: false,
  });
  expect(owner.state.history.records).toEqual([record]);
  expect(lastSevenDays([record], Date.parse(record.finishedAt)).at(-1).bytesFreed).toBe(120e6);
  expect(owner.rows).toEqual({ 'a/x.jpg': 'keptCopy', 'c/x.jpg': 'spareCopy inSet' });
});

testOffCards('odd names stay as they are, and only the ticked file goes', async () => {
  const paths = ['<b>x', 'a#b c', 'a#b%20c', '🐊'].map(name => `Download/${name}.crdownload`);
  const owner = await scanned(many(4, index => paths[index]));
  expect(Object.keys(owner.rows).sort()).toEqual(paths);
  for (const path of [paths[2], paths[3]]) {
    owner.tick(path);
    await owner.delete();
  }
  expect(phone.paths()).toEqual(paths.slice(0, 2));
});

// Other systems refuse such names.
(process.platform === 'linux' ? testOffCards : test.skip)(
  'a name that is not UTF-8 is deleted, and not its look-alike',
  async () => {
    phone.write({ 'Download/\uFFFD.part': { sizeBytes: 2 } });
    const odd = Buffer.concat([
      Buffer.from(phone.locate('Download/')),
      Buffer.from([0xff]),
      Buffer.from('.part'),
    ]);
    fs.writeFileSync(odd, 'x');
    const owner = await scanned({});
    owner.store.dispatch(deleteOffered(owner.items.filter(item => item.sizeBytes === 1)));
    expect((await owner.confirm()).freed).toBe(1);
    expect(fs.existsSync(odd)).toBe(false);
    expect(phone.paths()).toEqual(['Download/\uFFFD.part']);
  },
);

// This and the next need 2,000 files checked within a dialog's 5 s, which FUSE does not always manage.
testOffCards('with limited access, declining the second dialog ends the batch', async () => {
  await phone.setAccess({ allFiles: false });
  const owner = await scanned(
    many(
      7001,
      index => `Pictures/${index}.jpg`,
      () => copy(5, { sizeBytes: 100 }),
    ),
  );
  owner.selectAll();
  phone.remove('Pictures/1000.jpg');
  phone.answerDialog = index => index === 0;
  const { record, failed, untouchedCount, wasDeclined } = await owner.delete();
  expect(phone.dialogs).toEqual([2000, 2000]);
  expect(record).toMatchObject({ itemsDeleted: 2000, bytesFreed: 200_000, itemsFailed: 1 });
  expect(failed).toEqual({ 'Pictures/1000.jpg': 'missing' });
  expect([untouchedCount, wasDeclined]).toEqual([4999, true]);
  expect(owner.selected).toHaveLength(4999);
  expect(phone.paths()).toHaveLength(5000);
});

testOffCards(
  'with limited access, each request is verified after the dialog before it',
  async () => {
    await phone.setAccess({ allFiles: false });
    const small = { sizeBytes: 100 };
    const owner = await scanned({
      'kept.jpg': copy(2, small),
      ...many(
        2010,
        index => `${index}.jpg`,
        () => copy(5, small),
      ),
    });
    owner.selectAll();
    phone.answerDialog = () => {
      phone.write({ 'kept.jpg': copy(2, { ...small, content: 'B' }) });
      return true;
    };
    const { failed } = await owner.delete();
    expect(phone.dialogs).toEqual([2000]);
    expect(Object.values(failed)).toEqual(Array(10).fill('keptCopyDifferent'));
  },
);

testOffCards.each(['spare', 'kept'])(
  'the %s file’s folder becomes a link out of the root',
  async folder => {
    const owner = await scanned({ 'spare/a.jpg': copy(9), 'kept/a.jpg': copy(5) });
    owner.tick('spare/a.jpg');
    const outside = join(phone.home, 'outside');
    fs.renameSync(phone.locate(folder), outside);
    fs.symlinkSync(outside, phone.locate(folder));
    expect((await owner.delete()).failed).toEqual({
      'spare/a.jpg': folder === 'spare' ? 'changed' : 'keptCopyGone',
    });
    expect(fs.readdirSync(outside)).toEqual(['a.jpg']);
  },
);

test('a folder that took a listed file’s place is not deleted', async () => {
  const folder = phone.locate('Download/a.part');
  fs.mkdirSync(folder, { recursive: true });
  const sizeBytes = fs.statSync(folder).size;
  phone.remove('Download/a.part');
  const owner = await scanned({ 'Download/a.part': { sizeBytes, modifiedMs: 1.6e12 } });
  owner.selectAll();
  phone.remove('Download/a.part');
  // With the file's size and date, only its kind gives it away.
  fs.mkdirSync(folder);
  fs.utimesSync(folder, 1.6e9, 1.6e9);
  expect((await owner.delete()).failed).toEqual({ 'Download/a.part': 'changed' });
  expect(fs.existsSync(folder)).toBe(true);
});

testOffFat32(
  'a kill halfway leaves one interrupted record that counts only what is gone',
  async () => {
    const saved = new Map();
    let steps = 0;
    let onKilled;
    const killed = new Promise(resolve => (onKilled = resolve));
    const storage = pausing(
      () => phone.paths().length < 41 && ++steps === 2 && new Promise(onKilled),
    );
    const owner = await scanned(slowCopies(), { storage, keyValueStore: memoryStore(saved) });
    owner.selectAll();
    owner.delete();
    await killed;
    await until(() => JSON.parse(saved.get('history')).records[0].itemsDeleted > 0);
    await phone.restartEngine();

    const { records } = (await Owner.of(phone, { keyValueStore: memoryStore(saved) })).state
      .history;
    const gone = 41 - phone.paths().length;
    expect(records).toEqual([expect.objectContaining({ interrupted: true })]);
    expect(records[0].itemsDeleted).toBeGreaterThan(0);
    expect(records[0].itemsDeleted).toBeLessThanOrEqual(gone);
    expect(records[0].bytesFreed).toBe(records[0].itemsDeleted * 100e6);
  },
);

test('the record is on disk before the first file goes', async () => {
  const saved = new Map();
  let savedAtStart;
  const beginOperation = (...args) => {
    savedAtStart = JSON.parse(saved.get('history')).records;
    return phone.storage.beginOperation(...args);
  };
  const services = {
    storage: { ...phone.storage, beginOperation },
    keyValueStore: memoryStore(saved),
  };
  const owner = await scanned({ 'Download/a.part': {} }, services);
  owner.selectAll();
  await owner.delete();
  expect(savedAtStart).toEqual([expect.objectContaining({ interrupted: true, itemsDeleted: 0 })]);
});

testOffFat32('Stop leaves the rest untouched, listed and ticked', async () => {
  const owner = await scanned(slowCopies(), {
    storage: pausing(() => owner.store.dispatch(stopRequested())),
  });
  owner.selectAll();
  const { record, untouchedCount } = await owner.delete();
  expect(untouchedCount).toBeGreaterThan(0);
  expect(record).toMatchObject({
    itemsDeleted: 40 - untouchedCount,
    itemsFailed: 0,
    interrupted: false,
  });
  expect(phone.paths()).toHaveLength(untouchedCount + 1);
  expect(owner.selected).toHaveLength(untouchedCount);
});

testOffFat32(
  'an engine that dies during a deletion leaves an interrupted record, and Clean catches up',
  async () => {
    const storage = pausing(() => phone.restartEngine());
    const owner = await scanned(slowCopies(), { storage });
    owner.selectAll();
    const { record } = await owner.delete();
    expect(record).toMatchObject({ interrupted: true, itemsDeleted: 41 - phone.paths().length });
    expect(Object.keys(owner.rows)).toHaveLength(phone.paths().length);
  },
);

test('ids from before an engine restart are all refused', async () => {
  const owner = await scanned({ 'Download/a.part': {}, 'Download/b.part': {} });
  owner.selectAll();
  phone.restartEngine();
  await scanned({});
  expect((await owner.delete()).failed).toEqual({
    'Download/a.part': 'stale',
    'Download/b.part': 'stale',
  });
  expect(phone.paths()).toHaveLength(2);
});

test('the sheet’s list is deleted once, whatever is tapped meanwhile', async () => {
  const owner = await scanned({
    'Download/a.part': {},
    'x.jpg': copy(5),
    'y.jpg': copy(6),
    'z.jpg': copy(7),
  });
  owner.tick('y.jpg');
  owner.openSheet();
  owner.tick('Download/a.part');
  owner.keepInstead('y.jpg');
  const { dispatch } = owner.store;
  await Promise.all([dispatch(confirm('delete')), dispatch(confirm('delete')), owner.scan()]);
  await dispatch(confirm('delete'));
  expect(phone.paths()).toEqual(['Download/a.part', 'x.jpg', 'z.jpg']);
  expect(owner.state.history.records).toEqual([
    expect.objectContaining({ itemsDeleted: 1, itemsFailed: 0 }),
  ]);
});

test.each([
  [{}, { allFiles: false }],
  [{ allFiles: false }, { media: 'limited' }],
])('results of access %j cannot be deleted after %j', async (before, change) => {
  await phone.setAccess(before);
  const owner = await scanned({ 'a.jpg': copy(5), 'b.jpg': copy(6) });
  owner.selectAll();
  await phone.setAccess(change);
  expect((await owner.delete()).failed).toEqual({ 'b.jpg': 'unreachable' });
  expect(phone.paths()).toHaveLength(2);
});

test('a system dialog that fails is a failure for each file, and all of them stay', async () => {
  await phone.setAccess({ allFiles: false });
  phone.answerDialog = () => Promise.reject(new Error('No such activity'));
  const owner = await scanned({ 'DCIM/a.jpg': copy(2), 'Download/a.jpg': copy(9) });
  owner.selectAll();
  expect(await owner.delete()).toMatchObject({
    freed: 0,
    wasDeclined: false,
    failed: { 'Download/a.jpg': 'system' },
  });
  expect([phone.paths().length, owner.rows['Download/a.jpg']]).toEqual([2, 'spareCopy']);
});
