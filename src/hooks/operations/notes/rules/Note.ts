import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { CleanupRecord, Share } from '../../../history/rules/CleanupRecord';
import type { Origin } from '../../../history/rules/Origin';
import type { Follower } from '../../../keepList/rules/Follower';
import type { OperationName } from '../../rules/operationTable';
import type { FolderRoute } from '../../rules/Route';

/** By absolute paths. */
export interface NotedFile {
  from: string;
  /** Null for a file without a route. */
  to: string | null;
  sizeBytes: number;
  modifiedMs: number | null;
  /** Null if the record does not count it. */
  share: Share | null;
}

/** What an operation set out to do. It is written before the first file goes, and removed when the outcome is known. */
export interface Note {
  id: string;
  name: OperationName;
  origin: Origin;
  startedMs: number;
  /** Of the volumes that it works on. */
  roots: string[];
  /** The prefix of the folder that the owner picked, or the new name. */
  target: string | null;
  /** As it was before the operation. */
  record: CleanupRecord | null;
  isUndo: boolean;
  followers: Follower[];
  folders: (Omit<FolderRoute, 'from'> & { from: string })[];
  /** Null where they were too many to note. */
  files: NotedFile[] | null;
}

/** Whether the index shows all that the operation worked on. */
export const canBeSettled = ({ roots }: Note, index: FileIndex): boolean =>
  index.status === 'done' &&
  index.access.allFiles &&
  roots.every(root => index.volumes.some(volume => volume.root === root));
