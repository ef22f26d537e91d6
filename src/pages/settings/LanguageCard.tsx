import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Heading } from '../../components/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import { LANGUAGE_CHOICES, LANGUAGES } from '../../hooks/settings/rules/languages';
import { useSettings } from '../../hooks/settings/useSettings';

export function LanguageCard(): ReactElement {
  const t = useTranslate();
  const { settings, save } = useSettings();
  return (
    <Card>
      <Heading>{t('settings.language.title')}</Heading>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        {LANGUAGE_CHOICES.map(language => (
          <ChoiceRow
            key={language}
            kind="radio"
            label={language === 'system' ? t('settings.language.system') : LANGUAGES[language].name}
            isOn={settings.language === language}
            onPress={() => save({ language })}
          />
        ))}
      </View>
    </Card>
  );
}
