import maxBy from 'lodash/maxBy';
import { useCallback } from 'react';
import type { Volume } from 'storage-module';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useKnownIndex } from '../fileIndex/useIndex';
import { selectIsProtectedIn } from '../selection/tickMany';
import { useSettings } from '../settings/useSettings';
import { useAppSelector } from '../store/useStore';
import { useSliced } from '../work/useSliced';
import { videosForCard } from './rules/videosForCard';
import { useGoal } from './useGoal';

/** Null where no card has room for a large video. */
export function useVideosForCard(): { card: Volume; videos: IndexedFile[] } | null {
  const index = useKnownIndex();
  const largeBytes = useSettings().settings.largeFileMB * 1e6;
  const isProtected = useAppSelector(state => selectIsProtectedIn(state, 'files'));
  const { bytes, freeBytes } = useGoal();
  const missingBytes = (bytes ?? 0) - (freeBytes ?? 0);
  const wantedBytes = missingBytes > 0 ? missingBytes : Infinity;
  return useSliced(
    useCallback(
      function* () {
        const card = maxBy(
          index?.usage?.filter(volume => !volume.isPrimary),
          'freeBytes',
        );
        if (!index?.access.allFiles || !card) return null;
        const terms = { largeBytes, wantedBytes, isProtected, cardFreeBytes: card.freeBytes ?? 0 };
        const videos = yield* videosForCard(index.present.files, terms);
        return videos.length > 0 ? { card, videos } : null;
      },
      [index, largeBytes, wantedBytes, isProtected],
    ),
  ).value;
}
