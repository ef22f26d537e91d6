import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Filter } from '../../hooks/lists/rules/Filters';
import type { FileListState } from '../../hooks/lists/useFileList';
import { Chip } from '../controls/Chip';
import { useHoldTaps } from '../controls/TapGuard';

interface Props extends Pick<FileListState<unknown>, 'change'> {
  filter: Filter;
  isOn: boolean;
}

export function FilterChip({ filter, isOn, change }: Props): ReactElement {
  const t = useTranslate();
  const holdTaps = useHoldTaps();
  function labelOf({ name, value }: Filter): string {
    if (name !== 'olderThanMonths') return t(`list.only.${value}`);
    return value < 12
      ? t('list.olderMonths', { count: value })
      : t('list.olderYears', { count: value / 12 });
  }
  return (
    <Chip
      label={labelOf(filter)}
      icon={isOn ? 'check' : undefined}
      isOn={isOn}
      onPress={() => {
        holdTaps();
        change({ [filter.name]: isOn ? null : filter.value });
      }}
    />
  );
}
