import sumBy from 'lodash/sumBy';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Format } from '../../hooks/language/useFormat';
import type { Period, Span } from '../../hooks/lists/rules/ListView';
import type { FileListState } from '../../hooks/lists/useFileList';
import type { Ticks } from '../../hooks/selection/useSelection';
import { checkedOf } from '../CheckMark';
import { Hero } from '../Hero';
import { layout } from '../layout';
import { Live } from '../Live';
import { Loading } from '../Loading';
import { LongList } from '../LongList';
import { MAX_CONTENT_WIDTH, space } from '../theme';
import { Note } from '../Typography';
import { fileEntries, type FileEntry } from './fileEntries';
import { FileRow, type FileCellProps } from './FileRow';
import { FileTile } from './FileTile';
import { ListControls } from './ListControls';
import { SectionHeader } from './SectionHeader';
import { SelectAll } from './SelectAll';

interface Props<File> extends Pick<FileCellProps<File>, 'present' | 'isSelecting' | 'onOpen'> {
  list: FileListState<File>;
  ticks: Ticks;
  format: Format;
  isGrid: boolean;
  /** With it, a bulk selection takes only the files that pass. Must be memoised. */
  isSafe?(file: File): boolean;
  /** Above the rows. It scrolls with them. */
  header?: ReactElement;
  emptyText: string;
}

const TILE_WIDTH = 110;

interface PeriodProps<File> extends Pick<Props<File>, 'ticks' | 'format'> {
  selectMany(files: readonly File[]): void;
  period: Period<File>;
  span: Span;
}

function PeriodHeader<File extends IndexedFile>({
  period,
  span,
  ticks,
  format,
  selectMany,
}: PeriodProps<File>): ReactElement {
  const { t } = useTranslation();
  const { files } = period;
  const bytes = useMemo(() => sumBy(files, 'sizeBytes'), [files]);
  const ticked = ticks.totalOf(files).count;
  return (
    <SectionHeader
      title={
        period.startMs === null
          ? t('row.unknownDate')
          : format[span === 'day' ? 'date' : 'month'](period.startMs)
      }
      detail={format.tally({ count: files.length, bytes })}
      checked={checkedOf(ticked, files.length)}
      // A bulk selection may leave files out, so a header that is partly ticked must be able to clear too.
      onCheck={() => (ticked > 0 ? ticks.set(files, false) : selectMany(files))}
    />
  );
}

const Controls = memo(ListControls);

/** The one list of files: rows or a picture grid, with its order, filters and bulk selection. */
export function FileList<File extends IndexedFile>(props: Props<File>): ReactElement {
  const { t } = useTranslation();
  const { list, ticks, format, present, isSelecting, onOpen, isGrid, isSafe } = props;
  const { shown, view } = list;
  const { span } = view;
  const { setMany, isOnKeepList } = ticks;
  const selectMany = useCallback(
    (files: readonly File[]) => setMany(isSafe ? files.filter(isSafe) : files),
    [setMany, isSafe],
  );
  const obstacle = useMemo(() => {
    if (!shown || shown.files.length === 0) return null;
    if (isSafe && !shown.files.some(isSafe)) return t('select.noneSafe');
    return shown.files.every(isOnKeepList) ? t('select.allKept') : null;
  }, [shown, isSafe, isOnKeepList, t]);
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const columns = isGrid ? Math.max(3, Math.floor(width / TILE_WIDTH)) : null;
  const entries = useCallback(() => (shown ? fileEntries(shown, columns) : []), [shown, columns]);

  const render = useCallback(
    (entry: FileEntry<File>): ReactElement => {
      const cellOf = (file: File): FileCellProps<File> => ({
        file,
        present,
        isSelecting,
        onOpen,
        isTicked: ticks.has(file),
        onTick: ticks.set,
      });
      if (entry.type === 'row') return <FileRow {...cellOf(entry.file)} />;
      if (entry.type === 'period')
        return <PeriodHeader {...{ ticks, format, selectMany, span }} period={entry.period} />;
      return (
        <View style={styles.tiles}>
          {Array.from({ length: columns ?? 0 }, (_, column) => {
            const file = entry.files[column];
            return file ? (
              <FileTile key={column} {...cellOf(file)} />
            ) : (
              <View key={column} style={layout.fill} />
            );
          })}
        </View>
      );
    },
    [columns, format, isSelecting, onOpen, present, selectMany, span, ticks],
  );
  if (!shown) return <Loading label={t('list.sorting')} />;

  const { files, bytes } = shown;
  const isFiltered = shown.view.search.trim() !== '' || shown.view.olderThanMonths !== null;
  const header = (
    <>
      {props.header}
      <Controls view={view} choices={list.choices} change={list.change} expect={list.expect} />
      <View style={[layout.wrappingRow, styles.total]}>
        <Live>
          <Note>
            {list.isWorking ? t('list.sorting') : format.tally({ count: files.length, bytes })}
          </Note>
        </Live>
        <SelectAll
          obstacle={obstacle}
          disabled={files.length === 0 || list.isWorking}
          onPress={() => selectMany(files)}
        />
      </View>
    </>
  );
  const nothing = (
    <Hero
      icon={isFiltered ? 'magnify' : 'folder-open-outline'}
      title={isFiltered ? t('list.noMatch') : props.emptyText}
    />
  );
  return (
    <View style={layout.fill}>
      <LongList
        entries={entries}
        render={render}
        resetKey={shown.view}
        firstCount={isGrid ? 7 : 11}
        header={header}
        footer={files.length === 0 ? nothing : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 2, paddingBottom: 2 },
  total: { paddingLeft: space.lg, paddingRight: space.xs },
});
