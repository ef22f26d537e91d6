import { isSafe } from './bulkRules';
import { byCategory, type Category } from './categories';
import { duplicateGroup, type Choices } from './duplicates/duplicateGroup';
import type { Found, ScanResults } from './ScanResults';
import { sectionOf, type Section, type Sections } from './Section';

function offeredIn(
  { assigned, surroundings }: Found,
  choices: Choices,
  category: Category,
): Section[] {
  const { keepList } = choices;
  const facts = { ...choices, ...surroundings };
  const withoutKeepList = (section: Section): Section[] =>
    keepList.entries.length > 0 && section.items.some(keepList.has)
      ? sectionOf(
          section.id,
          section.items.filter(row => !keepList.has(row)),
        )
      : [section];
  return [
    ...assigned.sections[category].flatMap(withoutKeepList),
    ...assigned.groups[category].flatMap(group => duplicateGroup(group, facts)),
  ];
}

/** What was found, less what is on the Keep list, and with each group's kept copy chosen. */
export const offeredSections = (found: Found, choices: Choices): Sections =>
  byCategory(category => offeredIn(found, choices, category));

/** Whether keeping Originals would leave a safe row in any of these categories. */
export const hasSafeRowWithOriginals = (
  results: ScanResults,
  categories: readonly Category[],
): boolean =>
  categories.some(category =>
    offeredIn(results, { ...results.choices, rule: 'originals' }, category).some(({ items }) =>
      items.some(isSafe),
    ),
  );
