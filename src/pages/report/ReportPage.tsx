import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ReportView } from '../../components/ReportView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Note } from '../../components/Typography';
import type { CleanupRecord } from '../../hooks/history/CleanupRecord';
import { useHistory } from '../../hooks/history/useHistory';
import { useReport } from '../../hooks/presenting/useReport';

function Report({ record }: { record: CleanupRecord }): ReactElement {
  const { t } = useTranslation();
  const report = useReport(record);
  return (
    <ScrollBody
      footer={
        <Button
          icon="share-variant-outline"
          label={t('report.share')}
          onPress={() => report.share()}
        />
      }
    >
      <Card>
        <ReportView {...report} counts={`${report.date} · ${report.origin}\n${report.counts}`} />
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
}

export function ReportPage({ recordId, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const record = useHistory().records.find(({ id }) => id === recordId);
  return (
    <Screen title={t('report.title')} onBack={onBack}>
      {record && <Report record={record} />}
    </Screen>
  );
}
