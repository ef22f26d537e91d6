import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero } from '../../../components/Hero';
import { IndexNotices } from '../../../components/IndexNotices';
import { Notice } from '../../../components/Notice';
import { space } from '../../../components/theme';
import { Heading, Note } from '../../../components/Typography';
import type { Tally } from '../../../hooks/fileIndex/rules/Tally';
import type { ScanResults } from '../../../hooks/junk/runScan';
import { useScan } from '../../../hooks/junk/useScan';
import { useFormat } from '../../../hooks/language/useFormat';
import { CoverageBanner } from '../CoverageBanner';

interface Props {
  results: ScanResults;
  total: Tally;
}

/** "Nothing to clean" is a claim about the whole phone. */
function emptyVerdict(results: ScanResults): 'nothing' | 'nothingSeen' | 'nothingChecked' {
  if (results.filesChecked === 0) return 'nothingChecked';
  const sawAll = results.status === 'done' && results.access.allFiles && results.unreadable === 0;
  return sawAll ? 'nothing' : 'nothingSeen';
}

export function ResultsHeader({ results, total }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOutdated, isAccessLost } = useScan();
  const checked = t('clean.filesChecked', { count: results.filesChecked });
  const verdict = emptyVerdict(results);
  return (
    <View style={styles.header}>
      {total.count === 0 ? (
        <Hero
          icon={verdict === 'nothing' ? 'check' : 'magnify'}
          title={t(`results.${verdict}`)}
          body={checked}
        />
      ) : (
        <View style={styles.total}>
          <Heading variant="headlineMedium">
            {t('results.toReview', { size: format.size(total.bytes) })}
          </Heading>
          <Note>{`${t('results.listed', { count: total.count })} · ${checked}`}</Note>
        </View>
      )}
      {isAccessLost && <Notice tone="error" text={t('results.accessLost')} />}
      {isOutdated && <Notice tone="caution" text={t('results.outdated')} />}
      <IndexNotices {...results} />
      <CoverageBanner scanned={results.access} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  total: { paddingBottom: space.sm },
});
