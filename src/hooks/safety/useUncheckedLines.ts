import type { TFunction } from 'i18next';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useTranslate } from '../language/useTranslate';
import { UNCHECKED_REASONS } from './rules/Finding';
import { ZIP_QUERY } from './rules/judge';
import type { ReviewResults } from './runReview';

export interface UncheckedLine {
  text: string;
  files: readonly IndexedFile[];
}

/** One line for each reason for which files were not checked. */
export function uncheckedLines(
  t: TFunction,
  unchecked: ReviewResults['unchecked'],
): UncheckedLine[] {
  const limits = { entries: ZIP_QUERY.maxEntries, megabytes: ZIP_QUERY.maxDirectoryBytes / 1e6 };
  return UNCHECKED_REASONS.filter(reason => unchecked[reason].length > 0).map(reason => ({
    text: `${t('common.files', { count: unchecked[reason].length })}: ${t(`safety.unchecked.${reason}`, limits)}`,
    files: unchecked[reason],
  }));
}

export function useUncheckedLines({ unchecked }: ReviewResults): UncheckedLine[] {
  return uncheckedLines(useTranslate(), unchecked);
}
