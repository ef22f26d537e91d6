import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { MAX_ZOOM } from './useZoom';

interface Props {
  uri: string;
  name: string;
  isZoomed: boolean;
  onLoad(): void;
  onError(): void;
}

/** React Native's types lack this prop, which its Android view has. */
const FINER = { resizeMultiplier: MAX_ZOOM / 2 };

/** Android decodes a picture at the size of its view. While it is zoomed, a finer one lies over that. */
export function Picture({ uri, name, isZoomed, ...events }: Props): ReactElement {
  const shared = {
    source: { uri },
    resizeMode: 'contain',
    resizeMethod: 'resize',
    fadeDuration: 0,
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <>
      <Image aria-label={name} {...shared} {...events} />
      {isZoomed && <Image aria-hidden {...shared} {...FINER} />}
    </>
  );
}
