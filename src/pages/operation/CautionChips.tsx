import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cautionIcons } from '../../components/theme/cautionIcons';
import { Chip } from '../../components/controls/Chip';
import { space } from '../../components/theme/theme';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Plan } from '../../hooks/operations/rules/Plan';

export type CountedCaution = Plan['cautions'][number];

interface Props {
  cautions: readonly CountedCaution[];
  /** The one whose files the sheet lists. */
  focus: CountedCaution | null;
  onFocus(focus: CountedCaution | null): void;
}

export function CautionChips({ cautions, focus, onFocus }: Props): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.chips}>
      {cautions.map(each => (
        <Chip
          key={each.caution}
          tone="caution"
          icon={cautionIcons[each.caution]}
          label={t('operation.cautionChip', {
            count: each.count,
            caution: t(`caution.${each.caution}.row`),
          })}
          isOn={each === focus}
          onPress={() => onFocus(each === focus ? null : each)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
});
