import type { IndexedFile } from './IndexedFile';
import { eachOf, type Work } from '../../work/rules/Work';

type Beside = Map<string, number[]>;

/** What a camera adds to the names of one shot's files, such as `.PORTRAIT-01.COVER`. `ShotName.kt` has the same pattern. */
export const CAMERA_MARKS =
  /(\.((portrait|raw|night|long_exposure|action_pan|motion)(-\d\d)?|[a-z_]+-\d\d(?=(\.mp)?\.(cover|original|main))|mp|cover|original|main))+$/i;

/** Without its ending and a camera's marks. */
function stemOf(lowerName: string): string {
  const lastDot = lowerName.lastIndexOf('.');
  const stem = lastDot < 0 ? lowerName : lowerName.slice(0, lastDot);
  return stem.includes('.') ? stem.replace(CAMERA_MARKS, '') : stem;
}

function add(beside: Beside, key: string, id: number): void {
  const ids = beside.get(key);
  if (ids) ids.push(id);
  else beside.set(key, [id]);
}

/**
 * The ids of those of `wanted` that have a companion among `all`: a file beside them with the same name up to the last dot,
 * such as a live photo's video, with their name plus an ending, such as a sidecar, or with other marks of the camera, such as
 * a portrait's unblurred original.
 */
export function* withCompanions(
  wanted: readonly IndexedFile[],
  all: readonly IndexedFile[],
): Work<Set<number>> {
  const foundIds = new Set<number>();
  const folders = new Map<number, { byStem: Beside; byName: Beside }>();
  yield* eachOf(wanted, ({ id, folder, name }) => {
    const here = folders.get(folder.id) ?? { byStem: new Map(), byName: new Map() };
    folders.set(folder.id, here);
    const lowerName = name.toLowerCase();
    add(here.byStem, stemOf(lowerName), id);
    add(here.byName, lowerName, id);
  });

  yield* eachOf(all, ({ id, folder, name }) => {
    const here = folders.get(folder.id);
    if (!here) return;
    const lowerName = name.toLowerCase();
    const lastDot = lowerName.lastIndexOf('.');
    const found = (other: number): unknown => other === id || foundIds.add(other);
    here.byStem.get(stemOf(lowerName))?.forEach(found);
    for (let dot = lastDot; dot > 0; dot = lowerName.lastIndexOf('.', dot - 1)) {
      here.byName.get(lowerName.slice(0, dot))?.forEach(found);
    }
  });
  return foundIds;
}
