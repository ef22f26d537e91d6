import fs from 'node:fs';
import { plainSpaces } from '../support/plainSpaces';
import { expect, test } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

test('one owner walks all twelve acceptance checks', async ({ app, page, demo }) => {
  const addresses = [];
  page.on('request', request => addresses.push(request.url()));
  const box = name => page.getByRole('checkbox', { name });
  const partial = sizeBytes => ({ sizeBytes });
  app.write({
    'Download/a.part': partial(3e6),
    'Download/b.part': partial(4e6),
    'Download/c.part': partial(5e6),
    'Download/d.part': partial(1e6),
    'Download/e.part': partial(2e6),
    'Download/old.jpg': { content: 'A', ageDays: 9 },
    'Pictures/new.jpg': { content: 'A', ageDays: 5 },
    'Download/invoice.pdf.apk': { content: '%PDF-1.7' },
    'Documents/old.pdf': { ageDays: 400 },
  });
  await page.clock.setSystemTime(Date.now() - 2 * DAY_MS);
  await page.goto(demo.address);

  await test.step('onboarding leads to an empty Dashboard', async () => {
    await app.tap('Continue limited');
    await app.sees('No cleanups yet');
    await expect(page.getByRole('tab')).toHaveText([
      /Dashboard/,
      /Clean/,
      /Files/,
      /Insights/,
      /Safety/,
    ]);
  });

  await test.step('a limited scan says so, and has only media', async () => {
    await app.tab('Clean');
    await app.tap('Scan');
    await app.tap('Allow');
    await app.sees('Partial coverage');
    await app.sees(/2 files checked/);
  });

  await test.step('with nothing selected, nothing can be deleted', () =>
    expect(app.button('Delete selected')).toBeDisabled());

  await test.step('of two identical photos the newer is kept', async () => {
    await app.tap(/^Duplicate images/);
    await app.tap(/^1 file in Download is also in Pictures/);
    await app.sees('2 identical copies');
    await app.sees(/^Keep\s*$/);
    await expect(box(/^old.jpg/)).not.toBeChecked();
    await expect(box(/^new.jpg/)).toHaveCount(0);
    await app.tap('Back');
    await app.tap('Back');
  });

  await test.step('three files of 12 MB go', async () => {
    await app.tap('Grant All Files Access');
    await app.tap('Allow');
    await app.tap('Scan again');
    await app.tap(/^Temporary downloads, 5 files/);
    for (const name of [/^a.part/, /^b.part/, /^c.part/]) await box(name).click();
    await app.deleteSelected();
    await app.sees('12 MB freed');
    expect(app.names('Download')).toEqual(['d.part', 'e.part', 'invoice.pdf.apk', 'old.jpg']);
    await app.tap('Done');
  });

  await test.step('two days later, a file that has vanished fails and the other goes', async () => {
    await page.clock.setSystemTime(Date.now());
    await app.tap(/^Select all$/);
    fs.rmSync(`${demo.root}/Download/d.part`);
    await app.deleteSelected();
    await app.sees('1 file deleted, 1 failed');
    expect(app.names('Download')).toEqual(['invoice.pdf.apk', 'old.jpg']);
    await app.tap('Done');
    await app.tap('Back');
  });

  await test.step('a disguised PDF is flagged until it is kept', async () => {
    await app.tab('Safety');
    await app.tap('Review files');
    await app.tap(/invoice.pdf.apk, Disguised name/);
    await app.tap(/^Keep$/);
    await app.tap('Review files');
    await app.sees('No warning sign beyond the files you kept');
  });

  await test.step('apps get their times with Usage Access', async () => {
    await app.tab('Insights');
    await expect(app.button(/^Bank/)).toHaveAccessibleName('Bank, com.example.bank');
    await app.tap('Grant Usage Access');
    await app.tap('Allow');
    await app.sees(/^Used \d+ days ago/);
  });

  await test.step('the chart has two bars and five zeros', async () => {
    await app.tab('Dashboard');
    const chart = await page.getByRole('img', { name: /^Space freed/ }).getAttribute('aria-label');
    expect(plainSpaces(chart).match(/\d+ M?B/g)).toEqual([
      '0 B',
      '0 B',
      '0 B',
      '0 B',
      '12 MB',
      '0 B',
      '2 MB',
    ]);
  });

  await test.step('a record is shared with totals and no path', async () => {
    await app.tap('History');
    await app.tap(/^12 MB freed/);
    await app.tap('Share');
    const text = await page.getByText(/^Storage Cleaner report/).textContent();
    expect(plainSpaces(text)).toContain('Temporary downloads: 3 files · 12 MB');
    expect(text).not.toMatch(/\/|\.part/);
    await app.tap('Close');
    await app.tap('Back');
    await app.tap('Back');
  });

  await test.step('revoked access shows without a restart', async () => {
    await app.tap('Permission Center');
    await app.tap('Manage All Files Access');
    await app.tap('Deny');
    await app.sees('Limited access');
  });

  await test.step('no request has left the demo’s own address', async () => {
    expect(
      addresses.filter(url => !url.startsWith(demo.address) && !url.startsWith('data:')),
    ).toEqual([]);
  });
});
