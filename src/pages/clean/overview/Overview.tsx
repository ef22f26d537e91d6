import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { IndexNotices } from '../../../components/status/IndexNotices';
import { LinkCard } from '../../../components/cards/LinkCard';
import { ScrollBody } from '../../../components/screen/ScrollBody';
import { Note } from '../../../components/theme/Typography';
import type { Category } from '../../../hooks/scan/rules/categories';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import { useScan } from '../../../hooks/clean/useScan';
import { useEmptyFolders } from '../../../hooks/scan/useEmptyFolders';
import { useSuggestions } from '../../../hooks/suggestions/useSuggestions';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useJobHasProgress } from '../../../hooks/work/useJob';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { CoverageBanner } from '../CoverageBanner';
import { ScanCard } from '../ScanCard';
import { SimilarCard } from '../similar/SimilarCard';
import { MoreRoom } from '../suggestions/MoreRoom';
import { SuggestionCards } from '../suggestions/SuggestionCards';
import { Groups } from './Groups';
import { Headline } from './Headline';

export interface CleanLinks {
  onOpenBin(): void;
  onOpenEmptyFolders(): void;
  onOpenGroup(category: Category): void;
  onOpenLargestVideos(): void;
  onOpenPlan(): void;
  onOpenSuggestion(suggestion: Suggestion): void;
}

function EmptyFoldersCard({ onPress }: { onPress(): void }): ReactElement | null {
  const t = useTranslate();
  const count = useEmptyFolders().folders.length;
  if (count === 0) return null;
  return (
    <LinkCard
      icon="folder-off-outline"
      tone="neutral"
      title={t('emptyFolders.title')}
      body={t('common.folders', { count })}
      onPress={onPress}
    />
  );
}

/** What is safe, then the suggestions, and then every row by its group. */
export function Overview({
  results,
  ...links
}: CleanLinks & { results: ScanResults }): ReactElement {
  const t = useTranslate();
  const { isCatchingUp } = useScan();
  const isReading = useJobHasProgress('scan');
  const { status } = results;
  const suggestions = useSuggestions(false);
  const isComparing = status === 'comparing';
  const cards = useMemo(() => suggestions.filter(({ id }) => id !== 'safe'), [suggestions]);
  // The headline is drawn first, and all below it directly after.
  const isRestDue = useDeferredValue(true, false);
  return (
    <>
      <ScrollBody>
        {isReading && <ScanCard />}
        {!isComparing && (
          <Headline
            results={results}
            onOpen={links.onOpenSuggestion}
            onOpenPlan={links.onOpenPlan}
          />
        )}
        <IndexNotices {...results} status={isComparing ? 'done' : status} />
        <CoverageBanner scanned={results.access} />
        {isRestDue && !isComparing && (
          <>
            <SuggestionCards
              suggestions={cards}
              similar={<SimilarCard onOpen={() => links.onOpenGroup('similarPhoto')} />}
              onOpen={links.onOpenSuggestion}
            />
            <EmptyFoldersCard onPress={links.onOpenEmptyFolders} />
            <MoreRoom onOpenLargestVideos={links.onOpenLargestVideos} />
          </>
        )}
        {isRestDue && (
          <Groups results={results} isCatchingUp={isCatchingUp} onOpen={links.onOpenGroup} />
        )}
        {isRestDue && <Note variant="bodySmall">{t('results.notChecked')}</Note>}
      </ScrollBody>
      <CleanSelectionBar />
    </>
  );
}
