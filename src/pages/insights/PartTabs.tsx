import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { space, TOUCH_TARGET, useAppTheme } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';
import { useGuidance } from '../../hooks/apps/useApps';
import { useTranslate } from '../../hooks/language/useTranslate';

const INSIGHT_PARTS = ['apps', 'device'] as const;
export type InsightPart = (typeof INSIGHT_PARTS)[number];

interface Props {
  part: InsightPart;
  onChange(part: InsightPart): void;
}

export function PartTabs({ part, onChange }: Props): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const count = useGuidance().advice.length;
  return (
    <View role="tablist" style={styles.bar}>
      {INSIGHT_PARTS.map(each => {
        const isOn = each === part;
        const label =
          each === 'device' && count > 0
            ? t('insights.deviceWithTips', { count })
            : t(`insights.${each}`);
        return (
          <Touch
            key={each}
            role="tab"
            label={label}
            aria-selected={isOn}
            onPress={() => onChange(each)}
            style={[styles.tab, { borderColor: isOn ? colors.primary : colors.outlineVariant }]}
          >
            <Line
              variant="titleSmall"
              style={[
                layout.centredText,
                { color: isOn ? colors.primary : colors.onSurfaceVariant },
              ]}
            >
              {label}
            </Line>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginBottom: space.sm },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
