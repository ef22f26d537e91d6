import type { Folder } from '../../fileIndex/rules/Folder';
import type { Source } from '../../fileIndex/rules/Source';
import { layoutOf } from './categories';
import { sectionFolderOf } from './classify';
import type { CleanRow, Reason } from './CleanRow';
import type { Section } from './Section';

export type Subject =
  | { type: 'source'; source: Source }
  | { type: 'folder'; folder: Folder; reason: Reason }
  | { type: 'pair'; folder: Folder; keptIn: Folder; keptBy?: Section['keptBy'] };

/** Rows that show as one, and are selected as one: a source, a folder, or the copies of a pair of folders. */
export interface Bundle {
  subject: Subject;
  items: readonly CleanRow[];
  bytes: number;
  /** The sections that it opens to. */
  sectionIds: string[];
}

type Pair = Bundle & { items: CleanRow[]; subject: { type: 'pair' } };

function pairsOf(groups: readonly Section[]): Bundle[] {
  const pairs = new Map<string, Pair>();
  for (const { id, items, keptCopy, keptBy } of groups) {
    for (const item of items) {
      const keptIn = (keptCopy ?? item).folder;
      const key = `${item.folder.id} ${keptIn.id}`;
      const pair: Pair = pairs.get(key) ?? {
        subject: { type: 'pair', folder: item.folder, keptIn },
        items: [],
        bytes: 0,
        sectionIds: [],
      };
      pairs.set(key, pair);
      pair.subject.keptBy ??= keptBy;
      pair.items.push(item);
      pair.bytes += item.sizeBytes;
      if (pair.sectionIds.at(-1) !== id) pair.sectionIds.push(id);
    }
  }
  return [...pairs.values()].sort((a, b) => b.bytes - a.bytes);
}

/** Largest first. */
export function bundlesOf(sections: readonly Section[]): Bundle[] {
  if (sections[0]?.keptCopy) return pairsOf(sections);
  return sections.map(({ id, items, bytes }) => {
    const [first] = items;
    const subject: Subject =
      layoutOf(first.category) === 'byFolder'
        ? { type: 'folder', folder: sectionFolderOf(first), reason: first.reason }
        : { type: 'source', source: first.folder.source };
    return { subject, items, bytes, sectionIds: [id] };
  });
}
