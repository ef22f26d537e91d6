import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The two taps of a double tap are at most 300 ms apart. */
export const DOUBLE_TAP_MS = 350;

const HoldContext = createContext(() => {});
const IsHeldContext = createContext(false);

interface Props {
  holdMs: number;
  startsHeld?: boolean;
  children: ReactNode;
}

/** After a change under the finger, swallows every tap within it for a moment: the second of two was not meant for what came. */
export function TapGuard({ holdMs, startsHeld = false, children }: Props): ReactElement {
  // Counts the holds, so that a further one starts the time anew. 0 is none.
  const [holds, setHolds] = useState(Number(startsHeld));
  const hold = useCallback(() => setHolds(count => count + 1), []);
  useEffect(() => {
    if (holds === 0) return undefined;
    const timer = setTimeout(() => setHolds(0), holdMs);
    return () => clearTimeout(timer);
  }, [holds, holdMs]);
  return (
    <HoldContext value={hold}>
      <IsHeldContext value={holds > 0}>{children}</IsHeldContext>
      {holds > 0 && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </HoldContext>
  );
}

/** Call the result when a tap is about to move something else under the finger. */
export const useHoldTaps = (): (() => void) => useContext(HoldContext);

export const useAreTapsHeld = (): boolean => useContext(IsHeldContext);

/** Holds taps whenever `stage` changes. */
export function useHoldTapsOn(stage: unknown): void {
  const hold = useHoldTaps();
  const shown = useRef(stage);
  useLayoutEffect(() => {
    if (shown.current !== stage) hold();
    shown.current = stage;
  }, [hold, stage]);
}

/** `onPress`, but not for the second tap of a double tap. It is for what opens outside the app, where no guard reaches. */
export function useFirstTap(onPress: () => void): () => void {
  const lastMs = useRef(-Infinity);
  return () => {
    const sinceMs = Math.abs(Date.now() - lastMs.current);
    if (sinceMs < DOUBLE_TAP_MS) return;
    lastMs.current = Date.now();
    onPress();
  };
}
