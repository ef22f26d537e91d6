import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { CheckMark } from '../controls/CheckMark';
import { Icon } from '../theme/Icon';
import { layout } from '../theme/layout';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../theme/theme';
import { Thumbnail } from '../pictures/Thumbnail';
import { Touch } from '../controls/Touch';
import { Line } from '../theme/Typography';
import { useRowText, useTarget, type FileCellProps } from './FileRow';

function Tile<File extends IndexedFile>(props: FileCellProps<File>): ReactElement {
  const { colors, tints } = useAppTheme();
  const { file, isSelecting, isTicked } = props;
  const text = useRowText(props);
  const plate = { backgroundColor: colors.surface };
  return (
    <View style={[layout.fill, isTicked && { backgroundColor: tints.primary.ground }]}>
      <Touch {...useTarget(props, text)} style={StyleSheet.absoluteFill}>
        <Thumbnail file={text} style={[StyleSheet.absoluteFill, isTicked && styles.ticked]} />
        <View style={[styles.caption, plate]}>
          {text.marks?.map(({ icon, tone, label }) => (
            <Icon key={label} name={icon} size={16} color={tints[tone].ink} />
          ))}
          <Line variant="labelSmall" numberOfLines={1} style={layout.shrink}>
            {text.thumbnailUri ? text.size : text.name}
          </Line>
        </View>
        {isSelecting && (
          <View style={[styles.check, plate]}>
            <CheckMark checked={isTicked} />
          </View>
        )}
      </Touch>
      {isSelecting && (
        <Touch
          role="button"
          label={text.viewLabel}
          onPress={() => props.onOpen(file)}
          style={styles.expand}
        >
          <View style={[styles.disc, plate]}>
            <Icon name="arrow-expand" size={16} />
          </View>
        </Touch>
      )}
    </View>
  );
}

export const FileTile = memo(Tile) as typeof Tile;

const styles = StyleSheet.create({
  ticked: { transform: [{ scale: 0.88 }], borderRadius: radius.sm },
  caption: {
    position: 'absolute',
    start: space.xs,
    bottom: space.xs,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  check: { position: 'absolute', end: space.xs, top: space.xs, borderRadius: space.xs },
  expand: {
    position: 'absolute',
    start: 0,
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    alignItems: 'flex-start',
  },
  disc: { padding: space.xs, borderRadius: radius.pill },
});
