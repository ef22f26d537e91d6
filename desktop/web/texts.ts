import en from '../../locales/desktop/en.json';
import es from '../../locales/desktop/es.json';
import { createI18n, languageOf, localeFor } from '../../src/hooks/language/createI18n';

const i18n = createI18n(localeFor(languageOf(navigator.language), navigator.language), { en, es });

/** The words of the simulated system. Like Android's own, they follow the system's language, not the app's. */
export const text = i18n.t as (key: keyof typeof en, values?: object) => string;
