import axe from 'axe-core';
import { expect } from '@playwright/test';

/** Runs in the page. Controls under 48 px or without a name, and text that is cut, breaks inside a word or leaves the screen. */
function layoutFaults() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const shown = selector =>
    [...scope.querySelectorAll(selector)].filter(
      node => !node.closest('[aria-hidden=true]') && node.offsetWidth > 0,
    );
  const scrollsSideways = node =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const leavesScreen = ({ left, right }) => left < -1 || right > innerWidth + 1;
  const controls = shown(
    '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input',
  );
  const small = controls.filter(
    node => Math.min(node.offsetWidth, node.offsetHeight) < 48 || !node.ariaLabel,
  );
  const cut = shown('[dir=auto]').filter(
    node =>
      (node.scrollWidth > node.clientWidth + 1 &&
        (getComputedStyle(node).textOverflow !== 'ellipsis' || node.closest('[role=tab]'))) ||
      (leavesScreen(node.getBoundingClientRect()) && !scrollsSideways(node)),
  );
  const lost = controls.filter(node => {
    const { top, bottom } = node.getBoundingClientRect();
    const scrolls = each =>
      each && (getComputedStyle(each).overflowY === 'auto' ? each : scrolls(each.parentElement));
    return scrolls(node) ? scrolls(node).clientHeight < 40 : top < 0 || bottom > innerHeight + 1;
  });
  function breaksWord({ firstChild: text }) {
    // The tours have file names that no line can hold.
    if (/\S{30}/.test(text?.data)) return false;
    const words = text?.data?.matchAll(/[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}]+/gu) ?? [];
    return [...words].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const tops = [...range.getClientRects()].map(({ top }) => top);
      return Math.max(...tops) - Math.min(...tops) > 10;
    });
  }
  const broken = shown('[dir=auto]:not([data-doubled])').filter(breaksWord);
  return [...small, ...cut, ...broken, ...lost].map(node => node.ariaLabel ?? node.textContent);
}

/** Runs in the page. As when the owner changes the system's language, and comes back to the app. */
async function changeLanguage(language) {
  Object.defineProperty(navigator, 'language', { value: language, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  while (!document.querySelector(`#app [lang=${language}]`))
    await new Promise(requestAnimationFrame);
  // A list measures its rows after they are drawn.
  for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
}

/** These are also checked by axe, and leave a screenshot in build/browser-tests. */
export const CLOSELY_INSPECTED = ['en', 'de', 'ar', 'hi'];

/** Gives a function that checks the screen, once it shows an English text, in each of the languages. */
export async function inspector({ app, page }, languages, info) {
  let shots = 0;

  async function lookClosely(name) {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    await page.screenshot({
      path: info.outputPath(`${String(shots).padStart(2, '0')}-${name}.png`),
    });
    const { violations } = await page.evaluate(() =>
      window.axe.run({
        resultTypes: ['violations'],
        // Otherwise axe takes Arabic's joined letters for an icon font, and leaves them out of the visible text.
        checks: {
          'label-content-name-mismatch': {
            options: { pixelThreshold: Infinity, occurrenceThreshold: Infinity },
          },
        },
      }),
    );
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
  }

  return async function check(name, readyText, { isWorking = false } = {}) {
    // A return to the app looks for changes, and meanwhile some buttons are off. It does not while other work runs.
    async function showIn(language) {
      await page.evaluate(changeLanguage, language);
      if (isWorking) return;
      await app.engineRests();
      if (CLOSELY_INSPECTED.includes(language)) await app.settles();
    }
    await app.sees(readyText);
    await page.mouse.move(0, 0);
    await app.settles();
    for (const language of languages) {
      await showIn(language);
      expect.soft(await page.evaluate(layoutFaults), `${name}-${language}`).toEqual([]);
      if (CLOSELY_INSPECTED.includes(language)) await lookClosely(`${name}-${language}`);
    }
    await showIn('en');
    shots++;
  };
}
