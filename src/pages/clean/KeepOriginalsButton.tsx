import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useHoldTaps } from '../../components/TapGuard';
import { rowCountsOf } from '../../hooks/clean/rules/bulkRules';
import type { Category } from '../../hooks/clean/rules/categories';
import { hasSafeCopyWithOriginals } from '../../hooks/clean/rules/offer';
import { useCleanActions } from '../../hooks/clean/useCleanActions';
import { useScan } from '../../hooks/clean/useScan';

interface Props {
  /** Those of its page. It ticks no others. */
  categories: readonly Category[];
}

/** Shows while Newest puts originals on offer, which blocks Select all. */
export function KeepOriginalsButton({ categories }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { keepOriginals } = useCleanActions();
  const holdTaps = useHoldTaps();
  const { results } = useScan();
  const offer = useMemo(() => {
    if (results?.choices.rule !== 'newest') return null;
    const groups = categories.flatMap(category => results.sections[category]);
    const { count } = rowCountsOf(groups).originals;
    return count > 0 && { count, selects: hasSafeCopyWithOriginals(results, categories) };
  }, [results, categories]);
  if (!offer) return null;
  return (
    <Button
      kind="tonal"
      icon="shield-check-outline"
      label={t(offer.selects ? 'select.keepOriginals' : 'select.keepOriginalsOnly', {
        count: offer.count,
      })}
      onPress={() => {
        holdTaps();
        keepOriginals(categories);
      }}
    />
  );
}
