import { createInstance } from 'i18next';
import en from '../../locales/desktop/en.json';
import es from '../../locales/desktop/es.json';
import { languageOf } from '../../src/hooks/language/createI18n';

const i18n = createInstance({
  lng: languageOf(navigator.language),
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.init();

/** The words of the simulated system. Like Android's own, they follow the system's language, not the app's. */
export const text = i18n.t as (key: keyof typeof en, values?: object) => string;
