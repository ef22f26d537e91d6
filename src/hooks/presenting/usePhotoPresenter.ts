import type { PhotoSection } from '../similar/rules/photoSections';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useTranslate } from '../language/useTranslate';
import { listCautions, type Caution } from '../operations/rules/cautions';
import { usePresenter, type Presented } from './usePresenter';

/** A photo within its group. */
export interface PresentedPhoto extends Presented {
  /** `stays`: it is not the best, but something else keeps it, such as the Keep list. */
  role: 'best' | 'offered' | 'stays';
  /** Why it is the best, that it stays, or its size. */
  caption: string;
  /** Without the one that every similar photo has. */
  cautions: Caution[];
}

export function usePhotoPresenter(): (group: PhotoSection, file: IndexedFile) => PresentedPhoto {
  const t = useTranslate();
  const present = usePresenter();
  return ({ set, items }, file) => {
    const text = present(file);
    const row = items.find(({ id }) => id === file.id);
    const role = file.id === set.best.id ? 'best' : row ? 'offered' : 'stays';
    const captions = {
      best: t(`similar.why.${set.why}`),
      offered: text.size,
      stays: t('reason.keptCopy'),
    };
    const cautions = listCautions(row?.cautions ?? 0).filter(caution => caution !== 'similar');
    return { ...text, role, caption: captions[role], cautions };
  };
}
