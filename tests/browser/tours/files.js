export async function files({ app, page, t, system, check }) {
  const open = category =>
    page
      .getByRole('button', { name: new RegExp(`^${t.category[category].title}`) })
      .last()
      .click();
  const longName = `${'W'.repeat(120)}.pdf`;
  app.write({ [`Download/${'W'.repeat(60)}/${longName}`]: { ageDays: 0 } });
  await app.tap(t.onboarding.continueLimited);
  await app.tab(t.files.title);
  await check('no-access', t.files.noAccess);
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await check('overview', t.files.sources);
  await page.getByText(t.files.categories).evaluate(node => node.scrollIntoView());
  await check('categories', t.files.categories);

  await open('image');
  await app.tap(t.select.all);
  await check('grid', t.select.all);
  await app.tap(t.common.delete);
  await check('confirm', t.operation.confirm);
  await app.tap(t.common.cancel);
  await app.tap(t.select.none);
  await app.tap(t.list.order.date.descending);
  await check('sort', t.list.sort);
  await page.getByRole('radio', { name: t.list.order.size.descending }).click();
  await app.tap(/^IMG_2107/);
  await check('viewer', 'IMG_2107.jpg');
  await page.getByRole('checkbox', { name: t.viewer.select }).click();
  await check('viewer-ticked', 'IMG_2107.jpg');
  await app.tap(t.common.back);
  await page.getByRole('checkbox', { name: t.list.olderMonths_one.replace(/{{.*}}/, '1') }).click();
  await app.tap(t.list.search);
  await page.keyboard.type('zzz');
  await check('hidden-ticks', t.select.dropHidden);
  await app.tap(t.select.dropHidden);
  await app.tap(t.common.back);

  await open('image');
  await app.tap(t.list.jump);
  await check('months', t.list.jump);
  await page.getByRole('dialog').getByRole('button').last().click();
  await app.tap(new RegExp(`^${t.sortThrough.title} .`));
  await check('sort-through', t.sortThrough.finish);
  while (await app.button(t.sortThrough.discard).isVisible()) {
    await app.tap(t.sortThrough.discard);
    await app.settles();
  }
  await check('sorted-through', t.sortThrough.done);
  await app.tap(t.common.back);
  await app.tap(t.select.none);
  await app.tap(t.common.back);

  await open('document');
  await check('rows', t.select.all);
  await app.tap(/^WWW/);
  await check('no-preview', t.viewer.noPreview);
  await app.tap(t.viewer.next);
  await check('text', 'Olive oil');
  await app.tap(t.common.back);
  await app.tap(t.list.search);
  await page.keyboard.type('zzz');
  await check('no-match', t.list.noMatch);
  await app.tap(t.common.back);
  await app.tap(t.files.folders);
  await check('folders', 'DCIM');
}
