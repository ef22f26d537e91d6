import { CAUTION } from '../../operations/rules/cautions';
import { idsOfGroup } from '../../similar/rules/SimilarPhotos';
import { eachOf, filtered, mapped, type Work } from '../../work/rules/Work';
import {
  byCategory,
  CATEGORIES,
  COPY_CATEGORIES,
  type Category,
} from '../../scan/rules/categories';
import type { Choices } from './Choices';
import type { CleanRow } from '../../scan/rules/CleanRow';
import { duplicateGroup } from '../../scan/rules/duplicates/duplicateGroup';
import { photoSections } from '../../similar/rules/photoSections';
import type { Found } from '../../scan/rules/Found';
import type { ScanResults } from './ScanResults';
import { sectionOf, type Section } from '../../scan/rules/Section';
import { suggestionsOf } from '../../suggestions/rules/suggestionsOf';

function* withOnly(section: Section, test: (row: CleanRow) => boolean): Work<Section[]> {
  const rows = yield* filtered(section.items, test);
  return rows.length === section.items.length ? [section] : sectionOf(section.id, rows);
}

function* withFavourites(section: Section, ids: ReadonlySet<number>): Work<Section> {
  if (ids.size === 0 || (yield* filtered(section.items, row => ids.has(row.id))).length === 0)
    return section;
  const items = yield* mapped(section.items, row =>
    ids.has(row.id) ? { ...row, cautions: row.cautions | CAUTION.favourite } : row,
  );
  return { ...section, items: items as [CleanRow, ...CleanRow[]] };
}

/** By id: 1 for the similar photos and dark shots, which no later category lists. */
function* photosTaken({ classified }: Found, { similar }: Choices): Work<Uint8Array> {
  const taken = new Uint8Array(similar ? classified.index.byId.length : 0);
  yield* eachOf(similar?.groups ?? [], group => idsOfGroup(group).forEach(id => (taken[id] = 1)));
  similar?.darkIds.forEach(id => (taken[id] = 1));
  return taken;
}

/** The duplicate groups of one category, each with its kept copy. */
function* copySections(
  category: Category,
  found: Found,
  choices: Choices,
  handKeptIds: ReadonlySet<number>,
): Work<Section[]> {
  const facts = { ...choices, ...found.surroundings, handKeptIds };
  const sections: Section[] = [];
  for (const group of found.assigned.groups[category]) {
    for (const section of duplicateGroup(group, facts))
      sections.push(yield* withFavourites(section, found.classified.index.favouriteIds));
    yield;
  }
  return sections;
}

/** What was found, less what is on the Keep list, with each group's kept copy and with the suggestions. */
export function* resultsOf(
  found: Found,
  choices: Choices,
  handKeptIds: ReadonlySet<number>,
): Work<ScanResults> {
  const { keepList } = choices;
  const sections = byCategory((): Section[] => []);
  let taken: Uint8Array = new Uint8Array();
  for (const category of CATEGORIES) {
    let offered: Section[] = [];
    const isAllFree = keepList.entries.length === 0 && taken.length === 0;
    for (const section of found.assigned.sections[category]) {
      if (isAllFree) offered.push(section);
      else offered.push(...(yield* withOnly(section, row => !taken[row.id] && !keepList.has(row))));
    }
    if (category === 'similarPhoto' && found.status !== 'comparing') {
      offered = yield* photoSections(found, choices);
      taken = yield* photosTaken(found, choices);
    }
    sections[category] = yield* copySections(category, found, choices, handKeptIds);
    for (const section of offered)
      sections[category].push(yield* withFavourites(section, found.classified.index.favouriteIds));
  }
  const suggestions =
    found.status === 'comparing' ? [] : yield* suggestionsOf(found, choices, sections);
  return { ...found, choices, sections, suggestions };
}

/** For choices that differ only in kept copies on which no suggestion depends. It is much quicker than `resultsOf`. */
export function* withKeptCopies(
  results: ScanResults,
  choices: Choices,
  handKeptIds: ReadonlySet<number>,
): Work<ScanResults> {
  const sections = { ...results.sections };
  for (const category of COPY_CATEGORIES)
    sections[category] = yield* copySections(category, results, choices, handKeptIds);
  return { ...results, choices, sections };
}
