import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '../components/MessageSheet';
import { usePermissions } from '../hooks/permissions/usePermissions';
import { DeletionSheet } from '../pages/deletion/DeletionSheet';
import { KeepSheet } from '../pages/keeping/KeepSheet';

/** Above every screen. Navigation starts afresh when Android recreates the Activity, and a deletion goes on. */
export function Sheets(): ReactElement {
  const { t } = useTranslation();
  const { hasOpeningFailed, dismissFailure } = usePermissions();
  return (
    <>
      <DeletionSheet />
      <KeepSheet />
      {hasOpeningFailed && (
        <MessageSheet text={t('permissions.openingFailed')} onClose={dismissFailure} />
      )}
    </>
  );
}
