import { screen } from '@testing-library/react-native';
import {
  button,
  deleteSelected,
  expectTexts,
  inSheet,
  openApp,
  phoneWith,
  returnToForeground,
  scanned,
  settle,
  tap,
} from '../support/openApp';
import { recordOf, savedWith } from '../support/savedData';
import { copy } from '../support/withRealPhone';

const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Video';
const DAY_MS = 86_400_000;
const aged = ageDays => ({ ageDays });

async function taps(...names) {
  for (const name of names) await tap(name);
}

describe('what is new', () => {
  const FILES = {
    'DCIM/Camera/a.jpg': { sizeBytes: 5e6, ageDays: 1 },
    'DCIM/Camera/b.jpg': aged(9),
    'DCIM/Camera/c.jpg': aged(40),
    [`${CHAT}/v.mp4`]: aged(2),
    '.hidden/x': aged(1),
  };

  test('is of seven days before any cleanup, by source, and each line opens its files', async () => {
    await openApp(phoneWith(FILES));
    expectTexts('New in the last 7 days', '2 files · 6 MB');
    expect(button('WhatsApp videos, 1 file · 1 MB')).toBeOnTheScreen();
    await tap('Camera, 1 file · 5 MB');
    expectTexts('New: Camera');
    expect(screen.getAllByRole('button', { name: /\.jpg/ })).toHaveLength(1);
  });

  test('is since the last cleanup in which anything went, and follows the phone by itself', async () => {
    const failed = { ...recordOf('failed', Date.now(), 0), itemsDeleted: 0, itemsFailed: 1 };
    const records = [
      recordOf('ahead', Date.now() + 90 * DAY_MS, 1),
      failed,
      recordOf('last', Date.now() - 20 * DAY_MS, 1),
    ];
    const phone = phoneWith(FILES);
    await openApp(phone, { saved: savedWith(records) });
    expectTexts('New since your last cleanup', /^3 files · 7 MB/);
    phone.write({ 'Download/film.mkv': { sizeBytes: 4e9, ageDays: 0 } });
    await returnToForeground();
    expect(button('Downloads, 1 file · 4 GB')).toBeOnTheScreen();
    expectTexts('27.9 GB free', 'Videos 4 GB', 'Apps and system 32 GB');
  });

  test('is only a lower bound after a listing that reached its limit', async () => {
    const phone = phoneWith({
      'DCIM/a.jpg': aged(1),
      'DCIM/b.jpg': aged(1),
      'DCIM/c.jpg': aged(1),
    });
    await settle();
    phone.restartEngine(['-Dlimit.files=2']);
    await openApp(phone);
    expectTexts('Incomplete results', 'at least 2 files · 2 MB', /^Not visible to this app/);
  });

  test('does not hold up the first screen, which shows no old breakdown beside a new reading', async () => {
    const phone = phoneWith(FILES);
    const refreshIndex = jest.fn(phone.storage.refreshIndex);
    await openApp(phone, { storage: { ...phone.storage, refreshIndex } });
    refreshIndex.mockImplementation(() => new Promise(() => {}));
    phone.write({ 'Download/film.mkv': { sizeBytes: 4e9 } });
    await returnToForeground();
    expectTexts('27.9 GB free');
    expect(screen.queryByText(/^Apps and system/)).toBeNull();
  });
});

test('a report says what went and where from, and names no folder of the owner’s', async () => {
  const { shared, saved } = await scanned(
    phoneWith({
      'Pictures/a.jpg': copy(1),
      'Download/a.jpg': copy(9),
      [`${CHAT}/v.mp4`]: aged(400),
      'Android/media/org.secret/Secret Images/b.jpg': aged(400),
    }),
  );
  await tap(/^Select the 1 safe file/);
  for (const name of [/^Old WhatsApp videos/, /^Old Secret images/]) await tap(name, 'checkbox');
  await deleteSelected();
  await tap('Share report');
  for (const line of [
    'Extra copies: 1 file',
    'Large or old: 2 files',
    'WhatsApp videos: 1 file',
    'Chat images: 1 file',
    'Downloads: 1 file',
  ])
    expect(shared[0]).toContain(line);
  await settle();
  expect(shared[0] + saved.get('history')).not.toMatch(/secret|\.jpg|\.mp4|Android/i);
});

describe('with two cleanups in the bin', () => {
  async function binTwice() {
    const phone = phoneWith({ 'Documents/a.pdf': {}, 'Documents/b.pdf': {}, 'Music/c.mp3': {} });
    await openApp(phone);
    await tap('Files', 'tab');
    await taps(/^Audio/, 'Select all', 'Keep', 'Add to Keep list', 'Back');
    await taps(/^Documents, 2 MB/, 'Select all', 'Delete', 'Move to bin', 'Done', 'Back');
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
    await taps(/^Audio/, 'View c.mp3', 'Delete', 'Move to bin', 'Done', 'Back');
    await tap('Dashboard', 'tab');
    return phone;
  }
  const inPlace = phone => phone.paths().filter(path => !path.startsWith('.'));

  test('History restores the earlier one, and then says that it has left', async () => {
    const phone = await binTwice();
    await taps('History', /^2 MB moved to the bin/);
    expectTexts(/^Still in the bin: 2 files · 2 MB/);
    await taps('Restore these', 'Done');
    expect(inPlace(phone)).toEqual(['Documents/a.pdf', 'Documents/b.pdf']);
    expectTexts(/no longer in the bin/);
    expect(screen.queryByText('Restore these')).toBeNull();
  });

  test('the bin has a card for each, with its age and Restore, and can refresh', async () => {
    const phone = await binTwice();
    await tap(/^Bin/);
    expectTexts(/^Today/, /^3 days ago/);
    await taps(/^Restore: 1 file/, 'Done');
    expect(inPlace(phone)).toEqual(['Music/c.mp3']);
    phone.remove('.StorageCleanerBin');
    await tap('Refresh');
    expectTexts('The bin is empty');
  });

  test('Empty bin says that it takes more than the page shows, and names the kept file', async () => {
    await binTwice();
    await taps(/^Bin/, /^2 files · 2 MB/);
    expectTexts(/go by the day of the move/);
    await tap('Empty bin');
    expect(inSheet().getByText(/with 1 file that is not on this page/)).toBeOnTheScreen();
    expect(inSheet().getByText('1 file is on your Keep list. c.mp3')).toBeOnTheScreen();
    await tap('Delete permanently');
    expectTexts('Files from the bin', 'Music');
  });

  test('the Keep list says that its file is in the bin', async () => {
    await binTwice();
    await taps('Settings', /^Keep list/);
    expectTexts(/^In the bin/);
  });
});

test('the Keep list says which folder also covers an entry', async () => {
  const entries = ['Music', 'Music/c.mp3'].map(path => ({
    volume: 'internal',
    path,
    isFolder: path === 'Music',
    keptAtMs: 1,
  }));
  await openApp(phoneWith({ 'Music/c.mp3': {} }), {
    saved: savedWith().set('kept', JSON.stringify({ version: 1, entries })),
  });
  await taps('Settings', /^Keep list/);
  expect(screen.getAllByText(/^Also kept by the folder Music/)).toHaveLength(1);
});
