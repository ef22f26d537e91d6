import { useCallback } from 'react';
import { cautionIcons } from '../../components/theme/cautionIcons';
import type { Mark, RowText } from '../../components/fileList/FileRow';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useFavouriteIds } from '../../hooks/fileIndex/useIndex';
import { useKeepList } from '../../hooks/keepList/useKeepList';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePresenter } from '../../hooks/presenting/usePresenter';

/** A row of Files also shows that it is flagged, a favourite, or on the Keep list. */
export function useFilePresenter(): (file: IndexedFile) => RowText {
  const t = useTranslate();
  const present = usePresenter();
  const keepList = useKeepList();
  const favouriteIds = useFavouriteIds();
  return useCallback(
    file => {
      const text = present(file);
      const marks: Mark[] = [];
      if (text.isFlagged)
        marks.push({ icon: 'shield-alert', tone: 'error', label: t('safety.flagged') });
      if (favouriteIds.has(file.id))
        marks.push({
          icon: cautionIcons.favourite,
          tone: 'rose',
          label: t('caution.favourite.row'),
        });
      if (keepList.has(file))
        marks.push({
          icon: cautionIcons.onKeepList,
          tone: 'primary',
          label: t('caution.onKeepList.row'),
        });
      return { ...text, marks };
    },
    [t, present, keepList, favouriteIds],
  );
}
