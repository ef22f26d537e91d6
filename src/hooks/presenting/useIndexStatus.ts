import type { ListingProgress } from '../fileIndex/indexSlice';
import { useListed, useListingProgress } from '../fileIndex/useIndex';
import { useFormat, type Format } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import { hasAnyAccess } from '../permissions/accessRules';
import { usePermissions } from '../permissions/usePermissions';

/** Why there is no index, and what the owner can do about it. */
export interface IndexStatus {
  format: Format;
  failureCause: string | null;
  hasNoAccess: boolean;
  progress: ListingProgress | null;
  refresh(): void;
  askForMedia(): void;
  askForAllFiles(): void;
}

export function useIndexStatus(): IndexStatus {
  const t = useTranslate();
  const { failureCause, refresh } = useListed();
  const progress = useListingProgress();
  const { access, hasReadingFailed, askForMedia, openSettings } = usePermissions();
  return {
    format: useFormat(),
    failureCause: failureCause ?? (hasReadingFailed && !progress ? t('permissions.unread') : null),
    hasNoAccess: access !== null && !hasAnyAccess(access),
    progress,
    refresh,
    askForMedia,
    askForAllFiles: () => openSettings('allFiles'),
  };
}
