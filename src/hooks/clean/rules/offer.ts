import { CAUTION } from '../../operations/rules/cautions';
import { idsOfGroup } from '../../similar/rules/SimilarPhotos';
import { eachOf, filtered, mapped, type Work } from '../../work/rules/Work';
import { byCategory, CATEGORIES } from './categories';
import type { Choices } from './Choices';
import type { CleanRow } from './CleanRow';
import { duplicateGroup } from './duplicates/duplicateGroup';
import { photoSections } from './photos/photoSections';
import type { Found, ScanResults } from './ScanResults';
import { sectionOf, type Section } from './Section';
import { suggestionsOf } from './suggestions/suggestionsOf';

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

/** What was found, less what is on the Keep list, and with each group's kept copy chosen. */
export function* withOffer(found: Found, choices: Choices): Work<ScanResults> {
  const facts = { ...choices, ...found.surroundings };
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
    for (const group of found.assigned.groups[category]) {
      offered.push(...duplicateGroup(group, facts));
      yield;
    }
    if (category === 'similarPhoto' && found.status !== 'comparing') {
      offered = yield* photoSections(found, choices, sections.duplicateImage);
      taken = yield* photosTaken(found, choices);
    }
    for (const section of offered)
      sections[category].push(yield* withFavourites(section, found.classified.index.favouriteIds));
  }
  const suggestions =
    found.status === 'comparing' ? [] : yield* suggestionsOf(found, choices, sections);
  return { ...found, choices, sections, suggestions };
}
