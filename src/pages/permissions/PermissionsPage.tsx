import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { hasAnyAccess } from '../../hooks/permissions/accessRules';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { PermissionCard } from './PermissionCard';

export function PermissionsPage({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const { access, hasOpeningFailed, askForMedia, openSettings } = usePermissions();
  const reach = access?.allFiles
    ? 'everything'
    : access && hasAnyAccess(access)
      ? 'media'
      : 'nothing';
  return (
    <Screen title={t('permissions.title')} onBack={onBack}>
      {access && (
        <ScrollBody>
          <Card aria-live="polite">
            <InfoRow
              icon={access.allFiles ? 'shield-check-outline' : 'shield-half-full'}
              tone={access.allFiles ? 'primary' : 'caution'}
              title={t(access.allFiles ? 'permissions.full' : 'permissions.limited')}
              body={t(`permissions.reach.${reach}`)}
            />
          </Card>
          {hasOpeningFailed && <Notice tone="error" text={t('permissions.openingFailed')} />}
          <PermissionCard permission="allFiles" status={access.allFiles ? 'granted' : 'denied'}>
            <Button
              kind={access.allFiles ? 'tonal' : 'filled'}
              label={t(
                access.allFiles ? 'permissions.manageAllFiles' : 'permissions.grantAllFiles',
              )}
              onPress={() => openSettings('allFiles')}
            />
          </PermissionCard>
          <PermissionCard permission="media" status={access.media}>
            {/* Android does not tell whether it will still show its dialog, so both ways are offered. */}
            {access.media !== 'granted' && (
              <Button kind="tonal" label={t('permissions.grantMedia')} onPress={askForMedia} />
            )}
            <Button
              kind={access.media === 'granted' ? 'tonal' : 'text'}
              label={t('permissions.openAppSettings')}
              onPress={() => openSettings('media')}
            />
          </PermissionCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
