import { CAUTION } from '../../../operations/rules/cautions';
import type { CleanRow } from '../../../scan/rules/CleanRow';
import { isPhotoSection, type PhotoSection } from '../../../similar/rules/photoSections';
import { eachOf, type Work } from '../../../work/rules/Work';
import type { Draft, Finder, FinderFacts } from '../Finder';
import { rowsWhere } from './rowsWhere';

/** A photo on another volume than the best one is a backup. */
function* besideTheBest(
  { sections }: FinderFacts,
  test: (row: CleanRow, group: PhotoSection) => boolean,
): Work<Draft[]> {
  const files: CleanRow[] = [];
  yield* eachOf(sections.similarPhoto.filter(isPhotoSection), group => {
    const { root } = group.set.best.folder.volume;
    files.push(...group.items.filter(row => row.folder.volume.root === root && test(row, group)));
  });
  return [{ files }];
}

/**
 * Another device may not have the picture that stays here, and a companion needs its photo. A best one that was chosen
 * by hand may show less than the others.
 */
export const findSmallerCopies: Finder = facts =>
  besideTheBest(
    facts,
    ({ reason, cautions }, { set }) =>
      reason === 'smallerCopy' &&
      set.why !== 'chosen' &&
      (cautions & (CAUTION.synced | CAUTION.inSet)) === 0,
  );

export const findRetakes: Finder = facts => besideTheBest(facts, row => row.reason === 'retake');

export const findDarkShots: Finder = function* ({ sections }) {
  return [{ files: yield* rowsWhere(sections.similarPhoto, row => row.reason === 'darkShot') }];
};
