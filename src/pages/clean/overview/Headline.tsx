import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hero } from '../../../components/Hero';
import { Heading, Note } from '../../../components/Typography';
import type { RowCounts } from '../../../hooks/clean/rules/bulkRules';
import { COPY_CATEGORIES } from '../../../hooks/clean/rules/categories';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import type { Section } from '../../../hooks/clean/rules/Section';
import { useCleanActions } from '../../../hooks/clean/useCleanActions';
import { useScan } from '../../../hooks/clean/useScan';
import { sumOf } from '../../../hooks/fileIndex/rules/Tally';
import { useFormat } from '../../../hooks/language/useFormat';
import { KeepOriginalsButton } from '../KeepOriginalsButton';

interface Props {
  results: ScanResults;
  sections: readonly Section[];
  countsByGroup: RowCounts[];
}

/** "Nothing to clean" is a claim about the whole phone. */
function emptyVerdict(results: ScanResults): 'nothing' | 'nothingSeen' | 'nothingChecked' {
  if (results.filesChecked === 0) return 'nothingChecked';
  const sawAll = results.status === 'done' && results.access.allFiles && results.unreadable === 0;
  return sawAll ? 'nothing' : 'nothingSeen';
}

/** The one large figure: what is safe to clear, with the button that selects exactly that. */
export function Headline({ results, sections, countsByGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { selectAll } = useCleanActions(sections);
  const { isCatchingUp } = useScan();
  const checked = t('clean.filesChecked', { count: results.filesChecked });
  if (sections.length === 0) {
    const verdict = isCatchingUp ? 'catchingUp' : emptyVerdict(results);
    return (
      <Hero
        icon={verdict === 'nothing' ? 'check' : 'magnify'}
        title={t(`results.${verdict}`)}
        body={checked}
      />
    );
  }
  const safe = sumOf(countsByGroup.map(counts => counts.safe));
  const toLook = sumOf(
    countsByGroup.flatMap(each => [each.cautioned, each.originals, each.favourites]),
  );
  return (
    <Card>
      <View>
        <Heading variant="headlineMedium">
          {t('results.safe', { size: format.size(safe.bytes) })}
        </Heading>
        <Note>
          {[
            ...(toLook.count > 0 ? [t('results.toLook', { size: format.size(toLook.bytes) })] : []),
            checked,
          ].join(' · ')}
        </Note>
      </View>
      <Button
        icon="check-all"
        label={safe.count === 0 ? t('select.noSafe') : t('select.safe', { count: safe.count })}
        disabled={safe.count === 0}
        onPress={selectAll}
      />
      <KeepOriginalsButton categories={COPY_CATEGORIES} />
    </Card>
  );
}
