import type { ReactElement } from 'react';
import { Notice } from '../../components/status/Notice';
import { Note } from '../../components/theme/Typography';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { OperationSummary } from '../../hooks/operations/operationSlice';

/** What a summary says beyond its totals. */
export function Remarks({ run, freeSpace }: OperationSummary): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { failureCause, lostKeptCopyCount, renames, skippedCount, untouchedCount, wasDeclined } =
    run;
  // A folder that still holds a file stays, and that file has its own line.
  const folderOutcome = run.folderOutcomes.find(
    outcome => outcome !== 'ok' && (outcome !== 'notEmpty' || run.hasTakenAllFiles),
  );
  return (
    <>
      {failureCause !== null && (
        <Notice tone="error" title={t('clean.failed.cause')} text={failureCause} />
      )}
      {run.hindrance && <Notice tone="caution" text={t(`operation.hindrance.${run.hindrance}`)} />}
      {lostKeptCopyCount > 0 && (
        <Notice tone="error" text={t('operation.keptCopyLost', { count: lostKeptCopyCount })} />
      )}
      {folderOutcome && folderOutcome !== 'ok' && (
        <Notice
          tone="caution"
          title={t('operation.folderStays')}
          text={t(`outcome.${folderOutcome}`)}
        />
      )}
      {run.lostDateCount > 0 && <Notice tone="caution" text={t('operation.datesLost')} />}
      {renames.length > 0 && <Notice text={t('operation.renamed', { count: renames.length })} />}
      {skippedCount > 0 && <Notice text={t('operation.skipped', { count: skippedCount })} />}
      {untouchedCount > 0 && (
        <Notice
          text={t(wasDeclined ? 'operation.declined' : 'operation.stopped', {
            count: untouchedCount,
          })}
        />
      )}
      {freeSpace.map(({ volume, beforeBytes, afterBytes }) => (
        <Note key={volume.root}>
          {t('operation.freeSpace', {
            volume: format.volume(volume),
            before: format.free(beforeBytes),
            after: format.free(afterBytes),
          })}
        </Note>
      ))}
    </>
  );
}
