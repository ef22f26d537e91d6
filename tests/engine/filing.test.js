import fs from 'node:fs';
import { memoryStore } from '../../desktop/HeadlessApp';
import { MAX_KEEP_ENTRIES } from '../../src/hooks/keepList/rules/KeepList';
import { entriesAdded } from '../../src/hooks/keepList/keepListSlice';
import { stopRequested } from '../../src/hooks/operations/operationSlice';
import { selectFindings } from '../../src/hooks/safety/acceptedFindingsSlice';
import { acceptFinding } from '../../src/hooks/safety/acceptFinding';
import { afterEachStep } from '../support/afterEachStep';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { testOffCards } from '../support/RealPhone';
import { until } from '../support/until';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const small = { sizeBytes: 40 };
const listed = owner => Object.keys(owner.files).sort();
const keptPaths = owner =>
  owner.state.keepList.entries.map(({ volume, path }) => `${volume}:${path}`).sort();
const VIDEO = 'Movies/v.mp4';

/** With no stretch of zeros, so that all of it has to be written. */
function writeVideo(sizeBytes = 300e6) {
  phone.write({ [VIDEO]: { sizeBytes: 0 } });
  fs.writeFileSync(phone.locate(VIDEO), Buffer.alloc(sizeBytes, 'frames!'));
  const date = new Date(phone.nowMs - 400 * 86_400_000);
  fs.utimesSync(phone.locate(VIDEO), date, date);
  return date.getTime();
}

const isWholeVideo = (path, sizeBytes = 300e6) =>
  fs.readFileSync(phone.locate(path)).equals(Buffer.alloc(sizeBytes, 'frames!'));

test('files are filed into a new folder, one is renamed, and each step can be undone', async () => {
  const owner = await scanned({
    'Download/a.pdf': small,
    'Download/b.pdf': small,
    'Documents/x': small,
  });
  const before = phone.contents();
  expect(await owner.makeFolder('Documents/', 'Impuestos 税')).toBe('ok');
  expect(
    await owner.move(['Download/a.pdf', 'Download/b.pdf'], 'Documents/Impuestos 税/'),
  ).toMatchObject({ failed: {}, record: null });
  await owner.rename('Documents/Impuestos 税/a.pdf', 'año 2026.pdf');
  expect(phone.paths()).toEqual([
    'Documents/Impuestos 税/año 2026.pdf',
    'Documents/Impuestos 税/b.pdf',
    'Documents/x',
  ]);
  expect(listed(owner)).toEqual(phone.paths());
  await owner.undo();
  await owner.move(['Documents/Impuestos 税/a.pdf', 'Documents/Impuestos 税/b.pdf'], 'Download/');
  expect(phone.contents()).toEqual(before);
  expect(owner.state.history.records).toEqual([]);
  expect(owner.state.launch.recentPlaces.map(({ path }) => path)).toEqual([
    'Download',
    'Documents/Impuestos 税',
  ]);
});

describe('a large video that goes to the card', () => {
  test('arrives with its date, counts as room gained, and comes back with Undo', async () => {
    const modifiedMs = writeVideo();
    const owner = await scanned({});
    const { record } = await owner.move([VIDEO], 'SD/');
    expect(record).toMatchObject({
      asked: 'move',
      itemsMoved: 1,
      bytesFreed: 300e6,
      bytesMoved: 0,
    });
    expect([phone.paths(), phone.folders(1)]).toEqual([['SD/v.mp4'], []]);
    expect(fs.statSync(phone.locate('SD/v.mp4')).mtimeMs).toBe(modifiedMs);
    expect(await owner.undo()).toMatchObject({ failed: {} });
    expect([phone.paths(), isWholeVideo(VIDEO), owner.state.history.records]).toEqual([
      [VIDEO],
      true,
      [],
    ]);
    expect(fs.statSync(phone.locate(VIDEO)).mtimeMs).toBe(modifiedMs);
  });

  /** Does `act` once, as soon as the copy is under way. */
  async function midway(act, services) {
    writeVideo();
    let hasActed = false;
    const storage = afterEachStep(phone.storage, async step => {
      if (hasActed || step.checked === 0) return;
      expect(step.done).toBe(false);
      hasActed = true;
      await act(owner);
    });
    const owner = await scanned({}, { storage, ...services });
    return [owner, await owner.move([VIDEO], 'SD/')];
  }

  test('can be stopped, which leaves nothing on the card', async () => {
    const [owner, summary] = await midway(({ store }) => store.dispatch(stopRequested()));
    expect(summary).toMatchObject({ untouchedCount: 1, failed: {} });
    await until(() => phone.paths().length === 1);
    expect([phone.paths(), isWholeVideo(VIDEO)]).toEqual([[VIDEO], true]);
    expect((await owner.refresh()).state.fileIndex.failureCause).toBeNull();
  });

  test('stays whole if the card is pulled', async () => {
    const [, summary] = await midway(() =>
      phone.mounts[1] ? phone.mounts[1].pull() : phone.ejectCard(),
    );
    expect(summary.failed).toEqual({ [VIDEO]: 'unreachable' });
    phone.insertCard();
    expect([isWholeVideo(VIDEO), phone.paths().includes('SD/v.mp4')]).toEqual([true, false]);
  });

  test('is left alone if it changes meanwhile', async () => {
    const [, summary] = await midway(() => phone.edit(VIDEO));
    expect([summary.failed, phone.paths()]).toEqual([{ [VIDEO]: 'changed' }, [VIDEO]]);
  });

  test('leaves only a safe leftover if the app is killed', async () => {
    await midway(() => phone.restartEngine());
    const owner = await (await Owner.of(phone)).scan();
    const [, leftover] = phone.paths();
    expect(leftover).toMatch(/^SD\/\.StorageCleanerCopies\/.+\.copy$/);
    expect(owner.suggested.safe).toEqual([leftover]);
    expect(owner.rows[leftover]).toBe('unfinishedCopy');
    expect(isWholeVideo(VIDEO)).toBe(true);
  });
});

test('letter case alone can change, and a name that differs only in it is taken', async () => {
  const owner = await scanned({
    'Documents/Notes.md': small,
    'Abc/b.jpg': small,
    'Abc/c.jpg': small,
  });
  const contents = Object.values(phone.contents());
  await owner.rename('Documents/Notes.md', 'notes.md');
  expect(await owner.rename('Abc/', 'abc')).toMatchObject({ folderOutcomes: ['ok'] });
  expect((await owner.rename('abc/b.jpg', 'C.JPG')).failed).toEqual({ 'abc/b.jpg': 'nameTaken' });
  expect(await owner.rename('abc/', 'DOCUMENTS')).toMatchObject({ folderOutcomes: ['nameTaken'] });
  expect(await owner.makeFolder('/', 'ABC')).toBe('nameTaken');
  expect(phone.paths()).toEqual(['Documents/notes.md', 'abc/b.jpg', 'abc/c.jpg']);
  expect(listed(owner)).toEqual(phone.paths());
  expect(Object.values(phone.contents())).toEqual(expect.arrayContaining(contents));
});

test.each(['../b', '..', 'a/b', 'é'.repeat(256)])(
  'the engine too refuses a name that leads elsewhere or is too long (%#)',
  async name => {
    const owner = await scanned({ 'A/a': small });
    expect((await owner.rename('A/a', name)).failed).toEqual({ 'A/a': 'badName' });
    expect(await owner.makeFolder('A/', name)).toBe('badName');
    expect([phone.paths(), phone.folders()]).toEqual([['A/a'], ['A']]);
  },
);

test('a clash asks first, and then keeps both or skips, on one volume or to another', async () => {
  const owner = await scanned({
    'A/a.jpg': small,
    'A/b.jpg': small,
    'B/A.JPG': small,
    'SD/B/A.JPG': small,
    'SD/B/b.jpg/x': small,
  });
  const before = phone.contents();
  const both = ['A/a.jpg', 'A/b.jpg'];
  expect(await owner.move(both, 'B/')).toEqual({ clashes: { count: 1, firstName: 'a.jpg' } });
  expect(await owner.move(both, 'SD/B/')).toMatchObject({ clashes: { count: 2 } });
  expect(await owner.move(both, 'B/', 'skip')).toMatchObject({
    skippedCount: 1,
    failed: {},
    untouchedCount: 0,
  });
  await owner.undo();
  const { renames } = await owner.move(both, 'SD/B/', 'keepBoth');
  expect(
    renames.map(({ item, absolutePath }) => [item.name, absolutePath.split('/').at(-1)]).sort(),
  ).toEqual([
    ['a.jpg', 'a (2).jpg'],
    ['b.jpg', 'b (2).jpg'],
  ]);
  await owner.undo();
  expect(phone.contents()).toEqual(before);
});

test('a name that is taken after the owner was asked is refused, and not overwritten', async () => {
  const owner = await scanned({ 'A/a.jpg': small, 'B/x': small, 'SD/B/x': small });
  phone.write({ 'B/a.jpg': small, 'SD/B/A.jpg': small });
  const before = phone.contents();
  for (const destination of ['B/', 'SD/B/'])
    expect((await owner.move(['A/a.jpg'], destination, 'refuse')).failed).toEqual({
      'A/a.jpg': 'nameTaken',
    });
  expect(phone.contents()).toEqual(before);
});

test('an empty folder joins a full one of its name, whose photos survive, and Undo parts them again', async () => {
  phone.makeFolders('A/Trip');
  const owner = await scanned(
    many(
      20,
      n => `B/trip/${n}.jpg`,
      () => small,
    ),
  );
  const before = phone.contents();
  await owner.move(['A/Trip/'], 'B/');
  expect([phone.contents(), phone.folders()]).toEqual([before, ['A', 'B', 'B/trip']]);
  await owner.undo();
  expect([phone.contents(), phone.folders()]).toEqual([before, ['A', 'A/Trip', 'B', 'B/trip']]);
});

test.each(['B/', 'SD/B/'])(
  'the rest of a half-finished move to %s merges, with its empty folders',
  async to => {
    phone.makeFolders('A/Trip/day 3/.empty');
    const owner = await scanned({
      [`${to}Trip/1.jpg`]: small,
      'A/Trip/2.jpg': small,
      'A/Trip/day 2/3.jpg': small,
    });
    const before = [phone.contents(), phone.folders(), phone.folders(1)];
    expect(await owner.move(['A/Trip/'], to)).toMatchObject({ failed: {} });
    expect(phone.paths()).toEqual([`${to}Trip/1.jpg`, `${to}Trip/2.jpg`, `${to}Trip/day 2/3.jpg`]);
    expect(Object.keys(owner.folders)).toContain(`${to}Trip/day 3/.empty/`);
    expect(phone.folders()).not.toContain('A/Trip');
    await owner.undo();
    expect([phone.contents(), phone.folders(), phone.folders(1)]).toEqual(before);
  },
);

test('a folder that Android needs stays when its files go', async () => {
  const owner = await scanned({ 'DCIM/Camera/a.jpg': small });
  await owner.move(['DCIM/'], 'SD/');
  expect([phone.paths(), phone.folders()]).toEqual([['SD/DCIM/Camera/a.jpg'], ['DCIM']]);
});

test('a copy leaves its source, keeps its date, and is in every tab at once', async () => {
  phone.makeFolders('Pictures/Trip/empty');
  const owner = await scanned({ 'Pictures/Trip/a.jpg': {} });
  expect(await owner.copy(['Pictures/Trip/'], 'SD/')).toMatchObject({ failed: {}, record: null });
  await owner.copy(['Pictures/Trip/a.jpg'], 'Pictures/Trip/', 'keepBoth');
  const contents = phone.contents();
  expect(Object.keys(contents)).toEqual([
    'Pictures/Trip/a (2).jpg',
    'Pictures/Trip/a.jpg',
    'SD/Trip/a.jpg',
  ]);
  expect(new Set(Object.values(contents).map(JSON.stringify)).size).toBe(1);
  expect(Object.keys(owner.rows).sort()).toEqual(phone.paths());
  expect([phone.folders(), phone.folders(1)]).toEqual([
    ['Pictures', 'Pictures/Trip', 'Pictures/Trip/empty'],
    ['Trip', 'Trip/empty'],
  ]);
});

test('the bin and closed folders are no destinations, and nothing leaves the bin but by Restore', async () => {
  const owner = await scanned({ 'A/data/a': small, 'A/b': small, 'Android/x': small });
  await owner.binInFiles('A/b');
  const before = [phone.paths(), phone.folders()];
  const [binned] = before[0];
  expect((await owner.move(['A/data/'], 'Android/')).failed).toEqual({
    'A/data/a': 'noDestination',
  });
  expect((await owner.move(['A/data/a'], '.StorageCleanerBin/')).failed).toEqual({
    'A/data/a': 'noDestination',
  });
  expect((await owner.move([binned], 'A/')).failed).toEqual({ [binned]: 'notMoved' });
  expect((await owner.rename('.StorageCleanerBin/', 'x')).folderOutcomes).toEqual([
    'noDestination',
  ]);
  expect([phone.paths(), phone.folders()]).toEqual(before);
});

testOffCards(
  'a source that cannot be removed stays the only one, and a link leads nowhere',
  async () => {
    const owner = await scanned({ 'A/a': small, 'B/x': small, 'C/c': small });
    phone.protect('A');
    expect((await owner.move(['A/a'], 'SD/')).failed).toEqual({ 'A/a': 'notMoved' });
    phone.remove('B');
    fs.symlinkSync(phone.locate('SD/'), phone.locate('B'));
    expect(Object.keys((await owner.move(['C/c'], 'B/')).failed)).toEqual(['C/c']);
    expect(phone.paths()).toEqual(['A/a', 'C/c']);
  },
);

describe('what the app knows of a file goes with it', () => {
  const PROGRAM = { content: 'MZ', sizeBytes: 100 };

  test('a kept folder with a flagged file is renamed and then moved', async () => {
    const owner = await scanned({
      'Download/Old/bill.pdf.exe': PROGRAM,
      'Download/Old/a.part': { ageDays: 30 },
    });
    await owner.keep(['Download/Old/a.part'], true);
    await owner.review();
    await owner.rename('Download/Old/', 'New');
    expect(keptPaths(owner)).toEqual(['internal:Download/New']);
    await owner.move(['Download/New/'], 'SD/');
    expect(keptPaths(owner)).toEqual(['SD:New']);
    expect([Object.keys(owner.findings), owner.selectAllInFiles()]).toEqual([
      ['SD/New/bill.pdf.exe'],
      [],
    ]);
    await owner.undo();
    expect(keptPaths(owner)).toEqual(['internal:Download/New']);
  });

  test('a file that leaves a kept folder stays kept, and a skipped one keeps no other', async () => {
    const owner = await scanned({ 'A/a': small, 'A/b': small, 'B/b': small });
    await owner.keep(['A/a'], true);
    await owner.move(['A/a', 'A/b'], 'B/', 'skip');
    expect(keptPaths(owner)).toEqual(['internal:A', 'internal:B/a']);
    await owner.undo();
    expect(keptPaths(owner)).toEqual(['internal:A']);
  });

  test('a file that was kept in Safety stays so, also in a folder that is renamed', async () => {
    const owner = await (await scanned({ 'Download/x/run.exe': PROGRAM })).review();
    await owner.does(acceptFinding(selectFindings(owner.state).pending[0].fileHash));
    await owner.rename('Download/x/run.exe', 'Run.exe');
    await owner.rename('Download/x/', 'y');
    expect([keptPaths(owner), owner.findings]).toEqual([['internal:Download/y/Run.exe'], {}]);
  });

  test('a full Keep list keeps the whole folder that kept files go to', async () => {
    const owner = await scanned({ 'A/a': small, 'A/b': small, 'B/x': small });
    const entryAt = path => ({ volume: 'internal', path, isFolder: true, keptAtMs: 1 });
    const entries = ['A', ...Array(MAX_KEEP_ENTRIES - 2).keys()].map(path => entryAt(`${path}`));
    owner.store.dispatch(entriesAdded({ entries, files: [] }));
    await owner.move(['A/a', 'A/b'], 'B/');
    expect([owner.state.keepList.entries.length, owner.selectAllInFiles()]).toEqual([
      MAX_KEEP_ENTRIES,
      [],
    ]);
  });

  test('a kept file is kept at its new place though the app is killed as it gets there', async () => {
    const saved = new Map();
    let atKill;
    const storage = afterEachStep(phone.storage, () => (atKill ??= new Map(saved)));
    const owner = await scanned(
      { 'A/a': small, 'B/x': small },
      { storage, keyValueStore: memoryStore(saved) },
    );
    await owner.keep(['A/a']);
    await owner.move(['A/a'], 'B/');
    const next = await (await Owner.of(phone, { keyValueStore: memoryStore(atKill) })).scan();
    expect(next.selectAllInFiles()).toEqual(['B/x']);
  });
});

test('the media index hears of every path', async () => {
  const log = `${phone.home}/media.log`;
  phone.restartEngine([`-Dmedia.log=${log}`]);
  const owner = await scanned({ 'A/a.jpg': small });
  await owner.rename('A/', 'B');
  await owner.copy(['B/a.jpg'], '/');
  await owner.move(['B/a.jpg'], 'SD/');
  const paths = ['A/a.jpg', 'B/a.jpg', 'A', 'B', 'a.jpg', 'B/a.jpg', 'SD/a.jpg'];
  expect(fs.readFileSync(log, 'utf8').trim().split('\n')).toEqual(
    paths.map(path => phone.locate(path)),
  );
});
