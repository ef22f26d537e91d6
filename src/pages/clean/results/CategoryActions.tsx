import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { space } from '../../../components/theme';
import type { Section } from '../../../hooks/junk/rules/Findings';
import type { Category } from '../../../hooks/junk/rules/JunkItem';
import { useBulkSelection, useSelectedTotal } from '../../../hooks/junk/useSelection';
import { CautionedButton } from './CautionedButton';

interface Props {
  category: Category;
  sections: readonly Section[];
  isOpen: boolean;
}

export function CategoryActions({ category, sections, isOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const bulk = useBulkSelection(sections);
  const selected = useSelectedTotal(category);
  // Holds the category, not a flag, because the list reuses this component for other categories.
  const [selectedAllIn, setSelectedAllIn] = useState<Category | null>(null);
  const didSkip = selectedAllIn === category && bulk.skippedCount > 0;
  const isLargeOrOld = category === 'largeOrOld';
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
      {(didSkip || isOpen) && (
        <View style={styles.extras}>
          {didSkip && (
            <Notice
              tone="caution"
              text={t(isLargeOrOld ? 'select.skippedInFolders' : 'select.skipped', {
                count: bulk.skippedCount,
              })}
            />
          )}
          {/* For large or old files this button is per folder: no two taps may take every old photo. */}
          {!isLargeOrOld && <CautionedButton bulk={bulk} />}
          {bulk.originalCount > 0 && (
            <Button
              kind="tonal"
              icon="swap-horizontal"
              label={t('select.keepOriginals')}
              onPress={bulk.keepOriginals}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
  extras: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.sm },
});
