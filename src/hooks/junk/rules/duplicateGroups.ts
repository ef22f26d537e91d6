import { byPath, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { STANDINGS } from '../../fileIndex/rules/Standing';
import { KeepList } from '../../kept/rules/KeepList';
import type { KeepRule } from '../../settings/settingRules';
import { cautionsOfCopy, isNeededInPlace, standingOfCopy, type Surroundings } from './copyCautions';
import { sectionOf, type Section } from './Findings';
import { toItem } from './JunkItem';

/** What decides a group's kept copy and cautions, besides the places of its copies. */
export interface CopyFacts extends Surroundings {
  rule: KeepRule;
  /** Kept copies that the owner chose by hand. */
  chosenIds: ReadonlySet<number>;
  keepList: KeepList;
}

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

/** Identical files as a section, or as none if fewer than two are left. */
export function duplicateGroup(
  id: string,
  copies: readonly IndexedFile[],
  facts: CopyFacts,
): Section[] {
  if (copies.length < 2) return [];
  const bestFirst = facts.rule === 'newest' ? newestFirst : mostOriginalFirst(facts);
  const chosen = copies.find(copy => facts.chosenIds.has(copy.id));
  const listed = copies.filter(facts.keepList.has);
  const kept =
    chosen ??
    (listed.length > 0 ? listed : copies).reduce((best, copy) =>
      bestFirst(copy, best) < 0 ? copy : best,
    );
  const category = kept.kind === 'image' ? 'duplicateImage' : 'duplicateFile';
  const spares = copies
    .filter(copy => copy !== kept && !facts.keepList.has(copy))
    .map(copy =>
      toItem(
        copy,
        category,
        'spareCopy',
        cautionsOfCopy(copy, kept, kept === chosen, facts),
        kept.id,
      ),
    );
  return sectionOf(id, spares, toItem(kept, category, 'keptCopy', 0));
}
