import sumBy from 'lodash/sumBy';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/cards/Card';
import { IndexNotices } from '../../../components/status/IndexNotices';
import { InfoRow } from '../../../components/cards/InfoRow';
import { layout } from '../../../components/theme/layout';
import { Notice } from '../../../components/status/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScrollBody } from '../../../components/screen/ScrollBody';
import { Note } from '../../../components/theme/Typography';
import { CATEGORY_TABLE } from '../../../hooks/scan/rules/categories';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import { losesNothing } from '../../../hooks/suggestions/rules/suggestionTable';
import { useScan } from '../../../hooks/clean/useScan';
import { useSimilarSearch, useStartSearch } from '../../../hooks/similar/useSimilarPhotos';
import { useSuggestions } from '../../../hooks/suggestions/useSuggestions';
import type { Scope } from '../../../hooks/files/rules/Scope';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';
import { joined } from '../../../hooks/work/rules/joined';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { CoverageBanner, GrantAllFilesButton } from '../CoverageBanner';
import { ScanCard } from '../ScanCard';
import { SearchStatus } from '../similar/SearchStatus';
import { MoreRoom } from '../suggestions/MoreRoom';
import { SuggestionCards } from '../suggestions/SuggestionCards';
import { AmountCard } from './AmountCard';
import { CardOffer } from './CardOffer';
import { GoalBar } from './GoalBar';

interface Props {
  onBack(): void;
  onOpenLargestVideos(): void;
  onOpenList(scope: Scope): void;
  onOpenSuggestion(suggestion: Suggestion): void;
}

function SimilarProgress(): ReactElement | null {
  const t = useTranslate();
  if (useSimilarSearch().phase === 'done') return null;
  return (
    <Card>
      <InfoRow {...CATEGORY_TABLE.similarPhoto.look} title={t('category.similarPhoto.title')} />
      <SearchStatus />
    </Card>
  );
}

/** Ticks every card whose files nobody could miss, or stay byte for byte. */
function NoLossButton({
  suggestions,
}: {
  suggestions: readonly Suggestion[];
}): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const ticks = useSelection('clean');
  const cards = suggestions.filter(losesNothing);
  if (cards.length === 0) return null;
  return (
    <Button
      icon="check-all"
      label={t('plan.selectNoLoss', { size: format.size(sumBy(cards, 'bytes')) })}
      disabled={cards.every(({ files }) => ticks.totalOf(files).count === files.length)}
      onPress={() => ticks.setMany(joined(cards.map(card => card.files)))}
    />
  );
}

function Suggestions({ results, ...links }: Props & { results: ScanResults }): ReactElement {
  const t = useTranslate();
  const suggestions = useSuggestions(true);
  return (
    <>
      <IndexNotices
        {...results}
        status={results.status === 'comparing' ? 'done' : results.status}
      />
      <CoverageBanner scanned={results.access} />
      <NoLossButton suggestions={suggestions} />
      {suggestions.length === 0 && <Note>{t('plan.noSuggestions')}</Note>}
      <SuggestionCards
        suggestions={suggestions}
        similar={<SimilarProgress />}
        onOpen={links.onOpenSuggestion}
      />
      <CardOffer onOpenList={links.onOpenList} />
      <MoreRoom onOpenLargestVideos={links.onOpenLargestVideos} />
    </>
  );
}

/** "I need 10 GB": the suggestions for internal storage, against a goal. The scan runs while the amount is chosen. */
export function PlanPage(props: Props): ReactElement {
  const t = useTranslate();
  const { results, phase, failureCause, start } = useScan();
  const startSearch = useStartSearch();
  useEffect(startSearch, [startSearch]);
  const isReady = results !== null && results.status !== 'comparing';
  const scan = <Button kind="text" label={t('clean.scan')} onPress={start} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen title={t('dashboard.freeUp')} onBack={props.onBack}>
        <ScrollBody>
          <AmountCard />
          {isReady && <Suggestions {...props} results={results} />}
          {!isReady && phase === 'running' && <ScanCard />}
          {!isReady && phase !== 'running' && (
            <>
              <Notice
                tone={failureCause === null ? 'caution' : 'error'}
                title={t(phase === 'refused' ? 'clean.noAccess.title' : 'clean.failed.title')}
                text={
                  failureCause ??
                  t(phase === 'refused' ? 'clean.noAccess.body' : 'clean.failed.body')
                }
                action={scan}
              />
              {phase === 'refused' && <GrantAllFilesButton />}
            </>
          )}
        </ScrollBody>
        {isReady && <GoalBar />}
        {isReady && <CleanSelectionBar />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
