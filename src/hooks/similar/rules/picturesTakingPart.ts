import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { mostOriginalFirst, originalOf } from '../../scan/rules/duplicates/CopyGroup';
import type { Found } from '../../scan/rules/Found';
import { eachOf, type Work } from '../../work/rules/Work';

/**
 * The result tells which files can be similar photos. Of identical ones that is the original, whichever their group keeps.
 * Like a kept copy, none lies where it could be cleared as a leftover.
 */
export function* picturesTakingPart(found: Found): Work<(file: IndexedFile) => boolean> {
  const { classified, assigned, surroundings } = found;
  const order = mostOriginalFirst(surroundings);
  const extraIds = new Set<number>();
  yield* eachOf(assigned.groups.duplicateImage, group => {
    const original = originalOf(group, order);
    for (const copy of group.copies) if (copy !== original) extraIds.add(copy.id);
  });
  return ({ id, kind }) =>
    kind === 'image' && classified.isPossibleCopy[id] === 1 && !extraIds.has(id);
}
