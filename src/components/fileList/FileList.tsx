import difference from 'lodash/difference';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { FileListState } from '../../hooks/lists/useFileList';
import type { Ticks } from '../../hooks/selection/useSelection';
import type { Viewing } from '../../hooks/viewer/useViewer';
import { checkedOf } from '../controls/CheckMark';
import { Hero } from '../status/Hero';
import { layout } from '../theme/layout';
import { Loading } from '../status/Loading';
import type { LongListHandle } from '../screen/LongList';
import { MAX_CONTENT_WIDTH } from '../theme/theme';
import { fileEntries, filesOfEntry, isPeriod, typeOfEntry, type FileEntry } from './fileEntries';
import { FileRow, type FileCellProps } from './FileRow';
import { FileTile } from './FileTile';
import { FiltersInUse } from './FiltersInUse';
import { HiddenTicks } from './HiddenTicks';
import { ListControls } from './ListControls';
import { ListOfFiles } from './ListOfFiles';
import { ListTotal } from './ListTotal';
import { MonthBar } from './MonthBar';
import { PeriodHeader } from './PeriodHeader';
import { TileLine } from './TileLine';
import { useMonthInView } from './useMonthInView';

export interface FileListProps<File> extends Pick<
  FileCellProps<File>,
  'present' | 'isSelecting' | 'onOpen'
> {
  list: FileListState<File>;
  ticks: Ticks;
  format: Format;
  isGrid: boolean;
  /** Absent for rows that are no files. */
  viewing?: Viewing;
  /** By date, it then has a header for each day and none for months. */
  isByDay?: boolean;
  /** With it, a bulk selection takes only the files that pass. Must be memoised. */
  isSafe?(file: File): boolean;
  /** Above the rows. It scrolls with them. */
  header?: ReactElement;
  emptyText: string;
}

const TILE_WIDTH = 110;
const NOTHING = { files: [], months: [] };

// A drag ticks many times a second, and none of these depends on a tick.
const [Controls, InUse, Months, Total] = [
  memo(ListControls),
  memo(FiltersInUse),
  memo(MonthBar),
  memo(ListTotal),
];

/** The one list of files: rows or a picture grid, with its order, filters and bulk selection. */
export function FileList<File extends IndexedFile>(props: FileListProps<File>): ReactElement {
  const t = useTranslate();
  const {
    list,
    ticks,
    format,
    present,
    isSelecting,
    onOpen,
    isGrid,
    isSafe,
    viewing,
    isByDay = false,
  } = props;
  const { shown, view, change } = list;
  const { set, setMany, isProtected } = ticks;
  const tickMany = useCallback(
    (files: readonly File[], isTicked: boolean) =>
      isTicked ? setMany(isSafe ? files.filter(isSafe) : files) : set(files, false),
    [set, setMany, isSafe],
  );
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const columns = isGrid ? Math.max(3, Math.floor(width / TILE_WIDTH)) : null;
  const { entries, monthIndexes } = useMemo(
    () => fileEntries<File>(shown ?? NOTHING, columns, { month: !isByDay, day: isByDay || isGrid }),
    [shown, columns, isByDay, isGrid],
  );
  const handle = useRef<LongListHandle<FileEntry<File>>>(null);
  const month = useMonthInView(handle, monthIndexes, shown?.view);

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
      if (Array.isArray(entry)) {
        return (
          <TileLine columns={columns ?? 1} height={Math.round(width / (columns ?? 1))}>
            {entry.map((file, column) => (
              <FileTile key={column} {...cellOf(file)} />
            ))}
          </TileLine>
        );
      }
      if (!isPeriod(entry)) return <FileRow {...cellOf(entry)} />;
      const checked = checkedOf(ticks.totalOf(entry.files).count, entry.files.length);
      return <PeriodHeader period={entry} format={format} checked={checked} onCheck={tickMany} />;
    },
    [columns, format, isSelecting, onOpen, present, tickMany, ticks, width],
  );
  if (!shown) return <Loading label={t('list.sorting')} />;

  const { files, allFiles, months } = shown;
  const isFiltered = files.length < allFiles.length;
  const header = (
    <>
      {props.header}
      <Controls
        {...{ view, change }}
        orders={list.orders}
        filters={shown.offered.chips}
        expect={list.expect}
      />
      <Total
        {...{ shown, format, isSafe, isProtected, tickMany }}
        isWorking={list.isWorking}
        onSortThrough={viewing?.sortThrough}
      />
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
      <InUse view={view} change={change} />
      {months.length > 1 && (
        <Months
          ref={month.bar}
          months={months}
          format={format}
          onJump={month.jumpTo}
          onSortThrough={viewing?.sortThrough}
        />
      )}
      <ListOfFiles
        {...{ entries, render, header, ticks, columns, handle }}
        typeOf={typeOfEntry}
        filesOf={filesOfEntry}
        listed={list.listed}
        viewed={viewing?.viewed ?? null}
        resetKey={shown.view}
        onTopChange={month.followTop}
        footer={files.length === 0 ? nothing : undefined}
      />
      <HiddenTicks
        count={isFiltered ? ticks.totalOf(allFiles).count - ticks.totalOf(files).count : 0}
        onDrop={() => set(difference(allFiles, files), false)}
      />
    </View>
  );
}
