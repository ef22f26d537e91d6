// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { rowOf, type Language, type Texts } from '../settings/rules/languages';
import type { Locale } from './localeOf';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

/** In the locale files, a plural's form for 100 has no suffix. It also serves the forms that some languages have for millions. */
export function createI18n(
  { language, tag }: Locale,
  load: (language: Language) => object = each => rowOf(each).load(),
): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: load('en') }, [language]: { translation: load(language) } },
    initAsync: false,
    // React shows strings as text, and file names must appear as they are.
    interpolation: { escapeValue: false },
  });
  instance.init();
  // i18next's own formatter keeps one of these for each value, and on Android each is a Java object.
  const numbers = new Intl.NumberFormat(tag);
  instance.services.formatter?.add('number', (value: number) => numbers.format(value));
  return instance;
}
