import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/theme/Icon';
import { InfoRow } from '../../components/cards/InfoRow';
import { layout } from '../../components/theme/layout';
import { space } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Note } from '../../components/theme/Typography';
import type { Cleanup } from '../../hooks/bin/rules/Cleanup';
import { useBinActions } from '../../hooks/bin/useBin';
import { ownNameOf } from '../../hooks/fileIndex/rules/binPlace';
import { firstTwo } from '../../hooks/language/rules/firstTwo';
import { useDaysAgo } from '../../hooks/language/useDaysAgo';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { gistOf, useRecordLines } from '../../hooks/presenting/useRecordLines';

export function CleanupCard({
  cleanup,
  onOpen,
}: {
  cleanup: Cleanup;
  onOpen(): void;
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const linesOf = useRecordLines();
  const { restore } = useBinActions();
  const { binnedMs, files, bytes, record } = cleanup;
  const days = useDaysAgo()(binnedMs);
  const age = days === 0 ? t('bin.today') : days > 0 && t('bin.daysAgo', { count: days });
  const when = compact([age, format.dateTime(binnedMs)]).join(' · ');
  const total = format.tally({ count: files.length, bytes });
  // A record describes the whole cleanup, and a few files say more by their names.
  const isDescribed = record?.itemsMoved === files.length && files.length > 2;
  const what = isDescribed
    ? gistOf(linesOf(record))
    : firstTwo(files, file => format.name(ownNameOf(file)));
  return (
    <Card style={styles.card}>
      <Touch
        role="button"
        label={[total, what, when].join(', ')}
        onPress={onOpen}
        style={styles.link}
      >
        <InfoRow
          icon="delete-restore"
          title={total}
          body={what}
          trailing={<Icon name="chevron-right" />}
        />
      </Touch>
      <View style={layout.wrappingRow}>
        <Note variant="bodySmall" style={layout.shrink}>
          {when}
        </Note>
        <Button
          kind="text"
          icon="restore"
          label={t('bin.restore')}
          subject={`${total}, ${when}`}
          onPress={() => restore(files)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: space.sm, marginHorizontal: space.lg, paddingBottom: space.xs },
  link: { minHeight: 48, justifyContent: 'center' },
});
