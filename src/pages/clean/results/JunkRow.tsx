import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FileRow, RowLines } from '../../../components/fileList/FileRow';
import { layout } from '../../../components/layout';
import { useHoldTaps } from '../../../components/TapGuard';
import { useAppTheme } from '../../../components/theme';
import { Thumbnail } from '../../../components/Thumbnail';
import { Touch } from '../../../components/Touch';
import { Line } from '../../../components/Typography';
import type { JunkItem } from '../../../hooks/junk/rules/JunkItem';
import { useReview } from '../../../hooks/junk/useReview';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useJunkPresenter } from '../useJunkPresenter';

export function JunkRow({
  item,
  onOpen,
}: {
  item: JunkItem;
  onOpen(item: JunkItem): void;
}): ReactElement {
  const { t } = useTranslation();
  const ground = { backgroundColor: useAppTheme().colors.surface };
  const ticks = useSelection('clean');
  const present = useJunkPresenter();
  const { keepInstead } = useReview();
  const holdTaps = useHoldTaps();
  const text = present(item);
  if (item.reason === 'keptCopy') {
    return (
      <View style={[layout.row, layout.gutter, ground]}>
        <Touch
          role="button"
          label={t('row.open', { name: text.name })}
          onPress={() => onOpen(item)}
        >
          <Thumbnail file={text} />
        </Touch>
        <RowLines text={text} />
        <Line variant="labelLarge">{t('row.keep')}</Line>
      </View>
    );
  }
  return (
    <View style={ground}>
      <FileRow
        file={item}
        present={present}
        isSelecting
        isTicked={ticks.has(item)}
        onTick={ticks.set}
        onOpen={onOpen}
      />
      {item.keptId !== null && (
        <Button
          kind="text"
          label={t('row.keepInstead')}
          subject={`${text.place}/${text.name}`}
          onPress={() => {
            holdTaps();
            keepInstead(item);
          }}
        />
      )}
    </View>
  );
}
