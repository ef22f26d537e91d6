import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FileList } from '../../components/fileList/FileList';
import type { RowText } from '../../components/fileList/FileRow';
import { ListScreen } from '../../components/fileList/ListScreen';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { layout } from '../../components/theme/layout';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { SavingNotices } from '../../components/status/SavingNotices';
import { useHoldTaps } from '../../components/controls/TapGuard';
import { Note } from '../../components/theme/Typography';
import { tallyOf } from '../../hooks/fileIndex/rules/Tally';
import { useIndexOnDemand } from '../../hooks/fileIndex/useIndex';
import type { KeepRow } from '../../hooks/keepList/rules/KeepRow';
import { useIsKeepListUnread } from '../../hooks/keepList/useKeepList';
import { useFormat, type Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import { useSaving } from '../../hooks/saving/useSaving';
import { useKeepRows } from '../../hooks/selection/useKeepRows';
import { useShowInViewer } from '../../hooks/viewer/useViewer';
import { KeptElsewhere } from './KeptElsewhere';

interface Props {
  onBack(): void;
  onShowViewer(): void;
}

/** The Keep list. Sizes and pictures come from the index, where there is one. */
export function KeepListPage({ onBack, onShowViewer }: Props): ReactElement {
  const t = useTranslate();
  const plainFormat = useFormat();
  const presentFile = usePresenter();
  const holdTaps = useHoldTaps();
  const saving = useSaving();
  const isUnread = useIsKeepListUnread();
  const { list, ticks, selected, removeSelected } = useKeepRows();
  const [unseen, setUnseen] = useState<string | null>(null);
  const showFiles = useShowInViewer(onShowViewer);
  useIndexOnDemand(true);
  usePreventRemove(useIsFocused() && selected.length > 0, ticks.clear);

  // Entries can cover one another, so their sizes have no sum.
  const format = useMemo<Format>(
    () => ({ ...plainFormat, tally: ({ count }) => t('keepList.entries', { count }) }),
    [plainFormat, t],
  );
  const present = useCallback(
    (row: KeepRow): RowText => {
      const { entry, files, binned, coveredBy } = row;
      const text = presentFile(row);
      return {
        ...text,
        name: text.name || text.place,
        icon: entry.isFolder ? 'folder-outline' : undefined,
        size:
          files.length === 0
            ? t(binned.length > 0 ? 'keepList.inBin' : 'keepList.notSeen')
            : entry.isFolder
              ? plainFormat.tally(tallyOf(files))
              : text.size,
        reason: coveredBy
          ? t('keepList.coveredBy', {
              name: format.name(coveredBy.path.split('/').at(-1) ?? '') || text.place,
            })
          : entry.isFolder
            ? t('keepList.folder')
            : undefined,
        thumbnailUri: files[0] && !entry.isFolder ? presentFile(files[0]).thumbnailUri : null,
      };
    },
    [presentFile, plainFormat, format, t],
  );
  const open = useCallback(
    ({ files, binned, name }: KeepRow) =>
      files.length + binned.length > 0
        ? showFiles(files.length > 0 ? files : binned)
        : setUnseen(name),
    [showFiles],
  );

  return (
    <ListScreen title={t('keepList.title')} list={list} startsAs="rows" onBack={onBack}>
      {isGrid => (
        <>
          <SavingNotices {...saving} />
          <FileList
            {...{ list, ticks, format, present, isGrid }}
            isSelecting
            onOpen={open}
            header={
              <View style={[layout.gutter, layout.tightStack]}>
                <KeptElsewhere />
                <Note>{t('keepList.terms')}</Note>
              </View>
            }
            emptyText={t(isUnread ? 'common.notAvailable' : 'keepList.empty')}
          />
          {selected.length > 0 && (
            <SelectionBar
              count={selected.length}
              size={t('keepList.entries', { count: selected.length })}
              lockHolder={null}
              actionLabel={t('keepList.remove')}
              onAction={() => {
                holdTaps();
                removeSelected();
              }}
              onClear={ticks.clear}
            />
          )}
          {unseen !== null && (
            <MessageSheet
              text={t('keepList.cannotShow', { name: format.name(unseen) })}
              onClose={() => setUnseen(null)}
            />
          )}
        </>
      )}
    </ListScreen>
  );
}
