export async function similar({ app, page, t, system, check }) {
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tab(t.clean.title);
  await app.tap(t.clean.scan);
  await app.button(t.similar.start).waitFor();
  app.signalEngine('STOP');
  await app.tap(t.similar.start);
  await check('searching', t.job.stage.photos, { isWorking: true }).finally(() =>
    app.signalEngine('CONT'),
  );
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await app.tap(new RegExp(`^${t.category.similarPhoto.title}`));
  await app.tap(t.similar.keepBest);
  await check('days', t.similar.hint);
  await app.tap(t.similar.compare.replace('{{photo}}', 'IMG_2171'));
  await check('compare', t.similar.makeBest);
  await app.tap(t.common.back);
  await app.tap(t.similar.keepAll);
  await check('kept-all', t.bin.undo);
}
