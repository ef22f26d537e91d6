import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { layout } from '../../components/layout';
import { SavingNotices } from '../../components/SavingNotices';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useSaving } from '../../hooks/store/useSaving';
import { ClearHistoryCard } from './ClearHistoryCard';
import { LanguageCard } from './LanguageCard';
import { ThresholdsForm } from './ThresholdsForm';

export function SettingsPage({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen title={t('settings.title')} onBack={onBack}>
        <ScrollBody>
          <ThresholdsForm />
          <LanguageCard />
          <ClearHistoryCard />
        </ScrollBody>
        <SavingNotices {...useSaving()} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
