import ar from '../../locales/ar.json';
import en from '../../locales/en.json';
import { expect, test } from './fixtures';

for (const [language, t, side] of [
  ['العربية', ar, 'right'],
  ['English', en, 'left'],
]) {
  test(`in ${language}, the text of a field starts on the ${side}`, async ({ app, page }, info) => {
    async function expectAligned(label, picture) {
      await expect(page.getByRole('textbox', { name: label })).toHaveCSS('text-align', side);
      await page.screenshot({ path: info.outputPath(`${picture}.png`) });
    }
    await app.start({ 'Download/report.pdf': {} });
    await app.tap('Settings');
    await page.getByRole('radio', { name: language }).click();
    await page.getByRole('textbox', { name: t.settings.largeFileMB.label }).focus();
    await expectAligned(t.settings.largeFileMB.label, 'settings');

    await app.tap(t.common.back);
    await app.tab(t.files.title);
    await app.tap(new RegExp(`^${t.source.downloads}`));
    await app.tap(t.select.all);
    await app.tap(t.filing.more);
    await app.tap(t.filing.rename);
    await expectAligned(t.filing.name.label, 'rename');

    await page.getByRole('dialog').last().getByRole('button', { name: t.common.cancel }).click();
    await app.tap(t.list.search);
    await expectAligned(t.list.searchNames, 'search');
  });
}
