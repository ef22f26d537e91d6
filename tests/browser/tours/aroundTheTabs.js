export async function aroundTheTabs({ app, page, t, system, check }) {
  await check('onboarding', t.onboarding.title);
  await app.tap(t.onboarding.continueLimited);
  await check('dashboard-empty', t.history.empty);
  await app.tap(t.history.title);
  await check('history-empty', t.history.emptyBody);
  await app.tap(t.common.back);
  await app.tap(t.permissions.title);
  await check('permissions', t.permissions.level.none);
  await app.tap(t.permissions.grantAllFiles);
  await check('system-dialog', system.simulated);
  await app.tap(system.allow);
  await app.tap(t.common.back);

  await app.tab(t.files.title);
  await app.tap(new RegExp(`^${t.category.archive.title}`));
  await app.tap(t.select.all);
  await app.tap(t.common.delete);
  await app.tap(t.operation.confirm);
  await app.tap(t.common.done);
  await app.tap(t.common.back);
  await app.tab(t.dashboard.title);
  await check('dashboard', t.dashboard.week);
  await page.getByText(t.dashboard.week, { exact: true }).evaluate(node => node.scrollIntoView());
  await check('chart', t.dashboard.week);
  await app.tap(t.history.title);
  await check('history', t.history.title);
  await app.tap(/MB/);
  await check('report', t.report.title);
  await app.tap(t.common.back);
  await app.tap(t.common.back);

  await app.tap(t.settings.title);
  await page.getByRole('textbox').first().fill('1.000');
  await app.tap(t.settings.save);
  await check('settings', /10 .* 2000/);
  await app.tap(t.settings.history.clear);
  await check('clear-history', t.settings.history.question);
}
