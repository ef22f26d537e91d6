export async function cutShort({ app, t, system, check }) {
  const { filing: words } = t;
  app.write({ 'Download/live.heic': { ageDays: 0 }, 'Download/live.mov': { ageDays: 0 } });
  await app.tap(t.permissions.grantAllFiles);
  await app.tap(system.allow);
  await app.tab(t.files.title);
  await app.tap(/^Downloads/);
  await app.hold(/^live\.heic/);
  await app.tap(words.more);
  await app.tap(words.move.to);
  await app.tap(/^Documents$/);
  await check('companions', words.move.here);
  await app.killDuring(() => app.tap(words.move.here));
  await check('cut-short', t.cutShort.goOn);
  await app.tap(t.cutShort.goOn);
  await app.tap(t.common.done);
  await app.tab(t.files.title);
  await check('undo-later', t.bin.undo);
}
