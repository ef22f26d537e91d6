import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../components/theme/layout';
import { Loading } from '../../components/status/Loading';
import { LongList } from '../../components/screen/LongList';
import { space } from '../../components/theme/theme';
import { Note, Text } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useText } from '../../hooks/viewer/useContent';
import { NoPreview, type PreviewProps } from './NoPreview';

export function TextPreview(props: PreviewProps): ReactElement {
  const t = useTranslate();
  const shown = useText(props.file);
  if (shown === 'loading') return <Loading label={t('common.reading')} />;
  if (shown === 'unreadable') return <NoPreview {...props} cause={t('viewer.unreadable')} />;
  if (!shown) return <NoPreview {...props} cause={t('viewer.noPreview')} />;
  const remark = compact([
    shown.hasGaps && t('viewer.textGaps'),
    shown.isCut && t('viewer.cut'),
    shown.paragraphs.length === 0 && t('viewer.emptyText'),
  ]).join(' ');
  return (
    <LongList
      entries={shown.paragraphs}
      header={remark === '' ? undefined : <Note style={styles.remark}>{remark}</Note>}
      render={text => (
        <Text testID="paragraph" style={[layout.gutter, styles.text]}>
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
