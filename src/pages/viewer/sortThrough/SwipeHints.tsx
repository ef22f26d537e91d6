import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useIsRightToLeft } from '../../../components/theme/Direction';
import { radius, space, useAppTheme } from '../../../components/theme/theme';
import { Text } from '../../../components/theme/Typography';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { SWIPE_DP } from '../Stage';

/** Says what a swipe will do while the finger is still down. */
export function SwipeHints({ dragX }: { dragX: Animated.Value }): ReactElement[] {
  const t = useTranslate();
  const { tints } = useAppTheme();
  const towardsEnd = useIsRightToLeft() ? -1 : 1;
  const hints = [
    { label: t('sortThrough.discard'), tint: tints.error, side: styles.end, sign: -towardsEnd },
    { label: t('keepList.keep'), tint: tints.primary, side: styles.start, sign: towardsEnd },
  ];
  return hints.map(({ label, tint, side, sign }) => {
    const opacity = dragX.interpolate({
      inputRange: sign < 0 ? [-SWIPE_DP, -SWIPE_DP / 2] : [SWIPE_DP / 2, SWIPE_DP],
      outputRange: sign < 0 ? [1, 0] : [0, 1],
      extrapolate: 'clamp',
    });
    return (
      <Animated.View
        key={sign}
        aria-hidden
        style={[styles.hint, side, { opacity, backgroundColor: tint.ground }]}
      >
        <Text variant="titleLarge" style={{ color: tint.ink }}>
          {label}
        </Text>
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  start: { start: space.lg },
  end: { end: space.lg },
});
