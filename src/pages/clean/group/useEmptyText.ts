import { useTranslation } from 'react-i18next';
import { useScan } from '../../../hooks/clean/useScan';

/** For a group's page without rows. While Clean catches up, some may be about to come. */
export function useEmptyText(): string {
  const { t } = useTranslation();
  const { phase, results } = useScan();
  if (phase === 'running') return t('results.catchingUp');
  return t(results ? 'results.noneLeft' : 'clean.failed.title');
}
