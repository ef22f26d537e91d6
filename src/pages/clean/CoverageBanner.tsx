import type { ReactElement } from 'react';
import type { Access } from 'storage-module';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/status/Notice';
import { useTranslate } from '../../hooks/language/useTranslate';
import { hasAnyAccess } from '../../hooks/permissions/accessRules';
import { usePermissions } from '../../hooks/permissions/usePermissions';

interface Props {
  /** The access that the results on screen were found with. Without results, today's access counts. */
  scanned?: Access;
}

export function GrantAllFilesButton(): ReactElement {
  const t = useTranslate();
  const { openSettings } = usePermissions();
  return (
    <Button
      kind="text"
      label={t('permissions.grantAllFiles')}
      onPress={() => openSettings('allFiles')}
    />
  );
}

export function CoverageBanner({ scanned }: Props): ReactElement | null {
  const t = useTranslate();
  const { access } = usePermissions();
  const shown = scanned ?? access;
  if (!shown || shown.allFiles) return null;
  if (access?.allFiles) return <Notice title={t('coverage.title')} text={t('coverage.nowFull')} />;
  const hasAccess = hasAnyAccess(shown);
  const reach = shown.media === 'limited' ? 'someMedia' : 'mediaOnly';
  return (
    <Notice
      title={t(hasAccess ? 'coverage.title' : 'permissions.level.none')}
      text={t(hasAccess ? `coverage.${reach}` : 'coverage.none')}
      action={<GrantAllFilesButton />}
    />
  );
}
