import throttle from 'lodash/throttle';
import type { AppThunk } from '../app/RootState';
import { releaseLock, waitForLock } from './lock';
import { messageOf } from './messageOf';
import {
  jobAdvanced,
  jobChanged,
  type JobName,
  type JobProgress,
  type JobState,
} from './workSlice';

/** What the runner gives a job. */
export interface JobControl {
  isCancelled(): boolean;
  report(progress: JobProgress): void;
}

/** Which files a job reads. Of the others, it goes by what it read before. */
export type Reading = 'all' | 'new' | 'none';

interface Job {
  name: JobName;
  isCatchingUp?: boolean;
  /** It runs before the lock is taken, as it may wait for the owner. */
  mayStart?: AppThunk<Promise<boolean>>;
  /** It runs with the lock held, if it is a holder, and publishes its own results. */
  run(control: JobControl): AppThunk<Promise<unknown>>;
}

const PROGRESS_INTERVAL_MS = 100;

/** `report`, but no more often than a screen can show it. */
export const atReadablePace = <T>(report: (progress: T) => unknown): ((progress: T) => void) =>
  throttle(report, PROGRESS_INTERVAL_MS, { trailing: false });

/** The one runner of long jobs. It waits for the lock, keeps the screen on, and records progress, Cancel and failure. */
export function runJob({
  name,
  isCatchingUp = false,
  mayStart,
  run,
}: Job): AppThunk<Promise<void>> {
  return async (dispatch, getState, { nextChange, holdScreenOn }) => {
    const current = (): JobState => getState().work.jobs[name];
    for (let job = current(); job.phase === 'running'; job = current()) {
      if (!job.isCatchingUp) return;
      await nextChange();
    }
    const enter = (job: JobState): unknown => dispatch(jobChanged({ name, job }));
    function isCancelled(): boolean {
      const job = current();
      return job.phase === 'running' && job.isCancelling;
    }
    const report = atReadablePace((progress: JobProgress) =>
      dispatch(jobAdvanced({ name, progress })),
    );

    // Android freezes an app soon after its screen has gone dark.
    async function runWithScreenOn(): Promise<void> {
      const releaseScreen = holdScreenOn();
      try {
        await dispatch(run({ isCancelled, report }));
      } finally {
        releaseScreen();
      }
    }

    enter({ phase: 'running', isCatchingUp, progress: null, isCancelling: false });
    let ending: JobState = { phase: 'idle' };
    let hasLock = false;
    try {
      if (mayStart && !(await dispatch(mayStart))) ending = { phase: 'refused' };
      else if (name === 'similar') await runWithScreenOn();
      else hasLock = await dispatch(waitForLock(name, isCancelled));
      if (hasLock) await runWithScreenOn();
    } catch (error) {
      ending = { phase: 'failed', cause: messageOf(error) };
    }
    if (hasLock) dispatch(releaseLock());
    enter(ending);
  };
}
