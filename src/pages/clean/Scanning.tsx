import type { ReactElement } from 'react';
import { Working } from '../../components/status/Working';
import { useListingProgress } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useJobUnderWay } from '../../hooks/work/useJob';

export function Scanning(): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const job = useJobUnderWay('scan');
  const listing = useListingProgress();
  return job && <Working {...{ job, listing, format }} firstLabel={t('clean.scanning')} />;
}
