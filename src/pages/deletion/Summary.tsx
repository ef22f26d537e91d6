import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ReportView } from '../../components/ReportView';
import { SavingNotices } from '../../components/SavingNotices';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { Heading, Note } from '../../components/Typography';
import type { DeletionSummary } from '../../hooks/deletion/deletionSlice';
import { useReport } from '../../hooks/history/useReport';
import { useFormat } from '../../hooks/language/useFormat';
import { useSaving } from '../../hooks/store/useSaving';
import { SheetList } from './SheetList';

interface Props {
  summary: DeletionSummary;
  onDone(): void;
}

export function Summary({ summary, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { record, deleted, failures, untouchedCount, wasDeclined, lostKeptCount } = summary;
  const report = useReport(record);
  const [includesNames, setIncludesNames] = useState(false);
  const outcomes = useMemo(
    () => new Map(failures.map(({ item, outcome }) => [item, outcome])),
    [failures],
  );
  const failed = useMemo(() => [...outcomes.keys()], [outcomes]);
  const header = (
    <View style={[layout.gutter, layout.stack]}>
      <ReportView {...report}>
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
        {summary.freeSpace.map(({ volume, beforeBytes, afterBytes }) => (
          <Note key={volume.root}>
            {t('deletion.freeSpace', {
              volume: format.volume(volume),
              before: format.size(beforeBytes),
              after: format.size(afterBytes),
            })}
          </Note>
        ))}
      </ReportView>
      {deleted.length > 0 && (
        <View>
          <ChoiceRow
            kind="switch"
            label={t('report.includeNames')}
            isOn={includesNames}
            onPress={() => setIncludesNames(!includesNames)}
          />
          <Note variant="bodySmall">{t('report.noPaths')}</Note>
        </View>
      )}
      {failures.length > 0 && <Heading>{t('deletion.failuresTitle')}</Heading>}
    </View>
  );
  return (
    <>
      <SheetList
        header={header}
        files={failed}
        remarkOn={item => t(`outcome.${outcomes.get(item) ?? 'system'}`)}
      />
      <SavingNotices {...useSaving()} />
      <Footer>
        <ButtonRow>
          {deleted.length + failures.length > 0 && (
            <Button
              kind="tonal"
              icon="share-variant-outline"
              label={t('report.shareReport')}
              onPress={() => report.share(includesNames ? deleted : [])}
              style={layout.grow}
            />
          )}
          <Button label={t('common.done')} onPress={onDone} style={layout.grow} />
        </ButtonRow>
      </Footer>
    </>
  );
}
