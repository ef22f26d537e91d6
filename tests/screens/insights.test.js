import { fireEvent, screen } from '@testing-library/react-native';
import { appRecords } from '../support/appRecords';
import { Gate } from '../support/Gate';
import {
  button,
  expectTexts,
  openApp,
  phoneWith,
  returnToForeground,
  tap,
} from '../support/openApp';
import { plainSpaces } from '../support/plainSpaces';

function phoneWithApps(files) {
  const phone = phoneWith(files);
  const { ago, app, record } = appRecords(Date.now());
  phone.appList.apps = ['Chat', 'Puzzle', 'Bank', 'Notes'].map(label => app(label));
  phone.usage = [
    record('Chat', 1, { lastUsedMs: ago(0), foregroundMs: 130 * 60_000 }),
    record('Puzzle', 300, { lastUsedMs: ago(200) }),
    record('Bank', 300, { lastUsedMs: ago(12) }),
    record('Notes', 300, { lastUsedMs: ago(20) }),
  ];
  phone.appSizes = {
    'org.Chat': { appBytes: 1e8, dataBytes: 9e8, cacheBytes: 3e8 },
    'org.Puzzle': { appBytes: 2e9, dataBytes: 0, cacheBytes: 0 },
    'org.Notes': { appBytes: 5e6, dataBytes: 0, cacheBytes: 0 },
  };
  return phone;
}

async function openInsights(phone, options) {
  const app = await openApp(phone, options);
  await tap('Insights', 'tab');
  return app;
}

const rows = () =>
  screen
    .getAllByRole('button', { name: /, org\./ })
    .map(row => plainSpaces(row.props.accessibilityLabel));
const names = () => rows().map(row => row.split(',')[0]);

test('apps have only name and package until Usage Access is granted, and again as soon as it is revoked', async () => {
  const phone = phoneWithApps();
  const { saved } = await openInsights(phone);
  const bare = ['Bank, org.Bank', 'Chat, org.Chat', 'Notes, org.Notes', 'Puzzle, org.Puzzle'];
  expect(rows()).toEqual(bare);
  await tap('Grant Usage Access');
  expect(phone.openedPages).toEqual(['usageAccess']);

  phone.hasUsageAccess = true;
  await returnToForeground();
  expect(rows()).toEqual([
    'Puzzle, 2 GB, org.Puzzle, 0 B cache, Used 200 days ago, Inactive',
    'Notes, 5 MB, org.Notes, 0 B cache, Used 20 days ago',
    'Bank, Not available, org.Bank, Used 12 days ago',
    'Chat, 1 GB, org.Chat, 300 MB cache, Used today · 2 h 10 min in 7 days',
  ]);
  expectTexts('4 apps · 3.01 GB');
  expect([...saved.values()].join()).not.toMatch(/Puzzle|Chat/);

  phone.hasUsageAccess = false;
  // Even if the list itself never answers again.
  phone.storage.listApps = () => new Promise(() => {});
  await returnToForeground();
  expect(rows()).toEqual(bare);
  expect(button('Grant Usage Access')).toBeOnTheScreen();
});

test('a tap opens the app’s page, and the list is fresh on return', async () => {
  const phone = Object.assign(phoneWithApps(), { hasUsageAccess: true });
  await openInsights(phone);
  await tap(/^Puzzle/);
  expect(phone.openedPages).toEqual(['org.Puzzle']);
  phone.appList.apps.splice(1, 1);
  phone.appSizes['org.Chat'].dataBytes = 0;
  await returnToForeground();
  expect(names()).toEqual(['Notes', 'Bank', 'Chat']);
  expectTexts(/^100 MB/, /may be withholding/);
});

async function withLateSizes() {
  const phone = Object.assign(phoneWithApps(), { hasUsageAccess: true });
  const gate = new Gate();
  const readAppSize = gate.before(phone.storage.readAppSize);
  await openInsights(phone, { storage: { ...phone.storage, readAppSize } });
  await tap('Largest', 'checkbox');
  expectTexts('Reading 4 sizes…');
  return gate;
}

test('"Largest" sorts by itself once the sizes are in, and stays the order', async () => {
  const gate = await withLateSizes();
  await gate.open();
  expect(names()).toEqual(['Puzzle', 'Chat', 'Notes', 'Bank']);
  await tap(/^Device/, 'tab');
  await tap('Apps', 'tab');
  expect(names()).toEqual(['Puzzle', 'Chat', 'Notes', 'Bank']);
  fireEvent.changeText(screen.getByLabelText('Search apps'), 'ORG.no');
  expect(names()).toEqual(['Notes']);
});

test('once the owner has scrolled, sizes that come late move no row until "Sort again"', async () => {
  const gate = await withLateSizes();
  const size = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByText('Reading 4 sizes…'), {
    nativeEvent: { contentOffset: { x: 0, y: 30 }, contentSize: size, layoutMeasurement: size },
  });
  await gate.open();
  expect(names()).toEqual(['Bank', 'Chat', 'Notes', 'Puzzle']);
  await tap('Sort again');
  expect(names()).toEqual(['Puzzle', 'Chat', 'Notes', 'Bank']);
});

test.each([
  ['charging', true],
  ['unplugged', false],
])('a hot battery that is %s is told to be unplugged: %s', async (batteryState, isTold) => {
  const phone = phoneWithApps();
  phone.vitals.battery.temperatureC = 43;
  const deviceInfo = {
    getPowerState: async () => ({ batteryLevel: 0.5, batteryState }),
    getTotalMemory: async () => 8e9,
  };
  await openInsights(phone, { deviceInfo });
  await tap(/^Device/, 'tab');
  expectTexts(/^Let the phone cool/);
  expect(screen.queryByText(/unplug/) !== null).toBe(isTold);
});

test('an app’s shared files show beside its size, and lead to Files', async () => {
  const phone = Object.assign(
    phoneWithApps({
      'Android/media/org.chat/v.mp4': { sizeBytes: 7e6 },
      'Android/media/org.Chatter/x.mp4': {},
    }),
    { hasUsageAccess: true },
  );
  await openInsights(phone);
  expect(rows().at(-1)).toContain('1 GB');
  await tap('7 MB of shared files: Chat');
  expectTexts('Files of Chat', '1 file · 7 MB');
});

test('Dashboard leads to the guidance, and each card to the place to act', async () => {
  const phone = Object.assign(phoneWithApps({ 'SD/film.mkv': { sizeBytes: 7e9 } }), {
    hasUsageAccess: true,
  });
  phone.vitals.battery = { temperatureC: 41, health: 'overheat' };
  await openApp(phone);
  await tap('Battery, 76% · Charging · 41 °C');
  expectTexts('Overheating', '5 GB', '3 GB', '8 GB');
  await tap(/^The battery is at 41 °C/);
  await tap(/^Android reports the battery as: Overheating/);
  expect(phone.openedPages).toEqual(['battery', 'battery']);
  await tap(/^SD card has 1 GB free \(6%\)/);
  expectTexts(/^film.mkv/);
  await tap('Back');
  await tap(/^1 app has had no use in 30 days/);
  expect(names()).toEqual(['Puzzle']);
});

test('with nothing to advise it says so, and what it could not check', async () => {
  const phone = phoneWithApps();
  phone.vitals.battery = null;
  await openInsights(phone);
  await tap('Device', 'tab');
  expectTexts(
    /^Nothing to advise/,
    'Android does not tell enough to check: battery temperature, battery health, idle apps.',
  );
  expect(screen.getAllByText('Not available')).toHaveLength(4);
});

test('a list that fails names the cause, and can be tried again', async () => {
  const phone = phoneWithApps();
  const listApps = jest.fn().mockRejectedValue(new Error('Package manager has died'));
  await openInsights(phone, { storage: { ...phone.storage, listApps } });
  expectTexts('Package manager has died');
  listApps.mockImplementation(phone.storage.listApps);
  await tap('Try again');
  expect(names()).toHaveLength(4);
});

test('the Permission Center has Usage Access, with a hint while it is denied', async () => {
  const phone = phoneWithApps();
  await openApp(phone);
  await tap('Permission Center');
  expectTexts(/Allow restricted settings/);
  phone.hasUsageAccess = true;
  await returnToForeground();
  await tap('Manage Usage Access');
  expect(phone.openedPages).toEqual(['usageAccess']);
  expect(screen.queryByText(/Allow restricted settings/)).toBeNull();
});
