import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

const IsAnyOpenContext = createContext(false);
const SetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Counts the sheets that are open, so that what lies under one can pause. */
export function OpenSheets({ children }: { children: ReactNode }): ReactElement {
  const [count, setCount] = useState(0);
  return (
    <SetCountContext value={setCount}>
      <IsAnyOpenContext value={count > 0}>{children}</IsAnyOpenContext>
    </SetCountContext>
  );
}

export function useCountAsOpenSheet(): void {
  const setCount = useContext(SetCountContext);
  useLayoutEffect(() => {
    setCount(count => count + 1);
    return () => setCount(count => count - 1);
  }, [setCount]);
}

export const useIsAnySheetOpen = (): boolean => useContext(IsAnyOpenContext);
