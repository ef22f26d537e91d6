import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, CATEGORY_TABLE, type Category } from '../clean/rules/categories';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { visibleName } from '../fileIndex/rules/names';
import type { CleanupRecord } from '../history/CleanupRecord';
import { useFormat } from '../language/useFormat';
import { OPERATIONS } from '../operations/rules/operations';
import { useServices } from '../store/useStore';

/** Android's share sheet crashes on long text. A name has at most 255 bytes. */
const MAX_SHARED_NAMES = 100;

type CleanLook = (typeof CATEGORY_TABLE)[Category]['look'];

interface Report {
  date: string;
  /** The tab that it was made in. */
  origin: string;
  headline: string;
  counts: string;
  /** The operation ended, and nothing failed. */
  isClean: boolean;
  /** Says that a move freed nothing. */
  remark: string | null;
  categories: { category: string; look: CleanLook | null; title: string; total: string }[];
  hasShareFailed: boolean;
  dismissShareFailure(): void;
  /** The text has names only of the files that are passed in, and never a path. */
  share(namedFiles?: readonly IndexedFile[]): void;
}

/** Saved data can name any category. Those that are not Clean's are kinds of file. */
function lookOf(category: string): CleanLook | null {
  const known = CATEGORIES.find(each => each === category);
  return known ? CATEGORY_TABLE[known].look : null;
}

/** A cleanup in words, for the screen and for sharing. */
export function useReport(record: CleanupRecord): Report {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const date = format.dateTime(Date.parse(record.finishedAt));
  // An interrupted record knows only lower bounds.
  const rounding = record.interrupted ? 'down' : 'nearest';
  const bound = (text: string): string =>
    record.interrupted ? t('report.atLeast', { text }) : text;
  const { words } = OPERATIONS[record.asked];
  const fate = record.asked === 'delete' ? 'deleted' : 'moved';
  // A record is of one operation, so one of each pair is 0.
  const size = format.size(record.bytesFreed + record.bytesMoved, rounding);
  const headline = t(`${words}.${record.interrupted ? 'interrupted' : 'headline'}`, { size });
  const counts = [
    t(`operation.${fate}Count`, { count: record.itemsDeleted + record.itemsMoved }),
    ...(record.itemsFailed > 0 ? [t('report.failed', { count: record.itemsFailed })] : []),
  ]
    .map(bound)
    .join(', ');
  const categories = Object.entries(record.byCategory)
    .sort(([, a], [, b]) => b.bytes - a.bytes)
    .map(([category, total]) => ({
      category,
      look: lookOf(category),
      title: t(`category.${category}.title`, { defaultValue: t('category.other.title') }),
      total: bound(format.tally(total, rounding)),
    }));

  const remark = record.bytesMoved > 0 ? t('report.movedNotFreed') : null;

  function nameLines(files: readonly IndexedFile[]): string[] {
    if (files.length === 0) return [];
    const rest = files.length - MAX_SHARED_NAMES;
    return [
      t(`operation.${fate}Names`),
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
