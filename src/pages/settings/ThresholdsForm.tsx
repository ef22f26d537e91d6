import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { layout } from '../../components/theme/layout';
import { Live } from '../../components/status/Live';
import { Heading, Note } from '../../components/theme/Typography';
import { useTranslate } from '../../hooks/language/useTranslate';
import { parseThreshold, THRESHOLD_RANGES } from '../../hooks/settings/settingRules';
import { useSettings } from '../../hooks/settings/useSettings';
import { LeaveGuard } from './LeaveGuard';
import { ThresholdField, type ThresholdTexts } from './ThresholdField';

export function ThresholdsForm(): ReactElement {
  const t = useTranslate();
  const { settings, save } = useSettings();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm<ThresholdTexts>({
    values: {
      largeFileMB: String(settings.largeFileMB),
      oldFileDays: String(settings.oldFileDays),
    },
  });

  const submit = handleSubmit(async texts => {
    const largeFileMB = parseThreshold(texts.largeFileMB, THRESHOLD_RANGES.largeFileMB);
    const oldFileDays = parseThreshold(texts.oldFileDays, THRESHOLD_RANGES.oldFileDays);
    if (largeFileMB === null || oldFileDays === null) return;
    reset({ largeFileMB: String(largeFileMB), oldFileDays: String(oldFileDays) });
    setIsSaved(await save({ largeFileMB, oldFileDays }));
  });

  return (
    <Card>
      <Heading>{t('settings.thresholds')}</Heading>
      <ThresholdField control={control} name="largeFileMB" onSubmit={submit} />
      <ThresholdField control={control} name="oldFileDays" onSubmit={submit} />
      <Button label={t('settings.save')} onPress={submit} />
      <Live>
        {isSaved && !formState.isDirty && (
          <Note style={layout.centredText}>{t('settings.saved')}</Note>
        )}
      </Live>
      <LeaveGuard hasUnsavedText={formState.isDirty} />
    </Card>
  );
}
