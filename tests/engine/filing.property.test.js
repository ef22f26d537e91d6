import fc from 'fast-check';
import fs from 'node:fs';
import { posix } from 'node:path';
import { memoryStore } from '../../desktop/HeadlessApp';
import { selectKeepList } from '../../src/hooks/keepList/keepListSlice';
import { Owner } from '../support/Owner';
import { RealPhone } from '../support/RealPhone';

// For a long run: SEED=1 SEQUENCES=5000 npx jest filing.property
const SEED = Number(process.env.SEED ?? 20270105);
const SEQUENCES = Number(process.env.SEQUENCES ?? 60);

const phone = new RealPhone();
afterAll(() => phone.close());

const NAMES = ['a.jpg', 'A.JPG', 'a (2).jpg', 'b.pdf', 'é.mov', 'Trip', 'trip', 'x'];
const file = fc.record({
  folder: fc.constantFrom('Download', 'A/Trip', 'A/Trip/x', 'B/trip', 'SD/Trip', 'SD/A'),
  name: fc.constantFrom(...NAMES.slice(0, 6)),
  sizeBytes: fc.constantFrom(40, 40, 600_000),
});
const step = fc.record({
  kind: fc.constantFrom('move', 'move', 'move', 'copy', 'rename', 'rename', 'makeFolder', 'keep'),
  picks: fc.array(fc.nat(), { minLength: 5, maxLength: 5 }),
  name: fc.constantFrom(...NAMES),
  isUndone: fc.boolean(),
  /** The engine is killed this many milliseconds after it was asked to work, in one step of forty. */
  killMs: fc
    .integer({ min: 0, max: 799 })
    .map(roll => (roll >= 400 && roll < 420 ? roll - 400 : null)),
});

const one = (items, pick) => items[pick % items.length];
const isLeftover = path => path.includes('.StorageCleanerCopies');

/** Each file's bytes and date as one text, by its path. Every file that a test writes has its own. */
const snapshot = () =>
  new Map(
    Object.entries(phone.contents())
      .filter(([path]) => !isLeftover(path))
      .map(([path, { bytes, modifiedMs }]) => [
        path,
        `${bytes.length} ${modifiedMs} ${bytes.slice(0, 40)}${bytes.slice(-9)}`,
      ]),
  );

function write({ folder, name, sizeBytes }, at) {
  const content = Buffer.alloc(sizeBytes, `file ${at} `);
  phone.write({ [`${folder}/${name}`]: { content, sizeBytes, ageDays: at } });
}

/** Returns the paths that it was asked to work on, and the folder in which all that is new must lie. */
async function act(owner, { kind, picks: [first, second, third, fourth], name }) {
  const files = Object.keys(owner.files)
    .filter(path => !isLeftover(path))
    .sort();
  const folders = Object.keys(owner.folders)
    .filter(path => !isLeftover(path))
    .sort();
  const to = one(folders, first);
  const inner = folders.filter(path => !['/', 'SD/'].includes(path));
  if (kind === 'keep') await owner.keep([one(files, second)], third % 2 === 0);
  if (kind === 'makeFolder') await owner.makeFolder(to, name);
  if (kind === 'rename') {
    const path = one(second % 3 ? files : [...inner, ...files], third);
    await owner.rename(path, name);
    return { chosen: [path], to: `${posix.dirname(path)}/`.replace('./', '/') };
  }
  if (kind !== 'move' && kind !== 'copy') return { chosen: [], to };
  const folder =
    second % 2 &&
    one(
      inner.filter(path => !to.startsWith(path)),
      third,
    );
  const chosen = [...(folder ? [folder] : []), ...files.filter((_, at) => (at + third) % 4 === 0)];
  await owner.transfer(kind, chosen, to, one(['keepBoth', 'keepBoth', 'skip', 'refuse'], fourth));
  return { chosen, to };
}

const keptContents = (owner, contents) =>
  Object.entries(owner.files).flatMap(([path, each]) =>
    selectKeepList(owner.state).has(each) && contents.has(path) ? contents.get(path) : [],
  );

test(
  'after a move, a copy, a rename, a new folder or a kill, every content is at its old place or its new one, whole',
  async () => {
    const seen = { moved: 0, undone: 0, kills: 0, leftovers: 0 };
    let killMs = null;
    let killing = null;
    const withKill =
      call =>
      (...args) => {
        if (killMs !== null)
          killing ??= new Promise(resolve => setTimeout(resolve, killMs)).then(() =>
            phone.restartEngine(),
          );
        return phone.storage[call](...args);
      };
    const storage = { ...phone.storage };
    for (const call of ['continueOperation', 'makeFolder']) storage[call] = withKill(call);

    const property = fc.asyncProperty(
      fc.uniqueArray(file, {
        minLength: 6,
        maxLength: 16,
        selector: ({ folder, name }) => folder + name,
      }),
      fc.array(step, { minLength: 5, maxLength: 10 }),
      async (files, steps) => {
        for (const root of phone.roots)
          for (const name of fs.readdirSync(root))
            fs.rmSync(`${root}/${name}`, { recursive: true });
        files.forEach(write);
        const keyValueStore = memoryStore();
        const start = async () => (await Owner.of(phone, { storage, keyValueStore })).refresh();
        let owner = await start();
        for (const each of steps) {
          const before = snapshot();
          const kept = keptContents(owner, before);
          [killMs, killing] = [each.killMs, null];
          const { chosen, to } = await act(owner, each);
          killMs = null;
          await killing;
          if (killing) {
            owner = await start();
            seen.kills++;
            seen.leftovers += phone.paths().filter(isLeftover).length;
          }
          const after = snapshot();
          const isChosen = path =>
            chosen.some(own => own === path || (own.endsWith('/') && path.startsWith(own)));
          const mayLeave = path => each.kind !== 'copy' && isChosen(path);
          const changed = [...after].filter(([path, content]) => before.get(path) !== content);
          const left = [...before].filter(([path, content]) => after.get(path) !== content);
          const chosenContents = [...before]
            .filter(([path]) => isChosen(path))
            .map(([, content]) => content);
          expect(left.filter(([path]) => !mayLeave(path))).toEqual([]);
          expect([...after.values()]).toEqual(expect.arrayContaining([...before.values()]));
          expect(changed.filter(([, content]) => !chosenContents.includes(content))).toEqual([]);
          expect(changed.filter(([path]) => to !== '/' && !path.startsWith(to))).toEqual([]);
          expect(Object.keys(owner.files).sort()).toEqual(phone.paths());
          // A kill can come between a file's getting another name than was planned, and the Keep list's hearing of it.
          if (!killing) expect(keptContents(owner, after)).toEqual(expect.arrayContaining(kept));
          if (each.kind !== 'copy' && !killing)
            expect([...after.values()].sort()).toEqual([...before.values()].sort());
          seen.moved += left.length;
          if (each.isUndone && left.length > 0 && !killing) {
            await owner.undo();
            expect(keptContents(owner, snapshot())).toEqual(expect.arrayContaining(kept));
            expect(snapshot()).toEqual(before);
            seen.undone++;
          }
          owner.closeSheet();
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCES, endOnFailure: true });
    if (process.env.SEQUENCES) console.log(seen);
    expect(Math.min(seen.moved, seen.undone, seen.kills)).toBeGreaterThan(0);
  },
  120_000 + SEQUENCES * 2000,
);
