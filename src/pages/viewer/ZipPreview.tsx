import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { Loading } from '../../components/status/Loading';
import { LongList } from '../../components/screen/LongList';
import { space } from '../../components/theme/theme';
import { Line, Note } from '../../components/theme/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useZipEntries } from '../../hooks/viewer/useContent';
import { NoPreview, type PreviewProps } from './NoPreview';

export function ZipPreview(props: PreviewProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const zip = useZipEntries(props.file);
  if (zip === 'loading') return <Loading label={t('common.reading')} />;
  if (zip === 'unreadable') return <NoPreview {...props} cause={t('viewer.unreadable')} />;
  if (zip.status !== 'read') return <NoPreview {...props} cause={t(`viewer.zip.${zip.status}`)} />;
  const { first, count, bytes } = zip.found;
  const header = (
    <View style={styles.entry}>
      <Note>{t('viewer.zip.holds', { total: format.tally({ count, bytes }) })}</Note>
      {first.length < count && <Note>{t('viewer.zip.cut', { limit: first.length })}</Note>}
    </View>
  );
  return (
    <LongList
      entries={first}
      header={header}
      render={({ name, sizeBytes }) => (
        <View accessible style={[layout.row, styles.entry]}>
          <Line variant="bodyMedium" style={layout.fill}>
            {format.name(name)}
          </Line>
          <Line isNote>{format.size(sizeBytes)}</Line>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
