import type en from '../../locales/desktop/en.json';
import { createTranslate } from '../../src/hooks/language/createTranslate';
import { localeOf } from '../../src/hooks/language/localeOf';

const files = import.meta.glob<object>('../../locales/desktop/*.json', {
  eager: true,
  import: 'default',
});

const locale = localeOf('system', navigator.language);
const textsIn = (language: string): object => files[`../../locales/desktop/${language}.json`] ?? {};
const t = createTranslate(locale, textsIn(locale.language), textsIn('en'));

/** The words of the simulated system. Like Android's own, they follow the system's language, not the app's. */
export const text = t as (key: keyof typeof en, values?: object) => string;
