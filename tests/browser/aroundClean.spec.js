import { expect, test } from './fixtures';

test('onboarding shows once, and the Permission Center reopens up to date', async ({
  app,
  page,
  demo,
}) => {
  await page.goto(demo.address);
  await app.tap('Continue limited');
  await app.sees('No cleanups yet');
  await app.tap('Permission Center');
  await app.tap('Grant All Files Access');
  await app.tap('Allow');
  await app.sees('Full access');
  await app.tap('Manage All Files Access');
  await app.tap('Deny');
  await app.sees('No access');
  await app.tap('Grant media access');
  await app.tap('Allow');
  await app.sees('Limited access');
  await page.reload();
  await app.sees('Limited access');
  await app.tap('Back');
  await app.sees('No cleanups yet');
});

test('cleanups on two days are two bars, and follow a change of time zone', async ({
  app,
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  const chart = page.getByRole('img', { name: /^Space freed/ });
  const old = { modifiedMs: Date.UTC(2026, 0, 1) };
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await app.scan({
    'Download/a.part': { ...old, sizeBytes: 5e6 },
    'Download/b.part': { ...old, sizeBytes: 4e6 },
  });
  await app.tap(/^Temporary downloads/);
  for (const time of ['2027-02-01T16:00:00Z', '2027-02-04T10:00:00Z']) {
    await page.clock.setSystemTime(new Date(time));
    await page
      .getByRole('checkbox', { name: /\.part/ })
      .first()
      .click();
    await app.deleteSelected();
    await app.tap('Done');
  }
  await app.tap('Back');
  await app.tab('Dashboard');
  await expect(chart).toHaveAccessibleName(
    'Space freed per day: Friday 0 B; Saturday 0 B; Sunday 0 B; Monday 5 MB; Tuesday 0 B; Wednesday 0 B; Thursday 4 MB',
  );
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await app.tap('Refresh');
  await expect(chart).toHaveAccessibleName(
    /Monday 0\sB; Tuesday 5\sMB; Wednesday 0\sB; Thursday 4\sMB$/,
  );
});

test('settings outlive a reload', async ({ app, page, demo }) => {
  await page.goto(demo.address);
  await app.tap('Continue limited');
  await app.tap('Settings');
  await page.getByLabel('Large from (MB)').fill(' ２５０ ');
  await app.tap('Save');
  await app.sees('Saved.');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(() => page.evaluate(() => localStorage.settings)).toContain('"es"');
  await page.reload();
  await app.tab('Limpiar');
  await app.sees('De 250 MB o más');
});
