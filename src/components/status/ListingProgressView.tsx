import type { ReactElement } from 'react';
import type { ListingProgress } from '../../hooks/fileIndex/indexSlice';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { layout } from '../theme/layout';
import { Note, Text } from '../theme/Typography';

export function ListingProgressView({
  progress,
  format,
}: {
  progress: ListingProgress;
  format: Format;
}): ReactElement {
  const t = useTranslate();
  return (
    <>
      <Text variant="titleMedium">{t('clean.filesChecked', { count: progress.filesChecked })}</Text>
      <Note numberOfLines={1} ellipsizeMode="middle" style={layout.centredText}>
        {progress.folder ? format.folder(progress.folder) : ' '}
      </Note>
    </>
  );
}
