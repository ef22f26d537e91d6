import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/theme/layout';
import { Meter } from '../../../components/meters/Meter';
import { space } from '../../../components/theme/theme';
import { Line } from '../../../components/theme/Typography';
import { useKnownIndex } from '../../../hooks/fileIndex/useIndex';
import { useGoal } from '../../../hooks/suggestions/useGoal';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';

/** Fills as files on internal storage are ticked. It shows while there is a goal that has not been reached. */
export function GoalBar(): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const { bytes, freeBytes } = useGoal();
  const index = useKnownIndex();
  const internal = useMemo(() => {
    const files = index?.present.files ?? [];
    return index?.volumes.length === 1 ? files : files.filter(file => file.folder.volume.isPrimary);
  }, [index]);
  const afterBytes = (freeBytes ?? 0) + useSelection('clean').totalOf(internal).bytes;
  if (bytes === null || (freeBytes ?? 0) >= bytes) return null;
  const text = t(afterBytes >= bytes ? 'plan.enough' : 'plan.notEnough', {
    size: format.free(afterBytes),
    goal: format.size(bytes),
    rest: format.size(Math.max(0, bytes - afterBytes)),
  });
  return (
    <View style={[layout.gutter, layout.tightStack, styles.bar]}>
      <Meter fraction={afterBytes / bytes} label={text} />
      <Line variant="labelMedium">{text}</Line>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: space.xs } });
