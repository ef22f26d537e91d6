import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Access } from 'storage-module';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePermissions } from '../../hooks/permissions/usePermissions';

interface Props {
  /** The access that the results on screen were found with. Without results, today's access counts. */
  scanned?: Access;
}

export function CoverageBanner({ scanned }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { access, hasOpeningFailed, openSettings } = usePermissions();
  const shown = scanned ?? access;
  if (!shown || shown.allFiles) return null;
  if (access?.allFiles) return <Notice title={t('coverage.title')} text={t('coverage.nowFull')} />;
  return (
    <>
      <Notice
        title={t('coverage.title')}
        text={t(shown.media === 'limited' ? 'coverage.someMedia' : 'coverage.mediaOnly')}
        action={
          <Button
            kind="text"
            label={t('permissions.grantAllFiles')}
            onPress={() => openSettings('allFiles')}
          />
        }
      />
      {hasOpeningFailed && <Notice tone="error" text={t('permissions.openingFailed')} />}
    </>
  );
}
