import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import fs from 'node:fs';
import { basename, dirname } from 'node:path';
import { memoryStore } from '../../desktop/HeadlessApp';
import { confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { undo } from '../../src/hooks/operations/undo/undo';
import { afterEachStep } from '../support/afterEachStep';
import { testPathOf } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const file = fc.record({
  folder: fc.constantFrom('DCIM/Camera', 'Download', 'Pictures/Álbum', 'SD/Download'),
  name: fc.constantFrom('a.jpg', 'b.jpg', 'c.jpg', 'a (restored).jpg', 'd.part', 'e.pdf'),
  content: fc.constantFrom('A', 'B', 'C'),
  ageDays: fc.constantFrom(5, 30, 400),
});
const KINDS =
  'cleanToBin filesToBin filesToBin undo restore restore empty cleanDelete keepFile keepFolder create create'.split(
    ' ',
  );
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(),
  file,
  isKilled: fc.integer({ min: 0, max: 24 }).map(roll => roll === 12),
});

const isBinned = path => path.includes('.StorageCleanerBin/');
let writes = 0;
/** Each with a date of its own, as on a phone. */
const write = ({ folder, name, content, ageDays }) =>
  phone.write({
    [`${folder}/${name}`]: { content, ageDays: ageDays + ++writes / 8640, sizeBytes: 9 },
  });

/** By inode, which a rename keeps and a copy does not. */
function snapshot() {
  const contents = Object.entries(phone.contents());
  return new Map(
    contents.map(([path, state]) => [fs.statSync(phone.locate(path)).ino, { path, ...state }]),
  );
}

const some = (items, pick) => items.filter((_, at) => (at + pick) % 3 !== 0);

/** Returns the paths that the owner confirmed for a permanent deletion, and those that were to be moved. */
async function act(owner, { kind, pick }, kept) {
  const inPlace = Object.keys(owner.files)
    .filter(path => !isBinned(path))
    .sort();
  const binned = some(owner.binned, pick);
  if (kind.startsWith('keep') && inPlace.length > 0) {
    const path = inPlace[pick % inPlace.length];
    await owner.keep([path], kind === 'keepFolder');
    kept.push(kind === 'keepFolder' ? `${dirname(path)}/` : path);
  }
  if (kind.startsWith('clean')) {
    owner.selectAll();
    if (pick % 2) owner.selectCautioned();
    const { selected } = owner;
    if (selected.length > 0) await owner.delete(kind === 'cleanToBin' ? 'bin' : 'delete');
    return kind === 'cleanToBin'
      ? { moved: selected, inBulk: selected }
      : { deleted: selected, inBulk: selected };
  }
  if (kind === 'filesToBin' || kind === 'undo') {
    const moved = some(
      owner.selectAllInFiles().filter(path => !isBinned(path)),
      pick,
    );
    if (moved.length === 0) return {};
    owner.store.dispatch(deleteFiles(moved.map(path => owner.files[path])));
    await owner.does(confirm('bin'));
    if (kind === 'undo') await owner.does(undo());
    const { name } = owner.closeSummary();
    return { moved: name === 'restore' ? [] : moved, inBulk: moved };
  }
  if (binned.length === 0 || (kind !== 'restore' && kind !== 'empty')) return {};
  await (kind === 'restore' ? owner.restore(binned) : owner.deleteFromBin(binned));
  return { [kind === 'restore' ? 'moved' : 'deleted']: binned.map(testPathOf) };
}

test('through moves, restores, keeping and kills, every file is in one place unless its deletion was confirmed', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    fc.array(file, { minLength: 8, maxLength: 20 }),
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async (files, steps) => {
      for (const path of phone.paths()) phone.remove(path);
      files.forEach(write);
      let isDoomed = false;
      // The engine dies with its work done and its answer unheard.
      const storage = afterEachStep(phone.storage, () => {
        if (!isDoomed) return;
        phone.restartEngine();
        seen.add('killed');
        throw new Error('Killed');
      });
      const services = { storage, keyValueStore: memoryStore() };
      let owner = await scanned({}, services);
      const kept = [];
      for (const each of steps) {
        if (
          each.kind === 'create' &&
          !phone.paths().includes(`${each.file.folder}/${each.file.name}`)
        )
          write(each.file);
        if (each.kind === 'create') await owner.scan();
        const before = snapshot();
        const keptCopies = owner.items.filter(item => item.reason === 'keptCopy').map(testPathOf);
        const spares = owner.items.filter(item => item.reason === 'spareCopy').map(testPathOf);
        expect(keptCopies.filter(isBinned)).toEqual([]);
        isDoomed = each.isKilled;
        const { deleted = [], moved = [], inBulk = [] } = await act(owner, each, kept);
        isDoomed = false;
        if (!owner.index) owner = await scanned({}, services);

        const after = snapshot();
        expect(after.size).toBe(phone.paths().length);
        expect([...before.keys()]).toEqual(expect.arrayContaining([...after.keys()]));
        const inSight = [...after.values()]
          .filter(({ path }) => !isBinned(path))
          .map(({ bytes }) => bytes);
        for (const [ino, was] of before) {
          const now = after.get(ino);
          // A kill may come before a file's turn.
          if (each.isKilled && isEqual(now, was)) continue;
          if (deleted.includes(was.path)) expect(now).toBeUndefined();
          else if (!moved.includes(was.path)) expect(now).toEqual(was);
          else {
            expect(now).toEqual({ ...was, path: expect.any(String) });
            expect([isBinned(now.path), now.path.startsWith('SD/')]).toEqual([
              !isBinned(was.path),
              was.path.startsWith('SD/'),
            ]);
            if (basename(now.path) !== basename(was.path)) seen.add('renamed');
          }
          if (now?.path !== was.path) seen.add(each.kind);
          if (each.kind.startsWith('clean') && spares.includes(was.path))
            expect(inSight).toContain(was.bytes);
        }
        expect(inBulk.filter(path => kept.some(entry => path.startsWith(entry)))).toEqual([]);
        if (kept.length > 0 && inBulk.length > 0) seen.add('selected beside kept files');
        expect(Object.keys(owner.files).sort()).toEqual(phone.paths());
      }
    },
  );
  await fc.assert(property, { seed: 20270105, numRuns: 60 });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'cleanDelete',
      'cleanToBin',
      'empty',
      'filesToBin',
      'killed',
      'renamed',
      'restore',
      'selected beside kept files',
    ]),
  );
});
