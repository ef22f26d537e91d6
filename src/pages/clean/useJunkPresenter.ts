import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { cautionIcons } from '../../components/cautionIcons';
import type { RowText } from '../../components/fileList/FileRow';
import { listCautions } from '../../hooks/deletion/rules/cautions';
import { untrashedName, visibleName } from '../../hooks/fileIndex/rules/names';
import { usePresenter } from '../../hooks/fileIndex/usePresenter';
import type { JunkItem } from '../../hooks/junk/rules/JunkItem';

/** A row of Clean also has its reason and its cautions. */
export function useJunkPresenter(): (item: JunkItem) => RowText {
  const { t } = useTranslation();
  const present = usePresenter();
  return useCallback(
    item => ({
      ...present(item),
      name: visibleName(untrashedName(item.name)),
      reason: t(`reason.${item.reason}`),
      marks: listCautions(item.cautions).map(caution => ({
        icon: cautionIcons[caution],
        tone: 'caution',
        label: t(`caution.${caution}.row`),
      })),
    }),
    [t, present],
  );
}
