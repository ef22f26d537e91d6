import type { ReactElement } from 'react';
import type { FileIndex } from '../../hooks/fileIndex/rules/FileIndex';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Notice } from './Notice';

/** What a listing, or a scan of it, did not get to see. */
export function IndexNotices({
  status,
  limits,
  unreadable,
}: Pick<FileIndex, 'status' | 'limits' | 'unreadable'>): ReactElement {
  const t = useTranslate();
  return (
    <>
      {status === 'cancelled' && (
        <Notice tone="caution" title={t('results.incomplete')} text={t('results.cancelled')} />
      )}
      {limits.map(({ kind, value }) => (
        <Notice
          key={kind}
          tone="caution"
          title={kind === 'depth' ? undefined : t('results.incomplete')}
          text={t(`results.limit.${kind}`, { value })}
        />
      ))}
      {unreadable > 0 && (
        <Notice tone="caution" text={t('results.unreadable', { count: unreadable })} />
      )}
    </>
  );
}
