import type en from '../../locales/desktop/en.json';
import { createI18n } from '../../src/hooks/language/createI18n';
import { localeOf } from '../../src/hooks/language/localeOf';

const files = import.meta.glob<object>('../../locales/desktop/*.json', {
  eager: true,
  import: 'default',
});

const i18n = createI18n(
  localeOf('system', navigator.language),
  language => files[`../../locales/desktop/${language}.json`] ?? {},
);

/** The words of the simulated system. Like Android's own, they follow the system's language, not the app's. */
export const text = i18n.t as (key: keyof typeof en, values?: object) => string;
