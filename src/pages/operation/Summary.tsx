import compact from 'lodash/compact';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { layout } from '../../components/theme/layout';
import { ReportView } from '../../components/cards/ReportView';
import { ResultHeading } from '../../components/cards/ResultHeading';
import { SavingNotices } from '../../components/status/SavingNotices';
import { ButtonRow, Footer } from '../../components/screen/ScrollBody';
import { Note } from '../../components/theme/Typography';
import type { CleanupRecord } from '../../hooks/history/rules/CleanupRecord';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { OperationSummary } from '../../hooks/operations/operationSlice';
import { isDirect, rowOf } from '../../hooks/operations/rules/operationTable';
import { useOperation } from '../../hooks/operations/useOperation';
import { useReport } from '../../hooks/presenting/useReport';
import { useSaving } from '../../hooks/saving/useSaving';
import { ArrivalFolders } from './ArrivalFolders';
import { ExceptionList } from './ExceptionList';
import { GoalOutcome } from './GoalOutcome';
import { Remarks } from './Remarks';
import { useResultText } from '../../hooks/presenting/useResultText';

function Actions({
  run,
  children,
}: Pick<OperationSummary, 'run'> & { children?: ReactNode }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { undo, freeWhatWasMoved, close } = useOperation();
  const row = rowOf(run.name);
  return (
    <>
      <SavingNotices {...useSaving()} />
      <Footer>
        {row.summary?.offersToFree && run.arrivals.length > 0 && (
          <Button
            kind="dangerTonal"
            label={t('operation.freeNow', { size: format.size(run.bytes) })}
            onPress={freeWhatWasMoved}
          />
        )}
        <ButtonRow>
          {row.undo && run.hasDoneAnything && (
            <Button
              kind="tonal"
              icon="undo"
              label={t('bin.undo')}
              onPress={undo}
              style={layout.grow}
            />
          )}
          {children}
          <Button label={t('common.done')} onPress={close} style={layout.grow} />
        </ButtonRow>
      </Footer>
    </>
  );
}

function WithReport({
  record,
  ...summary
}: OperationSummary & { record: CleanupRecord }): ReactElement {
  const t = useTranslate();
  const { handled, failures } = summary.run;
  const report = useReport(record);
  const [includesNames, setIncludesNames] = useState(false);
  return (
    <>
      <ExceptionList run={summary.run}>
        <ReportView {...report}>
          <Remarks {...summary} />
          <GoalOutcome />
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
      </ExceptionList>
      <Actions run={summary.run}>
        {handled.length + failures.length > 0 && (
          <Button
            kind="tonal"
            icon="share-variant-outline"
            label={t('report.shareReport')}
            onPress={() => report.share(includesNames ? handled : [])}
            style={layout.grow}
          />
        )}
      </Actions>
    </>
  );
}

/** One line, where all went well. */
function WithoutReport(summary: OperationSummary): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const resultOf = useResultText();
  const { run } = summary;
  const { handled, failures, bytes } = run;
  const { total, namesFolders, showsFreeSpace } = rowOf(run.name).summary ?? {};
  const count = handled.length;
  return (
    <>
      <ExceptionList run={run}>
        <ResultHeading
          isClean={run.hasEnded && run.hasDoneAnything && failures.length === 0}
          headline={resultOf(run)}
          counts={compact([
            count > 0 && total === 'size' && format.size(bytes),
            count > 0 && total === 'filesAndSize' && format.tally({ count, bytes }),
            failures.length > 0 && t('report.failed', { count: failures.length }),
          ]).join(', ')}
        />
        {namesFolders && <ArrivalFolders run={run} />}
        <Remarks {...summary} />
        {showsFreeSpace && run.record && <GoalOutcome />}
      </ExceptionList>
      <Actions run={run} />
    </>
  );
}

/** An operation that was confirmed has a report. */
export function Summary(summary: OperationSummary): ReactElement | null {
  const { name, record } = summary.run;
  if (isDirect(name)) return <WithoutReport {...summary} />;
  return record && <WithReport {...summary} record={record} />;
}
