import fs from 'node:fs';
import { join } from 'node:path';
import { chooseKeepRule } from '../../src/hooks/clean/cleanActions';
import { totalOf } from '../../src/hooks/scan/rules/Section';
import { many } from '../support/many';
import { Owner } from '../support/Owner';
import { StandInPhone } from '../support/StandInPhone';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh), StandInPhone);

test('a trashed copy and a thumbnail are never copies', async () => {
  const owner = await scanned({
    'DCIM/Camera/a.jpg': copy(90),
    'DCIM/Camera/.trashed-1800000000-a.jpg': copy(2),
    'Pictures/.thumbnails/a.jpg': copy(1),
  });
  expect(owner.rows).toEqual({
    'DCIM/Camera/.trashed-1800000000-a.jpg': 'inSystemBin restorable',
    'Pictures/.thumbnails/a.jpg': 'thumbnailCache',
  });
});

test.each([true, false])('bins and Android/ are never listed (all files: %s)', async allFiles => {
  await phone.setAccess({ allFiles });
  const folders = ['Trash', 'a/TRASHBIN/b', 'recycle', 'RecycleBin', '$RECYCLE.BIN', 'SD/LOST.DIR'];
  folders.push(
    'Android',
    'android/data/x',
    'SD/Android/obb',
    'Android/media/x/.hidden',
    '.stversions',
  );
  const owner = await scanned({
    ...many(
      folders.length,
      index => `${folders[index]}/a.jpg`,
      () => copy(400),
    ),
    'Trash talk/a.jpg': copy(5),
    'Backup/Android/data/a.jpg': copy(6),
  });
  expect(owner.rows).toEqual({
    'Trash talk/a.jpg': 'keptCopy',
    'Backup/Android/data/a.jpg': 'spareCopy inSet',
  });
});

test('old copies have one row each, and one survives selecting everything', async () => {
  const owner = await scanned({ 'DCIM/Camera/a.jpg': copy(400), 'Pictures/a.jpg': copy(300) });
  expect(owner.rows).toEqual({
    'Pictures/a.jpg': 'keptCopy',
    'DCIM/Camera/a.jpg': 'spareCopy original filed',
  });
  owner.selectAll();
  owner.selectCautioned();
  expect(owner.selected).toEqual([]);
  owner.tick(...Object.keys(owner.rows));
  await owner.delete();
  expect(phone.paths()).toEqual(['Pictures/a.jpg']);
  expect(owner.rows).toEqual({ 'Pictures/a.jpg': 'old personal' });
});

test.each([true, false])('a root given twice is listed once (all files: %s)', async allFiles => {
  const link = join(phone.home, 'link');
  fs.symlinkSync(phone.roots[0], link);
  phone.write({ 'Pictures/a.jpg': { ageDays: 400 } });
  phone.roots.push(link, phone.locate('Pictures'));
  await phone.setAccess({ allFiles });
  const owner = await scanned({});
  expect(owner.rows).toEqual({ 'Pictures/a.jpg': 'old personal' });
  expect(owner.results.filesChecked).toBe(1);
});

test('links are not followed, and a hard link is not a copy', async () => {
  phone.write({ 'Pictures/a.jpg': copy(5) });
  fs.linkSync(phone.locate('Pictures/a.jpg'), phone.locate('Pictures/hard.jpg'));
  fs.symlinkSync('a.jpg', phone.locate('Pictures/soft.jpg'));
  fs.symlinkSync('..', phone.locate('Pictures/loop'));
  const owner = await scanned({});
  expect(owner.rows).toEqual({});
  expect(owner.results).toMatchObject({ filesChecked: 2, unreadable: 0 });
});

test('the camera original needs a swap before Select all takes anything', async () => {
  const owner = await scanned({ 'DCIM/Camera/a.jpg': copy(100), 'Download/a (1).jpg': copy(1) });
  expect(owner.rows).toEqual({
    'Download/a (1).jpg': 'keptCopy',
    'DCIM/Camera/a.jpg': 'spareCopy original filed',
  });
  owner.tick('DCIM/Camera/a.jpg');
  owner.keepInstead('DCIM/Camera/a.jpg');
  expect(owner.state.clean.selection).not.toContain(1);
  owner.selectAll();
  expect(owner.selected).toEqual(['Download/a (1).jpg']);
});

test('Originals swaps every group whose original was on offer', async () => {
  const B = { content: 'B' };
  const owner = await scanned({
    'DCIM/a.jpg': copy(100),
    'Pictures/a.jpg': copy(50),
    'Android/media/chat/a.jpg': copy(2),
    'Pictures/b.jpg': copy(50, B),
    'Editor/Cache/b.jpg': copy(2, B),
  });
  owner.store.dispatch(chooseKeepRule('originals'));
  expect(owner.rows).toEqual({
    'DCIM/a.jpg': 'keptCopy',
    'Pictures/a.jpg': 'spareCopy',
    'Android/media/chat/a.jpg': 'spareCopy appOwned inSet',
    'Pictures/b.jpg': 'keptCopy',
    'Editor/Cache/b.jpg': 'spareCopy inSet',
  });
});

test('empty marker files are not temporary downloads', async () => {
  const marker = { sizeBytes: 0, ageDays: 400 };
  const owner = await scanned({
    'Download/Sync/.stfolder': marker,
    'Download/Private/.nomedia': marker,
    'Download/empty.pdf': { sizeBytes: 0 },
  });
  expect(owner.rows).toEqual({ 'Download/empty.pdf': 'emptyDownload' });
});

test('with limited access nothing hidden is listed, as on a phone', async () => {
  await phone.setAccess({ allFiles: false });
  const owner = await scanned({
    'DCIM/a.jpg': {},
    'DCIM/.trashed-1800000000-b.jpg': {},
    'Chat/.Statuses/c.jpg': {},
  });
  expect(owner.results.filesChecked).toBe(1);
});

test('Select all takes installers that the installed app has caught up with', async () => {
  const versions = {
    'Download/v19.apk': 19,
    'Download/v20.apk': 20,
    'Download/v21.apk': 21,
    'Backups/app/base.apk': 20,
  };
  for (const [path, versionCode] of Object.entries(versions)) {
    phone.write({ [path]: { ageDays: 2 } });
    phone.installers.set(path, { versionCode, installedVersionCode: 20 });
  }
  phone.write({ 'Download/not-installed.apk': { ageDays: 2 } });
  phone.installers.set('Download/not-installed.apk', {
    versionCode: 1,
    installedVersionCode: null,
  });
  const owner = await (await Owner.of(phone)).scan();
  owner.selectAll();
  expect(owner.selected).toEqual(['Download/v19.apk', 'Download/v20.apk']);
  expect(owner.rows).toEqual({
    'Download/v19.apk': 'appInstalled',
    'Download/v20.apk': 'appInstalled',
    'Download/v21.apk': 'appInstalled update',
    'Backups/app/base.apk': 'appInstalled backup',
  });
});

test('under Android/media no database is listed, as belonging to its app', async () => {
  const owner = await scanned({
    'Android/media/com.chat/Databases/msgstore.db.crypt15': { sizeBytes: 600e6 },
    'Android/media/com.chat/Media/Sent/x.jpg': copy(30),
    'Pictures/x.jpg': copy(2),
  });
  expect(owner.rows).toEqual({
    'Pictures/x.jpg': 'keptCopy',
    'Android/media/com.chat/Media/Sent/x.jpg': 'spareCopy appOwned inSet',
  });
});

test('Select all leaves old photos and an old vault alone', async () => {
  const owner = await scanned({
    'Download/vault.kdbx': { sizeBytes: 40e3, ageDays: 400 },
    ...many(
      500,
      index => `DCIM/Camera/${index}.jpg`,
      index => ({ ageDays: 200 + index * 3.6 }),
    ),
    'Download/old.iso': { sizeBytes: 700e6 },
  });
  owner.selectAll();
  expect(owner.selected).toEqual([]);
  expect(owner.results.sections.largeOrOld.map(folder => totalOf([folder]))).toEqual([
    { count: 2, bytes: 700_040_000 },
    { count: 500, bytes: 500e6 },
  ]);
});

test('everything below a Syncthing marker is synced', async () => {
  phone.write({
    'DCIM/Camera/a.jpg': copy(100),
    'DCIM/Camera/b.jpg': copy(1),
    'DCIM/x/old.txt': { ageDays: 400 },
  });
  fs.mkdirSync(phone.locate('DCIM/.stfolder'));
  const owner = await scanned({});
  expect(owner.rows).toEqual({
    'DCIM/Camera/b.jpg': 'keptCopy',
    'DCIM/Camera/a.jpg': 'spareCopy synced',
    'DCIM/x/old.txt': 'old personal synced',
  });
  owner.tick('DCIM/Camera/a.jpg');
  expect(owner.openSheet().cautions).toEqual([{ caution: 'synced', count: 1 }]);
});

test('unreadable files and folders are counted, and join no group', async () => {
  const B = { content: 'B' };
  phone.write({
    'a1.jpg': copy(5),
    'a2.jpg': copy(6),
    'b1.jpg': B,
    'b2.jpg': B,
    'closed/x.jpg': copy(7),
  });
  for (const path of ['b1.jpg', 'b2.jpg']) fs.chmodSync(phone.locate(path), 0);
  const owner = await scanned({});
  expect(Object.keys(owner.rows)).toEqual(['a1.jpg', 'a2.jpg', 'closed/x.jpg']);
  expect(owner.results.unreadable).toBe(2);
  fs.chmodSync(phone.locate('closed'), 0);
  await owner.scan();
  expect(Object.keys(owner.rows)).toEqual(['a1.jpg', 'a2.jpg']);
  expect(owner.results).toMatchObject({ status: 'done', unreadable: 3 });
});

test('copies found while Android hides photo locations carry a caution, also after a swap', async () => {
  await phone.setAccess({ allFiles: false, photoLocations: false });
  const owner = await scanned({ 'a.jpg': copy(5), 'b.jpg': copy(6) });
  expect(owner.rows).toEqual({ 'a.jpg': 'keptCopy', 'b.jpg': 'spareCopy location' });
  owner.keepInstead('b.jpg');
  expect(owner.rows).toEqual({ 'b.jpg': 'keptCopy', 'a.jpg': 'spareCopy location' });
});
