import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ReportView } from '../../components/ReportView';
import { SavingNotices } from '../../components/SavingNotices';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { Note } from '../../components/Typography';
import { useBinActions } from '../../hooks/bin/useBin';
import type { DeletionSummary } from '../../hooks/deletion/deletionSlice';
import { useKnownIndex, useLockHolder } from '../../hooks/fileIndex/useIndex';
import type { CleanupRecord } from '../../hooks/history/CleanupRecord';
import { useReport } from '../../hooks/history/useReport';
import { useFormat } from '../../hooks/language/useFormat';
import { useSaving } from '../../hooks/store/useSaving';
import { FailureList } from './FailureList';

interface Props {
  summary: DeletionSummary;
  record: CleanupRecord;
  onDone(): void;
}

export function Summary({ summary, record, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, handled, failures, untouchedCount, wasDeclined, lostKeptCount } = summary;
  const report = useReport(record, action === 'bin');
  const { undoMove } = useBinActions();
  const holder = useLockHolder();
  const canUndo = useKnownIndex() !== null && action === 'bin' && handled.length > 0;
  const [includesNames, setIncludesNames] = useState(false);
  return (
    <>
      <FailureList failures={failures}>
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
        {handled.length > 0 && (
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
        {canUndo && holder && <Note>{t(`lock.${holder}`)}</Note>}
      </FailureList>
      <SavingNotices {...useSaving()} />
      <Footer>
        <ButtonRow>
          {canUndo && (
            <Button
              kind="tonal"
              icon="undo"
              label={t('bin.undo')}
              disabled={holder !== null}
              onPress={undoMove}
              style={layout.grow}
            />
          )}
          {handled.length + failures.length > 0 && (
            <Button
              kind="tonal"
              icon="share-variant-outline"
              label={t('report.shareReport')}
              onPress={() => report.share(includesNames ? handled : [])}
              style={layout.grow}
            />
          )}
          <Button label={t('common.done')} onPress={onDone} style={layout.grow} />
        </ButtonRow>
      </Footer>
    </>
  );
}
