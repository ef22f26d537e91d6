import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { CheckMark } from '../../../components/controls/CheckMark';
import { Icon } from '../../../components/theme/Icon';
import { layout } from '../../../components/theme/layout';
import { Screen } from '../../../components/screen/Screen';
import { SharingSheets } from '../../../components/sheets/SharingSheets';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../../components/theme/theme';
import { Thumbnail } from '../../../components/pictures/Thumbnail';
import { Touch } from '../../../components/controls/Touch';
import { Note } from '../../../components/theme/Typography';
import { isPhotoSection, type PhotoSection } from '../../../hooks/similar/rules/photoSections';
import { useSections } from '../../../hooks/clean/useCleanActions';
import { usePhotoActions } from '../../../hooks/similar/useSimilarPhotos';
import type { IndexedFile } from '../../../hooks/fileIndex/rules/IndexedFile';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { usePhotoPresenter } from '../../../hooks/presenting/usePhotoPresenter';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useSharing } from '../../../hooks/sharing/useSharing';
import { Stage } from '../Stage';
import { useZoom } from '../useZoom';
import { ZoomButton } from '../ZoomButton';

interface Props {
  /** The photo that it opens on. */
  fileId: number;
  onBack(): void;
}

interface ComparisonProps extends Props {
  group: PhotoSection;
  file: IndexedFile;
  onShow(fileId: number): void;
}

function Comparison({ fileId, group, file, onShow, onBack }: ComparisonProps): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const present = usePhotoPresenter();
  const ticks = useSelection('clean');
  const sharing = useSharing();
  const { makeBest } = usePhotoActions();
  // The zoom stays from one photo to the next, so that the same spot can be compared.
  const zoom = useZoom(fileId);
  const { photos } = group.set;
  const at = photos.indexOf(file);
  const neighbours = useMemo(() => [photos[at - 1], photos[at + 1]], [photos, at]);
  const text = present(group, file);
  const isTicked = ticks.has(file);
  const facts = [
    ...(text.role === 'offered' ? [] : [text.caption]),
    text.size,
    text.place,
    ...text.cautions.map(caution => t(`caution.${caution}.row`)),
  ];
  const actions = (
    <>
      <ZoomButton zoom={zoom} />
      {text.role === 'offered' && (
        <Touch
          role="checkbox"
          label={t('viewer.select')}
          aria-checked={isTicked}
          onPress={() => ticks.set([file], !isTicked)}
          style={styles.tick}
        >
          <CheckMark checked={isTicked} />
        </Touch>
      )}
    </>
  );
  return (
    <Screen title={text.name} isName onBack={onBack} actions={actions}>
      <Stage
        {...{ file, neighbours, zoom, sharing }}
        onSwipe={isTowardsStart => onShow((photos[at + (isTowardsStart ? 1 : -1)] ?? file).id)}
      />
      <View style={styles.below}>
        <Note variant="bodySmall" numberOfLines={3} style={[layout.centredText, layout.gutter]}>
          {facts.join(' · ')}
        </Note>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('category.similarPhoto.title')}
          contentContainerStyle={styles.strip}
        >
          {photos.map(photo => {
            const each = present(group, photo);
            const borderColor = photo === file ? colors.primary : 'transparent';
            return (
              <Touch
                key={photo.id}
                role="radio"
                label={`${each.name}, ${each.caption}`}
                aria-checked={photo === file}
                onPress={() => onShow(photo.id)}
                style={[styles.choice, { borderColor }]}
              >
                <Thumbnail file={each} />
                <View style={[styles.badge, { backgroundColor: colors.surface }]}>
                  {each.role === 'best' && <Icon name="star" size={16} color={colors.primary} />}
                  {ticks.has(photo) && (
                    <Icon name="checkbox-marked" size={16} color={colors.primary} />
                  )}
                </View>
              </Touch>
            );
          })}
        </ScrollView>
        <Button
          kind="tonal"
          icon="star"
          label={t(text.role === 'best' ? 'similar.isBest' : 'similar.makeBest')}
          disabled={text.role === 'best'}
          onPress={() => makeBest(group.set, file)}
          style={styles.button}
        />
      </View>
      <SharingSheets sharing={sharing} />
    </Screen>
  );
}

/** The photos of one group at full size. It closes if the group dissolves. */
export function ComparePage(props: Props): ReactElement {
  const [shownId, setShownId] = useState(props.fileId);
  const isShown = ({ id }: IndexedFile): boolean => id === shownId;
  const group = useSections('similarPhoto')
    .filter(isPhotoSection)
    .find(({ set }) => set.photos.some(isShown));
  const file = group?.set.photos.find(isShown);
  const { onBack } = props;
  useEffect(() => {
    if (!file) onBack();
  }, [file, onBack]);
  if (!group || !file) return <Screen>{null}</Screen>;
  return <Comparison {...props} group={group} file={file} onShow={setShownId} />;
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  below: { gap: space.xs, paddingVertical: space.sm },
  strip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  choice: { borderWidth: 3, padding: 1, borderRadius: radius.md },
  badge: { position: 'absolute', end: 0, top: 0, borderRadius: space.xs },
  button: { marginHorizontal: space.lg },
});
