import { useRef, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Listed } from '../../hooks/fileIndex/useIndex';
import type { Ticks } from '../../hooks/selection/useSelection';
import { layout } from '../theme/layout';
import { ListingNotices } from '../status/ListingNotices';
import { LongList, type LongListHandle, type LongListProps } from '../screen/LongList';
import { useDragToSelect } from './useDragToSelect';
import { useListPlace } from './useListPlace';
import { DragStartContext } from './useSelectable';

interface Props<Entry> extends Pick<
  LongListProps<Entry>,
  'entries' | 'render' | 'typeOf' | 'resetKey' | 'header' | 'footer'
> {
  /** None for a heading. It must stay the same. */
  filesOf(entry: Entry): readonly IndexedFile[];
  /** With it, a drag takes only the files that pass. */
  isDraggable?(file: IndexedFile): boolean;
  ticks: Ticks;
  listed: Listed;
  /** The file that the viewer showed last. */
  viewed: { id: number } | null;
  columns?: number | null;
  onTopChange?(index: number): void;
  handle?: RefObject<LongListHandle<Entry> | null>;
}

/** What every list of files does: it keeps its place, selects by dragging, refreshes, and says what it cannot show. */
export function ListOfFiles<Entry>(props: Props<Entry>): ReactElement {
  const {
    filesOf,
    isDraggable,
    ticks,
    listed,
    viewed,
    columns = null,
    onTopChange,
    handle,
    header,
    ...rest
  } = props;
  const { entries, resetKey } = rest;
  const ownHandle = useRef<LongListHandle<Entry>>(null);
  const list = handle ?? ownHandle;
  const notePlace = useListPlace({ list, entries, filesOf, resetKey, viewed });
  const drag = useDragToSelect({ list, entries, filesOf, isDraggable, ticks, columns });
  return (
    <View style={layout.fill} {...drag.frameProps}>
      <DragStartContext value={drag.start}>
        <LongList
          {...rest}
          ref={list}
          header={
            <>
              <ListingNotices {...listed} />
              {header}
            </>
          }
          isScrollable={!drag.start.isDragging}
          pull={{ refreshing: listed.isRefreshing, onRefresh: listed.refresh }}
          onScroll={() => {
            const top = notePlace();
            onTopChange?.(top);
          }}
        />
      </DragStartContext>
    </View>
  );
}
