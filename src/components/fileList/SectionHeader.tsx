import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark, type Checked } from '../CheckMark';
import { layout } from '../layout';
import { space, TOUCH_TARGET } from '../theme';
import { Touch } from '../Touch';
import { Line } from '../Typography';

interface Props {
  title: string;
  detail: string;
  checked: Checked;
  onCheck(isChecked: boolean): void;
}

/** The head of some rows, with a checkbox for them all. */
export function SectionHeader({ title, detail, checked, onCheck }: Props): ReactElement {
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      label={`${title}, ${detail}`}
      onPress={() => onCheck(checked !== true)}
      style={styles.header}
    >
      <View style={[layout.fill, layout.wrappingRow]}>
        <Line variant="titleSmall" style={layout.shrink}>
          {title}
        </Line>
        <Line isNote style={layout.shrink}>
          {detail}
        </Line>
      </View>
      <CheckMark checked={checked} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
