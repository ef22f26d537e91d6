import { useCallback } from 'react';
import { ownNameOf } from '../fileIndex/rules/binPlace';
import { absolutePathOf, type IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Kind } from '../fileIndex/rules/kinds';
import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import { useFlaggedIds } from '../safety/useSafety';
import { useServices } from '../store/useStore';

/** A file in words and a picture. */
export interface Presented {
  name: string;
  /** For the target that shows it in the viewer. */
  viewLabel: string;
  kind: Kind;
  size: string;
  date: string;
  place: string;
  /** Null for a name that is not valid text, which would lead to another file or to none. */
  uri: string | null;
  thumbnailUri: string | null;
  /** By Safety. Such a file has no `uri`, so that no decoder sees it. */
  isFlagged: boolean;
}

export function usePresenter(): (file: IndexedFile) => Presented {
  const t = useTranslate();
  const format = useFormat();
  const { storage } = useServices();
  const flaggedIds = useFlaggedIds();
  return useCallback(
    file => {
      const { kind, modifiedMs } = file;
      const name = format.name(ownNameOf(file));
      const path = absolutePathOf(file);
      const isFlagged = flaggedIds.has(file.id);
      const uriAt = (size: 'whole' | 'thumbnail'): string | null =>
        isFlagged || path.includes('\uFFFD')
          ? null
          : storage.uriOf(path, `${file.sizeBytes}-${modifiedMs}`, size);
      const hasPicture = kind === 'image' || (kind === 'video' && storage.drawsVideoFrames);
      return {
        name,
        viewLabel: t('row.open', { name }),
        kind,
        size: format.size(file.sizeBytes),
        date: modifiedMs === null ? t('row.unknownDate') : format.date(modifiedMs),
        place: format.folder(file.folder),
        uri: uriAt('whole'),
        isFlagged,
        thumbnailUri: hasPicture ? uriAt('thumbnail') : null,
      };
    },
    [t, format, storage, flaggedIds],
  );
}
