import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, BackHandler, Modal } from 'react-native';
import { App } from '../../App';
import { headlessServices, memoryStore } from '../../desktop/HeadlessApp';
import { DOUBLE_TAP_MS } from '../../src/components/controls/TapGuard';
import { savedWith } from './savedData';
import { letTimePass, settle, watchEngine } from './settle';
import { StandInPhone } from './StandInPhone';
import { plainSpaces } from './plainSpaces';

export { letTimePass, settle };

const phones = [];

// Time passes only when a test lets it, so nothing draws outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(async () => {
    for (const phone of phones.splice(0)) phone.close();
  });
  jest.useRealTimers();
});

export function phoneWith(files = {}, access = {}) {
  const phone = new StandInPhone();
  phones.push(phone);
  watchEngine(phone.engine);
  phone.write(files);
  phone.setAccess(access);
  return phone;
}

/** Starts the whole app on a phone of `phoneWith`. `shared` collects what reaches the share sheet. */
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
    share: async text => shared.push(plainSpaces(text)),
    now: () => Date.now(),
    ...overrides,
  };
  async function mount() {
    render(<App services={services} />);
    await settle();
  }
  await mount();
  return {
    saved,
    shared,
    /** As when Android recreates the Activity: the screens start afresh, and the store lives on. */
    remount() {
      screen.unmount();
      return mount();
    },
  };
}

/** The confirm sheet's two actions go on to say their effect. */
const matching = name =>
  ['Delete permanently', 'Move to bin'].includes(name) ? new RegExp(`^${name}(:|$)`) : name;

export const button = name => screen.getByRole('button', { name: matching(name) });

export const inSheet = () => within(screen.UNSAFE_getAllByType(Modal).at(-1));

export async function tap(name, role = 'button') {
  // A button ignores a tap that comes sooner after its last one.
  jest.setSystemTime(Date.now() + DOUBLE_TAP_MS);
  fireEvent.press(screen.getByRole(role, { name: matching(name) }));
  await settle();
}

const backHandlers = [];
BackHandler.addEventListener = (_, handler) => {
  backHandlers.unshift(handler);
  return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
};

/** The system's Back. A sheet is a window of its own, which takes it first. */
export async function pressBack() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () =>
    sheet ? sheet.props.onRequestClose() : backHandlers.some(handler => handler()),
  );
  await settle();
}

export async function changeAppState(state) {
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });
  await settle();
}

export const returnToForeground = () => changeAppState('active');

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
