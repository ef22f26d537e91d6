import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useHoldTapsOn } from '../../components/TapGuard';
import { useScan } from '../../hooks/junk/useScan';
import { BeforeScan } from './BeforeScan';
import { Results } from './results/Results';
import { Scanning } from './Scanning';

export function CleanPage({ onShowViewer }: { onShowViewer(): void }): ReactElement {
  const { t } = useTranslation();
  const { phase, results, start } = useScan();
  useHoldTapsOn(phase);
  return (
    <Screen
      isTab
      title={t('clean.title')}
      actions={
        results && (
          <Button kind="text" icon="refresh" label={t('clean.scanAgain')} onPress={start} />
        )
      }
    >
      {results ? (
        <Results results={results} onShowViewer={onShowViewer} />
      ) : phase === 'scanning' ? (
        <Scanning />
      ) : (
        <BeforeScan />
      )}
    </Screen>
  );
}
