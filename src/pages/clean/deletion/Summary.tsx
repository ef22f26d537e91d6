import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ReportView } from '../../../components/ReportView';
import { SavingNotices } from '../../../components/SavingNotices';
import { Footer } from '../../../components/ScrollBody';
import { space, TOUCH_TARGET } from '../../../components/theme';
import { Heading, Note } from '../../../components/Typography';
import type { DeletionSummary } from '../../../hooks/deletion/deletionSlice';
import { useReport } from '../../../hooks/history/useReport';
import { useSaving } from '../../../hooks/store/useSaving';
import { SheetList } from './SheetList';

interface Props {
  summary: DeletionSummary;
  onDone(): void;
}

export function Summary({ summary, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { record, deleted, failures, untouchedCount } = summary;
  const report = useReport(record);
  const saving = useSaving();
  const [includesNames, setIncludesNames] = useState(false);
  const header = (
    <>
      <ReportView {...report} />
      {untouchedCount > 0 && <Notice text={t('deletion.stopped', { count: untouchedCount })} />}
      <SavingNotices {...saving} />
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
        {/* Text lies where "Delete permanently" was, so that a double tap cannot close the summary. */}
        <View style={styles.note}>
          <Note variant="bodySmall" style={layout.centredText}>
            {t('report.noPaths')}
          </Note>
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  note: { minHeight: TOUCH_TARGET - space.sm, justifyContent: 'center' },
});
