import range from 'lodash/range';
import { memoryStore } from '../../desktop/HeadlessApp';
import { chooseKeepRule } from '../../src/hooks/clean/cleanActions';
import { entriesRemoved } from '../../src/hooks/keepList/keepListSlice';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { acceptFinding, undoKeep } from '../../src/hooks/safety/acceptFinding';
import { acknowledgeDamage } from '../../src/hooks/saving/acknowledgeDamage';
import { retrySaving } from '../../src/hooks/saving/retrySaving';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));
const old = { ageDays: 400, sizeBytes: 9 };
const savedList = (...entries) => new Map([['kept', JSON.stringify({ version: 1, entries })]]);

test('a kept file leaves Clean at once, and stays out after a restart', async () => {
  const keyValueStore = memoryStore();
  const owner = await scanned(
    { 'Movies/a.mp4': old, 'Movies/b.mp4': old, 'SD/Movies/a.mp4': old },
    { keyValueStore },
  );
  owner.selectCautioned();
  await owner.keep(['Movies/a.mp4']);
  expect(owner.selected).toEqual(['Movies/b.mp4', 'SD/Movies/a.mp4']);
  const later = await scanned({}, { keyValueStore });
  expect(Object.keys(later.rows).sort()).toEqual(['Movies/b.mp4', 'SD/Movies/a.mp4']);
  expect(later.selectAllInFiles()).toEqual(['Movies/b.mp4', 'SD/Movies/a.mp4']);
  expect(later.state.files.leftOutCount).toBe(1);
});

test('a folder covers what is added to it later, and no folder that merely starts alike', async () => {
  const owner = await scanned({ 'Movies/Trip/a.mp4': old });
  await owner.keep(['Movies/Trip/a.mp4'], true);
  phone.write({ 'Movies/Trip/New/b.mp4': old, 'Movies/Trip 2/c.mp4': old });
  expect(Object.keys((await owner.scan()).rows)).toEqual(['Movies/Trip 2/c.mp4']);
});

test.each([
  ['MOVIES/straße/ÉTÉ.MP4', 'Movies/Straße/été.mp4'],
  ['Movies/été', 'Movies/été/a.mp4'.normalize('NFD')],
  ['Movies/ΟΔΟΣ', 'Movies/οδος/a.mp4'],
  ['', 'Movies/a.mp4'],
])('the entry %p covers %s', async (path, file) => {
  const keyValueStore = memoryStore(savedList({ volume: 'internal', path }));
  expect((await scanned({ [file]: old }, { keyValueStore })).rows).toEqual({});
});

test('in a duplicate group a kept file beats both rules, and is never offered even when another is chosen by hand', async () => {
  const owner = await scanned({
    'Download/a.jpg': copy(30),
    'DCIM/Camera/a.jpg': copy(20),
    'Download/b.jpg': copy(2),
  });
  await owner.keep(['Download/a.jpg']);
  owner.store.dispatch(chooseKeepRule('originals'));
  const rows = {
    'Download/a.jpg': 'keptCopy',
    'DCIM/Camera/a.jpg': 'spareCopy original filed',
    'Download/b.jpg': 'spareCopy',
  };
  expect(owner.rows).toEqual(rows);
  expect((await owner.scan()).rows).toEqual(rows);
  owner.keepInstead('DCIM/Camera/a.jpg');
  expect((await owner.scan()).rows).toEqual({
    'DCIM/Camera/a.jpg': 'keptCopy',
    'Download/b.jpg': 'spareCopy',
  });
});

test('a choice that would pass 5,000 entries is refused whole', async () => {
  const entries = range(4999).map(at => ({ volume: 'internal', path: `x/${at}` }));
  const owner = await scanned(
    { 'Movies/a.mp4': old, 'Movies/b.mp4': old },
    { keyValueStore: memoryStore(savedList(...entries)) },
  );
  await owner.keep(['Movies/a.mp4', 'Movies/b.mp4']);
  expect(owner.state.keepSheet).toEqual({ phase: 'tooMany', wanted: 2, room: 1 });
  expect(owner.state.keepList.entries).toHaveLength(4999);
  await owner.keep(['Movies/a.mp4', 'Movies/b.mp4'], true);
  expect(owner.rows).toEqual({});
});

test('while the list cannot be read no bulk selection runs, and once it is read it applies', async () => {
  const store = memoryStore(savedList({ volume: 'internal', path: 'Download/a.part' }));
  let isBroken = true;
  const getItem = key =>
    isBroken && key === 'kept' ? Promise.reject(new Error('busy')) : store.getItem(key);
  const owner = await scanned(
    { 'Download/a.part': {}, 'Download/b.part': {} },
    { keyValueStore: { ...store, getItem } },
  );
  owner.selectAll();
  expect([owner.selected, owner.selectAllInFiles(), owner.state.keepSheet.phase]).toEqual([
    [],
    [],
    'bulkRefused',
  ]);
  isBroken = false;
  await owner.store.dispatch(retrySaving());
  owner.selectAll();
  expect(Object.keys(owner.rows)).toEqual(['Download/b.part']);
  expect(owner.selected).toEqual(['Download/b.part']);
});

test('a damaged entry costs only itself, and holds bulk selections up until its owner has heard', async () => {
  const saved = savedList(
    { volume: 'internal', path: 'Download/a.part', keptAtMs: 'x' },
    { path: 7 },
  );
  const owner = await scanned(
    { 'Download/a.part': {}, 'Download/b.part': {} },
    { keyValueStore: memoryStore(saved) },
  );
  expect(owner.selectAllInFiles()).toEqual([]);
  owner.store.dispatch(acknowledgeDamage());
  expect(owner.selectAllInFiles()).toEqual(['Download/b.part']);
});

test('a list that was cut short holds bulk selections up through every restart, until its owner has heard', async () => {
  const whole = savedList({ volume: 'internal', path: 'Download/a.part' }).get('kept');
  const keyValueStore = memoryStore(new Map([['kept', whole.slice(0, -9)]]));
  async function launch() {
    const owner = await scanned({ 'Download/a.part': {} }, { keyValueStore });
    await owner.store.dispatch(retrySaving());
    return owner;
  }
  await launch();
  const second = await launch();
  expect([second.state.saving.keepList.wasDamaged, second.selectAllInFiles()]).toEqual([true, []]);
  second.store.dispatch(acknowledgeDamage());
  await second.store.dispatch(retrySaving());
  expect((await launch()).selectAllInFiles()).toEqual(['Download/a.part']);
});

test('a kept file that is ticked by itself is named on the confirm sheet', async () => {
  const owner = await scanned({ 'Movies/a.mp4': old, 'Movies/b.mp4': old });
  await owner.keep(['Movies/a.mp4']);
  owner.store.dispatch(deleteFiles(Object.values(owner.files)));
  expect(owner.state.operation.plan.cautions).toEqual([{ caution: 'onKeepList', count: 1 }]);
});

describe('Keep in Safety', () => {
  const disguised = { content: '%PDF-1.7', ageDays: 200, sizeBytes: 9 };
  const PATHS = ['Download/invoice.pdf.apk', 'Download/invoice.pdf (1).apk'];
  let owner;
  let hash;
  const offered = async () => Object.keys((await owner.scan()).rows).sort();

  beforeEach(async () => {
    owner = await (await scanned({ [PATHS[0]]: disguised, [PATHS[1]]: disguised })).review();
    hash = owner.state.safety.results.findings[0].fileHash;
  });

  test('takes every file of that content out of Clean, also one that a later review finds', async () => {
    owner.store.dispatch(acceptFinding(hash));
    expect(owner.rows).toEqual({});
    phone.write({ 'Download/again.pdf.apk': disguised });
    await owner.review();
    expect(await offered()).toEqual([]);
  });

  test('is undone whole, but for an entry that was made with the pin', async () => {
    await owner.keep([PATHS[0]]);
    owner.store.dispatch(acceptFinding(hash));
    owner.store.dispatch(undoKeep(hash));
    expect(await offered()).toEqual([PATHS[1]]);
    expect(Object.keys(owner.findings)).toHaveLength(2);
  });

  test('ends when the folder that covered it leaves the Keep list', async () => {
    await owner.keep(PATHS, true);
    owner.store.dispatch(acceptFinding(hash));
    await owner.does(entriesRemoved(owner.state.keepList.entries));
    expect(Object.keys(owner.findings)).toHaveLength(2);
    expect(await offered()).toHaveLength(2);
  });

  test('ends when its entries are removed from the Keep list', async () => {
    owner.store.dispatch(acceptFinding(hash));
    owner.store.dispatch(entriesRemoved(owner.state.keepList.entries));
    expect(Object.keys((await owner.review()).findings)).toHaveLength(2);
    expect(await offered()).toHaveLength(2);
  });
});
