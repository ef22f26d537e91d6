import type { Access, LimitReached } from 'storage-module';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { Assigned } from './assignRows';
import type { Category } from './categories';
import type { Classified } from './classify';
import type { Surroundings } from './duplicates/copyCautions';
import type { FolderTree } from './forgotten/treesOfOldFiles';

/** What a scan found in one revision of the index. */
export interface Found {
  /** While comparing, only the categories that need no comparison are this scan's. */
  status: FileIndex['status'] | 'comparing';
  classified: Classified;
  assigned: Assigned;
  /** Of each section's rows. A cancelled scan leaves their sorting to the page that shows them. */
  isLargestFirst: boolean;
  surroundings: Surroundings;
  emptyFolders: readonly Folder[];
  forgottenFolders: readonly FolderTree[];
  access: Access;
  filesChecked: number;
  unreadable: number;
  bytesRead: number;
  limits: readonly LimitReached[];
  /** The categories that have had a row since the owner last asked for a scan. */
  foundIn: Category[];
}
