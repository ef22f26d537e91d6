import { hasCaution, listCautions, type Caution } from '../../deletion/rules/cautions';
import { countIn, emptyTally, type Tally } from '../../fileIndex/rules/Tally';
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

export function makeupOf(lists: readonly { readonly items: readonly JunkItem[] }[]): Makeup {
  const [safe, cautioned, originals] = [emptyTally(), emptyTally(), emptyTally()];
  let flags = 0;
  for (const { items } of lists) {
    items.forEach(item => {
      countIn(isPlain(item) ? safe : isOriginal(item) ? originals : cautioned, item);
      flags |= item.cautions;
    });
  }
  return { safe, cautioned, originals, cautions: listCautions(flags) };
}
