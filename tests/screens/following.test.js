import { screen } from '@testing-library/react-native';
import { Gate } from '../support/Gate';
import { button, expectTexts, openApp, phoneWith, scanned, tap } from '../support/openApp';
import { copy } from '../support/withRealPhone';

const pictureUris = () =>
  screen.UNSAFE_queryAllByProps({ resizeMethod: 'resize' }).map(image => image.props.source.uri);

async function moveAndUndo(deleteLabel) {
  await tap(deleteLabel);
  for (const name of ['Move to bin', 'Undo', 'Done']) await tap(name);
}

test.each([
  ['among others', { 'a.jpg': { ageDays: 1 }, 'b.jpg': {}, 'c.jpg': { ageDays: 20 } }, /^2 of 3/],
  ['by itself', { 'b.jpg': {} }, /^1 of 1/],
])('after an Undo in the viewer, a file %s is on screen again', async (_, files, position) => {
  await openApp(phoneWith(files));
  await tap('Files', 'tab');
  await tap(/^Images/);
  await tap(/^b\.jpg/);
  await moveAndUndo('Delete');
  expectTexts('b.jpg', position);
});

test('after an Undo on a group’s page, the copies are back there', async () => {
  await scanned(phoneWith({ 'Pictures/a.jpg': copy(50), 'Pictures/b.jpg': copy(5) }));
  await tap(/^Duplicate images/);
  await tap(/^1 extra copy within/);
  await tap(/^a\.jpg/, 'checkbox');
  await moveAndUndo('Delete selected');
  expectTexts('2 identical copies · 1 MB extra', 'a.jpg', 'b.jpg');
});

test('a flagged file has no preview in the bin', async () => {
  await openApp(phoneWith({ 'Download/a.exe': {} }));
  await tap('Safety', 'tab');
  await tap('Review files');
  await tap('Files', 'tab');
  for (const name of [/^Other/, 'Select all', 'Delete', 'Move to bin', 'Done', 'Back', /^Bin/])
    await tap(name);
  await tap('All files');
  await tap('View a.exe');
  expectTexts('Flagged by Safety');
});

test('a photo that is overwritten is a new picture to the grid, the viewer and the confirm sheet', async () => {
  const phone = phoneWith({ 'a.jpg': {} });
  await openApp(phone, {
    storage: { ...phone.storage, uriOf: (path, version) => `${path}?${version}` },
  });
  await tap('Files', 'tab');
  const [old] = pictureUris();
  phone.edit('a.jpg');
  await tap('Refresh');
  for (const name of [/^Images/, /^a\.jpg/, 'Delete']) {
    await tap(name);
    expect(pictureUris()).toContainEqual(expect.stringContaining('a.jpg?'));
    expect(pictureUris()).not.toContain(old);
  }
});

test('after a video is deleted outside the app, the Dashboard shrinks Videos by itself, and nothing else', async () => {
  const phone = phoneWith({
    'Movies/a.mp4': { sizeBytes: 5e9 },
    'Movies/b.mp4': { sizeBytes: 1e9 },
  });
  await openApp(phone);
  await tap('Files', 'tab');
  phone.remove('Movies/a.mp4');
  await tap('Dashboard', 'tab');
  expectTexts('Videos 1 GB', 'Apps and system 32 GB', '31 GB free');
});

test('a refresh that fails in Files says so there, and costs Clean nothing', async () => {
  const phone = phoneWith({ 'Download/a.part': {} });
  const nextListing = jest.fn(phone.storage.nextListing);
  await scanned(phone, { storage: { ...phone.storage, nextListing } });
  await tap(/^Select all/);
  await tap('Files', 'tab');
  nextListing.mockRejectedValueOnce(new Error('Out of memory'));
  await tap('Refresh');
  expectTexts('The refresh failed, so this may be out of date', 'Out of memory');
  await tap('Clean', 'tab');
  expectTexts('1 MB safe to clear', '1 selected');
});

test('while Clean and Safety read what came, they say so and give no all-clear', async () => {
  const phone = phoneWith({ 'a.txt': {} });
  const readHeaders = jest.fn(phone.storage.readHeaders);
  const beginComparison = jest.fn(phone.storage.beginComparison);
  await scanned(phone, { storage: { ...phone.storage, readHeaders, beginComparison } });
  await tap('Safety', 'tab');
  await tap('Review files');
  phone.write({ 'Download/a.exe': { ageDays: 400 } });
  const gate = new Gate();
  readHeaders.mockImplementation(gate.before(phone.storage.readHeaders));
  beginComparison.mockImplementation(gate.before(phone.storage.beginComparison));
  await tap('Files', 'tab');
  await tap('Refresh');
  for (const tab of ['Clean', 'Safety']) {
    await tap(tab, 'tab');
    expectTexts('Checking what has changed…');
    expect(screen.queryByText(/Nothing to clean|None found|No warning sign/)).toBeNull();
  }
  await gate.open();
  expectTexts('1 file has warning signs');
  await tap('Clean', 'tab');
  expectTexts('1 file · 1 MB · 1 needs a look');
});

test('History calls a move in which every file failed a move', async () => {
  const phone = phoneWith({ 'A/a.pdf': {} });
  await openApp(phone);
  await tap('Files', 'tab');
  phone.protect('A');
  for (const name of [/^Documents/, 'Select all', 'Delete', 'Move to bin', 'Done', 'Back'])
    await tap(name);
  await tap('Dashboard', 'tab');
  await tap('History');
  expect(button(/^0 B moved to the bin, .*, 0 files moved, 1 failed$/)).toBeOnTheScreen();
});
