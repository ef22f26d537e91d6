import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { PresentedPhoto } from '../../hooks/presenting/usePhotoPresenter';
import { cautionIcons } from '../theme/cautionIcons';
import { CheckMark } from '../controls/CheckMark';
import { Icon } from '../theme/Icon';
import { layout } from '../theme/layout';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../theme/theme';
import { Thumbnail } from './Thumbnail';
import { Touch } from '../controls/Touch';
import { Line } from '../theme/Typography';

interface Props {
  photo: PresentedPhoto;
  sideDp: number;
  isTicked: boolean;
  onPress(): void;
  onTick(isTicked: boolean): void;
}

/** A photo of a group. A tap compares it, and its corner ticks it. */
export function PhotoTile({ photo, sideDp, isTicked, onPress, onTick }: Props): ReactElement {
  const t = useTranslate();
  const { colors, tints } = useAppTheme();
  const { name, role, caption, cautions } = photo;
  const label = [name, caption, ...cautions.map(caution => t(`caution.${caution}.row`))].join(', ');
  const square = { width: sideDp, height: sideDp, borderRadius: radius.sm };
  return (
    <View style={{ width: sideDp }}>
      <Touch role="button" label={t('similar.compare', { photo: label })} onPress={onPress}>
        <Thumbnail file={photo} style={[square, isTicked && styles.ticked]} />
        <View style={styles.caption}>
          {role === 'best' && <Icon name="star" size={16} color={colors.primary} />}
          {cautions.map(caution => (
            <Icon key={caution} name={cautionIcons[caution]} size={16} color={tints.caution.ink} />
          ))}
          <Line variant="labelMedium" isNote={role !== 'best'} style={layout.shrink}>
            {caption}
          </Line>
        </View>
      </Touch>
      {role === 'offered' && (
        <Touch
          role="checkbox"
          label={label}
          aria-checked={isTicked}
          onPress={() => onTick(!isTicked)}
          style={styles.corner}
        >
          <View style={[styles.plate, { backgroundColor: colors.surface }]}>
            <CheckMark checked={isTicked} />
          </View>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ticked: { transform: [{ scale: 0.88 }], opacity: 0.7 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
    paddingTop: 2,
  },
  corner: {
    position: 'absolute',
    end: 0,
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    alignItems: 'flex-end',
  },
  plate: { borderRadius: space.xs },
});
