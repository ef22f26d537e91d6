import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { cautionIcons } from '../../components/cautionIcons';
import type { RowText } from '../../components/fileList/FileRow';
import type { CleanRow } from '../../hooks/clean/rules/CleanRow';
import { untrashedName, visibleName } from '../../hooks/fileIndex/rules/names';
import { listCautions } from '../../hooks/operations/rules/cautions';
import { usePresenter } from '../../hooks/presenting/usePresenter';

/** A row of Clean also has its reason and its cautions. */
export function useRowPresenter(): (item: CleanRow) => RowText {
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
