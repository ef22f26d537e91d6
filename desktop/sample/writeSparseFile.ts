import { mkdirSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** A file that starts with `start` and goes on with zeros, which take no room on most disks. */
export function writeSparseFile(
  path: string,
  start: string | Uint8Array,
  sizeBytes: number,
  modifiedMs: number,
): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, start);
  if (Buffer.byteLength(start) !== sizeBytes) truncateSync(path, sizeBytes);
  utimesSync(path, new Date(modifiedMs), new Date(modifiedMs));
}

/** As `writeSparseFile`, but an unfinished download really takes its room, since that is what Clean counts. */
export function writePhoneFile(
  path: string,
  start: string | Uint8Array,
  sizeBytes: number,
  modifiedMs: number,
): void {
  const isUnfinished = /\.(part|crdownload|tmp)$|\/\.pending-/i.test(path);
  const content = isUnfinished ? Buffer.concat([Buffer.from(start)], sizeBytes) : start;
  writeSparseFile(path, content, sizeBytes, modifiedMs);
}
