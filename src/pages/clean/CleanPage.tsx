import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { useHoldTapsOn } from '../../components/TapGuard';
import { useCatchingUp, useScan } from '../../hooks/junk/useScan';
import { BeforeScan } from './BeforeScan';
import { Overview, type CleanLinks } from './overview/Overview';
import { Scanning } from './Scanning';

/** It draws nothing, so that the page is not drawn again when it is covered. */
function CatchingUp(): null {
  useCatchingUp(useIsFocused());
  return null;
}

export function CleanPage(links: CleanLinks): ReactElement {
  const { t } = useTranslation();
  const { phase, results, start } = useScan();
  useHoldTapsOn(`${phase} ${results?.status}`);
  const again = results && phase !== 'scanning' && (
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
      <CatchingUp />
      {results ? (
        <Overview results={results} {...links} />
      ) : phase === 'scanning' ? (
        <Scanning />
      ) : (
        <BeforeScan onOpenBin={links.onOpenBin} />
      )}
    </Screen>
  );
}
