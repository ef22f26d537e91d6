import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileListState } from '../../hooks/lists/useFileList';
import { Chip, ChipRow } from '../Chip';
import { ChoiceRow } from '../ChoiceRow';
import { ScrollBody } from '../ScrollBody';
import { Sheet } from '../Sheet';
import { Heading } from '../Typography';

type Props = Pick<FileListState<unknown>, 'view' | 'choices' | 'change' | 'expect'>;

/** The order, and the "older than" chips. */
export function ListControls({ view, choices, change, expect }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSorting, setIsSorting] = useState(false);
  const nameOf = ({ order, isDescending }: Props['choices']['orders'][number]): string =>
    t(`list.order.${order}.${isDescending ? 'descending' : 'ascending'}`);
  return (
    <>
      <ChipRow>
        <Chip
          icon="sort"
          label={nameOf(view)}
          onPress={() => {
            setIsSorting(true);
            expect('sort');
          }}
        />
        {choices.olderThanMonths.map(months => (
          <Chip
            key={months}
            label={
              months < 12
                ? t('list.olderMonths', { count: months })
                : t('list.olderYears', { count: months / 12 })
            }
            isOn={view.olderThanMonths === months}
            onPress={() =>
              change({ olderThanMonths: view.olderThanMonths === months ? null : months })
            }
          />
        ))}
      </ChipRow>
      {isSorting && (
        <Sheet label={t('list.sort')} onDismiss={() => setIsSorting(false)}>
          <ScrollBody isInSheet>
            <Heading variant="titleLarge">{t('list.sort')}</Heading>
            <View role="radiogroup" aria-label={t('list.sort')}>
              {choices.orders.map(choice => (
                <ChoiceRow
                  key={nameOf(choice)}
                  kind="radio"
                  label={nameOf(choice)}
                  isOn={nameOf(choice) === nameOf(view)}
                  onPress={() => {
                    setIsSorting(false);
                    change(choice);
                  }}
                />
              ))}
            </View>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}
