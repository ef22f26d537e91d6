import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A screen reader speaks its content when that changes. Android would drop a view that draws nothing, and the region with it. */
export function Live({ isUrgent, ...rest }: ViewProps & { isUrgent?: boolean }): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityLiveRegion={isUrgent ? 'assertive' : 'polite'}
      {...rest}
    />
  );
}
