import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { memo, type ReactElement } from 'react';
import { Heading, Note } from '../../../components/theme/Typography';
import {
  CATEGORY_TABLE,
  needsComparison,
  SHOWN_CATEGORIES,
  type Category,
} from '../../../hooks/scan/rules/categories';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { GroupCard } from './GroupCard';

interface Props {
  results: ScanResults;
  isCatchingUp: boolean;
  onOpen(category: Category): void;
}

/** "None found" is a claim, and only a scan that could see everything may make it. */
function emptyText(
  category: Category,
  { status, access, filesChecked, foundIn }: ScanResults,
  isCatchingUp: boolean,
): 'catchingUp' | 'unseen' | 'waiting' | 'stopped' | 'unread' | 'none' | 'noneSeen' | 'noneLeft' {
  const { inMedia } = CATEGORY_TABLE[category];
  if (isCatchingUp) return 'catchingUp';
  if (foundIn.includes(category)) return 'noneLeft';
  if (!access.allFiles && inMedia === 'none') return 'unseen';
  if (status === 'comparing') return needsComparison(category) ? 'waiting' : 'none';
  if (status !== 'done') return 'stopped';
  if (filesChecked === 0) return 'unread';
  const sawAllOfIt = access.allFiles || (inMedia === 'all' && access.media === 'granted');
  return sawAllOfIt ? 'none' : 'noneSeen';
}

/** Every row by its category. Empty categories share a line for each reason that they are empty. */
export const Groups = memo(function AllGroups({
  results,
  isCatchingUp,
  onOpen,
}: Props): ReactElement {
  const t = useTranslate();
  const [filled, empty] = partition(
    SHOWN_CATEGORIES.filter(category => category !== 'similarPhoto'),
    category => results.sections[category].length > 0,
  );
  const byText = groupBy(
    empty.filter(category => CATEGORY_TABLE[category].isAlwaysShown),
    category => t(`results.${emptyText(category, results, isCatchingUp)}`),
  );
  return (
    <>
      <Heading>{t('results.byGroup')}</Heading>
      {filled.map(category => (
        <GroupCard
          key={category}
          category={category}
          sections={results.sections[category]}
          onOpen={onOpen}
        />
      ))}
      {Object.entries(byText).map(([text, categories]) => (
        <Note key={text}>
          {t('results.emptyGroups', {
            groups: categories.map(category => t(`category.${category}.title`)).join(', '),
            text,
          })}
        </Note>
      ))}
    </>
  );
});
