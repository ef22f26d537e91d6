import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { CATEGORY_TABLE, type Category } from '../scan/rules/categories';
import type { Reason } from '../scan/rules/CleanRow';
import { SUGGESTIONS, type SuggestionId } from '../suggestions/rules/suggestionTable';
import { required } from '../fileIndex/rules/FileIndex';
import { sumOf, type Tally } from '../fileIndex/rules/Tally';
import type { CleanupRecord, Totals } from '../history/rules/CleanupRecord';
import { OTHER } from '../history/rules/sourceKey';
import { firstTwo } from '../language/rules/firstTwo';
import { useTranslate } from '../language/useTranslate';

type Look = ((typeof CATEGORY_TABLE)[Category] | (typeof SUGGESTIONS)[SuggestionId])['look'];

export interface RecordLine extends Tally {
  /** For a kind of file, that kind. */
  key: string;
  title: string;
  look: Look | null;
}

/** A reason goes by the name under which Clean offered its files. */
const OFFERED_AS: Record<Exclude<Reason, 'keptCopy'> | 'binned', Category | SuggestionId> = {
  partialDownload: 'tempDownload',
  emptyDownload: 'tempDownload',
  appInstalled: 'oldInstaller',
  oldInstaller: 'oldInstaller',
  spareCopy: 'extraCopies',
  large: 'largeOrOld',
  old: 'largeOrOld',
  largeAndOld: 'largeOrOld',
  thumbnailCache: 'leftover',
  viewedStatus: 'leftover',
  appCache: 'leftover',
  log: 'leftover',
  unfinishedCopy: 'leftover',
  oldChatBackup: 'oldChatBackups',
  inSystemBin: 'systemBin',
  retake: 'retakes',
  smallerCopy: 'smallerCopies',
  darkShot: 'darkShots',
  unpacked: 'unpackedArchives',
  binned: 'ownBin',
};

// Saved data can hold any key.
const offeredAs = new Map<string, string>(Object.entries(OFFERED_AS));
const categories = new Map<string, { look: Look }>(Object.entries(CATEGORY_TABLE));
const suggestions = new Map<string, { look: Look }>(Object.entries(SUGGESTIONS));

function linesOf(
  totals: Totals,
  nameOf: (key: string) => Omit<RecordLine, keyof Tally>,
): RecordLine[] {
  const lines = Object.entries(totals).map(([key, total]) => ({ ...nameOf(key), ...total }));
  const joined = Object.values(groupBy(lines, 'title')).map(same => ({
    ...required(same[0]),
    ...sumOf(same),
  }));
  return sortBy(joined, line => -line.bytes);
}

/** The result gives what went in a cleanup, and where from, largest first. */
export function useRecordLines(): (
  record: CleanupRecord,
) => Record<'reasons' | 'sources', RecordLine[]> {
  const t = useTranslate();
  function reasonNamed(reason: string): Omit<RecordLine, keyof Tally> {
    const key = offeredAs.get(reason) ?? reason;
    const table = suggestions.has(key) ? 'suggestion' : 'category';
    const title = t(`${table}.${key}.title`, { defaultValue: t('category.other.title') });
    return {
      key,
      title: key === 'ownBin' ? t('report.fromBin') : title,
      look: (suggestions.get(key) ?? categories.get(key))?.look ?? null,
    };
  }
  function sourceNamed(key: string): Omit<RecordLine, keyof Tally> {
    const [type, ...words] = key.split(' ');
    const app = words.join(' ') || t('source.anyChat');
    const title = t([`source.${type}`, `source.chat.${type}`], {
      app,
      defaultValue: t('source.elsewhere'),
    });
    return { key, title, look: null };
  }
  return ({ byReason, bySource, byCategory }) => ({
    reasons: linesOf({ ...byCategory, ...byReason }, reasonNamed),
    sources: Object.keys(bySource).every(key => key === OTHER)
      ? []
      : linesOf(bySource, sourceNamed),
  });
}

/** "Extra copies, Retakes · Camera" */
export function gistOf({ reasons, sources }: Record<'reasons' | 'sources', RecordLine[]>): string {
  const named = sources.filter(({ key }) => key !== OTHER);
  return [reasons, named]
    .filter(lines => lines.length > 0)
    .map(lines => firstTwo(lines, line => line.title))
    .join(' · ');
}
