import { useScan } from '../../../hooks/clean/useScan';
import { useTranslate } from '../../../hooks/language/useTranslate';

/** For a group's page without rows. While Clean catches up, some may be about to come. */
export function useEmptyText(): string {
  const t = useTranslate();
  const { phase, results } = useScan();
  if (phase === 'running') return t('results.catchingUp');
  return t(results ? 'results.noneLeft' : 'clean.failed.title');
}
