import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Failed } from '../../components/Failed';
import { Hero } from '../../components/Hero';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Pinned } from '../../components/Pinned';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useHoldTapsOn } from '../../components/TapGuard';
import { Working } from '../../components/Working';
import { useListingProgress, useLockHolder } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { useRunningReview, useSafety } from '../../hooks/safety/useSafety';
import { AccessNotice } from './AccessNotice';
import { FindingList, type SafetyLinks } from './FindingList';

function Reviewing(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const review = useRunningReview();
  const listing = useListingProgress();
  const holder = useLockHolder();
  if (!review) return null;
  const { progress } = review;
  return (
    <Working
      label={t(progress ? `safety.stage.${progress.stage}` : 'files.listing')}
      waitsFor={holder === 'review' ? null : holder}
      listing={listing}
      progress={
        progress && {
          fraction: progress.done / progress.total,
          text: t('viewer.position', { position: progress.done, count: progress.total }),
        }
      }
      format={format}
      isCancelling={review.isCancelling}
      onCancel={review.cancel}
    />
  );
}

export function SafetyPage(links: SafetyLinks): ReactElement {
  const { t } = useTranslation();
  const { phase, results, failureCause, start } = useSafety();
  useHoldTapsOn(phase);
  const review = <Button icon="shield-search" label={t('safety.review')} onPress={start} />;
  const again = results && phase === 'idle' && (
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
      {phase === 'reviewing' ? (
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
