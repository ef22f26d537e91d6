import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { MAX_FOLDER_DEPTH, type Folder } from '../../../fileIndex/rules/Folder';
import type { FilesAndFolders, TransferContents } from './FilesAndFolders';
import type { TransferRequest } from './planTransfer';

export type DestinationProblem =
  | { reason: 'alreadyThere' | 'ownInside' | 'tooDeep' }
  | { reason: 'noRoom'; neededBytes: number; freeBytes: number };

/** How many folders deep a path that ends in a slash leads. */
const depthOf = (path: string): number => path.split('/').length - 1;

/** Why the files cannot go there. A move within a volume needs no room. */
export function destinationProblemOf(
  { files, folders }: FilesAndFolders,
  { items, paths }: TransferContents,
  { destination, keepsSource }: Omit<TransferRequest, 'onClash'>,
  freeBytes: number | null,
): DestinationProblem | null {
  const isThere = (parent: Folder | null): boolean => parent?.prefix === destination.prefix;
  if (folders.some(({ prefix }) => destination.prefix.startsWith(prefix)))
    return { reason: 'ownInside' };
  const isInVain = keepsSource
    ? folders.some(({ parent }) => isThere(parent))
    : files.every(({ folder }) => isThere(folder)) &&
      folders.every(({ parent }) => isThere(parent));
  if (isInVain) return { reason: 'alreadyThere' };
  const { root } = destination.volume;
  const depth = depthOf(destination.prefix.slice(root.length + 1));
  if (depth + (max([...paths.values()].map(depthOf)) ?? 0) > MAX_FOLDER_DEPTH)
    return { reason: 'tooDeep' };
  const neededBytes = sumBy(items, ({ folder, sizeBytes }) =>
    keepsSource || folder.volume.root !== root ? sizeBytes : 0,
  );
  return freeBytes !== null && neededBytes > freeBytes
    ? { reason: 'noRoom', neededBytes, freeBytes }
    : null;
}
