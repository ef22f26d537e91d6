import compact from 'lodash/compact';
import { useState } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { visibleName } from '../fileIndex/rules/names';
import { RECORD_KINDS, type CleanupRecord } from '../history/rules/CleanupRecord';
import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import { useServices } from '../store/useStore';
import { gistOf, useRecordLines, type RecordLine } from './useRecordLines';

/** Android's share sheet crashes on long text. A name has at most 255 bytes. */
const MAX_SHARED_NAMES = 100;

export type ReportLine = RecordLine & { total: string };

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
  /** Its largest reasons and sources, in one line. */
  gist: string;
  reasons: ReportLine[];
  sources: ReportLine[];
  hasShareFailed: boolean;
  dismissShareFailure(): void;
  /** The text has names only of the files that are passed in, and never a path. */
  share(namedFiles?: readonly IndexedFile[]): void;
}

/** A cleanup in words, for the screen and for sharing. */
export function useReport(record: CleanupRecord): Report {
  const t = useTranslate();
  const format = useFormat();
  const services = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const date = format.dateTime(Date.parse(record.finishedAt));
  // An interrupted record knows only lower bounds.
  const rounding = record.interrupted ? 'down' : 'nearest';
  const bound = (text: string): string =>
    record.interrupted ? t('report.atLeast', { text }) : text;
  const words = `operation.${record.asked}` as const;
  const { fate } = RECORD_KINDS[record.asked];
  // A record is of one operation, so one of each pair is 0.
  const size = format.size(record.bytesFreed + record.bytesMoved, rounding);
  const headline = t(`${words}.${record.interrupted ? 'interrupted' : 'headline'}`, { size });
  const counts = [
    t(`operation.${fate}Count`, { count: record.itemsDeleted + record.itemsMoved }),
    ...(record.itemsFailed > 0 ? [t('report.failed', { count: record.itemsFailed })] : []),
  ]
    .map(bound)
    .concat(
      record.itemsRestored > 0
        ? t('operation.restore.result', { count: record.itemsRestored })
        : [],
      record.bytesReturned > 0
        ? t('report.returned', { size: format.size(record.bytesReturned) })
        : [],
    )
    .join(', ');
  const lines = useRecordLines()(record);
  const inWords = (line: RecordLine): ReportLine => ({
    ...line,
    total: bound(format.tally(line, rounding)),
  });
  const [reasons, sources] = [lines.reasons.map(inWords), lines.sources.map(inWords)];
  const asText = ({ title, total }: ReportLine): string => `${title}: ${total}`;

  const remark =
    record.itemsMoved > record.itemsRestored && record.bytesMoved > 0
      ? t('report.movedNotFreed')
      : null;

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
      reasons.map(asText),
      sources.length > 0 ? [t('report.sources'), ...sources.map(asText)] : [],
      nameLines(namedFiles),
    ].filter(each => each.length > 0);
    services
      .share(paragraphs.map(each => each.join('\n')).join('\n\n'))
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
    gist: gistOf(lines),
    reasons,
    sources,
    hasShareFailed,
    dismissShareFailure,
    share,
  };
}
