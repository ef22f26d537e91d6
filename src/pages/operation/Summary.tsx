import compact from 'lodash/compact';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { layout } from '../../components/layout';
import { ReportView } from '../../components/ReportView';
import { ResultHeading } from '../../components/ResultHeading';
import { SavingNotices } from '../../components/SavingNotices';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { Note } from '../../components/Typography';
import type { CleanupRecord } from '../../hooks/history/rules/CleanupRecord';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { OperationSummary } from '../../hooks/operations/operationSlice';
import {
  isDirect,
  OPERATIONS,
  type DirectOperation,
} from '../../hooks/operations/rules/operations';
import { useOperation } from '../../hooks/operations/useOperation';
import { useReport } from '../../hooks/presenting/useReport';
import { useSaving } from '../../hooks/saving/useSaving';
import { ExceptionList } from './ExceptionList';
import { GoalOutcome } from './GoalOutcome';
import { Remarks } from './Remarks';

function Actions({
  run,
  children,
}: Pick<OperationSummary, 'run'> & { children?: ReactNode }): ReactElement {
  const t = useTranslate();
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
          {OPERATIONS[run.name].undoneBy && run.hasDoneAnything && (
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
function WithoutReport({
  name,
  ...summary
}: OperationSummary & { name: DirectOperation }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { handled, failures, bytes, hasEnded, hasDoneAnything, transfer, record } = summary.run;
  const { words } = OPERATIONS[name];
  const count = handled.length;
  const target = transfer?.target ?? '';
  const result = hasDoneAnything
    ? t(`${words}.result`, {
        count,
        target: typeof target === 'string' ? format.name(target) : format.folder(target),
      })
    : t(`${words}.nothing`);
  return (
    <>
      <ExceptionList run={summary.run}>
        <ResultHeading
          isClean={hasEnded && hasDoneAnything && failures.length === 0}
          headline={hasEnded ? result : t('operation.interrupted', { count })}
          counts={compact([
            count > 0 &&
              name !== 'rename' &&
              (name === 'restore' ? format.size(bytes) : format.tally({ count, bytes })),
            failures.length > 0 && t('report.failed', { count: failures.length }),
          ]).join(', ')}
        />
        <Remarks {...summary} />
        {name === 'move' && record && <GoalOutcome />}
      </ExceptionList>
      <Actions run={summary.run} />
    </>
  );
}

/** An operation that was confirmed has a report. */
export function Summary(summary: OperationSummary): ReactElement | null {
  const { name, record } = summary.run;
  if (isDirect(name)) return <WithoutReport {...summary} name={name} />;
  return record && <WithReport {...summary} record={record} />;
}
