import fs from 'node:fs';
import { join } from 'node:path';
import axe from 'axe-core';
import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import { expect, test } from './fixtures';

/** Runs in the page. Controls under 48 px or without a name, and text that is cut or leaves the screen. */
function layoutFaults() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const shown = selector =>
    [...scope.querySelectorAll(selector)].filter(
      node => node.offsetWidth > 0 && !node.closest('[aria-hidden=true]'),
    );
  const controls = shown(
    '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input',
  );
  const small = controls.filter(
    node => Math.min(node.offsetWidth, node.offsetHeight) < 48 || !node.ariaLabel,
  );
  const cut = shown('[dir=auto]').filter(
    node =>
      node.scrollWidth > node.clientWidth + 1 ||
      node.getBoundingClientRect().right > innerWidth + 1,
  );
  return [...small, ...cut].map(node => node.ariaLabel ?? node.textContent);
}

for (const locale of ['en', 'es']) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(() => {
      test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

      test(`every screen is accessible and whole at 320 px: ${locale}, ${colorScheme}`, async ({
        app,
        page,
        demo,
      }, info) => {
        const t = require(`../../locales/${locale}.json`);
        const system = require(`../../locales/desktop/${locale}.json`);
        let shots = 0;

        /** Also leaves a screenshot in build/browser-tests. */
        async function check(name, readyText) {
          await app.sees(readyText);
          await page.mouse.move(0, 0);
          await page.waitForTimeout(800);
          await page.screenshot({
            path: info.outputPath(`${String(shots++).padStart(2, '0')}-${name}.png`),
          });
          const { violations } = await page.evaluate(() => window.axe.run());
          const serious = violations.filter(
            ({ impact }) => impact === 'serious' || impact === 'critical',
          );
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              name,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        }

        async function checkGroup(category, readyText, folder) {
          const header = app.button(new RegExp(`^${t.category[category].title}`));
          await header.click();
          await app.tap(`${t.select.all}: ${t.category[category].title}`);
          await header.evaluate(node => node.scrollIntoView());
          await check(category, t.select.all);
          if (folder) await app.tap(folder);
          await page
            .getByText(readyText)
            .first()
            .evaluate(node => node.scrollIntoView({ block: 'center' }));
          await check(`${category}-rows`, readyText);
          await page.mouse.move(160, 300);
          await page.mouse.wheel(0, -5000);
          await page.waitForTimeout(300);
          await header.click();
        }

        writeSamplePhone(demo.root, Date.now());
        await page.goto(demo.address);
        await page.evaluate(axe.source);
        await check('onboarding', t.onboarding.title);
        await app.tap(t.onboarding.continueLimited);
        await check('dashboard-empty', t.history.empty);
        await app.tap(t.history.title);
        await check('history-empty', t.history.emptyBody);
        await app.tap(t.common.back);
        await app.tap(t.permissions.title);
        await check('permissions', t.permissions.level.none);
        await app.tap(t.common.back);

        await app.tab(t.clean.title);
        await check('clean', t.clean.intro.title);
        await app.tap(t.clean.scan);
        await check('system-dialog', system.simulated);
        await app.tap(system.deny);
        await check('no-access', t.clean.noAccess.title);
        const endless = { content: 'A', sizeBytes: 500e9 };
        app.write({ 'x/a.jpg': endless, 'x/b.jpg': endless });
        await app.tap(t.clean.scan);
        await app.tap(system.allow);
        await check('scanning', t.clean.progress.comparing);
        app.signalEngine('KILL');
        await check('failed', t.clean.failed.title);
        await app.tap(t.clean.scan);
        await app.sees(t.clean.progress.comparing);
        await app.tap(t.common.cancel);
        await check('incomplete', t.results.incomplete);
        fs.rmSync(join(demo.root, 'x'), { recursive: true });
        await app.tap(t.permissions.grantAllFiles);
        await app.tap(system.allow);
        await app.sees(t.coverage.nowFull);
        await app.tap(t.clean.scanAgain);
        await check('results', t.select.all);
        await checkGroup('tempDownload', t.caution.recent.row);
        await checkGroup('duplicateImage', t.reason.spareCopy);
        await checkGroup('largeOrOld', t.reason.large, /^Download, /);

        await app.tap(t.select.delete);
        await check('confirm', t.deletion.permanent);
        fs.rmSync(join(demo.root, 'Download/invoice.pdf'));
        app.signalEngine('STOP');
        await app.tap(t.deletion.confirm);
        await check('deleting', t.deletion.keepOpen).finally(() => app.signalEngine('CONT'));
        await check('summary', t.report.shareReport);
        await app.tap(t.common.done);
        await app.tab(t.dashboard.title);
        await page.getByText(t.dashboard.week).evaluate(node => node.scrollIntoView());
        await check('dashboard', t.dashboard.week);
        await app.tap(t.history.title);
        await check('history', t.history.title);
        await app.tap(/MB/);
        await check('report', t.report.title);
        await app.tap(t.common.back);
        await app.tap(t.common.back);

        await app.tab(t.clean.title);
        for (const name of app.names('')) fs.rmSync(join(demo.root, name), { recursive: true });
        await app.tap(t.clean.scanAgain);
        await check('nothing', t.results.nothingChecked);
        app.write({ [`Download/${'W'.repeat(60)}/${'W'.repeat(120)}.part`]: {} });
        await app.tap(t.clean.scanAgain);
        await checkGroup('tempDownload', t.reason.partialDownload);

        await app.tab(t.dashboard.title);
        await app.tap(t.settings.title);
        await page.getByRole('textbox').first().fill('1.000');
        await app.tap(t.settings.save);
        await check('settings', /10 .* 2000/);
        await app.tap(t.settings.history.clear);
        await check('clear-history', t.settings.history.question);
      });
    });
  }
}
