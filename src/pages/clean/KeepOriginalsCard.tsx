import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { useHoldTaps } from '../../components/TapGuard';
import type { Category } from '../../hooks/clean/rules/categories';
import { gainOfOriginals } from '../../hooks/clean/rules/duplicates/gainOfOriginals';
import { useCleanActions } from '../../hooks/clean/useCleanActions';
import { useScan } from '../../hooks/clean/useScan';
import { useFormat } from '../../hooks/language/useFormat';

interface Props {
  /** Those of its page. It ticks no others. */
  categories: readonly Category[];
}

/** Shows while keeping the newest copies holds back some that could go, and says how much. */
export function KeepOriginalsCard({ categories }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { keepOriginals } = useCleanActions();
  const holdTaps = useHoldTaps();
  const { results } = useScan();
  const gain = useMemo(
    () => results && gainOfOriginals(results, categories),
    [results, categories],
  );
  if (!gain) return null;
  const { safeBytes, bytes } = gain;
  const lines = [
    ...(safeBytes > 0 ? [t('keepOriginals.safe', { size: format.size(safeBytes) })] : []),
    ...(bytes > safeBytes
      ? [t('keepOriginals.copies', { size: format.size(bytes - safeBytes) })]
      : []),
  ];
  return (
    <Card>
      <InfoRow
        icon="shield-check-outline"
        title={t('keepOriginals.title')}
        body={lines.join(' ')}
      />
      <Button
        kind="tonal"
        label={t('keepOriginals.action')}
        onPress={() => {
          holdTaps();
          keepOriginals(categories);
        }}
      />
    </Card>
  );
}
