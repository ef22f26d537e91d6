import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { UNCHECKED_REASONS } from './rules/Finding';
import { ZIP_QUERY } from './rules/judge';
import type { ReviewResults } from './runReview';

/** One line for each reason for which files were not checked. */
export function uncheckedLines(t: TFunction, unchecked: ReviewResults['unchecked']): string[] {
  const limits = { entries: ZIP_QUERY.maxEntries, megabytes: ZIP_QUERY.maxDirectoryBytes / 1e6 };
  return UNCHECKED_REASONS.filter(reason => unchecked[reason] > 0).map(
    reason =>
      `${t('common.files', { count: unchecked[reason] })}: ${t(`safety.unchecked.${reason}`, limits)}`,
  );
}

export function useUncheckedLines({ unchecked }: ReviewResults): string[] {
  return uncheckedLines(useTranslation().t, unchecked);
}
