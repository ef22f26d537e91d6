import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import { expect, test } from './fixtures';

test('a holiday is thinned out: compare, choose another best, keep the best, and the bin leads', async ({
  app,
  page,
  demo,
}) => {
  await writeSamplePhone(demo.root, Date.now());
  await app.scan({});
  await app.tap('Find similar photos');
  await app.tap(/^Similar photos, 8 files/);
  await app.sees('Dark shots');

  await app.tap(/^Compare IMG_2162/);
  await app.tap('Zoom in');
  await page.getByRole('radio', { name: /^IMG_2164/ }).click();
  await expect(app.button('Zoom out')).toBeVisible();
  await app.tap('Make this the best');
  await app.sees('Your choice');
  await app.tap('Back');

  await app.button('Keep the best: IMG_2164.jpg').dblclick();
  await app.sees('2 selected');
  await expect(page.getByRole('checkbox', { name: /IMG_2163.*favourite/ })).not.toBeChecked();
  await app.button('Keep all: IMG_2170.jpg').dblclick();
  await expect(app.button(/^Compare IMG_2171/)).toBeHidden();
  await app.sees('2 selected');
  await app.tap('Undo');
  await expect(app.button(/^Compare IMG_2171/)).toBeVisible();

  await app.tap('Delete selected');
  await app.sees('2 files may be your only copies');
  await app.tap('Move to bin');
  await app.tap('Done');
  expect(app.names('DCIM/Camera').filter(name => name.startsWith('IMG_216'))).toEqual([
    'IMG_2163.jpg',
    'IMG_2164.jpg',
  ]);
});
