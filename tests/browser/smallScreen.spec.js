import { expect, test } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test('a failed save and a failed Clear history show in view', async ({ app, page }) => {
  await app.scan({ 'Download/a.part': {} });
  await app.tap(/^Select all/);
  await app.deleteSelected();
  await app.tap('Done');
  await app.tab('Dashboard');
  await app.tap('Settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('full');
    };
  });
  await app.tap('Clear history');
  await app.tap(/^Clear$/);
  await expect(page.getByText(/could not be saved/).filter({ visible: true })).toBeInViewport();
  await app.sees('could not be changed');
});

test('the week’s chart is low, and has a mark for each of its seven days', async ({
  app,
  page,
}) => {
  await app.scan({ 'Download/a.part': { sizeBytes: 19.8e6 } });
  await app.tap(/^Select all/);
  await app.deleteSelected();
  await app.tap('Done');
  await app.tab('Dashboard');
  const chart = page.getByRole('img', { name: /^Space freed.*0 B.*19\.8 MB$/ });
  expect((await chart.boundingBox()).height).toBeLessThan(47);
  await expect(chart.getByText(/^[A-Z]$/)).toHaveCount(7);
});

test('the confirm sheet shows every caution and the Keep warning, with its actions in the same places in every tab', async ({
  app,
  page,
}) => {
  const places = () =>
    Promise.all(['Move to bin', 'Delete permanently'].map(name => app.button(name).boundingBox()));
  await app.scan({
    'Download/a.part': {},
    'Download/x/.stfolder': {},
    'Download/x/b.tmp': { ageDays: 0 },
  });
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  const inClean = await places();
  await app.tap('Cancel');
  await app.tap(/^Temporary downloads/);
  await app.tap(/^Also select/);
  await app.tap('Delete selected');
  const cautions = await page.getByRole('dialog').getByRole('checkbox').all();
  expect(cautions).toHaveLength(4);
  for (const caution of cautions) await expect(caution).toBeInViewport({ ratio: 1 });
  await app.tap('Cancel');
  await app.tap('Back');

  await app.tab('Files');
  await app.tap(/^Other/);
  await app.tap('Select all');
  await app.tap(/^Keep$/);
  await app.tap('Add to Keep list');
  await app.hold(/^b\.tmp/);
  await app.tap(/^Delete$/);
  expect(await places()).toEqual(inClean);
  await app.doubleText();
  await expect(page.getByText('1 file is on your Keep list.')).toBeInViewport({ ratio: 1 });
});

test('onboarding shows its text on a phone that lies on its side', async ({ app, page, demo }) => {
  await page.setViewportSize({ width: 740, height: 360 });
  await page.goto(demo.address);
  await expect(page.getByText(/^See what fills your phone/)).toBeInViewport({ ratio: 1 });
  await expect(app.button('Continue limited')).toBeInViewport({ ratio: 1 });
});
