import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { layout } from '../../components/theme/layout';
import { Screen } from '../../components/screen/Screen';
import { useHoldTapsOn } from '../../components/controls/TapGuard';
import { useApps, useAppsOnDemand } from '../../hooks/apps/useApps';
import { useRefreshDevice } from '../../hooks/device/useDevice';
import { useIndexOnDemand } from '../../hooks/fileIndex/useIndex';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useTranslate } from '../../hooks/language/useTranslate';
import { AppsPart, type AppFilter } from './AppsPart';
import { DevicePart } from './DevicePart';
import { PartTabs, type InsightPart } from './PartTabs';

interface Props {
  part: InsightPart;
  onChangePart(part: InsightPart): void;
  onOpenFiles(scope: Scope): void;
}

/** Reads all anew whenever the tab comes into view. It draws nothing, so that the page is not drawn again when it is covered. */
function Reader(): null {
  const isInView = useIsFocused();
  const refresh = useRefreshDevice();
  useAppsOnDemand(isInView);
  useIndexOnDemand(isInView);
  useEffect(() => {
    if (isInView) refresh();
  }, [isInView, refresh]);
  return null;
}

export function InsightsPage({ part, onChangePart, onOpenFiles }: Props): ReactElement {
  const t = useTranslate();
  const refreshApps = useApps().refresh;
  const refreshDevice = useRefreshDevice();
  const [filter, setFilter] = useState<AppFilter>({ search: '', isInactiveOnly: false });
  useHoldTapsOn(part);
  function refresh(): void {
    refreshApps();
    refreshDevice();
  }
  function showInactive(): void {
    setFilter({ search: '', isInactiveOnly: true });
    onChangePart('apps');
  }
  // An edge-to-edge window does not make room for the keyboard by itself.
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen
        isTab
        title={t('insights.title')}
        actions={<IconButton icon="refresh" label={t('dashboard.refresh')} onPress={refresh} />}
      >
        <Reader />
        <PartTabs part={part} onChange={onChangePart} />
        {part === 'apps' ? (
          <AppsPart filter={filter} onFilter={setFilter} onOpenFiles={onOpenFiles} />
        ) : (
          <DevicePart
            onShowInactive={showInactive}
            onOpenLarge={() => onOpenFiles({ category: 'large' })}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
