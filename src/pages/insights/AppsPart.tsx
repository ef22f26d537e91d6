import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { ClearCachesButton } from '../../components/controls/ClearCachesButton';
import { Failed } from '../../components/status/Failed';
import { Hero } from '../../components/status/Hero';
import { layout } from '../../components/theme/layout';
import { Loading } from '../../components/status/Loading';
import { LongList, type LongListHandle } from '../../components/screen/LongList';
import { Notice } from '../../components/status/Notice';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SearchField } from '../../components/controls/SearchField';
import { useHoldTapsOn } from '../../components/controls/TapGuard';
import { space, TOUCH_TARGET } from '../../components/theme/theme';
import { Note } from '../../components/theme/Typography';
import { IDLE_DAYS, type AppInsight } from '../../hooks/apps/rules/AppInsight';
import { APP_ORDERS, searchApps } from '../../hooks/apps/rules/appOrder';
import { hasTooFewRecords } from '../../hooks/apps/rules/idleApps';
import { useAppMedia, useApps, useAppSizes } from '../../hooks/apps/useApps';
import { useSteadyOrder } from '../../hooks/apps/useSteadyOrder';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { AppRow } from './AppRow';

export interface AppFilter {
  search: string;
  isInactiveOnly: boolean;
}

interface Props {
  filter: AppFilter;
  onFilter(filter: AppFilter): void;
  onOpenFiles(scope: Scope): void;
}

/** Every phone has more. Some makers cut the list short unless a permission of their own is held. */
const SUSPICIOUSLY_FEW = 3;

function List({
  apps,
  filter,
  onFilter,
  onOpenFiles,
}: Props & { apps: readonly AppInsight[] }): ReactElement {
  const t = useTranslate();
  const { hasUsageAccess, access, openSettings } = usePermissions();
  const format = useFormat();
  const { openInfo, clearCaches, order: chosenOrder, chooseOrder } = useApps();
  const sizes = useAppSizes();
  const media = useAppMedia();
  const hasUse = apps.some(app => app.use);
  const orders = APP_ORDERS.filter(each => (each === 'lastUse' ? hasUse : hasUsageAccess));
  const order = orders.includes(chosenOrder) ? chosenOrder : 'name';
  const { sorted, isBehind, sortAgain } = useSteadyOrder(apps, sizes, order);
  const { search } = filter;
  const isInactiveOnly = hasUse && filter.isInactiveOnly;
  const shown = useMemo(
    () => searchApps(sorted, search).filter(app => !isInactiveOnly || app.use?.isInactive),
    [sorted, search, isInactiveOnly],
  );
  const waiting = hasUsageAccess ? apps.filter(app => !sizes.has(app.packageName)).length : 0;
  useHoldTapsOn(hasUse);
  const list = useRef<LongListHandle<AppInsight>>(null);
  const hasScrolled = useRef(false);
  // Once the sizes are in, "Largest" sorts by itself, unless that would move rows that the owner has scrolled to.
  const sortsItself = order === 'size' && waiting === 0 && isBehind && !hasScrolled.current;
  if (sortsItself) sortAgain();
  // The line keeps its height when it comes to say less, so that the rows below do not move.
  const [countHeight, setCountHeight] = useState(0);
  const totalBytes = sumBy(shown, app => sizes.get(app.packageName)?.bytes ?? 0);

  const header = (
    <>
      <View style={[layout.gutter, styles.notices]}>
        {!hasUsageAccess && (
          <Notice
            text={t('apps.grantBanner')}
            action={
              <Button
                kind="text"
                label={t('permissions.grantUsageAccess')}
                onPress={() => openSettings('usageAccess')}
              />
            }
          />
        )}
        {hasTooFewRecords(apps) && <Notice text={t('apps.tooFewRecords', { days: IDLE_DAYS })} />}
        {apps.length <= SUSPICIOUSLY_FEW && <Notice tone="caution" text={t('apps.withheld')} />}
      </View>
      <ChipRow>
        {hasUse && (
          <Chip
            icon="sleep"
            label={t('apps.inactiveOnly')}
            isOn={isInactiveOnly}
            onPress={() => onFilter({ search, isInactiveOnly: !isInactiveOnly })}
          />
        )}
        {orders.map(each => (
          <Chip
            key={each}
            label={t(`apps.order.${each}`)}
            isOn={each === order}
            onPress={() => {
              hasScrolled.current = false;
              if (each === order) sortAgain();
              else chooseOrder(each);
            }}
          />
        ))}
      </ChipRow>
      {access?.allFiles && (
        <View style={styles.caches}>
          <ClearCachesButton onPress={clearCaches} />
        </View>
      )}
      <View style={[layout.wrappingRow, styles.status]}>
        <Note
          style={[styles.count, { minHeight: countHeight }]}
          onLayout={event => setCountHeight(event.nativeEvent.layout.height)}
        >
          {waiting > 0
            ? t('apps.measuring', { count: waiting })
            : compact([
                t('apps.count', { count: shown.length }),
                hasUsageAccess && format.size(totalBytes),
              ]).join(' · ')}
        </Note>
        {order !== 'name' && (
          <Button
            kind="text"
            label={t('apps.sortAgain')}
            disabled={!isBehind}
            onPress={sortAgain}
            style={layout.shrink}
          />
        )}
      </View>
    </>
  );
  return (
    <>
      <SearchField
        label={t('apps.search')}
        text={search}
        onChange={text => onFilter({ ...filter, search: text })}
      />
      <LongList
        entries={shown}
        resetKey={`${order} ${isInactiveOnly} ${search}`}
        header={header}
        onScroll={() =>
          (hasScrolled.current ||=
            (list.current?.flashList()?.getAbsoluteLastScrollOffset() ?? 0) > 0)
        }
        ref={list}
        footer={shown.length === 0 ? <Hero icon="magnify" title={t('apps.noMatch')} /> : undefined}
        render={app => (
          <AppRow
            app={app}
            showsUse={hasUsageAccess === true}
            appBytes={sizes.get(app.packageName)}
            mediaBytes={media?.get(app.packageName.toLowerCase()) ?? 0}
            onOpen={openInfo}
            onOpenFiles={onOpenFiles}
          />
        )}
      />
    </>
  );
}

export function AppsPart(props: Props): ReactElement {
  const t = useTranslate();
  const { apps, failureCause, refresh } = useApps();
  if (failureCause !== null)
    return (
      <Failed
        title={t('apps.failed')}
        cause={failureCause}
        action={<Button label={t('common.tryAgain')} onPress={refresh} />}
      />
    );
  if (apps === undefined) return <Loading label={t('common.reading')} />;
  if (apps === null) {
    return (
      <ScrollBody>
        <Hero
          icon="apps"
          tone="neutral"
          title={t('common.notAvailable')}
          body={t('apps.noSystem')}
        />
      </ScrollBody>
    );
  }
  return <List {...props} apps={apps} />;
}

const styles = StyleSheet.create({
  notices: { paddingTop: space.sm, gap: space.sm },
  caches: { alignItems: 'flex-start', paddingStart: space.xs },
  count: { flexGrow: 1, flexBasis: 150 },
  status: { minHeight: TOUCH_TARGET, paddingStart: space.lg, paddingEnd: space.xs },
});
