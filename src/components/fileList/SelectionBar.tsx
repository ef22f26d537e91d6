import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Holder } from '../../hooks/work/workSlice';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { layout } from '../theme/layout';
import { Live } from '../status/Live';
import { space, useAppTheme } from '../theme/theme';
import { Note, Text } from '../theme/Typography';

interface Props {
  count: number;
  size: string;
  /** While files are being read, nothing can be deleted. */
  lockHolder: Holder | null;
  /** For the main action. */
  isDisabled?: boolean;
  /** Above the bar. */
  note?: string | null;
  /** The main action, which is "Delete selected" unless told. */
  actionLabel?: string;
  onAction(): void;
  onClear(): void;
  /** Further actions. */
  children?: ReactNode;
}

export function SelectionBar(props: Props): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { count, lockHolder } = props;
  const waitsFor = lockHolder === 'operation' ? null : lockHolder;
  const note = waitsFor && count > 0 ? t(`lock.${waitsFor}`) : props.note;
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {note && (
        <Live>
          <Note variant="bodySmall" style={styles.note}>
            {note}
          </Note>
        </Live>
      )}
      <View style={styles.parts}>
        <View style={styles.total}>
          <IconButton
            icon="close"
            label={t('select.none')}
            disabled={count === 0 && !props.note}
            onPress={props.onClear}
          />
          <Live style={layout.shrink}>
            <Text variant="titleMedium">{props.size}</Text>
            <Note variant="bodySmall">{t('select.count', { count })}</Note>
          </Live>
        </View>
        <View style={styles.actions}>
          {props.children}
          <Button
            label={props.actionLabel ?? t('select.delete')}
            disabled={count === 0 || waitsFor !== null || props.isDisabled}
            onPress={props.onAction}
            style={layout.shrink}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingStart: space.xs,
    paddingEnd: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  note: { paddingStart: space.md, paddingBottom: space.xs },
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  total: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginStart: 'auto',
    maxWidth: '100%',
  },
});
