import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed } from '../theme/Direction';
import { layout } from '../theme/layout';
import { useCountAsOpenSheet } from './OpenSheets';
import { TapGuard, useHoldTaps, useHoldTapsOn } from '../controls/TapGuard';
import { radius, space, useAppTheme } from '../theme/theme';

interface Props {
  /** A new label means new content, which holds taps as the sheet's opening does. */
  label: string;
  /** Called for the system's back gesture and for a tap outside the sheet. */
  onDismiss(): void;
  children: ReactNode;
}

const HOLD_MS = 500;

function Panel({ label, onDismiss, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useHoldTapsOn(label);
  // On Android a Modal drops its label.
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        { backgroundColor: colors.backdrop, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        style={[layout.fill, { minHeight: top + space.sm }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <View
        style={[
          layout.column,
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: bottom + space.xs },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet, shown while it is mounted. No double tap reaches into it, or out of it. */
export function Sheet(props: Props): ReactElement {
  const holdScreen = useHoldTaps();
  useCountAsOpenSheet();
  useLayoutEffect(() => holdScreen, [holdScreen]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.label}
      onRequestClose={props.onDismiss}
    >
      <TapGuard holdMs={HOLD_MS} startsHeld>
        <Directed>
          <Panel {...props} />
        </Directed>
      </TapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
