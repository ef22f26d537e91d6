import type { ReactElement } from 'react';
import type { Access } from 'storage-module';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/status/Notice';
import { useTranslate } from '../../hooks/language/useTranslate';
import { hasAnyAccess } from '../../hooks/permissions/accessRules';
import { usePermissions } from '../../hooks/permissions/usePermissions';

/** `reviewed` is the access that the findings on screen were found with. Without findings, today's counts. */
export function AccessNotice({ reviewed }: { reviewed?: Access }): ReactElement | null {
  const t = useTranslate();
  const { access, openSettings } = usePermissions();
  const shown = reviewed ?? access;
  if (!shown || shown.allFiles) return null;
  if (access?.allFiles) return <Notice tone="caution" text={t('safety.access.nowFull')} />;
  return (
    <Notice
      tone="caution"
      title={t(hasAnyAccess(shown) ? 'coverage.title' : 'permissions.level.none')}
      text={t(hasAnyAccess(shown) ? 'safety.access.limited' : 'safety.access.none')}
      action={
        <Button
          kind="text"
          label={t('permissions.grantAllFiles')}
          onPress={() => openSettings('allFiles')}
        />
      }
    />
  );
}
