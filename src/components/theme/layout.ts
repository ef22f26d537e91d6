import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, space } from './theme';

/** On such a phone, decoration gives way to words and files. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 400;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** A row whose parts drop to the next line when the text is large or the screen narrow. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** On Android, a scrolling view without this stretches its sheet to the full height. */
  snug: { flexGrow: 0 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  grow: { flexGrow: 1 },
  gutter: { paddingHorizontal: space.lg },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center', maxWidth: '100%' },
});
