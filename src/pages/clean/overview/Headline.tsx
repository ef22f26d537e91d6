import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hero } from '../../../components/Hero';
import { Live } from '../../../components/Live';
import { Meter } from '../../../components/Meter';
import { Heading, Note } from '../../../components/Typography';
import { sumOf } from '../../../hooks/fileIndex/rules/Tally';
import type { Makeup } from '../../../hooks/junk/rules/bulkRules';
import type { Section } from '../../../hooks/junk/rules/Findings';
import { CATEGORIES, isDuplicate } from '../../../hooks/junk/rules/JunkItem';
import type { ScanResults } from '../../../hooks/junk/rules/ScanResults';
import { useReview } from '../../../hooks/junk/useReview';
import { useRunningScan } from '../../../hooks/junk/useScan';
import { useFormat } from '../../../hooks/language/useFormat';
import { KeepOriginalsButton } from '../KeepOriginalsButton';

interface Props {
  results: ScanResults;
  sections: readonly Section[];
  makeups: Makeup[];
}

const DUPLICATES = CATEGORIES.filter(isDuplicate);

/** "Nothing to clean" is a claim about the whole phone. */
function emptyVerdict(results: ScanResults): 'nothing' | 'nothingSeen' | 'nothingChecked' {
  if (results.filesChecked === 0) return 'nothingChecked';
  const sawAll = results.status === 'done' && results.access.allFiles && results.unreadable === 0;
  return sawAll ? 'nothing' : 'nothingSeen';
}

function Comparing(): ReactElement | null {
  const { t } = useTranslation();
  const scan = useRunningScan();
  if (!scan) return null;
  const title = t(scan.isCancelling ? 'clean.progress.stopping' : 'clean.progress.comparing');
  return (
    <Card>
      <Live>
        <Heading variant="titleLarge">{title}</Heading>
      </Live>
      <Meter fraction={scan.compared ?? 0} label={title} />
      <Button
        kind="tonal"
        label={t('common.cancel')}
        disabled={scan.isCancelling}
        onPress={scan.cancel}
      />
    </Card>
  );
}

/** The one large figure: what is safe to clear, with the button that selects exactly that. */
export function Headline({ results, sections, makeups }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { selectAll } = useReview(sections);
  if (results.status === 'comparing') return <Comparing />;
  const checked = t('clean.filesChecked', { count: results.filesChecked });
  if (sections.length === 0) {
    const verdict = emptyVerdict(results);
    return (
      <Hero
        icon={verdict === 'nothing' ? 'check' : 'magnify'}
        title={t(`results.${verdict}`)}
        body={checked}
      />
    );
  }
  const safe = sumOf(makeups.map(makeup => makeup.safe));
  const originals = sumOf(makeups.map(makeup => makeup.originals));
  const toLook = sumOf([originals, ...makeups.map(makeup => makeup.cautioned)]);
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
      <KeepOriginalsButton categories={DUPLICATES} />
    </Card>
  );
}
