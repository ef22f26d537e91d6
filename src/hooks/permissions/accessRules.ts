import type { Access, MediaAccess } from 'storage-module';

const REACH: Record<MediaAccess, number> = { denied: 0, limited: 1, granted: 2 };

export function hasAnyAccess(access: Access): boolean {
  return access.allFiles || access.media !== 'denied';
}

/** Whether `now` still reaches everything that `earlier` did. */
export function accessCovers(now: Access, earlier: Access): boolean {
  return now.allFiles || (!earlier.allFiles && REACH[now.media] >= REACH[earlier.media]);
}

export function levelOf(access: Access): 'full' | 'limited' | 'none' {
  if (access.allFiles) return 'full';
  return hasAnyAccess(access) ? 'limited' : 'none';
}
