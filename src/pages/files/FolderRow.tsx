import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cautionIcons } from '../../components/theme/cautionIcons';
import { checkedOf, CheckMark } from '../../components/controls/CheckMark';
import { useSelectable } from '../../components/fileList/useSelectable';
import { IconBadge } from '../../components/theme/IconBadge';
import { layout } from '../../components/theme/layout';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';
import type { Subfolder } from '../../hooks/files/rules/FolderContents';
import type { FilesSelection } from '../../hooks/files/useFiles';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

interface Props {
  subfolder: Subfolder;
  /** Of the folder that it lies in. */
  totalBytes: number;
  isOnKeepList: boolean;
  selection: FilesSelection;
  isSelecting: boolean;
  onOpen(): void;
}

export function FolderRow({
  subfolder,
  totalBytes,
  isOnKeepList,
  selection: { ticks, folders, toggleFolder },
  isSelecting,
  onOpen,
}: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { colors, tints } = useAppTheme();
  const { folder, files, bytes } = subfolder;
  const name = folder.parent ? format.name(folder.name) : format.volume(folder.volume);
  const total =
    files.length === 0 ? t('files.emptyFolder') : format.tally({ count: files.length, bytes });
  const isTickedItself = folders.includes(folder);
  const checked = isTickedItself || checkedOf(ticks.totalOf(files).count, files.length);
  function toggle(): void {
    if (isTickedItself || (!checked && files.every(ticks.isProtected))) toggleFolder(folder);
    if (checked) ticks.set(files, false);
    else ticks.setMany(files);
  }
  return (
    <Touch
      {...useSelectable({ isSelecting, checked, toggle, open: onOpen })}
      label={compact([name, total, isOnKeepList && t('caution.onKeepList.row')]).join(', ')}
      style={[layout.row, styles.row, checked && { backgroundColor: tints.primary.ground }]}
    >
      <IconBadge
        icon={
          isOnKeepList
            ? cautionIcons.onKeepList
            : folder.isHidden
              ? 'folder-hidden'
              : 'folder-outline'
        }
        size={TOUCH_TARGET}
      />
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.wrappingRow}>
          <Line variant="titleSmall" style={layout.shrink}>
            {name}
          </Line>
          <Line isNote style={layout.shrink}>
            {total}
          </Line>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * bytes) / (totalBytes || 1)}%`, backgroundColor: colors.primary },
            ]}
          />
        </View>
      </View>
      {isSelecting && <CheckMark checked={checked} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  bar: { height: 6, borderRadius: radius.pill },
});
