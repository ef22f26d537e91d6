import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { ScrollBody } from '../../components/ScrollBody';
import { WithoutIndex } from '../../components/WithoutIndex';
import { useIndexOnDemand, useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { useIndexStatus } from '../../hooks/presenting/useIndexStatus';

/** Its children, once the bin has been listed. Until then it says why not. */
export function WithBin({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const status = useIndexStatus();
  const index = useKnownIndex();
  const isClosed = usePermissions().access?.allFiles === false;
  useIndexOnDemand(!isClosed, 'whole');
  if (!isClosed) return index?.access.allFiles ? children : <WithoutIndex {...status} />;
  return (
    <ScrollBody
      footer={<Button label={t('permissions.grantAllFiles')} onPress={status.askForAllFiles} />}
    >
      <Hero
        icon="folder-lock-outline"
        tone="caution"
        title={t('files.unseen')}
        body={t('bin.unseen')}
      />
    </ScrollBody>
  );
}
