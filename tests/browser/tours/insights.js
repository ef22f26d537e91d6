export async function insights({ app, page, t, system, check }) {
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tab(t.insights.title);
  await check('apps-bare', t.apps.grantBanner);
  await app.tap(t.permissions.grantUsageAccess);
  await app.tap(system.allow);
  await check('apps', t.apps.noUse);
  await page.getByRole('textbox').fill('chat');
  await check('apps-with-files', 'com.example.chat');
  await app.tab(t.insights.device);
  await check('guidance', t.guidance.title);
  await page.getByText(t.guidance.noBoost).scrollIntoViewIfNeeded();
  await check('vitals', t.guidance.noBoost);
}
