import { fireEvent, screen } from '@testing-library/react-native';
import { memoryStore } from '../../desktop/HeadlessApp';
import { SYSTEM_PATIENCE_MS } from '../../src/hooks/work/within';
import {
  button,
  deleteSelected,
  expectTexts,
  letTimePass,
  openApp,
  phoneWith,
  scanned,
  settle,
  tap,
} from '../support/openApp';
import { recordOf, savedWith } from '../support/savedData';
import { copy } from '../support/withRealPhone';
import { plainSpaces } from '../support/plainSpaces';

const noon = day => new Date(2027, 0, day, 12).getTime();

function chartSizes() {
  return plainSpaces(screen.getByRole('img').props['aria-label']).match(/[\d.]+ \w?B/g);
}

test('each volume, the battery and the memory show what the system reports, and Refresh reads again', async () => {
  const phone = phoneWith();
  await openApp(phone);
  expectTexts('32 GB free', '32 GB of 64 GB used', 'SD card', '8 GB free', 'No scan yet');
  expectTexts('76% · Charging · 31.5 °C', '3 GB available');
  phone.write({ film: { sizeBytes: 2e9 } });
  phone.vitals = { battery: { temperatureC: 41, health: 'overheat' }, ramAvailableBytes: 1e9 };
  await tap('Refresh');
  expectTexts('30 GB free', '76% · Charging · 41 °C', '1 GB available');
});

test('what the system withholds reads "Not available", whatever device-info makes up', async () => {
  const phone = phoneWith();
  phone.vitals = { battery: null, ramAvailableBytes: null };
  const deviceInfo = {
    getPowerState: async () => ({ batteryLevel: 1, batteryState: 'unplugged' }),
    getTotalMemory: async () => -1,
  };
  await openApp(phone, {
    deviceInfo,
    storage: { ...phone.storage, getVolumes: () => Promise.reject(new Error()) },
  });
  expect(screen.getAllByText('Not available')).toHaveLength(3);
});

test('two days with cleanups are two bars and five zeros, which move on at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 20, 23, 59));
  const records = [
    recordOf('c', noon(20), 5e6),
    recordOf('b', noon(17), 2e9),
    recordOf('a', noon(17), 1e9),
    recordOf('z', noon(13), 7),
  ];
  await openApp(phoneWith(), { saved: savedWith(records) });
  expect(chartSizes()).toEqual(['0 B', '0 B', '0 B', '3 GB', '0 B', '0 B', '5 MB']);
  await letTimePass(61_000);
  expect(chartSizes()).toEqual(['0 B', '0 B', '3 GB', '0 B', '0 B', '5 MB', '0 B']);
});

test('summary, chart and History agree after a refusal, and free space is read again', async () => {
  const big = { sizeBytes: 120e6 };
  const phone = phoneWith({
    'a/x.jpg': copy(3, big),
    'b/x.jpg': copy(4, big),
    'c/x.jpg': copy(5, big),
  });
  phone.protect('c');
  await scanned(phone);
  await tap(/^Duplicate images, 2 files · 240 MB/);
  await tap(/^Also select/);
  await tap('Back');
  await deleteSelected();
  expectTexts('120 MB freed', '1 file deleted, 1 failed', 'The system refused');
  await tap('Done');
  await tap('Dashboard', 'tab');
  expectTexts('31.7 GB free');
  expect(chartSizes().at(-1)).toBe('120 MB');
  await tap('History');
  expect(button(/^120 MB freed, Extra copies, .*1 failed$/)).toBeOnTheScreen();
});

test('History is newest first, and a record shares its totals', async () => {
  const records = [
    { ...recordOf('b', noon(4), 7_999_000), interrupted: true },
    recordOf('a', noon(2), 12e6),
  ];
  const { shared } = await openApp(phoneWith(), { saved: savedWith(records) });
  await tap('History');
  expect(
    screen.getAllByText(/MB freed$/).map(text => plainSpaces(text.props.children).trim()),
  ).toEqual(['Interrupted: at least 7.99 MB freed', '12 MB freed']);
  expectTexts(/at least 2 files deleted/);
  await tap(/^12 MB freed/);
  await tap('Share');
  expect(shared.map(text => text.replace(/\u202f/g, ' '))).toEqual([
    'Storage Cleaner report\nJan 2, 2027, 12:00 PM\n\n12 MB freed\n2 files deleted\n\nTemporary downloads: 2 files · 12 MB',
  ]);
});

test('a failed read is shown in place of "No cleanups yet" and of onboarding, and can be tried again', async () => {
  const store = memoryStore(savedWith([recordOf('a', Date.now(), 12e6)]));
  const getItem = jest.fn().mockRejectedValue(new Error('I/O'));
  await openApp(phoneWith(), { keyValueStore: { ...store, getItem } });
  expectTexts(/could not be read/);
  expect(screen.queryByText('No cleanups yet')).toBeNull();
  getItem.mockImplementation(store.getItem);
  await tap('Try again');
  expectTexts('12 MB freed');
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('damaged data is reported until its owner has seen it', async () => {
  await openApp(phoneWith(), { saved: savedWith().set('settings', '{') });
  expectTexts(/has been set aside/);
  await tap('OK');
  expect(screen.queryByText(/has been set aside/)).toBeNull();
});

test('a reading that hangs hides no other, and ends as "Not available"', async () => {
  const phone = phoneWith();
  await openApp(phone, { storage: { ...phone.storage, getVitals: () => new Promise(() => {}) } });
  expectTexts('32 GB free', 'No cleanups yet', 'Reading…');
  await letTimePass(SYSTEM_PATIENCE_MS);
  expect(screen.queryByText('Reading…')).toBeNull();
  expectTexts('Not available');
});

test('Refresh shows that it runs, and when it ran', async () => {
  await openApp(phoneWith());
  fireEvent.press(button('Refresh'));
  await letTimePass(300);
  expectTexts('Reading…');
  await settle();
  expectTexts(/^Updated at/);
});

test('a report that cannot be shared says so above everything else', async () => {
  const saved = savedWith([recordOf('a', Date.now(), 12e6)]);
  await openApp(phoneWith(), { saved, share: () => Promise.reject(new Error('No app')) });
  await tap('History');
  await tap(/^12 MB freed/);
  await tap('Share');
  expectTexts(/could not be shared/);
  await tap('OK');
  expect(screen.queryByText(/could not be shared/)).toBeNull();
});
