import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Props<Entry> {
  /** Must be memoised. It is read only as far as the list has been scrolled. */
  entries(): Iterable<Entry>;
  /** What it draws must keep no state: the entry at one position can become another. */
  render(entry: Entry): ReactElement;
  /** When this changes, the list starts again at its top. */
  resetKey?: unknown;
  /** How many entries fill a screen. */
  firstCount?: number;
  header?: ReactElement;
  footer?: ReactElement;
  style?: StyleProp<ViewStyle>;
}

const ENTRIES_PER_STEP = 200;
/** The first screenful is drawn alone, so that the next tap or keystroke does not wait for rows out of sight. */
const REST_AFTER_MS = 300;

function firstOf<T>(items: Iterable<T>, limit: number): T[] {
  const first: T[] = [];
  for (const item of items) if (first.push(item) === limit) break;
  return first;
}

/** A list of any length. */
export function LongList<Entry>({
  entries,
  render,
  resetKey,
  firstCount = 12,
  header,
  footer,
  style,
}: Props<Entry>): ReactElement {
  const list = useRef<FlatList<Entry>>(null);
  const [reach, setReach] = useState<{ resetKey: unknown; limit: number } | null>(null);
  const isFresh = !reach || reach.resetKey !== resetKey;
  const limit = isFresh ? firstCount : reach.limit;
  const data = useMemo(() => firstOf(entries(), limit), [entries, limit]);
  const isWhole = data.length < limit;
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  useEffect(() => {
    const timer = setTimeout(() => setReach({ resetKey, limit: ENTRIES_PER_STEP }), REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={data}
      renderItem={({ item }) => render(item)}
      keyExtractor={(_, at) => String(at)}
      onEndReached={() =>
        !isFresh && !isWhole && setReach({ resetKey, limit: limit + ENTRIES_PER_STEP })
      }
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      onEndReachedThreshold={4}
      initialNumToRender={firstCount}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={style}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={isWhole ? footer : undefined}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
