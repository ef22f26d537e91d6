/** A call to the system that takes longer counts as failed. */
export const SYSTEM_PATIENCE_MS = 5000;

/** What `work` gives, or `otherwise` if it takes longer than `ms`. The work itself goes on. */
export function within<T, Late>(ms: number, work: Promise<T>, otherwise: Late): Promise<T | Late> {
  let timer: ReturnType<typeof setTimeout>;
  const late = new Promise<Late>(resolve => {
    timer = setTimeout(() => resolve(otherwise), ms);
  });
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}

/** Null if `work` fails, or takes longer than `ms`. */
export const answerWithin = <T>(ms: number, work: Promise<T>): Promise<T | null> =>
  within(ms, work, null).catch(() => null);
