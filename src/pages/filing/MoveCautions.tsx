import type { ReactElement } from 'react';
import { Notice } from '../../components/status/Notice';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { CountedContents } from '../../hooks/operations/filing/useTransferContents';

const CAUTIONS = ['synced', 'appOwned', 'favourite'] as const;

/** What else changes when these files leave their places. */
export function MoveCautions({ counts }: Pick<CountedContents, 'counts'>): ReactElement | null {
  const t = useTranslate();
  const lines = CAUTIONS.filter(caution => counts[caution] > 0).map(caution =>
    t(caution === 'appOwned' ? 'caution.appOwned.sheet' : `filing.caution.${caution}`, {
      count: counts[caution],
    }),
  );
  return lines.length > 0 ? <Notice isCompact tone="caution" text={lines.join(' ')} /> : null;
}
