import fs from 'node:fs';
import { join } from 'node:path';
import { memoryStore } from '../../desktop/HeadlessApp';
import { restore } from '../../src/hooks/bin/binActions';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { renameTo, transferTo } from '../../src/hooks/operations/filing/filingActions';
import { afterEachStep } from '../support/afterEachStep';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { PausingPhone } from '../support/PausingPhone';
import { withRealPhone } from '../support/withRealPhone';

const OVER_A_STEP_MS = 60;

let phone, saved, storage;
withRealPhone(fresh => ([phone, saved] = [fresh, new Map()]), PausingPhone);

const small = (...paths) => Object.fromEntries(paths.map(path => [path, { sizeBytes: 5000 }]));
const bytesOf = () =>
  Object.values(phone.contents())
    .map(({ bytes }) => bytes)
    .sort();

/** An app whose engine pauses before each `call`. */
async function started(files, call) {
  phone.write(files);
  if (call) await phone.pauseBefore(call);
  phone.givePrivateFolder();
  storage = { ...phone.storage };
  return Owner.starting(phone, { storage, keyValueStore: memoryStore(saved) });
}

/** Kills the app and its engine in the first pause in which that `isDue`, and starts them again. */
async function killedIn(owner, action, isDue) {
  const killed = new Promise(resolve =>
    phone.inPause(() => {
      const atKill = new Map(saved);
      // The killed app must not reach the next engine.
      for (const name of Object.keys(storage)) storage[name] = () => new Promise(() => {});
      phone.restartEngine([]).then(() => resolve(atKill));
    }, isDue),
  );
  owner.store.dispatch(action);
  saved = await killed;
  phone.givePrivateFolder();
  return Owner.starting(phone, { keyValueStore: memoryStore(saved) });
}

const move = (owner, paths, to, onClash) =>
  transferTo('move', owner.choose(paths), owner.folders[to], onClash);

const exists = path => fs.existsSync(phone.locate(path));

describe('a move that a kill cuts short', () => {
  test.each([
    ['to a card', 'A', 'SD/'],
    ['from a card', 'SD/A', '/'],
  ])('%s is told of, and goes on without a clash', async (_, folder, to) => {
    const paths = ['a', 'b', 'c', 'sub/d'].map(name => `${folder}/${name}`);
    const first = await started(small(...paths), 'delete');
    const before = bytesOf();
    // The first source is about to go, so its copy has its name.
    const owner = await killedIn(first, move(first, [`${folder}/`], to));
    const { doneCount, bothCount, leftCount } = await owner.settled();
    expect([doneCount, bothCount + leftCount]).toEqual([0, 4]);
    expect(bothCount).toBeGreaterThan(0);
    expect(phone.paths()).toHaveLength(4 + bothCount);

    expect(await owner.goOn()).toMatchObject({ failed: {}, renamedCount: 0 });
    const moved = paths.map(path => (to === '/' ? path.slice(3) : to + path));
    expect([phone.paths(), bytesOf(), exists(folder), phone.notes]).toEqual([
      moved,
      before,
      false,
      [],
    ]);
  });

  test('leaves neither a reserved name nor an unfinished copy', async () => {
    const first = await started(small('A/a', 'A/b'), 'rename');
    const before = phone.contents();
    const owner = await killedIn(first, move(first, ['A/a', 'A/b'], 'SD/'));
    expect(await owner.settled()).toEqual({
      name: 'move',
      doneCount: 0,
      bothCount: 0,
      leftCount: 2,
    });
    expect([phone.contents(), phone.folders(1)]).toEqual([before, []]);
  });

  test('leaves a kept file kept under its number, and not the file that had its name', async () => {
    const first = await started(small('A/a.jpg', 'A/z.jpg', 'B/a.jpg', 'B/z.jpg'), 'reserve');
    await first.keep(['A/a.jpg', 'A/z.jpg']);
    const action = move(first, ['A/a.jpg', 'A/z.jpg'], 'B/', 'keepBoth');
    const owner = await killedIn(first, action, () => !exists('A/a.jpg'));
    expect(await owner.settled()).toMatchObject({ doneCount: 1, leftCount: 1 });
    expect(owner.keptPaths).toEqual(['A/z.jpg', 'B/a (2).jpg']);
    expect(owner.state.keepList.entries).toHaveLength(2);
  });
});

test('a change of letter case that a kill cuts short gives the file its name back', async () => {
  const first = await started(small('A/a.jpg'), 'rename');
  await first.keep(['A/a.jpg']);
  const action = renameTo(first.choose(['A/a.jpg']), 'A.jpg');
  const owner = await killedIn(first, action, () => !exists('A/a.jpg'));
  expect([phone.paths(), owner.keptPaths]).toEqual([['A/a.jpg'], ['A/a.jpg']]);
});

test('a kept file that is restored under another name stays kept through a kill', async () => {
  const first = await started(small('A/a', 'A/b'), 'reserve');
  await first.keep(['A/a']);
  await first.binInFiles('A/a', 'A/b');
  phone.write({ 'A/a': { sizeBytes: 7 } });
  const owner = await killedIn(first, restore(first.binned), () => exists('A/a (restored)'));
  expect(await owner.settled()).toMatchObject({ name: 'restore', doneCount: 1, leftCount: 1 });
  expect(owner.keptPaths).toContain('A/a (restored)');
});

test('History is completed after a kill', async () => {
  const first = await started(small('A/a', 'A/b', 'A/c'), 'rename');
  first.store.dispatch(deleteFiles(Object.values(first.files)));
  const isLastLeft = () => fs.readdirSync(phone.locate('A')).length === 1;
  const owner = await killedIn(first, confirm('bin'), isLastLeft);
  expect(await owner.settled()).toEqual({ name: 'bin', doneCount: 2, bothCount: 0, leftCount: 1 });
  expect(owner.state.history.records).toMatchObject([
    { itemsMoved: 2, bytesMoved: 10_000, interrupted: false },
  ]);
});

test('a kept folder that is half on a pulled card stays kept, and nothing else becomes so', async () => {
  const kept = many(
    40,
    at => `K/${at % 4}/${at}`,
    () => ({ sizeBytes: 5000 }),
  );
  const others = small('K/top', 'SD/K/other', 'SD/K/1/other');
  const owner = await started({ ...kept, ...others }, 'reserve');
  await owner.keep(['K/top'], true);
  const isOther = path => path.endsWith('other');
  // The first file outlasts its step, so the others are still to come when the card is pulled.
  phone.inPause(() => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, OVER_A_STEP_MS));
  const pulling = afterEachStep(phone.storage, ({ outcomes }) => {
    if (outcomes.includes('ok')) phone.ejectCard();
  });
  storage.continueOperation = pulling.continueOperation;
  const { failures } = await owner.move(['K/'], 'SD/');
  expect(failures.length).toBeGreaterThan(0);
  expect(await owner.settled()).toBeNull();

  phone.insertCard();
  storage.continueOperation = phone.storage.continueOperation;
  await owner.refresh();
  expect((await owner.settled()).doneCount).toBeGreaterThan(0);
  expect(owner.keptPaths).toEqual(phone.paths().filter(path => !isOther(path)));
  expect((await owner.goOn()).failed).toEqual({});
  expect([owner.keptPaths.length, phone.paths().length, exists('K')]).toEqual([41, 43, false]);
});

describe('without room for the note', () => {
  async function withoutRoom(services) {
    phone.write(small('A/a', 'A/b', 'B/c'));
    phone.givePrivateFolder();
    fs.writeFileSync(join(phone.home, 'private/notes'), '');
    return Owner.starting(phone, services);
  }

  test('a deletion and a move still run', async () => {
    const owner = await withoutRoom();
    await owner.deleteInFiles(['A/a']);
    await owner.move(['A/b'], 'SD/');
    expect(phone.paths()).toEqual(['B/c', 'SD/b']);
  });

  test('a kept file does not move while the Keep list cannot be saved either', async () => {
    const keyValueStore = memoryStore();
    const owner = await withoutRoom({ keyValueStore });
    await owner.keep(['A/a']);
    keyValueStore.setItem = () => Promise.reject(new Error('full'));
    expect((await owner.move(['A/a'], 'B/')).hindrance).toBe('keepListUnsaved');
    expect([owner.keptPaths, owner.state.keepList.entries.length]).toEqual([['A/a'], 1]);
  });
});

test('a damaged note is dropped', async () => {
  phone.givePrivateFolder();
  await phone.storage.appendToNote('damaged', '{"name":"mo');
  const owner = await Owner.starting(phone);
  expect([await owner.settled(), phone.notes]).toEqual([null, []]);
});

test.each([
  ['within a volume', 'B/'],
  ['to a card', 'SD/'],
])('a move %s replaces no file that takes its name at the last moment', async (_, to) => {
  const owner = await started(small('A/a', 'B/c'), 'reserve');
  phone.inPause(() => fs.writeFileSync(phone.locate(`${to}a`), 'theirs', { flag: 'wx' }));
  expect((await owner.move(['A/a'], to)).failed).toEqual({ 'A/a': 'nameTaken' });
  expect([phone.contents()[`${to}a`].bytes, exists('A/a')]).toEqual(['theirs', true]);
});

test('no other program can take a name between its reservation and its use', async () => {
  const owner = await started(small('A/a', 'B/c'), 'rename');
  let refusal;
  phone.inPause(() => {
    try {
      fs.writeFileSync(phone.locate('B/a'), 'theirs', { flag: 'wx' });
    } catch (error) {
      refusal = error.code;
    }
  });
  await owner.move(['A/a'], 'B/');
  expect([refusal, phone.paths()]).toEqual(['EEXIST', ['B/a', 'B/c']]);
});
