import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Locked } from '../../components/status/Locked';
import { WithoutIndex } from '../../components/status/WithoutIndex';
import { useIndexOnDemand, useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { useIndexStatus } from '../../hooks/presenting/useIndexStatus';

/** Its children, once the bin has been listed. Until then it says why not. */
export function WithBin({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslate();
  const status = useIndexStatus();
  const index = useKnownIndex();
  const isClosed = usePermissions().access?.allFiles === false;
  useIndexOnDemand(!isClosed, 'whole');
  if (!isClosed) return index?.access.allFiles ? children : <WithoutIndex {...status} />;
  return (
    <Locked title={t('files.unseen')} body={t('bin.unseen')}>
      <Button label={t('permissions.grantAllFiles')} onPress={status.askForAllFiles} />
    </Locked>
  );
}
