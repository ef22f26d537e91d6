import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  deleteSelected,
  expectTexts,
  inSheet,
  openApp,
  phoneWith,
  pressBack,
  scanned,
  settle,
  tap,
} from '../support/openApp';
import { copy } from '../support/withRealPhone';

const OLD = { ageDays: 400 };

test('copies in albums are chosen by pair of folders, and their group then says that it keeps the original', async () => {
  const phone = phoneWith({ 'DCIM/Camera/a.jpg': copy(50), 'Pictures/Shared/a.jpg': copy(5) });
  await scanned(phone);
  expect(screen.queryByRole('checkbox')).toBeNull();
  await tap(/^Copies in albums and folders, 1 file/);
  expectTexts('The same files stay in DCIM/Camera.');
  await tap('Copies in Pictures/Shared, 1 file · 1 MB', 'checkbox');
  await tap('Back');
  await tap(/^Duplicate images/);
  await tap(/^1 file in Pictures\/Shared is also in DCIM\/Camera, 1 MB · Keeps the original/);
  expectTexts('Keeps the original, as the suggestion you selected does', '1 selected');
  await deleteSelected();
  expect(phone.paths()).toEqual(['DCIM/Camera/a.jpg']);
});

test('a forgotten folder opens by subfolder, and what exists only there can be moved', async () => {
  const phone = phoneWith({ 'Old/maps/a.db': OLD, 'Old/fonts/b.ttf': OLD, 'Old/lease.pdf': OLD });
  phone.backdateFolders();
  await scanned(phone);
  await tap(/^Forgotten folders, 2 files/);
  await tap(/^Old, 2 files · 2 MB, Leaves out 1 file that may be your only copy/);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  await tap('Move to: Only in Old');
  await tap('Move here');
  await tap('Done');
  await tap(/^Old\/maps/, 'checkbox');
  await deleteSelected();
  expect(phone.paths()).toEqual(['Old/fonts/b.ttf', 'lease.pdf']);
});

test('the sheet says that it leaves out a file that was starred after the scan', async () => {
  const phone = phoneWith({ 'Screenshots/a.png': OLD, 'Screenshots/b.png': OLD });
  await scanned(phone);
  await tap(/^Old screenshots/, 'checkbox');
  await phone.engine.call('setFavourites', 'Screenshots/a.png');
  await tap('Delete selected');
  expectTexts('Delete 1 file (1 MB)?', '1 file is left out: it has become a favourite.');
  await tap('Delete permanently');
  expect(phone.paths()).toEqual(['Screenshots/a.png']);
});

describe('Sort through', () => {
  const episodes = () =>
    phoneWith(
      Object.fromEntries(
        ['a', 'b', 'c', 'd'].map((name, at) => [
          `Podcasts/${name}.mp3`,
          { ...OLD, sizeBytes: 9 - at },
        ]),
      ),
    );
  async function sortThroughCard(phone, options) {
    const app = await scanned(phone, options);
    await tap(/^Old podcasts/);
    await tap('Sort through');
    return app;
  }

  test('goes on after a restart, and what was kept is in no card until it is offered again', async () => {
    const phone = episodes();
    const { saved } = await sortThroughCard(phone);
    for (const answer of ['Keep', 'Discard', 'Skip']) await tap(answer);
    expectTexts('d.mp3', /^4 of 4/);
    screen.unmount();

    await sortThroughCard(phone, { saved });
    expectTexts('d.mp3', /^3 of 3/, 'Discarded: 1 file · 8 B');
    await tap('Finish');
    await tap('Delete permanently');
    await tap('Done');
    expect(phone.paths()).toEqual(['Podcasts/a.mp3', 'Podcasts/c.mp3', 'Podcasts/d.mp3']);
    for (let page = 0; page < 2; page++) await pressBack();
    expect(button(/^Old podcasts, 2 files/)).toBeOnTheScreen();

    await tap('Dashboard', 'tab');
    await tap('Settings');
    await tap(/^Keep list/);
    expectTexts('1 file that you kept in Similar photos or Sort through is in no suggestion.');
    await tap('Offer them again');
    fireEvent.press(inSheet().getByRole('button', { name: 'Offer them again' }));
    await settle();
    for (let page = 0; page < 2; page++) await pressBack();
    await tap('Clean', 'tab');
    expect(button(/^Old podcasts, 3 files/)).toBeOnTheScreen();
  });

  test('a step back takes a Keep back', async () => {
    await sortThroughCard(episodes());
    await tap('Keep');
    await tap('One step back');
    expectTexts('a.mp3', /^1 of 4/);
    for (let page = 0; page < 2; page++) await pressBack();
    expect(button(/^Old podcasts, 4 files/)).toBeOnTheScreen();
  });

  test('discards only what was discarded, whatever is ticked or cleared in the lists', async () => {
    await openApp(
      phoneWith({ 'a.pdf': { ageDays: 1 }, 'b.pdf': { ageDays: 2 }, 'c.pdf': {}, 'd.mp3': {} }),
    );
    await tap('Files', 'tab');
    await tap(/^Documents/);
    await tap('Sort through');
    await tap('Discard');
    await tap('Skip');
    for (let page = 0; page < 3; page++) await pressBack();
    await tap(/^Audio/);
    await tap(/^Select all/);
    await tap('Deselect all');
    await pressBack();
    await tap(/^Documents/);
    await tap(/^Select all/);
    await tap('Sort through');
    expectTexts('c.pdf', 'Discarded: 1 file · 1 MB');
  });
});
