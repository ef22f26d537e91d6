export const FULL_ACCESS = { allFiles: true, media: 'granted', photoLocations: true };
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Files with the same `content` and size are identical. By default each has its own, 1 MB and an age of 10 days. */
export function fileState(path, spec, nowMs) {
  const { content = path, sizeBytes = 1e6, ageDays = 10 } = spec;
  return { content, sizeBytes, modifiedMs: spec.modifiedMs ?? nowMs - ageDays * DAY_MS };
}

/** In even seconds, which every file system stores exactly. */
export function wholeSecondNow() {
  return Math.floor(Date.now() / 2000) * 2000;
}
