import mapValues from 'lodash/mapValues';
import fs from 'node:fs';
import { join } from 'node:path';
import { removeEmptyFolders } from '../../src/hooks/operations/folderOperations';
import { afterEachStep } from '../support/afterEachStep';
import { DAY_MS } from '../support/fileState';
import { PausingPhone } from '../support/PausingPhone';
import { copy, withRealPhone } from '../support/withRealPhone';

// Other apps write while an operation runs, and a card can fail. Each test does so at the worst moment.

let phone;
const scanned = withRealPhone(fresh => (phone = fresh), PausingPhone);

const text = content => ({ content, sizeBytes: content.length });
const exists = path => fs.existsSync(phone.locate(path));
const texts = () => mapValues(phone.contents(), 'bytes');

/** Moves a folder off the phone, and leaves a link to it. Returns where it is now. */
function replaceByLink(folder) {
  const outside = join(phone.home, 'outside');
  fs.renameSync(phone.locate(folder), outside);
  fs.symlinkSync(outside, phone.locate(folder));
  return outside;
}

describe('no file is replaced', () => {
  test.each(['B/', 'SD/B/'])(
    'by the Undo of a move to %s, where newer files have the old name and the next one',
    async destination => {
      const owner = await scanned({ 'A/a.txt': text('old'), [`${destination}x`]: text('x') });
      await owner.move(['A/a.txt'], destination);
      phone.write({ 'A/a.txt': text('newer'), 'A/a (restored).txt': text('newest') });
      expect(await owner.undo()).toMatchObject({ failed: {}, renamedCount: 1 });
      expect(texts()).toEqual({
        'A/a.txt': 'newer',
        'A/a (restored).txt': 'newest',
        'A/a (restored 2).txt': 'old',
        [`${destination}x`]: 'x',
      });
    },
  );

  // The disks of other systems ignore letter case.
  (process.platform === 'linux' ? test : test.skip)(
    'by a change of letter case, where storage tells the two names apart',
    async () => {
      const owner = await scanned({ 'A/a.txt': text('lower') });
      phone.write({ 'A/A.txt': text('upper') });
      expect((await owner.rename('A/a.txt', 'A.txt')).failed).toEqual({ 'A/a.txt': 'nameTaken' });
      expect(texts()).toEqual({ 'A/a.txt': 'lower', 'A/A.txt': 'upper' });
    },
  );
});

describe('a move to the card', () => {
  const [SOURCE, ARRIVED] = ['A/a.txt', 'SD/a.txt'];
  const unnamedCopy = () => phone.locate(phone.paths().find(path => path.endsWith('.copy')));

  async function moveWith(call, act, isDue, spec = text('first')) {
    await phone.pauseBefore(call);
    const owner = await scanned({ [SOURCE]: spec });
    phone.inPause(act, isDue);
    return owner.move([SOURCE], 'SD/');
  }

  test.each([
    ['changes the first byte', bytes => bytes.fill('!', 0, 1)],
    ['changes the last byte', bytes => bytes.fill('!', bytes.length - 1)],
    ['cuts the end off', bytes => bytes.subarray(0, -1)],
    ['adds a byte', bytes => Buffer.concat([bytes, Buffer.from('!')])],
  ])('keeps the source and no copy if the card %s', async (_, damage) => {
    const content = 'a'.repeat(600_001);
    const spoil = () => fs.writeFileSync(unnamedCopy(), damage(fs.readFileSync(unnamedCopy())));
    const { failed } = await moveWith('sync', spoil, undefined, text(content));
    expect(failed).toEqual({ [SOURCE]: 'notCopied' });
    expect([phone.paths(), texts()[SOURCE] === content]).toEqual([[SOURCE], true]);
  });

  test('keeps a source that is edited after its copy got its name, and the copy too', async () => {
    const edit = () => phone.edit(SOURCE);
    const { failed, freed } = await moveWith('sync', edit, () => exists(ARRIVED));
    expect([failed, freed]).toEqual([{ [SOURCE]: 'changed' }, 0]);
    expect(texts()).toEqual({ [SOURCE]: 'edited', [ARRIVED]: 'first' });
  });

  test('keeps another file of the same size and date that takes the source’s place', async () => {
    const { failed } = await moveWith('sync', () => {
      phone.write({ 'A/other': text('other') });
      fs.renameSync(phone.locate('A/other'), phone.locate(SOURCE));
    });
    expect([failed, texts()]).toEqual([{ [SOURCE]: 'changed' }, { [SOURCE]: 'other' }]);
  });

  test('keeps the copy if the source vanishes just as it is to be removed', async () => {
    const remove = () => phone.remove(SOURCE);
    const { failed } = await moveWith('delete', remove, () => exists(ARRIVED));
    expect([failed, texts()]).toEqual([{ [SOURCE]: 'changed' }, { [ARRIVED]: 'first' }]);
  });
});

test('a duplicate stays if its kept copy is deleted while the two are being compared', async () => {
  await phone.pauseBefore('read');
  const small = { sizeBytes: 100 };
  const owner = await scanned({ 'Download/a.jpg': copy(9, small), 'DCIM/a.jpg': copy(2, small) });
  owner.tick('Download/a.jpg');
  phone.inPause(() => phone.remove('DCIM/a.jpg'));
  expect((await owner.delete()).failed).toEqual({ 'Download/a.jpg': 'keptCopyGone' });
  expect(phone.paths()).toEqual(['Download/a.jpg']);
});

describe('while Android’s dialog is open', () => {
  async function deleteDuring(path, answerDialog) {
    await phone.setAccess({ allFiles: false });
    const owner = await scanned({ [path]: text('photo') });
    phone.answerDialog = answerDialog;
    return owner.deleteInFiles([path]);
  }

  test('a file that another app deletes is not counted as freed, if the owner declines', async () => {
    const summary = await deleteDuring('DCIM/a.jpg', () => {
      phone.remove('DCIM/a.jpg');
      return false;
    });
    expect(summary).toMatchObject({ freed: 0, failed: { 'DCIM/a.jpg': 'missing' } });
  });

  test('a file whose card is pulled is not counted as freed', async () => {
    const summary = await deleteDuring('SD/DCIM/a.jpg', () => {
      phone.ejectCard();
      return true;
    });
    phone.insertCard();
    expect(summary).toMatchObject({ freed: 0, failed: { 'SD/DCIM/a.jpg': 'unreachable' } });
    expect(phone.paths()).toEqual(['SD/DCIM/a.jpg']);
  });
});

test('a restore puts no file through a link that takes its folder’s place midway', async () => {
  await phone.pauseBefore('look');
  const owner = await scanned({ 'A/1.txt': text('1'), 'A/2.txt': text('2') });
  await owner.binInFiles('A/1.txt', 'A/2.txt');
  let outside;
  phone.inPause(
    () => (outside = replaceByLink('A')),
    () => exists('A/1.txt') || exists('A/2.txt'),
  );
  expect(Object.values((await owner.restore()).failed)).toEqual(['notMoved']);
  expect([fs.readdirSync(outside).length, owner.binned.length]).toEqual([1, 1]);
});

test('a file that takes the place of a folder which a deletion has just emptied stays', async () => {
  const storage = afterEachStep(phone.storage, step => {
    if (!step.done) return;
    phone.remove('A/B');
    phone.write({ 'A/B': text('new') });
  });
  const owner = await scanned({ 'A/B/x': text('x') }, { storage });
  await owner.deleteInFiles(['A/B/x'], [owner.folders['A/B/'].id]);
  expect(texts()).toEqual({ 'A/B': 'new' });
});

test('an empty folder stays if the folder above it has become a link', async () => {
  phone.makeFolders('A/empty');
  const then = new Date(phone.nowMs - 8 * DAY_MS);
  fs.utimesSync(phone.locate('A/empty'), then, then);
  const owner = await scanned({ 'A/x': text('x') });
  const outside = replaceByLink('A');
  const removal = await owner.store.dispatch(
    removeEmptyFolders([owner.folders['A/empty/']], phone.nowMs),
  );
  expect(removal).toEqual({ removedCount: 0, failureCause: null });
  expect(fs.readdirSync(outside).sort()).toEqual(['empty', 'x']);
});
