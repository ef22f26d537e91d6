import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../theme/Icon';
import { useAreTapsHeld, useFirstTap } from './TapGuard';
import { colorStyle } from '../theme/textStyles';
import { radius, space, TOUCH_TARGET, useAppTheme, type AppTheme, type Tint } from '../theme/theme';
import { Text } from '../theme/Typography';

type Kind = 'filled' | 'tonal' | 'text' | 'danger' | 'dangerTonal' | 'dangerText';

interface Props {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconName;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what the button acts on. */
  subject?: string;
  /** A second line that says what it will do. */
  effect?: string;
  style?: StyleProp<ViewStyle>;
}

function tintOf(kind: Kind, disabled: boolean, { colors, tints }: AppTheme): Tint {
  if (kind === 'text' || kind === 'dangerText') {
    const ink = kind === 'text' ? colors.primary : colors.error;
    return { ground: 'transparent', ink: disabled ? colors.onSurfaceDisabled : ink };
  }
  if (disabled) return { ground: colors.surfaceDisabled, ink: colors.onSurfaceDisabled };
  return {
    filled: { ground: colors.primary, ink: colors.onPrimary },
    tonal: { ground: colors.secondaryContainer, ink: colors.onSecondaryContainer },
    danger: { ground: colors.error, ink: colors.onError },
    dangerTonal: tints.error,
  }[kind];
}

/** Paper's own button is 40 dp high and cuts its label to one line. */
function PlainButton(props: Props): ReactElement {
  const { label, onPress, kind = 'filled', icon, disabled = false, subject, effect, style } = props;
  const { ground, ink } = tintOf(kind, disabled, useAppTheme());
  const press = useFirstTap(onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={compact([label, subject ?? effect]).join(': ')}
      disabled={disabled}
      onPress={press}
      borderless
      style={[styles.button, { backgroundColor: ground }, style]}
    >
      <View
        style={[
          styles.content,
          ground === 'transparent' && styles.textContent,
          effect !== undefined && styles.twoLines,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text
          variant="labelLarge"
          style={[styles.label, colorStyle(ink), effect !== undefined && styles.centred]}
        >
          {effect === undefined ? label : `${label} `}
        </Text>
        {effect !== undefined && (
          <Text variant="bodySmall" style={[styles.centred, colorStyle(ink)]}>
            {effect}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

/** Held taps are swallowed, but a keyboard or a screen reader would get through. */
function DangerButton(props: Props): ReactElement {
  return <PlainButton {...props} disabled={useAreTapsHeld() || props.disabled} />;
}

export function Button(props: Props): ReactElement {
  return props.kind?.startsWith('danger') ? (
    <DangerButton {...props} />
  ) : (
    <PlainButton {...props} />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.lg, maxWidth: '100%' },
  content: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  textContent: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  twoLines: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
