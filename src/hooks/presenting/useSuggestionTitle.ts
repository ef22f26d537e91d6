import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import type { Part } from '../operations/rules/Plan';

/** The name of a suggestion, or of one forgotten folder. */
export function useSuggestionTitle(): (suggestion: Pick<Part, 'id' | 'subject'>) => string {
  const t = useTranslate();
  const format = useFormat();
  return ({ id, subject }) => {
    const name = format.name(subject ?? '');
    return id === 'forgottenFolders' && subject !== null
      ? name
      : t(`suggestion.${id}.title`, { app: name, defaultValue: id });
  };
}
