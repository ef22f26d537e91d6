import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Animated } from 'react-native';

export const MAX_ZOOM = 4;

export interface Zoom {
  scale: Animated.Value;
  offset: Animated.ValueXY;
  isZoomed: boolean;
  toggle(): void;
}

/** How the file on screen is zoomed and dragged. Each new `fileId` starts whole and centred. */
export function useZoom(fileId: number): Zoom {
  const [{ scale, offset }] = useState(() => ({
    scale: new Animated.Value(1),
    offset: new Animated.ValueXY(),
  }));
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => {
    const listener = scale.addListener(({ value }) => setIsZoomed(value > 1.01));
    return () => scale.removeListener(listener);
  }, [scale]);
  const zoomTo = useCallback(
    (level: number) => {
      scale.setValue(level);
      offset.setValue({ x: 0, y: 0 });
    },
    [scale, offset],
  );
  useLayoutEffect(() => zoomTo(1), [zoomTo, fileId]);
  return { scale, offset, isZoomed, toggle: () => zoomTo(isZoomed ? 1 : MAX_ZOOM) };
}
