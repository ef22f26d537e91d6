import { byPath, type IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { STANDINGS } from '../../../fileIndex/rules/Standing';
import type { Category } from '../categories';
import type { Choices } from '../Choices';
import { toRow } from '../CleanRow';
import { sectionOf, type Section } from '../Section';
import { cautionsOfCopy, isNeededInPlace, standingOfCopy, type Surroundings } from './copyCautions';

/** Identical files of one category, newest first. */
export interface CopyGroup {
  category: Category;
  label: number;
  copies: [IndexedFile, ...IndexedFile[]];
}

type CopyFacts = Choices & Surroundings;

const isCamera = (file: IndexedFile): boolean => file.folder.area === 'camera';

export function newestFirst(a: IndexedFile, b: IndexedFile): number {
  return (
    (b.modifiedMs ?? 0) - (a.modifiedMs ?? 0) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    byPath(a, b)
  );
}

function mostOriginalFirst(facts: CopyFacts): (a: IndexedFile, b: IndexedFile) => number {
  const rank = (file: IndexedFile): number => STANDINGS.indexOf(standingOfCopy(file));
  const isNeeded = (file: IndexedFile): number =>
    Number(file.folder.isSynced || isNeededInPlace(file, facts));
  const isDownload = (file: IndexedFile): number => Number(file.folder.area === 'download');
  const age = (file: IndexedFile): number => file.modifiedMs ?? Number.MAX_SAFE_INTEGER;
  return (a, b) =>
    rank(a) - rank(b) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    isNeeded(b) - isNeeded(a) ||
    isDownload(a) - isDownload(b) ||
    age(a) - age(b) ||
    a.name.length - b.name.length ||
    byPath(a, b);
}

/** The group with its kept copy, as a section. There is none if the Keep list leaves no copy to offer. */
export function duplicateGroup(
  { category, label, copies }: CopyGroup,
  facts: CopyFacts,
): Section[] {
  const bestFirst = facts.rule === 'newest' ? newestFirst : mostOriginalFirst(facts);
  const chosen = copies.find(copy => facts.chosenIds.has(copy.id));
  const listed = copies.filter(facts.keepList.has);
  const keptCopy =
    chosen ??
    (listed.length > 0 ? listed : copies).reduce((best, copy) =>
      bestFirst(copy, best) < 0 ? copy : best,
    );
  const extras = copies
    .filter(copy => copy !== keptCopy && !facts.keepList.has(copy))
    .map(copy =>
      toRow(
        copy,
        category,
        'spareCopy',
        cautionsOfCopy(copy, keptCopy, keptCopy === chosen, facts),
        keptCopy.id,
      ),
    );
  return sectionOf(`${category} ${label}`, extras, {
    ...toRow(keptCopy, category, 'keptCopy', 0),
    cautions: 0,
  });
}
