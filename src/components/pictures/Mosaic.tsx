import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Presented } from '../../hooks/presenting/usePresenter';
import { radius } from '../theme/theme';
import { Thumbnail } from './Thumbnail';

/** A strip of a few files' pictures, which stands for many. */
export function Mosaic({ files, height }: { files: Presented[]; height: number }): ReactElement {
  const pictures = files.filter(file => file.thumbnailUri);
  return (
    <View style={[styles.mosaic, { height }]}>
      {(pictures.length > 0 ? pictures : files.slice(0, 1)).map((file, at) => (
        <Thumbnail key={at} file={file} style={styles.piece} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: 2, borderRadius: radius.md, overflow: 'hidden' },
  piece: { flex: 1 },
});
