import type { Decisions } from '../../decisions/rules/Decisions';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { KeepList } from '../../keepList/rules/KeepList';
import { CAUTION } from '../../operations/rules/cautions';
import { toRow, type CleanRow } from '../../scan/rules/CleanRow';
import { looksOriginal } from '../../scan/rules/duplicates/copyCautions';
import type { Found } from '../../scan/rules/Found';
import { sectionOf, type Section } from '../../scan/rules/Section';
import { sortedByRank, type Work } from '../../work/rules/Work';
import { picturesTakingPart } from './picturesTakingPart';
import { photoSetOf, type PhotoSet, type SimilarPhotos } from './SimilarPhotos';

export interface PhotoChoices {
  keepList: KeepList;
  decisions: Decisions;
  /** Null until the search has told of any. */
  similar: SimilarPhotos | null;
}

/** A group of similar photos. Its kept copy is the best one. */
export interface PhotoSection extends Section {
  readonly set: PhotoSet;
}

export const isPhotoSection = (section: Section): section is PhotoSection => 'set' in section;

export const DARK_SHOTS_ID = 'similarPhoto dark';

const takenMsOf = ({ set }: PhotoSection): number => Math.max(0, set.takenMs);

/** The groups, newest first, and then the dark shots. A photo with identical copies is their evidence, and is not offered. */
export function* photoSections(
  found: Found,
  { similar, keepList, decisions }: PhotoChoices,
): Work<Section[]> {
  if (!similar) return [];
  const takesPart = yield* picturesTakingPart(found);
  const withCopies = new Set(
    found.assigned.groups.duplicateImage.flatMap(group => group.copies.map(copy => copy.id)),
  );
  function fileOf(id: number): IndexedFile | undefined {
    const file = found.classified.index.byId[id];
    return file && takesPart(file) ? file : undefined;
  }
  const mayGo = (file: IndexedFile): boolean =>
    !withCopies.has(file.id) && !keepList.has(file) && !decisions.isKeptOrTwin(file);
  const cautionsOf = ({ id }: IndexedFile): number =>
    (similar.withCompanion?.has(id) ?? true) ? CAUTION.inSet : 0;

  function rowOf(file: IndexedFile, { kind, best, why, photos }: PhotoSet): CleanRow {
    const isOriginal =
      looksOriginal(file, best) ||
      (why === 'chosen' && kind === 'smallerCopies' && file === photos[0]);
    const cautions = CAUTION.similar | cautionsOf(file) | (isOriginal ? CAUTION.original : 0);
    const reason = kind === 'retakes' ? 'retake' : 'smallerCopy';
    const row = toRow(file, 'similarPhoto', reason, cautions, best.id);
    return Object.assign(row, { evidence: { kind: 'similar', ids: [best.id] } } as const);
  }

  const groups: PhotoSection[] = [];
  for (const group of similar.groups) {
    const set = photoSetOf(group, fileOf, decisions);
    if (!set) continue;
    const rows = set.photos.filter(file => file !== set.best && mayGo(file));
    const keptCopy = { ...toRow(set.best, 'similarPhoto', 'keptCopy', 0), cautions: 0 };
    const items = rows.map(file => rowOf(file, set));
    for (const section of sectionOf(`similarPhoto ${group.bestId}`, items, keptCopy))
      groups.push({ ...section, set });
    yield;
  }
  const dark = similar.darkIds
    .flatMap(id => fileOf(id) ?? [])
    .filter(mayGo)
    .map(file => toRow(file, 'similarPhoto', 'darkShot', CAUTION.personal | cautionsOf(file)))
    .sort((a, b) => b.sizeBytes - a.sizeBytes);
  const newestFirst = yield* sortedByRank(groups, takenMsOf, (a, b) => takenMsOf(b) - takenMsOf(a));
  return [...newestFirst, ...sectionOf(DARK_SHOTS_ID, dark)];
}
