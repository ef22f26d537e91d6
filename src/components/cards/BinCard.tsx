import type { ReactElement } from 'react';
import type { Fact } from '../../hooks/device/rules/Fact';
import type { Tally } from '../../hooks/fileIndex/rules/Tally';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { LinkCard } from './LinkCard';

interface Props {
  total: Fact<Tally>;
  format: Format;
  /** Otherwise it shows only while the bin holds anything. */
  alwaysShows?: boolean;
  onPress(): void;
}

export function BinCard({ total, format, alwaysShows, onPress }: Props): ReactElement | null {
  const t = useTranslate();
  if (!total?.count && !alwaysShows) return null;
  const body = total?.count
    ? t('bin.holds', { total: format.tally(total) })
    : t(total ? 'bin.empty' : 'files.unseen');
  return (
    <LinkCard
      icon="delete-restore"
      title={t('bin.title')}
      body={total === undefined ? undefined : body}
      onPress={onPress}
    />
  );
}
