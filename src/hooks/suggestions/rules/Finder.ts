import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Source } from '../../fileIndex/rules/Source';
import type { Found } from '../../scan/rules/Found';
import type { Sections } from '../../scan/rules/Section';
import type { Work } from '../../work/rules/Work';
import type { CardCopies } from './cardCopiesOf';

/** All that a finder can go by. */
export interface FinderFacts {
  found: Found;
  /** Clean's rows. Those of the duplicate groups follow the keep rule, so finders take `copies` instead. */
  sections: Sections;
  copies: CardCopies;
  /** Whether it neither relies on another file nor is relied on. Only such a file is suggested for its place or age. */
  standsAlone(file: IndexedFile): boolean;
  filesBySource: ReadonlyMap<Source, readonly IndexedFile[]>;
  /** What "old" means for the card of this subject. */
  ageDaysOf(subject: string | null): number;
}

/** What a finder proposes for one card, or for one part of it. It has files or parts, not both. */
export interface Draft {
  subject?: string;
  /** It tells a part from all others of its card. */
  partKey?: string;
  files?: readonly IndexedFile[];
  parts?: readonly Draft[];
  ageDays?: number;
  standsApart?: boolean;
  keptIn?: Folder;
}

/** It need not look at the Keep list, favourites, the owner's decisions or other cards: `suggestionsOf` does. */
export type Finder = (facts: FinderFacts) => Work<Draft[]>;
