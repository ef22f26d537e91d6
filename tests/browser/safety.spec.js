import { expect, test } from './fixtures';

test('a disguised PDF is flagged, and once kept stays unlisted after a reload', async ({
  app,
  page,
}) => {
  await app.start({ 'Download/invoice.pdf.apk': { content: '%PDF-1.7' } });
  await app.tab('Safety');
  await app.tap('Review files');
  await app.tap(/^High risk, invoice.pdf.apk, Disguised name/);
  await app.tap(/^Keep$/);
  await app.sees('No warning sign beyond the files you kept');
  await page.reload();
  await app.tab('Safety');
  await app.tap('Review files');
  await app.sees('No warning sign beyond the files you kept');
  expect(await page.evaluate(() => localStorage.keptFindings)).not.toContain('invoice');
});
