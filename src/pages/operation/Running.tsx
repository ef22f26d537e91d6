import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { layout } from '../../components/theme/layout';
import { Live } from '../../components/status/Live';
import { Meter } from '../../components/meters/Meter';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Heading, Note, Text } from '../../components/theme/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { RunningOperation } from '../../hooks/operations/operationSlice';
import { OPERATIONS, rowOf } from '../../hooks/operations/rules/operationTable';
import { useLockHolder } from '../../hooks/work/useJob';

interface Props {
  operation: RunningOperation;
  onStop(): void;
}

export function Running({ operation, onStop }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const holder = useLockHolder();
  const {
    name,
    fileCount: total,
    progress: { checked, bytes },
    isStopping,
  } = operation;
  const { words } = OPERATIONS[name];
  const title = t(isStopping ? 'job.stopping' : `${words}.working`);
  return (
    <ScrollBody isInSheet>
      <View style={layout.wrappingRow}>
        <Live style={layout.shrink}>
          <Heading variant="headlineSmall">{title}</Heading>
        </Live>
        <Button kind="tonal" label={t('operation.stop')} disabled={isStopping} onPress={onStop} />
      </View>
      <Meter fraction={checked / (total || 1)} label={title} />
      <Text variant="titleMedium">
        {t(rowOf(name).freesAtOnce ? 'operation.delete.progress' : 'operation.progress', {
          checked: Math.floor(checked),
          total,
          size: format.size(bytes),
        })}
      </Text>
      <Note>{t(holder && holder !== 'operation' ? `lock.${holder}` : 'operation.keepOpen')}</Note>
    </ScrollBody>
  );
}
