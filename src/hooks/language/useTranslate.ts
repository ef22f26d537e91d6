import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

export const TranslateContext = createContext<TFunction | null>(null);

/** The function that gives the app's texts. It is new whenever the language is. */
export function useTranslate(): TFunction {
  const t = useContext(TranslateContext);
  if (!t) throw new Error('useTranslate needs a TranslateContext above it');
  return t;
}
