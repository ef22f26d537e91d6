import { useTranslation } from 'react-i18next';
import { useFormat } from '../language/useFormat';
import type { Part } from '../operations/rules/Plan';

/** The name of a suggestion, or of one forgotten folder. */
export function useSuggestionTitle(): (suggestion: Pick<Part, 'id' | 'subject'>) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ id, subject }) => {
    const name = format.name(subject ?? '');
    return id === 'forgottenFolders' && subject !== null
      ? name
      : t(`suggestion.${id}.title`, { app: name, defaultValue: id });
  };
}
