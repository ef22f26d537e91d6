export async function plan({ app, page, t, system, check }) {
  const starting = text =>
    new RegExp(`^${text.replace(/\{\{.*?\}\}/g, '.*').replace(/[()]/g, '\\$&')}`);
  const box = name => page.getByRole('checkbox', { name }).first();
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tap(t.dashboard.freeUp);
  await box(t.plan.other).click();
  await page.getByLabel(t.plan.amount).fill('x');
  await check('amount', starting(t.plan.invalid));
  await box(/^10\sGB$/).click();
  await app.tap(t.permissions.grantUsageAccess);
  await app.tap(system.allow);
  await app.button(/^Puzzle Game/).scrollIntoViewIfNeeded();
  await check('cards', starting(t.suggestion.idleApps.loss));
  await app.tap(starting(t.suggestion.forgottenFolders.title));
  await check('forgotten', 'VideoMaker');
  await app.tap(/^VideoMaker/);
  await check('subfolders', t.suggestion.apart.loss);
  await app.tap(/^VideoMaker\/exports/);
  await check('list', 'Export 10.mp4');
  await app.tap(t.common.back);
  await app.tap(t.common.back);
  await app.tap(t.common.back);
  await app.tap(starting(t.suggestion.albumCopies.title));
  await check('pairs', t.suggestion.albumCopies.loss);
  await app.tap(t.common.back);
  await app.tap(starting(t.plan.selectNoLoss));
  await box(starting(t.suggestion.podcasts.title)).click();
  await app.tap(t.select.delete);
  await check('lines', t.operation.bin.effect);
  await app.tap(t.bin.moveTo);
  await check('moved', starting(t.operation.freeNow));
  await app.tap(t.common.done);
  await app.tap(t.common.back);
  await app.tab(t.clean.title);
  await app.tap(starting(t.emptyFolders.title));
  await check('empty-folders', t.emptyFolders.about);
}
