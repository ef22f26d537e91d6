import compact from 'lodash/compact';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { layout } from '../../components/layout';
import { ReportView } from '../../components/ReportView';
import { ResultHeading } from '../../components/ResultHeading';
import { SavingNotices } from '../../components/SavingNotices';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { Note } from '../../components/Typography';
import type { CleanupRecord } from '../../hooks/history/CleanupRecord';
import { useFormat } from '../../hooks/language/useFormat';
import type { OperationSummary } from '../../hooks/operations/operationSlice';
import { OPERATIONS } from '../../hooks/operations/rules/operations';
import { useOperation } from '../../hooks/operations/useOperation';
import { useReport } from '../../hooks/presenting/useReport';
import { useSaving } from '../../hooks/saving/useSaving';
import { FailureList } from './FailureList';
import { GoalOutcome } from './GoalOutcome';
import { Remarks } from './Remarks';

function Actions({
  run,
  children,
}: Pick<OperationSummary, 'run'> & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { undo, freeWhatWasMoved, close } = useOperation();
  const hasMovedToBin = run.name === 'bin' && run.arrivals.length > 0;
  return (
    <>
      <SavingNotices {...useSaving()} />
      <Footer>
        {hasMovedToBin && (
          <Button
            kind="dangerTonal"
            label={t('operation.freeNow', { size: format.size(run.bytes) })}
            onPress={freeWhatWasMoved}
          />
        )}
        <ButtonRow>
          {OPERATIONS[run.name].undoneBy && run.arrivals.length > 0 && (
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
  const { t } = useTranslation();
  const { handled, failures } = summary.run;
  const report = useReport(record);
  const [includesNames, setIncludesNames] = useState(false);
  return (
    <>
      <FailureList failures={failures}>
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
      </FailureList>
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

function WithoutReport(summary: OperationSummary): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, handled, failures, bytes, hasEnded } = summary.run;
  const { words } = OPERATIONS[name];
  return (
    <>
      <FailureList failures={failures}>
        <ResultHeading
          isClean={hasEnded && failures.length === 0}
          headline={t(`${words}.${hasEnded ? 'headline' : 'interrupted'}`, {
            count: handled.length,
            size: format.size(bytes),
          })}
          counts={compact([
            format.size(bytes),
            failures.length > 0 && t('report.failed', { count: failures.length }),
          ]).join(', ')}
        />
        <Remarks {...summary} />
      </FailureList>
      <Actions run={summary.run} />
    </>
  );
}

/** An operation that leaves a record of its own has a report. */
export function Summary(summary: OperationSummary): ReactElement {
  const { name, record } = summary.run;
  return OPERATIONS[name].recordedAs && record ? (
    <WithReport {...summary} record={record} />
  ) : (
    <WithoutReport {...summary} />
  );
}
