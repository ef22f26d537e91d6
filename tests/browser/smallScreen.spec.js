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

test('with doubled text the chart keeps each size on one line', async ({ app, page }) => {
  await app.scan({ 'Download/a.part': { sizeBytes: 19.8e6 } });
  await app.tap(/^Select all/);
  await app.deleteSelected();
  await app.tap('Done');
  await app.tab('Dashboard');
  await app.doubleText();
  const chart = page.getByRole('img', { name: /^Space freed/ });
  const heightOf = async text => (await chart.getByText(text).first().boundingBox()).height;
  expect(await heightOf('19.8 MB')).toBe(await heightOf('0 B'));
});
