import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { useHoldTaps } from '../../../components/controls/TapGuard';
import { space } from '../../../components/theme/theme';
import { Line } from '../../../components/theme/Typography';
import type { Suggestion } from '../../../hooks/suggestions/rules/Suggestion';
import { useChooseAge } from '../../../hooks/suggestions/useSuggestions';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSettings } from '../../../hooks/settings/useSettings';

const USUAL_DAYS = [30, 180, 365, 730];

/** What "old" means for one suggestion. */
export function AgeChips({
  suggestion,
  title,
}: {
  suggestion: Suggestion;
  title: string;
}): ReactElement {
  const t = useTranslate();
  const chooseAge = useChooseAge();
  const holdTaps = useHoldTaps();
  const { oldFileDays } = useSettings().settings;
  function nameOf(days: number): string {
    if (days % 365 === 0) return t('age.years', { count: days / 365 });
    return days % 30 === 0 ? t('age.months', { count: days / 30 }) : t('age.days', { count: days });
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Line isNote>{t('age.olderThan')}</Line>
      {sortBy(uniq([...USUAL_DAYS, oldFileDays])).map(days => (
        <Chip
          key={days}
          label={nameOf(days)}
          spokenLabel={`${t('age.olderThan')} ${nameOf(days)}: ${title}`}
          isOn={days === suggestion.ageDays}
          onPress={() => {
            holdTaps();
            chooseAge(suggestion, days);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { alignItems: 'center', gap: space.xs } });
