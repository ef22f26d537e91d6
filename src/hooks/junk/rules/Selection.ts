import { hasCaution, listCautions, type Caution } from './cautions';
import { byCategory, type Section, type Tally } from './Findings';
import type { Category, JunkItem } from './JunkItem';

export interface Selection {
  /** One byte per file id: a tick copies it in microseconds, however many rows there are. */
  readonly flags: Uint8Array;
  readonly totals: Readonly<Record<Category, Tally>>;
}

export function emptySelection(fileCount: number): Selection {
  const totals = byCategory(() => ({ count: 0, bytes: 0 }));
  return { flags: new Uint8Array(fileCount), totals };
}

export function isSelected(selection: Selection, item: JunkItem): boolean {
  return selection.flags[item.id] === 1;
}

export function withTicks(
  selection: Selection,
  items: readonly JunkItem[],
  isTicked: boolean,
): Selection {
  const flags = selection.flags.slice();
  const totals = byCategory(category => ({ ...selection.totals[category] }));
  const [flag, sign] = isTicked ? [1, 1] : [0, -1];
  items.forEach(item => {
    if (flags[item.id] === flag || item.reason === 'keptCopy') return;
    flags[item.id] = flag;
    const total = totals[item.category];
    total.count += sign;
    total.bytes += sign * item.sizeBytes;
  });
  return { flags, totals };
}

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
