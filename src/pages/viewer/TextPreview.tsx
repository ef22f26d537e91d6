import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../components/layout';
import { Loading } from '../../components/Loading';
import { LongList } from '../../components/LongList';
import { space } from '../../components/theme';
import { Note } from '../../components/Typography';
import { useText } from '../../hooks/viewer/useText';
import { NoPreview, type PreviewProps } from './NoPreview';

export function TextPreview(props: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const state = useText(props.file);
  const entries = useCallback(() => (state.status === 'read' ? state.paragraphs : []), [state]);
  if (state.status === 'loading') return <Loading label={t('common.reading')} />;
  if (state.status !== 'read') return <NoPreview {...props} cause={t(`viewer.${state.status}`)} />;
  const remark = state.isCut
    ? t('viewer.cut')
    : state.paragraphs.length === 0
      ? t('viewer.emptyText')
      : null;
  return (
    <LongList
      entries={entries}
      header={remark === null ? undefined : <Note style={styles.remark}>{remark}</Note>}
      firstCount={3}
      render={text => (
        <Text variant="bodyMedium" style={[layout.gutter, styles.text]}>
          {text || ' '}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: 'monospace' },
  remark: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
