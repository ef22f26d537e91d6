import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';

/** The result says what stays or is lost with a card. For a part it says only what its card has not, which may be nothing. */
export function useLoss(): (suggestion: Suggestion) => string {
  const t = useTranslate();
  const format = useFormat();
  return ({ id, isPart, standsApart, keptIn, parts }) => {
    if (!isPart) return t(`suggestion.${id}.loss`);
    if (standsApart) return t('suggestion.apart.loss');
    if (keptIn) return t('suggestion.keptIn', { folder: format.heading(keptIn) });
    const count = parts.find(part => part.standsApart)?.files.length;
    return count ? t('suggestion.apart.leftOut', { count }) : '';
  };
}
