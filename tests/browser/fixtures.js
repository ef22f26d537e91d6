import { expect, test as base } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDemo } from '../../bench/startDemo';
import { sampleFacts } from '../../desktop/sample/sampleFacts';
import { writePhoneFile } from '../../desktop/sample/writeSparseFile';
import { fileState } from '../support/fileState';
import { SHORTEST_DEADLINE_MS } from '../support/shortestDeadline';
import {
  untilEngineRests,
  untilSettled,
  watchEngineCalls,
  watchTaps,
  watchTimers,
} from './waiting';

export { expect };

/** As in TapGuard.tsx, which Node cannot import. */
const DOUBLE_TAP_MS = 350;

/** A size has a no-break space, which Playwright takes for a space only in a string. */
const withAnySpace = text =>
  text instanceof RegExp ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text;

/** Runs in the page. */
function doubleText() {
  function apply() {
    const fresh = [...document.querySelectorAll('[dir=auto]:not([data-doubled])')]
      // On a phone these shrink until they fit.
      .filter(
        node =>
          !node.closest('[role=tablist]') || node.closest('[role=tablist]').childElementCount < 5,
      )
      .map(node => [node, getComputedStyle(node)])
      .filter(([, style]) => !style.fontFamily.includes('Icons'))
      .map(([node, { fontSize, lineHeight }]) => [node, { fontSize, lineHeight }]);
    for (const [node, sizes] of fresh) {
      node.dataset.doubled = '';
      // A browser ignores the limit that the app sets for large headings.
      const scale = Math.max(1, Math.min(2, 32 / parseFloat(sizes.fontSize)));
      for (const [name, size] of Object.entries(sizes))
        node.style[name] = `${parseFloat(size) * scale}px`;
    }
  }
  apply();
  new MutationObserver(apply).observe(document.body, { childList: true, subtree: true });
}

/** Runs in the page. */
function holdFirstStep() {
  const { send } = WebSocket.prototype;
  window.firstStep = new Promise(resolve => {
    WebSocket.prototype.send = function (line) {
      if (line.includes('\tcontinueOperation')) resolve();
      else send.call(this, line);
    };
  });
}

export const test = base.extend({
  hasCard: [false, { scope: 'worker', option: true }],

  /** The demo command, on a folder of its own and with the sample phone's apps. */
  demo: [
    async ({ browserName, hasCard }, provide) => {
      const root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), `cleaner-${browserName}-`)));
      const phoneFile = `${root}.json`;
      fs.writeFileSync(phoneFile, JSON.stringify(sampleFacts));
      const card = `${root}-card`;
      fs.mkdirSync(card);
      const demo = await startDemo(
        root,
        '--phone',
        phoneFile,
        ...(hasCard ? ['--card', card] : []),
      );
      await provide({ ...demo, root, card });
      await demo.stop();
      for (const path of [root, card, phoneFile]) fs.rmSync(path, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** A fresh install on an empty folder. Any error in the page, or request to another address, fails the test. */
  app: async ({ demo, page, context }, provide) => {
    for (const root of [demo.root, demo.card])
      for (const name of fs.readdirSync(root)) fs.rmSync(join(root, name), { recursive: true });
    const errors = [];
    const urls = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => /Content Security Policy/.test(message.text()) && errors.push(message.text()),
    );
    page.on('websocket', socket => urls.push(socket.url()));
    context.on('request', request => request.url().startsWith('data:') || urls.push(request.url()));

    await page.addInitScript(watchTimers, SHORTEST_DEADLINE_MS);
    await page.addInitScript(watchEngineCalls);
    await page.addInitScript(watchTaps, DOUBLE_TAP_MS);

    let isDoubled = false;
    const button = name => page.getByRole('button', { name }).first();
    const app = {
      button,
      async tap(name) {
        await button(name).evaluate(node => node.takesTapsAgain);
        await button(name).click();
      },
      /** A long press, which lasts until it has begun a selection. */
      async hold(name) {
        await app.settles();
        await button(name).hover();
        await page.mouse.down();
        await app.sees(/^[1-9]\d* selected/);
        await page.mouse.up();
      },
      /**
       * Call it before a gesture, a measurement, or a tap in a list whose place matters. Each time that
       * a tap guard is in its way, Playwright scrolls the target to another place and tries again.
       */
      settles: () => page.evaluate(untilSettled),
      tab: name => page.getByRole('tab', { name }).click(),
      sees: text =>
        expect(page.getByText(withAnySpace(text)).filter({ visible: true }).first()).toBeVisible(),
      signalEngine: signal => execFileSync('pkill', [`-${signal}`, '-P', String(demo.pid), 'java']),
      /** Waits until the engine has answered every call. */
      engineRests: () => page.evaluate(untilEngineRests),
      /** As Android's largest font would, from now on. Icons keep their size. */
      async doubleText() {
        isDoubled = true;
        await page.evaluate(doubleText);
      },
      /** Does `act`, kills the app as the operation that it starts is about to take its first file, and starts the app again. */
      async killDuring(act) {
        await page.evaluate(holdFirstStep);
        await act();
        await page.evaluate(() => window.firstStep);
        await page.reload();
        if (isDoubled) await page.evaluate(doubleText);
      },
      names: folder => fs.readdirSync(join(demo.root, folder)).sort(),
      write(files) {
        for (const [path, spec] of Object.entries(files)) {
          const { content, sizeBytes, modifiedMs } = fileState(path, spec, Date.now());
          writePhoneFile(join(demo.root, path), content, sizeBytes, modifiedMs);
        }
      },
      async start(files, grant = 'Grant All Files Access') {
        app.write(files);
        await page.goto(demo.address);
        await app.tap(grant);
        await app.tap('Allow');
      },
      async openFiles(files) {
        await app.start(files);
        await app.tab('Files');
      },
      async scan(files, grant) {
        await app.start(files, grant);
        await app.tab('Clean');
        await app.tap('Scan');
      },
      async deleteSelected() {
        await app.tap('Delete selected');
        await app.tap('Delete permanently');
      },
    };
    await provide(app);
    expect(errors).toEqual([]);
    expect([...new Set(urls.map(url => new URL(url).host))]).toEqual([new URL(demo.address).host]);
  },
});
