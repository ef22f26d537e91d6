import { CAUTION, hasCaution } from '../../deletion/rules/cautions';
import { sectionOf, type Section } from './Findings';
import { isDownloadFolder, isTopFolder, type Folder } from '../../fileIndex/rules/Folder';
import { byPath, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { toItem } from './JunkItem';

/** What a scan learned about its copies, besides their places. */
export interface CopyFacts {
  /** Android blanked the location in the photos that were compared. */
  locationsHidden: boolean;
  /** Null when the listing was cut short, so that any file may have a companion. */
  withCompanion: ReadonlySet<number> | null;
}

const GALLERY = new Set<Folder['area']>(['camera', 'pictures', 'movies']);

const isCamera = (file: IndexedFile): boolean => file.folder.area === 'camera';

/** An app may remove its own media or its cache at any time. */
const isFleeting = (file: IndexedFile): boolean =>
  file.folder.area === 'appMedia' || file.folder.isCache || file.folder.isBelowNoMedia;

const isAlbum = (folder: Folder): boolean => folder.area === 'pictures' && !isTopFolder(folder);

export function bestKeptFirst(a: IndexedFile, b: IndexedFile): number {
  return (
    (b.modifiedMs ?? 0) - (a.modifiedMs ?? 0) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    byPath(a, b)
  );
}

function mostOriginalFirst(a: IndexedFile, b: IndexedFile): number {
  return (
    Number(isFleeting(a)) - Number(isFleeting(b)) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    bestKeptFirst(a, b)
  );
}

function originalCaution(spare: IndexedFile, kept: IndexedFile): number {
  const isOriginal =
    (isCamera(spare) && !isCamera(kept)) || (!isFleeting(spare) && isFleeting(kept));
  return isOriginal ? CAUTION.original : 0;
}

/** Whether other files may need this copy where it is. */
function isInSet({ id, folder }: IndexedFile, kept: IndexedFile, facts: CopyFacts): boolean {
  const isLoose = !folder.parent || isDownloadFolder(folder) || GALLERY.has(folder.area);
  return (
    !isLoose ||
    folder.isBelowNoMedia ||
    (facts.withCompanion?.has(id) ?? true) ||
    (folder !== kept.folder && isAlbum(folder) && isAlbum(kept.folder))
  );
}

/** Identical images as a section. Without `keptId` the newest is kept. */
export function duplicateGroup(
  id: string,
  copies: readonly IndexedFile[],
  facts: CopyFacts,
  keptId?: number,
): Section[] {
  if (copies.length === 0) return [];
  const kept =
    copies.find(copy => copy.id === keptId) ??
    copies.reduce((best, copy) => (bestKeptFirst(copy, best) < 0 ? copy : best));
  const location = facts.locationsHidden ? CAUTION.location : 0;
  const spares = copies
    .filter(copy => copy !== kept)
    .map(copy => {
      const inSet = isInSet(copy, kept, facts) ? CAUTION.inSet : 0;
      const cautions = originalCaution(copy, kept) | location | inSet;
      return toItem(copy, 'duplicateImage', 'spareCopy', cautions, kept.id);
    });
  return sectionOf(id, spares, toItem(kept, 'duplicateImage', 'keptCopy', 0));
}

/** The copy that "Keep the originals instead" keeps, if this group offers an original for deletion. */
export function originalOf(group: Section): IndexedFile | undefined {
  return group.items
    .filter(item => hasCaution(item.cautions, 'original'))
    .sort(mostOriginalFirst)[0];
}
