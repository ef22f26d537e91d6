import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { layout } from '../../../components/layout';
import { radius, space, useAppTheme } from '../../../components/theme';
import { Note } from '../../../components/Typography';
import { allSections, totalOf } from '../../../hooks/junk/rules/Findings';
import type { ScanResults } from '../../../hooks/junk/runScan';
import { CategoryHeader } from './CategoryHeader';
import { CopiesHeader } from './CopiesHeader';
import { FileRow } from './FileRow';
import { FolderHeader } from './FolderHeader';
import { keyOf, listEntries, typeOf, type ListEntry } from './listEntries';
import { ResultsHeader } from './ResultsHeader';
import { SelectionBar } from './SelectionBar';

/** FlashList lays out every entry that it is given, so it gets more only as its end comes near. */
const ENTRIES_PER_STEP = 1000;

export function Results({ results }: { results: ScanResults }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const [unopenedName, setUnopenedName] = useState<string | null>(null);
  const [limit, setLimit] = useState(ENTRIES_PER_STEP);
  const entries = useMemo(
    () => listEntries(results.findings, open, limit),
    [results.findings, open, limit],
  );
  const total = useMemo(() => totalOf(allSections(results.findings)), [results.findings]);

  const renderEntry = useCallback(
    ({ item: entry }: ListRenderItemInfo<ListEntry>): ReactElement => {
      const ground = { backgroundColor: colors.surface };
      const disclosure = (id: string): { isOpen: boolean; onToggle(): void } => ({
        isOpen: open.has(id),
        onToggle: () => setOpen(new Set(xor([...open], [id]))),
      });
      if (!('kind' in entry)) return <FileRow item={entry} onCannotOpen={setUnopenedName} />;
      switch (entry.kind) {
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
    [colors, open, results],
  );

  return (
    <>
      <View style={layout.fill}>
        <FlashList
          tabIndex={0}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={keyOf}
          getItemType={typeOf}
          onEndReached={() => setLimit(entries.length + ENTRIES_PER_STEP)}
          drawDistance={200}
          onEndReachedThreshold={4}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<ResultsHeader results={results} total={total} />}
          ListFooterComponent={
            <Note variant="bodySmall" style={styles.footnote}>
              {t('results.notChecked')}
            </Note>
          }
        />
        <Snackbar visible={unopenedName !== null} onDismiss={() => setUnopenedName(null)}>
          {t('row.cannotOpen', { name: unopenedName ?? '' })}
        </Snackbar>
      </View>
      {total.count > 0 && <SelectionBar />}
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
