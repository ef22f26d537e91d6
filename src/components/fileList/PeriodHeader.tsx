import sumBy from 'lodash/sumBy';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Period } from '../../hooks/lists/rules/Period';
import { CheckMark, type Checked } from '../controls/CheckMark';
import { layout } from '../theme/layout';
import { space, TOUCH_TARGET } from '../theme/theme';
import { Touch } from '../controls/Touch';
import { Line } from '../theme/Typography';

interface Props<File> {
  period: Period<File>;
  format: Format;
  checked: Checked;
  onCheck(files: readonly File[], isTicked: boolean): void;
}

/** The head of a month or a day, with a checkbox for all its files. */
function Header<File extends IndexedFile>({
  period,
  format,
  checked,
  onCheck,
}: Props<File>): ReactElement {
  const t = useTranslate();
  const { files, span, startMs } = period;
  const bytes = useMemo(() => sumBy(files, 'sizeBytes'), [files]);
  const title =
    startMs === null ? t('row.unknownDate') : format[span === 'day' ? 'date' : 'month'](startMs);
  const detail = format.tally({ count: files.length, bytes });
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      label={`${title}, ${detail}`}
      // A bulk selection may leave files out, so a header that is partly ticked must be able to clear too.
      onPress={() => onCheck(files, checked === false)}
      style={styles.header}
    >
      <View style={[layout.fill, layout.wrappingRow]}>
        <Line variant={span === 'day' ? 'labelMedium' : 'titleSmall'} style={layout.shrink}>
          {title}
        </Line>
        <Line isNote style={layout.shrink}>
          {detail}
        </Line>
      </View>
      <CheckMark checked={checked} />
    </Touch>
  );
}

export const PeriodHeader = memo(Header) as typeof Header;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
