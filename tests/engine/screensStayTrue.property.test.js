import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import fs from 'node:fs';
import { desktopStorage, noSystem } from '../../desktop/engine/desktopStorage';
import { memoryStore, untilSettled } from '../../desktop/HeadlessApp';
import { binEntriesOf } from '../../src/hooks/bin/rules/BinEntry';
import { breakdownIn } from '../../src/hooks/files/rules/Breakdown';
import { overviewOf } from '../../src/hooks/files/rules/Overview';
import { cutOffsAt } from '../../src/hooks/files/rules/Scope';
import { entriesRemoved } from '../../src/hooks/keepList/keepListSlice';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { undo } from '../../src/hooks/operations/undo/undo';
import { selectFindings } from '../../src/hooks/safety/acceptedFindingsSlice';
import { acceptFinding } from '../../src/hooks/safety/acceptFinding';
import { retrySaving } from '../../src/hooks/saving/retrySaving';
import { atOnce } from '../../src/hooks/work/rules/Work';
import { Owner, testPathOf } from '../support/Owner';
import { StandInPhone } from '../support/StandInPhone';

// For a long run: SEED=1 SEQUENCES=5000 npx jest screensStayTrue
const SEED = Number(process.env.SEED ?? 20270106);
const SEQUENCES = Number(process.env.SEQUENCES ?? 60);

const phone = new StandInPhone();
const freshEngine = phone.startEngine();
afterAll(() => {
  freshEngine.close();
  phone.close();
});

const file = fc.record({
  folder: fc.constantFrom(
    'DCIM/Camera',
    'Download',
    'Download',
    'Pictures/Álbum',
    'Pictures/Álbum/x',
    'SD/Download',
    'Chat/Media/Chat Images',
  ),
  name: fc.constantFrom(
    'a.jpg',
    'a.jpg',
    'b.jpg',
    'a.mov',
    'b (restored).jpg',
    'c.mov',
    'c.mov.part',
    'run.exe',
    'bill.pdf.apk',
    'old.rar',
    '.nomedia',
    '.stfolder',
    '.trashed-1-a.jpg',
  ),
  content: fc.constantFrom('A', 'A', 'B'),
  ageDays: fc.constantFrom(0.1, 5, 400, 400),
});

let writes = 0;
/** Each with a date of its own, as on a phone. Videos are large enough to count as copies. */
function write({ folder, name, content, ageDays }) {
  const path = `${folder}/${name}`;
  // The owner may have given a folder this name.
  if (fs.statSync(phone.locate(path), { throwIfNoEntry: false })?.isDirectory()) return;
  const sizeBytes = name.endsWith('.mov') ? 100_000 : 9;
  phone.write({
    [path]: { content, sizeBytes, ageDays: ageDays + (++writes % 40_000) / 86_400 },
  });
}

const isBinned = path => path.includes('.StorageCleanerBin/');
const inPlace = owner =>
  Object.keys(owner.files)
    .filter(path => !isBinned(path))
    .sort();
const one = (items, pick) => items[pick % items.length];
const some = (items, pick) => items.filter((_, at) => (at + pick) % 3 === 0);

async function takeInClean(owner, pick, name) {
  owner.tick(...some(Object.keys(owner.rows).sort(), pick));
  if (owner.selected.length > 0) await owner.delete(name);
}

async function takeInFiles(owner, pick, name) {
  const paths = some(inPlace(owner), pick);
  if (paths.length > 0) await owner.deleteInFiles(paths, [], name);
}

function changeOutside(path, pick) {
  if (pick % 3 === 0) phone.remove(path);
  else if (pick % 3 === 1) fs.appendFileSync(phone.locate(path), 'more');
  else fs.renameSync(phone.locate(path), phone.locate(path.replace(/[^/]+$/, `${++writes}$&`)));
}

const openFolders = owner =>
  Object.keys(owner.folders)
    .filter(path => !path.includes('.StorageCleanerBin'))
    .sort();
const innerFolders = owner => openFolders(owner).filter(path => !['/', 'SD/'].includes(path));

/** Some files, or one folder. Half of the moves are undone. */
async function transfer(owner, pick, name) {
  const to = one(openFolders(owner), Math.floor(pick / 8));
  const folder = one(
    innerFolders(owner).filter(path => !to.startsWith(path)),
    Math.floor(pick / 512),
  );
  const paths = pick % 4 === 0 && folder ? [folder] : some(inPlace(owner), pick);
  await owner.transfer(name, paths, to, pick % 5 ? 'keepBoth' : 'skip');
  if (pick % 7 < 3 && name === 'move') await owner.undo();
  owner.closeSheet();
}

/** Each takes the owner, a random number, and a random file. */
const ACTIONS = {
  deleteInClean: (owner, pick) => takeInClean(owner, pick, 'delete'),
  binInClean: (owner, pick) => takeInClean(owner, pick, 'bin'),
  deleteInFiles: (owner, pick) => takeInFiles(owner, pick, 'delete'),
  binInFiles: (owner, pick) => takeInFiles(owner, pick, 'bin'),
  async takeFolder(owner, pick) {
    const paths = inPlace(owner).filter(path => path.startsWith('Pictures/Álbum/'));
    const folder = owner.index.folders.find(({ path }) => path === 'Pictures/Álbum');
    if (paths.length > 0)
      await owner.deleteInFiles(paths, [folder.id], pick % 2 ? 'bin' : 'delete');
  },
  async undo(owner, pick, spec) {
    const files = some(inPlace(owner), pick).map(path => owner.files[path]);
    if (files.length === 0) return;
    owner.store.dispatch(deleteFiles(files));
    await owner.store.dispatch(confirm('bin'));
    // The tabs are still catching up with the move, and a name may be taken meanwhile.
    if (pick % 2) {
      write(spec);
      await owner.does(untilSettled());
      await owner.refresh();
    }
    await owner.does(undo());
    owner.closeSummary();
  },
  restore: (owner, pick) =>
    some(owner.binned, pick).length > 0 && owner.restore(some(owner.binned, pick)),
  deleteFromBin: (owner, pick) =>
    some(owner.binned, pick).length > 0 && owner.deleteFromBin(some(owner.binned, pick)),
  move: (owner, pick) => transfer(owner, pick, 'move'),
  copy: (owner, pick) => transfer(owner, pick, 'copy'),
  async rename(owner, pick, { name }) {
    const path = one(pick % 2 ? inPlace(owner) : innerFolders(owner), Math.floor(pick / 8));
    const names = path?.endsWith('/')
      ? ['Camera', 'ÁLBUM', '.hidden', 'cache', '.stfolder']
      : [name, name.toUpperCase()];
    if (!path) return;
    await owner.rename(path, one(names, Math.floor(pick / 512)));
    if (pick % 7 < 2) await owner.undo();
    owner.closeSheet();
  },
  makeFolder: (owner, pick) =>
    owner.makeFolder(
      one(openFolders(owner), pick),
      one(['New', 'x', '.nomedia'], Math.floor(pick / 512)),
    ),
  keep: (owner, pick) =>
    inPlace(owner).length > 0 && owner.keep([one(inPlace(owner), pick)], pick % 2 === 0),
  stopKeeping: (owner, pick) =>
    owner.does(entriesRemoved(some(owner.state.keepList.entries, pick))),
  keepInSafety(owner, pick) {
    const finding = one(selectFindings(owner.state).pending, pick);
    return finding && owner.does(acceptFinding(finding.fileHash));
  },
  writeOutside(owner, _, spec) {
    write(spec);
    return owner.refresh();
  },
  changeOutside(owner, pick) {
    const path = one(phone.paths(), pick);
    if (path) changeOutside(path, pick);
    if (pick % 5 === 0) phone.makeFolders(`Pictures/Álbum/empty ${pick % 2}`);
    return owner.refresh();
  },
  async deleteWhatChanged(owner, pick) {
    const path = one(inPlace(owner), pick);
    if (!path) return;
    changeOutside(path, pick);
    await owner.deleteInFiles([path]);
  },
  replaceIndex(owner) {
    return phone.engine.call('dropIndex').then(() => owner.refresh());
  },
};

/** All that Clean, Files, Safety, the bin and the Dashboard's breakdown are drawn from. */
function whatShows(owner) {
  const { index } = owner;
  const overview = atOnce(overviewOf(index.present.files, cutOffsAt(phone.nowMs, 100)));
  const { filesChecked, unchecked, status } = owner.state.safety.results;
  return {
    clean: [Object.entries(owner.rows), owner.results.status, owner.results.filesChecked],
    suggestions: owner.suggested,
    files: mapValues(owner.files, ({ sizeBytes, modifiedMs, kind }) => [
      sizeBytes,
      modifiedMs,
      kind,
    ]),
    folders: index.folders
      .filter(({ id }) => !index.goneFolderIds.includes(id))
      .map(({ prefix }) => prefix)
      .sort(),
    categories: overview.categories,
    safety: [
      Object.entries(owner.findings),
      mapValues(unchecked, files => files.map(testPathOf).sort()),
      filesChecked,
      status,
    ],
    bin: atOnce(binEntriesOf(index))
      .map(entry => [testPathOf(entry), entry.modifiedMs])
      .sort(),
    breakdown: index.volumes.map(volume => breakdownIn(index, overview, volume)),
  };
}

test(
  'after every action, each tab holds what a freshly started app finds on the same disk',
  async () => {
    const changedSomething = new Set();
    const step = fc.record({
      name: fc.constantFrom(...Object.keys(ACTIONS)),
      pick: fc.nat(),
      spec: file,
    });
    const freshStorage = {
      ...desktopStorage(freshEngine, noSystem),
      getVolumes: phone.storage.getVolumes,
    };
    const now = () => phone.nowMs;
    const property = fc.asyncProperty(
      fc.array(file, { minLength: 8, maxLength: 20 }),
      fc.array(step, { minLength: 6, maxLength: 12 }),
      async (files, steps) => {
        phone.clear();
        files.forEach(write);
        const saved = new Map();
        const owner = await Owner.of(phone, { keyValueStore: memoryStore(saved), now });
        await (await owner.scan()).review();
        for (const { name, pick, spec } of steps) {
          const before = JSON.stringify(whatShows(owner));
          await ACTIONS[name](owner, pick, spec);
          await owner.does(retrySaving());
          await freshEngine.call('dropIndex');
          const fresh = await Owner.of(phone, {
            storage: freshStorage,
            keyValueStore: memoryStore(new Map(saved)),
            now,
          });
          await (await fresh.scan()).review();
          expect(whatShows(owner)).toEqual(whatShows(fresh));
          if (JSON.stringify(whatShows(owner)) !== before) changedSomething.add(name);
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCES });
    const others = Object.keys(ACTIONS).filter(name => name !== 'replaceIndex');
    expect([...changedSomething]).toEqual(expect.arrayContaining(others));
  },
  120_000 + SEQUENCES * 2000,
);
