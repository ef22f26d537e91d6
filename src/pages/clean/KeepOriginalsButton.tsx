import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useHoldTaps } from '../../components/TapGuard';
import { hasSafeCopyWithOriginals } from '../../hooks/junk/rules/amendResults';
import { makeupOf } from '../../hooks/junk/rules/bulkRules';
import type { Category } from '../../hooks/junk/rules/JunkItem';
import { useReview } from '../../hooks/junk/useReview';
import { useScan } from '../../hooks/junk/useScan';

interface Props {
  /** Those of its page. It ticks no others. */
  categories: readonly Category[];
}

/** Shows while Newest puts originals on offer, which blocks Select all. */
export function KeepOriginalsButton({ categories }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { keepOriginals } = useReview();
  const holdTaps = useHoldTaps();
  const { results } = useScan();
  const offer = useMemo(() => {
    if (results?.copyFacts.rule !== 'newest') return null;
    const groups = categories.flatMap(category => results.findings[category]);
    const { count } = makeupOf(groups).originals;
    return count > 0 && { count, selects: hasSafeCopyWithOriginals(groups, results.copyFacts) };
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
