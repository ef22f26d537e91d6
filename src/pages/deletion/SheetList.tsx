import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { layout } from '../../components/layout';
import { space } from '../../components/theme';
import { Note } from '../../components/Typography';
import type { JunkItem } from '../../hooks/junk/rules/JunkItem';
import { useFormat } from '../../hooks/language/useFormat';

interface Props<Row> {
  header: ReactElement;
  rows: Row[];
  describe(row: Row): { item: JunkItem; remark?: string };
}

/** A sheet's content, followed by any number of files. FlashList cannot take its height from its rows. */
export function SheetList<Row>({ header, rows, describe }: Props<Row>): ReactElement {
  const format = useFormat();
  return (
    <>
      <FlatList
        tabIndex={0}
        style={layout.snug}
        data={rows}
        windowSize={3}
        keyExtractor={row => String(describe(row).item.id)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={layout.stack}>{header}</View>}
        renderItem={({ item: row }) => {
          const { item, remark } = describe(row);
          return (
            <View style={styles.row}>
              <Text variant="bodyMedium">{item.name}</Text>
              <Note variant="bodySmall">{`${format.folder(item.folder)} · ${format.size(item.sizeBytes)}`}</Note>
              {remark && <Text variant="labelMedium">{remark}</Text>}
            </View>
          );
        }}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: { paddingTop: space.sm },
});
