import { LANGUAGE_CODES, type Language, type LanguageChoice } from '../settings/rules/languages';

export interface Locale {
  /** Of the text. */
  language: Language;
  /** Decides how numbers and dates are written. */
  tag: string;
}

export const ENGLISH: Locale = { language: 'en', tag: 'en' };

const LOCALE = /^([a-z]{2,3})(?:[-_]([a-z]{4}))?(?:[-_]([a-z]{2}|\d{3}))?(?![a-z\d])/i;

export const hasRegion = (locale: string): boolean => LOCALE.exec(locale)?.[3] !== undefined;

/** For a system's locale such as "es-MX" or "zh_Hant_TW". A language that the app lacks gets English text, and keeps its formats. */
export function localeOf(choice: LanguageChoice, systemLocale: string): Locale {
  const [, code = 'en', script, region] = LOCALE.exec(systemLocale) ?? [];
  // Older versions of Android call Indonesian "in".
  const spoken = code.toLowerCase().replace(/^in$/, 'id');
  const tagOf = (...parts: (string | undefined)[]): string =>
    [...parts, region?.toUpperCase()].filter(Boolean).join('-');
  if (choice !== 'system') return { language: choice, tag: tagOf(choice) };
  const isTraditional = spoken === 'zh' && /^(hant|tw|hk|mo)$/i.test(script ?? region ?? '');
  const known = LANGUAGE_CODES.find(each => each === spoken && !isTraditional);
  return { language: known ?? 'en', tag: tagOf(spoken, script) };
}
