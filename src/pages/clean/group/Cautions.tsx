import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { cautionIcons } from '../../../components/theme/cautionIcons';
import { Icon } from '../../../components/theme/Icon';
import { layout } from '../../../components/theme/layout';
import { radius, space, useAppTheme } from '../../../components/theme/theme';
import { Line } from '../../../components/theme/Typography';
import { isCautioned, type RowCounts } from '../../../hooks/scan/rules/bulkRules';
import { itemsWhere, type Section } from '../../../hooks/scan/rules/Section';
import { useCleanActions } from '../../../hooks/clean/useCleanActions';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';

interface Props {
  sections: readonly Section[];
  counts: RowCounts;
  /** Offers the rows that Select all leaves out. */
  offersRest: boolean;
}

/** It counts what is not selected now, and stays in its place when that is nothing. */
function RestButton({ sections, counts }: Omit<Props, 'offersRest'>): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { totalOf } = useSelection('clean');
  const { selectCautioned } = useCleanActions(sections);
  const cautioned = useMemo(() => itemsWhere(sections, isCautioned), [sections]);
  const selected = totalOf(cautioned);
  const [count, bytes] = [
    counts.cautioned.count - selected.count,
    counts.cautioned.bytes - selected.bytes,
  ];
  return (
    <Button
      kind="text"
      label={t('select.cautioned', { count, size: format.size(bytes) })}
      disabled={count === 0}
      onPress={selectCautioned}
    />
  );
}

/** Says each caution of a page once, beside the icon that marks its rows. */
export function Cautions({ sections, counts, offersRest }: Props): ReactElement | null {
  const t = useTranslate();
  const { ground, ink } = useAppTheme().tints.caution;
  if (counts.cautions.length === 0) return null;
  return (
    <View style={[styles.box, { backgroundColor: ground }]}>
      {counts.cautions.map(caution => (
        <View key={caution} style={styles.caution}>
          <Icon name={cautionIcons[caution]} size={16} color={ink} />
          <Line style={[layout.fill, { color: ink }]}>{t(`caution.${caution}.row`)}</Line>
        </View>
      ))}
      {offersRest && counts.cautioned.count > 0 && (
        <RestButton sections={sections} counts={counts} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.xs,
    borderRadius: radius.md,
  },
  caution: { flexDirection: 'row', gap: space.sm },
});
