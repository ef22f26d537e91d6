import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { StandInPhone } from 'storage-module/testing/StandInPhone';
import { App } from '../../App';
import { headlessServices, memoryStore } from '../../desktop/HeadlessApp';
import { savedWith } from './savedData';

// Time passes only when a test lets it, so nothing draws outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export const settle = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));

export function phoneWith(files = {}, access = {}) {
  const phone = new StandInPhone();
  phone.write(files);
  phone.access = { ...phone.access, ...access };
  return phone;
}

/** Starts the whole app on the stand-in. `shared` collects what reaches the share sheet. */
export async function openApp(phone, { saved = savedWith(), ...overrides } = {}) {
  const shared = [];
  AppState.addEventListener.mockClear();
  const services = {
    ...headlessServices(phone.storage),
    deviceInfo: {
      getPowerState: async () => ({ batteryLevel: 0.76, batteryState: 'charging' }),
      getTotalMemory: async () => 8e9,
    },
    keyValueStore: memoryStore(saved),
    share: async text => shared.push(text),
    now: () => Date.now(),
    ...overrides,
  };
  render(<App services={services} />);
  await settle();
  await settle();
  return { saved, shared };
}

export const button = name => screen.getByRole('button', { name });

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function returnToForeground() {
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });
  await settle();
}

export async function scanned(phone, options) {
  const app = await openApp(phone, options);
  await tap('Clean', 'tab');
  await tap('Scan');
  return app;
}

export async function deleteSelected() {
  await tap('Delete selected');
  await tap('Delete permanently');
}

export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)).not.toHaveLength(0);
}
