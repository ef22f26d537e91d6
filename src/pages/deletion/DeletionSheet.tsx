import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useDeletion } from '../../hooks/deletion/useDeletion';
import { Confirm } from './Confirm';
import { Deleting } from './Deleting';
import { Summary } from './Summary';

export function DeletionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { state, confirm, stop, close } = useDeletion();
  if (state.phase === 'idle') return null;
  return (
    <Sheet label={t(`deletion.sheet.${state.phase}`)} onDismiss={close}>
      {state.phase === 'confirming' && (
        <Confirm plan={state.plan} onConfirm={confirm} onCancel={close} />
      )}
      {state.phase === 'deleting' && (
        <Deleting
          total={state.plan.items.length}
          progress={state.progress}
          isStopping={state.isStopping}
          onStop={stop}
        />
      )}
      {state.phase === 'done' && <Summary summary={state.summary} onDone={close} />}
    </Sheet>
  );
}
