import xor from 'lodash/xor';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectionBar } from '../../../components/fileList/SelectionBar';
import { layout } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { radius, space, useAppTheme } from '../../../components/theme';
import { Note } from '../../../components/Typography';
import { allSections, totalOf } from '../../../hooks/junk/rules/Findings';
import type { ScanResults } from '../../../hooks/junk/runScan';
import { useLockHolder } from '../../../hooks/fileIndex/useIndex';
import { useReview, useSelectedTotal } from '../../../hooks/junk/useReview';
import { useScan } from '../../../hooks/junk/useScan';
import { useFormat } from '../../../hooks/language/useFormat';
import { useOpenInViewer } from '../../../hooks/viewer/useViewer';
import { CategoryHeader } from './CategoryHeader';
import { CopiesHeader } from './CopiesHeader';
import { FolderHeader } from './FolderHeader';
import { JunkRow } from './JunkRow';
import { allEntries, type ListEntry } from './listEntries';
import { ResultsHeader } from './ResultsHeader';

export function Results({
  results,
  onShowViewer,
}: {
  results: ScanResults;
  onShowViewer(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const onOpen = useOpenInViewer(undefined, onShowViewer);
  const entries = useCallback(() => allEntries(results.findings, open), [results.findings, open]);
  const sections = useMemo(() => allSections(results.findings), [results.findings]);
  const total = useMemo(() => totalOf(sections), [sections]);
  const selected = useSelectedTotal(sections);
  const review = useReview(sections);
  const format = useFormat();
  const lockHolder = useLockHolder();
  const { isAccessLost } = useScan();

  const renderEntry = useCallback(
    (entry: ListEntry): ReactElement => {
      const ground = { backgroundColor: colors.surface };
      const disclosure = (id: string): { isOpen: boolean; onToggle(): void } => ({
        isOpen: open.has(id),
        onToggle: () => setOpen(new Set(xor([...open], [id]))),
      });
      if (!('part' in entry)) return <JunkRow item={entry} onOpen={onOpen} />;
      switch (entry.part) {
        case 'category':
          return (
            <View style={[styles.top, ground]}>
              <CategoryHeader
                category={entry.category}
                results={results}
                {...disclosure(entry.category)}
              />
            </View>
          );
        case 'categoryEnd':
          return <View style={[styles.bottom, ground]} />;
        case 'copies':
          return <CopiesHeader section={entry.section} />;
        case 'folder':
          return <FolderHeader section={entry.section} {...disclosure(entry.section.id)} />;
      }
    },
    [colors, open, results, onOpen],
  );

  return (
    <>
      <View style={layout.fill}>
        <LongList
          entries={entries}
          render={renderEntry}
          style={styles.list}
          header={<ResultsHeader results={results} total={total} />}
          footer={
            <Note variant="bodySmall" style={styles.footnote}>
              {t('results.notChecked')}
            </Note>
          }
        />
      </View>
      {total.count > 0 && (
        <SelectionBar
          count={selected.count}
          size={format.size(selected.bytes)}
          lockHolder={lockHolder}
          isDisabled={isAccessLost}
          onDelete={review.deleteSelected}
          onClear={review.clear}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  top: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, overflow: 'hidden' },
  bottom: {
    height: space.md,
    marginBottom: space.sm,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  footnote: { padding: space.sm, paddingBottom: space.lg },
});
