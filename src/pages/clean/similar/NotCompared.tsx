import type { ReactElement } from 'react';
import { Note } from '../../../components/theme/Typography';
import { useSimilarSearch } from '../../../hooks/similar/useSimilarPhotos';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { MAX_PICTURES } from '../../../hooks/similar/rules/candidates';
import type { NotComparedReason } from '../../../hooks/similar/rules/SimilarPhotos';

/** How many pictures were left out, for each reason. */
export function NotCompared(): ReactElement | null {
  const t = useTranslate();
  const lines = Object.entries(useSimilarSearch().found?.notCompared ?? {})
    .filter(([, count]) => count > 0)
    .map(([reason, count]) =>
      t(`similar.notCompared.${reason as NotComparedReason}`, { count, limit: MAX_PICTURES }),
    );
  return lines.length > 0 ? <Note variant="bodySmall">{lines.join(' ')}</Note> : null;
}
