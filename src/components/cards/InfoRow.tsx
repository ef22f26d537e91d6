import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../theme/Icon';
import { IconBadge } from '../theme/IconBadge';
import { layout } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { Line } from '../theme/Typography';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  trailing?: ReactNode;
}

export function InfoRow({ icon, tone, title, body, trailing }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Line variant="titleMedium">{title}</Line>
        {body && (
          <Line isNote variant="bodyMedium">
            {body}
          </Line>
        )}
      </View>
      {trailing}
    </View>
  );
}
