import fs from 'node:fs';
import { join } from 'node:path';
import { drawLandscape } from '../../desktop/sample/drawLandscape';
import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import { expect, test } from './fixtures';

const shown = (page, selector) => page.locator(`:not([aria-hidden=true] *):is(${selector})`);

test('an owner browses, searches, previews, plays and deletes, and every total then agrees with the disk', async ({
  app,
  page,
  demo,
}) => {
  await writeSamplePhone(demo.root, Date.now());
  await app.scan({});
  await app.sees('safe to clear');
  const largeOrOld = async () =>
    Number(/(\d+) files/.exec(await app.button(/^Large or old/).getAttribute('aria-label'))[1]);
  const listedBefore = await largeOrOld();
  await app.tab('Files');

  await app.tap(/^Images/);
  await app.tap(/^IMG_2230/);
  await expect(page.getByRole('img', { name: 'IMG_2230.jpg' })).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await app.settles();
  await page.mouse.move(350, 400);
  await page.mouse.down();
  await page.mouse.move(100, 410, { steps: 5 });
  await page.mouse.up();
  await app.sees(/^2 of \d+/);
  await app.tap('Back');
  await app.tap('Back');

  await app.tap(/^Search$/);
  async function view(search, name) {
    await page.getByRole('textbox').fill(search);
    await app.tap(`View ${name}`);
  }
  const plays = () =>
    expect.poll(() => shown(page, 'video').evaluate(node => node.currentTime)).toBeGreaterThan(0.2);
  await view('SHOPPÍNG', 'shopping-list.txt');
  await app.sees('Café molido');
  await app.tap('Back');
  await view('morning', 'morning.wav');
  await plays();
  await app.tap('Back');
  await view('concert', 'concert.mp4');
  await plays();
  await app.tap(/^Delete$/);
  await app.tap('Delete permanently');
  await app.sees('412 MB freed');
  await app.tap('Done');
  await app.sees('No file matches');
  await app.tap('Back');

  const videos = fs
    .readdirSync(demo.root, { recursive: true })
    .filter(path => path.endsWith('.mp4') && !path.startsWith('.'));
  const bytes = videos.reduce((sum, path) => sum + fs.statSync(join(demo.root, path)).size, 0);
  const size = `${Number((bytes / 1e9).toFixed(2))} GB`;
  await expect(app.button(/^Videos/)).toHaveAccessibleName(
    `Videos, ${size}, ${videos.length} files`,
  );
  await app.tab('Clean');
  await expect.poll(largeOrOld).toBe(listedBefore - 1);
  await app.tab('Dashboard');
  await app.sees(`Videos ${size}`);
  await app.tap('History');
  await app.tap(/^412 MB freed, .*, Files, /);
  await app.sees('1 file · 412 MB');
});

test('files with odd names show, and are shared, with their own bytes and type', async ({
  app,
  page,
}) => {
  const names = ['photo~1.png', 'game #2.jpg', '100%.jpg', 'a%20b.jpg', 'a b.jpg'];
  const pictures = names.map((_, seed) => drawLandscape(seed));
  await app.openFiles(
    Object.fromEntries(
      names.map((name, at) => [
        name,
        { content: pictures[at], sizeBytes: pictures[at].length, ageDays: at },
      ]),
    ),
  );
  await app.tap(/^Images/);
  await app.tap(/^photo~1/);
  for (const [at, name] of names.entries()) {
    const image = page.getByRole('img', { name });
    await expect(image).toHaveJSProperty('naturalWidth', 480);
    const response = await page.request.get(await image.evaluate(node => node.src));
    const type = at === 0 ? 'image/png' : 'image/jpeg';
    expect([response.headers()['content-type'], await response.body()]).toEqual([
      type,
      pictures[at],
    ]);
    await app.tap(/^Share$/);
    await app.sees(`Shared files, as ${type}`);
    await expect(page.getByRole('dialog')).toContainText(`/${name}`);
    await app.tap('Close');
    if (at < names.length - 1) await app.tap('Next');
  }
});

test('text stays text, however long its line, and what cannot be shown says why', async ({
  app,
  page,
}) => {
  const text = (content, ageDays) => ({ content, sizeBytes: Buffer.from(content).length, ageDays });
  await app.openFiles({
    'page.html': text('<script>document.title="ran"</script><b>bold</b>', 1),
    'line.log': text('word'.repeat(300_000), 2),
    'gbk.txt': text(Buffer.from([0xc4, 0xe3, 0xba, 0xc3]), 3),
    'broken.jpg': text('not a picture', 4),
    'broken.mp4': text('not a film', 5),
  });
  await app.tap(/^Search$/);
  await app.tap('View page.html');
  await app.sees('<b>bold</b>');
  await expect(page).toHaveTitle('Storage Cleaner');
  await app.tap('Next');
  await app.sees('Only the first 1 MB is shown.');
  expect(await page.evaluate(() => document.body.textContent.length)).toBeLessThan(100_000);
  await app.tap('Next');
  await app.sees('could not be read, and show as');
  for (const name of ['broken.jpg', 'broken.mp4']) {
    await app.tap('Next');
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'can’t be shown here' })).toBeVisible();
    await expect(app.button('Open with')).toBeVisible();
  }
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
]) {
  test(`at ${viewport.width}x${viewport.height} the confirm sheet shows a file beside its cautions, and the summary its figures`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.openFiles({ 'Android/media/chat/.stfolder': {}, 'Android/media/chat/a.jpg': {} });
    await app.tap(/^Images/);
    await app.tap('Select all');
    await app.tap(/^Delete$/);
    const sheet = page.getByRole('dialog');
    for (const text of ['a.jpg', 'Other devices may lose it too (1)', 'Delete permanently'])
      await expect(sheet.getByText(text)).toBeInViewport({ ratio: 0.9 });
    await app.tap('Delete permanently');
    for (const text of ['1 MB freed', 'free before', 'Done'])
      await expect(sheet.getByText(text)).toBeInViewport({ ratio: 0.9 });
  });
}
