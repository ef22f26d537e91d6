import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type ImageSize,
} from 'react-native';
import { useIsRightToLeft } from '../../components/theme/Direction';
import { layout } from '../../components/theme/layout';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import type { Sharing } from '../../hooks/sharing/useSharing';
import { Preview } from './Preview';
import { usePictureSize } from './usePictureSize';
import { MAX_ZOOM, type Zoom } from './useZoom';

interface Props {
  file: IndexedFile;
  /** The pictures among them are loaded ahead. */
  neighbours: (IndexedFile | undefined)[];
  zoom: Zoom;
  sharing: Sharing;
  isMuted?: boolean;
  /** Towards the start of a line of text, which is how a page is turned. */
  onSwipe(isTowardsStart: boolean): void;
  /** Drawn over the file. */
  children?: ReactNode;
}

const SIDEWAYS_DP = 16;
export const SWIPE_DP = 60;

/** The zoomable view would take every touch from its start, and a player or a text needs its own. */
function keepTouchBelow(event: GestureResponderEvent): boolean {
  event.stopPropagation();
  return false;
}

/** Shows one file, which a swipe leaves. A picture also zooms, and a drag then moves within it. */
export function Stage({
  file,
  neighbours,
  zoom,
  sharing,
  isMuted = false,
  onSwipe,
  children,
}: Props): ReactElement {
  const present = usePresenter();
  const isRightToLeft = useIsRightToLeft();
  const screen = useWindowDimensions();
  const [frame, setFrame] = useState<ImageSize | null>(null);
  const pictureSize = usePictureSize(zoom.isZoomed ? present(file).uri : null, frame);
  const isPicture = file.kind === 'image';
  const hasSeekBar = file.kind === 'video' || file.kind === 'audio';
  // Neither the end of a pinch nor a drag in a zoomed picture is a swipe.
  const mayBeSwipe = useRef(false);
  // They wait until the file itself is on screen.
  const ahead = compact(useDeferredValue(neighbours, [])).filter(
    ({ kind, id }) => kind === 'image' && id !== file.id,
  );
  return (
    <View
      id="stage"
      style={layout.fill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <ReactNativeZoomableView
        zoomAnimatedValue={zoom.scale}
        panAnimatedValueXY={zoom.offset}
        zoomEnabled={isPicture}
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={MAX_ZOOM - 1}
        contentWidth={pictureSize?.width}
        contentHeight={pictureSize?.height}
        visualTouchFeedbackEnabled={false}
        animatePin={false}
        onMoveShouldSetPanResponderCapture={(_, { dx, dy, moveY }) =>
          !isPicture &&
          Math.abs(dx) > Math.max(SIDEWAYS_DP, 2 * Math.abs(dy)) &&
          !(hasSeekBar && moveY > screen.height * 0.6)
        }
        onPanResponderGrant={() => (mayBeSwipe.current = !zoom.isZoomed)}
        onZoomAfter={() => (mayBeSwipe.current = false)}
        onShiftingEnd={(_, gesture) => {
          const { dx = 0, dy = 0 } = gesture ?? {};
          if (mayBeSwipe.current && Math.abs(dx) > Math.max(SWIPE_DP, Math.abs(dy)))
            onSwipe(isRightToLeft ? dx > 0 : dx < 0);
        }}
      >
        {sortBy([file, ...ahead], 'id').map(each => (
          <View
            key={each.id}
            aria-hidden={each !== file}
            style={[StyleSheet.absoluteFill, each !== file && styles.unseen]}
            onStartShouldSetResponder={each.kind === 'image' ? undefined : keepTouchBelow}
          >
            <Preview
              file={each}
              text={present(each)}
              sharing={sharing}
              isMuted={isMuted}
              isZoomed={each === file && zoom.isZoomed}
            />
          </View>
        ))}
      </ReactNativeZoomableView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0, pointerEvents: 'none' } });
