import { hasCaution, listCautions, type Caution } from '../../deletion/rules/cautions';
import { countIn, emptyTally, recordOf, sumOf, type Tally } from '../../fileIndex/rules/Tally';
import type { JunkItem } from './JunkItem';

/** What "Select all" takes. */
export function isPlain(item: JunkItem): boolean {
  return item.cautions === 0;
}

export function isOriginal(item: JunkItem): boolean {
  return hasCaution(item.cautions, 'original');
}

/** What the second button takes. An original can only be ticked by itself. */
export function isCautioned(item: JunkItem): boolean {
  return !isPlain(item) && !isOriginal(item);
}

/** Rows by what a bulk selection does with them. */
export interface Makeup {
  safe: Tally;
  cautioned: Tally;
  originals: Tally;
  cautions: Caution[];
}

type Counts = Omit<Makeup, 'cautions'> & { flags: number };

/** The overview counts every list, and each page that it leads to needs the same counts again. */
const countsByList = new WeakMap<readonly JunkItem[], Counts>();

function countsOf(items: readonly JunkItem[]): Counts {
  const known = countsByList.get(items);
  if (known) return known;
  const counts = { safe: emptyTally(), cautioned: emptyTally(), originals: emptyTally(), flags: 0 };
  items.forEach(item => {
    countIn(
      isPlain(item) ? counts.safe : isOriginal(item) ? counts.originals : counts.cautioned,
      item,
    );
    counts.flags |= item.cautions;
  });
  countsByList.set(items, counts);
  return counts;
}

export function makeupOf(lists: readonly { readonly items: readonly JunkItem[] }[]): Makeup {
  const counts = lists.map(({ items }) => countsOf(items));
  return {
    ...recordOf(['safe', 'cautioned', 'originals'], part => sumOf(counts.map(each => each[part]))),
    cautions: listCautions(counts.reduce((flags, each) => flags | each.flags, 0)),
  };
}
