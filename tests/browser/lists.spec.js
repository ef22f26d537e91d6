import { expect, test } from './fixtures';
import { cellOf, photos } from './photos';
import { centreOf, touchOn } from './touch';

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

/** The first photo of June 2026 in the list. */
const JUNE = 126;

async function openAtJune(app, page) {
  await app.openFiles(photos(1500));
  await app.tap(/^Images/);
  await app.tap(/Go to a month/);
  await app.tap('June 2026');
  await expect(cellOf(page, JUNE)).toBeInViewport();
  await app.settles();
  await page.mouse.move(...(await centreOf(cellOf(page, JUNE))));
}

test('a list keeps its place through the viewer, a deletion, a refresh, and rows and grid', async ({
  app,
  page,
}) => {
  await openAtJune(app, page);
  const place = await centreOf(cellOf(page, JUNE));
  await cellOf(page, JUNE + 1).click();
  await app.tap('Next');
  await app.tap('Back');
  await app.settles();
  expect(await centreOf(cellOf(page, JUNE))).toEqual(place);

  await page.getByRole('checkbox', { name: /^Jun 29/ }).click();
  await app.tap('Delete');
  await app.tap('Delete permanently');
  await app.tap('Done');
  await expect(cellOf(page, JUNE + 6)).toBeInViewport();
  await app.settles();

  await page.getByRole('checkbox', { name: /^Jun 26/ }).click();
  app.write(
    Object.fromEntries(Array.from({ length: 60 }, (_, nth) => [`DCIM/${nth}.jpg`, { ageDays: 0 }])),
  );
  await app.tap('Refresh');
  await expect(page.getByText('1,554 files').last()).toBeAttached();
  for (const layout of ['Show as rows', 'Show as pictures']) {
    await expect(cellOf(page, JUNE + 6)).toBeInViewport();
    await app.tap(layout);
    await app.settles();
  }
  await expect(cellOf(page, JUNE + 6)).toBeInViewport();
  await app.sees('6 selected');
  await expect(app.button(/^June 2026: Go to a month/)).toBeVisible();
});

test('a month that is at the top stays there in rows, which have no headings for days', async ({
  app,
  page,
}) => {
  await openAtJune(app, page);
  for (const layout of ['Show as rows', 'Show as pictures']) {
    await app.tap(layout);
    await app.settles();
    await expect(app.button(/Go to a month/)).toHaveAccessibleName(/^June 2026/);
    await expect(cellOf(page, JUNE)).toBeInViewport({ ratio: 1 });
  }
});

test('a fast wheel reaches the true end, and the bar names the month there', async ({
  app,
  page,
}) => {
  await openAtJune(app, page);
  await page.mouse.wheel(0, -200);
  await expect(app.button(/^July 2026: Go to a month/)).toBeVisible();
  for (let turn = 0; turn < 5; turn++) await page.mouse.wheel(0, 50_000);
  await expect(cellOf(page, 1499)).toBeInViewport();
  await expect(app.button(/^August 2024: Go to a month/)).toBeVisible();
});

test('a search that is opened in a scrolled grid takes every key', async ({ app, page }) => {
  await openAtJune(app, page);
  await app.tap(/^Search$/);
  await expect(page.getByRole('textbox')).toBeFocused();
  for (const key of 'img_243') {
    await page.keyboard.press(key);
    // The list scrolls after a key, and that must not take the focus from the next.
    await app.settles();
  }
  await expect(page.getByRole('textbox')).toHaveValue('img_243');
  await expect(cellOf(page, 1430)).toBeInViewport();
});

for (const input of ['finger', 'mouse']) {
  test(`a ${input} selects by dragging, takes back by returning, and scrolls at the edge`, async ({
    app,
    page,
  }) => {
    await openAtJune(app, page);
    const { mouse } = page;
    const pointer =
      input === 'finger'
        ? await touchOn(page)
        : {
            down: point => mouse.move(...point).then(() => mouse.down()),
            moveTo: point => mouse.move(...point, { steps: 6 }),
            up: () => mouse.up(),
          };
    const selected = async () => parseInt(await page.getByText(/^\d+ selected/).textContent(), 10);
    await pointer.down(await centreOf(cellOf(page, JUNE + 1)));
    await expect.poll(selected).toBe(1);
    await pointer.moveTo(await centreOf(cellOf(page, JUNE + 5)));
    await expect.poll(selected).toBe(5);
    await pointer.moveTo(await centreOf(cellOf(page, JUNE + 3)));
    await expect.poll(selected).toBe(3);
    await pointer.moveTo([300, 600]);
    await expect.poll(selected).toBeGreaterThan(50);
    await pointer.up();
    await app.settles();
    const atTheEnd = await selected();
    expect(atTheEnd, 'the list stopped before its end').toBeLessThan(1500 - JUNE - 1);
    await mouse.move(180, 300);
    await mouse.wheel(0, -1e5);
    await expect(cellOf(page, 0)).toBeInViewport();
    await app.settles();
    expect(await selected()).toBe(atTheEnd);
  });
}

test('a drag over duplicates takes no kept copy and no original', async ({ app, page }) => {
  const pair = content => ({
    [`DCIM/Camera/${content}.jpg`]: { content },
    [`Download/${content}.jpg`]: { content, ageDays: 1 },
  });
  await app.scan({ ...pair('a'), ...pair('b'), ...pair('c') });
  await app.tap(/^Duplicate images/);
  await app.tap(/^3 files in DCIM/);
  const first = page.getByRole('checkbox', { name: /^a\.jpg/ });
  await first.waitFor();
  await app.settles();
  await first.hover();
  await page.mouse.down();
  await app.sees('1 selected');
  await page.mouse.move(200, 630, { steps: 5 });
  await expect(page.getByRole('checkbox', { name: /^c\.jpg/ })).toBeInViewport();
  await page.mouse.up();
  await app.settles();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});
