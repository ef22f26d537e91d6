import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import type { AppThunk } from '../app/RootState';
import { useAfterEachRefresh } from '../device/useDevice';
import { rowOf } from '../settings/rules/languages';
import { selectSettings } from '../settings/settingsSlice';
import { useAppSelector, useServices } from '../store/useStore';
import { createTranslate } from './createTranslate';
import { ENGLISH, localeOf, type Locale } from './localeOf';
import { createFormat, type Format } from './useFormat';

export interface Wording {
  locale: Locale;
  t: TFunction;
  format: Format;
}

const wordingOf = (locale: Locale, t: TFunction): Wording => ({
  locale,
  t,
  format: createFormat(t, locale),
});

/** In English if the language cannot be loaded. */
const loadWording = (locale: Locale): Promise<Wording> =>
  rowOf(locale.language)
    .load()
    .then(
      texts => wordingOf(locale, createTranslate(locale, texts.default)),
      () => wordingOf(ENGLISH, createTranslate(ENGLISH)),
    );

/**
 * In the owner's choice of language, or else the system's, which is also where Android's list of languages for each app shows.
 * Null until the first language has loaded.
 */
export function useWording(): Wording | null {
  const { systemLocale } = useServices();
  const choice = useAppSelector(state => selectSettings(state).language);
  // The device is read on each return to the foreground, when the system's language may be new too.
  useAfterEachRefresh();
  const { language, tag } = localeOf(choice, systemLocale());
  const [wording, setWording] = useState<Wording | null>(null);
  useEffect(() => {
    let isWanted = true;
    loadWording({ language, tag }).then(loaded => isWanted && setWording(loaded));
    return () => {
      isWanted = false;
    };
  }, [language, tag]);
  return wording;
}

/** The word that a restored file gets if its name is taken. */
export function restoredWord(): AppThunk<Promise<string>> {
  return async (_, getState, { services }) => {
    const locale = localeOf(selectSettings(getState()).language, services.systemLocale());
    return (await loadWording(locale)).t('operation.restoredMark');
  };
}
