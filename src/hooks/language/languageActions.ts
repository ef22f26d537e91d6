import type { AppThunk } from '../app/RootState';
import { deviceRead } from '../device/deviceSlice';
import { rowOf, type LanguageChoice } from '../settings/rules/languages';
import { selectSettings } from '../settings/settingsSlice';
import { saveSettings } from '../settings/useSettings';
import { localeOf } from './localeOf';

// The language can be chosen in the app and in Android's settings. Each choice is carried over to the other place, so the later one wins.

const appLocaleFor = (choice: LanguageChoice): string =>
  choice === 'system' ? '' : (rowOf(choice).androidTag ?? choice);

const choiceFor = (appLocale: string): LanguageChoice =>
  appLocale === '' ? 'system' : localeOf('system', appLocale).language;

/** The choice holds in the app even if Android does not take it. */
export function chooseLanguage(language: LanguageChoice): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { storage } }) => {
    await dispatch(saveSettings({ language }));
    await storage.setAppLocale(appLocaleFor(language)).catch(() => {});
    const locales = await storage.readLocales().catch(() => null);
    if (locales) await dispatch(saveSettings({ appLocale: locales.app }));
  };
}

/** Takes over a choice that was made in Android's settings since the app last looked. Never rejects. */
export function followAndroidLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { language, appLocale } = selectSettings(getState());
    const locales = await storage.readLocales().catch(() => null);
    if (!locales) return;
    dispatch(deviceRead({ systemLocale: locales.system }));
    const now = selectSettings(getState());
    const isOvertaken = now.language !== language || now.appLocale !== appLocale;
    if (isOvertaken) return;
    // An earlier release told Android nothing of its choice, and that choice is what the owner has been seeing.
    if (appLocale === null && language !== 'system') await dispatch(chooseLanguage(language));
    else if (locales.app !== (appLocale ?? ''))
      await dispatch(saveSettings({ language: choiceFor(locales.app), appLocale: locales.app }));
  };
}
