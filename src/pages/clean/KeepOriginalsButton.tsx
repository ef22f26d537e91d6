import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useHoldTaps } from '../../components/TapGuard';
import type { Tally } from '../../hooks/fileIndex/rules/Tally';
import { useReview } from '../../hooks/junk/useReview';

/** Shows only while originals are on offer, which blocks Select all. */
export function KeepOriginalsButton({ originals }: { originals: Tally }): ReactElement | null {
  const { t } = useTranslation();
  const { keepOriginals } = useReview();
  const holdTaps = useHoldTaps();
  if (originals.count === 0) return null;
  return (
    <Button
      kind="tonal"
      icon="shield-check-outline"
      label={t('select.keepOriginals', { count: originals.count })}
      onPress={() => {
        holdTaps();
        keepOriginals();
      }}
    />
  );
}
