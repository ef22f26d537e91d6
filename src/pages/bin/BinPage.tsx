import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Hero } from '../../components/status/Hero';
import { IndexNotices } from '../../components/status/IndexNotices';
import { layout } from '../../components/theme/layout';
import { ListingNotices } from '../../components/status/ListingNotices';
import { Loading } from '../../components/status/Loading';
import { LongList } from '../../components/screen/LongList';
import { RefreshButton } from '../../components/controls/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { Heading, Note } from '../../components/theme/Typography';
import { useCleanups } from '../../hooks/bin/useBin';
import { useKnownIndex, useListed } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { EmptyBinButton } from './BinBar';
import { CleanupCard } from './CleanupCard';
import { WithBin } from './WithBin';

interface Props {
  onBack(): void;
  /** With null, those of every cleanup. */
  onOpenFiles(binnedMs: number | null): void;
}

function Cleanups({ onOpenFiles }: Pick<Props, 'onOpenFiles'>): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const index = useKnownIndex();
  const listed = useListed();
  const cleanups = useCleanups();
  if (!cleanups) return <Loading label={t('files.listing')} />;
  const total = { count: sumBy(cleanups, 'files.length'), bytes: sumBy(cleanups, 'bytes') };
  const header = (
    <>
      <ListingNotices {...listed} />
      <View style={[layout.gutter, layout.tightStack]}>
        <Note>{t('bin.terms')}</Note>
        {index && <IndexNotices {...index} />}
        {total.count > 0 && (
          <View style={layout.wrappingRow}>
            <Heading style={layout.shrink}>{format.tally(total)}</Heading>
            <Button kind="text" label={t('category.all.title')} onPress={() => onOpenFiles(null)} />
          </View>
        )}
      </View>
    </>
  );
  return (
    <>
      <LongList
        entries={cleanups}
        header={header}
        render={cleanup => (
          <CleanupCard cleanup={cleanup} onOpen={() => onOpenFiles(cleanup.binnedMs)} />
        )}
        footer={
          total.count === 0 ? (
            <Hero icon="delete-empty-outline" title={t('bin.empty')} />
          ) : undefined
        }
        pull={{ refreshing: listed.isRefreshing, onRefresh: listed.refresh }}
      />
      <EmptyBinButton />
    </>
  );
}

/** What was moved to the bin, by cleanup. */
export function BinPage({ onBack, onOpenFiles }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={t('bin.title')} onBack={onBack} actions={<RefreshButton {...useListed()} />}>
      <WithBin>
        <Cleanups onOpenFiles={onOpenFiles} />
      </WithBin>
    </Screen>
  );
}
