import { createAction, type UnknownAction } from '@reduxjs/toolkit';

/** The long jobs that read files. */
export type JobName = 'refresh' | 'scan' | 'review' | 'similar';

/** Who can hold the lock. The search for similar photos never does: it can take minutes, and gives way instead. */
export type Holder = Exclude<JobName, 'similar'> | 'operation';

export interface JobProgress {
  stage: 'comparing' | 'headers' | 'archives' | 'installers' | 'hashes' | 'photos';
  done: number;
  total: number;
}

export interface RunningJob {
  phase: 'running';
  /** Nobody asked for it: it brings earlier results up to date with a changed index. */
  isCatchingUp: boolean;
  /** Null while it waits, and while the files are being listed. */
  progress: JobProgress | null;
  isCancelling: boolean;
}

/** `refused`: it lacked what it needs to start. */
export type JobState =
  { phase: 'idle' | 'refused' } | RunningJob | { phase: 'failed'; cause: string };

export interface WorkState {
  holder: Holder | null;
  jobs: Readonly<Record<JobName, JobState>>;
}

export const holderChanged = createAction<Holder | null>('work/holderChanged');
export const jobChanged = createAction<{ name: JobName; job: JobState }>('work/jobChanged');
export const jobAdvanced = createAction<{ name: JobName; progress: JobProgress }>(
  'work/jobAdvanced',
);
export const jobCancelled = createAction<JobName>('work/jobCancelled');

const IDLE: JobState = { phase: 'idle' };

const initialState: WorkState = {
  holder: null,
  jobs: { refresh: IDLE, scan: IDLE, review: IDLE, similar: IDLE },
};

export function workReducer(state = initialState, action: UnknownAction): WorkState {
  const withJob = (name: JobName, job: JobState): WorkState => ({
    ...state,
    jobs: { ...state.jobs, [name]: job },
  });
  function ifRunning(name: JobName, change: Partial<RunningJob>): WorkState {
    const job = state.jobs[name];
    return job.phase === 'running' ? withJob(name, { ...job, ...change }) : state;
  }
  if (holderChanged.match(action)) return { ...state, holder: action.payload };
  if (jobChanged.match(action)) return withJob(action.payload.name, action.payload.job);
  if (jobAdvanced.match(action))
    return ifRunning(action.payload.name, { progress: action.payload.progress });
  return jobCancelled.match(action) ? ifRunning(action.payload, { isCancelling: true }) : state;
}
