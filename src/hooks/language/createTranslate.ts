import './pluralPolyfill';
import { createInstance, type TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import en from '../../../locales/en.json';
import type { Locale } from './localeOf';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** In the locale files, a plural's form for 100 has no suffix. It also serves the forms that some languages have for millions. */
export function createTranslate(
  { language, tag }: Locale,
  texts: object = en,
  english: object = en,
): TFunction {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: english }, [language]: { translation: texts } },
    initAsync: false,
    // React shows strings as text, and file names must appear as they are.
    interpolation: { escapeValue: false },
  });
  instance.init();
  // i18next's own formatter keeps one of these for each value, and on Android each is a Java object.
  const numbers = new Intl.NumberFormat(tag);
  instance.services.formatter?.add('number', (value: number) => numbers.format(value));
  const translate = instance.t as (key: string, values?: object) => string;
  // Most texts have no values, and every row of a list asks for the same ones.
  const plain = memoize(translate);
  return ((key: string, values?: object) =>
    values ? translate(key, values) : plain(key)) as TFunction;
}
