import type { Access, LimitReached } from 'storage-module';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { Assigned } from './assignRows';
import type { Category } from './categories';
import type { Choices } from './Choices';
import type { Classified } from './classify';
import type { Surroundings } from './duplicates/copyCautions';
import type { Sections } from './Section';
import type { Suggestion } from './suggestions/Suggestion';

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
  access: Access;
  filesChecked: number;
  unreadable: number;
  bytesRead: number;
  limits: readonly LimitReached[];
  /** The categories that have had a row since the owner last asked for a scan. */
  foundIn: Category[];
}

export interface ScanResults extends Found {
  choices: Choices;
  /** What is on offer under those choices. */
  sections: Sections;
  /** In tier order, largest first. There are none while files are being compared. */
  suggestions: readonly Suggestion[];
}
