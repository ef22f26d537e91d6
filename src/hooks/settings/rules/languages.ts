import type en from '../../../../locales/en.json';

export type Texts = typeof en;

interface LanguageRow {
  /** In that language. */
  name: string;
  /** Only the language that is in use is ever loaded. */
  load(): Partial<Texts>;
  isRightToLeft?: boolean;
}

/** Every language of the app, by its code. */
export const LANGUAGES = {
  en: { name: 'English', load: () => require('../../../../locales/en.json') },
  es: { name: 'Español', load: () => require('../../../../locales/es.json') },
  pt: { name: 'Português (Brasil)', load: () => require('../../../../locales/pt.json') },
  fr: { name: 'Français', load: () => require('../../../../locales/fr.json') },
  de: { name: 'Deutsch', load: () => require('../../../../locales/de.json') },
  it: { name: 'Italiano', load: () => require('../../../../locales/it.json') },
  pl: { name: 'Polski', load: () => require('../../../../locales/pl.json') },
  ru: { name: 'Русский', load: () => require('../../../../locales/ru.json') },
  tr: { name: 'Türkçe', load: () => require('../../../../locales/tr.json') },
  ar: { name: 'العربية', load: () => require('../../../../locales/ar.json'), isRightToLeft: true },
  hi: { name: 'हिन्दी', load: () => require('../../../../locales/hi.json') },
  id: { name: 'Bahasa Indonesia', load: () => require('../../../../locales/id.json') },
  vi: { name: 'Tiếng Việt', load: () => require('../../../../locales/vi.json') },
  ja: { name: '日本語', load: () => require('../../../../locales/ja.json') },
  ko: { name: '한국어', load: () => require('../../../../locales/ko.json') },
  zh: { name: '简体中文', load: () => require('../../../../locales/zh.json') },
} satisfies Record<string, LanguageRow>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGE_CODES] as const;

export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export const rowOf = (language: Language): LanguageRow => LANGUAGES[language];
