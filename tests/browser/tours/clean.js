import fs from 'node:fs';
import { join } from 'node:path';

export async function clean({ app, demo, t, system, check }) {
  await app.tap(t.onboarding.continueLimited);
  await app.tab(t.clean.title);
  await check('clean', t.clean.intro.title);
  await app.tap(t.clean.scan);
  await app.tap(system.deny);
  await check('no-access', t.clean.noAccess.title);
  const endless = { content: 'A', sizeBytes: 500e9 };
  app.write({ 'x/a.jpg': endless, 'x/b.jpg': endless });
  await app.tap(t.clean.scan);
  await app.tap(system.allow);
  await check('scanning', t.job.stage.comparing, { isWorking: true });
  app.signalEngine('KILL');
  await check('failed', t.clean.failed.title);
  await app.tap(t.clean.scan);
  await app.sees(t.job.stage.comparing);
  await app.tap(t.common.cancel);
  await check('incomplete', t.results.incomplete);
  fs.rmSync(join(demo.root, 'x'), { recursive: true });
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tap(t.clean.scanAgain);
  await check('results', t.select.all);
  const open = category => app.tap(new RegExp(`^${t.category[category].title}`));
  await app.tap(`${t.select.all}: ${t.category.largeOrOld.title}`);
  await check('sources', t.select.whichSources);
  await app.tap(t.common.cancel);
  await open('duplicateImage');
  await check('pairs', t.keptCopy.originals);
  await app.tap(/^1 .*Pictures\/Edits/);
  await app.tap(t.row.keepInstead);
  await check('copies', t.keptCopy.takeBack);
  await app.tap(t.common.back);
  await app.tap(t.common.back);
  await open('leftover');
  await check('leftovers', t.folderOf.oldChatBackup);
  await app.tap(t.common.back);
  await open('tempDownload');
  await app.tap(t.select.all);
  await check('downloads', t.caution.recent.row);
  await app.tap(t.common.back);

  await app.tap(t.select.delete);
  await check('confirm', t.operation.permanent);
  fs.rmSync(join(demo.root, 'Download/invoice.pdf'));
  app.signalEngine('STOP');
  await app.tap(t.operation.confirm);
  await check('deleting', t.operation.keepOpen, { isWorking: true }).finally(() =>
    app.signalEngine('CONT'),
  );
  await check('summary', t.report.shareReport);
  await app.tap(t.common.done);

  for (const name of app.names('')) fs.rmSync(join(demo.root, name), { recursive: true });
  await app.tap(t.clean.scanAgain);
  await check('nothing', t.results.nothingChecked);
}
