import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { stopRequested } from '../../src/hooks/operations/operationSlice';
import { afterEachStep } from '../support/afterEachStep';
import { many } from '../support/many';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const PAIR = { 'Pictures/old.jpg': copy(9), 'Pictures/new.jpg': copy(2) };
const HUGE = { sizeBytes: 4e9 };
const HUGE_PAIR = { 'Pictures/old.jpg': copy(9, HUGE), 'Pictures/new.jpg': copy(2, HUGE) };

/** Selects all, and runs `act` once, after the first step of the deletion for which `isTime` holds. */
async function deleteWith(files, isTime, act) {
  const steps = [];
  let hasActed = false;
  const storage = afterEachStep(phone.storage, async step => {
    steps.push(step);
    if (hasActed || !isTime(step)) return;
    hasActed = true;
    await act(owner);
  });
  const owner = await scanned(files, { storage });
  owner.selectAll();
  const summary = await owner.delete();
  expect(hasActed).toBe(true);
  return { ...summary, steps };
}

const isVerified = step => step.checked === 1 && !step.done;
const isHalfRead = step => step.checked > 0 && step.checked < 1;

test.each([
  ['edited', () => phone.edit('Pictures/new.jpg')],
  [
    'replaced by a file of its size and date',
    () => {
      phone.write({ other: copy(2, { content: 'B' }) });
      fs.renameSync(phone.locate('other'), phone.locate('Pictures/new.jpg'));
    },
  ],
])(
  'the spare stays when its kept copy is %s between the comparison and the dialog',
  async (_, act) => {
    await phone.setAccess({ allFiles: false });
    const { failed } = await deleteWith(PAIR, isVerified, act);
    expect(failed).toEqual({ 'Pictures/old.jpg': 'keptCopyChanged' });
    expect([phone.dialogs, phone.paths().length]).toEqual([[], 2]);
  },
);

test('the spare stays when the start of its kept copy is overwritten while the rest is read', async () => {
  const { failed } = await deleteWith(HUGE_PAIR, isHalfRead, () => phone.edit('Pictures/new.jpg'));
  expect(failed).toEqual({ 'Pictures/old.jpg': 'keptCopyChanged' });
  expect(phone.paths()).toHaveLength(2);
});

test('progress moves and Stop works inside one large file', async () => {
  const stop = owner => owner.store.dispatch(stopRequested());
  const { steps, untouchedCount } = await deleteWith(HUGE_PAIR, isHalfRead, stop);
  expect([steps.filter(isHalfRead).length, untouchedCount]).toEqual([1, 1]);
  expect(phone.paths()).toHaveLength(2);
});

test('the summary says that a kept copy went while the dialog was open', async () => {
  await phone.setAccess({ allFiles: false });
  const owner = await scanned(PAIR);
  owner.selectAll();
  phone.answerDialog = () => {
    phone.remove('Pictures/new.jpg');
    return true;
  };
  expect(await owner.delete()).toMatchObject({ freed: 1e6, lostKeptCopyCount: 1 });
});

describe.each([true, false])('all files: %s', allFiles => {
  beforeEach(() => phone.setAccess({ allFiles }));

  test('a kept copy that is selected under a second name leaves one copy', async () => {
    phone.write({ 'DCIM/a.jpg': copy(300), 'Pictures/b.jpg': copy(400), 'Mirror/x': {} });
    const [real, mirror] = [phone.locate('DCIM'), phone.locate('Mirror')];
    // Only root can mount. A hard link is the nearest thing for anyone else.
    const isMounted = spawnSync('mount', ['--bind', real, mirror]).status === 0;
    if (!isMounted) fs.linkSync(`${real}/a.jpg`, `${mirror}/a.jpg`);
    try {
      const owner = await scanned({});
      owner.tick(...Object.keys(owner.rows));
      expect(owner.selected).toEqual(['Mirror/a.jpg', 'Pictures/b.jpg']);
      expect((await owner.delete()).failed).toEqual({ 'Pictures/b.jpg': 'keptCopyGone' });
      expect(phone.paths()).toContain('Pictures/b.jpg');
    } finally {
      if (isMounted) spawnSync('umount', [mirror]);
    }
  });

  test('when the kept copy is gone, the last copy is no longer called a copy', async () => {
    const owner = await scanned(PAIR);
    owner.selectAll();
    phone.remove('Pictures/new.jpg');
    expect((await owner.delete()).failed).toEqual({ 'Pictures/old.jpg': 'keptCopyGone' });
    expect(owner.rows).toEqual({});
  });
});

test('a group whose kept copy changed is formed again from the rest, without ticks', async () => {
  const owner = await scanned({ ...PAIR, 'Pictures/older.jpg': copy(20) });
  owner.selectAll();
  phone.edit('Pictures/new.jpg');
  await owner.delete();
  expect(owner.rows).toEqual({ 'Pictures/old.jpg': 'keptCopy', 'Pictures/older.jpg': 'spareCopy' });
  expect(owner.selected).toEqual([]);
});

test('a limited deletion waits while the app is out of sight, and checks anew on its return', async () => {
  await phone.setAccess({ allFiles: false });
  const B = { content: 'B' };
  const files = { ...PAIR, 'b1.jpg': copy(9, B), 'b2.jpg': copy(2, B) };
  const { failed, freed } = await deleteWith(
    files,
    step => step.checked === 2,
    async () => {
      await phone.engine.call('setForeground', false);
      expect(await phone.storage.continueOperation()).toMatchObject({ ids: [], done: false });
      expect(phone.dialogs).toEqual([]);
      phone.write({ 'b2.jpg': copy(2, { content: 'C' }) });
      await phone.engine.call('setForeground', true);
    },
  );
  expect([failed, freed]).toEqual([{ 'b1.jpg': 'keptCopyDifferent' }, 1e6]);
});

test('a request to the system is cut once its first file has waited too long', async () => {
  phone.restartEngine(['-Dlimit.requestMs=0']);
  await phone.setAccess({ allFiles: false });
  const owner = await scanned(
    many(
      4,
      index => `${index}.jpg`,
      () => copy(5),
    ),
  );
  owner.selectAll();
  expect((await owner.delete()).freed).toBe(3e6);
  expect(phone.dialogs).toEqual([1, 1, 1]);
});
