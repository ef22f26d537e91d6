import { useTranslation } from 'react-i18next';
import { visibleName } from '../fileIndex/rules/names';
import type { Part } from '../operations/rules/Plan';

/** The name of a suggestion, or of one forgotten folder. */
export function useSuggestionTitle(): (suggestion: Pick<Part, 'id' | 'subject'>) => string {
  const { t } = useTranslation();
  return ({ id, subject }) => {
    const name = visibleName(subject ?? '');
    return id === 'forgottenFolders' && subject !== null
      ? name
      : t(`suggestion.${id}.title`, { app: name, defaultValue: id });
  };
}
