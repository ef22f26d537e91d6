import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { IndexStatus } from '../../hooks/presenting/useIndexStatus';
import { Button } from '../controls/Button';
import { Failed } from './Failed';
import { ListingProgressView } from './ListingProgressView';
import { Loading } from './Loading';
import { Locked } from './Locked';
import { ScrollBody } from '../screen/ScrollBody';

/** Any page of files while there is no index: it is being built, has failed, or cannot be built without access. */
export function WithoutIndex(status: IndexStatus): ReactElement {
  const t = useTranslate();
  const { format, failureCause, progress, askForMedia } = status;
  if (failureCause !== null) {
    const retry = <Button label={t('common.tryAgain')} onPress={status.refresh} />;
    return <Failed title={t('files.failed')} cause={failureCause} action={retry} />;
  }
  if (status.hasNoAccess) {
    return (
      <Locked title={t('permissions.level.none')} body={t('files.noAccess')}>
        <Button label={t('permissions.grantAllFiles')} onPress={status.askForAllFiles} />
        <Button kind="tonal" label={t('permissions.grantMedia')} onPress={askForMedia} />
      </Locked>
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
