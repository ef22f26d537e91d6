import { expect, test } from './fixtures';

test('apps get their times and sizes with Usage Access, and lose them without', async ({
  app,
  page,
}) => {
  await app.start({});
  await app.sees('Apps, battery and other phone facts are simulated.');
  await app.tab('Insights');
  const puzzle = app.button(/^Puzzle Game/);
  await expect(puzzle).toHaveAccessibleName('Puzzle Game, com.example.puzzle');
  await app.tap('Grant Usage Access');
  await app.tap('Allow');
  await expect(puzzle).toHaveAccessibleName(/3.27\sGB, .*, Used 142 days ago, Inactive$/);
  await puzzle.click();
  await app.tap('Uninstall');
  await app.sees(/^11 apps · /);

  await app.tab('Dashboard');
  await app.tap('Permission Center');
  await app.tap('Manage Usage Access');
  await app.tap('Deny');
  await app.tap('Back');
  await app.tab('Insights');
  await expect(app.button(/^Chat/)).toHaveAccessibleName('Chat, com.example.chat');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('example');
});

test('Clean knows an installed app’s installer, and a waiting update', async ({ app, page }) => {
  await app.scan({ 'Download/transit-app-4.2.apk': {}, 'Download/MAPS-5.1.apk': {} });
  await app.sees('1 MB safe to clear');
  await app.tap(/^Old installers/);
  await expect(
    page.getByRole('checkbox', { name: /^MAPS.*App installed.*Newer than the installed app/ }),
  ).toBeVisible();
});
