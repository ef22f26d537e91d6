import type { Access, LimitReached } from 'storage-module';
import type { Thresholds } from '../../fileIndex/rules/Criteria';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { CopyFacts } from './duplicateGroups';
import type { Findings } from './Findings';
import type { Category } from './JunkItem';

export interface ScanResults {
  /** While comparing, only the categories that need no comparison are this scan's. */
  status: FileIndex['status'] | 'comparing';
  access: Access;
  thresholds: Thresholds;
  filesChecked: number;
  unreadable: number;
  bytesRead: number;
  limits: readonly LimitReached[];
  copyFacts: CopyFacts;
  findings: Findings;
  /** The categories in which the scan found anything, whatever has gone since. */
  foundIn: Category[];
}
