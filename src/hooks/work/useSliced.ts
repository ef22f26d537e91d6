import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../store/useStore';
import { runSlice } from './inSlices';
import type { Work } from './rules/Work';

interface Sliced<T> {
  /** While new work runs, the result of the last. Null before the first has ended. */
  value: T | null;
  isWorking: boolean;
}

/** The result of long work, at once if one slice is enough. `start` must be memoised: a new one starts anew. */
export function useSliced<T>(start: () => Work<T>): Sliced<T> {
  const { nextTask } = useServices().storage;
  const run = useMemo(() => {
    const work = start();
    return { work, step: runSlice(work) };
  }, [start]);
  const [, setEnded] = useState<unknown>(null);
  const last = useRef<T | null>(null);
  if (run.step.done) last.current = run.step.value;

  useEffect(() => {
    if (run.step.done) return undefined;
    let isWanted = true;
    (async () => {
      while (!run.step.done) {
        // Without the engine the work still ends, only without pauses.
        await nextTask().catch(() => {});
        if (!isWanted) return;
        run.step = runSlice(run.work);
      }
      setEnded(run);
    })();
    return () => {
      isWanted = false;
    };
  }, [run, nextTask]);

  return { value: last.current, isWorking: !run.step.done };
}
