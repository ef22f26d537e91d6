import groupBy from 'lodash/groupBy';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Period } from '../../hooks/lists/rules/Period';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { layout } from '../theme/layout';
import { ScrollBody } from '../screen/ScrollBody';
import { Sheet } from '../sheets/Sheet';
import { space } from '../theme/theme';
import { Heading } from '../theme/Typography';

type Month = Period<IndexedFile>;

export interface MonthBarHandle {
  /** Tells it which of its months is at the top of the list. */
  show(nth: number): void;
}

interface Props {
  months: readonly Month[];
  format: Format;
  onJump(nth: number): void;
  onSortThrough?(files: readonly IndexedFile[]): void;
  ref: Ref<MonthBarHandle>;
}

/** Not a bare number, since an object would put those in ascending order. */
const yearKeyOf = ({ startMs }: Month): string =>
  `year ${startMs && new Date(startMs).getFullYear()}`;

/** Stays above a list that is sorted by date. It names the month in view, and leads to any other. */
export function MonthBar({
  months,
  format,
  onJump,
  onSortThrough,
  ref,
}: Props): ReactElement | null {
  const t = useTranslate();
  const [shownNth, show] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  useImperativeHandle(ref, () => ({ show }), []);
  const month = months[shownNth] ?? months.at(-1);
  if (!month) return null;
  const nameOf = ({ startMs }: Month, style: 'month' | 'monthName' = 'month'): string =>
    startMs === null ? t('row.unknownDate') : format[style](startMs);
  return (
    <View style={styles.bar}>
      <Button
        kind="text"
        icon="calendar-month-outline"
        label={nameOf(month)}
        subject={t('list.jump')}
        onPress={() => setIsChoosing(true)}
        style={layout.shrink}
      />
      {onSortThrough && (
        <IconButton
          icon="gesture-swipe-horizontal"
          label={t('sortThrough.month', { month: nameOf(month) })}
          onPress={() => onSortThrough(month.files)}
        />
      )}
      {isChoosing && (
        <Sheet label={t('list.jump')} onDismiss={() => setIsChoosing(false)}>
          <ScrollBody isInSheet>
            <Heading variant="titleLarge">{t('list.jump')}</Heading>
            {Object.entries(groupBy(months, yearKeyOf)).map(([key, some]) => (
              <View key={key}>
                {typeof some[0]?.startMs === 'number' && (
                  <Heading>{format.year(some[0].startMs)}</Heading>
                )}
                <View style={styles.months}>
                  {some.map(each => (
                    <Chip
                      key={each.startMs}
                      label={nameOf(each, 'monthName')}
                      spokenLabel={nameOf(each)}
                      tone={each === month ? 'primary' : undefined}
                      onPress={() => {
                        setIsChoosing(false);
                        onJump(months.indexOf(each));
                      }}
                    />
                  ))}
                </View>
              </View>
            ))}
          </ScrollBody>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
