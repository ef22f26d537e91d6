import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

/** That of the app's language. React Native's own is read once, and from the wrong locale. */
export const DirectionContext = createContext<'ltr' | 'rtl'>('ltr');

export const useIsRightToLeft = (): boolean => useContext(DirectionContext) === 'rtl';

/** For a text field. Unlike other text, it takes left and right literally, whatever the direction around it. */
export const useFieldAlignment = (): { textAlign: 'left' | 'right' } => ({
  textAlign: useIsRightToLeft() ? 'right' : 'left',
});

/** Lays out its children in that direction. The app has one at its root, and so has each sheet, which is a window of its own. */
export function Directed({
  language,
  children,
}: {
  language?: string;
  children: ReactNode;
}): ReactElement {
  const direction = useContext(DirectionContext);
  // A phone reads the style. A browser reads `dir`, and chooses its fonts by `lang`.
  return (
    <View {...{ dir: direction, lang: language }} style={[layout.fill, { direction }]}>
      {children}
    </View>
  );
}
