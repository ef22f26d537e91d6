import { countIn, emptyTally, sumOf, type Tally } from '../../fileIndex/rules/Tally';
import { CAUTION, hasCaution, listCautions, type Caution } from '../../operations/rules/cautions';
import { recordOf } from '../../work/rules/recordOf';
import type { CleanRow } from './CleanRow';

/** What "Select all" takes. */
export function isSafe(item: CleanRow): boolean {
  return item.cautions === 0;
}

function isOriginal(item: CleanRow): boolean {
  return hasCaution(item.cautions, 'original');
}

/** An original or a favourite can only be ticked by itself. */
export function isTakenInBulk(item: CleanRow): boolean {
  return (item.cautions & (CAUTION.original | CAUTION.favourite)) === 0;
}

/** What the second button takes. */
export function isCautioned(item: CleanRow): boolean {
  return !isSafe(item) && isTakenInBulk(item);
}

/** How many rows a bulk selection treats in each of its ways, and which cautions occur among them. */
export interface RowCounts {
  safe: Tally;
  cautioned: Tally;
  originals: Tally;
  favourites: Tally;
  cautions: Caution[];
}

const PARTS = ['safe', 'cautioned', 'originals', 'favourites'] as const;

type Counts = Omit<RowCounts, 'cautions'> & { flags: number };

/** The overview counts every list, and each page that it leads to needs the same counts again. */
const countsByList = new WeakMap<readonly CleanRow[], Counts>();

function countsOf(items: readonly CleanRow[]): Counts {
  const known = countsByList.get(items);
  if (known) return known;
  const counts = { ...recordOf(PARTS, emptyTally), flags: 0 };
  items.forEach(item => {
    if (isTakenInBulk(item)) countIn(isSafe(item) ? counts.safe : counts.cautioned, item);
    else countIn(isOriginal(item) ? counts.originals : counts.favourites, item);
    counts.flags |= item.cautions;
  });
  countsByList.set(items, counts);
  return counts;
}

export function rowCountsOf(lists: readonly { readonly items: readonly CleanRow[] }[]): RowCounts {
  const counts = lists.map(({ items }) => countsOf(items));
  return {
    ...recordOf(PARTS, part => sumOf(counts.map(each => each[part]))),
    cautions: listCautions(counts.reduce((flags, each) => flags | each.flags, 0)),
  };
}
