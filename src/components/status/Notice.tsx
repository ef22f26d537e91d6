import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '../theme/Icon';
import { layout } from '../theme/layout';
import { Live } from './Live';
import { radius, space, useAppTheme } from '../theme/theme';
import { Text } from '../theme/Typography';

const ICONS = {
  neutral: 'information-outline',
  caution: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  tone?: keyof typeof ICONS;
  title?: string;
  text: string;
  /** For one that stays in view. */
  isCompact?: boolean;
  action?: ReactNode;
}

const Alert = (props: ViewProps): ReactElement => <Live isUrgent role="alert" {...props} />;

export function Notice({ tone = 'neutral', title, text, isCompact, action }: Props): ReactElement {
  const { ground, ink } = useAppTheme().tints[tone];
  const Frame = tone === 'error' ? Alert : View;
  return (
    <Frame style={[styles.notice, { backgroundColor: ground }]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} size={20} color={ink} />
        <View style={layout.fill}>
          {title && (
            <Text variant="titleSmall" style={{ color: ink }}>
              {title}
            </Text>
          )}
          <Text variant={isCompact ? 'bodySmall' : 'bodyMedium'} style={{ color: ink }}>
            {text}
          </Text>
        </View>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Frame>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md, padding: space.md, gap: space.sm },
  message: { flexDirection: 'row', gap: space.md },
  action: { alignItems: 'flex-end' },
});
