import { memoryStore } from '../../desktop/HeadlessApp';
import { onboardingFinished } from '../../src/hooks/launch/launchSlice';
import { retrySaving } from '../../src/hooks/store/retrySaving';
import sample from '../saved/version-1.json';
import { Owner } from '../support/Owner';
import { recordOf, savedWith } from '../support/savedData';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const YEAR = Array.from({ length: 365 }, (_, index) =>
  recordOf(`r${index}`, 1.79e12 - index * 864e5, 1000),
);

const recordsIn = saved => JSON.parse(saved.get('history')).records;

async function start(saved, faults = {}) {
  phone.write({ 'Download/secret-name.part': {} });
  const owner = await Owner.of(phone, { keyValueStore: { ...memoryStore(saved), ...faults } });
  // Lets every write that the start causes land.
  await owner.store.dispatch(retrySaving());
  return owner;
}

async function cleanUp(owner) {
  (await owner.scan()).selectAll();
  return (await owner.delete()).record;
}

test('data saved in format 1 opens whole, and is not rewritten', async () => {
  const saved = new Map(Object.entries(sample));
  const { state } = await start(saved);
  expect(state.history.records).toHaveLength(2);
  for (const key of ['history', 'settings', 'launch']) {
    expect({ version: 1, ...state[key], _persist: undefined }).toEqual(JSON.parse(sample[key]));
  }
  expect(Object.fromEntries(saved)).toEqual(sample);
});

test('history keeps the newest 365 records, and no file name', async () => {
  const saved = savedWith(YEAR);
  const record = await cleanUp(await start(saved));
  expect(recordsIn(saved)).toEqual([record, ...YEAR.slice(0, 364)]);
  expect([...saved.values()].join()).not.toMatch(/secret-name|Download\//);
});

describe('case 19: 365 records survive', () => {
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
      expect(JSON.parse(saved.get('settings'))).toMatchObject({ largeFileMB: 100 });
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
    const later = JSON.stringify({ version: 2, cleanups: YEAR });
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

test('case 21: on a full phone all works, and is saved once there is room', async () => {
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
