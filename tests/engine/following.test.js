import fs from 'node:fs';
import { memoryStore } from '../../desktop/HeadlessApp';
import { writeSparseFile } from '../../desktop/sample/writeSparseFile';
import { selectAll } from '../../src/hooks/clean/cleanActions';
import { changeBetween } from '../../src/hooks/fileIndex/rules/IndexChange';
import { overviewOf } from '../../src/hooks/files/rules/Overview';
import { cutOffsAt } from '../../src/hooks/files/rules/Scope';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { undo } from '../../src/hooks/operations/undo/undo';
import { selectFlaggedIds } from '../../src/hooks/safety/acceptedFindingsSlice';
import { atOnce } from '../../src/hooks/work/rules/Work';
import { jobCancelled } from '../../src/hooks/work/workSlice';
import { afterEachStep } from '../support/afterEachStep';
import { DAY_MS } from '../support/fileState';
import { many } from '../support/many';
import { Owner, testPathOf } from '../support/Owner';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const small = content => ({ content, sizeBytes: 9 });
const FILMS = {
  'Download/film.mp4': copy(5, { sizeBytes: 150e6 }),
  'Download/film (1).mp4': copy(10, { sizeBytes: 150e6 }),
};

/** Calls `look` on every state from now on in which no job runs and no operation, as a screen could show it. */
function whileAtRest(owner, look) {
  owner.store.subscribe(() => {
    const { work, operation } = owner.state;
    const isBusy = Object.values(work.jobs).some(job => job.phase === 'running');
    if (!isBusy && operation.phase !== 'running') look();
  });
}

async function moveToBin(owner, paths) {
  owner.store.dispatch(deleteFiles(paths.map(path => owner.files[path])));
  await owner.does(confirm('bin'));
}

test('the index announces what is gone, came, changed and moved, for files and folders', async () => {
  phone.makeFolders('Old/empty');
  const owner = await scanned({
    'A/gone': small('A'),
    'A/edited': small('B'),
    'A/binned': small('C'),
  });
  const earlier = owner.index;
  await owner.binInFiles('A/binned');
  ['A/gone', 'Old/empty'].forEach(path => phone.remove(path));
  phone.edit('A/edited');
  phone.write({ 'A/.nomedia': small('') });
  phone.makeFolders('New');
  const { gone, came, changed, moved, folders } = atOnce(
    changeBetween(earlier, (await owner.refresh()).index),
  );
  const pathsOf = some => some.map(folder => folder.path).filter(path => path[0] !== '.');
  expect([gone, came, changed.map(each => each.after)].map(files => files.map(testPathOf))).toEqual(
    [['A/gone'], ['A/.nomedia'], ['A/edited']],
  );
  expect(moved).toEqual([
    { before: expect.objectContaining({ id: owner.binned[0].id }), after: owner.binned[0] },
  ]);
  expect([folders.gone, folders.came, folders.changed].map(pathsOf)).toEqual([
    ['Old/empty'],
    ['New'],
    ['A'],
  ]);
});

test.each([
  [
    'Clean',
    owner => owner.does(selectAll(owner.results.sections.duplicateFile)).then(() => owner.delete()),
  ],
  ['Files', owner => owner.deleteInFiles(['Download/film (1).mp4'])],
])('once an extra copy is deleted in %s, the survivor is in Large or old', async (_, remove) => {
  const owner = await scanned(FILMS);
  await remove(owner);
  expect(owner.rows).toEqual({ 'Download/film.mp4': 'large personal' });
  expect(owner.results.bytesRead).toBe(0);
});

test('what comparisons learned goes to the bin with a file, and comes back', async () => {
  const beginComparison = jest.fn(phone.storage.beginComparison);
  const owner = await scanned(FILMS, { storage: { ...phone.storage, beginComparison } });
  const { rows } = owner;
  await moveToBin(owner, ['Download/film (1).mp4']);
  await owner.does(undo());
  expect([owner.rows, beginComparison.mock.calls.length]).toEqual([rows, 1]);
  owner.closeSummary();
  expect((await owner.scan()).results.bytesRead).toBe(0);
});

test('a download that grew, and so was refused, never leaves Clean', async () => {
  const path = 'Download/a.crdownload';
  const owner = await scanned({ [path]: small('A') });
  const seen = new Set();
  whileAtRest(owner, () => seen.add(Object.keys(owner.rows).join()));
  owner.selectAll();
  fs.appendFileSync(phone.locate(path), 'more');
  expect((await owner.delete()).failed).toEqual({ [path]: 'changed' });
  expect([[...seen], owner.rows[path]]).toEqual([[path], 'partialDownload recent']);
});

test.each([
  ['grew', 'Download/a.exe', path => fs.appendFileSync(path, 'more')],
  ['was renamed', 'Download/b.exe', path => fs.renameSync(path, path.replace('a.exe', 'b.exe'))],
])('a flagged file that %s outside the app never leaves Safety', async (_, now, change) => {
  const owner = await (await scanned({ 'Download/a.exe': small('A') })).review();
  const counts = new Set();
  whileAtRest(owner, () => counts.add(Object.keys(owner.findings).length));
  change(phone.locate('Download/a.exe'));
  await owner.deleteInFiles(['Download/a.exe']);
  expect([[...counts], Object.keys(owner.findings)]).toEqual([[1], [now]]);
});

test('a flagged file is flagged at every moment of a change, a move to the bin, a new review and its return', async () => {
  const owner = await (await scanned({ 'Download/a.exe': small('A') })).review();
  const unflagged = [];
  owner.store.subscribe(() =>
    unflagged.push(
      ...owner.index.present.files.filter(file => !selectFlaggedIds(owner.state).has(file.id)),
    ),
  );
  phone.edit('Download/a.exe');
  await (await owner.refresh()).binInFiles('Download/a.exe');
  expect((await owner.review()).findings).toEqual({});
  await owner.restore();
  expect([unflagged, owner.findings]).toEqual([[], { 'Download/a.exe': 'medium unsafeEnding' }]);
});

test('a kept file that comes back under another name is still on the Keep list', async () => {
  const old = { ageDays: 400 };
  const owner = await scanned({ 'Movies/a.mp4': old });
  await owner.keep(['Movies/a.mp4']);
  await owner.binInFiles('Movies/a.mp4');
  phone.write({ 'Movies/a.mp4': { ageDays: 1, content: 'B' } });
  await (await owner.refresh()).restore();
  expect([phone.paths()[0], owner.rows]).toEqual(['Movies/a (restored).mp4', {}]);
});

test('Undo brings back exactly its files after the index has been replaced', async () => {
  const owner = await scanned(
    many(
      30,
      at => `A/${at}.txt`,
      at => small(`${at}`),
    ),
  );
  await owner.binInFiles('A/0.txt', 'A/1.txt');
  const before = phone.contents();
  const { indexId } = owner.index;
  await moveToBin(owner, ['A/2.txt', 'A/17.txt']);
  phone.restartEngine();
  expect((await owner.refresh()).index.indexId).not.toBe(indexId);
  await owner.does(undo());
  expect(phone.contents()).toEqual(before);
});

describe('results and ticks stay', () => {
  let owner;
  let onBatch;
  const TICKED = ['Download/a.part', 'Download/film (1).mp4'];

  beforeEach(async () => {
    onBatch = () => {};
    async function nextListing(indexId) {
      const batch = await phone.storage.nextListing(indexId);
      return onBatch(batch) ?? batch;
    }
    await phone.setAccess({ media: 'denied', photoLocations: false });
    owner = await scanned(
      { ...FILMS, 'Download/a.part': {}, 'Download/b.tmp': {} },
      { storage: { ...phone.storage, nextListing } },
    );
    owner.selectAll();
  });
  const whatStays = () => [owner.selected, owner.results.status, owner.state.work.jobs.scan.phase];

  test('when media access is granted beside All Files Access', async () => {
    await phone.setAccess({ media: 'granted', photoLocations: true });
    await owner.scan();
    expect([whatStays(), owner.results.bytesRead]).toEqual([[TICKED, 'done', 'idle'], 0]);
  });

  test('when a rescan is cancelled, and the next one lacks nothing', async () => {
    const { rows } = owner;
    phone.write({ 'Download/new.part': {} });
    onBatch = batch => {
      owner.store.dispatch(jobCancelled('scan'));
      onBatch = () => {};
      return { ...batch, end: null };
    };
    await owner.scan();
    expect([whatStays(), owner.rows]).toEqual([[TICKED, 'done', 'idle'], rows]);
    expect((await owner.scan()).rows).toEqual({ ...rows, 'Download/new.part': 'partialDownload' });
  });

  test('when a refresh fails, and the next one tells what the failed one lost', async () => {
    phone.write({ 'Download/New/c.txt': {} });
    phone.remove('Download/b.tmp');
    onBatch = batch => {
      if (batch.end) throw new Error('Out of memory');
    };
    await owner.refresh();
    expect([whatStays(), owner.state.fileIndex.failureCause]).toEqual([
      [TICKED, 'done', 'idle'],
      'Out of memory',
    ]);
    onBatch = () => {};
    expect(Object.keys((await owner.refresh()).files).sort()).toEqual(phone.paths());
    expect(whatStays()).toEqual([TICKED, 'done', 'idle']);
  });
});

test('a move in which every file fails is recorded as a move', async () => {
  const owner = await scanned({ 'A/a.txt': small('A') });
  phone.protect('A');
  await owner.binInFiles('A/a.txt');
  expect(owner.state.history.records).toMatchObject([
    { asked: 'bin', itemsMoved: 0, itemsFailed: 1 },
  ]);
});

test('a kill during an Undo leaves the record of an interrupted move', async () => {
  const saved = new Map();
  let onStep = () => {};
  const storage = afterEachStep(phone.storage, () => onStep());
  const owner = await scanned(
    { 'A/a.txt': small('A') },
    { storage, keyValueStore: memoryStore(saved) },
  );
  await moveToBin(owner, ['A/a.txt']);
  await new Promise(killed => {
    onStep = () => new Promise(() => killed());
    owner.store.dispatch(undo());
  });
  const restarted = await Owner.of(phone, { keyValueStore: memoryStore(saved) });
  expect(restarted.state.history.records).toMatchObject([{ asked: 'bin', interrupted: true }]);
});

// Only GNU's stat tells the room.
(process.platform === 'linux' ? test : test.skip)(
  'a download that only reserves its length has one size everywhere',
  async () => {
    const path = 'Movies/film.mkv.part';
    phone.makeFolders('Movies');
    writeSparseFile(phone.locate(path), Buffer.alloc(2 ** 20, 1), 2e9, phone.nowMs - 400 * DAY_MS);
    const owner = await scanned({});
    const { categories } = atOnce(
      overviewOf(owner.index.present.files, cutOffsAt(phone.nowMs, 100)),
    );
    expect([owner.rows[path], categories.large.count]).toEqual(['old personal', 0]);
    owner.tick(path);
    const sizes = [categories.other.bytes, owner.item(path).sizeBytes, owner.openSheet().bytes];
    sizes.push((await owner.confirm('bin')).record.bytesMoved);
    const restarted = await (await Owner.of(phone)).refresh();
    sizes.push(restarted.binned[0].sizeBytes, (await restarted.deleteFromBin()).freed);
    expect(sizes).toEqual(Array(6).fill(2 ** 20));
  },
);

test('600 files under a limit of 1,000 all go to the bin, and come back', async () => {
  phone.restartEngine(['-Dlimit.files=1000']);
  const files = many(
    600,
    at => `A/${at}.txt`,
    at => small(`${at}`),
  );
  const owner = await scanned(files);
  expect((await owner.binInFiles(...Object.keys(files))).failed).toEqual({});
  expect([owner.binned.length, (await owner.restore()).handled.length]).toEqual([600, 600]);
  expect((await owner.refresh()).index.status).toBe('done');
});

test('2,000 binned files of one name each come back under a name of their own', async () => {
  const owner = await scanned(
    many(
      2000,
      at => `.StorageCleanerBin/${1000 + at}/A/a.txt`,
      at => small(`${at}`),
    ),
  );
  expect(await owner.restore()).toMatchObject({ renamedCount: 1999, failed: {} });
  expect([phone.paths().length, phone.folders()]).toEqual([2000, ['.StorageCleanerBin', 'A']]);
  expect(phone.paths()).toContain('A/a (restored 1999).txt');
});
