import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

/** Dates each folder by the newest thing in it, as if that had been written when it says. Returns the date of this one. */
export function backdateFolders(folder: string): number {
  const datesMs = readdirSync(folder, { withFileTypes: true }).map(entry => {
    const path = join(folder, entry.name);
    return entry.isDirectory() ? backdateFolders(path) : statSync(path).mtimeMs;
  });
  if (datesMs.length === 0) return statSync(folder).mtimeMs;
  const newest = new Date(datesMs.reduce((a, b) => Math.max(a, b)));
  utimesSync(folder, newest, newest);
  return newest.getTime();
}
