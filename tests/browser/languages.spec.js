import ar from '../../locales/ar.json';
import de from '../../locales/de.json';
import en from '../../locales/en.json';
import { expect, test } from './fixtures';

const NAMES = ['דוח 2026 (1).pdf', 'IMG_تقرير.jpg'];

/** Runs in the page. Where on the screen each of the pieces of a text stands, from the left. */
function placesOf(node, pieces) {
  return pieces.map(piece => {
    const range = document.createRange();
    const at = node.firstChild.data.indexOf(piece);
    range.setStart(node.firstChild, at);
    range.setEnd(node.firstChild, at + piece.length);
    return range.getBoundingClientRect().left;
  });
}

test('Arabic mirrors the app without a restart, and names keep their order', async ({
  app,
  page,
}) => {
  await app.start(
    Object.fromEntries(NAMES.map((name, at) => [`Download/${name}`, { ageDays: 9 + at }])),
  );
  await app.tap('Settings');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await app.button(ar.common.back).waitFor();
  await app.settles();
  expect((await app.button(ar.common.back).boundingBox()).x).toBeGreaterThan(300);
  await app.tap(ar.common.back);
  await app.tab(ar.files.title);
  await app.tap(new RegExp(`^${ar.source.downloads}`));

  const hebrew = page.getByText('דוח').filter({ visible: true });
  const [stem, ending] = await hebrew.evaluate(placesOf, ['דוח', '.pdf']);
  expect(stem).toBeLessThan(ending);
  const arabic = await page
    .getByText('IMG_')
    .filter({ visible: true })
    .evaluate(placesOf, ['IMG_', 'تقرير', '.jpg']);
  expect(arabic).toEqual([...arabic].sort((a, b) => a - b));
  const thumbnail = app.button(new RegExp(ar.row.open.replace('{{name}}', '.דוח.*')));
  expect((await thumbnail.boundingBox()).x).toBeGreaterThan(stem);

  await thumbnail.click();
  await app.settles();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(320, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'IMG_تقرير.jpg' })).toBeVisible();

  await app.tap(new RegExp(`^${ar.common.delete}$`));
  const [first, second] = await Promise.all(
    [ar.bin.moveTo, ar.operation.confirm].map(name => app.button(name).boundingBox()),
  );
  expect(first.x).toBeGreaterThan(second.x);
  await app.tap(ar.bin.moveTo);
  await app.sees(ar.bin.undo);
  expect(app.names('.StorageCleanerBin')).toEqual([expect.stringMatching(/^[0-9]{13}$/)]);
  app.write({ [`Download/${NAMES[1]}`]: {} });
  await app.tap(ar.bin.undo);
  await app.sees(ar.operation.restoredMark);
  expect(app.names('Download')).toContain(`IMG_تقرير (${ar.operation.restoredMark}).jpg`);
});

test.describe('on a Swedish system', () => {
  test.use({ locale: 'sv-SE' });

  test('the text is English, and the numbers are Swedish', async ({ app }) => {
    await app.scan({ 'Download/a.part': { sizeBytes: 1.5e6 } });
    await app.sees('1,5 MB safe to clear');
  });
});

test.describe('on a German system', () => {
  test.use({ locale: 'de-DE' });

  test('no other language is loaded, and English stands in if German cannot be', async ({
    app,
    page,
    demo,
  }) => {
    const loaded = [];
    page.on('request', request =>
      loaded.push(...(request.url().match(/(?<=assets\/)\w\w(?=-)/) ?? [])),
    );
    await page.goto(demo.address);
    await app.sees(de.onboarding.title);
    expect(loaded).toEqual(['de']);
    await page.route('**/assets/de-*', route => route.abort());
    await page.reload();
    await app.sees(en.onboarding.title);
  });
});
