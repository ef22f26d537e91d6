import { createContext, useContext, useRef } from 'react';
import type { Checked } from '../controls/CheckMark';

/** How a row or a tile tells its list of a long press, and of the end of that press. */
export interface DragStart {
  press(isTicking: boolean): void;
  lift(): void;
  isDragging: boolean;
}

export const DragStartContext = createContext<DragStart>({
  press() {},
  lift() {},
  isDragging: false,
});

interface Selectable {
  isSelecting: boolean;
  checked: Checked;
  toggle(): void;
  open(): void;
}

interface TargetProps {
  role: 'checkbox' | 'button';
  'aria-checked': Checked | undefined;
  onPress(): void;
  onLongPress(): void;
  onPressOut(): void;
  onAccessibilityAction(): void;
}

/** For the target of a row or a tile. While selecting, a tap ticks. A long press always does, and a drag can go on from it. */
export function useSelectable({ isSelecting, checked, toggle, open }: Selectable): TargetProps {
  const { press, lift, isDragging } = useContext(DragStartContext);
  // In a browser a new role is a new element, and the touch would end with the old one.
  const isCheckbox = useRef(isSelecting);
  if (!isDragging) isCheckbox.current = isSelecting;
  return {
    role: isCheckbox.current ? 'checkbox' : 'button',
    'aria-checked': isCheckbox.current ? checked : undefined,
    onPress: isSelecting ? toggle : open,
    onLongPress() {
      press(!checked);
      toggle();
    },
    onPressOut: lift,
    // TalkBack's long press has no finger that could drag.
    onAccessibilityAction: toggle,
  };
}
