import { countIn, emptyTally, sumOf, type Tally } from '../../fileIndex/rules/Tally';
import { hasCaution, listCautions, type Caution } from '../../operations/rules/cautions';
import { recordOf } from '../../work/rules/recordOf';
import type { CleanRow } from './CleanRow';

/** What "Select all" takes. */
export function isSafe(item: CleanRow): boolean {
  return item.cautions === 0;
}

export function isOriginal(item: CleanRow): boolean {
  return hasCaution(item.cautions, 'original');
}

/** What the second button takes. An original can only be ticked by itself. */
export function isCautioned(item: CleanRow): boolean {
  return !isSafe(item) && !isOriginal(item);
}

/** How many rows a bulk selection treats in each of its three ways, and which cautions occur among them. */
export interface RowCounts {
  safe: Tally;
  cautioned: Tally;
  originals: Tally;
  cautions: Caution[];
}

type Counts = Omit<RowCounts, 'cautions'> & { flags: number };

/** The overview counts every list, and each page that it leads to needs the same counts again. */
const countsByList = new WeakMap<readonly CleanRow[], Counts>();

function countsOf(items: readonly CleanRow[]): Counts {
  const known = countsByList.get(items);
  if (known) return known;
  const counts = { safe: emptyTally(), cautioned: emptyTally(), originals: emptyTally(), flags: 0 };
  items.forEach(item => {
    countIn(
      isSafe(item) ? counts.safe : isOriginal(item) ? counts.originals : counts.cautioned,
      item,
    );
    counts.flags |= item.cautions;
  });
  countsByList.set(items, counts);
  return counts;
}

export function rowCountsOf(lists: readonly { readonly items: readonly CleanRow[] }[]): RowCounts {
  const counts = lists.map(({ items }) => countsOf(items));
  return {
    ...recordOf(['safe', 'cautioned', 'originals'], part => sumOf(counts.map(each => each[part]))),
    cautions: listCautions(counts.reduce((flags, each) => flags | each.flags, 0)),
  };
}
