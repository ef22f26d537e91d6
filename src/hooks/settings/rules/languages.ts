import en from '../../../../locales/en.json';

interface LanguageRow {
  /** In that language. */
  name: string;
  /** Only the language that is in use is ever loaded. */
  load(): Promise<{ default: object }>;
  isRightToLeft?: boolean;
  /** Its name in Android's list of the app's languages, where that is not its code. */
  androidTag?: string;
}

/** Every language of the app, by its code. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => ({ default: en }) },
  es: { name: 'Español', load: () => import('../../../../locales/es.json') },
  pt: {
    name: 'Português (Brasil)',
    load: () => import('../../../../locales/pt.json'),
    androidTag: 'pt-BR',
  },
  fr: { name: 'Français', load: () => import('../../../../locales/fr.json') },
  de: { name: 'Deutsch', load: () => import('../../../../locales/de.json') },
  it: { name: 'Italiano', load: () => import('../../../../locales/it.json') },
  pl: { name: 'Polski', load: () => import('../../../../locales/pl.json') },
  ru: { name: 'Русский', load: () => import('../../../../locales/ru.json') },
  tr: { name: 'Türkçe', load: () => import('../../../../locales/tr.json') },
  ar: { name: 'العربية', load: () => import('../../../../locales/ar.json'), isRightToLeft: true },
  hi: { name: 'हिन्दी', load: () => import('../../../../locales/hi.json') },
  id: { name: 'Bahasa Indonesia', load: () => import('../../../../locales/id.json') },
  vi: { name: 'Tiếng Việt', load: () => import('../../../../locales/vi.json') },
  ja: { name: '日本語', load: () => import('../../../../locales/ja.json') },
  ko: { name: '한국어', load: () => import('../../../../locales/ko.json') },
  zh: {
    name: '简体中文',
    load: () => import('../../../../locales/zh.json'),
    androidTag: 'zh-Hans',
  },
} satisfies Record<string, LanguageRow>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGE_CODES] as const;

export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export const rowOf = (language: Language): LanguageRow => LANGUAGES[language];
