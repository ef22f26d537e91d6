import { isSentFolder } from '../../../fileIndex/rules/appFolders';
import { byPath, type IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { STANDINGS } from '../../../fileIndex/rules/Standing';
import type { Compare } from '../../../work/rules/Work';
import type { Category } from '../categories';
import { isNeededInPlace, isTemporary, standingOfCopy, type Surroundings } from './copyCautions';

/** Identical files of one category, newest first. */
export interface CopyGroup {
  category: Category;
  label: number;
  copies: [IndexedFile, ...IndexedFile[]];
}

type Test = (file: IndexedFile) => boolean;

const isCamera: Test = file => file.folder.area === 'camera';

export function newestFirst(a: IndexedFile, b: IndexedFile): number {
  return (
    (b.modifiedMs ?? 0) - (a.modifiedMs ?? 0) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    byPath(a, b)
  );
}

/** A copy that `isPreferred` wins among places that are as good as its own. */
export function mostOriginalFirst(
  surroundings: Surroundings,
  isPreferred: Test = () => false,
): Compare<IndexedFile> {
  // The lower the better, and each counts only where those before it are even.
  const measures: ((file: IndexedFile) => number)[] = [
    file => STANDINGS.indexOf(standingOfCopy(file)),
    file => Number(isTemporary(file)),
    file => Number(isSentFolder(file.folder)),
    file => Number(!isPreferred(file)),
    file => Number(!isCamera(file)),
    file => Number(!file.folder.isSynced && !isNeededInPlace(file, surroundings)),
    file => Number(file.folder.area === 'download'),
    file => file.modifiedMs ?? Number.MAX_SAFE_INTEGER,
    file => file.name.length,
  ];
  return (a, b) => {
    for (const measure of measures) {
      const difference = measure(a) - measure(b);
      if (difference !== 0) return difference;
    }
    return byPath(a, b);
  };
}

/** `copies` is not empty. */
export const firstOf = (copies: readonly IndexedFile[], order: Compare<IndexedFile>): IndexedFile =>
  copies.reduce((best, copy) => (order(copy, best) < 0 ? copy : best));

/** The copy that suggestions keep. It is on internal storage if any is, since a card can be taken out. */
export function originalOf({ copies }: CopyGroup, order: Compare<IndexedFile>): IndexedFile {
  const internal = copies.filter(copy => copy.folder.volume.isPrimary);
  return firstOf(internal.length > 0 ? internal : copies, order);
}
