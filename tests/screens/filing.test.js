import { fireEvent, screen } from '@testing-library/react-native';
import { afterEachStep } from '../support/afterEachStep';
import {
  button,
  expectTexts,
  openApp,
  phoneWith,
  pressBack,
  returnToForeground,
  settle,
  tap,
} from '../support/openApp';

async function hold(name) {
  fireEvent(button(name), 'longPress');
  await settle();
}

async function openInternal(phone, options) {
  await openApp(phone, options);
  await tap('Files', 'tab');
  await tap('Folders by size');
  await tap(/^Internal storage, /);
}

async function pickCard() {
  await tap('More');
  await tap('Move to');
  await tap('SD card', 'checkbox');
}

test('the picker names the companions, and the move can be undone from Files later', async () => {
  const phone = phoneWith({ 'IMG_1.heic': {}, 'IMG_1.mov': {} });
  await openInternal(phone);
  await hold(/^IMG_1.heic/);
  await pickCard();
  expect(screen.getByRole('switch', { name: 'Also 1 file that belongs with it' })).toBeChecked();
  await tap('Move here');
  await tap('Done');
  expect(phone.paths()).toEqual(['SD/IMG_1.heic', 'SD/IMG_1.mov']);
  await pressBack();
  await pressBack();
  expectTexts('Moved to SD card');
  await tap('Undo');
  await tap('Done');
  expect(phone.paths()).toEqual(['IMG_1.heic', 'IMG_1.mov']);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a ticked folder that has gained a file says that it will merge, and arrives as a folder', async () => {
  const phone = phoneWith({ 'Trip/sub/a': {}, 'SD/trip/b': {} });
  await openInternal(phone);
  await hold(/^Trip, /);
  phone.write({ 'Trip/late': {} });
  await returnToForeground();
  expectTexts('2 selected');
  await pickCard();
  expectTexts('This merges with the folder that is here: Trip');
  await tap('Move here');
  expect(phone.paths()).toEqual(['SD/trip/b', 'SD/trip/late', 'SD/trip/sub/a']);
});

test('when a pulled card is back, the app says what is where, and goes on', async () => {
  const phone = phoneWith({ 'Trip/a': {}, 'Trip/b': {} });
  await phone.storage.getAccess();
  phone.givePrivateFolder();
  let isPulled = false;
  const storage = {
    ...phone.storage,
    addRoutes(routes) {
      if (!isPulled) phone.ejectCard();
      isPulled = true;
      return phone.storage.addRoutes(routes);
    },
  };
  await openInternal(phone, { storage });
  await hold(/^Trip, /);
  await pickCard();
  await tap('Move here');
  await tap('Done');
  expect(screen.queryByText('A move was cut short')).toBeNull();
  phone.insertCard();
  await returnToForeground();
  expectTexts('A move was cut short', '2 files are still only where they were.');
  await tap('Go on');
  expectTexts('Moved to SD card');
  expect(phone.paths()).toEqual(['SD/Trip/a', 'SD/Trip/b']);
});

test('a refresh says that it has taken a tick away', async () => {
  const phone = phoneWith({ 'a.txt': {} });
  await openInternal(phone);
  await hold(/^a.txt/);
  phone.remove('a.txt');
  await tap('Refresh');
  expectTexts('1 file is no longer selected, since something about it has changed.');
});

test('the Dashboard counts what arrived during a deletion', async () => {
  const phone = phoneWith({ 'a.txt': { ageDays: 30 } });
  const arrival = { 'DCIM/Camera/new.mp4': { ageDays: 1, sizeBytes: 300e6 } };
  await openInternal(phone, { storage: afterEachStep(phone.storage, () => phone.write(arrival)) });
  await hold(/^a.txt/);
  await tap('Delete');
  await tap('Delete permanently');
  await tap('Done');
  await pressBack();
  await pressBack();
  await tap('Dashboard', 'tab');
  expect(button('Camera, 1 file · 300 MB')).toBeOnTheScreen();
});

test('a return to the app finds a file that is too small to move the free space', async () => {
  const phone = phoneWith();
  await openApp(phone);
  phone.write({ 'Download/new.pdf': { ageDays: 1, sizeBytes: 2e6 } });
  await returnToForeground();
  expect(button('Downloads, 1 file · 2 MB')).toBeOnTheScreen();
});

test('a restore says where its files went', async () => {
  const phone = phoneWith({ 'Trip/sub/a': {} });
  await openInternal(phone);
  await hold(/^Trip, /);
  await tap('Delete');
  await tap('Move to bin');
  await tap('Undo');
  expectTexts('1 file restored', 'Now in Trip/sub');
});
