import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileList } from '../../../components/fileList/FileList';
import { ListScreen } from '../../../components/fileList/ListScreen';
import { Hero } from '../../../components/status/Hero';
import { layout } from '../../../components/theme/layout';
import { LongList } from '../../../components/screen/LongList';
import { Screen } from '../../../components/screen/Screen';
import { space } from '../../../components/theme/theme';
import { Note } from '../../../components/theme/Typography';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import { rowOfSuggestion } from '../../../hooks/suggestions/rules/suggestionTable';
import { useSuggestion, useSuggestionList } from '../../../hooks/suggestions/useSuggestions';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSuggestionTitle } from '../../../hooks/presenting/useSuggestionTitle';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useViewing, type ViewerLinks } from '../../../hooks/viewer/useViewer';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { useEmptyText } from '../group/useEmptyText';
import { useRowPresenter } from '../useRowPresenter';
import { SuggestionCard } from './SuggestionCard';

export interface SuggestionProps {
  name: Pick<Suggestion, 'id' | 'key' | 'subject' | 'isPart' | 'standsApart'>;
  isInternalOnly: boolean;
  links: ViewerLinks;
  onBack(): void;
  onOpen(part: Suggestion): void;
}

const NOTHING: Pick<Suggestion, 'files' | 'parts'> = { files: [], parts: [] };

function Loss({ name: { id, standsApart } }: Pick<SuggestionProps, 'name'>): ReactElement {
  const t = useTranslate();
  const loss = t(standsApart ? 'suggestion.apart.loss' : `suggestion.${id}.loss`);
  return <Note style={[layout.gutter, styles.below]}>{loss}</Note>;
}

/** The files of one suggestion, on the shared list. */
export function SuggestionPage({
  name,
  isInternalOnly,
  links,
  onBack,
}: SuggestionProps): ReactElement {
  const format = useFormat();
  const present = useRowPresenter();
  const ticks = useSelection('clean');
  const list = useSuggestionList((useSuggestion(name.key, isInternalOnly) ?? NOTHING).files);
  const viewing = useViewing(list.shown?.files, links);
  const emptyText = useEmptyText();
  return (
    <ListScreen
      title={useSuggestionTitle()(name)}
      list={list}
      startsAs={rowOfSuggestion(name.id).isPictorial ? 'grid' : 'rows'}
      onBack={onBack}
    >
      {isGrid => (
        <>
          <FileList
            {...{ list, ticks, format, present, isGrid, viewing, emptyText }}
            isSelecting
            onOpen={viewing.open}
            header={<Loss name={name} />}
          />
          <CleanSelectionBar />
        </>
      )}
    </ListScreen>
  );
}

/** A suggestion by its parts, each with its own checkbox. */
export function PartsPage({ name, isInternalOnly, onBack, onOpen }: SuggestionProps): ReactElement {
  const { parts } = useSuggestion(name.key, isInternalOnly) ?? NOTHING;
  const emptyText = useEmptyText();
  return (
    <Screen title={useSuggestionTitle()(name)} onBack={onBack}>
      <LongList
        entries={parts}
        header={<Loss name={name} />}
        footer={parts.length === 0 ? <Hero icon="check" title={emptyText} /> : undefined}
        render={part => (
          <View style={[layout.gutter, styles.below]}>
            <SuggestionCard suggestion={part} onOpen={onOpen} />
          </View>
        )}
      />
      <CleanSelectionBar />
    </Screen>
  );
}

const styles = StyleSheet.create({ below: { paddingBottom: space.sm } });
