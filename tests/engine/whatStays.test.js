import fs from 'node:fs';
import { resized } from '../../desktop/sample/photos/shoot';
import { innermostOf } from '../../src/hooks/suggestions/rules/Suggestion';
import { SUGGESTIONS } from '../../src/hooks/suggestions/rules/suggestionTable';
import { StandInPhone } from '../support/StandInPhone';
import { testPathOf } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(each => (phone = each), StandInPhone);

const aged = (ageDays, ...paths) => Object.fromEntries(paths.map(path => [path, { ageDays }]));

/** The folders are as old as their files. */
function scannedOld(files) {
  phone.write(files);
  phone.backdateFolders();
  return scanned({});
}

describe('older chat backups', () => {
  const [current, newest, ...older] = ['', '-2025-01-03.1', '-2025-01-02.1', '-2025-01-01.1'].map(
    day => `WhatsApp/Databases/msgstore${day}.db.crypt15`,
  );

  test.each([
    ['both newer ones are removed', () => [current, newest].map(path => phone.remove(path))],
    ['the current one is removed', () => phone.remove(current)],
    ['the newest dated one is rewritten', () => phone.edit(newest)],
  ])('are refused if %s while the sheet is open', async (_, interfere) => {
    const owner = await scanned(aged(10, current, newest, ...older));
    owner.tickCards();
    expect(owner.openSheet().items).toHaveLength(2);
    interfere();
    expect((await owner.confirm()).failures).toHaveLength(2);
    expect(phone.paths()).toEqual(expect.arrayContaining(older));
  });

  test('go from a forgotten folder, whose two newest no card ever takes', async () => {
    const owner = await scannedOld(aged(400, current, newest, ...older, 'WhatsApp/a.bin'));
    owner.tickCards();
    await owner.delete();
    expect(phone.paths()).toEqual([newest, current]);
    expect((await scannedOld({})).suggested).toEqual({});
  });

  test('lose their ticks when other backups are the ones that stay', async () => {
    const owner = await scanned(aged(10, current, newest, ...older));
    owner.tickCards();
    phone.edit(newest);
    await owner.refresh();
    expect([Object.keys(owner.rows).length, owner.selected]).toEqual([2, []]);
  });

  test('are in no card where they are synced', async () => {
    const owner = await scanned(aged(10, current, newest, ...older, 'WhatsApp/.stfolder'));
    expect(owner.suggested).toEqual({});
  });
});

describe('a smaller copy', () => {
  const inChat = 'Telegram/Telegram Images/small.jpg';
  async function searched(larger, smaller = inChat) {
    const picture = await shotOf(1, 0);
    await writePictures(phone, { [larger]: picture, [smaller]: resized(picture, 400, 50) }, 40);
    return (await scanned({})).findSimilar();
  }

  const scanWith = path => owner => {
    phone.write({ [path]: {} });
    return owner.scan();
  };

  test('is in no card if a finder has proposed the picture that it relies on', async () => {
    const larger = 'DCIM/Camera/large.jpg';
    const finder = jest.spyOn(SUGGESTIONS.safe, 'find').mockImplementation(function* ({ found }) {
      const { files } = found.classified.index.present;
      return [{ files: files.filter(file => testPathOf(file) === larger) }];
    });
    const owner = await searched(larger).finally(() => finder.mockRestore());
    expect([owner.photoGroups.length, owner.suggested]).toEqual([1, { safe: [larger] }]);
  });

  test('does not rely on a picture that is cleared as a log', async () => {
    const owner = await searched('MIUI/debug_log/large.jpg');
    owner.tickCards(['safe', 'elsewhere', 'lesser']);
    await owner.delete();
    expect([phone.paths(), owner.suggested]).toEqual([[inChat], {}]);
  });

  test('is in no card while it relies on a copy that another card takes', async () => {
    await writePictures(phone, { 'Download/large.jpg': await shotOf(1, 0) });
    const owner = await searched('DCIM/Camera/large.jpg');
    owner.tickCards();
    expect(owner.openSheet().leftOut.withEvidence).toBe(0);
    expect((await owner.confirm()).failed).toEqual({});
    expect(phone.paths()).toContain('DCIM/Camera/large.jpg');
  });

  test('is not taken by “Select what loses nothing”', async () => {
    const owner = await searched('DCIM/Camera/large.jpg');
    owner.selectWhatLosesNothing();
    expect([owner.suggested, owner.selected]).toEqual([{ smallerCopies: [inChat] }, []]);
  });

  test.each([
    ['on the Keep list', owner => owner.keep([inChat])],
    ['a companion', scanWith('Telegram/Telegram Images/small.mov')],
    ['synced', scanWith('Telegram/.stfolder')],
  ])('is in no card once it is %s', async (_, change) => {
    const owner = await searched('DCIM/Camera/large.jpg');
    await change(owner);
    expect([owner.photoGroups.length, owner.suggested]).toEqual([1, {}]);
  });

  test('has no row once it is on the Keep list', async () => {
    const owner = await searched('DCIM/Camera/large.jpg');
    await owner.keep([inChat]);
    owner.selectCautioned();
    expect([owner.rows, owner.selected]).toEqual([{}, []]);
  });

  test('on another volume is a backup, and in no card', async () => {
    const owner = await searched('DCIM/Camera/large.jpg', 'SD/Pictures/small.jpg');
    expect([owner.photoGroups.length, owner.suggested]).toEqual([1, {}]);
  });

  test('is left out of the sheet if its original is ticked as a copy', async () => {
    const picture = await shotOf(1, 0);
    await writePictures(phone, { 'Download/large.jpg': picture });
    const owner = await searched('DCIM/Camera/large.jpg');
    owner.tick('DCIM/Camera/large.jpg', inChat);
    expect(owner.openSheet().leftOut.withEvidence).toBe(1);
    expect((await owner.confirm()).failed).toEqual({});
    expect(phone.paths()).toEqual(['Download/large.jpg', inChat]);
  });
});

describe('a forgotten folder', () => {
  const app = (packageName, label) => ({ packageName, label, installedMs: 0, isSystem: false });

  test('is none if it was made or changed this year, or if its app is installed', async () => {
    phone.appList.apps = [
      app('com.X', 'Ex'),
      app('org.scan', 'Cam Scanner'),
      app('com.tencent.mm', 'WeChat'),
    ];
    const forgotten = ['Android/media/com.gone/a.db', 'Gone/a.bin'];
    phone.write(
      aged(
        500,
        ...forgotten,
        'Android/media/com.x/a.db',
        'CamScanner/a.bin',
        'Tencent/a.bin',
        'Films/Old/a.mp4',
        'Movies/b.mp4',
        'Movies/c.mp4',
      ),
    );
    phone.backdateFolders();
    phone.makeFolders('New');
    fs.renameSync(phone.locate('Movies/b.mp4'), phone.locate('New/b.mp4'));
    fs.renameSync(phone.locate('Movies/c.mp4'), phone.locate('Films/Old/c.mp4'));
    expect((await scanned({})).suggested).toEqual({ forgottenFolders: forgotten });
  });

  test('is none while Android does not say which apps are installed', async () => {
    phone.write(aged(500, 'Gone/a.bin'));
    phone.backdateFolders();
    const storage = { ...phone.storage, listApps: () => Promise.reject(new Error('dead')) };
    expect((await scanned({}, { storage })).suggested).toEqual({});
  });

  test('is none once the app has moved a file into it', async () => {
    const owner = await scannedOld(aged(500, 'Gone/a.bin', 'Movies/b.mp4'));
    await owner.move(['Movies/b.mp4'], 'Gone/');
    expect(owner.suggested).toEqual({});
  });

  test('shows by subfolder, and stays while one of them is cleared', async () => {
    const owner = await scannedOld(
      aged(
        500,
        'Editor/data/exports/1/a.mp4',
        'Editor/data/exports/b.mp4',
        'Editor/data/fonts/c.ttf',
      ),
    );
    const [exports, fonts] = owner.cards[0].parts[0].parts;
    expect([exports.subject, fonts.subject]).toEqual(['Editor/data/exports', 'Editor/data/fonts']);
    owner.tick(...exports.files.map(testPathOf));
    await owner.delete();
    expect(owner.suggested).toEqual({ forgottenFolders: ['Editor/data/fonts/c.ttf'] });
  });

  test('sets apart the camera’s files, recordings and documents, which no tick takes', async () => {
    const apart = [
      'Old/DCIM/x.jpg',
      'Old/IMG_2041.JPG',
      'Old/Voice/1.mp3',
      'Old/VID_20200314_101500.mp4',
      'Old/lease.pdf',
      'Old/talk.m4a',
      'Old/wedding.heic',
    ];
    const owner = await scannedOld({
      ...aged(500, ...apart, 'Old/song.mp3', 'Old/sticker.webp', 'Old/thumb.jpg'),
      'Old/wedding 2.jpg': { ageDays: 500, sizeBytes: 3e6 },
    });
    apart.push('Old/wedding 2.jpg');
    const [part] = innermostOf(owner.cards).filter(each => each.standsApart);
    expect(part.files.map(testPathOf).sort()).toEqual(apart.sort());
    owner.tickCards();
    await owner.delete();
    expect(phone.paths()).toEqual(apart);
  });

  test('offers neither of two identical files, of which one must stay', async () => {
    const twin = { content: 'twin', sizeBytes: 2e6, ageDays: 500 };
    const owner = await scannedOld({ 'Old/a.bin': twin, 'SD/Older/a.bin': twin });
    expect([Object.keys(owner.rows).length, owner.suggested]).toEqual([2, {}]);
  });

  test('offers nothing that is on the Keep list', async () => {
    const owner = await scannedOld(aged(500, 'Old/a.bin', 'Old/b.bin', 'Older/c.bin'));
    await owner.keep(['Old/a.bin']);
    await owner.keep(['Older/c.bin'], true);
    expect(owner.suggested).toEqual({ forgottenFolders: ['Old/b.bin'] });
  });
});
