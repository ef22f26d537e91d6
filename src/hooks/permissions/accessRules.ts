import isEqual from 'lodash/isEqual';
import type { Access, MediaAccess } from 'storage-module';

const REACH: Record<MediaAccess, number> = { denied: 0, limited: 1, granted: 2 };

export function hasAnyAccess(access: Access): boolean {
  return access.allFiles || access.media !== 'denied';
}

/** Whether `now` still reaches everything that `earlier` did. */
export function accessCovers(now: Access, earlier: Access): boolean {
  return now.allFiles || (!earlier.allFiles && REACH[now.media] >= REACH[earlier.media]);
}

/** Whether both show the same files. With All Files Access, the rest does not count. */
export function hasSameReach(a: Access, b: Access): boolean {
  return (a.allFiles && b.allFiles) || isEqual(a, b);
}

export function levelOf(access: Access): 'full' | 'limited' | 'none' {
  if (access.allFiles) return 'full';
  return hasAnyAccess(access) ? 'limited' : 'none';
}
