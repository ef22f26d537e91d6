import fs from 'node:fs';
import { join } from 'node:path';
import { startDemo } from '../../bench/startDemo';
import { drawLandscape } from '../../desktop/sample/drawLandscape';
import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import en from '../../locales/en.json';
import { plainSpaces } from '../support/plainSpaces';
import { SUGGESTION_IDS } from '../../src/hooks/suggestions/rules/suggestionTable';
import { expect, test } from './fixtures';

const PARTS = {
  'Download/a.part': { sizeBytes: 5e6 },
  'Download/b.part': { sizeBytes: 4e6 },
  'Download/c.part': { sizeBytes: 3e6 },
};
const picture = ageDays => ({ content: drawLandscape(1), ageDays });

test('12 MB of real files go, and the cleanup outlives a reload', async ({
  app,
  page,
  context,
  demo,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.scan({ ...PARTS, 'Download/d.part': {} });
  await app.sees(demo.root);
  await app.tap(/^Temporary downloads/);
  await expect(app.button('Delete selected')).toBeDisabled();
  for (const name of [/^a\.part/, /^b\.part/, /^c\.part/])
    await page.getByRole('checkbox', { name }).click();
  await app.deleteSelected();
  await app.sees('12 MB freed');
  expect(app.names('Download')).toEqual(['d.part']);
  await app.tap('Done');
  await expect(page.getByRole('checkbox', { name: /\.part/ })).toHaveAccessibleName(/^d\.part/);

  await page.reload();
  await expect(
    page.getByRole('img', { name: /^Space freed per day: (\w+ 0 B; ){6}\w+ 12 MB$/ }),
  ).toBeVisible();
  await app.tap('History');
  await app.tap(/^12 MB freed/);
  await app.tap('Share');
  await app.tap('Copy');
  await app.sees('Copied');
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(plainSpaces(shared)).toContain('12 MB freed\n3 files deleted');
  expect(shared).not.toMatch(/\.part|\//);
});

test('a file removed from outside fails, and the others go', async ({ app, demo }) => {
  await app.scan(PARTS);
  await app.tap(/^Select all/);
  fs.rmSync(join(demo.root, 'Download/b.part'));
  await app.deleteSelected();
  await app.sees('2 files deleted, 1 failed');
  await app.sees('It was already gone');
  expect(app.names('Download')).toEqual([]);
});

test('with limited access a copy is shown, opened, and deleted through the dialog', async ({
  app,
  page,
  context,
}) => {
  await app.scan(
    { ...PARTS, 'Pictures/new.jpg': picture(2), 'Pictures/a#b%20ñ.jpg': picture(9) },
    'Grant media access',
  );
  await app.sees('Partial coverage');
  await app.sees('2 files checked');
  await app.tap(/^Duplicate images/);
  await app.tap(/^1 extra copy within Pictures/);
  await app.sees('Keep');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(/^a#b%20ñ\.jpg/);
  const thumbnail = app.button('View a#b%20ñ.jpg');
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalHeight', 320);
  await thumbnail.click();
  const [viewer] = await Promise.all([
    context.waitForEvent('page'),
    app.tap('Open in another app'),
  ]);
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await viewer.close();
  await app.tap('Back');

  await page.getByRole('checkbox').click();
  await app.deleteSelected();
  await app.sees('Simulated Android dialog');
  await app.tap('Deny');
  await app.sees('You declined');
  await app.tap('Done');
  await app.deleteSelected();
  await app.tap('Allow');
  await app.sees('1 MB freed');
  expect(app.names('Pictures')).toEqual(['new.jpg']);
});

test('names show as they are, and only the ticked file goes', async ({ app, page }) => {
  const names = ['<b>x', 'a#b c', 'a#b%20c', '🐊'].map(name => `${name}.crdownload`);
  await app.scan(Object.fromEntries(names.map(name => [`Download/${name}`, {}])));
  await app.tap(/^Temporary downloads/);
  for (const name of names) await app.sees(name);
  await page.getByRole('checkbox', { name: 'a#b%20c' }).click();
  await app.deleteSelected();
  await app.sees('1 file deleted');
  expect(app.names('Download')).toEqual([names[0], names[1], names[3]]);
});

test('a long list scrolls to its end, and survives a screen pushed over it', async ({
  app,
  page,
}) => {
  const files = Array.from({ length: 500 }, (_, index) => [
    `Download/${index}.part`,
    { sizeBytes: 9000 - index },
  ]);
  await app.scan(Object.fromEntries(files));
  await app.tap(/^Temporary downloads/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    // At the very end no scroll event comes, and the browser's list may be waiting for one.
    await page.mouse.wheel(0, -50);
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByRole('checkbox', { name: /^499\.part/ })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await app.tap('View 499.part');
  await app.sees('500 of 500');
  expect(await page.locator('[role=checkbox]').count()).toBeLessThan(100);
  await app.tap('Back');
  await expect(page.getByRole('checkbox', { name: /^499\.part/ })).toBeVisible();
});

test('when the engine dies the screen says so, and Scan works again', async ({ app }) => {
  const endless = { content: 'A', sizeBytes: 500e9 };
  await app.scan({ ...PARTS, 'x.jpg': endless, 'y.jpg': endless });
  await app.sees('Comparing files');
  app.signalEngine('KILL');
  await app.sees('The scanner stopped');
  await app.tap('Scan');
  await app.sees('Comparing files');
  await app.tap('Cancel');
  await app.sees('Incomplete results');

  await app.tap(/^Select all: Temporary/);
  app.signalEngine('KILL');
  await app.sees('The engine stopped unexpectedly.');
  await app.deleteSelected();
  await app.sees('the list was out of date');
  expect(app.names('Download')).toHaveLength(3);
});

test('without a folder the demo writes a sample phone with something behind each suggestion', async ({
  page,
}) => {
  const sample = await startDemo();
  try {
    await page.goto(sample.address);
    for (const name of ['Grant All Files Access', 'Allow', 'Free up space']) {
      await page.getByRole('button', { name }).click();
    }
    for (const { title } of SUGGESTION_IDS.map(id => en.suggestion[id]))
      await expect(page.getByText(title.replace('{{app}}', 'Chat')).first()).toBeAttached();
  } finally {
    await sample.stop();
  }
});

test('no row of Clean is over 88 px high on a small phone', async ({ app, page, demo }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await writeSamplePhone(demo.root, Date.now());
  await app.scan({});
  for (const path of [
    [/^Temporary/],
    [/^Old installers/],
    [/^Large or old/, /^Camera/],
    [/^Duplicate images/, /is also in/],
  ]) {
    for (const name of path) await app.tap(name);
    const rows = page.getByRole('checkbox', { name: / · / });
    await rows.first().waitFor();
    const heights = await rows.evaluateAll(nodes =>
      nodes.map(node => node.parentElement.offsetHeight),
    );
    expect(Math.max(...heights)).toBeLessThanOrEqual(88);
    for (let depth = 0; depth < path.length; depth++) await app.tap('Back');
  }
});
