import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IndexNotices } from '../../../components/IndexNotices';
import { layout } from '../../../components/layout';
import { ScrollBody } from '../../../components/ScrollBody';
import { SourceCard } from '../../../components/SourceCard';
import { Heading, Note } from '../../../components/Typography';
import { rowCountsOf } from '../../../hooks/clean/rules/bulkRules';
import {
  CATEGORY_TABLE,
  SHOWN_CATEGORIES,
  type Category,
} from '../../../hooks/clean/rules/categories';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import { useScan } from '../../../hooks/clean/useScan';
import type { Source } from '../../../hooks/fileIndex/rules/Source';
import { useOverview } from '../../../hooks/files/useFiles';
import { useFormat } from '../../../hooks/language/useFormat';
import { usePresenter } from '../../../hooks/presenting/usePresenter';
import { CleanBinCard } from '../CleanBinCard';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { CoverageBanner } from '../CoverageBanner';
import { SimilarCard } from '../similar/SimilarCard';
import { Comparing } from './Comparing';
import { GroupCard } from './GroupCard';
import { Headline } from './Headline';

export interface CleanLinks {
  onOpenBin(): void;
  onOpenGroup(category: Category): void;
  onOpenSource(source: Source): void;
}

/** Screenshots and chat videos are no junk, but they are where the room tends to go. */
function WorthALook({ onOpenSource }: Pick<CleanLinks, 'onOpenSource'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresenter();
  const sources = useOverview()?.sources ?? [];
  const shown = sources
    .filter(
      ({ source }) =>
        source.type === 'screenshots' || (source.type === 'chat' && source.media === 'videos'),
    )
    .slice(0, 2);
  if (shown.length === 0) return null;
  return (
    <>
      <Heading>{t('results.inFiles')}</Heading>
      <View style={layout.cards}>
        {shown.map(total => (
          <SourceCard
            key={total.source.key}
            title={format.source(total.source)}
            total={format.tally(total)}
            sample={total.sample.map(present)}
            style={styles.source}
            onPress={() => onOpenSource(total.source)}
          />
        ))}
      </View>
    </>
  );
}

export function Overview({
  results,
  onOpenBin,
  onOpenGroup,
  onOpenSource,
}: CleanLinks & { results: ScanResults }): ReactElement {
  const { t } = useTranslation();
  const { isCatchingUp } = useScan();
  const { status } = results;
  const { groups, all } = useMemo(() => {
    const each = SHOWN_CATEGORIES.map(category => {
      const sections = results.sections[category];
      return { category, sections, counts: rowCountsOf(sections) };
    });
    return { groups: each, all: each.flatMap(group => group.sections) };
  }, [results]);
  return (
    <>
      <ScrollBody>
        <Comparing />
        {status !== 'comparing' && (
          <Headline
            results={results}
            sections={all}
            countsByGroup={groups.map(group => group.counts)}
          />
        )}
        <IndexNotices {...results} status={status === 'comparing' ? 'done' : status} />
        <CoverageBanner scanned={results.access} />
        <CleanBinCard onOpenBin={onOpenBin} />
        <SimilarCard onOpen={() => onOpenGroup('similarPhoto')} />
        {groups
          .filter(
            ({ category, sections }) =>
              category !== 'similarPhoto' &&
              (CATEGORY_TABLE[category].isAlwaysShown || sections.length > 0),
          )
          .map(group => (
            <GroupCard
              key={group.category}
              {...group}
              results={results}
              isCatchingUp={isCatchingUp}
              onOpen={onOpenGroup}
            />
          ))}
        <WorthALook onOpenSource={onOpenSource} />
        <Note variant="bodySmall">{t('results.notChecked')}</Note>
      </ScrollBody>
      <CleanSelectionBar />
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
