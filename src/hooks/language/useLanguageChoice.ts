import type { LanguageChoice } from '../settings/rules/languages';
import { selectSettings } from '../settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { chooseLanguage } from './languageActions';

export function useLanguageChoice(): {
  chosen: LanguageChoice;
  choose(language: LanguageChoice): void;
} {
  const dispatch = useAppDispatch();
  return {
    chosen: useAppSelector(state => selectSettings(state).language),
    choose: language => dispatch(chooseLanguage(language)),
  };
}
