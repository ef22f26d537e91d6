import { screen } from '@testing-library/react-native';
import { memoryStore } from '../../desktop/HeadlessApp';
import { SYSTEM_PATIENCE_MS } from '../../src/hooks/work/within';
import {
  expectTexts,
  letTimePass,
  openApp,
  phoneWith,
  returnToForeground,
  tap,
} from '../support/openApp';

const NO_ACCESS = { allFiles: false, media: 'denied' };

async function relaunch(phone, saved) {
  screen.unmount();
  await openApp(phone, { saved: new Map(saved) });
}

test('the first run is onboarding, and Continue limited leads to an empty Dashboard', async () => {
  const phone = phoneWith({}, NO_ACCESS);
  const { saved } = await openApp(phone, { saved: new Map() });
  expectTexts('Everything stays on this phone', 'Nothing is deleted automatically');
  await tap('Continue limited');
  expectTexts('No cleanups yet');
  await relaunch(phone, saved);
  expectTexts('No cleanups yet');
});

test('onboarding is saved as done before the system’s page opens', async () => {
  const phone = phoneWith({}, NO_ACCESS);
  const saved = new Map();
  const seen = [];
  const openSettings = async page =>
    seen.push(page, JSON.parse(saved.get('launch')).onboardingDone) > 0;
  await openApp(phone, { saved, storage: { ...phone.storage, openSettings } });
  await tap('Grant All Files Access');
  expect(seen).toEqual(['allFiles', true]);
});

test('Grant media access asks the system, and the Permission Center shows the answer', async () => {
  const phone = phoneWith({}, NO_ACCESS);
  phone.mediaAnswer = { media: 'limited' };
  await openApp(phone, { saved: new Map() });
  await tap('Grant media access');
  await tap('Permission Center');
  expectTexts('Limited access', 'Limited', 'Denied');
  await tap('Open app settings');
  expect(phone.openedPages).toEqual(['media']);
});

test('onboarding works when nothing can be saved, and the failure is shown', async () => {
  const keyValueStore = { ...memoryStore(), setItem: () => Promise.reject(new Error('full')) };
  await openApp(phoneWith({}, NO_ACCESS), { keyValueStore });
  await tap('Continue limited');
  expectTexts('No cleanups yet', /could not be saved/);
});

test('revoked access shows on return, and after Android has killed the app', async () => {
  const phone = phoneWith();
  const { saved } = await openApp(phone);
  await tap('Permission Center');
  expectTexts('Full access');
  await tap('Manage All Files Access');
  await phone.setAccess({ allFiles: false });
  await returnToForeground();
  expectTexts('Limited access');

  await relaunch(phone, saved);
  expectTexts('Permission Center', 'Limited access');
  await tap('Back');
  expectTexts('No cleanups yet');
});

test('the app reopens on the Dashboard once the Permission Center has been left', async () => {
  const phone = phoneWith();
  const { saved } = await openApp(phone);
  await tap('Permission Center');
  await tap('Back');
  await relaunch(phone, saved);
  expectTexts('No cleanups yet');
  expect(screen.queryByText('Full access')).toBeNull();
});

test('a phone without the settings page gets directions', async () => {
  const phone = phoneWith();
  await openApp(phone, { storage: { ...phone.storage, openSettings: async () => false } });
  await tap('Permission Center');
  await tap('Manage All Files Access');
  expectTexts(/could not be opened/);
});

test('a grant that fails in onboarding says so', async () => {
  const phone = phoneWith({}, NO_ACCESS);
  const storage = { ...phone.storage, openSettings: async () => false };
  await openApp(phone, { saved: new Map(), storage });
  await tap('Grant All Files Access');
  expectTexts(/could not be opened/);
  await tap('OK');
  await tap('Permission Center');
  expectTexts('No access');
  expect(screen.queryByText(/could not be opened|Limited access/)).toBeNull();
});

test('the Permission Center says that it waits, that reading failed, and tries again', async () => {
  const phone = phoneWith();
  const getAccess = jest.fn(() => new Promise(() => {}));
  await openApp(phone, { storage: { ...phone.storage, getAccess } });
  await tap('Permission Center');
  expectTexts('Reading…');
  await letTimePass(SYSTEM_PATIENCE_MS);
  expectTexts(/did not say/);
  getAccess.mockImplementation(phone.storage.getAccess);
  await tap('Try again');
  expectTexts('Full access');
});

test.each([
  ['Clean', 'Scan', 'The scanner stopped'],
  ['Safety', 'Review files', 'The review stopped'],
  ['Files', 'Grant media access', /could not be opened/],
])('in %s, a permission dialog that fails says so', async (tab, action, text) => {
  const phone = phoneWith({}, NO_ACCESS);
  await openApp(phone, {
    storage: {
      ...phone.storage,
      requestMediaAccess: () => Promise.reject(new Error('The app is not open')),
    },
  });
  await tap(tab, 'tab');
  await tap(action);
  expectTexts(text);
});
