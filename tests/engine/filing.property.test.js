import fc from 'fast-check';
import fs from 'node:fs';
import { posix } from 'node:path';
import { memoryStore } from '../../desktop/HeadlessApp';
import { settledClosed } from '../../src/hooks/operations/notes/notesSlice';
import { Owner } from '../support/Owner';
import { RealPhone } from '../support/RealPhone';
import { SecondWriter } from '../support/SecondWriter';

// For a long run: SEED=1 SEQUENCES=5000 npx jest filing.property
const SEED = Number(process.env.SEED ?? 20270105);
const SEQUENCES = Number(process.env.SEQUENCES ?? 60);

const phone = new RealPhone();
phone.givePrivateFolder();
const writer = new SecondWriter();
afterAll(() => Promise.all([phone.close(), writer.close()]));

/** `arrival`: a file comes from outside after the last listing. `writer`: another program wants the same names meanwhile. */
const MISHAPS = [null, 'pull', null, 'arrival', null, null, 'writer', null];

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
  /** A kill costs a new engine, so it comes in one step of eighty. Each of the others comes in ten. */
  mishap: fc
    .integer({ min: 0, max: 799 })
    .map(roll => (roll >= 400 && roll < 410 ? 'kill' : MISHAPS[Math.floor(roll / 100)])),
  /** A kill or the pulling of the card comes this long after the engine was asked to work. */
  afterMs: fc.integer({ min: 0, max: 12 }),
});

const one = (items, pick) => items[pick % items.length];

/** Each file's bytes and date as one text, by its path. Every file that a test writes has its own. */
const snapshot = () =>
  new Map(
    Object.entries(phone.contents()).map(([path, { bytes, modifiedMs }]) => [
      path,
      `${bytes.length} ${modifiedMs} ${bytes.slice(0, 40)}${bytes.slice(-9)}`,
    ]),
  );

function write({ folder, name, sizeBytes }, at) {
  const content = Buffer.alloc(sizeBytes, `file ${at} `);
  phone.write({ [`${folder}/${name}`]: { content, sizeBytes, ageDays: at } });
}

/** Starts the step. Returns the paths that it works on, the folder in which all that is new must lie, and its end. */
function act(owner, { kind, picks: [first, second, third, fourth], name }) {
  const files = Object.keys(owner.files).sort();
  const folders = Object.keys(owner.folders)
    .filter(path => !path.includes('.StorageCleanerCopies'))
    .sort();
  const to = one(folders, first);
  const inner = folders.filter(path => !['/', 'SD/'].includes(path));
  if (kind === 'keep')
    return { chosen: [], to, done: owner.keep([one(files, second)], third % 2 === 0) };
  if (kind === 'makeFolder') return { chosen: [], to, done: owner.makeFolder(to, name) };
  if (kind === 'rename') {
    const path = one(second % 3 ? files : [...inner, ...files], third);
    const done = owner.rename(path, name);
    return { chosen: [path], to: `${posix.dirname(path)}/`.replace('./', '/'), done };
  }
  const folder =
    second % 2 &&
    one(
      inner.filter(path => !to.startsWith(path)),
      third,
    );
  const chosen = [...(folder ? [folder] : []), ...files.filter((_, at) => (at + third) % 4 === 0)];
  const onClash = one(['keepBoth', 'keepBoth', 'skip', 'refuse'], fourth);
  return { chosen, to, done: owner.transfer(kind, chosen, to, onClash) };
}

const contentsAt = (paths, contents) => new Set(paths.flatMap(path => contents.get(path) ?? []));

/** With a slash at the end, and in lower case, since the Keep list ignores case. */
const keptFoldersOf = ({ state }) =>
  state.keepList.entries
    .filter(({ isFolder }) => isFolder)
    .map(({ volume, path }) => `${volume === 'internal' ? '' : 'SD/'}${path}/`.toLowerCase());

/** One phone's life: an app that can be killed, and the mishaps of one step after another. */
class Sequence {
  saved = new Map();
  /** The contents that other programs have written during the step, by their paths. */
  written = new Map();

  constructor(seen) {
    this.seen = seen;
  }

  async start() {
    const storage = { ...phone.storage };
    this.kill = () => {
      this.saved = new Map(this.saved);
      for (const name of Object.keys(storage)) storage[name] = () => new Promise(() => {});
      return phone.restartEngine();
    };
    storage.addRoutes = async routes => {
      await this.onRoutes?.(routes);
      return phone.storage.addRoutes(routes);
    };
    this.owner = await Owner.starting(phone, { storage, keyValueStore: memoryStore(this.saved) });
  }

  /** Does the step with its mishap, and lets the app settle what that has cut short. */
  async live(each) {
    const { mishap, afterMs, picks } = each;
    const interrupt = { kill: this.kill, pull: () => phone.ejectCard() }[mishap];
    let onInterrupted, interruption;
    const killed = new Promise(resolve => (onInterrupted = mishap === 'kill' ? resolve : () => {}));
    this.onRoutes = routes => {
      if (mishap === 'writer') return writer.start(wantedPathsOf(this.owner, routes));
      if (!interrupt) return undefined;
      const delay = new Promise(resolve => setTimeout(resolve, afterMs));
      interruption = delay.then(interrupt).then(onInterrupted);
    };
    const { done, ...aim } = act(this.owner, each);
    await Promise.race([done, killed]);
    this.onRoutes = null;
    await interruption;
    this.written = mishap === 'writer' ? await writer.stop() : new Map();
    this.seen.written += this.written.size;
    if (interruption) {
      this.seen[mishap]++;
      if (mishap === 'pull') phone.insertCard();
      await (mishap === 'kill' ? this.start() : this.owner.refresh());
      const settled = await this.owner.settled();
      if (settled) this.seen.settled++;
      const goesOn = settled?.leftCount + settled?.bothCount > 0 && picks[4] % 2 === 0;
      if (goesOn) await this.owner.goOn();
      this.owner.store.dispatch(settledClosed());
      return { ...aim, isCutShort: true, mayHaveTwice: !goesOn };
    }
    if (this.written.size > 0) await this.owner.refresh();
    return aim;
  }
}

function wantedPathsOf({ index }, routes) {
  return routes.flatMap(({ ids, prefix, name }) =>
    ids.map(id => prefix + (name ?? index.byId[id].name)),
  );
}

let arrivalCount = 0;

async function judgeStep(sequence, each) {
  const { seen } = sequence;
  const keptPaths = sequence.owner.keptPaths;
  const keptFolders = keptFoldersOf(sequence.owner);
  const listed = snapshot();
  if (each.mishap === 'arrival') {
    const folders = Object.keys(sequence.owner.folders).filter(path => !path.includes('.Storage'));
    const path = one(folders, each.picks[4]).replace(/^\//, '') + each.name;
    const isTaken = [...listed.keys(), ...folders].some(
      other => other.replace(/\/$/, '').toLowerCase() === path.toLowerCase(),
    );
    if (!isTaken) phone.writeBytes({ [path]: `arrival ${++arrivalCount}` });
    if (!isTaken) seen.arrival++;
  }
  const before = snapshot();
  const { chosen, to, isCutShort, mayHaveTwice } = await sequence.live(each);
  const { owner, written } = sequence;
  const all = snapshot();
  for (const [path, text] of written) expect(fs.readFileSync(path, 'utf8')).toBe(text);
  const after = new Map([...all].filter(([path]) => !written.has(phone.locate(path))));

  // A photo takes its companions along.
  const stemOf = path => path.replace(/(?<=[^/])\.(jpg|mov)$/i, '.media').toLowerCase();
  const isChosen = path =>
    chosen.some(own => stemOf(own) === stemOf(path) || (own.endsWith('/') && path.startsWith(own)));
  const changed = [...after].filter(([path, content]) => before.get(path) !== content);
  const left = [...before].filter(([path, content]) => after.get(path) !== content);
  const chosenContents = contentsAt([...before.keys()].filter(isChosen), before);
  expect(left.filter(([path]) => each.kind === 'copy' || !isChosen(path))).toEqual([]);
  expect([...after.values()]).toEqual(expect.arrayContaining([...before.values()]));
  expect(changed.filter(([, content]) => !chosenContents.has(content))).toEqual([]);
  expect(changed.filter(([path]) => to !== '/' && !path.startsWith(to))).toEqual([]);
  if (each.kind !== 'copy' && !mayHaveTwice)
    expect([...after.values()].sort()).toEqual([...before.values()].sort());
  seen.moved += left.length;

  const isUndone = each.isUndone && left.length > 0 && !isCutShort && written.size === 0;
  if (each.mishap === 'arrival' && !isUndone) await owner.refresh();
  if (each.mishap !== 'arrival') expect(Object.keys(owner.files).sort()).toEqual(phone.paths());
  if (each.kind !== 'keep') {
    // What was kept still is. Nothing else is, unless it came to a path that was kept, or lay in a kept folder unlisted.
    const kept = contentsAt(keptPaths, before);
    const lowerPaths = keptPaths.map(path => path.toLowerCase());
    const wasCovered = path =>
      lowerPaths.includes(path.toLowerCase()) ||
      keptFolders.some(folder => path.toLowerCase().startsWith(folder));
    const mayBeKept = contentsAt([...before.keys()].filter(wasCovered), before);
    const movedKept = owner.keptPaths.filter(path => after.has(path) && !wasCovered(path));
    expect([...contentsAt(owner.keptPaths, after)]).toEqual(expect.arrayContaining([...kept]));
    expect(
      movedKept.filter(
        path => !mayBeKept.has(after.get(path)) && !hasKeptNamesake(path, after, mayBeKept),
      ),
    ).toEqual([]);
    seen.keptMoved += movedKept.length;
  }
  if (isUndone) {
    await owner.undo();
    if (each.mishap === 'arrival') await owner.refresh();
    expect(snapshot()).toEqual(before);
    expect(owner.keptPaths.filter(path => listed.has(path))).toEqual(keptPaths);
    seen.undone++;
  }
  owner.closeSheet();
}

/** Only a computer lets two names differ in case alone. One entry then covers both. */
const hasKeptNamesake = (path, contents, kept) =>
  [...contents].some(
    ([other, each]) => other.toLowerCase() === path.toLowerCase() && kept.has(each),
  );

test(
  'whatever cuts in on a move, a copy or a rename, nothing is lost or replaced, and exactly what was kept still is',
  async () => {
    const kinds = 'moved keptMoved undone kill pull settled arrival written'.split(' ');
    const seen = Object.fromEntries(kinds.map(kind => [kind, 0]));
    const property = fc.asyncProperty(
      fc.uniqueArray(file, {
        minLength: 6,
        maxLength: 16,
        selector: ({ folder, name }) => folder + name,
      }),
      fc.array(step, { minLength: 5, maxLength: 10 }),
      async (files, steps) => {
        phone.clear();
        files.forEach(write);
        const sequence = new Sequence(seen);
        await sequence.start();
        for (const each of steps) await judgeStep(sequence, each);
        expect(phone.notes).toEqual([]);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCES, endOnFailure: true });
    if (process.env.SEQUENCES) console.log(seen);
    expect(kinds.filter(kind => seen[kind] === 0)).toEqual([]);
  },
  300_000 + SEQUENCES * 2000,
);
