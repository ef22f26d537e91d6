import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListingProgress } from '../hooks/fileIndex/indexSlice';
import type { Holder } from '../hooks/fileIndex/lock';
import type { Format } from '../hooks/language/useFormat';
import { Button } from './Button';
import { layout } from './layout';
import { ListingProgressView } from './ListingProgressView';
import { Loading } from './Loading';
import { Meter } from './Meter';
import { ScrollBody } from './ScrollBody';
import { space } from './theme';
import { Note } from './Typography';

interface Props {
  label: string;
  /** Other work that has to end first. */
  waitsFor: Holder | null;
  listing: ListingProgress | null;
  /** Once the listing has ended: from 0 to 1, and in words. */
  progress: { fraction: number; text: string } | null;
  format: Format;
  isCancelling: boolean;
  onCancel(): void;
}

/** A scan or a review under way. */
export function Working({
  label,
  waitsFor,
  listing,
  progress,
  format,
  isCancelling,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = isCancelling ? t('clean.progress.stopping') : label;
  return (
    <ScrollBody>
      <Loading label={title}>
        <View style={styles.detail}>
          {waitsFor && <Note style={layout.centredText}>{t(`lock.${waitsFor}`)}</Note>}
          {listing && <ListingProgressView progress={listing} format={format} />}
          {progress && (
            <>
              <Meter fraction={progress.fraction} label={label} />
              <Note style={layout.centredText}>{progress.text}</Note>
            </>
          )}
        </View>
        <Button
          kind="tonal"
          label={t('common.cancel')}
          disabled={isCancelling}
          onPress={onCancel}
        />
      </Loading>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  detail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 80,
    gap: space.sm,
    paddingHorizontal: space.xl,
  },
});
