import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Shown } from '../../hooks/lists/rules/ListView';
import { layout } from '../theme/layout';
import { Live } from '../status/Live';
import { space } from '../theme/theme';
import { Note } from '../theme/Typography';
import { SelectAll } from './SelectAll';
import { SortThroughButton } from './SortThroughButton';

interface Props {
  shown: Shown<IndexedFile>;
  isWorking: boolean;
  format: Format;
  isSafe?(file: IndexedFile): boolean;
  isProtected(file: IndexedFile): boolean;
  tickMany(files: readonly IndexedFile[], isTicked: boolean): void;
  onSortThrough?(): void;
}

/** What a list shows in all, with the actions that take all of it. */
export function ListTotal({
  shown: { files, bytes },
  isWorking,
  format,
  isSafe,
  isProtected,
  tickMany,
  onSortThrough,
}: Props): ReactElement {
  const t = useTranslate();
  const obstacle = useMemo(() => {
    if (files.length === 0) return null;
    if (isSafe && !files.some(isSafe)) return t('select.noneSafe');
    return files.every(isProtected) ? t('select.allKept') : null;
  }, [files, isSafe, isProtected, t]);
  const disabled = files.length === 0 || isWorking;
  return (
    <View style={[layout.wrappingRow, styles.total]}>
      <Live>
        <Note>{isWorking ? t('list.sorting') : format.tally({ count: files.length, bytes })}</Note>
      </Live>
      {onSortThrough && <SortThroughButton disabled={disabled} onPress={onSortThrough} />}
      <SelectAll obstacle={obstacle} disabled={disabled} onPress={() => tickMany(files, true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { paddingStart: space.lg, paddingEnd: space.xs, columnGap: 0 },
});
