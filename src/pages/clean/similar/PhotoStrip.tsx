import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { layout } from '../../../components/theme/layout';
import { PhotoTile } from '../../../components/pictures/PhotoTile';
import { space } from '../../../components/theme/theme';
import { Line } from '../../../components/theme/Typography';
import type { PhotoSection } from '../../../hooks/similar/rules/photoSections';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { usePhotoPresenter } from '../../../hooks/presenting/usePhotoPresenter';
import type { Ticks } from '../../../hooks/selection/useSelection';
import { KeepBestButton } from './KeepBestButton';

interface Props {
  group: PhotoSection;
  ticks: Ticks;
  tileDp: number;
  onCompare(fileId: number): void;
  onKeepAll(group: PhotoSection): void;
}

/** One group: its photos side by side, and what to do with them. */
export function PhotoStrip({ group, ticks, tileDp, onCompare, onKeepAll }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const present = usePhotoPresenter();
  const { kind, best, photos } = group.set;
  const subject = present(group, best).name;
  return (
    <View style={[layout.gutter, styles.group]}>
      <Line isNote variant="labelLarge">
        {t(`similar.${kind}`, { count: photos.length, size: format.size(group.bytes) })}
      </Line>
      <View style={styles.strip}>
        {photos.map((file, at) => (
          <PhotoTile
            key={at}
            photo={present(group, file)}
            sideDp={tileDp}
            isTicked={ticks.has(file)}
            onPress={() => onCompare(file.id)}
            onTick={isTicked => ticks.set([file], isTicked)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          kind="text"
          label={t('similar.keepAll')}
          subject={subject}
          onPress={() => onKeepAll(group)}
        />
        <KeepBestButton kind="text" groups={[group]} ticks={ticks} subject={subject} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
