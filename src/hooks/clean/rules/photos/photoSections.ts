import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { CAUTION } from '../../../operations/rules/cautions';
import { photoSetOf, settledKeyOf, type PhotoSet } from '../../../similar/rules/SimilarPhotos';
import { sortedByRank, type Work } from '../../../work/rules/Work';
import type { Choices } from '../Choices';
import { toRow, type CleanRow } from '../CleanRow';
import { looksOriginal } from '../duplicates/copyCautions';
import type { Found } from '../ScanResults';
import { sectionOf, type Section } from '../Section';

/** A group of similar photos. Its kept copy is the best one. */
export interface PhotoSection extends Section {
  readonly set: PhotoSet;
}

export const isPhotoSection = (section: Section): section is PhotoSection => 'set' in section;

export const DARK_SHOTS_ID = 'similarPhoto dark';

const takenMsOf = ({ set }: PhotoSection): number => Math.max(0, set.takenMs);

/**
 * The groups, newest first, and then the dark shots. `duplicates` are the groups of identical images: their extra
 * copies take no part here, and their kept copies are not offered, so that no file goes together with its evidence.
 */
export function* photoSections(
  { classified }: Found,
  choices: Choices,
  duplicates: readonly Section[],
): Work<Section[]> {
  const { similar, keepList, settledKeys } = choices;
  if (!similar) return [];
  const extraIds = new Set(duplicates.flatMap(({ items }) => items.map(row => row.id)));
  const keptCopyIds = new Set(duplicates.map(({ keptCopy }) => keptCopy?.id));
  const fileOf = (id: number): IndexedFile | undefined =>
    classified.isPossibleCopy[id] === 1 && !extraIds.has(id)
      ? classified.index.byId[id]
      : undefined;
  const mayGo = (file: IndexedFile): boolean =>
    !keptCopyIds.has(file.id) &&
    !keepList.has(file) &&
    !(settledKeys.size > 0 && settledKeys.has(settledKeyOf(file)));
  const cautionsOf = ({ id }: IndexedFile): number =>
    (similar.withCompanion?.has(id) ?? true) ? CAUTION.inSet : 0;

  function rowOf(file: IndexedFile, { kind, best, why, photos }: PhotoSet): CleanRow {
    const isOriginal =
      why === 'chosen' ? kind === 'smallerCopies' && file === photos[0] : looksOriginal(file, best);
    const cautions = CAUTION.similar | cautionsOf(file) | (isOriginal ? CAUTION.original : 0);
    const reason = kind === 'retakes' ? 'retake' : 'smallerCopy';
    const row = toRow(file, 'similarPhoto', reason, cautions, best.id);
    return Object.assign(row, { evidence: 'similar' as const });
  }

  const groups: PhotoSection[] = [];
  for (const group of similar.groups) {
    const set = photoSetOf(group, fileOf, choices);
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
