export const DAY_MS = 24 * 60 * 60 * 1000;

const EARLIEST_KNOWN_MS = Date.UTC(1981, 0, 1);

/** Cameras without a clock write 1970 or 1980, and some apps write dates far ahead. */
export function knownDates(nowMs: number): [earliestMs: number, latestMs: number] {
  return [EARLIEST_KNOWN_MS, nowMs + DAY_MS];
}
