import compact from 'lodash/compact';
import isNil from 'lodash/isNil';
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/theme/Icon';
import { IconBadge } from '../../components/theme/IconBadge';
import { layout } from '../../components/theme/layout';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';
import { FOREGROUND_DAYS, type AppInsight, type AppUse } from '../../hooks/apps/rules/AppInsight';
import type { AppBytes } from '../../hooks/apps/rules/appOrder';
import { useAppIcon } from '../../hooks/apps/useApps';
import type { Fact } from '../../hooks/device/rules/Fact';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useDaysAgo } from '../../hooks/language/useDaysAgo';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

interface Props {
  app: AppInsight;
  /** Without Usage Access a row has only its name and package. */
  showsUse: boolean;
  appBytes: Fact<AppBytes>;
  /** Its files in `Android/media`, which the size may or may not include. */
  mediaBytes: number;
  onOpen(packageName: string): void;
  onOpenFiles(scope: Scope): void;
}

function useLastUse(use: AppUse | null): string {
  const t = useTranslate();
  const daysAgo = useDaysAgo();
  if (!use) return t('apps.useUnknown');
  if (use.lastUsedMs === null) return t('apps.noUse');
  const days = daysAgo(use.lastUsedMs);
  const last = days === 0 ? t('apps.usedToday') : t('apps.usedDaysAgo', { count: days });
  if (days > FOREGROUND_DAYS) return last;
  const total = Math.floor((use.foregroundMs ?? 0) / 60_000);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const time =
    use.foregroundMs === null
      ? t('common.notAvailable')
      : t(hours > 0 ? 'apps.hours' : 'apps.minutes', { hours, minutes });
  return `${last} · ${t('apps.inSevenDays', { time })}`;
}

function Row({ app, showsUse, appBytes, mediaBytes, onOpen, onOpenFiles }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { colors, tints } = useAppTheme();
  const filesWidth = FILES_WIDTH * useWindowDimensions().fontScale;
  const { packageName, label, use } = app;
  const uri = useAppIcon(packageName);
  const name = format.name(label);
  const used = useLastUse(use);
  const size = isNil(appBytes)
    ? t(appBytes === null ? 'common.notAvailable' : 'common.reading')
    : format.size(appBytes.bytes);
  const cache = appBytes ? t('apps.cache', { size: format.size(appBytes.cacheBytes) }) : null;
  const inactive = use?.isInactive && t('apps.inactive');
  const files = t('apps.files', { size: format.size(mediaBytes) });
  const hasFiles = showsUse && mediaBytes > 0;
  return (
    <View>
      <Touch
        role="button"
        label={compact(
          showsUse ? [name, size, packageName, cache, used, inactive] : [name, packageName],
        ).join(', ')}
        onPress={() => onOpen(packageName)}
        style={[layout.row, styles.row]}
      >
        <View aria-hidden style={styles.icon}>
          {uri ? (
            <Image source={{ uri }} style={styles.icon} />
          ) : (
            <IconBadge icon="apps" tone="neutral" />
          )}
        </View>
        <View style={layout.fill}>
          <View style={layout.row}>
            <Line variant="titleSmall" numberOfLines={1} style={layout.fill}>
              {name}
            </Line>
            {showsUse && (
              <Line variant="labelLarge" numberOfLines={1} style={styles.size}>
                {size}
              </Line>
            )}
          </View>
          <View style={layout.row}>
            <Line isNote numberOfLines={1} ellipsizeMode="middle" style={layout.fill}>
              {packageName}
            </Line>
            {showsUse && cache && (
              <Line isNote numberOfLines={1} style={styles.size}>
                {cache}
              </Line>
            )}
          </View>
          {showsUse && (
            <Line isNote style={{ marginEnd: filesWidth - space.sm }}>
              {used}
            </Line>
          )}
          {inactive && (
            <Line
              variant="labelMedium"
              style={[
                styles.badge,
                { color: tints.caution.ink, backgroundColor: tints.caution.ground },
              ]}
            >
              {inactive}
            </Line>
          )}
        </View>
      </Touch>
      {hasFiles && (
        <Touch
          role="button"
          label={`${files}: ${name}`}
          onPress={() => onOpenFiles({ app: { packageName, label } })}
          style={[styles.files, { width: filesWidth }]}
        >
          <Icon name="folder-outline" size={16} color={colors.primary} />
          <Line
            variant="labelMedium"
            numberOfLines={1}
            style={[layout.shrink, { color: colors.primary }]}
          >
            {format.size(mediaBytes)}
          </Line>
        </Touch>
      )}
    </View>
  );
}

export const AppRow = memo(Row);

/** Every row keeps this much free for the link to its files, so that none grows when the index comes. */
const FILES_WIDTH = 72;

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
  icon: { width: 40, height: 40 },
  size: { maxWidth: '60%' },
  badge: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    paddingStart: space.sm,
    paddingEnd: space.xs,
    borderRadius: radius.sm,
  },
  files: {
    position: 'absolute',
    end: space.sm,
    bottom: 0,
    minHeight: TOUCH_TARGET,
    paddingEnd: space.xs,
    alignItems: 'flex-end',
    paddingBottom: space.sm,
    justifyContent: 'flex-end',
    flexDirection: 'row',
    gap: 2,
  },
});
