import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listed } from '../../hooks/fileIndex/useIndex';
import { useTranslate } from '../../hooks/language/useTranslate';
import { layout } from '../theme/layout';
import { Notice } from './Notice';
import { space } from '../theme/theme';

/** Above a list: what it cannot show. */
export function ListingNotices({ isLimited, failureCause }: Listed): ReactElement | null {
  const t = useTranslate();
  if (!isLimited && failureCause === null) return null;
  return (
    <View style={[layout.gutter, layout.tightStack, styles.notices]}>
      {failureCause !== null && (
        <Notice tone="error" title={t('files.refreshFailed')} text={failureCause} />
      )}
      {isLimited && <Notice isCompact text={t('files.limited')} />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: space.xs } });
