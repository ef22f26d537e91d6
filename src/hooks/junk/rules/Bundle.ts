import type { Folder } from '../../fileIndex/rules/Folder';
import type { Source } from '../../fileIndex/rules/Source';
import type { Section } from './Findings';
import { isLeftover, type JunkItem, type LeftoverReason } from './JunkItem';
import { leftoverFolder } from './LeftoverFinder';

export type Subject =
  | { type: 'source'; source: Source }
  | { type: 'leftovers'; folder: Folder; reason: LeftoverReason }
  | { type: 'pair'; folder: Folder; keptIn: Folder };

/** Rows that show as one, and are selected as one: a source, a folder of leftovers, or the copies of a pair of folders. */
export interface Bundle {
  subject: Subject;
  items: readonly JunkItem[];
  bytes: number;
  /** The sections that it opens to. */
  sectionIds: string[];
}

function pairsOf(groups: readonly Section[]): Bundle[] {
  const pairs = new Map<string, Bundle & { items: JunkItem[] }>();
  for (const { id, items, kept } of groups) {
    for (const item of items) {
      const keptIn = (kept ?? item).folder;
      const key = `${item.folder.id} ${keptIn.id}`;
      const pair = pairs.get(key) ?? {
        subject: { type: 'pair', folder: item.folder, keptIn },
        items: [],
        bytes: 0,
        sectionIds: [],
      };
      pairs.set(key, pair);
      pair.items.push(item);
      pair.bytes += item.sizeBytes;
      if (pair.sectionIds.at(-1) !== id) pair.sectionIds.push(id);
    }
  }
  return [...pairs.values()].sort((a, b) => b.bytes - a.bytes);
}

/** Largest first. */
export function bundlesOf(sections: readonly Section[]): Bundle[] {
  if (sections[0]?.kept) return pairsOf(sections);
  return sections.map(({ id, items, bytes }) => {
    const [first] = items;
    const subject: Subject = isLeftover(first.reason)
      ? { type: 'leftovers', folder: leftoverFolder(first), reason: first.reason }
      : { type: 'source', source: first.folder.source };
    return { subject, items, bytes, sectionIds: [id] };
  });
}
