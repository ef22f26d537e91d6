import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { MediaKind } from 'storage-module';
import { categoryLooks } from '../../../components/categoryLooks';
import { Icon, type IconName } from '../../../components/Icon';
import { radius, space, useAppTheme } from '../../../components/theme';
import { isInstallerName } from '../../../hooks/junk/rules/classify';
import type { JunkItem } from '../../../hooks/junk/rules/JunkItem';
import { usePreview } from '../../../hooks/junk/usePreview';

const MEDIA_ICONS: Record<MediaKind, IconName> = {
  image: 'image-outline',
  video: 'play-circle-outline',
  audio: 'music-note-outline',
};

interface Props {
  item: JunkItem;
  onCannotOpen(name: string): void;
}

export function Thumbnail({ item, onCannotOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { ground, ink } = useAppTheme().tints.neutral;
  const { mediaKind, thumbnailUri, open } = usePreview(item);
  const tile = [styles.tile, { backgroundColor: ground }];

  // There is nothing to see in half a download, and opening an installer would install it.
  if (isInstallerName(item.name) || (!mediaKind && item.category === 'tempDownload')) {
    return (
      <View style={tile}>
        <Icon name={categoryLooks[item.category].icon} color={ink} />
      </View>
    );
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={t('row.open', { name: item.name })}
      onPress={async () => (await open()) || onCannotOpen(item.name)}
      borderless
      style={tile}
    >
      <>
        {/* The icon shows through until the picture loads, and stays if it cannot. */}
        <Icon name={mediaKind ? MEDIA_ICONS[mediaKind] : 'file-outline'} color={ink} />
        {thumbnailUri && (
          // The key keeps a reused row from showing the previous file's picture.
          <Image
            key={thumbnailUri}
            source={{ uri: thumbnailUri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    marginTop: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
