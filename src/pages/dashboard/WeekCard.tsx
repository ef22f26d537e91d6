import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { layout } from '../../components/theme/layout';
import { Heading, Note } from '../../components/theme/Typography';
import { useHistory, useLastSevenDays } from '../../hooks/history/useHistory';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { WeekChart } from './WeekChart';

export function WeekCard({ onOpenHistory }: { onOpenHistory(): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { records, isUnread } = useHistory();
  const days = useLastSevenDays();
  const summary =
    records.length > 0
      ? t('operation.delete.headline', { size: format.size(sumBy(days, 'bytesFreed')) })
      : t(isUnread ? 'common.notAvailable' : 'history.empty');
  return (
    <Card>
      <View style={layout.wrappingRow}>
        <View style={layout.shrink}>
          <Heading>{t('dashboard.week')}</Heading>
          <Note>{summary}</Note>
        </View>
        <Button kind="text" icon="history" label={t('history.title')} onPress={onOpenHistory} />
      </View>
      {records.length > 0 && <WeekChart days={days} />}
      {records.some(({ bytesOnCards }) => bytesOnCards > 0) && (
        <Note variant="bodySmall">{t('dashboard.onlyInternal')}</Note>
      )}
    </Card>
  );
}
