import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import fs from 'node:fs';
import { basename } from 'node:path';
import { writeZip } from '../../desktop/sample/writeZip';
import { chooseKeepRule } from '../../src/hooks/clean/cleanActions';
import { afterEachStep } from '../support/afterEachStep';
import { testPathOf } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const FOLDERS = [
  'DCIM/Camera',
  'Download',
  'Pictures',
  'Pictures/.thumbnails',
  'SD/Fotos ñ',
  'Android/media/chat',
];

const file = fc.record({
  /** A second name, as a bind mount gives. */
  isMirrored: fc.constantFrom(false, false, false, true),
  folder: fc.constantFrom(...FOLDERS),
  extension: fc.constantFrom('jpg', 'jpg', 'jpg', 'HEIC', 'crdownload', 'apk', 'pdf'),
  content: fc.constantFrom('A', 'B', 'C'),
  sizeBytes: fc.constantFrom(0, 10, 10, 5000, 5000),
  ageDays: fc.constantFrom(0, 5, 5, 30, 400),
});
const step = (...kinds) => fc.record({ kind: fc.constantFrom(...kinds), pick: fc.nat() });
const round = fc.record({
  review: fc.array(
    step(
      'tick',
      'tick',
      'selectAll',
      'selectCautioned',
      'swap',
      'originals',
      'deleteInFiles',
      'refresh',
      'rescan',
      'meddle',
    ),
    {
      minLength: 3,
      maxLength: 15,
    },
  ),
  changes: fc.array(step('remove', 'rewriteUnnoticed', 'grow', 'touch'), { maxLength: 5 }),
  /** Whether a kept copy is edited after its bytes were read, and before the dialog opens. */
  editsLate: fc.boolean(),
});

function snapshot() {
  return new Map(
    phone.paths().map(path => {
      const { size, mtimeMs, ino } = fs.statSync(phone.locate(path));
      return [path, { bytes: fs.readFileSync(phone.locate(path), 'latin1'), size, mtimeMs, ino }];
    }),
  );
}

/** Only the one file goes, and the index agrees with the disk about it. */
async function deleteInFiles(owner, pick) {
  const paths = Object.keys(owner.files).sort();
  const path = paths[pick % paths.length];
  if (!path) return;
  const before = snapshot();
  const { freed, failed } = await owner.deleteInFiles([path]);
  if (failed[path] !== 'changed') {
    expect(freed).toBe(before.get(path)?.size ?? 0);
    expect(owner.files[path]).toBeUndefined();
    before.delete(path);
  }
  expect(snapshot()).toEqual(before);
}

/** With All Files Access, a refresh leaves the index equal to the disk. */
async function refresh(owner) {
  const { files, index } = await owner.refresh();
  if (!index.access.allFiles) return;
  const sizes = new Map([...snapshot()].map(([path, { size }]) => [path, size]));
  expect(new Map(Object.entries(files).map(([path, { sizeBytes }]) => [path, sizeBytes]))).toEqual(
    sizes,
  );
}

async function reviewStep(owner, { kind, pick }) {
  if (kind === 'deleteInFiles') await deleteInFiles(owner, pick);
  if (kind === 'refresh') await refresh(owner);
  if (kind === 'rescan') await owner.scan();
  if (kind === 'meddle') change({ kind: pick % 2 ? 'remove' : 'touch', pick });
  const item = owner.items[pick % owner.items.length];
  if (kind === 'originals') owner.store.dispatch(chooseKeepRule('originals'));
  else if (kind === 'swap' && item?.keptCopyId != null) owner.keepInstead(testPathOf(item));
  else if (kind === 'tick' && item) owner.tick(testPathOf(item));
  else if (kind.startsWith('select')) owner[kind]();
}

function change({ kind, pick }) {
  const files = [...snapshot()];
  if (files.length === 0) return;
  const [path, { bytes, size, mtimeMs }] = files[pick % files.length];
  const same = { content: bytes, sizeBytes: size, modifiedMs: mtimeMs };
  if (kind === 'remove') phone.remove(path);
  if (kind === 'rewriteUnnoticed') phone.write({ [path]: { ...same, content: `#${pick}` } });
  if (kind === 'grow') phone.write({ [path]: { ...same, sizeBytes: size + 1 } });
  if (kind === 'touch') phone.write({ [path]: { ...same, modifiedMs: mtimeMs - 1000 } });
}

test('only selected files go, no content loses its last copy, and freed bytes are exact', async () => {
  const seen = new Set();
  const tree = fc.array(file, { minLength: 8, maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      tree,
      fc.boolean(),
      fc.array(round, { minLength: 1, maxLength: 3 }),
      async (files, allFiles, rounds) => {
        for (const path of phone.paths()) phone.remove(path);
        await phone.setAccess({ allFiles });
        files.forEach((spec, index) => {
          const path = `${spec.folder}/${index}.${spec.extension}`;
          phone.write({ [path]: spec });
          if (spec.isMirrored)
            fs.linkSync(phone.locate(path), phone.locate(`z${index}.${spec.extension}`));
        });
        let onVerified = null;
        const storage = afterEachStep(phone.storage, ({ done }) => {
          if (!allFiles && !done && phone.dialogs.length === 0) onVerified?.();
        });
        const owner = await scanned({}, { storage });
        for (const { review, changes, editsLate } of rounds) {
          for (const each of review) await reviewStep(owner, each);
          const { selected } = owner;
          if (selected.length === 0) continue;
          const duplicates = selected.filter(path => owner.item(path).reason === 'spareCopy');
          changes.forEach(change);

          const keptOf = path =>
            testPathOf(owner.items.find(({ id }) => id === owner.item(path).keptCopyId));
          const keptPaths = new Map(duplicates.map(path => [path, keptOf(path)]));
          let before = snapshot();
          const [edited] = [...keptPaths.values()].filter(path => before.has(path));
          phone.dialogs = [];
          onVerified = () => {
            onVerified = null;
            if (!editsLate || !edited) return;
            phone.edit(edited);
            before = snapshot();
            seen.add('edited late');
          };
          const { record, failed } = await owner.delete();
          onVerified = null;
          const after = snapshot();
          const gone = [...before.keys()].filter(path => !after.has(path));

          expect(selected).toEqual(expect.arrayContaining(gone));
          expect(after).toEqual(new Map([...before].filter(([path]) => !gone.includes(path))));
          // A hidden copy does not count as a survivor.
          const survivors = [...after]
            .filter(([path]) => !path.includes('/.'))
            .map(([, { bytes }]) => bytes);
          for (const path of gone.filter(each => duplicates.includes(each))) {
            expect(survivors).toContain(before.get(path).bytes);
            // Had the kept copy gone under a second name, a mount would have taken both.
            const { ino } = before.get(keptPaths.get(path));
            expect(gone.map(each => before.get(each).ino)).not.toContain(ino);
            seen.add('duplicate deleted');
          }
          expect(record).toMatchObject({
            bytesFreed: sumBy(gone, path => before.get(path).size),
            itemsDeleted: gone.length,
            itemsFailed: selected.length - gone.length,
          });
          for (const outcome of Object.values(failed)) seen.add(outcome);
        }
      },
    ),
    { seed: 20270105, numRuns: 120 },
  );
  expect([...seen].sort()).toEqual([
    'changed',
    'duplicate deleted',
    'edited late',
    'keptCopyChanged',
    'keptCopyDifferent',
    'keptCopyGone',
    'missing',
  ]);
});

test('ticking every card of the tiers safe and elsewhere loses no content, and nothing is refused', async () => {
  const seen = new Set();
  const anywhere = fc.record({
    folder: fc.constantFrom(
      ...FOLDERS,
      'Download',
      'Pictures/Album',
      'WhatsApp/Media/WhatsApp Images',
      'Editor/cache',
      'Documents/x',
    ),
    name: fc.constantFrom('a.jpg', 'b.jpg', 'c.mp4', 'c.jpg', 'd.pdf'),
    content: fc.constantFrom('A', 'B', 'C', 'D'),
    ageDays: fc.constantFrom(5, 30, 400),
  });
  const tree = fc.array(anywhere, { minLength: 8, maxLength: 24, size: 'max' });
  const isCache = path => path.includes('.thumbnails');
  const property = fc.asyncProperty(
    tree,
    fc.boolean(),
    fc.array(fc.nat(), { maxLength: 3 }),
    async (files, keepsOriginals, packed) => {
      for (const path of phone.paths()) phone.remove(path);
      await phone.engine.call('dropIndex');
      for (const { folder, name, ...spec } of files)
        phone.write({ [`${folder}/${name}`]: { ...spec, sizeBytes: 1e6 } });
      const contentsLeft = () =>
        new Set(
          [...snapshot()]
            .filter(([path]) => !isCache(path) && !path.endsWith('.zip'))
            .map(([, { bytes }]) => bytes[0]),
        );
      const before = contentsLeft();
      const lasting = phone.paths().filter(path => !isCache(path));
      for (const pick of lasting.length > 0 ? packed : []) {
        const path = lasting[pick % lasting.length];
        const entry = {
          name: basename(path),
          content: fs.readFileSync(phone.locate(path)).subarray(0, 1),
          sizeBytes: 1e6,
        };
        writeZip(phone.locate(`${pick}.zip`), [entry], phone.nowMs - pick);
      }
      const owner = await scanned({});
      if (keepsOriginals) await owner.does(chooseKeepRule('originals'));
      Object.keys(owner.suggested).forEach(key => seen.add(key));
      owner.tickCards(['safe', 'elsewhere']);
      if (owner.selected.length > 0) expect((await owner.delete()).failed).toEqual({});
      expect(contentsLeft()).toEqual(before);
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 60 });
  expect([...seen]).toEqual(expect.arrayContaining(['safe', 'extraCopies', 'unpackedArchives']));
}, 60_000);
