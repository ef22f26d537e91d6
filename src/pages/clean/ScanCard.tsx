import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { Live } from '../../components/status/Live';
import { Meter } from '../../components/meters/Meter';
import { Heading } from '../../components/theme/Typography';
import { fractionOf } from '../../components/status/Working';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useJobUnderWay } from '../../hooks/work/useJob';

/** A scan under way, on a page that shows other things too. */
export function ScanCard(): ReactElement | null {
  const t = useTranslate();
  const scan = useJobUnderWay('scan');
  if (!scan) return null;
  const stage = scan.progress ? t(`job.stage.${scan.progress.stage}`) : t('clean.scanning');
  const title = scan.isCancelling ? t('job.stopping') : stage;
  return (
    <Card>
      <Live>
        <Heading variant="titleLarge">{title}</Heading>
      </Live>
      <Meter fraction={fractionOf(scan.progress)} label={title} />
      <Button
        kind="tonal"
        label={t('common.cancel')}
        disabled={scan.isCancelling}
        onPress={scan.cancel}
      />
    </Card>
  );
}
