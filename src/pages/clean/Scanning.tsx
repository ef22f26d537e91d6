import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { ListingProgressView } from '../../components/ListingProgressView';
import { Loading } from '../../components/Loading';
import { Meter } from '../../components/Meter';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { Note } from '../../components/Typography';
import { useListingProgress, useLockHolder } from '../../hooks/fileIndex/useIndex';
import { useRunningScan } from '../../hooks/junk/useScan';
import { useFormat } from '../../hooks/language/useFormat';

export function Scanning(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const scan = useRunningScan();
  const progress = useListingProgress();
  const holder = useLockHolder();
  if (!scan) return null;
  const { compared } = scan;
  const stage = scan.isCancelling ? 'stopping' : compared === null ? 'listing' : 'comparing';
  return (
    <ScrollBody>
      <Loading label={t(`clean.progress.${stage}`)}>
        <View style={styles.detail}>
          {holder && holder !== 'scan' && (
            <Note style={layout.centredText}>{t(`lock.${holder}`)}</Note>
          )}
          {progress && <ListingProgressView progress={progress} format={format} />}
          {compared !== null && (
            <>
              <Meter fraction={compared} label={t('clean.progress.comparing')} />
              <Note style={layout.centredText}>
                {t('common.percent', { value: Math.floor(compared * 100) })}
              </Note>
            </>
          )}
        </View>
        <Button
          kind="tonal"
          label={t('common.cancel')}
          disabled={scan.isCancelling}
          onPress={scan.cancel}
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
