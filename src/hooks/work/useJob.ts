import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { selectLockHolder } from './lock';
import {
  jobCancelled,
  type Holder,
  type JobName,
  type JobState,
  type RunningJob,
} from './workSlice';

export const useLockHolder = (): Holder | null => useAppSelector(selectLockHolder);

export interface JobStatus {
  phase: JobState['phase'];
  isCatchingUp: boolean;
  failureCause: string | null;
}

export function useJob(name: JobName): JobStatus {
  return useAppSelector(({ work }) => {
    const job = work.jobs[name];
    return {
      phase: job.phase,
      isCatchingUp: job.phase === 'running' && job.isCatchingUp,
      failureCause: job.phase === 'failed' ? job.cause : null,
    };
  }, shallowEqual);
}

export interface JobUnderWay extends RunningJob {
  /** Other work that has to end first. */
  waitsFor: Holder | null;
  cancel(): void;
}

/** Apart from `useJob`, so that progress redraws only the part that shows it. */
export function useJobUnderWay(name: JobName): JobUnderWay | null {
  const dispatch = useAppDispatch();
  const job = useAppSelector(({ work }) => work.jobs[name]);
  const holder = useLockHolder();
  if (job.phase !== 'running') return null;
  return {
    ...job,
    waitsFor: holder === name ? null : holder,
    cancel: () => dispatch(jobCancelled(name)),
  };
}

/** Whether it has been reading for long enough to tell how far it is. */
export const useJobHasProgress = (name: JobName): boolean =>
  useAppSelector(({ work }) => {
    const job = work.jobs[name];
    return job.phase === 'running' && job.progress !== null;
  });
