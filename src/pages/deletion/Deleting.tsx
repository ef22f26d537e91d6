import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { DeletionAction } from 'storage-module';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Live } from '../../components/Live';
import { Meter } from '../../components/Meter';
import { ScrollBody } from '../../components/ScrollBody';
import { Heading, Note } from '../../components/Typography';
import type { DeletionProgress } from '../../hooks/deletion/deletionSlice';
import { useFormat } from '../../hooks/language/useFormat';

interface Props {
  action: DeletionAction;
  total: number;
  progress: DeletionProgress;
  isStopping: boolean;
  onStop(): void;
}

export function Deleting({ action, total, progress, isStopping, onStop }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t(isStopping ? 'deletion.stopping' : `deletion.working.${action}`);
  const { checked, bytes } = progress;
  return (
    <ScrollBody isInSheet>
      <View style={layout.wrappingRow}>
        <Live>
          <Heading variant="headlineSmall">{title}</Heading>
        </Live>
        <Button kind="tonal" label={t('deletion.stop')} disabled={isStopping} onPress={onStop} />
      </View>
      <Meter fraction={checked / total} label={title} />
      <Text variant="titleMedium">
        {t(`deletion.progress.${action}`, {
          checked: Math.floor(checked),
          total,
          size: format.size(bytes),
        })}
      </Text>
      <Note>{t('deletion.keepOpen')}</Note>
    </ScrollBody>
  );
}
