import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Loading } from '../../components/Loading';
import { Meter } from '../../components/Meter';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { Note } from '../../components/Typography';
import { useRunningScan } from '../../hooks/junk/useScan';
import { useFormat } from '../../hooks/language/useFormat';

export function Scanning(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const scan = useRunningScan();
  if (!scan) return null;
  const { filesChecked, folder, compared } = scan.progress;
  const stage = scan.isCancelling ? 'stopping' : compared === null ? 'listing' : 'comparing';
  const title = t(`clean.progress.${stage}`);
  return (
    <ScrollBody>
      <Loading label={title}>
        <Text variant="titleMedium">{t('clean.filesChecked', { count: filesChecked })}</Text>
        <View style={styles.detail}>
          {folder && (
            <Note numberOfLines={1} ellipsizeMode="middle" style={layout.centredText}>
              {format.folder(folder)}
            </Note>
          )}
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
  detail: { alignSelf: 'stretch', minHeight: 48, gap: space.sm, paddingHorizontal: space.xl },
});
