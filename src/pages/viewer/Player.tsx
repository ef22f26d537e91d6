import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import Video, { type BufferConfig } from 'react-native-video';
import { useIsAnySheetOpen } from '../../components/sheets/OpenSheets';

interface Props {
  uri: string;
  isMuted: boolean;
  onLoad(): void;
  onError(): void;
}

/** By default the player holds 50 s on the Java heap, which a 4K video overruns. A local file needs very little. */
const SHORT_BUFFER: BufferConfig = {
  minBufferMs: 1500,
  maxBufferMs: 3000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 1000,
  backBufferDurationMs: 0,
};

/** Plays a video or a sound once it has loaded. Mount it anew for each. */
export function Player({ uri, isMuted, onLoad, onError }: Props): ReactElement {
  const [isPaused, setIsPaused] = useState(true);
  const isCovered = useIsAnySheetOpen();
  if (isCovered && !isPaused) setIsPaused(true);
  const source = useMemo(() => ({ uri, bufferConfig: SHORT_BUFFER }), [uri]);
  // The player's own pause button leaves `paused` as it is, so each return to the app would start it again.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') setIsPaused(true);
    });
    return () => subscription.remove();
  }, []);
  return (
    <Video
      source={source}
      controls
      paused={isPaused}
      muted={isMuted}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onLoad={() => {
        setIsPaused(AppState.currentState === 'background');
        onLoad();
      }}
      // Once its own play button has started it, `paused` must be able to stop it again.
      onPlaybackStateChanged={({ isPlaying }) => isPlaying && setIsPaused(false)}
      onError={onError}
    />
  );
}
