import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { useTranslate } from '../../hooks/language/useTranslate';

/** Asks before the screen closes on text that was typed and not saved. */
export function LeaveGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <QuestionSheet
        title={t('settings.leave.title')}
        body={t('settings.leave.body')}
        confirmLabel={t('settings.leave.discard')}
        cancelLabel={t('settings.leave.stay')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}
