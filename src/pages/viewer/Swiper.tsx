import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../components/layout';

interface Props {
  hasPrevious: boolean;
  hasNext: boolean;
  /** A drag that starts low on the screen is left to a player's seek bar. */
  sparesControls: boolean;
  onMove(by: number): void;
  children: ReactNode;
}

const START_DP = 16;
const TURN_DP = 60;

/** Its content follows a sideways drag, and a long enough one turns to the next file. Mount it anew for each. */
export function Swiper(props: Props): ReactElement {
  const { height } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(0));
  const latest = useRef(props);
  latest.current = props;
  const responder = useMemo(() => {
    const springBack = (): void =>
      Animated.spring(offset, { toValue: 0, useNativeDriver: false }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy, moveY }) =>
        Math.abs(dx) > Math.max(START_DP, 2 * Math.abs(dy)) &&
        !(latest.current.sparesControls && moveY > height * 0.6),
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: springBack,
      onPanResponderRelease(_, { dx }) {
        const { hasPrevious, hasNext, onMove } = latest.current;
        if (Math.abs(dx) > TURN_DP && (dx < 0 ? hasNext : hasPrevious)) onMove(dx < 0 ? 1 : -1);
        else springBack();
      },
    });
  }, [offset, height]);
  return (
    <View style={styles.frame} {...responder.panHandlers}>
      <Animated.View style={[layout.fill, { transform: [{ translateX: offset }] }]}>
        {props.children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
