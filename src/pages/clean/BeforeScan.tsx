import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { Failed } from '../../components/status/Failed';
import { Hero } from '../../components/status/Hero';
import { InfoRow } from '../../components/cards/InfoRow';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { CATEGORY_TABLE, SHOWN_CATEGORIES } from '../../hooks/scan/rules/categories';
import { useScan } from '../../hooks/clean/useScan';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { useSettings } from '../../hooks/settings/useSettings';
import { CleanBinCard } from './CleanBinCard';
import { CoverageBanner, GrantAllFilesButton } from './CoverageBanner';

/** Before the first scan, and after one that failed or had no access. */
export function BeforeScan({ onOpenBin }: { onOpenBin(): void }): ReactElement {
  const t = useTranslate();
  const { phase, failureCause, start } = useScan();
  const { openSettings } = usePermissions();
  const { largeFileMB, oldFileDays } = useSettings().settings;
  const scan = <Button icon="magnify" label={t('clean.scan')} onPress={start} />;

  if (failureCause !== null) {
    return (
      <Failed
        title={t('clean.failed.title')}
        body={t('clean.failed.body')}
        cause={failureCause}
        action={scan}
      />
    );
  }
  if (phase === 'refused') {
    return (
      <ScrollBody
        footer={
          <>
            {scan}
            <Button
              kind="text"
              label={t('permissions.openAppSettings')}
              onPress={() => openSettings('media')}
            />
          </>
        }
      >
        <Hero
          icon="folder-lock-outline"
          tone="caution"
          title={t('clean.noAccess.title')}
          body={t('clean.noAccess.body')}
        />
        <GrantAllFilesButton />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody footer={scan}>
      <CoverageBanner />
      <CleanBinCard onOpenBin={onOpenBin} />
      <Hero icon="broom" title={t('clean.intro.title')} body={t('clean.intro.body')} />
      <Card>
        {SHOWN_CATEGORIES.map(category => (
          <InfoRow
            key={category}
            {...CATEGORY_TABLE[category].look}
            title={t(`category.${category}.title`)}
            body={t(`category.${category}.rule`, { largeFileMB, oldFileDays })}
          />
        ))}
      </Card>
    </ScrollBody>
  );
}
