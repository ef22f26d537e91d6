import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/cards/Card';
import { Hero } from '../../../components/status/Hero';
import { Icon } from '../../../components/theme/Icon';
import { layout } from '../../../components/theme/layout';
import { ButtonRow } from '../../../components/screen/ScrollBody';
import { TOUCH_TARGET } from '../../../components/theme/theme';
import { Touch } from '../../../components/controls/Touch';
import { Line } from '../../../components/theme/Typography';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import { allSections } from '../../../hooks/scan/rules/Section';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import { useScan } from '../../../hooks/clean/useScan';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSuggestions } from '../../../hooks/suggestions/useSuggestions';
import { useSelection } from '../../../hooks/selection/useSelection';

interface Props {
  results: ScanResults;
  onOpen(suggestion: Suggestion): void;
  onOpenPlan(): void;
}

/** "Nothing to clean" is a claim about the whole phone. */
function emptyVerdict(results: ScanResults): 'nothing' | 'nothingSeen' | 'nothingChecked' {
  if (results.filesChecked === 0) return 'nothingChecked';
  const sawAll = results.status === 'done' && results.access.allFiles && results.unreadable === 0;
  return sawAll ? 'nothing' : 'nothingSeen';
}

function SelectSafeButton({ safe: { files } }: { safe: Suggestion }): ReactElement {
  const t = useTranslate();
  const { setMany } = useSelection('clean');
  return (
    <Button
      icon="check-all"
      label={t('select.safe', { count: files.length })}
      onPress={() => setMany(files)}
      style={layout.grow}
    />
  );
}

/** The one large figure: what is safe to clear, with the button that selects exactly that. */
export function Headline({ results, onOpen, onOpenPlan }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { isCatchingUp } = useScan();
  const suggestions = useSuggestions(false);
  const checked = t('clean.filesChecked', { count: results.filesChecked });
  if (results.suggestions.length + allSections(results.sections).length === 0) {
    const verdict = isCatchingUp ? 'catchingUp' : emptyVerdict(results);
    return (
      <Hero
        icon={verdict === 'nothing' ? 'check' : 'magnify'}
        title={t(`results.${verdict}`)}
        body={checked}
      />
    );
  }
  const safe = suggestions.find(({ id }) => id === 'safe');
  const title = t('results.safe', { size: format.size(safe?.bytes ?? 0) });
  const figure = (
    <View style={safe && layout.fill}>
      <Line role="heading" variant="headlineMedium">
        {title}
      </Line>
      <Line isNote variant="bodyMedium">
        {checked}
      </Line>
    </View>
  );
  return (
    <Card>
      {safe ? (
        <Touch
          role="button"
          label={`${title}, ${checked}`}
          onPress={() => onOpen(safe)}
          style={[layout.row, styles.figure]}
        >
          {figure}
          <Icon name="chevron-right" />
        </Touch>
      ) : (
        figure
      )}
      <ButtonRow>
        {safe && <SelectSafeButton safe={safe} />}
        <Button
          kind="tonal"
          icon="target"
          label={t('plan.open')}
          onPress={onOpenPlan}
          style={layout.grow}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { minHeight: TOUCH_TARGET } });
