import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { Hero } from '../../components/status/Hero';
import { InfoRow } from '../../components/cards/InfoRow';
import { Live } from '../../components/status/Live';
import { Loading } from '../../components/status/Loading';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Note } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import { levelOf } from '../../hooks/permissions/accessRules';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { PermissionCard } from './PermissionCard';

const LOOKS = {
  full: { icon: 'shield-check-outline', tone: 'primary' },
  limited: { icon: 'shield-half-full', tone: 'caution' },
  none: { icon: 'shield-off-outline', tone: 'caution' },
} as const;

export function PermissionsPage({ onBack }: { onBack(): void }): ReactElement {
  const t = useTranslate();
  const { access, hasUsageAccess, hasReadingFailed, refresh, askForMedia, openSettings } =
    usePermissions();
  const level = access && levelOf(access);
  return (
    <Screen title={t('permissions.title')} onBack={onBack}>
      {hasReadingFailed ? (
        <ScrollBody
          footer={
            <>
              <Button label={t('common.tryAgain')} onPress={refresh} />
              <Button
                kind="text"
                label={t('permissions.openAppSettings')}
                onPress={() => openSettings('media')}
              />
            </>
          }
        >
          <Hero icon="alert-circle-outline" tone="error" title={t('permissions.unread')} />
        </ScrollBody>
      ) : !level ? (
        <Loading label={t('common.reading')} />
      ) : (
        <ScrollBody>
          <Live>
            <Card>
              <InfoRow
                {...LOOKS[level]}
                title={t(`permissions.level.${level}`)}
                body={t(`permissions.reach.${level}`)}
              />
            </Card>
          </Live>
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
          <PermissionCard
            permission="usageAccess"
            status={hasUsageAccess === null ? null : hasUsageAccess ? 'granted' : 'denied'}
          >
            <Button
              kind="tonal"
              label={t(
                hasUsageAccess ? 'permissions.manageUsageAccess' : 'permissions.grantUsageAccess',
              )}
              onPress={() => openSettings('usageAccess')}
            />
            {!hasUsageAccess && (
              <Note variant="bodySmall">{t('permissions.usageAccess.hint')}</Note>
            )}
          </PermissionCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
