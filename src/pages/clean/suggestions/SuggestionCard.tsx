import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { checkedOf, CheckMark } from '../../../components/controls/CheckMark';
import { Icon } from '../../../components/theme/Icon';
import { InfoRow } from '../../../components/cards/InfoRow';
import { layout, useIsNarrow } from '../../../components/theme/layout';
import { Mosaic } from '../../../components/pictures/Mosaic';
import { space, TOUCH_TARGET } from '../../../components/theme/theme';
import { Touch } from '../../../components/controls/Touch';
import { Line } from '../../../components/theme/Typography';
import { hasCheckbox, type Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import { SUGGESTIONS } from '../../../hooks/suggestions/rules/suggestionTable';
import { useFiling } from '../../../hooks/operations/filing/useFiling';
import { filesAndFolders } from '../../../hooks/operations/transfer/rules/FilesAndFolders';
import { Button } from '../../../components/controls/Button';
import { useLoss } from './useLoss';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { sampleOf } from '../../../hooks/lists/rules/Sample';
import { usePresenter, type Presented } from '../../../hooks/presenting/usePresenter';
import { useSuggestionTitle } from '../../../hooks/presenting/useSuggestionTitle';
import { useSelection } from '../../../hooks/selection/useSelection';
import { AgeChips } from './AgeChips';

interface Props {
  suggestion: Suggestion;
  onOpen(suggestion: Suggestion): void;
}

/** The only part of a card that a tick draws again. */
function Checkbox({
  suggestion,
  label,
}: {
  suggestion: Suggestion;
  label: string;
}): ReactElement | null {
  const t = useTranslate();
  const ticks = useSelection('clean');
  const { files } = suggestion;
  const { count } = ticks.totalOf(files);
  const checked = checkedOf(count, files.length);
  if (!hasCheckbox(suggestion))
    return count > 0 ? (
      <Line variant="labelLarge" style={styles.count}>
        {t('select.count', { count })}
      </Line>
    ) : null;
  return (
    <Touch
      role="checkbox"
      label={label}
      aria-checked={checked}
      disabled={files.length === 0}
      onPress={() => (checked === true ? ticks.set(files, false) : ticks.setMany(files))}
      style={styles.box}
    >
      <CheckMark checked={checked} />
    </Touch>
  );
}

function MoveButton({
  suggestion,
  title,
}: {
  suggestion: Suggestion;
  title: string;
}): ReactElement {
  const t = useTranslate();
  const { pick } = useFiling();
  return (
    <Button
      kind="tonal"
      icon="folder-move-outline"
      label={t('filing.move.to')}
      subject={title}
      onPress={() =>
        pick({ name: 'move', what: filesAndFolders('clean', suggestion.files), prefix: null })
      }
      style={styles.move}
    />
  );
}

/** Pictures where there are any, and otherwise a few names. */
function useGlance({ files, parts: all, isPart }: Suggestion): {
  pictures: Presented[];
  names: string;
} {
  const present = usePresenter();
  const format = useFormat();
  const parts = isPart ? [] : uniq(all.map(part => part.subject ?? ''));
  const sample = useMemo(() => sampleOf(files, 5), [files]).map(present);
  const pictures = parts.length > 0 ? [] : sample.filter(file => file.thumbnailUri);
  const names =
    parts.length > 0
      ? parts.slice(0, 3).map(format.name)
      : sample.slice(0, 3).map(file => file.name);
  return { pictures, names: pictures.length > 0 ? '' : names.join(', ') };
}

/** Names one thing, says what losing it means, and has one size. */
export const SuggestionCard = memo(function Suggested({ suggestion, onOpen }: Props): ReactElement {
  const format = useFormat();
  const title = useSuggestionTitle()(suggestion);
  const { id, files, bytes, ageDays, standsApart } = suggestion;
  const total = format.tally({ count: files.length, bytes });
  const { pictures, names } = useGlance(suggestion);
  const isNarrow = useIsNarrow();
  const loss = useLoss()(suggestion);
  return (
    <Card style={[styles.card, (ageDays !== null || standsApart) && styles.aboveChips]}>
      <View style={styles.head}>
        <Touch
          role="button"
          label={compact([title, total, loss, names]).join(', ')}
          onPress={() => onOpen(suggestion)}
          style={[layout.fill, styles.body]}
        >
          <InfoRow
            {...SUGGESTIONS[id].look}
            title={title}
            body={total}
            trailing={isNarrow ? undefined : <Icon name="chevron-right" />}
          />
          {loss !== '' && <Line variant="bodyMedium">{loss}</Line>}
          {pictures.length > 0 && <Mosaic files={pictures} height={56} />}
          {names !== '' && (
            <Line isNote numberOfLines={1}>
              {names}
            </Line>
          )}
        </Touch>
        <Checkbox suggestion={suggestion} label={`${title}, ${total}`} />
      </View>
      {ageDays !== null && <AgeChips suggestion={suggestion} title={title} />}
      {standsApart && <MoveButton suggestion={suggestion} title={title} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingEnd: space.xs },
  aboveChips: { paddingBottom: space.xs },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  body: { gap: space.sm, minHeight: TOUCH_TARGET, paddingEnd: space.xs },
  box: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  move: { alignSelf: 'flex-start', marginTop: space.sm },
  count: { maxWidth: '30%', padding: space.sm },
});
