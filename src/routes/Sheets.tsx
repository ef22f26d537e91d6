import type { ReactElement } from 'react';
import { MessageSheet } from '../components/sheets/MessageSheet';
import { useTranslate } from '../hooks/language/useTranslate';
import { usePermissions } from '../hooks/permissions/usePermissions';
import { FilingSheets } from '../pages/filing/FilingSheets';
import { KeepSheet } from '../pages/keepList/KeepSheet';
import { CutShortSheet } from '../pages/operation/CutShortSheet';
import { OperationSheet } from '../pages/operation/OperationSheet';

/** Above every screen. Navigation starts afresh when Android recreates the Activity, and a deletion goes on. */
export function Sheets(): ReactElement {
  const t = useTranslate();
  const { hasOpeningFailed, dismissFailure } = usePermissions();
  return (
    <>
      <OperationSheet />
      <CutShortSheet />
      <KeepSheet />
      <FilingSheets />
      {hasOpeningFailed && (
        <MessageSheet text={t('permissions.openingFailed')} onClose={dismissFailure} />
      )}
    </>
  );
}
