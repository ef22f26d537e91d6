import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { RefreshButton } from '../../components/controls/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { useKnownIndex, useListed } from '../../hooks/fileIndex/useIndex';
import { useOverview } from '../../hooks/files/useFiles';
import { useTranslate } from '../../hooks/language/useTranslate';
import { AwaitingIndex } from './AwaitingIndex';
import { FilesOverview, type FilesLinks } from './FilesOverview';
import { IndexKeeper } from './IndexKeeper';

export function FilesPage(links: FilesLinks): ReactElement {
  const t = useTranslate();
  const index = useKnownIndex();
  const listed = useListed();
  const { isRefreshing, failureCause, refresh } = listed;
  const overview = useOverview();
  const actions = index && (
    <>
      <IconButton
        icon="magnify"
        label={t('list.search')}
        onPress={() => links.onOpenList({ category: 'all' })}
      />
      <RefreshButton {...listed} />
    </>
  );
  return (
    <Screen isTab title={t('files.title')} actions={actions}>
      <IndexKeeper />
      {index && overview ? (
        <FilesOverview
          {...links}
          failureCause={failureCause}
          overview={overview}
          pull={{ refreshing: isRefreshing, onRefresh: refresh }}
        />
      ) : (
        <AwaitingIndex />
      )}
    </Screen>
  );
}
