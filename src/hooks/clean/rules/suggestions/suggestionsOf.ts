import { idsOfGroup } from '../../../similar/rules/SimilarPhotos';
import { eachOf, type Work } from '../../../work/rules/Work';
import type { Choices } from '../Choices';
import type { Found } from '../ScanResults';
import type { Sections } from '../Section';
import { suggestPlaces } from './fromPlaces';
import { suggestRows } from './fromRows';
import type { Suggestion } from './Suggestion';
import { SuggestionSet } from './SuggestionSet';

/** A file is in the first that fits. None holds a favourite, or a file that another one needs as its evidence. */
export function* suggestionsOf(
  found: Found,
  choices: Choices,
  sections: Sections,
): Work<Suggestion[]> {
  const { index } = found.classified;
  const set = new SuggestionSet(index.byId.length);
  index.favouriteIds.forEach(set.leaveOut);
  yield* suggestRows(set, sections, found.surroundings);
  // A similar photo that no suggestion has by now is settled, or needed by another file.
  yield* eachOf(choices.similar?.groups ?? [], group => idsOfGroup(group).forEach(set.leaveOut));
  yield* suggestPlaces(set, found.classified, choices);
  return set.all(choices.ages);
}
