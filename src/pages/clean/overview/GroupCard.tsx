import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Icon } from '../../../components/theme/Icon';
import { InfoRow } from '../../../components/cards/InfoRow';
import { layout } from '../../../components/theme/layout';
import { space, TOUCH_TARGET } from '../../../components/theme/theme';
import { Touch } from '../../../components/controls/Touch';
import { Note } from '../../../components/theme/Typography';
import { rowCountsOf } from '../../../hooks/scan/rules/bulkRules';
import { CATEGORY_TABLE, type Category } from '../../../hooks/scan/rules/categories';
import { totalOf, type Section } from '../../../hooks/scan/rules/Section';
import { useSelectedTotal } from '../../../hooks/clean/useCleanActions';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { SelectAllButton } from '../SelectAllButton';

interface Props {
  category: Category;
  sections: readonly Section[];
  onOpen(category: Category): void;
}

function SelectedNote({ sections }: Pick<Props, 'sections'>): ReactElement {
  const t = useTranslate();
  const { count } = useSelectedTotal(sections);
  return <Note variant="labelLarge">{t('select.count', { count })}</Note>;
}

export const GroupCard = memo(function Group({ category, sections, onOpen }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { safe } = useMemo(() => rowCountsOf(sections), [sections]);
  const total = totalOf(sections);
  const title = t(`category.${category}.title`);
  const toLook = total.count - safe.count;
  const body = [
    format.tally(total),
    ...(toLook > 0 ? [t('results.needLook', { count: toLook })] : []),
  ].join(' · ');
  return (
    <Card style={styles.card}>
      <Touch
        role="button"
        label={`${title}, ${body}`}
        onPress={() => onOpen(category)}
        style={styles.head}
      >
        <InfoRow
          {...CATEGORY_TABLE[category].look}
          title={title}
          body={body}
          trailing={<Icon name="chevron-right" />}
        />
      </Touch>
      <View style={layout.wrappingRow}>
        <SelectedNote sections={sections} />
        <SelectAllButton category={category} sections={sections} hasSafeRows={safe.count > 0} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  head: { gap: space.md, minHeight: TOUCH_TARGET },
});
