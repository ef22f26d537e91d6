import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TABS } from '../../components/tabs';
import { useLaunch } from '../../hooks/launch/useLaunch';
import { usePermissions } from '../../hooks/permissions/usePermissions';

const PROMISES = [
  { key: 'local', icon: 'cellphone-lock' },
  { key: 'manual', icon: 'gesture-tap' },
  { key: 'access', icon: 'shield-key-outline' },
] as const;

export function OnboardingPage(): ReactElement {
  const { t } = useTranslation();
  const { finishOnboarding } = useLaunch();
  const { askForMedia, openSettings } = usePermissions();

  // Finished first, because the app may be killed while the system's page is open.
  const finishAnd = (ask: () => void) => (): void => {
    finishOnboarding();
    ask();
  };

  return (
    <Screen>
      <ScrollBody
        footer={
          <>
            <Button
              label={t('permissions.grantAllFiles')}
              onPress={finishAnd(() => openSettings('allFiles'))}
            />
            <Button
              kind="tonal"
              label={t('permissions.grantMedia')}
              onPress={finishAnd(askForMedia)}
            />
            <Button
              kind="text"
              label={t('onboarding.continueLimited')}
              onPress={finishOnboarding}
            />
          </>
        }
      >
        <Hero icon="broom" title={t('onboarding.title')} body={t('onboarding.body')} />
        <Card>
          {PROMISES.map(({ key, icon }) => (
            <InfoRow
              key={key}
              icon={icon}
              title={t(`onboarding.${key}.title`)}
              body={t(`onboarding.${key}.body`)}
            />
          ))}
        </Card>
        <Card>
          {TABS.map(({ name, title, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              tone="neutral"
              title={t(title)}
              body={t(`onboarding.tabs.${name}`)}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
