import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import type { AppThunk, RootState } from '../app/RootState';
import { useAfterEachRefresh } from '../device/useDevice';
import { rowOf } from '../settings/rules/languages';
import { selectSettings } from '../settings/settingsSlice';
import { useAppSelector, useServices } from '../store/useStore';
import { createTranslate } from './createTranslate';
import { ENGLISH, hasRegion, localeOf, type Locale } from './localeOf';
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

/** Gives the region, and the language if none is chosen. It is the system's, unless the owner picked a region for this app in Android's settings. */
function selectBaseLocale(state: RootState): string | undefined {
  const { language, appLocale } = selectSettings(state);
  const hasOwnRegion = language !== 'system' && appLocale !== null && hasRegion(appLocale);
  return hasOwnRegion && appLocale !== rowOf(language).androidTag
    ? appLocale
    : state.device.systemLocale;
}

/** In the owner's choice of language, or else the system's. Null until the first language has loaded. */
export function useWording(): Wording | null {
  const { systemLocale } = useServices();
  const choice = useAppSelector(state => selectSettings(state).language);
  const baseLocale = useAppSelector(selectBaseLocale);
  // The device is read on each return to the foreground, when the system's language may be new too.
  useAfterEachRefresh();
  const { language, tag } = localeOf(choice, baseLocale ?? systemLocale());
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
    const baseLocale = selectBaseLocale(getState()) ?? services.systemLocale();
    const locale = localeOf(selectSettings(getState()).language, baseLocale);
    return (await loadWording(locale)).t('operation.restoredMark');
  };
}
