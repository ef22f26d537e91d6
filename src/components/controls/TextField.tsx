import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native-paper';
import { useFieldAlignment } from '../theme/Direction';

/** Paper's floating label is left out: it is cut to one line, and cannot be mirrored. */
type Props = Omit<ComponentProps<typeof TextInput>, 'label' | 'mode' | 'style'>;

/** Paper's own takes its direction from React Native and not from the app's language. */
export function TextField(props: Props): ReactElement {
  return <TextInput mode="outlined" style={useFieldAlignment()} {...props} />;
}
