import { nanoid } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { memoryStore } from '../../desktop/HeadlessApp';
import en from '../../locales/en.json';
import { binEntriesOf } from '../../src/hooks/bin/rules/BinEntry';
import { cleanupsOf } from '../../src/hooks/bin/rules/Cleanup';
import { emptyRecord } from '../../src/hooks/history/rules/CleanupRecord';
import { cleanupRecorded } from '../../src/hooks/history/historySlice';
import { onboardingFinished } from '../../src/hooks/launch/launchSlice';
import { stopRequested } from '../../src/hooks/operations/operationSlice';
import { retrySaving } from '../../src/hooks/saving/retrySaving';
import { STORAGE_KEYS } from '../../src/hooks/saving/savingSlice';
import { selectSettings, settingsChanged } from '../../src/hooks/settings/settingsSlice';
import { atOnce } from '../../src/hooks/work/rules/Work';
import { within } from '../../src/hooks/work/within';
import oldBin from '../saved/bin-of-version-2.json';
import sample from '../saved/version-1.json';
import sample2 from '../saved/version-2.json';
import sample3 from '../saved/version-3.json';
import sample4 from '../saved/version-4.json';
import { afterEachStep } from '../support/afterEachStep';
import { Owner } from '../support/Owner';
import { recordOf, savedWith } from '../support/savedData';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const YEAR = Array.from({ length: 365 }, (_, index) =>
  recordOf(`r${index}`, 1.79e12 - index * 864e5, 1000),
);

const FIELDS_OF_FORMAT_4 = { bytesOnCards: 0, bytesReturned: 0, itemsRestored: 0 };

const NEW_FIELDS = { byReason: {}, bySource: {}, binnedMs: null, ...FIELDS_OF_FORMAT_4 };

const ADDED_TO_PART = {
  decisions: { bestKeys: [], twins: [] },
  acceptedFindings: { flaggedStamps: [] },
};

const recordsIn = saved => JSON.parse(saved.get('history')).records;

async function start(saved, faults = {}) {
  phone.write({ 'Download/secret-name.part': {} });
  const owner = await Owner.of(phone, { keyValueStore: { ...memoryStore(saved), ...faults } });
  // Lets every write that the start causes land.
  await owner.store.dispatch(retrySaving());
  return owner;
}

async function cleanUp(owner) {
  (await owner.scan()).tick(...Object.keys(owner.rows));
  return (await owner.delete()).record;
}

test('data saved in format 1 opens whole, is saved as format 3, and opens the same again', async () => {
  const saved = new Map(Object.entries(sample));
  const [killed, whole] = JSON.parse(sample.history).records;
  const added = { source: 'clean', asked: 'delete', itemsMoved: 0, bytesMoved: 0, ...NEW_FIELDS };
  for (const version of [1, 3]) {
    expect(JSON.parse(saved.get('history')).version).toBe(version);
    const { state } = await start(saved);
    expect(state.history.records).toEqual([
      { ...killed, ...added, byCategory: pick(killed.byCategory, 'largeOrOld') },
      { ...whole, ...added, byCategory: omit(whole.byCategory, 'largeOrOld') },
    ]);
    for (const key of ['settings', 'launch']) {
      expect({ version: 1, ...state[key], _persist: undefined }).toEqual(JSON.parse(sample[key]));
    }
    expect([...saved.keys()]).toEqual(Object.values(STORAGE_KEYS));
  }
});

test('data saved in format 2 opens whole, and its records gain what was asked', async () => {
  const saved = new Map(Object.entries(sample2));
  const { state } = await start(saved);
  const asked = ['delete', 'delete', 'bin', 'delete'];
  const records = JSON.parse(sample2.history).records.map((record, at) => ({
    ...record,
    ...NEW_FIELDS,
    asked: asked[at],
  }));
  expect(Object.values(STORAGE_KEYS)).toEqual(expect.arrayContaining(Object.keys(sample2)));
  for (const [part, key] of Object.entries(STORAGE_KEYS).filter(([, each]) => each in sample2)) {
    const value = key === 'history' ? { version: 3, records } : JSON.parse(sample2[key]);
    const fields = { ...omit(value, 'version'), ...ADDED_TO_PART[part] };
    expect(omit(state[part], '_persist')).toEqual(fields);
    expect(omit(JSON.parse(saved.get(key)), 'version', 'checksum')).toEqual(fields);
    expect(state.saving[part].wasDamaged).toBe(false);
  }
});

test('data saved in format 3 opens whole, and the photos that were kept stay kept', async () => {
  const saved = new Map(Object.entries(sample3));
  const { state } = await start(saved);
  const parts = Object.entries(STORAGE_KEYS).filter(([, key]) => key in sample3);
  expect(parts).toHaveLength(Object.keys(sample3).length);
  for (const [part, key] of parts) {
    const value = omit(JSON.parse(sample3[key]), 'version');
    value.records &&= value.records.map(record => ({ ...record, ...FIELDS_OF_FORMAT_4 }));
    expect(omit(state[part], '_persist')).toEqual({ ...value, ...ADDED_TO_PART[part] });
    expect(state.saving[part].wasDamaged).toBe(false);
    expect(JSON.parse(saved.get(key))).toMatchObject(value);
  }
  const [sizeBytes, modifiedMs] = state.decisions.keys[0]
    .split('-')
    .map(part => parseInt(part, 36));
  expect(state.clean.choices.decisions.isKept({ sizeBytes, modifiedMs })).toBe(true);
});

test('data saved in format 4 opens whole, and stays as it is', async () => {
  const saved = new Map(Object.entries(sample4));
  const { state } = await start(saved);
  expect(Object.keys(sample4)).toEqual(Object.values(STORAGE_KEYS));
  for (const [part, key] of Object.entries(STORAGE_KEYS)) {
    const value = JSON.parse(sample4[key]);
    expect(omit(state[part], '_persist')).toEqual(omit(value, 'version', 'checksum'));
    expect(JSON.parse(saved.get(key))).toEqual(value);
  }
});

test('a bin as 0.2.0 left it opens by cleanup, and comes back whole, the newer version under the real name', async () => {
  for (const [path, { bytes, modifiedMs }] of Object.entries(oldBin.files))
    phone.write({ [path]: { content: bytes, sizeBytes: bytes.length, modifiedMs } });
  const keyValueStore = memoryStore(new Map([['history', oldBin.history]]));
  const owner = await (await Owner.of(phone, { keyValueStore })).refresh();
  const { records } = owner.state.history;
  const cleanups = atOnce(cleanupsOf(atOnce(binEntriesOf(owner.index)), records));
  expect(cleanups.map(({ files, record }) => [files.length, record])).toEqual([
    [3, records[0]],
    [3, records[2]],
  ]);
  expect(await owner.restore()).toMatchObject({ failed: {}, renamedCount: 1 });
  expect(mapValues(phone.contents(), 'bytes')).toEqual({
    'DCIM/Camera/.trashed-1900000000-a.jpg': 'photo',
    'Documents/Años/税.pdf': 'tax',
    'Documents/note (restored).txt': 'first',
    'Documents/note.txt': 'second',
    'SD/Music/b.mp3': 'song',
    'top.bin': 'top',
  });
  expect(Object.values(phone.contents())).toEqual(
    expect.arrayContaining(Object.values(oldBin.files)),
  );
});

test('365 of the largest possible records stay under 1 MB, and lose nothing of their totals', async () => {
  const saved = savedWith();
  const owner = await start(saved);
  const most = { count: 2_000_000, bytes: 99_999_999_999_999 };
  const linesFor = keys => Object.fromEntries(keys.map(key => [key, most]));
  const byReason = linesFor(Object.keys(en.reason).sort((a, b) => b.length - a.length));
  const bySource = linesFor(times(40, nth => `documents WhatsApp Business${nth}`));
  const amounts = linesFor([
    'itemsDeleted',
    'itemsFailed',
    'itemsMoved',
    'bytesFreed',
    'bytesMoved',
    'binnedMs',
  ]);
  for (const { finishedAt } of YEAR) {
    const record = {
      ...emptyRecord(nanoid(), 0),
      ...mapValues(amounts, 'bytes'),
      finishedAt,
      byReason,
      bySource,
    };
    owner.store.dispatch(cleanupRecorded(record));
  }
  await owner.store.dispatch(retrySaving());
  expect(recordsIn(saved)).toHaveLength(365);
  expect(Buffer.byteLength(saved.get('history'))).toBeLessThan(1e6);
  expect(sumBy(Object.values(recordsIn(saved)[0].bySource), 'count')).toBe(40 * most.count);
});

test('a field or a category that is absent gets its default, and is no damage', async () => {
  const { id, finishedAt, byCategory } = YEAR[0];
  const saved = savedWith([{ id, finishedAt, byCategory }]).set(
    'settings',
    '{"version":1,"language":"es"}',
  );
  const { state } = await start(saved);
  expect(state.history.records).toEqual([YEAR[0]]);
  expect(selectSettings(state)).toMatchObject({ largeFileMB: 100, language: 'es' });
  expect(Object.values(state.saving).some(status => status.wasDamaged)).toBe(false);
});

test('one bad field costs only itself', async () => {
  const saved = savedWith([{ ...YEAR[0], itemsFailed: 'x' }]);
  saved.set('settings', '{"version":1,"largeFileMB":-1,"oldFileDays":90,"language":"es"}');
  const { state } = await start(saved);
  expect(selectSettings(state)).toMatchObject({
    largeFileMB: 100,
    oldFileDays: 90,
    language: 'es',
  });
  expect(state.history.records).toEqual([YEAR[0]]);
  expect([state.saving.settings.wasDamaged, state.saving.history.wasDamaged]).toEqual([true, true]);
});

test('a default that was saved while reading failed stays once reading works', async () => {
  const saved = new Map(Object.entries(sample));
  const getItem = jest.fn().mockRejectedValue(new Error('I/O'));
  const owner = await start(saved, { getItem });
  owner.store.dispatch(settingsChanged({ largeFileMB: 100 }));
  getItem.mockImplementation(memoryStore(saved).getItem);
  await owner.store.dispatch(retrySaving());
  expect(JSON.parse(saved.get('settings'))).toMatchObject({ largeFileMB: 100, oldFileDays: 365 });
});

test('an empty stored value is reported as damage', async () => {
  const { state } = await start(savedWith().set('history', ''));
  expect(state.saving.history.wasDamaged).toBe(true);
});

test('damage is set aside once, however many launches find it', async () => {
  const saved = savedWith().set('history', '{"rec');
  const setItem = async (key, value) =>
    key === 'history' ? Promise.reject(new Error('full')) : saved.set(key, value);
  for (let launch = 0; launch < 3; launch++) await start(saved, { setItem });
  expect(saved.get('history.damaged')).toBe('{"rec');
});

test('a deletion starts, stops and ends while a write never answers', async () => {
  const storage = afterEachStep(phone.storage, () => owner.store.dispatch(stopRequested()));
  const keyValueStore = { ...memoryStore(), setItem: () => new Promise(() => {}) };
  const huge = { content: 'A', sizeBytes: 1e9 };
  const owner = await scanned(
    { 'Download/a.part': {}, 'a.jpg': huge, 'b.jpg': huge },
    { storage, keyValueStore },
  );
  owner.selectAll();
  const summary = await within(20_000, owner.delete(), null);
  expect(summary).toMatchObject({ freed: 1e6, untouchedCount: 1 });
  expect(owner.state.saving.history.isUnsaved).toBe(true);
});

test('a declined deletion leaves no record, and pushes none out', async () => {
  const saved = savedWith(YEAR);
  await phone.setAccess({ allFiles: false });
  phone.answerDialog = () => false;
  const owner = await scanned({ 'a.jpg': { ageDays: 400 } }, { keyValueStore: memoryStore(saved) });
  owner.tick('a.jpg');
  expect(await owner.delete()).toMatchObject({ failures: [], untouchedCount: 1 });
  expect(recordsIn(saved)).toEqual(YEAR);
});

test('history keeps the newest 365 records, and no file name', async () => {
  const saved = savedWith(YEAR);
  const record = await cleanUp(await start(saved));
  expect(recordsIn(saved)).toEqual([record, ...YEAR.slice(0, 364)]);
  expect([...saved.values()].join()).not.toMatch(/secret-name|Download\//);
});

describe('365 records survive', () => {
  test('a failed read, and join the cleanups made meanwhile once it works', async () => {
    const saved = savedWith(YEAR);
    let isBroken = true;
    const getItem = async key =>
      isBroken ? Promise.reject(new Error('I/O')) : (saved.get(key) ?? null);
    const owner = await start(saved, { getItem });
    const record = await cleanUp(owner);
    expect(owner.state.saving.history.isUnread).toBe(true);
    expect(saved).toEqual(savedWith(YEAR));

    isBroken = false;
    await Promise.all([owner.store.dispatch(retrySaving()), owner.store.dispatch(retrySaving())]);
    expect(recordsIn(saved)).toEqual([record, ...YEAR.slice(0, 364)]);
    expect(owner.state.saving.history.isUnread).toBe(false);
    expect(owner.state.launch).toMatchObject({
      onboardingDone: true,
      lastScanAt: expect.any(String),
    });
  });

  test('a read that takes 6 s', async () => {
    const saved = savedWith(YEAR);
    const getItem = key =>
      new Promise(resolve => setTimeout(() => resolve(saved.get(key) ?? null), 6000));
    expect((await start(saved, { getItem })).state.history.records).toEqual(YEAR);
    expect(recordsIn(saved)).toEqual(YEAR);
  });

  test.each(['{"largeFileMB":', 'null', '{"version":1,"largeFileMB":-1}'])(
    'settings of %s',
    async damaged => {
      const saved = savedWith(YEAR).set('settings', damaged);
      const { state } = await start(saved);
      expect(state.history.records).toEqual(YEAR);
      expect(recordsIn(saved)).toEqual(YEAR);
      expect(state.saving.settings.wasDamaged).toBe(true);
      expect(saved.get('settings.damaged')).toBe(damaged);
      expect(selectSettings(state).largeFileMB).toBe(100);
    },
  );

  test('one damaged record among them', async () => {
    const saved = savedWith([{ id: 'bad' }, ...YEAR]);
    expect((await start(saved)).state.history.records).toEqual(YEAR);
    expect(recordsIn(saved)).toEqual(YEAR);
  });

  test('a read that returns damaged text only once', async () => {
    const saved = savedWith(YEAR);
    let reads = 0;
    const getItem = async key =>
      key === 'history' && reads++ === 0 ? '{"vers' : (saved.get(key) ?? null);
    expect((await start(saved, { getItem })).state.history.records).toEqual(YEAR);
    expect(recordsIn(saved)).toEqual(YEAR);
  });

  test('an older release of the app', async () => {
    const later = JSON.stringify({ version: 4, cleanups: YEAR });
    const saved = savedWith().set('history', later);
    await cleanUp(await start(saved));
    expect(saved.get('history')).toBe(later);
  });
});

test('truncated history is replaced only once its copy has been set aside', async () => {
  const truncated = savedWith(YEAR).get('history').slice(0, -50);
  const saved = savedWith().set('history', truncated);
  const setItem = async (key, value) =>
    key.endsWith('.damaged') ? Promise.reject(new Error('full')) : saved.set(key, value);
  await cleanUp(await start(saved, { setItem }));
  expect(saved.get('history')).toBe(truncated);

  const record = await cleanUp(await start(saved));
  expect(saved.get('history.damaged')).toBe(truncated);
  expect(recordsIn(saved)).toEqual([record]);
});

test('on a full phone all works, and is saved once there is room', async () => {
  const saved = new Map();
  const setItem = async (key, value) =>
    phone.paths().length > 0 ? Promise.reject(new Error('full')) : saved.set(key, value);
  const owner = await scanned(
    { 'Download/a.part': {} },
    { keyValueStore: { ...memoryStore(saved), setItem } },
  );
  owner.store.dispatch(onboardingFinished());
  await owner.store.dispatch(retrySaving());
  expect(owner.state.saving.launch.isUnsaved).toBe(true);

  owner.selectAll();
  const { record } = await owner.delete();
  expect(record).toMatchObject({ bytesFreed: 1e6, interrupted: false });
  expect(recordsIn(saved)).toEqual([record]);
  expect(JSON.parse(saved.get('launch')).onboardingDone).toBe(true);
  expect(Object.values(owner.state.saving).some(status => status.isUnsaved)).toBe(false);
});
