import { fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { appRecords } from '../support/appRecords';
import { Gate } from '../support/Gate';
import {
  button,
  deleteSelected,
  expectTexts,
  openApp,
  phoneWith,
  returnToForeground,
  scanned,
  tap,
} from '../support/openApp';

const GB = 1e9;
const old = sizeBytes => ({ ageDays: 400, sizeBytes });

/** It has 32 GB free before its files are written, and 1 GB after. */
const fullPhone = () =>
  phoneWith({
    'DCIM/Camera/holiday.mp4': old(20 * GB),
    'WhatsApp/Media/WhatsApp Video/a.mp4': old(4 * GB),
    'WhatsApp/Media/WhatsApp Video/b.mp4': { ageDays: 60, sizeBytes: 1.5 * GB },
    'Podcasts/c.mp3': old(3 * GB),
    'Download/backup.7z': old(2.5 * GB),
    'SD/Podcasts/d.mp3': old(6 * GB),
  });

const card = name => screen.getByRole('checkbox', { name });

async function need(amount, phone = fullPhone(), options) {
  await openApp(phone, options);
  await tap('Free up space');
  if (amount) await tap(amount, 'checkbox');
  return phone;
}

test('the plan ticks nothing, counts only internal storage, and ends with the measured free space', async () => {
  const phone = await need('5 GB');
  expectTexts(
    '1 GB is free, 4 GB short of your 5 GB.',
    '0 selected',
    '1 GB of 5 GB · select 4 GB more',
  );
  expect(screen.queryByRole('checkbox', { name: /^Old downloads/ })).toBeNull();
  await tap('Old podcasts, 1 file · 3 GB', 'checkbox');
  expectTexts('4 GB of 5 GB · select 1 GB more');

  await tap('Delete selected');
  expect(button('Move to bin')).toHaveAccessibleName('Move to bin: Frees nothing yet');
  expect(button('Delete permanently')).toHaveAccessibleName('Delete permanently: Frees 3 GB now');
  await tap('Delete permanently');
  expectTexts(
    '4 GB is free, 1 GB short of your 5 GB. “Old WhatsApp videos” alone would do it, with 4 GB.',
  );
  expect(phone.paths()).toContain('SD/Podcasts/d.mp3');
  await tap('Done');

  await tap(/^Old WhatsApp videos/, 'checkbox');
  expectTexts('Enough: 8 GB free once these are deleted');
  await deleteSelected();
  expectTexts('8 GB is free. You have the 5 GB you need.');
});

test('it says when all suggestions would not do, and takes a typed amount', async () => {
  await need('20 GB');
  expectTexts(/^All suggestions together hold only 9.5 GB/);
  await tap('Other', 'checkbox');
  const type = text => fireEvent.changeText(screen.getByLabelText('Amount in GB'), text);
  type('٢٫٥ gb');
  expectTexts(/short of your 2.5 GB/);
  type('lots');
  expectTexts(/^Type a number up to 2,000/, '1 GB is free now.');
});

test('the scan runs while the amount is chosen, and a move to the bin leads on to the room', async () => {
  const phone = fullPhone();
  const gate = new Gate();
  const nextListing = gate.before(phone.storage.nextListing);
  await need('2 GB', phone, { storage: { ...phone.storage, nextListing } });
  expectTexts('Scanning…', /short of your 2 GB/);
  await gate.open();
  await tap(/^Old podcasts/, 'checkbox');
  await tap('Delete selected');
  await tap('Move to bin');
  expectTexts(/^1 GB is free, 1 GB short of your 2 GB. “Bin” alone/);
  await tap('Free 3 GB now');
  await tap('Delete permanently');
  expectTexts('4 GB is free. You have the 2 GB you need.');
});

test('without access it says why there is nothing', async () => {
  await need(
    null,
    Object.assign(phoneWith({}, { allFiles: false, media: 'denied' }), {
      mediaAnswer: { media: 'denied' },
    }),
  );
  expectTexts('Nothing could be checked');
  expect(button('Grant All Files Access')).toBeOnTheScreen();
});

test('a card’s chips change its age, and its list leads to Sort through', async () => {
  const phone = fullPhone();
  await scanned(phone);
  await tap('Older than 1 month: Old WhatsApp videos', 'checkbox');
  expect(card(/^Old WhatsApp videos/)).toHaveAccessibleName(/2 files · 5.5 GB/);
  expect(card(/^Old podcasts/)).toHaveAccessibleName(/2 files · 9 GB/);
  await tap(/^Old WhatsApp videos/);
  await tap('Sort through');
  await tap('Skip');
  await tap('Discard');
  await tap(/^(Delete|Review)/);
  await tap('Delete permanently');
  expect(phone.paths().filter(path => path.startsWith('WhatsApp'))).toEqual([
    'WhatsApp/Media/WhatsApp Video/a.mp4',
  ]);
});

test('forgotten folders are chosen one by one, and empty ones after a question', async () => {
  const phone = phoneWith({
    'Vault/a.bin': old(5),
    'Editor/b.mp4': old(9),
    'Editor/x/c.mp4': old(7),
  });
  phone.backdateFolders();
  phone.makeFolders('Empty');
  fs.utimesSync(phone.locate('Empty'), new Date(0.9 * Date.now()), new Date(0.9 * Date.now()));
  await scanned(phone);
  expect(screen.queryByRole('checkbox')).toBeNull();
  await tap(/^Forgotten folders, 3 files/);
  await tap('Editor, 2 files · 16 B', 'checkbox');
  await deleteSelected();
  expect(phone.paths()).toEqual(['Vault/a.bin']);
  await tap('Done');
  await tap('Back');
  await tap('Empty folders, 1 folder');
  await tap('Select all');
  await tap(/^Delete$/);
  await tap('Delete permanently');
  expectTexts('1 folder deleted.');
  expect(phone.folders()).not.toContain('Empty');
});

test('the confirm sheet opens on lines, which open to their files', async () => {
  await scanned(
    phoneWith(
      Object.fromEntries([1, 2, 3, 4, 5].map(n => [`Podcasts/${n}/episode ${n}.mp3`, old(n)])),
    ),
  );
  await tap(/^Old podcasts/, 'checkbox');
  await tap('Delete selected');
  expect(screen.queryByText('episode 3.mp3')).toBeNull();
  await tap('Old podcasts, 5 files · 15 B');
  expectTexts('episode 3.mp3', /Podcasts\/3/);
});

describe('idle apps', () => {
  function withApps(recordDays) {
    const phone = fullPhone();
    const { ago, app, record } = appRecords(Date.now());
    phone.appList.apps = ['Chat', 'Puzzle'].map(label => app(label));
    phone.usage = [record('Chat', recordDays, { lastUsedMs: ago(0) })];
    phone.appSizes = { 'org.Puzzle': { appBytes: 2 * GB, dataBytes: 0, cacheBytes: 0 } };
    return phone;
  }

  test('the card says what Usage Access would show, and an app that has gone counts by what was measured', async () => {
    const phone = await need('2 GB', withApps(300));
    expectTexts(/^With Usage Access, this shows/);
    phone.hasUsageAccess = true;
    await returnToForeground();
    await tap('Puzzle, 2 GB');
    expect(phone.openedPages).toEqual(['org.Puzzle']);
    phone.appList.apps.pop();
    // As far as the volume is concerned, its removal freed less than its size.
    fs.truncateSync(phone.locate('DCIM/Camera/holiday.mp4'), 18.5 * GB);
    await returnToForeground();
    expectTexts(
      'Puzzle is gone: 1.5 GB more is free.',
      '2.5 GB is free. You have the 2 GB you need.',
    );
    await tap('Clear apps’ caches');
    expect(phone.openedPages.at(-1)).toBe('caches');
  });

  test('with too few days of records it cannot tell', async () => {
    await need(null, Object.assign(withApps(9), { hasUsageAccess: true }));
    expectTexts(/can’t tell yet which apps are idle/);
  });
});
