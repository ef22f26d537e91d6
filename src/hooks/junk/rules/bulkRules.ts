import { hasCaution, listCautions, type Caution } from '../../deletion/rules/cautions';
import type { Tally } from '../../fileIndex/rules/Tally';
import type { Section } from './Findings';
import type { JunkItem } from './JunkItem';

/** What "Select all" takes. */
export function isPlain(item: JunkItem): boolean {
  return item.cautions === 0;
}

/** What the second button takes. An original can only be ticked by hand. */
export function isCautioned(item: JunkItem): boolean {
  return item.cautions !== 0 && !hasCaution(item.cautions, 'original');
}

/** The rows that "Select all" leaves out. */
export interface Skipped {
  cautioned: Tally & { cautions: Caution[] };
  originalCount: number;
}

export function skippedIn(sections: readonly Section[]): Skipped {
  let [count, bytes, cautions, originalCount] = [0, 0, 0, 0];
  for (const { items } of sections) {
    items.forEach(item => {
      if (isCautioned(item)) {
        count++;
        bytes += item.sizeBytes;
        cautions |= item.cautions;
      } else if (!isPlain(item)) {
        originalCount++;
      }
    });
  }
  return { cautioned: { count, bytes, cautions: listCautions(cautions) }, originalCount };
}
