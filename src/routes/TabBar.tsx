import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../components/theme/Icon';
import { TABS } from '../components/screen/tabs';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../components/theme/theme';
import { Text } from '../components/theme/Typography';
import { useTranslate } from '../hooks/language/useTranslate';

/** Material 3's navigation bar, with labels that grow with the system's font size as far as they fit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(({ name, title, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const ink = isActive ? colors.onSecondaryContainer : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-label={t(title)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.target}
          >
            <View style={styles.tab}>
              <View
                style={[styles.pill, isActive && { backgroundColor: colors.secondaryContainer }]}
              >
                <Icon name={icon} color={ink} />
              </View>
              <Text
                variant="labelMedium"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ color: ink }}
              >
                {t(title)}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  // A long label takes room from the short ones.
  target: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: TOUCH_TARGET },
  tab: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 1 },
  pill: {
    width: TOUCH_TARGET + space.xs,
    paddingVertical: space.xs,
    alignItems: 'center',
    borderRadius: radius.md,
  },
});
