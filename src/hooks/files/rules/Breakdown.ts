import sumBy from 'lodash/sumBy';
import type { Volume, VolumeUsage } from 'storage-module';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { PARTS, type Overview, type Parts } from './Overview';

export interface Slice {
  part: keyof Parts | 'system' | 'unseen';
  bytes: number;
}

export interface Breakdown {
  /** Those that take any room. They add up to the used space, unless `isOverfull`. */
  slices: Slice[];
  /** The files' lengths come to more than the volume has in use, as when some only reserve their room. */
  isOverfull: boolean;
}

/** `sawAll`: the rest is what no file manager can list, and not just what this app could not. */
export function breakdownOf(
  { volumes }: Overview,
  volume: VolumeUsage,
  sawAll: boolean,
): Breakdown {
  const { root, totalBytes, freeBytes } = volume;
  const parts = volumes.get(root);
  const listed = PARTS.map(part => ({ part, bytes: parts?.[part].bytes ?? 0 }));
  const restBytes =
    totalBytes === null || freeBytes === null ? 0 : totalBytes - freeBytes - sumBy(listed, 'bytes');
  const slices: Slice[] = [...listed, { part: sawAll ? 'system' : 'unseen', bytes: restBytes }];
  return { slices: slices.filter(({ bytes }) => bytes > 0), isOverfull: restBytes < 0 };
}

/** From the used space as it was measured with the listing. Null for a volume that the listing did not see. */
export function breakdownIn(
  index: FileIndex,
  overview: Overview,
  { root }: Volume,
): Breakdown | null {
  const isListed = index.volumes.some(volume => volume.root === root);
  const usage = isListed && index.usage?.find(volume => volume.root === root);
  const sawAll = index.access.allFiles && index.status === 'done';
  return usage ? breakdownOf(overview, usage, sawAll) : null;
}

/** Free space moves by a little all the time, with no file of the owner's involved. */
const DRIFT_BYTES = 5e6;

/** Whether a newer reading of the volumes is no longer that of the listing. */
export function hasDrifted({ usage }: FileIndex, reading: readonly VolumeUsage[]): boolean {
  const differs = ({ root, freeBytes }: VolumeUsage): boolean => {
    const listed = usage?.find(volume => volume.root === root);
    return !listed || Math.abs((listed.freeBytes ?? 0) - (freeBytes ?? 0)) >= DRIFT_BYTES;
  };
  return usage !== null && (usage.length !== reading.length || reading.some(differs));
}
