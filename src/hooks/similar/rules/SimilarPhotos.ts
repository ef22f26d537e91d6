import type { PhotoGroup, PictureProblem } from 'storage-module';
import type { Decisions } from '../../decisions/rules/Decisions';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

export type NotComparedReason = PictureProblem | 'tooMany';

/** What the search has found so far. It goes by id, so it can name files that have gone since. */
export interface SimilarPhotos {
  groups: readonly PhotoGroup[];
  darkIds: readonly number[];
  /** Null when any of them may have one. */
  withCompanion: ReadonlySet<number> | null;
  notCompared: Partial<Record<NotComparedReason, number>>;
  /** With those that could not be compared. */
  checkedCount: number;
  comparedCount: number;
  candidateCount: number;
  bytesRead: number;
}

export const idsOfGroup = ({ bestId, otherIds }: PhotoGroup): number[] => [bestId, ...otherIds];

export type WhyBest = 'sharpest' | 'original' | 'fullest' | 'chosen';

/** A group as it stands now. */
export interface PhotoSet {
  kind: PhotoGroup['kind'];
  takenMs: number;
  best: IndexedFile;
  why: WhyBest;
  /** With the best one. The one that the search found best comes first. */
  photos: IndexedFile[];
}

/** Null once the photo that the others were compared with has gone, or is alone. */
export function photoSetOf(
  group: PhotoGroup,
  fileOf: (id: number) => IndexedFile | undefined,
  decisions: Decisions,
): PhotoSet | null {
  const { kind, takenMs } = group;
  const photos = idsOfGroup(group)
    .map(fileOf)
    .filter(file => file !== undefined);
  const [found] = photos;
  if (found?.id !== group.bestId || photos.length < 2) return null;
  const best = photos.find(decisions.isBest) ?? found;
  const whyFound = kind === 'retakes' ? 'sharpest' : group.isBestOriginal ? 'original' : 'fullest';
  return { kind, takenMs, best, why: best === found ? whyFound : 'chosen', photos };
}
