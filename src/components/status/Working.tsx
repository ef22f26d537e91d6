import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListingProgress } from '../../hooks/fileIndex/indexSlice';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { JobUnderWay } from '../../hooks/work/useJob';
import { Button } from '../controls/Button';
import { layout } from '../theme/layout';
import { ListingProgressView } from './ListingProgressView';
import { Loading } from './Loading';
import { Meter } from '../meters/Meter';
import { ScrollBody } from '../screen/ScrollBody';
import { space } from '../theme/theme';
import { Note } from '../theme/Typography';

export const fractionOf = (progress: JobUnderWay['progress']): number =>
  progress?.total ? progress.done / progress.total : 0;

interface Props {
  job: JobUnderWay;
  /** What it does until its first stage begins. */
  firstLabel: string;
  listing: ListingProgress | null;
  format: Format;
}

/** A scan or a review under way. */
export function Working({ job, firstLabel, listing, format }: Props): ReactElement {
  const t = useTranslate();
  const { waitsFor, progress, isCancelling } = job;
  const label = progress ? t(`job.stage.${progress.stage}`) : firstLabel;
  const title = isCancelling ? t('job.stopping') : label;
  const fraction = fractionOf(progress);
  return (
    <ScrollBody>
      <Loading label={title}>
        <View style={styles.detail}>
          {waitsFor && <Note style={layout.centredText}>{t(`lock.${waitsFor}`)}</Note>}
          {listing && <ListingProgressView progress={listing} format={format} />}
          {progress && (
            <>
              <Meter fraction={fraction} label={label} />
              <Note style={layout.centredText}>
                {t('common.percent', { value: Math.floor(fraction * 100) })}
              </Note>
            </>
          )}
        </View>
        <Button
          kind="tonal"
          label={t('common.cancel')}
          disabled={isCancelling}
          onPress={job.cancel}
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
