import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ReportView } from '../../components/ReportView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Note } from '../../components/Typography';
import type { CleanupRecord } from '../../hooks/history/rules/CleanupRecord';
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
          {record.asked === 'bin' && (record.itemsMoved > 0 || record.interrupted) && (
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
