import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { Notice } from '../../components/status/Notice';
import { TextField } from '../../components/controls/TextField';
import { Note, Text } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import {
  parseThreshold,
  THRESHOLD_RANGES,
  type Thresholds,
} from '../../hooks/settings/settingRules';

export type ThresholdTexts = Record<keyof Thresholds, string>;

interface Props {
  control: Control<ThresholdTexts>;
  name: keyof Thresholds;
  onSubmit(): void;
}

export function ThresholdField({ control, name, onSubmit }: Props): ReactElement {
  const t = useTranslate();
  const range = THRESHOLD_RANGES[name];
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => parseThreshold(text, range) !== null },
  });
  const label = t(`settings.${name}.label`);
  return (
    <View style={layout.tightStack}>
      {/* Above the field, where it can wrap: Paper's floating label is cut to one line. */}
      <Text variant="labelLarge">{label}</Text>
      <TextField
        ref={field.ref}
        inputMode="numeric"
        aria-label={label}
        value={field.value}
        error={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={() => onSubmit()}
      />
      {fieldState.invalid ? (
        <Notice tone="error" text={t('settings.invalid', { ...range })} />
      ) : (
        <Note variant="bodySmall">{t(`settings.${name}.range`, { ...range })}</Note>
      )}
    </View>
  );
}
