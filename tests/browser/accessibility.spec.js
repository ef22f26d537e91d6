import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import system from '../../locales/desktop/en.json';
import t from '../../locales/en.json';
import { LANGUAGE_CODES } from '../../src/hooks/settings/rules/languages';
import { test } from './fixtures';
import { CLOSELY_INSPECTED, inspector } from './inspect';
import { aroundTheTabs } from './tours/aroundTheTabs';
import { clean } from './tours/clean';
import { cutShort } from './tours/cutShort';
import { files } from './tours/files';
import { filing } from './tours/filing';
import { insights } from './tours/insights';
import { plan } from './tours/plan';
import { safety } from './tours/safety';
import { similar } from './tours/similar';
import { restoring } from './tours/restoring';

// A tour draws each screen in every language, which takes minutes on a busy machine.
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const [colorScheme, isDoubled, languages] of [
  ['light', false, LANGUAGE_CODES],
  ['dark', true, [...CLOSELY_INSPECTED, 'es']],
]) {
  test.describe(`at 320 px, ${colorScheme}${isDoubled ? ', with doubled text' : ''}`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 } });

    for (const [name, tour] of Object.entries({
      aroundTheTabs,
      clean,
      similar,
      plan,
      files,
      filing,
      cutShort,
      restoring,
      insights,
      safety,
    })) {
      test(`every screen is accessible and whole: ${name}`, async ({ app, page, demo }, info) => {
        await writeSamplePhone(demo.root, Date.now());
        await page.goto(demo.address);
        await app.sees(t.onboarding.title);
        if (isDoubled) await app.doubleText();
        await tour({
          app,
          page,
          demo,
          t,
          system,
          check: await inspector({ app, page }, languages, info),
        });
      });
    }
  });
}
