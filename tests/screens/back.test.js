import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Gate } from '../support/Gate';
import {
  button,
  expectTexts,
  openApp,
  phoneWith,
  pressBack,
  settle,
  tap,
} from '../support/openApp';
import { recordOf, savedWith } from '../support/savedData';

const FILES = { 'Download/a.part': {}, 'Movies/old.mp4': { ageDays: 400 }, 'Download/x.exe': {} };
const VIDEOS = [['Files', 'tab'], /^Videos/];
const TO_BIN = [...VIDEOS, 'Select all', 'Delete', 'Move to bin'];
const CLEAN = [['Clean', 'tab'], 'Scan'];

const sheets = () => screen.UNSAFE_queryAllByType(Modal);

/** Each step is a button's name, or a name and a role. */
async function after(steps, storageOf = storage => storage) {
  const phone = phoneWith(FILES);
  await openApp(phone, {
    saved: savedWith([recordOf('a', Date.now(), 5)]),
    storage: storageOf(phone.storage),
  });
  for (const step of steps) await tap(...[step].flat());
  return phone;
}

test.each([
  ['the confirm sheet', [...VIDEOS, 'Select all', 'Delete'], '1 selected'],
  ['the summary', TO_BIN, 'No files here'],
  ['the summary of a restore', [...TO_BIN, 'Undo'], /^old.mp4|^1 MB/],
  ['the Keep sheet', [...VIDEOS, 'Select all', 'Keep'], '1 selected'],
  ['the sort sheet', [...VIDEOS, 'Newest first'], 'Newest first'],
  ['the choice of sources', [...CLEAN, 'Select all: Large or old'], '1 MB safe to clear'],
  [
    'the question of Clear history',
    ['Settings', 'Clear history'],
    '1 cleanup is saved on this phone.',
  ],
  [
    'the question about a flagged file',
    [['Safety', 'tab'], 'Review files', ['Files', 'tab'], /^Other/, 'Select all', 'Share'],
    '2 selected',
  ],
])('Back closes %s, and does nothing else', async (_, steps, text) => {
  const phone = await after(steps);
  const before = phone.paths();
  expect(sheets()).toHaveLength(1);
  await pressBack();
  expect([sheets(), phone.paths(), phone.sharedFiles]).toEqual([[], before, []]);
  expectTexts(text);
});

test('Back closes a message', async () => {
  await after(['Permission Center', 'Manage All Files Access'], storage => ({
    ...storage,
    openSettings: async () => false,
  }));
  await pressBack();
  expect(sheets()).toEqual([]);
  expectTexts('Full access');
});

test('Back asks before it drops a typed value, and a second Back keeps it', async () => {
  await after(['Settings']);
  fireEvent.changeText(screen.getByDisplayValue('100'), '250');
  await pressBack();
  expectTexts('Discard your changes?');
  await pressBack();
  expect([sheets(), screen.getByDisplayValue('250')]).toEqual([[], expect.anything()]);
});

test('Back neither stops nor hides a deletion', async () => {
  const gate = new Gate();
  const phone = await after([...VIDEOS, 'Select all', 'Delete', 'Delete permanently'], storage => ({
    ...storage,
    continueOperation: gate.before(storage.continueOperation),
  }));
  await pressBack();
  expectTexts('Deleting…');
  await gate.open();
  expectTexts('1 MB freed');
  expect(phone.paths()).toHaveLength(2);
});

test.each([
  ['a list', [...VIDEOS, 'Select all'], 'Show as rows'],
  ['the bin', [...TO_BIN, 'Done', 'Back', /^Bin/, 'All files', 'Select all'], 'Newest first'],
  [
    'the Keep list',
    [
      ...VIDEOS,
      'Select all',
      'Keep',
      'Add to Keep list',
      'Back',
      ['Dashboard', 'tab'],
      'Settings',
      /^Keep list/,
      'Select all',
    ],
    'Select all',
  ],
])('in %s, Back ends the selection, and only then the page', async (_, steps, ofThePage) => {
  await after(steps);
  expectTexts('1 selected');
  await pressBack();
  expect(screen.queryByText('1 selected')).toBeNull();
  expect(button(ofThePage)).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByRole('button', { name: ofThePage })).toBeNull();
});

test('in Folders, Back ends the selection, and only then the page', async () => {
  await after([['Files', 'tab'], 'Folders by size', /^Internal storage/]);
  fireEvent(button(/^Download, /), 'longPress');
  await settle();
  await pressBack();
  expect(screen.queryByText('2 selected')).toBeNull();
  expectTexts(/^Show hidden/);
});

test('Clean’s selection spans its pages, so Back leaves a group and keeps it', async () => {
  await after([...CLEAN, /^Temporary downloads/, 'Select all']);
  await pressBack();
  expectTexts('1 MB safe to clear', '1 selected');
});
