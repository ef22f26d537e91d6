import { screen, waitFor } from '@testing-library/react-native';
import de from '../../locales/de.json';
import en from '../../locales/en.json';
import es from '../../locales/es.json';
import { openApp, phoneWith, returnToForeground, tap } from '../support/openApp';
import { savedWith } from '../support/savedData';

/** Android 13's two language settings. The process keeps the locale with which it started. */
function android(locales) {
  const phone = phoneWith({ a: { sizeBytes: 5e8 } });
  const storage = {
    ...phone.storage,
    readLocales: async () => ({ ...locales }),
    setAppLocale: async tag => {
      locales.app = tag;
    },
  };
  function start(saved = savedWith(), changes = {}) {
    const atStart = locales.app || locales.system;
    return openApp(phone, {
      saved,
      storage: { ...storage, ...changes },
      systemLocale: () => atStart,
    });
  }
  return { locales, start };
}

const expectSettingsIn = async texts =>
  expect((await screen.findAllByText(texts.settings.title)).length).toBeGreaterThan(0);
const expectChosen = async name => expect(await screen.findByRole('radio', { name })).toBeChecked();
const expectDashboardIn = async texts =>
  expect(await screen.findByRole('button', { name: texts.settings.title })).toBeOnTheScreen();

test('a choice in Android’s settings replaces an earlier one in the app', async () => {
  const { locales, start } = android({ app: '', system: 'en-US' });
  await start();
  await tap('Settings');
  await tap('Español', 'radio');
  await expectSettingsIn(es);
  locales.app = 'de-AT';
  await returnToForeground();
  await expectSettingsIn(de);
  await expectChosen('Deutsch');

  locales.app = '';
  await returnToForeground();
  await expectChosen(en.settings.language.system);
});

test('a choice in the app replaces an earlier one in Android’s settings', async () => {
  const { locales, start } = android({ app: 'de', system: 'en-US' });
  await start();
  await tap(de.settings.title);
  await tap('简体中文', 'radio');
  await waitFor(() => expect(locales.app).toBe('zh-Hans'));
  await tap('Español', 'radio');
  await returnToForeground();
  await expectSettingsIn(es);

  await tap(es.settings.language.system, 'radio');
  await expectSettingsIn(en);
  expect(locales.app).toBe('');
});

test('a choice that Android got while the app was closed wins at the next start', async () => {
  const { locales, start } = android({ app: '', system: 'en-US' });
  const { saved } = await start();
  await tap('Settings');
  await tap('Español', 'radio');
  await waitFor(() => expect(JSON.parse(saved.get('settings')).appLocale).toBe('es'));
  screen.unmount();
  locales.app = 'de';
  await start(saved);
  await expectDashboardIn(de);
});

test('a new language of the whole system changes only the region of a chosen one', async () => {
  const { locales, start } = android({ app: 'es', system: 'en-MX' });
  await start();
  expect(await screen.findByText('31.5 GB libres')).toBeOnTheScreen();
  locales.system = 'de-ES';
  await returnToForeground();
  expect(await screen.findByText('31,5 GB libres')).toBeOnTheScreen();
});

test('a region picked for the app in Android’s settings decides its numbers', async () => {
  await android({ app: 'es-MX', system: 'es-ES' }).start();
  expect(await screen.findByText('31.5 GB libres')).toBeOnTheScreen();
});

test.each(['', 'de'])('a choice that 0.3.0 saved stays, and replaces Android’s %j', async app => {
  const { locales, start } = android({ app, system: 'en-US' });
  const settings = { version: 2, language: 'es', largeFileMB: 250 };
  const { saved } = await start(savedWith().set('settings', JSON.stringify(settings)));
  await expectDashboardIn(es);
  await waitFor(() =>
    expect(JSON.parse(saved.get('settings'))).toEqual({ ...settings, appLocale: 'es' }),
  );
  expect(locales.app).toBe('es');
});

test('a choice that Android refuses holds until another is made there', async () => {
  const { locales, start } = android({ app: 'de', system: 'en-US' });
  await start(savedWith(), { setAppLocale: () => Promise.reject(new Error('Refused')) });
  await tap(de.settings.title);
  await tap('Español', 'radio');
  await returnToForeground();
  await expectSettingsIn(es);
  locales.app = 'en';
  await returnToForeground();
  await expectSettingsIn(en);
});
