import { useCallback } from 'react';
import { cautionIcons } from '../../components/theme/cautionIcons';
import type { RowText } from '../../components/fileList/FileRow';
import { isCleanRow } from '../../hooks/scan/rules/CleanRow';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { untrashedName } from '../../hooks/fileIndex/rules/names';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { listCautions } from '../../hooks/operations/rules/cautions';
import { usePresenter } from '../../hooks/presenting/usePresenter';

/** A row of Clean also has its reason and its cautions. A file that is only suggested has neither. */
export function useRowPresenter(): (file: IndexedFile) => RowText {
  const t = useTranslate();
  const format = useFormat();
  const present = usePresenter();
  return useCallback(
    file => {
      if (!isCleanRow(file)) return present(file);
      const { reason, cautions, unpackedIn } = file;
      return {
        ...present(file),
        ...(unpackedIn && { place: format.folder(unpackedIn) }),
        name: format.name(untrashedName(file.name)),
        reason: t(`reason.${reason}`),
        marks: listCautions(cautions).map(caution => ({
          icon: cautionIcons[caution],
          tone: 'caution',
          label: t(`caution.${caution}.row`),
        })),
      };
    },
    [t, format, present],
  );
}
