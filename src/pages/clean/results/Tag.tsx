import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { radius, space, useAppTheme, type Tone } from '../../../components/theme';
import { Line } from '../../../components/Typography';

interface Props {
  tone: Tone;
  icon: IconName;
  text: string;
}

export function Tag({ tone, icon, text }: Props): ReactElement {
  const { ground, ink } = useAppTheme().tints[tone];
  return (
    <View style={[styles.tag, { backgroundColor: ground }]}>
      <Icon name={icon} size={16} color={ink} />
      <Line variant="labelMedium" style={[layout.shrink, { color: ink }]}>
        {text}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});
