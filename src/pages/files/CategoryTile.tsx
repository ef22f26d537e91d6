import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Look } from '../../components/theme/categoryLooks';
import { IconBadge } from '../../components/theme/IconBadge';
import { layout } from '../../components/theme/layout';
import { radius, space, useAppTheme } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';

interface Props extends Look {
  title: string;
  lines: string[];
  onPress(): void;
}

export function CategoryTile({ icon, tone, title, lines, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touch
      role="button"
      label={[title, ...lines].join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconBadge icon={icon} tone={tone} size={36} />
      <View style={layout.fill}>
        <Line variant="titleSmall">{title}</Line>
        {lines.map(line => (
          <Line key={line} isNote>
            {line}
          </Line>
        ))}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
