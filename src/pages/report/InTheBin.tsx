import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { layout } from '../../components/theme/layout';
import { Notice } from '../../components/status/Notice';
import { ButtonRow } from '../../components/screen/ScrollBody';
import { useBinActions, useCleanups } from '../../hooks/bin/useBin';
import { useIndexOnDemand, useKnownIndex, useListed } from '../../hooks/fileIndex/useIndex';
import type { CleanupRecord } from '../../hooks/history/rules/CleanupRecord';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePermissions } from '../../hooks/permissions/usePermissions';

interface Props {
  record: CleanupRecord;
  onOpenFiles(binnedMs: number): void;
}

/** Whether the files of a move to the bin are still there, and the way back. */
export function InTheBin({ record, onOpenFiles }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { restore } = useBinActions();
  const isClosed = usePermissions().access?.allFiles === false;
  useIndexOnDemand(!isClosed, 'whole');
  const index = useKnownIndex();
  const { failureCause } = useListed();
  const cleanups = useCleanups();
  const cleanup = cleanups?.find(each => each.record?.id === record.id);
  if (isClosed) return <Notice title={t('files.unseen')} text={t('bin.unseen')} />;
  if (!cleanup) {
    if (!index && failureCause !== null)
      return <Notice tone="error" title={t('files.failed')} text={failureCause} />;
    if (!cleanups || index?.status === 'cancelled') return <Notice text={t('files.listing')} />;
    return <Notice text={t(index?.status === 'done' ? 'report.leftBin' : 'results.incomplete')} />;
  }
  return (
    <>
      <Notice
        text={t('report.inBin', {
          total: format.tally({ count: cleanup.files.length, bytes: cleanup.bytes }),
        })}
      />
      <ButtonRow>
        <Button
          kind="text"
          label={t('dashboard.seeFiles')}
          onPress={() => onOpenFiles(cleanup.binnedMs)}
        />
        <Button
          icon="restore"
          label={t('report.restore')}
          onPress={() => restore(cleanup.files)}
          style={layout.grow}
        />
      </ButtonRow>
    </>
  );
}
