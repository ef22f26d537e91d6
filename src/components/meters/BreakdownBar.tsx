import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VolumeUsage } from 'storage-module';
import type { Breakdown, Slice } from '../../hooks/files/rules/Breakdown';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { categoryLooks } from '../theme/categoryLooks';
import { layout } from '../theme/layout';
import { radius, space, useAppTheme } from '../theme/theme';
import { Note, Text } from '../theme/Typography';

interface Props {
  breakdown: Breakdown;
  freeBytes: VolumeUsage['freeBytes'];
  format: Format;
}

/** What fills a volume, to scale, with its key. */
export function BreakdownBar({
  breakdown: { slices, isOverfull },
  freeBytes,
  format,
}: Props): ReactElement {
  const t = useTranslate();
  const { colors, bars } = useAppTheme();
  const colourOf = ({ part }: Slice): { backgroundColor: string } => ({
    backgroundColor:
      bars[part === 'system' || part === 'unseen' ? 'neutral' : categoryLooks[part].tone],
  });
  // In thousandths, as layout weights lose precision at the size of a disk.
  const unit = slices.reduce((sum, { bytes }) => sum + bytes, freeBytes ?? 0) / 1000 || 1;
  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {slices.map(slice => (
          <View
            key={slice.part}
            style={[styles.slice, colourOf(slice), { flex: slice.bytes / unit }]}
          />
        ))}
        <View style={{ flex: (freeBytes ?? 0) / unit, backgroundColor: colors.surfaceVariant }} />
      </View>
      <View style={styles.key}>
        {slices.map(slice => (
          <View key={slice.part} accessible style={styles.entry}>
            <View style={[styles.dot, colourOf(slice)]} />
            <Text variant="bodySmall" style={layout.shrink}>
              {t('files.slice', {
                name: t(`category.${slice.part}.title`),
                size: format.size(slice.bytes),
              })}
            </Text>
          </View>
        ))}
      </View>
      {isOverfull && <Note variant="bodySmall">{t('files.overfull')}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: space.sm },
  bar: {
    flexDirection: 'row',
    height: space.lg,
    gap: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  slice: { minWidth: 2 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
