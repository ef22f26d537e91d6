import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { useHoldTaps } from '../../components/TapGuard';
import { isSafe } from '../../hooks/clean/rules/bulkRules';
import {
  gainOfOriginals,
  type CopyScope,
} from '../../hooks/clean/rules/duplicates/gainOfOriginals';
import { useCleanActions } from '../../hooks/clean/useCleanActions';
import { useScan } from '../../hooks/clean/useScan';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

/** Shows while keeping the newest copies holds back some that could go, and says how much. */
export function KeepOriginalsCard({ categories, isInternalOnly }: CopyScope): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const { keepOriginals } = useCleanActions();
  const holdTaps = useHoldTaps();
  const { results } = useScan();
  const gain = useMemo(
    () => results && gainOfOriginals(results, { categories, isInternalOnly }),
    [results, categories, isInternalOnly],
  );
  if (!gain) return null;
  const { safeBytes, extraBytes, copies } = gain;
  const lines = [
    ...(safeBytes > 0 ? [t('keepOriginals.safe', { size: format.size(safeBytes) })] : []),
    ...(extraBytes > 0 ? [t('keepOriginals.copies', { size: format.size(extraBytes) })] : []),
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
        label={t(copies.some(isSafe) ? 'keepOriginals.selectSafe' : 'keepOriginals.selectExtra')}
        onPress={() => {
          holdTaps();
          keepOriginals(copies);
        }}
      />
    </Card>
  );
}
