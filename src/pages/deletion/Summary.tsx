import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ReportView } from '../../components/ReportView';
import { SavingNotices } from '../../components/SavingNotices';
import { Footer } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { Heading, Note } from '../../components/Typography';
import type { DeletionSummary } from '../../hooks/deletion/deletionSlice';
import { useReport } from '../../hooks/history/useReport';
import { useSaving } from '../../hooks/store/useSaving';
import { SheetList } from './SheetList';

interface Props {
  summary: DeletionSummary;
  onDone(): void;
}

export function Summary({ summary, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { record, deleted, failures, untouchedCount, wasDeclined, lostKeptCount } = summary;
  const report = useReport(record);
  const saving = useSaving();
  const [includesNames, setIncludesNames] = useState(false);
  const header = (
    <>
      <ReportView {...report} />
      {lostKeptCount > 0 && (
        <Notice tone="error" text={t('deletion.keptLost', { count: lostKeptCount })} />
      )}
      {untouchedCount > 0 && (
        <Notice
          text={t(wasDeclined ? 'deletion.declined' : 'deletion.stopped', {
            count: untouchedCount,
          })}
        />
      )}
      {failures.length > 0 && <Heading variant="titleSmall">{t('deletion.failuresTitle')}</Heading>}
    </>
  );
  return (
    <>
      <SheetList
        header={header}
        rows={failures}
        describe={({ item, outcome }) => ({ item, remark: t(`outcome.${outcome}`) })}
      />
      <SavingNotices {...saving} />
      <Footer>
        <ChoiceRow
          kind="switch"
          label={t('report.includeNames')}
          isOn={includesNames}
          onPress={() => setIncludesNames(!includesNames)}
        />
        <View style={styles.buttons}>
          <Button
            kind="tonal"
            icon="share-variant-outline"
            label={t('report.shareReport')}
            onPress={() => report.share(includesNames ? deleted : [])}
            style={styles.button}
          />
          <Button label={t('common.done')} onPress={onDone} style={styles.button} />
        </View>
        <Note variant="bodySmall" style={layout.centredText}>
          {t('report.noPaths')}
        </Note>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
