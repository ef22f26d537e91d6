import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { space } from '../../../components/theme';
import type { Section } from '../../../hooks/junk/rules/Findings';
import type { Category } from '../../../hooks/junk/rules/JunkItem';
import { useReview, useSelectedTotal } from '../../../hooks/junk/useReview';
import { SkippedRows } from './SkippedRows';

interface Props {
  category: Category;
  sections: readonly Section[];
  isOpen: boolean;
}

export function CategoryActions({ category, sections, isOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const bulk = useReview(sections);
  const selected = useSelectedTotal(sections);
  // Holds the category, not a flag, because the list reuses this component for other categories.
  const [selectedAllIn, setSelectedAllIn] = useState<Category | null>(null);
  const didSelectAll = selectedAllIn === category;
  const subject = t(`category.${category}.title`);

  function selectAll(): void {
    bulk.selectAll();
    setSelectedAllIn(category);
  }

  function clear(): void {
    bulk.clear();
    setSelectedAllIn(null);
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          kind="text"
          icon="checkbox-multiple-marked-outline"
          label={t('select.all')}
          subject={subject}
          onPress={selectAll}
          style={layout.shrink}
        />
        {selected.count > 0 && (
          <Button
            kind="text"
            label={t('select.clear', { count: selected.count })}
            subject={subject}
            onPress={clear}
            style={layout.shrink}
          />
        )}
      </View>
      {(didSelectAll || isOpen) && (
        <SkippedRows category={category} sections={sections} didSelectAll={didSelectAll} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
});
