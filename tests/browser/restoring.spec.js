import { expect, test } from './fixtures';

const old = { ageDays: 400 };

test('a binned file is in the bin after a reload, and comes back', async ({ app, page }) => {
  await app.openFiles({ 'Documents/lease.pdf': old, 'Documents/notes.pdf': old });
  await app.tap(/^Documents, 2 MB/);
  await app.tap('Select all');
  await app.tap(/^Delete$/);
  await app.tap('Move to bin');
  await app.sees('2 MB moved to the bin');
  expect(app.names('Documents')).toEqual([]);

  await page.reload();
  await app.sees('0 B freed');
  await app.tap(/^Bin, 2 files · 2 MB/);
  await app.sees(/never emptied by itself/);
  await app.tap('All files');
  await page.getByRole('checkbox', { name: /^lease.pdf/ }).click();
  await app.tap('Restore');
  await app.sees('1 file restored');
  await app.tap('Done');
  await app.tap('Empty bin');
  await expect(app.button('Move to bin')).toHaveCount(0);
  await app.tap('Delete permanently');
  await app.tap('Done');
  await app.sees('The bin is empty');
  await app.tap('Back');
  await app.tap('Back');
  await app.sees('1 MB freed');
  await expect(app.button(/^Bin/)).toHaveCount(0);
  expect(app.names('Documents')).toEqual(['lease.pdf']);
});

test('Undo brings the rows back to Clean', async ({ app }) => {
  await app.scan({ 'Download/a.part': {} });
  await app.tap('Select the 1 safe file');
  await app.tap('Delete selected');
  await app.tap('Move to bin');
  await app.tap('Undo');
  await app.tap('Done');
  await app.sees('1 MB safe to clear');
  expect(app.names('Download')).toEqual(['a.part']);
});

test('a kept folder is not offered after a reload, until it is taken off the list', async ({
  app,
  page,
}) => {
  await app.scan({ 'Movies/Wedding/a.mp4': old, 'Movies/b.mp4': old });
  await app.tap(/^Large or old/);
  await app.tap(/^Movies/);
  await page.getByRole('checkbox', { name: /^a.mp4/ }).click();
  await app.tap(/^Keep$/);
  await page.getByRole('radio', { name: 'Everything in Movies/Wedding, now and later' }).click();
  await app.tap('Add to Keep list');
  await app.sees('1 file · 1 MB');

  app.write({ 'Movies/Wedding/later.mp4': old });
  await page.reload();
  await app.tab('Clean');
  await app.tap('Scan');
  await app.sees('1 file · 1 MB · 1 needs a look');
  await app.tab('Files');
  await app.tap(/^Videos/);
  await app.tap('Select all');
  await app.sees('2 files were left out: they are favourites or on your Keep list.');
  await app.tap('Deselect all');
  await app.tap('Back');

  await app.tab('Dashboard');
  await app.tap('Settings');
  await app.tap('Keep list, 1 entry');
  await page.getByRole('checkbox', { name: /^Wedding, 2 files · 2 MB/ }).click();
  await app.tap('Remove from list');
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Clean');
  await app.sees('3 files · 3 MB · 3 need a look');
});

test('a week later the Dashboard says what grew, and History restores an earlier cleanup', async ({
  app,
  page,
}) => {
  const weekAgo = new Date(Date.now() - 7 * 86_400_000);
  await page.clock.install({ time: weekAgo });
  await app.scan({
    'Download/a.part': old,
    'Download/b.part': old,
    'Download/c.part': old,
    'Movies/old.mp4': old,
  });
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await app.tap('Move to bin');
  await app.tap('Done');
  await app.tab('Files');
  for (const name of [/^Videos/, 'Select all', /^Delete$/, 'Move to bin', 'Done'])
    await app.tap(name);

  app.write({
    'DCIM/Camera/new.mp4': { sizeBytes: 3e9, ageDays: 3 },
    'Download/new.pdf': { ageDays: 1 },
  });
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await app.sees('New since your last cleanup');
  await app.tap('Camera, 1 file · 3 GB');
  await expect(app.button(/new\.mp4/)).toBeVisible();
  await app.tap('Back');
  await app.tap('History');
  await app.tap(/^3 MB moved to the bin.*Temporary downloads/);
  await app.tap('Restore these');
  await app.tap('Done');
  await app.sees('no longer in the bin');
  expect([app.names('Download'), app.names('Movies')]).toEqual([
    ['a.part', 'b.part', 'c.part', 'new.pdf'],
    [],
  ]);
});
