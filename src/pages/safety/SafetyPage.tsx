import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Failed } from '../../components/status/Failed';
import { Hero } from '../../components/status/Hero';
import { layout } from '../../components/theme/layout';
import { Notice } from '../../components/status/Notice';
import { Pinned } from '../../components/screen/Pinned';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useHoldTapsOn } from '../../components/controls/TapGuard';
import { Working } from '../../components/status/Working';
import { useListingProgress } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSafety } from '../../hooks/safety/useSafety';
import { useJobUnderWay } from '../../hooks/work/useJob';
import { AccessNotice } from './AccessNotice';
import { FindingList, type SafetyLinks } from './FindingList';

function Reviewing(): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const job = useJobUnderWay('review');
  const listing = useListingProgress();
  return job && <Working {...{ job, listing, format }} firstLabel={t('files.listing')} />;
}

export function SafetyPage(links: SafetyLinks): ReactElement {
  const t = useTranslate();
  const { phase, isCatchingUp, results, failureCause, start } = useSafety();
  const isReviewing = phase === 'running' && !(isCatchingUp && results);
  useHoldTapsOn(`${isReviewing} ${failureCause}`);
  const review = <Button icon="shield-search" label={t('safety.review')} onPress={start} />;
  const again = results && !isReviewing && failureCause === null && (
    <Button
      kind="text"
      icon="refresh"
      label={t('safety.review')}
      onPress={start}
      style={layout.shrink}
    />
  );
  return (
    <Screen isTab title={t('safety.title')} actions={again}>
      <Pinned>
        <Notice isCompact text={t('safety.disclaimer')} />
      </Pinned>
      {isReviewing ? (
        <Reviewing />
      ) : failureCause !== null ? (
        <Failed title={t('safety.failed')} cause={failureCause} action={review} />
      ) : results ? (
        <FindingList results={results} {...links} />
      ) : (
        <ScrollBody footer={review}>
          <AccessNotice />
          <Hero
            icon="shield-search"
            title={t('safety.intro.title')}
            body={t('safety.intro.body')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
