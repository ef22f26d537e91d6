import type { ReactElement } from 'react';
import { ClearCachesButton } from '../../../components/controls/ClearCachesButton';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/screen/ScrollBody';
import { useApps } from '../../../hooks/apps/useApps';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { usePermissions } from '../../../hooks/permissions/usePermissions';

/** Plain ways to more room, with no figure promised. */
export function MoreRoom({ onOpenLargestVideos }: { onOpenLargestVideos(): void }): ReactElement {
  const t = useTranslate();
  const { apps, clearCaches } = useApps();
  const hasAllFiles = usePermissions().access?.allFiles === true;
  return (
    <ButtonRow>
      <Button
        kind="text"
        icon="video-outline"
        label={t('suggestion.largestVideos')}
        onPress={onOpenLargestVideos}
      />
      {apps && hasAllFiles && <ClearCachesButton onPress={clearCaches} />}
    </ButtonRow>
  );
}
