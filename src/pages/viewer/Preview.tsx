import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { categoryLooks } from '../../components/theme/categoryLooks';
import { IconBadge } from '../../components/theme/IconBadge';
import { useAppTheme } from '../../components/theme/theme';
import { useTranslate } from '../../hooks/language/useTranslate';
import { previewOf } from '../../hooks/viewer/rules/previewOf';
import { NoPreview, type PreviewProps } from './NoPreview';
import { Picture } from './Picture';
import { Player } from './Player';
import { TextPreview } from './TextPreview';
import { ZipPreview } from './ZipPreview';

interface Props extends PreviewProps {
  isMuted: boolean;
  isZoomed: boolean;
}

/** One file's content, or why it cannot be shown. Mount it anew for each. */
export function Preview({ isMuted, isZoomed, ...props }: Props): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const [status, setStatus] = useState<'loading' | 'shown' | 'failed'>('loading');
  const { file, text } = props;
  const { uri } = text;
  if (text.isFlagged) return <NoPreview {...props} cause={t('safety.flagged')} />;
  const preview = previewOf(file);
  if (preview === 'text') return <TextPreview {...props} />;
  if (preview === 'zip') return <ZipPreview {...props} />;
  if (!preview)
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
        <Picture uri={uri} name={text.name} isZoomed={isZoomed} {...events} />
      ) : (
        <Player uri={uri} isMuted={isMuted} {...events} />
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
