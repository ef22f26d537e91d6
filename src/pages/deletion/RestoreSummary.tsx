import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ResultHeading } from '../../components/ResultHeading';
import { Footer } from '../../components/ScrollBody';
import type { DeletionSummary } from '../../hooks/deletion/deletionSlice';
import { useFormat } from '../../hooks/language/useFormat';
import { FailureList } from './FailureList';

interface Props {
  summary: DeletionSummary;
  onDone(): void;
}

export function RestoreSummary({ summary, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { handled, failures, renamedCount, untouchedCount, hasEnded } = summary;
  const isClean = hasEnded && failures.length === 0;
  return (
    <>
      <FailureList failures={failures}>
        <ResultHeading
          isClean={isClean}
          headline={t(hasEnded ? 'bin.restored' : 'bin.restoreInterrupted', {
            count: handled.length,
          })}
          counts={compact([
            format.size(summary.bytes),
            failures.length > 0 && t('report.failed', { count: failures.length }),
          ]).join(', ')}
        />
        {renamedCount > 0 && (
          <Notice tone="caution" text={t('bin.renamed', { count: renamedCount })} />
        )}
        {untouchedCount > 0 && <Notice text={t('deletion.stopped', { count: untouchedCount })} />}
      </FailureList>
      <Footer>
        <Button label={t('common.done')} onPress={onDone} />
      </Footer>
    </>
  );
}
