import { expect, test } from './fixtures';

const copy = (ageDays, sizeBytes) => ({ content: 'A', ageDays, sizeBytes });

/** Taps a button, and `gapMs` later the same spot, whatever is there by then. */
async function tapTwice({ app, page }, name, gapMs) {
  await app.button(name).click({ trial: true });
  const { x, y, width, height } = await app.button(name).boundingBox();
  const spot = [x + width * 0.7, y + height / 2];
  await page.mouse.click(...spot);
  await page.waitForTimeout(gapMs);
  await page.mouse.click(...spot);
  await page.waitForTimeout(600);
}

for (const [gapMs, viewport] of [
  [100, { width: 412, height: 915 }],
  [200, { width: 360, height: 640 }],
]) {
  test.describe(`the second of two taps ${gapMs} ms apart does nothing`, () => {
    test.use({ viewport });

    test('in a deletion, and on Clear history', async ({ app, page }) => {
      await app.scan({ 'Download/a.part': {} });
      await app.tap(/^Select all/);
      await tapTwice({ app, page }, 'Delete selected', gapMs);
      await app.sees('Delete 1 file');
      await tapTwice({ app, page }, 'Delete permanently', gapMs);
      await app.sees('1 MB freed');
      await expect(page.getByRole('dialog')).toHaveCount(1);
      await tapTwice({ app, page }, 'Done', gapMs);
      await expect(page.getByRole('tab', { name: 'Clean' })).toHaveAttribute(
        'aria-selected',
        'true',
      );

      await app.tab('Dashboard');
      await app.tap('Settings');
      await tapTwice({ app, page }, 'Clear history', gapMs);
      await app.sees('Clear all history?');
      await app.tap('Cancel');
      await app.sees('1 cleanup is saved');
    });

    test('on Stop', async ({ app, page }) => {
      await app.scan({ 'a.jpg': copy(5, 6e9), 'b.jpg': copy(6, 6e9) });
      await app.tap(/^Select all/);
      await app.deleteSelected();
      await tapTwice({ app, page }, 'Stop', gapMs);
      await app.sees('You stopped it');
      await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);
    });

    test('on Back, and on Share', async ({ app, page }) => {
      await app.openFiles({ 'DCIM/a.jpg': {} });
      await app.tap(/^Images/);
      await app.tap(/^a\.jpg/);
      await tapTwice({ app, page }, 'Share', gapMs);
      await app.tap('Close');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await tapTwice({ app, page }, 'Back', gapMs);
      await app.sees('Select all');
    });

    test('on Keep on a finding', async ({ app, page }) => {
      await app.start({ 'Download/a.exe': {} });
      await app.tab('Safety');
      await app.tap('Review files');
      await app.tap(/^Medium risk/);
      await tapTwice({ app, page }, /^Keep$/, gapMs);
      await app.sees('No warning sign beyond the files you kept');
    });

    test('on Keep this one instead', async ({ app, page }) => {
      await app.scan({ 'DCIM/a.jpg': copy(5), 'Pictures/b.jpg': copy(6) });
      await app.tap(/^Duplicate images/);
      await app.tap(/is also in/);
      await tapTwice({ app, page }, /^Keep this one instead/, gapMs);
      await expect(page.getByRole('checkbox', { checked: false })).toHaveAccessibleName(/^a\.jpg/);
    });
  });
}
