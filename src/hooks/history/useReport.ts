import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { visibleName } from '../fileIndex/rules/names';
import { useFormat } from '../language/useFormat';
import { useServices } from '../store/useStore';
import type { CleanupRecord } from './CleanupRecord';

/** Android's share sheet crashes on long text. A name has at most 255 bytes. */
const MAX_SHARED_NAMES = 100;

interface Report {
  date: string;
  /** The tab that it was made in. */
  origin: string;
  headline: string;
  counts: string;
  /** The deletion ended, and nothing failed. */
  isClean: boolean;
  /** Says that a move freed nothing. */
  remark: string | null;
  categories: { category: string; title: string; total: string }[];
  hasShareFailed: boolean;
  dismissShareFailure(): void;
  /** The text has names only of the files that are passed in, and never a path. */
  share(namedFiles?: readonly IndexedFile[]): void;
}

/** A cleanup in words, for the screen and for sharing. A record in which every file failed cannot tell that it was a move. */
export function useReport(record: CleanupRecord, isMove = record.itemsMoved > 0): Report {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const date = format.dateTime(Date.parse(record.finishedAt));
  // An interrupted record knows only lower bounds.
  const rounding = record.interrupted ? 'down' : 'nearest';
  const bound = (text: string): string =>
    record.interrupted ? t('report.atLeast', { text }) : text;
  const size = format.size(isMove ? record.bytesMoved : record.bytesFreed, rounding);
  const headline = isMove
    ? t(record.interrupted ? 'report.movedInterrupted' : 'report.moved', { size })
    : t(record.interrupted ? 'report.interrupted' : 'report.freed', { size });
  const counts = [
    isMove
      ? t('report.movedFiles', { count: record.itemsMoved })
      : t('report.deleted', { count: record.itemsDeleted }),
    ...(record.itemsFailed > 0 ? [t('report.failed', { count: record.itemsFailed })] : []),
  ]
    .map(bound)
    .join(', ');
  const categories = Object.entries(record.byCategory)
    .sort(([, a], [, b]) => b.bytes - a.bytes)
    .map(([category, total]) => ({
      category,
      title: t(`category.${category}.title`, { defaultValue: t('category.other.title') }),
      total: bound(format.tally(total, rounding)),
    }));

  const remark = record.itemsMoved > 0 ? t('report.movedNotFreed') : null;

  function nameLines(files: readonly IndexedFile[]): string[] {
    if (files.length === 0) return [];
    const rest = files.length - MAX_SHARED_NAMES;
    return [
      t(isMove ? 'report.movedNamesTitle' : 'report.namesTitle'),
      ...files.slice(0, MAX_SHARED_NAMES).map(({ name }) => `- ${visibleName(name)}`),
      ...(rest > 0 ? [t('report.andMore', { count: rest })] : []),
    ];
  }

  function share(namedFiles: readonly IndexedFile[] = []): void {
    const paragraphs = [
      [t('report.shareTitle'), date],
      compact([headline, counts, remark]),
      categories.map(({ title, total }) => `${title}: ${total}`),
      nameLines(namedFiles),
    ].filter(lines => lines.length > 0);
    services
      .share(paragraphs.map(lines => lines.join('\n')).join('\n\n'))
      .catch(() => setHasShareFailed(true));
  }

  const isClean = !record.interrupted && record.itemsFailed === 0;
  const dismissShareFailure = (): void => setHasShareFailed(false);
  return {
    date,
    origin: t(`report.origin.${record.source}`),
    headline,
    counts,
    isClean,
    remark,
    categories,
    hasShareFailed,
    dismissShareFailure,
    share,
  };
}
