import { useCallback } from 'react';
import { isUsedByApp } from '../../fileIndex/rules/Folder';
import { tallyOf, type Tally } from '../../fileIndex/rules/Tally';
import { useKnownIndex } from '../../fileIndex/useIndex';
import { useSliced } from '../../work/useSliced';
import { loadOf, type Chosen, type Load } from './rules/Chosen';

export interface CountedLoad extends Load {
  total: Tally;
  /** How many of its files each of the cautions before a move is about. */
  counts: Record<'synced' | 'appOwned' | 'favourite', number>;
}

/** Null until it has been worked out. */
export function useLoad(chosen: Chosen | null): CountedLoad | null {
  const index = useKnownIndex();
  return useSliced(
    useCallback(
      function* () {
        if (!index || !chosen) return null;
        const load = yield* loadOf(index, chosen);
        const { items } = load;
        const counts = {
          synced: tallyOf(items, ({ folder }) => folder.isSynced).count,
          appOwned: tallyOf(items, ({ folder }) => isUsedByApp(folder)).count,
          favourite: tallyOf(items, ({ id }) => index.favouriteIds.has(id)).count,
        };
        return { ...load, total: tallyOf(items), counts };
      },
      [index, chosen],
    ),
  ).value;
}
