import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { Heading } from '../../components/theme/Typography';
import { useLanguageChoice } from '../../hooks/language/useLanguageChoice';
import { useTranslate } from '../../hooks/language/useTranslate';
import { LANGUAGE_CHOICES, LANGUAGES } from '../../hooks/settings/rules/languages';

export function LanguageCard(): ReactElement {
  const t = useTranslate();
  const { chosen, choose } = useLanguageChoice();
  return (
    <Card>
      <Heading>{t('settings.language.title')}</Heading>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        {LANGUAGE_CHOICES.map(language => (
          <ChoiceRow
            key={language}
            kind="radio"
            label={language === 'system' ? t('settings.language.system') : LANGUAGES[language].name}
            isOn={chosen === language}
            onPress={() => choose(language)}
          />
        ))}
      </View>
    </Card>
  );
}
