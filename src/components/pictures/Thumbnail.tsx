import { memo, useDeferredValue, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Presented } from '../../hooks/presenting/usePresenter';
import { categoryLooks } from '../theme/categoryLooks';
import { Icon, type IconName } from '../theme/Icon';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../theme/theme';

interface Props {
  file: Pick<Presented, 'kind' | 'thumbnailUri'> & { icon?: IconName };
  style?: StyleProp<ViewStyle>;
}

function Picture({
  file: { kind, thumbnailUri, icon = categoryLooks[kind].icon },
  style = styles.small,
}: Props): ReactElement {
  const { tone } = categoryLooks[kind];
  const { ground, ink } = useAppTheme().tints[tone];
  // The words of a list are drawn first, and its pictures directly after.
  const isDue = useDeferredValue(thumbnailUri, null) === thumbnailUri;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: ground }, style]}>
      <Icon name={icon} color={ink} />
      {thumbnailUri && isDue && (
        // The key keeps a reused row from showing the previous file's picture.
        <Image
          key={thumbnailUri}
          source={{ uri: thumbnailUri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnailUri && kind === 'video' && (
        <View style={[styles.badge, { backgroundColor: ground }]}>
          <Icon name="play" size={16} color={ink} />
        </View>
      )}
    </View>
  );
}

/** A file's picture. Its kind's icon shows through until that loads, and stays if it cannot. */
export const Thumbnail = memo(Picture);

const styles = StyleSheet.create({
  // A touch that began on a picture would end when the picture is replaced.
  frame: {
    pointerEvents: 'none',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.sm },
  badge: { position: 'absolute', start: space.xs, top: space.xs, borderRadius: radius.pill },
});
