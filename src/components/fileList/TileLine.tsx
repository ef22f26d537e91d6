import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';

interface Props {
  columns: number;
  height: number;
  children: ReactNode[];
}

/** A line of the grid. Its tiles keep their size where there are too few to fill it. */
export function TileLine({ columns, height, children }: Props): ReactElement {
  return (
    <View style={[styles.line, { height }]}>
      {children}
      {Array.from({ length: columns - children.length }, (_, at) => (
        <View key={at} style={layout.fill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 2, paddingBottom: 2 } });
