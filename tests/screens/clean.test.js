import fs from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { Gate } from '../support/Gate';
import {
  button,
  deleteSelected,
  expectTexts,
  inSheet,
  letTimePass,
  openApp,
  phoneWith,
  returnToForeground,
  scanned,
  tap,
} from '../support/openApp';
import { oneFileAtATime } from '../support/oneFileAtATime';
import { many } from '../support/many';
import { copy } from '../support/withRealPhone';

const PARTS = {
  'Download/a.part': { sizeBytes: 5e6 },
  'Download/b.part': { sizeBytes: 4e6 },
  'Download/c.part': { sizeBytes: 3e6 },
};

test('a limited scan shows the banner, lists only media, and says what it did not check', async () => {
  const phone = phoneWith(
    { ...PARTS, 'Download/old.mp4': { ageDays: 400 }, 'old.pdf': { ageDays: 400 } },
    { allFiles: false },
  );
  await scanned(phone);
  expectTexts('Partial coverage', '1 file checked', 'Duplicate images: None found');
  expectTexts('Temporary downloads, Old installers: Not checked: needs All Files Access');
  await tap('Grant All Files Access');
  expect(phone.openedPages).toEqual(['allFiles']);
  await phone.setAccess({ allFiles: true });
  await returnToForeground();
  expectTexts(/scan again to check the rest/);
});

test('with no access Scan asks for media first, and says so if it is refused', async () => {
  const phone = phoneWith({ 'a.jpg': {} }, { allFiles: false, media: 'denied' });
  await scanned(phone);
  expectTexts('Nothing could be checked');
  phone.mediaAnswer = { media: 'granted' };
  await tap('Scan');
  expectTexts('Nothing found in what could be checked', '1 file checked');
});

test('nothing is selected at first, and Delete selected is disabled until something is', async () => {
  await scanned(phoneWith(PARTS));
  await tap(/^Temporary downloads, 3 files · 12 MB/);
  expect(screen.getAllByRole('checkbox', { name: /\.part/, checked: false })).toHaveLength(3);
  expect(button('Delete selected')).toBeDisabled();
  await tap(/^a\.part, 5 MB · .* · Unfinished download, Download$/, 'checkbox');
  expect(button('Delete selected')).toBeEnabled();
  await tap('Deselect all');
  expect(button('Delete selected')).toBeDisabled();
});

test('three files of 12 MB go, and the summary, the Dashboard and History say so', async () => {
  const phone = phoneWith({ ...PARTS, 'old.pdf': { ageDays: 400, sizeBytes: 988e6 } });
  await scanned(phone);
  await tap('Select all: Temporary downloads');
  await tap('Delete selected');
  expectTexts('Delete 3 files (12 MB)?', /Deletion is permanent/, 'a.part', 'b.part', 'c.part');
  await tap('Cancel');
  expect(phone.paths()).toHaveLength(4);

  await deleteSelected();
  expect(phone.paths()).toEqual(['old.pdf']);
  expectTexts('12 MB freed', '3 files deleted');
  await tap('Done');
  expectTexts('1 file · 988 MB · 1 needs a look');
  await tap('Dashboard', 'tab');
  expectTexts('12 MB freed', /^Last scan: /);
  await tap('History');
  expect(
    button(/^12 MB freed, Temporary downloads · Downloads, .*, 3 files deleted$/),
  ).toBeOnTheScreen();
});

test('the newer copy is marked keep and has no checkbox, until they are swapped', async () => {
  await scanned(phoneWith({ 'DCIM/Camera/a.jpg': copy(100), 'Download/a (1).jpg': copy(1) }));
  expectTexts('1 MB safe to clear');
  expect(button('Select all: Duplicate images')).toBeDisabled();
  await tap(/^Duplicate images, 1 file · 1 MB/);
  await tap(/^1 file in DCIM\/Camera is also in Download/);
  expectTexts('2 identical copies · 1 MB extra', 'Keep', 'Looks like the original');
  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(
    /^a\.jpg, .*DCIM\/Camera/,
  );
  await tap('View a (1).jpg');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await tap('Back');
  await tap(/^Keep this one instead/);
  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(
    /^a \(1\)\.jpg, .*Download$/,
  );
});

test('from the Dashboard, all that loses nothing goes in four taps, and the originals stay', async () => {
  const phone = phoneWith({
    ...PARTS,
    'DCIM/Camera/v.mp4': copy(30),
    'Movies/v.mp4': copy(2),
    'DCIM/.trashed-1-old.jpg': {},
  });
  await openApp(phone);
  await tap('Free up space');
  await tap('Select what loses nothing (13 MB)');
  await deleteSelected();
  expect(phone.paths()).toEqual(['DCIM/.trashed-1-old.jpg', 'DCIM/Camera/v.mp4']);
  await tap('Done');
  await tap('Back');
  await tap('Clean', 'tab');
  await tap(/^Deleted in other apps, 1 file · 1 MB ·/);
  await tap(/^Camera/);
  expectTexts('old.jpg');
});

test('the offer of cautioned rows follows the selection, and a new scan keeps the ticks', async () => {
  await scanned(phoneWith({ ...PARTS, 'Download/new.part': { ageDays: 0 } }));
  await tap(/^Temporary downloads/);
  await tap('Select all');
  await tap('Also select 1 that you may still need (1 MB)');
  expect(button(/^Also select 0/)).toBeDisabled();
  await tap('Back');
  await tap('Scan again');
  expectTexts('4 selected');
});

test('the quick groups show, and keep their ticks, while files are still being compared', async () => {
  const phone = phoneWith({ ...PARTS, 'a.jpg': copy(1), 'b.jpg': copy(2) });
  const gate = new Gate();
  const nextComparison = jest.fn(gate.before(phone.storage.nextComparison));
  // The quick groups come early only if the comparison has taken a while.
  nextComparison.mockImplementationOnce(async () => {
    await new Promise(resolve => setTimeout(resolve, 500));
    return { groups: [], bytesSettled: 1, bytesTotal: 2, unreadable: 0 };
  });
  await scanned(phone, { storage: { ...phone.storage, nextComparison } });
  await tap('Select all: Temporary downloads');
  expectTexts('Comparing files…', /: Still comparing$/, '3 selected');
  expect(button('Delete selected')).toBeDisabled();
  await gate.open();
  expectTexts('13 MB safe to clear', '3 selected');
});

test('a file that vanished fails with its reason, and the others go', async () => {
  const phone = phoneWith(PARTS);
  await scanned(phone);
  await tap(/^Select all/);
  phone.remove('Download/b.part');
  await deleteSelected();
  expectTexts('8 MB freed', '2 files deleted, 1 failed', 'b.part', 'It was already gone');
  expect(phone.paths()).toEqual([]);
});

test('old photos can be selected in bulk only source by source', async () => {
  await scanned(
    phoneWith({
      'Download/vault.kdbx': { sizeBytes: 40e3, ageDays: 400 },
      ...many(
        500,
        index => `DCIM/Camera/${index}.jpg`,
        () => ({ ageDays: 300 }),
      ),
      'Download/old.iso': { sizeBytes: 700e6 },
    }),
  );
  await tap('Select all: Large or old');
  expect(inSheet().getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  await tap(/^Camera, 500 files · 500 MB/, 'checkbox');
  await tap('Select');
  await tap(/^Large or old/);
  expectTexts('100 MB or more, or unchanged for over 180 days', '500 selected');
  expect(screen.queryByRole('button', { name: /^Also select/ })).toBeNull();
  await tap('Delete selected');
  expectTexts(/^500 files may be your only copies/, 'May be personal (500)');
});

test('the confirm sheet says that other devices may lose a synced file', async () => {
  await scanned(
    phoneWith({
      'DCIM/.stfolder/x': {},
      'DCIM/Camera/a.jpg': copy(100),
      'DCIM/Camera/b.jpg': copy(1),
    }),
  );
  await tap(/^Duplicate images/);
  await tap(/^1 extra copy within DCIM\/Camera/, 'checkbox');
  await tap('Delete selected');
  await tap('Other devices may lose it too (1)', 'checkbox');
  expectTexts('1 file is in a synced folder: other devices may lose it too.');
});

test('a scan shows its progress and keeps the screen on, and Cancel leaves results marked incomplete', async () => {
  // With access from the start, the Dashboard would have listed the files already.
  const phone = phoneWith(
    { ...PARTS, 'Download/a.part': { sizeBytes: 2e6 }, 'Download/c.part': { sizeBytes: 6e6 } },
    { allFiles: false, media: 'denied' },
  );
  phone.mediaAnswer = { allFiles: true };
  const gate = new Gate();
  let lastBatch;
  let isCancelled = false;
  const nothingMore = gate.before(() => ({
    ...lastBatch,
    folderNames: [],
    names: [],
    end: isCancelled ? lastBatch.end : null,
  }));
  const nextListing = async indexId => {
    // Progress that comes sooner after the last is not shown.
    await new Promise(resolve => setTimeout(resolve, 150));
    if (lastBatch) return nothingMore();
    const batch = await phone.storage.nextListing(indexId);
    if (batch.end) lastBatch = batch;
    return { ...batch, end: null };
  };
  const cancelRefresh = async () => (isCancelled = true);
  await scanned(phone, { storage: { ...phone.storage, nextListing, cancelRefresh } });
  expectTexts('3 files checked', 'Download');
  expect(phone.isScreenKeptOn).toBe(true);
  await tap('Cancel');
  await gate.open();
  expectTexts(
    'Incomplete results',
    '12 MB safe to clear',
    /: Not checked: the scan stopped early$/,
  );
  expect(phone.isScreenKeptOn).toBe(false);
  await tap(/^Temporary downloads/);
  const rows = screen.getAllByRole('checkbox', { name: /\.part, / });
  expect(rows.map(row => row.props.accessibilityLabel[0])).toEqual(['c', 'b', 'a']);
});

test('a deletion shows its progress, keeps the screen on, and can be stopped', async () => {
  const phone = phoneWith(PARTS);
  const gate = new Gate();
  await scanned(phone, { storage: oneFileAtATime(phone.storage, gate) });
  await tap(/^Select all/);
  await deleteSelected();
  await gate.letThrough(1);
  expectTexts('1 of 3 · 5 MB freed', /^Keep the app open/);
  expect(phone.isScreenKeptOn).toBe(true);
  await tap('Stop');
  await gate.open();
  expectTexts('9 MB freed', /1 file was left as it was/);
  expect(phone.isScreenKeptOn).toBe(false);
});

test('a failed scan names its cause, and Scan works again', async () => {
  const phone = phoneWith(PARTS);
  const nextListing = jest.fn(phone.storage.nextListing);
  await openApp(phone, { storage: { ...phone.storage, nextListing } });
  nextListing.mockRejectedValueOnce(new Error('Out of memory'));
  await tap('Clean', 'tab');
  await tap('Scan');
  expectTexts('The scanner stopped', 'Out of memory');
  await tap('Scan');
  expectTexts('12 MB safe to clear');
});

test('results cannot be deleted once their access has gone', async () => {
  const phone = phoneWith(PARTS);
  await scanned(phone);
  await tap(/^Select all/);
  await phone.setAccess({ allFiles: false });
  await returnToForeground();
  expectTexts(/can’t be deleted/);
  expect(button('Delete selected')).toBeDisabled();
});

test('the summary shares names only when asked, and cuts a long list', async () => {
  const { shared } = await scanned(
    phoneWith(many(103, index => `Download/secret/${1000 + index}.a.part`)),
  );
  await tap(/^Select all/);
  await deleteSelected();
  await tap('Share report');
  await tap('Include file names', 'switch');
  await tap('Share report');
  expect(shared[0]).toContain('Temporary downloads: 103 files · 103 MB');
  expect(shared[0]).not.toContain('.part');
  expect(shared[1]).toMatch(/- 1000\.a\.part\n[^]*- 1099\.a\.part\nand 3 more$/);
  expect(shared[1]).not.toContain('secret');
});

test('before a scan, Clean says what it will look for', async () => {
  await openApp(phoneWith());
  await tap('Clean', 'tab');
  expectTexts(
    'Find files you may not need',
    'Temporary downloads',
    'Old installers',
    'Duplicate images',
    'Large or old',
  );
});

test('access that is granted elsewhere ends "no access" at once', async () => {
  const phone = phoneWith({}, { allFiles: false, media: 'denied' });
  await scanned(phone);
  expectTexts('Nothing could be checked', 'Grant All Files Access');
  expect(screen.queryByText(/Limited access/)).toBeNull();
  await phone.setAccess({ allFiles: true });
  await returnToForeground();
  expectTexts('Find files you may not need');
});

test('with no readable volume, nothing is said to be clean', async () => {
  const phone = phoneWith();
  for (const root of phone.roots) fs.chmodSync(root, 0);
  await scanned(phone);
  expectTexts('No files were checked', '2 files or folders could not be read.');
  expect(screen.queryByText(/Nothing to clean|None found/)).toBeNull();
});

test('an installer gets no Open button, whichever group lists it', async () => {
  await scanned(phoneWith({ 'Download/game.apk': { sizeBytes: 300e6 } }));
  await tap(/^Large or old/);
  await tap(/^Downloads, /);
  await tap('View game.apk');
  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
});

test('a running deletion keeps its sheet when Android recreates the Activity', async () => {
  const phone = phoneWith(PARTS);
  const gate = new Gate();
  const { remount } = await scanned(phone, { storage: oneFileAtATime(phone.storage, gate) });
  await tap(/^Select all/);
  await deleteSelected();
  await remount();
  expectTexts(/^Keep the app open/);
  await gate.open();
  expectTexts('3 files deleted');
});

test('Delete permanently is disabled for the first half second of its sheet', async () => {
  await scanned(phoneWith(PARTS));
  await tap(/^Select all/);
  fireEvent.press(button('Delete selected'));
  await letTimePass(480);
  expect(button('Delete permanently')).toBeDisabled();
  await letTimePass(60);
  expect(button('Delete permanently')).toBeEnabled();
});

test('the selected total is a live region that Android keeps', async () => {
  await scanned(phoneWith(PARTS));
  let region = screen.getAllByText('0 selected').at(-1);
  while (!region.props.accessibilityLiveRegion) region = region.parent;
  expect(region.props).toMatchObject({ accessibilityLiveRegion: 'polite', collapsable: false });
});

test('the total of a long list follows each tick', async () => {
  await scanned(
    phoneWith(
      many(
        300,
        index => `Download/${index}.part`,
        index => ({ sizeBytes: 1000 + Number(index === 0) * 5000 }),
      ),
    ),
  );
  await tap(/^Temporary downloads/);
  await tap('Select all');
  await tap(/^0\.part/, 'checkbox');
  expectTexts('299 selected', '299 kB');
});

test('Select the safe files adds to the ticks that were made by hand', async () => {
  await scanned(phoneWith({ ...PARTS, 'Download/new.part': { ageDays: 0 } }));
  await tap(/^Temporary downloads/);
  await tap(/^new\.part/, 'checkbox');
  await tap('Back');
  await tap('Select the 3 safe files');
  expectTexts('4 selected');
});

test('a list with no safe row has its Select all disabled, and says why', async () => {
  await scanned(phoneWith({ 'Download/draft.tmp': {} }));
  await tap(/^Temporary downloads/);
  expect(button('Select all')).toBeDisabled();
  expectTexts('Each of these needs a look first.', 'May hold work that was never saved');
});

test('a choice by hand is marked on its group, and can be taken back', async () => {
  await scanned(phoneWith({ 'Pictures/a.jpg': copy(50), 'Pictures/b.jpg': copy(5) }));
  await tap(/^Duplicate images/);
  await tap(/^1 extra copy within/);
  await tap(/^Keep this one instead/);
  expectTexts('You chose the kept copy');
  await tap(/^Undo choice/);
  expect(screen.queryByText('You chose the kept copy')).toBeNull();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^a\.jpg/);
});

test('"Which places?" shows what is ticked, and unticking a place unselects its files', async () => {
  const old = { ageDays: 400 };
  await scanned(phoneWith({ 'DCIM/a.jpg': old, 'DCIM/b.jpg': old, 'Download/c.pdf': old }));
  await tap('Select all: Large or old');
  await tap(/^Camera/, 'checkbox');
  await tap('Select');
  await tap('Select all: Large or old');
  expect(inSheet().getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Camera/);
  await tap(/^Camera/, 'checkbox');
  await tap(/^Downloads/, 'checkbox');
  await tap('Apply');
  await tap('Delete selected');
  expectTexts('Delete 1 file (1 MB)?', 'c.pdf');
});

test('a group’s page says why Delete is off once access has gone', async () => {
  const phone = phoneWith(PARTS);
  await scanned(phone);
  await tap(/^Temporary downloads/);
  await phone.setAccess({ allFiles: false });
  await returnToForeground();
  expectTexts(/can’t be deleted/);
});

test('with media access only, Large or old claims nothing of what it cannot see', async () => {
  await scanned(phoneWith({ 'a.jpg': {}, 'old.pdf': { ageDays: 400 } }, { allFiles: false }));
  expectTexts(
    'Large or old: None among the media that the app can see',
    'Duplicate images: None found',
  );
});
