import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { RiskLevel } from '../../hooks/safety/rules/Finding';
import type { Look } from '../theme/categoryLooks';
import { Icon } from '../theme/Icon';
import { layout } from '../theme/layout';
import { radius, space, useAppTheme } from '../theme/theme';
import { Line } from '../theme/Typography';

/** The shapes differ too, so that the level does not rest on colour. */
const riskLooks: Record<RiskLevel, Look> = {
  high: { icon: 'alert-octagon', tone: 'error' },
  medium: { icon: 'alert', tone: 'caution' },
  low: { icon: 'information-outline', tone: 'neutral' },
};

export function RiskBadge({ level }: { level: RiskLevel }): ReactElement {
  const t = useTranslate();
  const { icon, tone } = riskLooks[level];
  const { ground, ink } = useAppTheme().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      <Icon name={icon} size={16} color={ink} />
      <Line variant="labelLarge" style={[layout.shrink, { color: ink }]}>
        {t(`safety.risk.${level}`)}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
});
