import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import type { Part } from '../operations/rules/Plan';

/** The name of a suggestion, or of a part of one. A part goes by its folder, unless its suggestion has words for it. */
export function useSuggestionTitle(): (suggestion: Omit<Part, 'files'>) => string {
  const t = useTranslate();
  const format = useFormat();
  return ({ id, subject, isPart, standsApart }) => {
    const name = format.name(subject ?? '');
    if (standsApart) return t('suggestion.apart.title', { name });
    return isPart
      ? t(`suggestion.${id}.part`, { name, defaultValue: '{{name}}' })
      : t(`suggestion.${id}.title`, { app: name, defaultValue: id });
  };
}
