import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { categoryLooks } from '../../../components/categoryLooks';
import { InfoRow } from '../../../components/InfoRow';
import { space } from '../../../components/theme';
import { Note } from '../../../components/Typography';
import { totalOf } from '../../../hooks/junk/rules/Findings';
import type { Category } from '../../../hooks/junk/rules/JunkItem';
import type { ScanResults } from '../../../hooks/junk/runScan';
import { useFormat } from '../../../hooks/language/useFormat';
import { CategoryActions } from './CategoryActions';
import { Disclosure, type DisclosureState } from './Disclosure';

interface Props extends DisclosureState {
  category: Category;
  results: ScanResults;
}

/** "None found" is a claim, and only a scan that could see everything may make it. */
function emptyText(
  category: Category,
  results: ScanResults,
): 'unseen' | 'stopped' | 'unread' | 'none' {
  const needsAllFiles = category === 'tempDownload' || category === 'oldInstaller';
  if (needsAllFiles && !results.access.allFiles) return 'unseen';
  if (results.status !== 'done') return 'stopped';
  return results.filesChecked === 0 ? 'unread' : 'none';
}

export function CategoryHeader({ category, results, isOpen, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sections = results.findings[category];
  const total = useMemo(() => totalOf(sections), [sections]);
  const title = t(`category.${category}.title`);
  const summary =
    total.count > 0 ? format.tally(total) : t(`results.${emptyText(category, results)}`);
  const heading = <InfoRow {...categoryLooks[category]} title={title} body={summary} />;
  return (
    <>
      {total.count > 0 ? (
        <Disclosure label={`${title}, ${summary}`} isOpen={isOpen} onToggle={onToggle}>
          {heading}
        </Disclosure>
      ) : (
        <View style={styles.empty}>{heading}</View>
      )}
      {category === 'largeOrOld' && (
        <Note variant="bodySmall" style={styles.rule}>
          {t('category.largeOrOld.rule', { ...results.thresholds })}
        </Note>
      )}
      {total.count > 0 && (
        <CategoryActions category={category} sections={sections} isOpen={isOpen} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.lg, paddingTop: space.md },
  rule: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
