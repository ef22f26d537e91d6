import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { Hero } from '../../components/status/Hero';
import { InfoRow } from '../../components/cards/InfoRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { TABS } from '../../components/screen/tabs';
import { space } from '../../components/theme/theme';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useLaunch } from '../../hooks/launch/useLaunch';
import { usePermissions } from '../../hooks/permissions/usePermissions';

const PROMISES = [
  { key: 'local', icon: 'cellphone-lock' },
  { key: 'manual', icon: 'gesture-tap' },
  { key: 'access', icon: 'shield-key-outline' },
] as const;

const LOW_SCREEN_DP = 480;

export function OnboardingPage(): ReactElement {
  const t = useTranslate();
  const { finishOnboarding } = useLaunch();
  const { askForMedia, openSettings } = usePermissions();

  // On its side, a phone has no room for three buttons above each other.
  const isLow = useWindowDimensions().height < LOW_SCREEN_DP;

  // Finished first, because the app may be killed while the system's page is open.
  const finishAnd = (ask: () => void) => (): void => {
    finishOnboarding();
    ask();
  };

  return (
    <Screen>
      <ScrollBody
        footer={
          <View style={isLow ? styles.buttonsInLine : styles.buttons}>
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
          </View>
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

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  buttonsInLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
});
