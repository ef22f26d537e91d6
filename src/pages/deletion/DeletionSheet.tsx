import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useDeletion } from '../../hooks/deletion/useDeletion';
import { Confirm } from './Confirm';
import { Deleting } from './Deleting';
import { RestoreSummary } from './RestoreSummary';
import { Summary } from './Summary';

export function DeletionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { state, confirm, stop, close } = useDeletion();
  if (state.phase === 'idle') return null;
  const label =
    state.phase === 'deleting'
      ? t(`deletion.working.${state.action}`)
      : t(
          `deletion.sheet.${state.phase === 'done' && state.summary.action === 'restore' ? 'restored' : state.phase}`,
        );
  return (
    <Sheet label={label} onDismiss={close}>
      {state.phase === 'confirming' && (
        <Confirm plan={state.plan} onConfirm={confirm} onCancel={close} />
      )}
      {state.phase === 'deleting' && (
        <Deleting
          action={state.action}
          total={state.plan.items.length}
          progress={state.progress}
          isStopping={state.isStopping}
          onStop={stop}
        />
      )}
      {state.phase === 'done' &&
        (state.summary.action !== 'restore' && state.summary.record ? (
          <Summary summary={state.summary} record={state.summary.record} onDone={close} />
        ) : (
          <RestoreSummary summary={state.summary} onDone={close} />
        ))}
    </Sheet>
  );
}
