import { testOffCards } from '../support/RealPhone';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const outsideBin = () => phone.folders().filter(path => !path.startsWith('.StorageCleanerBin'));
const insideBin = () => phone.folders().filter(path => path.startsWith('.StorageCleanerBin/'));

/** Selects a folder whole in Files, and confirms. */
function takeFolder(owner, path, action) {
  const { id } = owner.index.folders.find(folder => folder.path === path);
  const files = Object.keys(owner.files).filter(each => each.startsWith(`${path}/`));
  return owner.deleteInFiles(files, [id], action);
}

describe.each(['Project', 'Documents/Project'])('%s, with a file and two empty folders,', path => {
  let owner;
  beforeEach(async () => {
    phone.makeFolders(`${path}/Invoices/2026`, `${path}/.stfolder`);
    owner = await scanned({ [`${path}/Notes/plan.txt`]: { sizeBytes: 9 } });
  });

  test('takes the visible one along to the bin, and comes back as it was', async () => {
    const before = [phone.folders(), phone.contents()];
    await takeFolder(owner, path, 'bin');
    expect(outsideBin().slice(-2)).toEqual([path, `${path}/.stfolder`]);
    await owner.restore();
    expect([outsideBin(), phone.contents(), insideBin()]).toEqual([...before, []]);
  });

  test('loses all but the sync marker in a permanent deletion, and says that it stays', async () => {
    expect((await takeFolder(owner, path)).folderOutcomes).toEqual(['notEmpty']);
    expect(phone.folders().slice(-2)).toEqual([path, `${path}/.stfolder`]);
  });

  test('leaves nothing in the bin once it is deleted there', async () => {
    await takeFolder(owner, path, 'bin');
    await owner.deleteFromBin();
    expect([insideBin(), outsideBin().at(-1)]).toEqual([[], `${path}/.stfolder`]);
  });
});

test.each(['delete', 'bin'])('all ticked folders go, empty or not: %s', async action => {
  phone.makeFolders('Empty/inner', 'Full/empty', 'Full/.thumbs', 'Download/empty', 'Other');
  const owner = await scanned({ 'Full/a': {}, 'Download/b': {} });
  const before = phone.folders();
  const ids = ['Empty/', 'Full/', 'Download/'].map(path => owner.folders[path].id);
  await owner.deleteInFiles(['Full/a', 'Download/b'], ids, action);
  expect(outsideBin()).toEqual(['Download', 'Other']);
  if (action === 'bin') await owner.restore();
  expect(outsideBin()).toEqual(action === 'bin' ? before : ['Download', 'Other']);
});

test('a sync marker stays when its files go', async () => {
  const owner = await scanned({ 'A/B/.stfolder/marker': {}, 'A/B/c/x': {} });
  await takeFolder(owner, 'A/B');
  expect(phone.folders()).toEqual(['A', 'A/B', 'A/B/.stfolder']);
});

testOffCards(
  'a folder whose move is refused keeps its empty subfolders, and leaves nothing in the bin',
  async () => {
    phone.makeFolders('A/B/empty');
    const owner = await scanned({ 'A/B/c/x': {} });
    const before = phone.folders();
    phone.protect('A/B/c');
    expect((await takeFolder(owner, 'A/B', 'bin')).failed).toEqual({ 'A/B/c/x': 'notMoved' });
    expect(phone.folders()).toEqual(before);
  },
);
