import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../components/Icon';
import { layout } from '../components/layout';
import { TABS } from '../components/tabs';
import { radius, space, useAppTheme } from '../components/theme';

/** Material 3's navigation bar, with labels that grow with the system's font size as far as they fit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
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
            style={layout.fill}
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
                style={[{ color: ink }, isActive && styles.active]}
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
  tab: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 1 },
  pill: { width: 56, paddingVertical: space.xs, alignItems: 'center', borderRadius: radius.md },
  active: { fontWeight: '700' },
});
