import type { i18n } from 'i18next';
import { useMemo } from 'react';
import { useAfterEachRefresh } from '../device/useDevice';
import { selectSettings } from '../settings/settingsSlice';
import { useAppSelector, useServices } from '../store/useStore';
import { createI18n, languageOf, localeFor } from './createI18n';

export function useI18n(): i18n {
  const { systemLocale } = useServices();
  const choice = useAppSelector(state => selectSettings(state).language);
  // The device is read on each return to the foreground, when the system's language may be new too.
  useAfterEachRefresh();
  const language = choice === 'system' ? languageOf(systemLocale()) : choice;
  const locale = localeFor(language, systemLocale());
  return useMemo(() => createI18n(locale), [locale]);
}
