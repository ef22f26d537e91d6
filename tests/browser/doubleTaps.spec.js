import { expect, test } from './fixtures';

const copy = ageDays => ({ content: 'A', ageDays });

test.beforeEach(({ page }) => page.clock.install());

/** `pauseAt` refuses a time that has passed, so the clock is first kept from passing it. */
async function pauseClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(nowMs);
  await page.clock.pauseAt(nowMs);
  await page.clock.setSystemTime(nowMs);
}

async function spotOn(button) {
  const { x, y, width, height } = await button.boundingBox();
  return [x + width * 0.7, y + height / 2];
}

/**
 * Taps a button, and the same spot `gapMs` later by the page's clock, however slow the machine is.
 * `untilAnswered` waits for what the engine brings under the finger in between.
 * Where that spot is empty at these sizes, the second tap would prove nothing, and goes to the button `secondName`.
 */
async function tapTwice({ app, page }, name, gapMs, { untilAnswered, secondName } = {}) {
  await app.button(name).click({ trial: true });
  await app.settles();
  const spot = await spotOn(app.button(name));
  await pauseClock(page);
  await page.mouse.click(...spot);
  await untilAnswered?.();
  await page.clock.runFor(gapMs);
  await page.mouse.click(...(secondName ? await spotOn(app.button(secondName)) : spot));
  await page.clock.resume();
  await app.settles();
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
      await tapTwice({ app, page }, 'Delete permanently', gapMs, {
        untilAnswered: () => app.sees('1 MB freed'),
      });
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
      await app.scan({ 'a.jpg': copy(5), 'b.jpg': copy(6) });
      await app.tap(/^Select all/);
      await app.tap('Delete selected');
      await app.sees('Delete 1 file');
      // The deletion must not end before Stop is tapped.
      app.signalEngine('STOP');
      try {
        await app.tap('Delete permanently');
        await tapTwice({ app, page }, 'Stop', gapMs, {
          untilAnswered() {
            app.signalEngine('CONT');
            return app.sees('You stopped it');
          },
          secondName: 'Done',
        });
      } finally {
        app.signalEngine('CONT');
      }
      await app.sees('You stopped it');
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
      await tapTwice({ app, page }, /^Keep this one instead/, gapMs, {
        secondName: /^Keep this one instead.*a\.jpg/,
      });
      await expect(page.getByRole('checkbox', { checked: false })).toHaveAccessibleName(/^a\.jpg/);
    });
  });
}
