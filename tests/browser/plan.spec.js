import { writeSamplePhone } from '../../desktop/sample/writeSamplePhone';
import { expect, test } from './fixtures';

test('from the Dashboard of a full phone, 10 GB are really free in seven taps', async ({
  app,
  page,
  demo,
}) => {
  const tick = name => page.getByRole('checkbox', { name }).click();
  await writeSamplePhone(demo.root, Date.now());
  await app.start({});
  await app.sees(/^2\.\d+ GB free/);

  await app.tap('Free up space');
  await tick(/^10 GB/);
  await app.tap(/^Select what loses nothing/);
  await tick(/^Old Chat videos/);
  await tick(/^Old podcasts/);
  await app.sees(/^Enough/);
  await app.deleteSelected();

  await app.sees(/^11\.\d GB is free. You have the 10 GB you need/);
  expect(app.names('Podcasts/The Long Walk')).toHaveLength(4);
  expect(app.names('VideoMaker/exports')).toHaveLength(3);
  await app.tap('Done');
  await app.tap('Back');
  await app.sees(/^11\.\d GB free/);
});

test('an uninstalled app and cleared caches count by the measured change', async ({
  app,
  page,
  demo,
}) => {
  await writeSamplePhone(demo.root, Date.now());
  await app.start({});
  await app.tap('Free up space');
  await page.getByRole('checkbox', { name: /^5 GB/ }).click();
  await app.tap('Grant Usage Access');
  await app.tap('Allow');
  await app.tap('Puzzle Game, 3.27 GB');
  await app.tap('Uninstall');
  await app.sees('Puzzle Game is gone: 3.27 GB more is free.');
  await app.sees(/^5\.3\d GB is free. You have the 5 GB/);
  await app.tap('Clear apps’ caches');
  await app.tap(/^Clear$/);
  await app.sees(/^5\.8\d GB is free/);
});
