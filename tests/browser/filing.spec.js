import fs from 'node:fs';
import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import { many } from '../support/many';
import { expect, test } from './fixtures';

test.use({ hasCard: true, viewport: { width: 360, height: 640 } });

const nameField = page => page.getByRole('textbox', { name: 'Name' });

test('five PDFs are filed into a new Documents/Taxes, and one is renamed', async ({
  app,
  page,
}) => {
  await app.openFiles({ ...many(5, n => `Download/tax-${n}.pdf`), 'Documents/cv.txt': {} });
  await app.tap(/^Downloads/);
  await app.tap('Select all');
  await app.tap('More');
  await expect(app.button('Rename')).toBeHidden();
  await app.tap('Move to');
  await app.tap(/^Documents$/);
  await app.tap('New folder');
  await nameField(page).fill(' Taxes ');
  await app.button('Create').dblclick();
  await app.sees('Documents/Taxes');
  await app.button('Move here').dblclick();
  await app.sees('Moved to Documents/Taxes');
  await app.tap('Done');
  await app.sees('No files here');
  await app.tap('Back');

  await app.tap('Search');
  await app.tap(/^tax-3/);
  await app.tap('More');
  await app.tap('Rename');
  for (const [name, answer] of [
    ['TAX-1.PDF', 'That name is taken'],
    ['a/b.pdf', 'can’t hold a control character'],
    ['é'.repeat(128), 'too long'],
    ['..', 'one or two dots'],
    [' ', 'Type a name'],
    ['2026.txt', 'may no longer open'],
    ['.2026.pdf', 'is hidden'],
  ]) {
    await nameField(page).fill(name);
    await nameField(page).press('Enter');
    await app.sees(answer);
  }
  await nameField(page).fill('Año 2026.pdf');
  await app.tap(/^Rename$/);
  await app.tap('Done');
  await expect(page.getByRole('heading', { name: 'Año 2026.pdf' })).toBeVisible();
  expect(app.names('Documents/Taxes')).toEqual([
    'Año 2026.pdf',
    ...[0, 1, 2, 4].map(n => `tax-${n}.pdf`),
  ]);

  await app.tap('More');
  await app.tap('Move to');
  await app.tap('Documents/Taxes');
  await app.sees('It is in this folder already');
  await expect(app.button('Move here')).toBeDisabled();
});

test('a year of videos goes to the card, and comes back with Undo', async ({ app, page, demo }) => {
  const videos = many(
    12,
    n => `DCIM/Camera/VID_${n}.mp4`,
    n => ({ sizeBytes: 120e6, ageDays: 380 + 30 * n }),
  );
  await app.openFiles({ ...videos, 'DCIM/Camera/new.mp4': {} });
  await app.tap(/^Videos/);
  await page.getByRole('checkbox', { name: 'Over 1 year old' }).click();
  await app.sees('12 files');
  await app.tap('Select all');
  await app.tap('More');
  await app.tap('Move to');
  await page.getByRole('checkbox', { name: 'SD card' }).click();
  await app.tap('Move here');
  await app.tap('Allow');
  await app.sees('Moved to SD card');
  await app.sees(/Internal storage: .* free before/);
  expect([fs.readdirSync(demo.card).length, app.names('DCIM/Camera')]).toEqual([12, ['new.mp4']]);
  await app.tap('Undo');
  await app.sees('Undone');
  expect([fs.readdirSync(demo.card), app.names('DCIM/Camera').length]).toEqual([[], 13]);
  await app.tap('Done');
  await app.tap('Back');

  await app.tab('Dashboard');
  await app.tap('Free up space');
  await app.tap('Move to SD card');
  await app.tap('Move here');
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('History');
  await app.sees('1.44 GB gained by moving to a card');
});

test('Folders makes, shows and deletes an empty folder, and moves one that is kept', async ({
  app,
  page,
}) => {
  await app.openFiles({ 'Trip/a.txt': {}, 'Trip/.stfolder': {} });
  await app.tap(/^Documents/);
  await app.tap('Select all');
  await app.tap(/^Keep$/);
  await page.getByRole('radio').last().click();
  await app.tap('Add to Keep list');
  await app.tap('Back');
  await app.tap('Folders by size');
  await app.tap(/^Internal storage/);
  for (const name of ['Old', 'Spare']) {
    await app.tap('New folder');
    await nameField(page).fill(name);
    await app.tap('Create');
  }
  await app.hold(/^Spare, Empty/);
  await app.tap(/^Delete$/);
  await app.tap('Delete permanently');
  await app.hold(/^Trip/);
  await expect(app.button(/^Delete$/)).toBeDisabled();
  await app.tap('More');
  await app.tap('Move to');
  await app.sees('in synced folders');
  await app.tap(/^Old$/);
  await app.tap('Move here');
  await app.tap('Done');
  await app.tap(/^Old/);
  await expect(app.button(/^Trip.*On your Keep list/)).toBeVisible();
  expect([app.names(''), app.names('Old/Trip')]).toEqual([['Old'], ['.stfolder', 'a.txt']]);
});

test('with limited access, More says what it needs', async ({ app, page, demo }) => {
  app.write({ 'DCIM/a.jpg': {} });
  await page.goto(demo.address);
  await app.tap('Continue limited');
  await app.tab('Files');
  await app.tap('Grant media access');
  await app.tap(/^Allow/);
  await app.tap(/^Images/);
  await app.tap('Select all');
  await app.tap('More');
  await app.sees('Needs All Files Access');
});

test('with a card, the simulated phone still knows its installers', async ({ app, page, demo }) => {
  await writeSamplePhone(demo.root, Date.now());
  await app.start({});
  await app.tab('Safety');
  await app.tap('Review files');
  await expect(page.getByRole('button', { name: /bank-update.*Risky permissions/ })).toBeVisible();
});
