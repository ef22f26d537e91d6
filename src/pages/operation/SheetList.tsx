import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from '../../components/theme/Icon';
import { layout } from '../../components/theme/layout';
import { LongList } from '../../components/screen/LongList';
import { useHoldTaps } from '../../components/controls/TapGuard';
import { space, TOUCH_TARGET } from '../../components/theme/theme';
import { Thumbnail } from '../../components/pictures/Thumbnail';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useFormat } from '../../hooks/language/useFormat';
import { isOfPart, sheetEntries, type SheetLine } from '../../hooks/operations/rules/sheetLines';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import { useSuggestionTitle } from '../../hooks/presenting/useSuggestionTitle';

interface Props<File> {
  header: ReactElement;
  footer?: ReactElement;
  lines: readonly SheetLine<File>[];
  startsOpen: boolean;
  remarkOn(file: File): string;
}

const typeOf = (entry: object): string => ('files' in entry ? 'line' : 'file');

/** A sheet's content, followed by one line for each part or folder. A line opens to its files. */
export function SheetList<File extends IndexedFile>(props: Props<File>): ReactElement {
  const { header, footer, lines, startsOpen, remarkOn } = props;
  const format = useFormat();
  const present = usePresenter();
  const titleOf = useSuggestionTitle();
  const holdTaps = useHoldTaps();
  const hasParts = useMemo(() => lines.some(isOfPart), [lines]);
  const [toggled, setToggled] = useState<readonly SheetLine<File>[]>([]);
  const entries = useMemo(
    () => sheetEntries(lines, line => toggled.includes(line) !== startsOpen),
    [lines, toggled, startsOpen],
  );

  function renderLine(line: SheetLine<File>): ReactElement {
    const { subject, bytes } = line;
    const title = 'files' in subject ? titleOf(subject) : format.heading(subject);
    const total = format.tally({ count: line.files.length, bytes });
    const isToggled = toggled.includes(line);
    const isOpen = isToggled !== startsOpen;
    function toggle(): void {
      // The sheet changes its height, which puts something else under the finger.
      holdTaps();
      setToggled(isToggled ? toggled.filter(each => each !== line) : [...toggled, line]);
    }
    return (
      <Touch
        role="button"
        label={`${title}, ${total}`}
        aria-expanded={isOpen}
        onPress={toggle}
        style={[layout.row, layout.gutter, styles.line]}
      >
        <View style={[layout.fill, layout.wrappingRow]}>
          <Line variant="titleSmall" style={layout.shrink}>
            {title}
          </Line>
          <Line isNote>{total}</Line>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touch>
    );
  }

  function render(entry: SheetLine<File> | File): ReactElement {
    if ('files' in entry) return renderLine(entry);
    const text = present(entry);
    const remark = remarkOn(entry);
    return (
      <View style={[layout.row, layout.gutter, styles.file]}>
        <Thumbnail file={text} />
        <View style={layout.fill}>
          <Line variant="bodyMedium">{text.name}</Line>
          <Line isNote>
            {[text.size, text.date, ...(hasParts ? [text.place] : [])].join(' · ')}
          </Line>
          {remark !== '' && <Line variant="labelMedium">{remark}</Line>}
        </View>
      </View>
    );
  }

  return (
    <>
      <LongList
        entries={entries}
        render={render}
        resetKey={lines}
        footer={footer}
        header={header}
        typeOf={typeOf}
        isInSheet
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, paddingVertical: space.xs },
  file: { paddingBottom: space.sm },
});
