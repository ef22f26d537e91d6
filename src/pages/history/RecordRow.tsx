import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/theme/Icon';
import { InfoRow } from '../../components/cards/InfoRow';
import { radius, space, useAppTheme } from '../../components/theme/theme';
import { RECORD_KINDS, type CleanupRecord } from '../../hooks/history/rules/CleanupRecord';
import { useReport } from '../../hooks/presenting/useReport';

interface Props {
  record: CleanupRecord;
  onPress(): void;
}

export function RecordRow({ record, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { headline, date, origin, counts, gist, isClean } = useReport(record);
  return (
    <TouchableRipple
      role="button"
      aria-label={compact([headline, gist, date, origin, counts]).join(', ')}
      onPress={onPress}
      borderless
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <InfoRow
        icon={!isClean ? 'alert-outline' : RECORD_KINDS[record.asked].icon}
        tone={isClean ? 'primary' : 'caution'}
        title={headline}
        body={compact([gist, `${date} · ${origin}`, counts]).join('\n')}
        trailing={<Icon name="chevron-right" />}
      />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: space.sm,
    marginHorizontal: space.lg,
    padding: space.lg,
    borderRadius: radius.lg,
  },
});
