import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Filter } from '../../hooks/lists/rules/Filters';
import type { FileListState } from '../../hooks/lists/useFileList';
import { space } from '../theme/theme';
import { FilterChip } from './FilterChip';

const NAMES = ['kind', 'direction', 'olderThanMonths'] as const;

/** The chips that are on. They stay above the list, however far it has scrolled. */
export function FiltersInUse({
  view,
  change,
}: Pick<FileListState<unknown>, 'view' | 'change'>): ReactElement {
  return (
    <View style={styles.chips}>
      {NAMES.filter(name => view[name] !== null).map(name => (
        <FilterChip
          key={name}
          filter={{ name, value: view[name] } as Filter}
          isOn
          change={change}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
});
