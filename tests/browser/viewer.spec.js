import { expect, test } from './fixtures';
import { cellOf, photoName, photos } from './photos';
import { touchOn } from './touch';

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

async function openImages(app, count) {
  await app.openFiles(photos(count));
  await app.tap(/^Images/);
}

const widthOf = async (page, nth) =>
  Math.round((await page.getByRole('img', { name: photoName(nth) }).boundingBox()).width);

test('quick swipes each turn one picture, and a tap directly after them counts', async ({
  app,
  page,
}) => {
  await openImages(app, 40);
  await cellOf(page, 0).tap();
  await app.button('Zoom in').hover();
  const touch = await touchOn(page);
  for (let turn = 0; turn < 30; turn++) await touch.swipe('left');
  await touch.swipe('right');
  await app.button('Next').tap();
  await app.sees(/^31 of 40/);
  await app.tap('Back');
  await expect(cellOf(page, 30)).toBeInViewport();
});

test('a picture zooms by pinch, double tap and button, and a drag in it turns nothing', async ({
  app,
  page,
}) => {
  await openImages(app, 3);
  await cellOf(page, 0).tap();
  await app.tap('Zoom in');
  await expect.poll(() => widthOf(page, 0)).toBe(4 * 360);
  const touch = await touchOn(page);
  await touch.swipe('left');
  await app.sees(/^1 of 3/);
  await page.mouse.dblclick(180, 300);
  await expect.poll(() => widthOf(page, 0)).toBe(360);
  await touch.down([160, 300], [200, 300]);
  await touch.moveTo([100, 300], [260, 300]);
  await touch.up();
  await expect.poll(() => widthOf(page, 0)).toBeGreaterThan(600);
  await app.tap('Next');
  await expect.poll(() => widthOf(page, 1)).toBe(360);
});

test('a swipe leaves a text, which still scrolls under a finger', async ({ app, page }) => {
  const content = Array.from({ length: 300 }, (_, line) => `line ${line}\n`).join('');
  await app.openFiles({ 'a.txt': { content, sizeBytes: content.length, ageDays: 1 }, 'b.pdf': {} });
  await app.tap(/^Documents/);
  await app.tap(/^a\.txt/);
  await app.button('Next').hover();
  const touch = await touchOn(page);
  const topOfText = async () => (await page.getByText('line 0').boundingBox()).y;
  const before = await topOfText();
  await touch.down([180, 400]);
  await touch.moveTo([180, 300]);
  await expect.poll(topOfText).toBeLessThan(before - 50);
  await touch.moveTo([180, 380]);
  await touch.up();
  // A touch during the fling would only stop it.
  await app.settles();
  await touch.swipe('left');
  await app.sees(/^2 of 2/);
});

test('sorting through takes one swipe a photo, and deletes only after its one confirm', async ({
  app,
  page,
}) => {
  await openImages(app, 12);
  await app.tap(/^Sort through$/);
  await app.button('Skip').hover();
  const touch = await touchOn(page);
  for (let nth = 0; nth < 11; nth++) await touch.swipe(nth % 2 ? 'left' : 'right');
  // The second tap of the two falls on the page that follows the last photo.
  await app.button('Discard').dblclick();
  await app.sees('Discarded: 6 files');
  expect(app.names('DCIM/Camera')).toHaveLength(12);
  await app.tap('Delete 6 files');
  await app.tap('Move to bin');
  await app.tap('Done');
  await expect(cellOf(page, 0)).toBeVisible();
  expect(app.names('DCIM/Camera')).toEqual([0, 2, 4, 6, 8, 10].map(photoName));
});
