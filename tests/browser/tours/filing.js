export async function filing({ app, page, t, system, check }) {
  const { filing: words } = t;
  const nameField = page.getByRole('textbox', { name: words.name.label });
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tab(t.files.title);
  await app.tap(new RegExp(`^${t.category.installer.title}`));
  await app.tap(t.select.all);
  await app.tap(words.more);
  await check('more', words.copy.to);
  await app.tap(words.copy.to);
  await check('picker', words.copy.here);
  await app.tap(/^Download$/);
  await app.tap(words.newFolder);
  await nameField.fill('a?');
  await check('name', words.create);
  await page.getByRole('dialog').last().getByRole('button', { name: t.common.cancel }).click();
  await app.tap(words.copy.here);
  await check('clash', words.clash.keepBoth);
  await app.tap(words.clash.keepBoth);
  await check('copied', t.common.done);
}
