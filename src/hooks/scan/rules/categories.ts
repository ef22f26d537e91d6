import sortBy from 'lodash/sortBy';
import { recordOf } from '../../work/rules/recordOf';
import { unpackedFinder } from './archives/unpackedFinder';
import { downloadFinder } from './downloads/downloadFinder';
import { fileCopyFinder, imageCopyFinder } from './duplicates/copyFinders';
import type { CopyFinder, FileFinder } from './Finder';
import { installerFinder } from './installers/installerFinder';
import { largeOrOldFinder } from './largeOrOld/largeOrOldFinder';
import { leftoverFinder } from './leftovers/leftoverFinder';
import { trashedFinder } from './trashed/trashedFinder';

/** `bySource` is for a category in which no row is safe: its Select all asks which sources to take. */
type Layout = 'oneList' | 'byFolder' | 'bySource';

type CategoryRow = (
  | { finder: FileFinder; layout: Layout }
  | { finder: CopyFinder; layout: 'byPair' }
  // Its rows come from the search for similar photos.
  | { finder: null; layout: 'byDay' }
) & {
  look: { icon: string; tone: string };
  /** Otherwise its card shows only while it has rows. */
  isAlwaysShown: boolean;
  /** How much of it the app can see with media access alone. */
  inMedia: 'all' | 'some' | 'none';
};

/** Clean's categories. A file has one row, in the first that takes it. */
export const CATEGORY_TABLE = {
  tempDownload: {
    finder: downloadFinder,
    layout: 'oneList',
    look: { icon: 'download-off-outline', tone: 'blue' },
    isAlwaysShown: true,
    inMedia: 'none',
  },
  oldInstaller: {
    finder: installerFinder,
    layout: 'oneList',
    look: { icon: 'package-variant-closed', tone: 'green' },
    isAlwaysShown: true,
    inMedia: 'none',
  },
  leftover: {
    finder: leftoverFinder,
    layout: 'byFolder',
    look: { icon: 'broom', tone: 'olive' },
    isAlwaysShown: false,
    inMedia: 'none',
  },
  trashed: {
    finder: trashedFinder,
    layout: 'bySource',
    look: { icon: 'delete-clock-outline', tone: 'cyan' },
    isAlwaysShown: false,
    inMedia: 'none',
  },
  duplicateImage: {
    finder: imageCopyFinder,
    layout: 'byPair',
    look: { icon: 'image-multiple-outline', tone: 'violet' },
    isAlwaysShown: true,
    inMedia: 'all',
  },
  duplicateFile: {
    finder: fileCopyFinder,
    layout: 'byPair',
    look: { icon: 'file-multiple-outline', tone: 'rose' },
    isAlwaysShown: false,
    inMedia: 'some',
  },
  unpackedArchive: {
    finder: unpackedFinder,
    layout: 'oneList',
    look: { icon: 'folder-zip-outline', tone: 'clay' },
    isAlwaysShown: false,
    inMedia: 'none',
  },
  similarPhoto: {
    finder: null,
    layout: 'byDay',
    look: { icon: 'image-search-outline', tone: 'violet' },
    isAlwaysShown: false,
    inMedia: 'all',
  },
  largeOrOld: {
    finder: largeOrOldFinder,
    layout: 'bySource',
    look: { icon: 'folder-clock-outline', tone: 'clay' },
    isAlwaysShown: true,
    inMedia: 'some',
  },
} as const satisfies Record<string, CategoryRow>;

export type Category = keyof typeof CATEGORY_TABLE;

export const CATEGORIES = Object.keys(CATEGORY_TABLE) as Category[];

export const SHOWN_CATEGORIES = sortBy(
  CATEGORIES,
  category => !CATEGORY_TABLE[category].isAlwaysShown,
);

export const layoutOf = (category: Category): CategoryRow['layout'] =>
  CATEGORY_TABLE[category].layout;

export const FILE_FINDERS = new Map<Category, FileFinder>();
export const COPY_FINDERS = new Map<Category, CopyFinder>();
for (const category of CATEGORIES) {
  const row: CategoryRow = CATEGORY_TABLE[category];
  if (row.layout === 'byPair') COPY_FINDERS.set(category, row.finder);
  else if (row.finder) FILE_FINDERS.set(category, row.finder);
}

export const COPY_CATEGORIES = [...COPY_FINDERS.keys()];

/** From the first category of copies on, rows are known only once the comparison has ended. */
export const needsComparison = (category: Category): boolean =>
  CATEGORIES.indexOf(category) >= CATEGORIES.findIndex(each => COPY_FINDERS.has(each));

export const byCategory = <T>(valueOf: (category: Category) => T): Record<Category, T> =>
  recordOf(CATEGORIES, valueOf);
