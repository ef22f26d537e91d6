import type { Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { extensionOf } from '../../../fileIndex/rules/kinds';
import { standingOf, type Standing } from '../../../fileIndex/rules/Standing';
import { hasUnfinishedName, isTmpName } from '../../../fileIndex/rules/unfinished';
import { CAUTION } from '../../../operations/rules/cautions';

/** What is known of the copies' surroundings. */
export interface Surroundings {
  /** Android blanked the location in the photos and videos that were compared. */
  locationsHidden: boolean;
  /** Null when the listing was cut short, so that any file may have a companion. */
  withCompanion: ReadonlySet<number> | null;
}

const GALLERY = new Set<Folder['area']>(['camera', 'pictures', 'movies']);

/** One piece of an archive that was split: `a.part2.rar`, `a.7z.002`, `a.z01` or `a.r01`. */
const ARCHIVE_PIECE = /\.(part\d+\.rar|\d{3}|[rz]\d\d)$/i;

const isPicture = ({ kind }: IndexedFile): boolean => kind === 'image' || kind === 'video';

/** A file in a cache, or with a temporary name, is its app's to replace. */
export const isTemporary = (file: IndexedFile): boolean =>
  file.folder.isCache || (file.kind === 'other' && hasUnfinishedName(file.name));

export const standingOfCopy = (file: IndexedFile): Standing =>
  isTemporary(file) ? 'app' : standingOf(file.folder);

/** It is a piece of an archive, or has a companion. */
export const isOneOfSet = (file: IndexedFile, { withCompanion }: Surroundings): boolean =>
  ARCHIVE_PIECE.test(file.name) ||
  (file.kind !== 'document' && (withCompanion?.has(file.id) ?? true));

/** Whether the files around it may need this one, wherever its kept copy lies. */
export const isNeededInPlace = (file: IndexedFile, surroundings: Surroundings): boolean =>
  file.folder.isBelowNoMedia || isOneOfSet(file, surroundings);

/** Of `vault.kdbx` and `vault.kdbx.bak`, an app opens only one. */
export const hasOtherUse = (copy: IndexedFile, keptCopy: IndexedFile): boolean =>
  copy.kind !== 'image' && extensionOf(copy.name) !== extensionOf(keptCopy.name);

/** Null where neither the copy's place nor its kept copy's stands in the way. */
function cautionOfPlaces(copy: IndexedFile, keptCopy: IndexedFile): 'filed' | 'inSet' | null {
  const isInGallery = isPicture(copy) && GALLERY.has(copy.folder.area);
  const isLoose =
    standingOf(copy.folder) === 'inbox' || (isInGallery && copy.folder === keptCopy.folder);
  if (isLoose && standingOfCopy(keptCopy) !== 'app') return null;
  return isInGallery ? 'filed' : 'inSet';
}

export function looksOriginal(copy: IndexedFile, keptCopy: IndexedFile): boolean {
  const [standing, keptStanding] = [standingOfCopy(copy), standingOfCopy(keptCopy)];
  return standing === 'camera'
    ? keptStanding !== 'camera'
    : standing !== 'app' && keptStanding === 'app';
}

/** Who could miss `copy` while `keptCopy` stays, as a sum of flags. A kept copy that `isChosen` by hand is the original. */
export function cautionsOfCopy(
  copy: IndexedFile,
  keptCopy: IndexedFile,
  isChosen: boolean,
  surroundings: Surroundings,
): number {
  const ofPlaces = cautionOfPlaces(copy, keptCopy);
  let cautions: number = ofPlaces ? CAUTION[ofPlaces] : 0;
  if (isNeededInPlace(copy, surroundings) || hasOtherUse(copy, keptCopy)) cautions |= CAUTION.inSet;
  if (!isChosen && looksOriginal(copy, keptCopy)) cautions |= CAUTION.original;
  if (isTmpName(copy.name)) cautions |= CAUTION.unsaved;
  // A card can be taken out, or fail.
  if (copy.folder.volume.root !== keptCopy.folder.volume.root) cautions |= CAUTION.backup;
  if (surroundings.locationsHidden && isPicture(keptCopy)) cautions |= CAUTION.location;
  return cautions;
}
