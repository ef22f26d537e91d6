import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { layout } from '../theme/layout';
import { space } from '../theme/theme';

export interface LongListHandle<Entry> {
  /** Puts the entry with this index at the top, less `hiddenDp` of it. */
  scrollTo(index: number, hiddenDp?: number): void;
  flashList(): FlashListRef<Entry> | null;
}

export interface LongListProps<Entry> {
  entries: readonly Entry[];
  /** What it draws must keep no state: it is used again for other entries. */
  render(entry: Entry): ReactElement;
  /** An entry takes over the views of one of its own type only. */
  typeOf?(entry: Entry): string | number;
  /** When this changes, the list starts again at its top. */
  resetKey?: unknown;
  header?: ReactElement;
  footer?: ReactElement;
  /** It then takes only the height that it needs. */
  isInSheet?: boolean;
  isScrollable?: boolean;
  pull?: { refreshing: boolean; onRefresh(): void };
  onScroll?(): void;
  ref?: Ref<LongListHandle<Entry>>;
}

/** FlashList lays out every entry that it is given in one task, so a long list reaches it in steps. */
const FIRST_STEP = 100;
const STEP = 4000;
const STEP_MS = 40;

/** The first screen is drawn without it. */
const DRAWN_AHEAD_DP = 120;
/** By default the first screen is drawn and measured two entries at a time. */
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 12 };

const keyOf = (_: unknown, at: number): string => String(at);

/** A list of any length. */
export function LongList<Entry>(props: LongListProps<Entry>): ReactElement {
  const { entries, render, resetKey, isInSheet, isScrollable } = props;
  const list = useRef<FlashListRef<Entry>>(null);
  const [reach, setReach] = useState({ resetKey, count: FIRST_STEP });
  const count = reach.resetKey === resetKey ? reach.count : FIRST_STEP;
  const isWhole = count >= entries.length;
  const data = useMemo(
    () => (isWhole ? entries : entries.slice(0, count)),
    [entries, count, isWhole],
  );
  useEffect(() => {
    if (isWhole) return undefined;
    const timer = setTimeout(() => setReach({ resetKey, count: count + STEP }), STEP_MS);
    return () => clearTimeout(timer);
  }, [resetKey, count, isWhole]);

  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [resetKey]);

  const [wanted, setWanted] = useState<{
    index: number;
    viewOffset: number;
    animated: false;
  } | null>(null);
  // `scrollToIndex` alone would draw the two screens before the entry too. From close by it only corrects an estimate.
  const toCorrect = useRef<typeof wanted>(null);
  useLayoutEffect(() => {
    const flashList = list.current;
    const y = wanted && flashList?.getLayout(wanted.index)?.y;
    if (!wanted || !flashList || typeof y !== 'number') return;
    const offset = y + wanted.viewOffset + flashList.getFirstItemOffset();
    const distance = Math.abs(offset - flashList.getAbsoluteLastScrollOffset());
    if (distance < flashList.getWindowSize().height) {
      flashList.scrollToIndex(wanted);
    } else {
      toCorrect.current = wanted;
      flashList.scrollToOffset({ offset, animated: false });
    }
  }, [wanted]);
  function onScroll(): void {
    if (toCorrect.current) list.current?.scrollToIndex(toCorrect.current);
    toCorrect.current = null;
    props.onScroll?.();
  }
  useImperativeHandle(props.ref, () => ({
    scrollTo(index, hiddenDp = 0) {
      if (index + FIRST_STEP > count) setReach({ resetKey, count: index + FIRST_STEP });
      setWanted({ index, viewOffset: hiddenDp, animated: false });
    },
    flashList: () => list.current,
  }));

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={data}
      renderItem={useCallback(({ item }: { item: Entry }) => render(item), [render])}
      getItemType={props.typeOf}
      keyExtractor={keyOf}
      onScroll={onScroll}
      overrideProps={{ ...A_SCREEN_AT_ONCE, style: isInSheet ? layout.snug : undefined }}
      drawDistance={useDeferredValue(DRAWN_AHEAD_DP, 0)}
      scrollEventThrottle={16}
      scrollEnabled={isScrollable}
      // `keyboardDismissMode` would also act when the app scrolls, as it does at each key of a search.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      style={isInSheet ? styles.snug : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header}
      ListFooterComponent={isWhole ? props.footer : undefined}
      {...props.pull}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  snug: { flex: 0, flexShrink: 1, flexBasis: 'auto' },
});
