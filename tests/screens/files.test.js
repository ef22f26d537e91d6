import { fireEvent, screen } from '@testing-library/react-native';
import { Gate } from '../support/Gate';
import {
  button,
  changeAppState,
  expectTexts,
  openApp,
  phoneWith,
  pressBack,
  returnToForeground,
  settle,
  tap,
} from '../support/openApp';
import { many } from '../support/many';
import { copy } from '../support/withRealPhone';

async function openFiles(phone, options) {
  await openApp(phone, options);
  await tap('Files', 'tab');
}

async function hold(name) {
  fireEvent(button(name), 'longPress');
  await settle();
}

const FILES = {
  'DCIM/Camera/a.jpg': { sizeBytes: 4e6 },
  'Download/b.pdf': { sizeBytes: 2e6, ageDays: 1 },
  'Download/app.apk': { sizeBytes: 3e6 },
  'Documents/note.txt': { content: '<script>x</script>', sizeBytes: 18 },
  'DCIM/.thumbnails/t.jpg': {},
};

test('Files counts each category, and the Dashboard then shows the same breakdown', async () => {
  await openFiles(phoneWith(FILES));
  for (const name of [
    'Images, 4 MB, 1 file',
    'Downloads, 5 MB, 2 files',
    'Recent, 2 MB, 1 file',
    'Camera, 1 file · 4 MB',
  ])
    expect(screen.getAllByRole('button', { name })).not.toHaveLength(0);
  await tap('Dashboard', 'tab');
  expectTexts('Images 4 MB', 'Hidden and bins 1 MB', 'Apps and system 32 GB');
});

test('last year’s 1,000 screenshots but for three go in nine taps', async () => {
  const shot = index => `Pictures/Screenshots/${index}.png`;
  const phone = phoneWith(
    many(1005, shot, index => ({ sizeBytes: 1000, ageDays: index < 5 ? 20 : 400 + index / 10 })),
  );
  await openFiles(phone);
  await tap(/^Screenshots/);
  await tap('Over 1 year old', 'checkbox');
  await tap('Select all');
  for (const index of [5, 6, 7]) await tap(new RegExp(`^${index}\\.png`), 'checkbox');
  await tap('Delete');
  expectTexts('Delete 997 files (997 kB)?', /^997 files may be your only copies/);
  await tap('Delete permanently');
  expect(phone.paths()).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map(shot));
  expectTexts('Images', '997 files · 997 kB', /^Internal storage: .* free before/);
});

test('a month’s header selects its files, and Back ends the selection before the page', async () => {
  const on = (month, day) => ({ modifiedMs: new Date(2026, month, day).getTime() });
  await openFiles(phoneWith({ 'a.pdf': on(2, 1), 'b.pdf': on(2, 9), 'c.pdf': on(5, 1) }));
  await tap(/^Documents/);
  await tap('March 2026, 2 files · 2 MB', 'checkbox');
  expectTexts('2 selected');
  await pressBack();
  expect(screen.queryByText('2 selected')).toBeNull();
  expectTexts('a.pdf');
  await pressBack();
  expectTexts('Folders by size');
});

test('up to 100 files are shared under their common type, and more get a refusal', async () => {
  const phone = phoneWith(
    many(
      101,
      index => `${index}.png`,
      index => ({ ageDays: 10 + index }),
    ),
  );
  await openFiles(phone);
  await tap(/^Images/);
  await tap('Select all');
  await tap('Share');
  expectTexts('Up to 100 files can be shared at once, and 101 are selected.');
  await tap('OK');
  await tap(/^0\.png/, 'checkbox');
  await tap('Share');
  expect(phone.sharedFiles).toEqual([[expect.objectContaining({ length: 100 }), 'image/png']]);
});

test('the viewer shows markup as text, offers another app for a PDF, and none for an installer', async () => {
  const phone = phoneWith(FILES);
  await openFiles(phone);
  await tap('Search');
  await tap('View note.txt');
  expectTexts('<script>x</script>');
  await tap('Back');
  await tap('View b.pdf');
  await tap('Open with');
  expect(phone.openedFiles).toEqual(['Download/b.pdf']);
  await tap('Back');
  await tap('View app.apk');
  expectTexts('This app never opens an installer');
  expect(screen.queryByRole('button', { name: /^Open (with|in)/ })).toBeNull();
});

test('a file that is deleted in the viewer gives way to the next, and the last one closes it', async () => {
  await openFiles(phoneWith({ 'a.jpg': { ageDays: 1 }, 'b.jpg': {} }));
  await tap(/^Images/);
  await tap(/^a\.jpg/);
  for (const left of [/^1 of 1/, 'No files here']) {
    await tap('Delete');
    await tap('Delete permanently');
    await tap('Done');
    expectTexts(left);
  }
});

test('a selected folder takes its hidden files along, and the sheet leads from a caution to its files', async () => {
  const phone = phoneWith({
    'A/sync/.stfolder': {},
    'A/sync/x.txt': {},
    'A/plain/y.txt': {},
    'A/.hidden/z': {},
  });
  await openFiles(phone);
  await tap('Folders by size');
  await tap(/^Internal storage/);
  await tap('A, 4 files · 4 MB');
  expect(screen.queryByText('.hidden')).toBeNull();
  await tap('Show hidden (1)', 'switch');
  expectTexts('.hidden');
  await hold(/^sync, 2 files/);
  await tap(/^plain/, 'checkbox');
  await tap('Delete');
  await tap('Other devices may lose it too (2)', 'checkbox');
  expect(screen.queryByText('y.txt')).toBeNull();
  expectTexts('x.txt', 'Delete 3 files (3 MB)?');
  await tap('Delete permanently');
  expect(phone.paths()).toEqual(['A/.hidden/z']);
});

test('Files asks for access, says what limited access cannot see, and follows a grant', async () => {
  const phone = phoneWith(FILES, { allFiles: false, media: 'denied' });
  phone.mediaAnswer = { media: 'granted' };
  await openFiles(phone);
  expectTexts('No access');
  await tap('Grant media access');
  expectTexts(/^Not visible to this app/, 'Partial coverage');
  expect(button('Documents, Needs All Files Access')).toBeOnTheScreen();
  await phone.setAccess({ allFiles: true });
  await returnToForeground();
  expect(screen.getAllByRole('button', { name: /^Documents, 2 MB, 2 files/ })).toHaveLength(1);
});

test('a failed listing names its cause, and can be tried again', async () => {
  const phone = phoneWith(FILES);
  const nextListing = jest
    .fn(phone.storage.nextListing)
    .mockRejectedValueOnce(new Error('Out of memory'));
  await openFiles(phone, { storage: { ...phone.storage, nextListing } });
  expectTexts('The files could not be listed', 'Out of memory');
  await tap('Try again');
  expectTexts('Folders by size');
});

test('during a scan Files can be browsed, and says why nothing can be deleted', async () => {
  const phone = phoneWith({ 'a.jpg': copy(1), 'b.jpg': copy(2) });
  const gate = new Gate();
  const nextComparison = gate.before(phone.storage.nextComparison);
  await openApp(phone, { storage: { ...phone.storage, nextComparison } });
  await tap('Clean', 'tab');
  await tap('Scan');
  await tap('Files', 'tab');
  await tap(/^Images/);
  await hold(/^a\.jpg/);
  expectTexts('Waiting until Clean’s scan has ended.');
  expect(button('Delete')).toBeDisabled();
  await gate.open();
  expect(button('Delete')).toBeEnabled();
});

test('keeping a folder from the viewer takes all of its files out of the selection', async () => {
  await openFiles(phoneWith({ 'DCIM/Baby/a.jpg': {}, 'DCIM/Baby/b.jpg': {}, 'DCIM/c.jpg': {} }));
  await tap(/^Images/);
  await tap('Select all');
  await tap('View a.jpg');
  await tap('Keep');
  await tap(/^Everything in DCIM\/Baby/, 'radio');
  await tap('Add to Keep list');
  await tap('Back');
  await tap('Delete');
  expectTexts('Delete 1 file (1 MB)?', 'c.jpg');
});

test('Select all says so when the Keep list leaves it nothing, and the sheet warns of a kept file', async () => {
  await openFiles(phoneWith({ 'a.pdf': {} }));
  await tap(/^Documents/);
  await tap('Select all');
  await tap('Keep');
  await tap('Add to Keep list');
  expect(button('Select all')).toBeDisabled();
  expectTexts('All of these are favourites or on your Keep list.');
  await hold(/^a\.pdf/);
  await tap('Delete');
  expectTexts('1 file is on your Keep list.');
});

test('a folder that is only partly selected loses files, and no subfolder', async () => {
  const phone = phoneWith({ 'A/B/kept.pdf': {}, 'A/B/sub/x.txt': { ageDays: 20 } });
  await openFiles(phone);
  await tap(/^Documents/);
  await hold(/^kept\.pdf/);
  await tap('Keep');
  await tap('Add to Keep list');
  await tap('Back');
  await tap('Folders by size');
  await tap(/^Internal storage/);
  await tap(/^A, /);
  await hold(/^B, /);
  await tap('Delete');
  await tap('Delete permanently');
  expect([phone.paths(), phone.folders()]).toEqual([['A/B/kept.pdf'], ['A', 'A/B', 'A/B/sub']]);
});

test('TalkBack can select a row by its long press action', async () => {
  await openFiles(phoneWith({ 'a.pdf': {} }));
  await tap(/^Documents/);
  expect(button(/^a\.pdf/).props.accessibilityActions).toEqual([{ name: 'longpress' }]);
  fireEvent(button(/^a\.pdf/), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await settle();
  expectTexts('1 selected');
});

test('a video buffers only a few seconds, and stays paused after a return to the app', async () => {
  await openFiles(phoneWith({ 'Movies/a.mp4': {} }));
  await tap(/^Videos/);
  await tap(/^a\.mp4/);
  const player = () => screen.UNSAFE_getByType('Video');
  expect(player().props.source.bufferConfig.maxBufferMs).toBeLessThanOrEqual(5000);
  fireEvent(player(), 'load');
  expect(player().props.paused).toBe(false);
  await changeAppState('background');
  await returnToForeground();
  expect(player().props.paused).toBe(true);
});
