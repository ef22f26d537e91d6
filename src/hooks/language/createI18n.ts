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

/** The app's language in the system's region, which decides how numbers and dates are written. */
export function localeFor(language: Language, systemLocale: string): string {
  const region = /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2}|\d{3})(?![a-z\d])/i.exec(systemLocale)?.[1];
  return region ? `${language}-${region.toUpperCase()}` : language;
}

/**
 * In the locale files a plural has no suffix, and only the singular has one (`_one`). That also serves
 * the form that Spanish has for millions, and Hermes, which lacks `Intl.PluralRules`.
 */
export function createI18n(locale: string, texts: Record<Language, object> = { en, es }): i18n {
  const language = languageOf(locale);
  const instance = createInstance({
    lng: locale,
    resources: { [language]: { translation: texts[language] } },
    initAsync: false,
    // React shows strings as text, and file names must appear as they are.
    interpolation: { escapeValue: false },
  });
  instance.init();
  // i18next's own formatter keeps one of these for each value, and on Android each is a Java object.
  const numbers = new Intl.NumberFormat(locale);
  instance.services.formatter?.add('number', (value: number) => numbers.format(value));
  return instance;
}
