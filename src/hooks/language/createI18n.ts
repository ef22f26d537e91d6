import { createInstance, type i18n } from 'i18next';
import en from '../../../locales/en.json';
import es from '../../../locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'es';

/** For a locale such as "es-MX" or "es_419". */
export function languageOf(locale: string): Language {
  return /^es(?![a-z])/i.test(locale) ? 'es' : 'en';
}

/**
 * In the locale files a plural has no suffix, and only the singular has one (`_one`). That also serves
 * the form that Spanish has for millions, and Hermes, which lacks `Intl.PluralRules`.
 */
export function createI18n(language: Language, texts: Record<Language, object> = { en, es }): i18n {
  const instance = createInstance({
    lng: language,
    resources: { [language]: { translation: texts[language] } },
    initAsync: false,
    // React shows strings as text, and file names must appear as they are.
    interpolation: { escapeValue: false },
  });
  instance.init();
  return instance;
}
