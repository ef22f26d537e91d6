import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { space } from '../../../components/theme';
import type { Section } from '../../../hooks/junk/rules/Findings';
import type { Category } from '../../../hooks/junk/rules/JunkItem';
import { skippedIn } from '../../../hooks/junk/rules/bulkRules';
import { useReview } from '../../../hooks/junk/useReview';
import { CautionedButton } from './CautionedButton';

interface Props {
  category: Category;
  sections: readonly Section[];
  didSelectAll: boolean;
}

/** Says what "Select all" left out of a category, and offers the ways to include it. */
export function SkippedRows({ category, sections, didSelectAll }: Props): ReactElement | null {
  const { t } = useTranslation();
  const bulk = useReview(sections);
  const { cautioned, originalCount } = useMemo(() => skippedIn(sections), [sections]);
  const count = cautioned.count + originalCount;
  if (count === 0) return null;
  const isLargeOrOld = category === 'largeOrOld';
  return (
    <View style={styles.extras}>
      {didSelectAll && (
        <Notice
          tone="caution"
          text={t(isLargeOrOld ? 'select.skippedInFolders' : 'select.skipped', { count })}
        />
      )}
      {/* For large or old files this button is per folder: no two taps may take every old photo. */}
      {!isLargeOrOld && <CautionedButton cautioned={cautioned} onPress={bulk.selectCautioned} />}
      {originalCount > 0 && (
        <Button
          kind="tonal"
          icon="swap-horizontal"
          label={t('select.keepOriginals')}
          onPress={bulk.keepOriginals}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  extras: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.sm },
});
