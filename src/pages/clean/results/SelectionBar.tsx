import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { Live } from '../../../components/Live';
import { space, useAppTheme } from '../../../components/theme';
import { Note } from '../../../components/Typography';
import { useDeletion } from '../../../hooks/deletion/useDeletion';
import { useScan } from '../../../hooks/junk/useScan';
import { useSelectedTotal } from '../../../hooks/junk/useSelection';
import { useFormat } from '../../../hooks/language/useFormat';

export function SelectionBar(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const { count, bytes } = useSelectedTotal();
  const { isAccessLost } = useScan();
  const { propose } = useDeletion();
  return (
    <View style={[layout.wrappingRow, styles.bar, { borderColor: colors.outlineVariant }]}>
      <Live>
        <Text variant="titleMedium">{format.size(bytes)}</Text>
        <Note variant="bodySmall">{t('select.count', { count })}</Note>
      </Live>
      <Button label={t('select.delete')} disabled={count === 0 || isAccessLost} onPress={propose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    rowGap: space.xs,
    borderTopWidth: 1,
  },
});
