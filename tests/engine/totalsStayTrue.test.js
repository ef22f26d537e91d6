import sumBy from 'lodash/sumBy';
import { memoryStore } from '../../desktop/HeadlessApp';
import { sinceOf, whatIsNew } from '../../src/hooks/files/rules/WhatIsNew';
import { lastSevenDays } from '../../src/hooks/history/lastSevenDays';
import { entriesRemoved } from '../../src/hooks/keepList/keepListSlice';
import { selectFindings } from '../../src/hooks/safety/acceptedFindingsSlice';
import { acceptFinding } from '../../src/hooks/safety/acceptFinding';
import { atOnce } from '../../src/hooks/work/rules/Work';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const weekOf = ({ state }) => sumBy(lastSevenDays(state.history.records, Date.now()), 'bytesFreed');

test('files stay new when one of them is deleted, or the bin is emptied', async () => {
  const fresh = many(
    9,
    at => `Download/${at}`,
    () => ({ ageDays: 2 }),
  );
  const owner = await scanned({ ...fresh, 'A/old': { ageDays: 50 } });
  const newCount = () =>
    atOnce(whatIsNew(owner.index.present.files, sinceOf(owner.state.history.records, Date.now())))
      .count;
  await owner.binInFiles('A/old');
  await owner.deleteFromBin();
  expect(newCount()).toBe(9);
  await owner.deleteInFiles(['Download/0']);
  expect(newCount()).toBe(8);
});

test('the week counts a video once, however often it changes its volume', async () => {
  const owner = await scanned({ 'A/v.mp4': { sizeBytes: 1e6 } });
  const weeks = [];
  for (const [path, to] of [
    ['A/v.mp4', 'SD/'],
    ['SD/v.mp4', 'A/'],
    ['A/v.mp4', 'SD/'],
    ['SD/v.mp4', 'A/'],
  ]) {
    await owner.move([path], to);
    weeks.push(weekOf(owner));
  }
  await owner.undo();
  await owner.deleteInFiles(['SD/v.mp4']);
  expect([...weeks, weekOf(owner)]).toEqual([1e6, 0, 1e6, 0, 1e6]);
});

test('History says how much of a cleanup was restored', async () => {
  const owner = await scanned({ 'A/a': {}, 'A/b': {}, 'A/c': {} });
  await owner.binInFiles('A/a', 'A/b');
  await owner.binInFiles('A/c');
  await owner.restore(owner.binned.slice(0, 1));
  expect(owner.state.history.records).toMatchObject([{ itemsRestored: 0 }, { itemsRestored: 1 }]);
});

test('a refresh counts the ticks that it takes away, and an operation does not', async () => {
  const owner = await scanned({
    'Download/a.part': {},
    'Download/b.part': {},
    'Download/c.part': {},
  });
  owner.selectAll();
  await owner.deleteInFiles(['Download/a.part']);
  phone.edit('Download/b.part');
  await owner.refresh();
  expect([owner.selected, owner.state.lostTicks.clean]).toEqual([['Download/c.part'], 1]);
});

describe('a flagged file', () => {
  const path = 'Download/invoice.pdf';
  const program = { content: '\x7fELF\x02\x01\x01' + '\0'.repeat(9) + '\x02\0', sizeBytes: 900 };
  let keyValueStore;
  const reviewed = async () => (await Owner.of(phone, { keyValueStore })).review();
  const accept = owner =>
    owner.does(acceptFinding(selectFindings(owner.state).pending[0].fileHash));

  beforeEach(() => {
    keyValueStore = memoryStore();
    phone.write({ [path]: program, 'Trip/a': {} });
  });

  test('stays flagged in an ordinary folder, also after a restart', async () => {
    const owner = await reviewed();
    await owner.move([path], 'Trip/');
    await owner.saves();
    for (const each of [owner, await reviewed()])
      expect(Object.keys(each.findings)).toEqual(['Trip/invoice.pdf']);
  });

  test('that was kept stays off the Keep list once its owner has taken it off', async () => {
    const first = await reviewed();
    await first.keep([path], true);
    await (await accept(first)).saves();
    const second = await Owner.of(phone, { keyValueStore });
    await (await second.does(entriesRemoved(second.state.keepList.entries))).saves();
    expect((await reviewed()).keptPaths).toEqual([]);
  });

  test('that was kept stays kept under a name that ends its finding, even with a new date', async () => {
    phone.remove(path);
    phone.write({ 'Download/a.bat': {} });
    const owner = await accept(await reviewed());
    await owner.rename('Download/a.bat', 'a.txt');
    owner.closeSheet();
    expect(owner.keptPaths).toEqual(['Download/a.txt']);
    phone.write({ 'Download/a.txt': { content: 'Download/a.bat', ageDays: 3 } });
    expect((await owner.refresh()).keptPaths).toEqual(['Download/a.txt']);
  });

  test.each([
    ['in the app', owner => owner.deleteInFiles([path])],
    ['outside it', () => phone.remove(path)],
  ])('that was kept and is deleted %s does not keep the next of its name', async (_, remove) => {
    const owner = await accept(await reviewed());
    expect(owner.keptPaths).toEqual([path]);
    await remove(owner);
    phone.write({ [path]: { content: '%PDF-1.4' } });
    expect((await owner.refresh()).keptPaths).toEqual([]);
  });
});
