import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Working } from '../../components/Working';
import { useListingProgress, useLockHolder } from '../../hooks/fileIndex/useIndex';
import { useRunningScan } from '../../hooks/junk/useScan';
import { useFormat } from '../../hooks/language/useFormat';

export function Scanning(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const scan = useRunningScan();
  const progress = useListingProgress();
  const holder = useLockHolder();
  if (!scan) return null;
  const { compared } = scan;
  return (
    <Working
      label={t(`clean.progress.${compared === null ? 'listing' : 'comparing'}`)}
      waitsFor={holder === 'scan' ? null : holder}
      listing={progress}
      progress={
        compared === null
          ? null
          : { fraction: compared, text: t('common.percent', { value: Math.floor(compared * 100) }) }
      }
      format={format}
      isCancelling={scan.isCancelling}
      onCancel={scan.cancel}
    />
  );
}
