import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { ListingProgressView } from '../../components/ListingProgressView';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { useIndex, useListingProgress } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { hasAnyAccess } from '../../hooks/permissions/accessRules';
import { usePermissions } from '../../hooks/permissions/usePermissions';

/** Any page of Files while there is no index: it is being built, has failed, or cannot be built without access. */
export function WithoutIndex(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { failureCause, refresh } = useIndex();
  const progress = useListingProgress();
  const { access, hasReadingFailed, askForMedia, openSettings } = usePermissions();
  const cause = failureCause ?? (hasReadingFailed && !progress ? t('permissions.unread') : null);

  if (cause !== null) {
    return (
      <ScrollBody footer={<Button label={t('common.tryAgain')} onPress={refresh} />}>
        <Hero icon="alert-circle-outline" tone="error" title={t('files.failed')} />
        <Notice tone="error" title={t('clean.failed.cause')} text={cause} />
      </ScrollBody>
    );
  }
  if (access && !hasAnyAccess(access)) {
    const grants = (
      <>
        <Button label={t('permissions.grantAllFiles')} onPress={() => openSettings('allFiles')} />
        <Button kind="tonal" label={t('permissions.grantMedia')} onPress={askForMedia} />
      </>
    );
    return (
      <ScrollBody footer={grants}>
        <Hero
          icon="folder-lock-outline"
          tone="caution"
          title={t('permissions.level.none')}
          body={t('files.noAccess')}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <Loading label={t('files.listing')}>
        {progress && <ListingProgressView progress={progress} format={format} />}
      </Loading>
    </ScrollBody>
  );
}
