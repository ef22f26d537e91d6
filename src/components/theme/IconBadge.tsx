import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { radius, useAppTheme, type Tone } from './theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 40 }: Props): ReactElement {
  const { ground, ink } = useAppTheme().tints[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
