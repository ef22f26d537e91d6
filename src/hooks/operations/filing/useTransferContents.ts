import { useCallback } from 'react';
import { isUsedByApp } from '../../fileIndex/rules/Folder';
import { tallyOf, type Tally } from '../../fileIndex/rules/Tally';
import { useKnownIndex } from '../../fileIndex/useIndex';
import { useSliced } from '../../work/useSliced';
import {
  transferContentsOf,
  type FilesAndFolders,
  type TransferContents,
} from '../transfer/rules/FilesAndFolders';

export interface CountedContents extends TransferContents {
  total: Tally;
  /** How many of its files each of the cautions before a move is about. */
  counts: Record<'synced' | 'appOwned' | 'favourite', number>;
}

/** Null until they have been worked out. */
export function useTransferContents(what: FilesAndFolders | null): CountedContents | null {
  const index = useKnownIndex();
  return useSliced(
    useCallback(
      function* () {
        if (!index || !what) return null;
        const contents = yield* transferContentsOf(index, what);
        const { items } = contents;
        const counts = {
          synced: tallyOf(items, ({ folder }) => folder.isSynced).count,
          appOwned: tallyOf(items, ({ folder }) => isUsedByApp(folder)).count,
          favourite: tallyOf(items, ({ id }) => index.favouriteIds.has(id)).count,
        };
        return { ...contents, total: tallyOf(items), counts };
      },
      [index, what],
    ),
  ).value;
}
