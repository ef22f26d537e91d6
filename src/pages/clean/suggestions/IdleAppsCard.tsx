import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/cards/Card';
import { Icon } from '../../../components/theme/Icon';
import { InfoRow } from '../../../components/cards/InfoRow';
import { layout } from '../../../components/theme/layout';
import { TOUCH_TARGET } from '../../../components/theme/theme';
import { Touch } from '../../../components/controls/Touch';
import { Line, Note } from '../../../components/theme/Typography';
import { IDLE_DAYS } from '../../../hooks/apps/rules/AppInsight';
import { hasTooFewRecords } from '../../../hooks/apps/rules/idleApps';
import { useApps, useAppSizes, useIdleApps } from '../../../hooks/apps/useApps';
import { SUGGESTIONS } from '../../../hooks/suggestions/rules/suggestionTable';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { usePermissions } from '../../../hooks/permissions/usePermissions';

const FIRST_APPS = 3;

/** The apps that have had no use, each with a way to Android's page. Nothing if there are none, and none has gone. */
export function IdleAppsCard(): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const { hasUsageAccess, openSettings } = usePermissions();
  const { apps: all, uninstalled, openInfo } = useApps();
  const { apps, bytes } = useIdleApps();
  const sizes = useAppSizes();
  const [showsAll, setShowsAll] = useState(false);
  const head = { ...SUGGESTIONS.idleApps.look, title: t('suggestion.idleApps.title') };
  if (!all?.length) return null;
  if (!hasUsageAccess) {
    return (
      <Card>
        <InfoRow {...head} body={t('suggestion.idleApps.withAccess', { days: IDLE_DAYS })} />
        <Button
          kind="tonal"
          label={t('permissions.grantUsageAccess')}
          onPress={() => openSettings('usageAccess')}
        />
      </Card>
    );
  }
  const cannotTell = apps.length === 0 && hasTooFewRecords(all);
  if (apps.length + uninstalled.length === 0 && !cannotTell) return null;
  const total = t('suggestion.idleApps.total', { count: apps.length, size: format.size(bytes) });
  return (
    <Card>
      <InfoRow {...head} body={cannotTell ? t('apps.tooFewRecords', { days: IDLE_DAYS }) : total} />
      {apps.length > 0 && (
        <Line variant="bodyMedium">{t('suggestion.idleApps.loss', { days: IDLE_DAYS })}</Line>
      )}
      <View>
        {apps.slice(0, showsAll ? undefined : FIRST_APPS).map(({ packageName, label }) => {
          const size = sizes.get(packageName);
          const sizeText = size
            ? format.size(size.bytes)
            : t(size === null ? 'common.notAvailable' : 'common.reading');
          return (
            <Touch
              key={packageName}
              role="button"
              label={`${format.name(label)}, ${sizeText}`}
              onPress={() => openInfo(packageName)}
              style={[layout.row, styles.app]}
            >
              <Line variant="titleSmall" style={layout.fill}>
                {format.name(label)}
              </Line>
              <Line variant="labelLarge" style={styles.size}>
                {sizeText}
              </Line>
              <Icon name="open-in-new" size={18} />
            </Touch>
          );
        })}
        {!showsAll && apps.length > FIRST_APPS && (
          <Button
            kind="text"
            label={t('suggestion.idleApps.more', { count: apps.length - FIRST_APPS })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {uninstalled.map(({ label, gainedBytes }, at) => (
          <Note key={at}>
            {t('suggestion.idleApps.gone', {
              name: format.name(label),
              size: format.size(gainedBytes),
            })}
          </Note>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ app: { minHeight: TOUCH_TARGET }, size: { maxWidth: '40%' } });
