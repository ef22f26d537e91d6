import fs from 'node:fs';
import { memoryStore } from '../../desktop/HeadlessApp';
import { followFolderTicks } from '../../src/hooks/files/followFolderTicks';
import { contentsOf } from '../../src/hooks/files/rules/FolderContents';
import { transferTo } from '../../src/hooks/operations/filing/filingActions';
import { destinationProblemOf } from '../../src/hooks/operations/transfer/rules/destinationProblem';
import { transferContentsOf } from '../../src/hooks/operations/transfer/rules/FilesAndFolders';
import { selectedCount } from '../../src/hooks/selection/rules/Selection';
import { ticksSet } from '../../src/hooks/selection/selectionReducer';
import { atOnce } from '../../src/hooks/work/rules/Work';
import { Owner } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
withRealPhone(fresh => (phone = fresh));

const small = (...paths) => Object.fromEntries(paths.map(path => [path, { sizeBytes: 50 }]));

function listed(paths, services) {
  phone.write(small(...paths));
  return Owner.starting(phone, services);
}

const everything = () => [phone.contents(), phone.folders(), phone.folders(1)];

describe('a ticked folder', () => {
  /** As the page of internal storage does after each change. */
  const follow = owner =>
    owner.store.dispatch(
      followFolderTicks(atOnce(contentsOf(owner.index, owner.folders['/'].id, false)).subfolders),
    );
  const ticked = ({ state: { files } }) => [
    files.folders.map(({ path }) => path),
    selectedCount(files.selection),
  ];
  const tick = (owner, paths, isTicked = true) => {
    owner.store.dispatch(
      ticksSet({ tab: 'files', files: paths.map(path => owner.files[path]), isTicked }),
    );
    follow(owner);
  };

  test('stays ticked through Skip, Undo and a new file, until a file of it is unticked', async () => {
    const owner = await listed(['A/a', 'A/sub/b', 'B/A/a']);
    tick(owner, ['A/a', 'A/sub/b']);
    await owner.move(['A/'], 'B/', 'skip');
    await owner.undo();
    phone.write(small('A/new'));
    follow(await owner.refresh());
    expect(ticked(owner)).toEqual([['A'], 3]);
    tick(owner, ['A/new'], false);
    expect(ticked(owner)).toEqual([[], 2]);
  });

  test.each(['move', 'copy'])('takes along what came after the listing: %s', async name => {
    const owner = await listed(['A/a', 'B/b']);
    phone.write(small('A/late', 'A/sub/later'));
    await owner.transfer(name, ['A/'], 'B/');
    const arrived = phone.paths().filter(path => path.startsWith('B/A/'));
    expect(arrived).toEqual(['B/A/a', 'B/A/late', 'B/A/sub/later']);
  });

  test('keeps its dates, also through an Undo', async () => {
    phone.write({ 'A/a': { ageDays: 400 }, 'A/sub/b': { ageDays: 500 } });
    phone.backdateFolders();
    const datesOf = top => [top, `${top}/sub`].map(path => fs.statSync(phone.locate(path)).mtimeMs);
    const before = datesOf('A');
    const owner = await listed([]);
    await owner.move(['A/'], 'SD/');
    expect(datesOf('SD/A')).toEqual(before);
    await owner.undo();
    expect(datesOf('A')).toEqual(before);
  });
});

test('a name that was taken after the listing is asked about', async () => {
  const owner = await listed(['A/a', 'B/b']);
  phone.write(small('B/A'));
  expect(await owner.move(['A/a'], 'B/')).toEqual({ clashes: { count: 1, firstName: 'a' } });
});

describe('a folder that goes', () => {
  test.each([
    ['onto a file of its name', ['A/T/x', 'B/t'], 'A/T/', 'B/', ['B/T (2)/x', 'B/t']],
    ['onto a folder of its name', ['A/T/x', 'B/t/y'], 'A/T/', 'B/', ['B/t/x', 'B/t/y']],
    ['up into its namesake', ['P/P/x', 'P/P/P/y', 'P/z'], 'P/P/', '/', ['P/P/y', 'P/x', 'P/z']],
  ])('%s arrives without a failure, and Undo leaves nothing behind', async (...row) => {
    const [, paths, folder, to, after] = row;
    const owner = await listed(paths);
    const before = everything();
    const { failed, folderOutcomes } = await owner.move([folder], to, 'keepBoth');
    expect([failed, new Set(folderOutcomes), phone.paths()]).toEqual([{}, new Set(['ok']), after]);
    expect(new Set((await owner.undo()).folderOutcomes)).toEqual(new Set(['ok']));
    expect(everything()).toEqual(before);
  });

  test('onto a file of its name is asked about, even if it is empty', async () => {
    phone.makeFolders('A/T');
    const owner = await listed(['B/T']);
    expect(await owner.move(['A/T/'], 'B/')).toEqual({ clashes: { count: 1, firstName: 'T' } });
  });

  test('deeper than a listing is refused', async () => {
    const deep = 'd/'.repeat(199);
    const owner = await listed([`${deep}x`, 'A/B/y']);
    const [what, destination] = [owner.choose(['A/']), owner.folders[deep]];
    const contents = atOnce(transferContentsOf(owner.index, what));
    expect(destinationProblemOf(what, contents, { destination }, null)).toEqual({
      reason: 'tooDeep',
    });
    expect((await owner.move(['A/'], deep)).failed).toEqual({ 'A/B/y': 'noDestination' });
  });
});

describe('companions', () => {
  const set = stem => ['.heic', '.heic.xmp', '.mov'].map(ending => stem + ending);

  test('are moved and renamed with their photo, and nothing else of its name is', async () => {
    const owner = await listed([...set('A/IMG_1'), 'A/IMG_1.pdf', 'A/IMG_10.mov', 'B/x']);
    await owner.move(['A/IMG_1.heic'], 'B/');
    await owner.rename('B/IMG_1.heic', 'Lake.heic');
    expect(phone.paths()).toEqual(['A/IMG_1.pdf', 'A/IMG_10.mov', ...set('B/Lake'), 'B/x']);
  });

  test('stay behind if the owner says so', async () => {
    const owner = await listed(set('A/IMG_1'));
    const what = { ...owner.choose(['A/IMG_1.mov']), takesCompanions: false };
    await owner.does(transferTo('move', what, owner.folders['SD/']));
    expect(phone.paths()).toEqual(['A/IMG_1.heic', 'A/IMG_1.heic.xmp', 'SD/IMG_1.mov']);
  });

  test('get one number in a clash, or are skipped together', async () => {
    const there = ['B/IMG_1 (2).mov', 'B/IMG_1.HEIC'];
    const owner = await listed([...set('A/IMG_1'), ...there]);
    expect((await owner.move(['A/IMG_1.heic'], 'B/', 'skip')).skippedCount).toBe(3);
    await owner.move(['A/IMG_1.heic'], 'B/', 'keepBoth');
    expect(phone.paths()).toEqual([...there, ...set('B/IMG_1 (3)')].sort());
  });

  test('are not renamed if one of their new names is taken', async () => {
    const owner = await listed([...set('A/IMG_1'), 'A/Lake.mov']);
    const before = phone.paths();
    expect((await owner.rename('A/IMG_1.heic', 'Lake.heic')).failures).toHaveLength(3);
    expect(phone.paths()).toEqual(before);
  });

  test.each([
    ['PXL_1.MP.jpg', 'PXL_1 (2).MP.jpg'],
    ['film.en.srt', 'film (2).en.srt'],
    ['backup.tar.gz', 'backup (2).tar.gz'],
    ['Report v1.2.pdf', 'Report v1.2 (2).pdf'],
    ['.hidden', '.hidden (2)'],
  ])('%s keeps its whole ending in a clash', async (name, numbered) => {
    const owner = await listed([`A/${name}`, `B/${name}`]);
    await owner.move([`A/${name}`], 'B/', 'keepBoth');
    expect(phone.paths()).toContain(`B/${numbered}`);
  });
});

describe('the Keep list', () => {
  const entriesOf = owner => owner.state.keepList.entries.map(({ path }) => path).sort();

  test('covers a binned file that returns to its renamed folder', async () => {
    const owner = await listed(['K/a', 'K/sub/b', 'O/c', 'O/d']);
    await owner.keep(['K/a'], true);
    await owner.keep(['O/c']);
    await owner.binInFiles('K/sub/b', 'O/c');
    await owner.rename('K/', 'L');
    await owner.rename('O/', 'P');
    owner.closeSheet();
    await owner.restore();
    expect([owner.keptPaths, entriesOf(owner)]).toEqual([
      ['L/a', 'L/sub/b', 'P/c'],
      ['L', 'P/c'],
    ]);
  });

  test('covers a binned file whose folder has moved away', async () => {
    const owner = await listed(['K/a', 'K/b']);
    await owner.keep(['K/a'], true);
    await owner.binInFiles('K/b');
    await owner.move(['K/'], 'SD/');
    owner.closeSheet();
    await owner.restore();
    expect(owner.keptPaths).toEqual(['K/b', 'SD/K/a']);
  });

  test('does not cover the folder that a kept one merges into, and is as it was after Undo', async () => {
    const owner = await listed(['A/K/a', 'A/K/sub/b', 'B/K/other']);
    await owner.keep(['A/K/a'], true);
    await owner.move(['A/K/'], 'B/');
    expect(owner.keptPaths).toEqual(['B/K/a', 'B/K/sub/b']);
    await owner.undo();
    expect(entriesOf(owner)).toEqual(['A/K']);
  });

  test('lets go of a file whose move into a kept folder is undone', async () => {
    const owner = await listed(['K/a', 'A/b']);
    await owner.keep(['K/a'], true);
    await owner.move(['A/b'], 'K/');
    await owner.undo();
    expect(entriesOf(owner)).toEqual(['K']);
  });

  test.each([
    ['reads {}', () => '{}'],
    ['has one letter changed', text => text.replace('"K"', '"J"')],
    ['has lost its checksum', text => text.replace('checksum', 'checksun')],
  ])('is set aside if it %s, and nothing is renamed meanwhile', async (_, damage) => {
    const saved = new Map();
    await (await listed(['K/a'], { keyValueStore: memoryStore(saved) })).keep(['K/a'], true);
    const damaged = damage(saved.get('kept'));
    saved.set('kept', damaged);
    const owner = await listed([], { keyValueStore: memoryStore(saved) });
    expect((await owner.rename('K/', 'L')).hindrance).toBe('keepListUnread');
    expect([owner.selectAllInFiles(), phone.paths()]).toEqual([[], ['K/a']]);
    expect([owner.state.saving.keepList.wasDamaged, saved.get('kept.damaged')]).toEqual([
      true,
      damaged,
    ]);
  });
});

describe('an Undo after the summary has closed', () => {
  test('works while other files are being worked on, and only once', async () => {
    const owner = await listed(['A/a', 'A/b', 'B/c']);
    await owner.move(['A/a'], 'SD/');
    const run = owner.undoable;
    owner.closeSheet();
    await owner.deleteInFiles(['A/b']);
    await owner.copy(['SD/a'], 'B/');
    await owner.undo(run);
    expect([phone.paths(), owner.undoable]).toEqual([['A/a', 'B/a', 'B/c'], undefined]);
    expect(owner.state.history.records).toMatchObject([{ asked: 'delete' }]);
  });

  test.each([
    ['its file is binned', owner => owner.binInFiles('B/F/a')],
    ['its folder is renamed', owner => owner.rename('B/F/', 'G')],
    ['the folder above is renamed', owner => owner.rename('B/', 'C')],
  ])('ends once %s', async (_, act) => {
    const owner = await listed(['A/F/a', 'B/c']);
    await owner.move(['A/F/'], 'B/');
    const run = owner.undoable;
    owner.closeSheet();
    await act(owner);
    expect([run.name, owner.state.undoable.includes(run)]).toEqual(['move', false]);
  });
});
