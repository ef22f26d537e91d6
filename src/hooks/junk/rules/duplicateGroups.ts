import { CAUTION } from '../../deletion/rules/cautions';
import { isDownloadFolder, isTopFolder, type Folder } from '../../fileIndex/rules/Folder';
import { byPath, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { KeepList } from '../../kept/rules/KeepList';
import type { KeepRule } from '../../settings/settingRules';
import { sectionOf, type Section } from './Findings';
import { toItem } from './JunkItem';

/** What decides a group's kept copy and cautions, besides the places of its copies. */
export interface CopyFacts {
  /** Android blanked the location in the photos and videos that were compared. */
  locationsHidden: boolean;
  /** Null when the listing was cut short, so that any file may have a companion. */
  withCompanion: ReadonlySet<number> | null;
  rule: KeepRule;
  /** Kept copies that the owner chose by hand. */
  chosenIds: ReadonlySet<number>;
  keepList: KeepList;
}

const GALLERY = new Set<Folder['area']>(['camera', 'pictures', 'movies']);

const isCamera = (file: IndexedFile): boolean => file.folder.area === 'camera';

const isPicture = ({ kind }: IndexedFile): boolean => kind === 'image' || kind === 'video';

const isAlbum = (folder: Folder): boolean => folder.area === 'pictures' && !isTopFolder(folder);

/** Highest where no app may clear it, and then in DCIM. */
function standingOf(file: IndexedFile): number {
  const { area, isCache, isBelowNoMedia } = file.folder;
  return (area === 'appMedia' || isCache || isBelowNoMedia ? 0 : 2) + Number(isCamera(file));
}

/** Whether other files may need this copy where it is, wherever the kept one lies. */
function isInSet(file: IndexedFile, facts: CopyFacts): boolean {
  const { folder } = file;
  const isLoose =
    !folder.parent || isDownloadFolder(folder) || (isPicture(file) && GALLERY.has(folder.area));
  return (
    !isLoose ||
    folder.isBelowNoMedia ||
    (isPicture(file) && (facts.withCompanion?.has(file.id) ?? true))
  );
}

export function newestFirst(a: IndexedFile, b: IndexedFile): number {
  return (
    (b.modifiedMs ?? 0) - (a.modifiedMs ?? 0) ||
    Number(isCamera(b)) - Number(isCamera(a)) ||
    byPath(a, b)
  );
}

function mostOriginalFirst(facts: CopyFacts): (a: IndexedFile, b: IndexedFile) => number {
  const isNeeded = (file: IndexedFile): number =>
    Number(file.folder.isSynced || isInSet(file, facts));
  const isDownload = (file: IndexedFile): number => Number(file.folder.area === 'download');
  const age = (file: IndexedFile): number => file.modifiedMs ?? Number.MAX_SAFE_INTEGER;
  return (a, b) =>
    standingOf(b) - standingOf(a) ||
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
  const location = facts.locationsHidden && isPicture(kept) ? CAUTION.location : 0;
  const spares = copies
    .filter(copy => copy !== kept && !facts.keepList.has(copy))
    .map(copy => {
      const isOtherAlbum =
        copy.folder !== kept.folder && isAlbum(copy.folder) && isAlbum(kept.folder);
      const inSet = isOtherAlbum || isInSet(copy, facts) ? CAUTION.inSet : 0;
      const original = !chosen && standingOf(copy) > standingOf(kept) ? CAUTION.original : 0;
      return toItem(copy, category, 'spareCopy', inSet | original | location, kept.id);
    });
  return sectionOf(id, spares, toItem(kept, category, 'keptCopy', 0));
}
