import once from 'lodash/once';

/** Keeps the screen on until the function that it returns is called. */
export type HoldScreenOn = () => () => void;

/** The system has one switch, and work overlaps. So the screen may go dark only when the last holder has let go. */
export function countScreenHolders(keepScreenOn: (isOn: boolean) => void): HoldScreenOn {
  let holderCount = 0;
  return () => {
    if (++holderCount === 1) keepScreenOn(true);
    return once(() => {
      if (--holderCount === 0) keepScreenOn(false);
    });
  };
}
