export async function safety({ app, page, t, system, check }) {
  app.write({ [`Download/${'W'.repeat(90)}\u202efdp.exe`]: {} });
  await app.tap(t.onboarding.continueLimited);
  await app.tab(t.safety.title);
  await check('no-access', t.safety.access.none);
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tap(t.safety.review);
  await check('findings', t.safety.risk.high);
  await page.getByText(t.safety.neverChecked).scrollIntoViewIfNeeded();
  await check('coverage', t.safety.neverChecked);
  // The list draws only the rows near the screen.
  await page.getByRole('switch').evaluate(node => node.scrollIntoView());
  await app.tap(/WWW/);
  await check('finding', t.safety.finding);
}
