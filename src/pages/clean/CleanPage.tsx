import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { layout } from '../../components/theme/layout';
import { Screen } from '../../components/screen/Screen';
import { useHoldTapsOn } from '../../components/controls/TapGuard';
import { useScan } from '../../hooks/clean/useScan';
import { useTranslate } from '../../hooks/language/useTranslate';
import { BeforeScan } from './BeforeScan';
import { Overview, type CleanLinks } from './overview/Overview';
import { Scanning } from './Scanning';

export function CleanPage(links: CleanLinks): ReactElement {
  const t = useTranslate();
  const { phase, isCatchingUp, results, start } = useScan();
  const isScanning = phase === 'running' && !(isCatchingUp && results);
  useHoldTapsOn(`${isScanning} ${results?.status}`);
  const again = results && !isScanning && (
    <Button
      kind="text"
      icon="refresh"
      label={t('clean.scanAgain')}
      onPress={start}
      style={layout.shrink}
    />
  );
  return (
    <Screen isTab title={t('clean.title')} actions={again}>
      {results ? (
        <Overview results={results} {...links} />
      ) : isScanning ? (
        <Scanning />
      ) : (
        <BeforeScan onOpenBin={links.onOpenBin} />
      )}
    </Screen>
  );
}
