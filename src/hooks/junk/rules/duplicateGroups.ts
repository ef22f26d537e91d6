import { CAUTION, cautionsOfPlace, hasCaution } from './cautions';
import { rowsOf, sectionOf, type Section } from './Findings';
import { byPath, toItem, type ScannedFile } from './JunkItem';

const isCamera = (file: ScannedFile): boolean => file.folder.area === 'camera';

/** An app may remove its own media or its cache at any time. */
const isFleeting = (file: ScannedFile): boolean =>
  file.folder.area === 'appMedia' || file.folder.isCache;

export function bestKeptFirst(a: ScannedFile, b: ScannedFile): number {
  return (
    (b.modifiedMs ?? 0) - (a.modifiedMs ?? 0) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    byPath(a, b)
  );
}

function mostOriginalFirst(a: ScannedFile, b: ScannedFile): number {
  return (
    Number(isFleeting(a)) - Number(isFleeting(b)) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    bestKeptFirst(a, b)
  );
}

function originalCaution(spare: ScannedFile, kept: ScannedFile): number {
  const isOriginal =
    (isCamera(spare) && !isCamera(kept)) || (!isFleeting(spare) && isFleeting(kept));
  return isOriginal ? CAUTION.original : 0;
}

/** Identical images as a section. Without `keptId` the first is kept. */
export function duplicateGroup(
  id: string,
  copies: readonly ScannedFile[],
  locationsHidden: boolean,
  keptId?: number,
): Section[] {
  const kept = copies.find(copy => copy.id === keptId) ?? copies[0];
  if (!kept) return [];
  const location = locationsHidden ? CAUTION.location : 0;
  const spares = copies
    .filter(copy => copy !== kept)
    .map(copy => {
      const cautions = cautionsOfPlace(copy.folder) | originalCaution(copy, kept) | location;
      return toItem(copy, 'duplicateImage', 'spareCopy', cautions, kept.id);
    });
  return sectionOf(id, spares, toItem(kept, 'duplicateImage', 'keptCopy', 0));
}

export function withKeptCopy(group: Section, keptId: number): Section[] {
  return duplicateGroup(
    group.id,
    rowsOf(group),
    hasCaution(group.items[0].cautions, 'location'),
    keptId,
  );
}

/** The copy that "Keep the originals instead" keeps, if this group offers an original for deletion. */
export function originalOf(group: Section): ScannedFile | undefined {
  return group.items
    .filter(item => hasCaution(item.cautions, 'original'))
    .sort(mostOriginalFirst)[0];
}
