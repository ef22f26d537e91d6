import { keptCopyChosen } from '../../src/hooks/clean/cleanSlice';
import { deleteOffered } from '../../src/hooks/clean/cleanActions';
import { bundlesOf } from '../../src/hooks/scan/rules/Bundle';
import { clearSelection } from '../../src/hooks/selection/clearSelection';
import { testPathOf } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(each => (phone = each));

const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp';
const of = (content, ageDays = 10) => ({ content, ageDays });
const CAMERA_AND_DOWNLOAD = { 'DCIM/Camera/a.jpg': of('A', 50), 'Download/a.jpg': of('A', 5) };

describe('“Select what loses nothing”', () => {
  test('takes the copies in Download, and leaves an album, a project and a card whole', async () => {
    const owner = await scanned({
      'Pictures/Wedding/a.jpg': of('A', 50),
      'Documents/Site/img/logo.png': of('B', 50),
      'SD/DCIM/c.jpg': of('C', 50),
      'Download/a.jpg': of('A'),
      'Download/logo.png': of('B'),
      'Download/c.jpg': of('C'),
      'Download/bill.pdf': of('D', 50),
      'Download/bill (1).pdf': of('D'),
    });
    const taken = ['Download/a.jpg', 'Download/bill (1).pdf', 'Download/logo.png'];
    expect(owner.suggested).toEqual({ safe: taken });
    const before = phone.paths();
    owner.selectWhatLosesNothing();
    expect(owner.openSheet().onlyCopyCount).toBe(0);
    await owner.confirm();
    expect(phone.paths()).toEqual(before.filter(path => !taken.includes(path)));
  });

  test('takes a chat’s sent copy of what it received, and nothing that a chat got this month', async () => {
    const owner = await scanned({
      [`${CHAT} Video/Sent/b.mp4`]: of('A', 60),
      [`${CHAT} Video/Sent/.nomedia`]: { sizeBytes: 0 },
      [`${CHAT} Video/a.mp4`]: of('A'),
      [`${CHAT} Documents/x.pdf`]: of('B', 14),
      'Download/x.pdf': of('B'),
    });
    expect(owner.suggested).toEqual({ extraCopies: [`${CHAT} Video/Sent/b.mp4`] });
    owner.selectWhatLosesNothing();
    expect((await owner.delete()).handled.map(testPathOf)).toEqual([`${CHAT} Video/Sent/b.mp4`]);
  });

  test('takes neither an older backup nor what was deleted in another app', async () => {
    const backup = name => `WhatsApp/Databases/msgstore${name}.db.crypt15`;
    const owner = await scanned({
      ...Object.fromEntries(['', '-2026-01-01.1', '-2026-01-02.1'].map(name => [backup(name), {}])),
      'DCIM/.trashed-1900000000-a.jpg': {},
    });
    expect(Object.keys(owner.suggested)).toEqual(['systemBin', 'oldChatBackups']);
    owner.selectWhatLosesNothing();
    expect(owner.selected).toEqual([]);
  });
});

test.each([
  ['safe', 'Bluetooth/a.jpg', 'DCIM/Camera/a.jpg'],
  ['safe', 'DCIM/Camera/a (1).jpg', 'DCIM/Camera/a.jpg'],
  ['safe', 'SD/Download/a.jpg', 'SD/Pictures/Trip/a.jpg'],
  ['extraCopies', `${CHAT} Images/a.jpg`, 'Download/a.jpg'],
  ['extraCopies', 'Telegram/Telegram Images/a.jpg', 'Pictures/Trip/a.jpg'],
  ['extraCopies', 'Talk/Media/Talk Images/a.jpg', 'Pictures/Trip/a.jpg'],
  ['extraCopies', 'SHAREit/pictures/a.jpg', 'DCIM/Camera/a.jpg'],
  ['extraCopies', 'Download/XENDER/image/a.jpg', 'Download/a.jpg'],
  ['extraCopies', 'SmartSwitch/backup/DCIM/Camera/a.jpg', 'DCIM/Camera/a.jpg'],
  ['albumCopies', 'Pictures/Wedding/a.jpg', 'DCIM/Camera/a.jpg'],
  ['albumCopies', 'Pictures/Wedding/a (1).jpg', 'Pictures/Wedding/a.jpg'],
  ['albumCopies', 'Download/Thesis/a.jpg', 'DCIM/Camera/a.jpg'],
  ['albumCopies', 'Android/media/com.editor/Poster/images/a.jpg', 'DCIM/Camera/a.jpg'],
  ['albumCopies', 'SHAREit/files/Poster/a.jpg', 'DCIM/Camera/a.jpg'],
  ['albumCopies', 'SHAREit/pictures/a.jpg', 'Editor/a.jpg'],
  ['albumCopies', `${CHAT} Images/b.jpg`, `${CHAT} Images/a.jpg`],
  ['albumCopies', `${CHAT} Images/Sent/a.jpg`, 'Telegram/Telegram Images/a.jpg'],
  [null, 'SD/Download/a.jpg', 'DCIM/Camera/a.jpg'],
  [null, 'Download/a.jpg', 'SD/DCIM/Camera/a.jpg'],
  [null, 'Download/a.kdbx', 'Documents/a.bak'],
  [null, 'Download/a.part2.rar', 'Documents/a.part2.rar'],
  [null, 'Editor/cache/b.jpg', 'Viewer/cache/a.jpg'],
  [null, `${CHAT} Images/a.jpg`, 'MIUI/debug_log/a.jpg'],
])('the card %s has %s, a newer copy of %s', async (id, copy, original) => {
  const owner = await scanned({ [copy]: of('A', 40), [original]: of('A', 50) });
  const { safe, ...others } = owner.suggested;
  const ofCopy = { ...others, ...(safe?.includes(copy) && { safe }) };
  expect(ofCopy).toEqual(id ? { [id]: [copy] } : {});
});

test.each([
  ['in a synced folder', `${CHAT} Images/.stfolder`],
  ['beside its companion', `${CHAT} Images/a.mov`],
])('a chat’s copy %s is in no card', async (_, neighbour) => {
  const owner = await scanned({
    'DCIM/Camera/a.jpg': of('A', 500),
    [`${CHAT} Images/a.jpg`]: of('A', 400),
    [neighbour]: {},
  });
  expect(owner.suggested).toEqual({});
});

test('a copy that was compared without its location is in no card', async () => {
  await phone.setAccess({ allFiles: false, photoLocations: false });
  expect((await scanned(CAMERA_AND_DOWNLOAD)).suggested).toEqual({});
});

test('copies in albums come by pair of folders', async () => {
  const owner = await scanned({
    'DCIM/Camera/a.jpg': of('A', 50),
    'DCIM/Camera/b.jpg': of('B', 50),
    'Pictures/Trip/a.jpg': of('A'),
    'Pictures/Trip/b.jpg': of('B'),
    'Pictures/Best/a.jpg': of('A'),
  });
  const [{ parts }] = owner.cards;
  expect(parts.map(({ subject, keptIn, bytes }) => [subject, keptIn.path, bytes])).toEqual([
    ['Pictures/Trip', 'DCIM/Camera', 2e6],
    ['Pictures/Best', 'DCIM/Camera', 1e6],
  ]);
});

describe('a duplicate group', () => {
  const groupOf = owner => owner.results.sections.duplicateImage[0];

  test('marks the newest copy until its card is ticked, and then the original, and says why', async () => {
    const owner = await scanned(CAMERA_AND_DOWNLOAD);
    expect(owner.rows['Download/a.jpg']).toBe('keptCopy');
    expect(groupOf(owner).keptBy).toBeUndefined();
    owner.tickCards();
    await owner.scan();
    expect(owner.rows).toEqual({ 'DCIM/Camera/a.jpg': 'keptCopy', 'Download/a.jpg': 'spareCopy' });
    expect(bundlesOf([groupOf(owner)])[0].subject.keptBy).toBe('card');
    expect([owner.selected, owner.state.settings.keep]).toEqual([['Download/a.jpg'], undefined]);

    await owner.does(keptCopyChosen({ group: groupOf(owner), copy: null }));
    expect([owner.rows['Download/a.jpg'], owner.selected]).toEqual(['keptCopy', []]);
  });

  test('keeps the original for a file that is deleted from its card without a tick', async () => {
    const owner = await scanned(CAMERA_AND_DOWNLOAD);
    await owner.does(deleteOffered(owner.cards[0].files));
    await owner.confirm();
    expect(phone.paths()).toEqual(['DCIM/Camera/a.jpg']);
  });

  test('stays as it is and out of the cards while the owner has ticked in it', async () => {
    const owner = await scanned({ ...CAMERA_AND_DOWNLOAD, 'Download/x.part': {} });
    owner.tick('DCIM/Camera/a.jpg');
    owner.selectWhatLosesNothing();
    await owner.scan();
    expect(owner.suggested).toEqual({ safe: ['Download/x.part'] });
    expect(owner.selected).toEqual(['DCIM/Camera/a.jpg', 'Download/x.part']);
    await owner.does(clearSelection('clean'));
    expect(owner.suggested).toEqual({ safe: ['Download/a.jpg', 'Download/x.part'] });
  });

  test('is out of the cards once its kept copy was chosen by hand', async () => {
    const owner = await scanned({ ...CAMERA_AND_DOWNLOAD, 'Bluetooth/a.jpg': of('A', 20) });
    owner.keepInstead('Bluetooth/a.jpg');
    expect([owner.suggested, groupOf(owner).keptBy]).toEqual([{}, 'owner']);
  });

  test('follows a better original that arrives, at the next tick of its card', async () => {
    const owner = await scanned({ 'Download/a.jpg': of('A', 20), 'Download/b.jpg': of('A') });
    owner.tickCards();
    phone.write({ 'DCIM/Camera/a.jpg': of('A', 50) });
    (await owner.scan()).tickCards();
    await owner.delete();
    expect(phone.paths()).toEqual(['DCIM/Camera/a.jpg']);
  });

  test.each([
    ['by hand', owner => owner.selectAll(), ['Download/0.pdf', 'Download/2.pdf']],
    ['on a card', owner => owner.tickCards(), ['Download/2.pdf', 'Download/3.pdf']],
  ])('keeps two of three ticks made %s when the third is pinned', async (_, tick, selected) => {
    const owner = await scanned(
      Object.fromEntries([0, 1, 2, 3].map(nth => [`Download/${nth}.pdf`, of('A', 20 - nth)])),
    );
    tick(owner);
    await owner.keep(['Download/1.pdf']);
    expect(owner.selected).toEqual(selected);
    expect((await owner.delete()).freed).toBe(2e6);
  });

  test('offers the original of a pinned copy only where that lies in as good a place', async () => {
    const owner = await scanned({
      'Pictures/Trip/a.jpg': of('A', 50),
      'Download/a.jpg': of('A'),
      'Download/b.pdf': of('B', 50),
      'Download/b (1).pdf': of('B'),
    });
    await owner.keep(['Download/a.jpg', 'Download/b (1).pdf']);
    expect(owner.suggested).toEqual({ safe: ['Download/b.pdf'] });
  });
});
