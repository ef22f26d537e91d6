import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { categoryLooks } from '../../components/categoryLooks';
import { IconBadge } from '../../components/IconBadge';
import { useAppTheme } from '../../components/theme';
import { isMedia } from '../../hooks/fileIndex/rules/kinds';
import { isText } from '../../hooks/fileIndex/rules/mimeTypes';
import { NoPreview, type PreviewProps } from './NoPreview';
import { Player } from './Player';
import { TextPreview } from './TextPreview';

/** One file's content, or why it cannot be shown. Mount it anew for each. */
export function Preview(props: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [status, setStatus] = useState<'loading' | 'shown' | 'failed'>('loading');
  const { file, text } = props;
  const { uri } = text;
  if (text.isFlagged) return <NoPreview {...props} cause={t('safety.flagged')} />;
  if (isText(file)) return <TextPreview {...props} />;
  if (!isMedia(file.kind))
    return (
      <NoPreview
        {...props}
        cause={t(file.kind === 'installer' ? 'viewer.installer' : 'viewer.noPreview')}
      />
    );
  if (uri === null) return <NoPreview {...props} cause={t('viewer.badName')} />;
  if (status === 'failed') return <NoPreview {...props} cause={t('viewer.undecodable')} />;
  const events = { onLoad: () => setStatus('shown'), onError: () => setStatus('failed') };
  return (
    <View style={styles.stage}>
      {status === 'loading' && (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.reading')} />
      )}
      {file.kind === 'image' ? (
        <Image
          aria-label={text.name}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          {...events}
        />
      ) : (
        <Player uri={uri} {...events} />
      )}
      {file.kind === 'audio' && status === 'shown' && (
        <View style={styles.cover}>
          <IconBadge {...categoryLooks.audio} size={96} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute', top: '10%', pointerEvents: 'none' },
});
