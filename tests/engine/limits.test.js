import fs from 'node:fs';
import { within } from '../../src/hooks/work/within';
import { jobCancelled } from '../../src/hooks/work/workSlice';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { RealPhone } from '../support/RealPhone';
import { copy } from '../support/withRealPhone';

let phone;
afterEach(() => phone.close());

async function scanWith(javaOptions, files) {
  phone = new RealPhone(javaOptions);
  phone.write(files);
  return (await Owner.of(phone)).scan();
}

/** An owner who taps Cancel when `shouldCancel` says so of an answer to `method`. */
async function cancelling(method, shouldCancel) {
  const answers = [];
  async function watched(...args) {
    const answer = await phone.storage[method](...args);
    if (shouldCancel(answer, answers.push(answer))) owner.store.dispatch(jobCancelled('scan'));
    return answer;
  }
  const owner = await Owner.of(phone, { storage: { ...phone.storage, [method]: watched } });
  await owner.scan();
  return { owner, answers };
}

test('inside one folder of 70,000 files, progress moves and Cancel answers at once', async () => {
  phone = new RealPhone();
  phone.write(
    many(
      70_000,
      index => `DCIM/${index}.jpg`,
      () => ({ content: '', sizeBytes: 10, ageDays: 400 }),
    ),
  );
  phone.write({ 'DCIM/.stfolder': {} });
  let batchesWithFiles = 0;
  let cancelledAt;
  const { owner, answers } = await cancelling('nextListing', (batch, number) => {
    if (batch.names.length > 0 && ++batchesWithFiles === 3) cancelledAt = number;
    return number === cancelledAt;
  });
  expect(answers.slice(cancelledAt).flatMap(batch => batch.names)).toEqual([]);
  expect(owner.results.status).toBe('cancelled');
  expect(owner.results.filesChecked).toBeLessThan(70_000);
  expect(owner.results.sections.duplicateImage).toEqual([]);
  // Partial results still know of the marker, wherever in the folder it came.
  expect(new Set(Object.values(owner.rows))).toEqual(new Set(['old personal synced']));
  expect(owner.state.launch.lastScanAt).toBeUndefined();
});

test('a cancel before the first batch waits for none, and the next scan finds every file', async () => {
  phone = new RealPhone();
  phone.write({ 'a.jpg': copy(5), 'b.jpg': copy(6) });
  const { owner } = await cancelling('refreshIndex', (_, number) => number === 1);
  expect(owner.results).toMatchObject({ status: 'cancelled', filesChecked: 0 });
  await owner.scan();
  expect(owner.results.status).toBe('done');
  expect(owner.rows).toEqual({ 'a.jpg': 'keptCopy', 'b.jpg': 'spareCopy' });
});

test('a cancel while comparing keeps the finished groups and no half-compared one', async () => {
  phone = new RealPhone();
  const huge = { sizeBytes: 200e9 };
  phone.write({
    'a.jpg': copy(5),
    'b.jpg': copy(6),
    'x.jpg': copy(5, huge),
    'y.jpg': copy(6, huge),
  });
  const { owner } = await cancelling('nextComparison', batch => batch.groups.length > 0);
  expect(owner.results.status).toBe('cancelled');
  expect(owner.rows).toEqual({
    'a.jpg': 'keptCopy',
    'b.jpg': 'spareCopy',
    'x.jpg': 'large personal',
    'y.jpg': 'large personal',
  });
});

test('a folder past 200 levels counts as unreadable, and the limit is named', async () => {
  const old = { ageDays: 400 };
  const deepest = `${'d/'.repeat(200)}in.txt`;
  const owner = await scanWith([], { [deepest]: old, [`${'d/'.repeat(201)}out.txt`]: old });
  expect(Object.keys(owner.rows)).toEqual([deepest]);
  expect(owner.results).toMatchObject({
    status: 'done',
    unreadable: 1,
    limits: [{ kind: 'depth', value: 200 }],
  });
});

test.each([
  ['files', 20],
  ['folders', 10],
  ['nameBytes', 50],
])('past the limit of %s the scan ends as incomplete, and names it', async (kind, value) => {
  const owner = await scanWith(
    [`-Dlimit.${kind}=${value}`],
    many(30, index => `f${index}/a.txt`),
  );
  expect(owner.results).toMatchObject({ status: 'incomplete', limits: [{ kind, value }] });
  expect(owner.results.filesChecked).toBeLessThanOrEqual(20);
});

test('a listing that is cut short calls no piece of a download safe, as it may have missed the running one', async () => {
  const owner = await scanWith(['-Dlimit.files=3'], {
    'Download/film.mkv': { sizeBytes: 0 },
    'Download/film.mkv.ytdl': {},
    'Download/film.mkv.part-Frag1': {},
    'Download/film.mkv.part-Frag2': {},
  });
  expect(Object.values(owner.rows)).toEqual(Array(3).fill(expect.stringMatching(/ recent$/)));
});

test('exactly as many files as the limit is a complete scan', async () => {
  const owner = await scanWith(
    ['-Dlimit.files=30'],
    many(30, index => `f${index}/a.txt`),
  );
  expect(owner.results).toMatchObject({ status: 'done', filesChecked: 30, limits: [] });
});

// A tenth of the limits, in a tenth of the heap.
const SMALL_HEAP = ['-Xmx25600000', '-Dlimit.files=200000'];

test('a few files behind 49,000 folders with long names fit the heap', async () => {
  phone = new RealPhone(SMALL_HEAP);
  for (let index = 0; index < 49_000; index++)
    fs.mkdirSync(phone.locate(String(index).padEnd(64, 'x')));
  phone.write({ [`${'d/'.repeat(50)}old.txt`]: { ageDays: 400 } });
  const { results } = await (await Owner.of(phone)).scan();
  expect(results).toMatchObject({ status: 'done', filesChecked: 1 });
});

test('a batch of 1,900,000 files fits the heap', async () => {
  phone = new RealPhone();
  const targets = Array.from({ length: 1_900_000 }, (_, id) => ({ id, keptCopyId: id + 1 }));
  await phone.storage.beginOperation('an earlier scan', targets);
  let refused = 0;
  for (let done = false; !done;) {
    const step = await phone.storage.continueOperation();
    refused += step.outcomes.filter(outcome => outcome === 'stale').length;
    done = step.done;
  }
  expect(refused).toBe(1_900_000);
});

test('a scan ends while no timer fires, as when the app is out of sight', async () => {
  phone = new RealPhone();
  phone.write({ 'Download/a.part': {} });
  const owner = await Owner.of(phone);
  const scan = within(
    20_000,
    Promise.resolve().then(() => owner.scan()),
    null,
  );
  const timers = jest.spyOn(global, 'setTimeout').mockImplementation(() => 0);
  const ended = await scan.finally(() => timers.mockRestore());
  expect(ended.rows).toEqual({ 'Download/a.part': 'partialDownload' });
});
