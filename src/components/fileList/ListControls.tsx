import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Filter } from '../../hooks/lists/rules/Filters';
import type { FileListState } from '../../hooks/lists/useFileList';
import { Chip, ChipRow } from '../controls/Chip';
import { ChoiceRow } from '../controls/ChoiceRow';
import { ScrollBody } from '../screen/ScrollBody';
import { Sheet } from '../sheets/Sheet';
import { Heading } from '../theme/Typography';
import { FilterChip } from './FilterChip';

interface Props extends Pick<FileListState<unknown>, 'view' | 'orders' | 'change' | 'expect'> {
  filters: readonly Filter[];
}

/** The order, and the chips that are not in use. */
export function ListControls({ view, orders, filters, change, expect }: Props): ReactElement {
  const t = useTranslate();
  const [isSorting, setIsSorting] = useState(false);
  const nameOf = ({ order, isDescending }: Props['orders'][number]): string =>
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
        {filters
          .filter(({ name, value }) => view[name] !== value)
          .map(filter => (
            <FilterChip key={filter.value} filter={filter} isOn={false} change={change} />
          ))}
      </ChipRow>
      {isSorting && (
        <Sheet label={t('list.sort')} onDismiss={() => setIsSorting(false)}>
          <ScrollBody isInSheet>
            <Heading variant="titleLarge">{t('list.sort')}</Heading>
            <View role="radiogroup" aria-label={t('list.sort')}>
              {orders.map(choice => (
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
