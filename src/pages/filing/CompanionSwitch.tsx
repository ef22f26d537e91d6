import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { Note } from '../../components/theme/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { firstTwo } from '../../hooks/language/rules/firstTwo';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

interface Props {
  companions: readonly IndexedFile[];
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Names the files that go along though they were not selected, such as a live photo's video. */
export function CompanionSwitch({ companions, isOn, onChange }: Props): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  if (companions.length === 0) return null;
  return (
    <View>
      <ChoiceRow
        kind="switch"
        label={t('filing.companions', { count: companions.length })}
        isOn={isOn}
        onPress={() => onChange(!isOn)}
      />
      <Note variant="bodySmall">{firstTwo(companions, ({ name }) => format.name(name))}</Note>
    </View>
  );
}
