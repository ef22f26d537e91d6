import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import { test } from './fixtures';
import { inspector } from './inspect';
import { aroundTheTabs } from './tours/aroundTheTabs';
import { clean } from './tours/clean';
import { files } from './tours/files';
import { filing } from './tours/filing';
import { insights } from './tours/insights';
import { plan } from './tours/plan';
import { safety } from './tours/safety';
import { similar } from './tours/similar';
import { wayBack } from './tours/wayBack';

test.describe.configure({ mode: 'parallel' });

// Each language and each theme is seen at both sizes of text.
for (const [locale, colorScheme, isDoubled] of [
  ['en', 'light', false],
  ['es', 'dark', false],
  ['en', 'dark', true],
  ['es', 'light', true],
]) {
  test.describe(`at 320 px in ${locale}, ${colorScheme}${isDoubled ? ', with doubled text' : ''}`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    for (const [name, tour] of Object.entries({
      aroundTheTabs,
      clean,
      similar,
      plan,
      files,
      filing,
      wayBack,
      insights,
      safety,
    })) {
      test(`every screen is accessible and whole: ${name}`, async ({ app, page, demo }, info) => {
        const t = require(`../../locales/${locale}.json`);
        const system = require(`../../locales/desktop/${locale}.json`);
        await writeSamplePhone(demo.root, Date.now());
        await page.goto(demo.address);
        await app.sees(t.onboarding.title);
        if (isDoubled) await app.doubleText();
        await tour({ app, page, demo, t, system, check: await inspector({ app, page }, info) });
      });
    }
  });
}
