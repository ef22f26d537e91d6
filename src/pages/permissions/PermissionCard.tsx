import type { ReactElement, ReactNode } from 'react';
import type { MediaAccess, Permission } from 'storage-module';
import { Card } from '../../components/cards/Card';
import { InfoRow } from '../../components/cards/InfoRow';
import { Note } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';

const LOOKS = {
  granted: { icon: 'check', tone: 'primary' },
  limited: { icon: 'circle-half-full', tone: 'caution' },
  denied: { icon: 'lock-outline', tone: 'neutral' },
} as const;

interface Props {
  permission: Permission;
  /** Null when the system did not say. */
  status: MediaAccess | null;
  children: ReactNode;
}

export function PermissionCard({ permission, status, children }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Card>
      <InfoRow
        {...LOOKS[status ?? 'denied']}
        title={t(`permissions.${permission}.title`)}
        body={t(status ? `permissions.status.${status}` : 'common.notAvailable')}
      />
      <Note>{t(`permissions.${permission}.enables`)}</Note>
      {children}
    </Card>
  );
}
