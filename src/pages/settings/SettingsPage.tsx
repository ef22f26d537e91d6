import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { layout } from '../../components/theme/layout';
import { LinkCard } from '../../components/cards/LinkCard';
import { SavingNotices } from '../../components/status/SavingNotices';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useIsKeepListUnread, useKeepList } from '../../hooks/keepList/useKeepList';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSaving } from '../../hooks/saving/useSaving';
import { ClearHistoryCard } from './ClearHistoryCard';
import { LanguageCard } from './LanguageCard';
import { ThresholdsForm } from './ThresholdsForm';

export function SettingsPage({
  onBack,
  onOpenKeepList,
}: {
  onBack(): void;
  onOpenKeepList(): void;
}): ReactElement {
  const t = useTranslate();
  const count = useKeepList().entries.length;
  const isUnread = useIsKeepListUnread();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen title={t('settings.title')} onBack={onBack}>
        <ScrollBody>
          <ThresholdsForm />
          <LinkCard
            icon="pin-outline"
            title={t('keepList.title')}
            body={isUnread ? t('common.notAvailable') : t('keepList.entries', { count })}
            onPress={onOpenKeepList}
          />
          <LanguageCard />
          <ClearHistoryCard />
        </ScrollBody>
        <SavingNotices {...useSaving()} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
