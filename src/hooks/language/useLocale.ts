import { useMemo } from 'react';
import type { AppThunk } from '../app/RootState';
import { useAfterEachRefresh } from '../device/useDevice';
import { rowOf } from '../settings/rules/languages';
import { selectSettings } from '../settings/settingsSlice';
import { useAppSelector, useServices } from '../store/useStore';
import { localeOf, type Locale } from './localeOf';

/** The owner's choice, or else the system's, which is also where Android's list of languages for each app shows. */
export function useChosenLocale(): Locale {
  const { systemLocale } = useServices();
  const choice = useAppSelector(state => selectSettings(state).language);
  // The device is read on each return to the foreground, when the system's language may be new too.
  useAfterEachRefresh();
  const { language, tag } = localeOf(choice, systemLocale());
  return useMemo(() => ({ language, tag }), [language, tag]);
}

/** The word that a restored file gets if its name is taken. */
export function restoredWord(): AppThunk<string> {
  return (_, getState, { services }) => {
    const { language } = localeOf(selectSettings(getState()).language, services.systemLocale());
    return rowOf(language).load().operation?.restoredMark ?? 'restored';
  };
}
