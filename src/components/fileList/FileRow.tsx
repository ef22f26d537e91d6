import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Presented } from '../../hooks/presenting/usePresenter';
import { CheckMark } from '../controls/CheckMark';
import { Icon, type IconName } from '../theme/Icon';
import { layout } from '../theme/layout';
import { space, TOUCH_TARGET, useAppTheme, type Tone } from '../theme/theme';
import { Thumbnail } from '../pictures/Thumbnail';
import { Touch } from '../controls/Touch';
import { Line } from '../theme/Typography';
import { useSelectable } from './useSelectable';

/** A small icon on a row. Its label is read out with the row. */
export interface Mark {
  icon: IconName;
  tone: Tone;
  label: string;
}

export interface RowText extends Presented {
  /** In place of its kind's. */
  icon?: IconName;
  reason?: string;
  marks?: Mark[];
}

/** What a row and a tile share. The functions must stay the same, or every tick redraws every row. */
export interface FileCellProps<File> {
  file: File;
  present(file: File): RowText;
  /** While selecting, a tap ticks. Otherwise it opens, and a long press ticks. */
  isSelecting: boolean;
  isTicked: boolean;
  onTick(files: readonly File[], isTicked: boolean): void;
  onOpen(file: File): void;
}

const factsOf = ({ size, date, reason }: RowText): string =>
  [size, date, ...(reason ? [reason] : [])].join(' · ');

function labelOf(text: RowText): string {
  return [text.name, factsOf(text), text.place, ...(text.marks ?? []).map(mark => mark.label)].join(
    ', ',
  );
}

export const useRowText = <File,>({ file, present }: FileCellProps<File>): RowText =>
  useMemo(() => present(file), [file, present]);

/** The props of the target that opens or ticks a file. */
export function useTarget<File>(
  props: FileCellProps<File>,
  text: RowText,
): Parameters<typeof Touch>[0] {
  const { file, isSelecting, isTicked, onTick, onOpen } = props;
  const target = useSelectable({
    isSelecting,
    checked: isTicked,
    toggle: () => onTick([file], !isTicked),
    open: () => onOpen(file),
  });
  return { ...target, label: labelOf(text) };
}

function Lines({ text }: { text: RowText }): ReactElement {
  const { tints } = useAppTheme();
  const { name, size, date, place, reason, marks = [] } = text;
  const facts = <Line isNote style={layout.shrink}>{`${size} · ${date}`}</Line>;
  const folder = (
    <Line isNote numberOfLines={1} ellipsizeMode="head" style={reason ? layout.fill : undefined}>
      {place}
    </Line>
  );
  return (
    <View style={layout.fill}>
      <Line variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Line>
      {marks.length === 0 ? (
        facts
      ) : (
        <View style={styles.facts}>
          {marks.map(({ icon, tone, label }) => (
            <Icon key={label} name={icon} size={16} color={tints[tone].ink} />
          ))}
          {facts}
        </View>
      )}
      {reason ? (
        <View style={styles.last}>
          <Line style={styles.reason}>{`${reason} ·`}</Line>
          {folder}
        </View>
      ) : (
        folder
      )}
    </View>
  );
}

export const RowLines = memo(Lines);

function Row<File extends IndexedFile>(
  props: FileCellProps<File> & { trailing?: ReactNode },
): ReactElement {
  const { tints } = useAppTheme();
  const { file, isSelecting, isTicked, trailing } = props;
  const text = useRowText(props);
  const target = useTarget(props, text);
  return (
    <View style={[styles.row, isTicked && { backgroundColor: tints.primary.ground }]}>
      <Touch
        role="button"
        label={text.viewLabel}
        onPress={() => props.onOpen(file)}
        onLongPress={target.onLongPress}
        onPressOut={target.onPressOut}
        onAccessibilityAction={target.onAccessibilityAction}
      >
        <Thumbnail file={text} />
      </Touch>
      <Touch {...target} style={styles.body}>
        <RowLines text={text} />
        {isSelecting && <CheckMark checked={isTicked} />}
      </Touch>
      {trailing}
    </View>
  );
}

export const FileRow = memo(Row) as typeof Row;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingStart: space.md,
    paddingEnd: space.lg,
    paddingVertical: space.sm,
  },
  last: { flexDirection: 'row' },
  reason: { maxWidth: '75%' },
  facts: { flexDirection: 'row', gap: space.xs },
});
