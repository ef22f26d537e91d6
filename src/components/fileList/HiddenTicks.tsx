import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Button } from '../controls/Button';
import { layout } from '../theme/layout';
import { Live } from '../status/Live';
import { useHoldTaps } from '../controls/TapGuard';
import { space, useAppTheme } from '../theme/theme';
import { Note } from '../theme/Typography';

interface Props {
  count: number;
  onDrop(): void;
}

/** Directly above the selection bar: how many of the ticked files the page does not show. */
export function HiddenTicks({ count, onDrop }: Props): ReactElement | null {
  const t = useTranslate();
  const { ground, ink } = useAppTheme().tints.caution;
  const holdTaps = useHoldTaps();
  if (count === 0) return null;
  return (
    <View style={[layout.wrappingRow, styles.notice, { backgroundColor: ground }]}>
      <Live style={styles.text}>
        <Note variant="bodySmall" style={{ color: ink }}>
          {t('select.hidden', { count })}
        </Note>
      </Live>
      <Button
        kind="text"
        label={t('select.dropHidden')}
        style={styles.button}
        onPress={() => {
          holdTaps();
          onDrop();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingStart: space.lg, paddingEnd: space.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: space.xs },
  button: { marginStart: 'auto' },
});
