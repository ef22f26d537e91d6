import type { ReactElement } from 'react';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslate } from '../../hooks/language/useTranslate';
import { isDirect, OPERATIONS } from '../../hooks/operations/rules/operationTable';
import { useOperation } from '../../hooks/operations/useOperation';
import { Confirm } from './Confirm';
import { Running } from './Running';
import { Summary } from './Summary';

/** The confirm, the progress and the summary of every operation. */
export function OperationSheet(): ReactElement | null {
  const t = useTranslate();
  const { state, confirm, stop, close } = useOperation();
  if (state.phase === 'idle') return null;
  function label(): string {
    if (state.phase === 'running') return t(`${OPERATIONS[state.name].words}.working`);
    if (state.phase !== 'done') return t('operation.confirming');
    return t(isDirect(state.run.name) ? 'operation.summary' : 'operation.cleanupSummary');
  }
  return (
    <Sheet label={label()} onDismiss={close}>
      {state.phase === 'confirming' && (
        <Confirm plan={state.plan} onConfirm={confirm} onCancel={close} />
      )}
      {state.phase === 'running' && <Running operation={state} onStop={stop} />}
      {state.phase === 'done' && <Summary {...state} />}
    </Sheet>
  );
}
