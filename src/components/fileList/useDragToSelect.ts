import clamp from 'lodash/clamp';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Ticks } from '../../hooks/selection/useSelection';
import { useIsRightToLeft } from '../theme/Direction';
import { filesBetween, type Spot } from './filesBetween';
import { indexAt } from './indexAt';
import type { EntriesOfFiles } from './useListPlace';
import type { DragStart } from './useSelectable';

interface Options<Entry> extends EntriesOfFiles<Entry> {
  isDraggable?(file: IndexedFile): boolean;
  ticks: Ticks;
  /** Null for rows. */
  columns: number | null;
}

interface Drag {
  isTicking: boolean;
  /** The ticks as they were at its start, to which a file returns when the finger moves back. */
  before: Ticks;
  from: Spot;
  to: Spot;
  files: IndexedFile[];
  hasMoved: boolean;
}

interface DragToSelect {
  start: DragStart;
  /** For the view around the list. */
  frameProps: ViewProps & { ref: RefObject<View | null> };
}

/** Within this distance of the list's top or bottom, the list scrolls: the closer, the faster. */
const EDGE_DP = 56;
const SCROLL_STEP_MS = 32;
const FASTEST_STEP_DP = 48;

/** After a long press, moving the finger ticks or unticks every file from there to where it is. */
export function useDragToSelect<Entry>(options: Options<Entry>): DragToSelect {
  const current = { ...options, isRightToLeft: useIsRightToLeft() };
  const latest = useRef(current);
  latest.current = current;
  const frameView = useRef<View>(null);
  const [isDragging, setIsDragging] = useState(false);

  const parts = useMemo(() => {
    let frame = { left: 0, top: 0, width: 1, height: 1 };
    let finger: { pageX: number; pageY: number } | null = null;
    let drag: Drag | null = null;

    function measure(): void {
      frameView.current?.measure(
        (_x, _y, width, height, left, top) => (frame = { left, top, width, height }),
      );
    }

    function spotUnderFinger(): Spot | null {
      const { list, columns, isRightToLeft } = latest.current;
      const flashList = list.current?.flashList();
      if (!flashList || !finger) return null;
      const scrolledDp = flashList.getAbsoluteLastScrollOffset() - flashList.getFirstItemOffset();
      const fromLeft = (finger.pageX - frame.left) / frame.width;
      const across = isRightToLeft ? 1 - fromLeft : fromLeft;
      return {
        index: indexAt(flashList, scrolledDp + clamp(finger.pageY - frame.top, 0, frame.height)),
        column: columns && clamp(Math.floor(across * columns), 0, columns - 1),
      };
    }

    function followFinger(): void {
      const to = spotUnderFinger();
      if (!drag || !to || isEqual(to, drag.to)) return;
      const { entries, filesOf, ticks, isDraggable = () => true } = latest.current;
      const { isTicking, before } = drag;
      const files = filesBetween(drag.from, to, index =>
        index < entries.length ? filesOf(entries[index] as Entry) : [],
      ).filter(isDraggable);
      const toRevert = difference(drag.files, files).filter(file => before.has(file) !== isTicking);
      if (toRevert.length > 0) ticks.set(toRevert, !isTicking);
      if (isTicking) ticks.setMany(files);
      else ticks.set(files, false);
      drag = { ...drag, to, files };
    }

    function end(): void {
      drag = finger = null;
      setIsDragging(false);
    }

    function noteFinger({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
      finger = { pageX, pageY };
    }

    const start: Omit<DragStart, 'isDragging'> = {
      press(isTicking) {
        const from = spotUnderFinger();
        if (!from) return;
        drag = {
          isTicking,
          before: latest.current.ticks,
          from,
          to: from,
          files: [],
          hasMoved: false,
        };
        setIsDragging(true);
      },
      lift() {
        if (!drag?.hasMoved) end();
      },
    };

    const frameProps: DragToSelect['frameProps'] = {
      ref: frameView,
      collapsable: false,
      onLayout: measure,
      onStartShouldSetResponderCapture(event) {
        end();
        noteFinger(event);
        measure();
        return false;
      },
      onMoveShouldSetResponderCapture() {
        if (drag) drag.hasMoved = true;
        return drag !== null;
      },
      // True keeps Android's own views from taking the touch.
      onResponderGrant: () => true,
      onResponderMove(event) {
        noteFinger(event);
        followFinger();
      },
      onResponderTerminationRequest: () => false,
      onResponderRelease: end,
      onResponderTerminate: end,
    };

    function scroll(): void {
      const flashList = latest.current.list.current?.flashList();
      if (!drag?.hasMoved || !finger || !flashList) return;
      const y = finger.pageY - frame.top;
      const depth = Math.max(y - (frame.height - EDGE_DP), 0) - Math.max(EDGE_DP - y, 0);
      // A finger that rests where it pressed has not asked for anything.
      if (depth === 0 || isEqual(drag.to, drag.from)) return;
      const offset =
        flashList.getAbsoluteLastScrollOffset() + clamp(depth / EDGE_DP, -1, 1) * FASTEST_STEP_DP;
      flashList.scrollToOffset({ offset, animated: false });
      // Both in one task would hold up a frame.
      setTimeout(followFinger);
    }
    return { start, frameProps, scrollAtEdge: scroll };
  }, []);

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(parts.scrollAtEdge, SCROLL_STEP_MS);
    return () => clearInterval(timer);
  }, [isDragging, parts]);
  const start = useMemo(() => ({ ...parts.start, isDragging }), [parts, isDragging]);
  return { start, frameProps: parts.frameProps };
}
