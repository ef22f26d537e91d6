import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaAccess, SettingsPage } from 'storage-module';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { Note } from '../../components/Typography';

const LOOKS = {
  granted: { icon: 'check', tone: 'primary' },
  limited: { icon: 'circle-half-full', tone: 'caution' },
  denied: { icon: 'lock-outline', tone: 'neutral' },
} as const;

interface Props {
  permission: SettingsPage;
  status: MediaAccess;
  children: ReactNode;
}

export function PermissionCard({ permission, status, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <InfoRow
        {...LOOKS[status]}
        title={t(`permissions.${permission}.title`)}
        body={t(`permissions.status.${status}`)}
      />
      <Note>{t(`permissions.${permission}.enables`)}</Note>
      {children}
    </Card>
  );
}
