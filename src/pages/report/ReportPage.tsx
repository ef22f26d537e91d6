import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { layout } from '../../components/theme/layout';
import { ReportView } from '../../components/cards/ReportView';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Note } from '../../components/theme/Typography';
import { RECORD_KINDS, type CleanupRecord } from '../../hooks/history/rules/CleanupRecord';
import { useHistory } from '../../hooks/history/useHistory';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useReport } from '../../hooks/presenting/useReport';
import { InTheBin } from './InTheBin';

function Report({
  record,
  onOpenBinned,
}: { record: CleanupRecord } & Pick<Props, 'onOpenBinned'>): ReactElement {
  const t = useTranslate();
  const report = useReport(record);
  return (
    <ScrollBody
      footer={
        <Button
          kind="tonal"
          icon="share-variant-outline"
          label={t('report.share')}
          onPress={() => report.share()}
        />
      }
    >
      <Card>
        <ReportView
          {...report}
          remark={null}
          counts={`${report.date} · ${report.origin}\n${report.counts}`}
        >
          {RECORD_KINDS[record.asked].isInBin && (record.itemsMoved > 0 || record.interrupted) && (
            <InTheBin record={record} onOpenFiles={onOpenBinned} />
          )}
        </ReportView>
      </Card>
      <Note variant="bodySmall" style={layout.centredText}>
        {t('report.totalsOnly')}
      </Note>
    </ScrollBody>
  );
}

interface Props {
  recordId: string;
  onBack(): void;
  onOpenBinned(binnedMs: number): void;
}

export function ReportPage({ recordId, onBack, onOpenBinned }: Props): ReactElement {
  const t = useTranslate();
  const record = useHistory().records.find(({ id }) => id === recordId);
  return (
    <Screen title={t('report.title')} onBack={onBack}>
      {record && <Report record={record} onOpenBinned={onOpenBinned} />}
    </Screen>
  );
}
