import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { layout } from '../../components/layout';
import { LongList } from '../../components/LongList';
import { space } from '../../components/theme';
import { Thumbnail } from '../../components/Thumbnail';
import { Line } from '../../components/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useFormat } from '../../hooks/language/useFormat';
import { groupByFolder, type FolderGroup } from '../../hooks/lists/rules/groupByFolder';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import { joined } from '../../hooks/work/rules/joined';

interface Props<File> {
  header: ReactElement;
  files: readonly File[];
  remarkOn(file: File): string;
}

type Entry<File> = FolderGroup<File> | File;

/** `flatMap` is several times slower on 100,000 files. */
function entriesOf<File extends IndexedFile>(files: readonly File[]): Entry<File>[] {
  const runs = groupByFolder(files).flatMap((group): Entry<File>[][] => [[group], group.files]);
  return joined(runs);
}

const typeOf = (entry: object): string => ('files' in entry ? 'folder' : 'file');

/** A sheet's content, followed by any number of files, by folder. */
export function SheetList<File extends IndexedFile>({
  header,
  files,
  remarkOn,
}: Props<File>): ReactElement {
  const format = useFormat();
  const present = usePresenter();
  const entries = useMemo(() => entriesOf(files), [files]);

  function render(entry: Entry<File>): ReactElement {
    if ('files' in entry) {
      return (
        <View style={[layout.wrappingRow, styles.row]}>
          <Line variant="titleSmall" style={layout.shrink}>
            {format.folder(entry.folder)}
          </Line>
          <Line isNote>{format.tally({ count: entry.files.length, bytes: entry.bytes })}</Line>
        </View>
      );
    }
    const text = present(entry);
    const remark = remarkOn(entry);
    return (
      <View style={[layout.row, styles.row]}>
        <Thumbnail file={text} />
        <View style={layout.fill}>
          <Line variant="bodyMedium">{text.name}</Line>
          <Line isNote>{text.size}</Line>
          {remark !== '' && <Line variant="labelMedium">{remark}</Line>}
        </View>
      </View>
    );
  }

  return (
    <>
      <LongList
        entries={entries}
        render={render}
        resetKey={files}
        header={header}
        typeOf={typeOf}
        isInSheet
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
