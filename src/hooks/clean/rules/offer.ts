import { filtered, type Work } from '../../work/rules/Work';
import { isSafe } from './bulkRules';
import { byCategory, CATEGORIES, type Category } from './categories';
import { duplicateGroup, type Choices } from './duplicates/duplicateGroup';
import type { Found, ScanResults } from './ScanResults';
import { sectionOf, type Section } from './Section';

function* withoutKeepList(section: Section, { keepList }: Choices): Work<Section[]> {
  if (keepList.entries.length === 0) return [section];
  const rows = yield* filtered(section.items, row => !keepList.has(row));
  return rows.length === section.items.length ? [section] : sectionOf(section.id, rows);
}

/** What was found, less what is on the Keep list, and with each group's kept copy chosen. */
export function* withOffer(found: Found, choices: Choices): Work<ScanResults> {
  const facts = { ...choices, ...found.surroundings };
  const sections = byCategory((): Section[] => []);
  for (const category of CATEGORIES) {
    for (const section of found.assigned.sections[category])
      sections[category].push(...(yield* withoutKeepList(section, choices)));
    for (const group of found.assigned.groups[category]) {
      sections[category].push(...duplicateGroup(group, facts));
      yield;
    }
  }
  return { ...found, choices, sections };
}

/** Whether keeping Originals would leave a safe copy in any of these categories. */
export function hasSafeCopyWithOriginals(
  { assigned, choices, surroundings }: ScanResults,
  categories: readonly Category[],
): boolean {
  const facts = { ...choices, ...surroundings, rule: 'originals' as const };
  return categories.some(category =>
    assigned.groups[category].some(group => duplicateGroup(group, facts)[0]?.items.some(isSafe)),
  );
}
