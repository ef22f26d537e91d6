import fs from 'node:fs';
import { closeSheet } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { jobCancelled } from '../../src/hooks/work/workSlice';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const PAIR = { 'Pictures/old.jpg': copy(9), 'Pictures/new.jpg': copy(2) };

test('a refresh keeps the ids of unchanged files, and sends only what came and went', async () => {
  let sent = [];
  async function nextListing(indexId) {
    const batch = await phone.storage.nextListing(indexId);
    sent.push(...batch.names, ...batch.folderNames, ...batch.goneIds);
    return batch;
  }
  const storage = { ...phone.storage, nextListing };
  const owner = await scanned({ 'a/same': {}, 'a/edited': {}, 'SD/b/gone': {} }, { storage });
  const before = owner.files;
  sent = [];
  expect((await owner.refresh()).files).toEqual(before);
  expect(sent).toEqual([]);

  phone.write({ 'a/edited': { ageDays: 1 }, 'a/new': {} });
  phone.remove('SD/b');
  const after = (await owner.refresh()).files;
  expect(Object.keys(after).sort()).toEqual(['a/edited', 'a/new', 'a/same']);
  expect(after['a/same']).toBe(before['a/same']);
  expect(new Set(sent)).toEqual(
    new Set(['edited', 'new', before['a/edited'].id, before['SD/b/gone'].id]),
  );
});

test('a card that leaves and returns takes its files with it, both ways', async () => {
  const owner = await scanned({ a: {}, 'SD/b': {} });
  phone.ejectCard();
  expect(Object.keys((await owner.refresh()).files)).toEqual(['a']);
  phone.insertCard();
  expect(Object.keys((await owner.refresh()).files)).toEqual(['a', 'SD/b']);
});

test('a cancelled refresh calls no unseen file gone, and the next one sends the rest', async () => {
  let isCancelling = true;
  async function nextListing(indexId) {
    const batch = await phone.storage.nextListing(indexId);
    if (isCancelling && batch.names.length > 0) owner.store.dispatch(jobCancelled('scan'));
    return batch;
  }
  phone.write(
    many(
      20_000,
      index => `f${index % 50}/${index}`,
      () => ({ sizeBytes: 0 }),
    ),
  );
  const owner = await Owner.of(phone, { storage: { ...phone.storage, nextListing } });
  expect((await owner.scan()).index.status).toBe('cancelled');
  isCancelling = false;
  expect((await owner.refresh()).index.present.files).toHaveLength(20_000);
  expect(Object.keys(owner.files)).toHaveLength(20_000);
});

test('a refresh costs Clean neither results nor ticks, and a change of access starts anew', async () => {
  const owner = await scanned(PAIR);
  owner.selectAll();
  phone.write({ other: {} });
  expect((await owner.refresh()).selected).toEqual(['Pictures/old.jpg']);
  await phone.setAccess({ allFiles: false });
  expect((await owner.refresh()).selected).toEqual([]);
  expect(owner.results.access.allFiles).toBe(false);
});

test('a tick outlives a new scan only with the same category, kept copy and cautions', async () => {
  const B = { content: 'B' };
  const owner = await scanned({
    ...PAIR,
    'b1.jpg': copy(9, B),
    'b2.jpg': copy(2, B),
    'Download/a.part': {},
    'x/old': { ageDays: 400 },
  });
  owner.selectAll();
  owner.selectCautioned();
  phone.write({ 'Pictures/newest.jpg': copy(1), 'x/.stfolder': {} });
  expect((await owner.scan()).selected).toEqual(['Download/a.part', 'Pictures/old.jpg', 'b1.jpg']);
  // A newer copy leaves a ticked group its kept copy. The loss of that one does not.
  phone.write({ 'b3.jpg': copy(1, B) });
  phone.remove('b2.jpg');
  expect((await owner.scan()).selected).toEqual(['Download/a.part', 'Pictures/old.jpg']);
});

test('when Files deletes a kept copy, Clean offers neither, and the spare survives', async () => {
  const owner = await scanned({ ...PAIR, 'Download/a.part': {} });
  owner.selectAll();
  const { record } = await owner.deleteInFiles(['Pictures/new.jpg']);
  expect(record).toMatchObject({
    source: 'files',
    byReason: { image: { count: 1, bytes: 1e6 } },
  });
  expect(Object.keys(owner.rows)).toEqual(['Download/a.part']);
  await owner.delete();
  expect(phone.paths()).toEqual(['Pictures/old.jpg']);
});

test('a file that changed before its deletion stays in the index, as it is now', async () => {
  const owner = await scanned({ a: {} });
  phone.write({ a: { sizeBytes: 5 } });
  expect((await owner.deleteInFiles(['a'])).failed).toEqual({ a: 'changed' });
  expect(owner.files.a.sizeBytes).toBe(5);
});

test('no deletion starts during a scan, and no refresh under an open confirm sheet', async () => {
  const owner = await scanned({ a: {} });
  const scan = owner.scan();
  while (!owner.state.work.holder) await new Promise(setImmediate);
  owner.store.dispatch(deleteFiles([owner.files.a]));
  expect(owner.state.operation.phase).toBe('idle');
  await scan;

  owner.store.dispatch(deleteFiles([owner.files.a]));
  phone.write({ b: {} });
  const refresh = owner.refresh();
  await phone.storage.nextTask();
  expect(owner.state.work.holder).toBe('operation');
  owner.store.dispatch(closeSheet());
  expect(Object.keys((await refresh).files)).toEqual(['a', 'b']);
});

test('a selected folder goes once it is empty, and stays with a file that came late', async () => {
  const owner = await scanned({
    'Top/sub/.hidden': {},
    'A/gone/deep/x': {},
    'A/stays/x': {},
    'A/unselected/x': {},
  });
  phone.write({ 'A/stays/new': {} });
  const ids = owner.index.folders
    .filter(({ path }) => ['Top', 'A/gone', 'A/stays'].includes(path))
    .map(({ id }) => id);
  await owner.deleteInFiles(Object.keys(owner.files), ids);
  expect(fs.readdirSync(phone.roots[0], { recursive: true }).sort()).toEqual([
    'A',
    'A/stays',
    'A/stays/new',
    'A/unselected',
  ]);
});

describe('the start of a text', () => {
  async function read(content, sizeBytes = Buffer.from(content).length) {
    const { index, files } = await scanned({ 'a.txt': { content, sizeBytes } });
    return phone.storage.readText(index.indexId, files['a.txt'].id, 1e6);
  }
  const utf16 = Buffer.from('\uFEFFañ 写真 🐊', 'utf16le');

  test.each([
    ['UTF-8', 'añ 写真 🐊'],
    ['UTF-8 with a mark', '\uFEFFañ 写真 🐊'],
    ['UTF-16 LE', utf16],
    ['UTF-16 BE', Buffer.from(utf16).swap16()],
  ])('reads right in %s', async (_, content) => {
    expect(await read(content)).toEqual({ text: 'añ 写真 🐊', isCut: false });
  });

  test('keeps every character around a byte that does not decode', async () => {
    const { text } = await read(Buffer.from('name;town\nJos\xe9;Le\xf3n', 'latin1'));
    expect(text).toBe('name;town\nJos\uFFFD;Le\uFFFDn');
  });

  test('gains nothing from a character across the cut', async () => {
    const { text, isCut } = await read(`${'x'.repeat(999_998)}🐊`, 500e6);
    expect([text === 'x'.repeat(999_998), isCut]).toEqual([true, true]);
  });
});
