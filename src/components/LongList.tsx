import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from './theme';

export interface ListEntry {
  key: string;
  /** Entries of one type reuse each other's views. */
  type: string;
}

interface Props<Entry> {
  /** Must be memoised. It is read only as far as the list has been scrolled. */
  entries(): Iterable<Entry>;
  render(entry: Entry): ReactElement;
  /** When this changes, the list starts again at its top. */
  resetKey?: unknown;
  header?: ReactElement;
  footer?: ReactElement;
}

/** FlashList lays out every entry that it is given, so it gets more only as its end comes near. */
const ENTRIES_PER_STEP = 200;

export function firstOf<T>(items: Iterable<T>, limit: number): T[] {
  const first: T[] = [];
  for (const item of items) if (first.push(item) === limit) break;
  return first;
}

/** A list of any length. */
export function LongList<Entry extends ListEntry>({
  entries,
  render,
  resetKey,
  header,
  footer,
}: Props<Entry>): ReactElement {
  const list = useRef<FlashListRef<Entry>>(null);
  const [reach, setReach] = useState({ resetKey, limit: ENTRIES_PER_STEP });
  const limit = reach.resetKey === resetKey ? reach.limit : ENTRIES_PER_STEP;
  const data = useMemo(() => firstOf(entries(), limit), [entries, limit]);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={data}
      renderItem={({ item }) => render(item)}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      onEndReached={() =>
        data.length === limit && setReach({ resetKey, limit: limit + ENTRIES_PER_STEP })
      }
      onEndReachedThreshold={4}
      drawDistance={150}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={data.length < limit ? footer : undefined}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
