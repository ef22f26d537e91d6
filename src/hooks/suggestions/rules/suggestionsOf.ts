import type { Decisions } from '../../decisions/rules/Decisions';
import { isBinned } from '../../fileIndex/rules/binPlace';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Source } from '../../fileIndex/rules/Source';
import { tallyOf } from '../../fileIndex/rules/Tally';
import { evidenceIdsOf, evidenceKindOf } from '../../operations/rules/evidence';
import { isTakenInBulk } from '../../scan/rules/bulkRules';
import { COPY_CATEGORIES } from '../../scan/rules/categories';
import { isCleanRow } from '../../scan/rules/CleanRow';
import type { Found } from '../../scan/rules/Found';
import type { Sections } from '../../scan/rules/Section';
import type { PhotoChoices } from '../../similar/rules/photoSections';
import { idsOfGroup } from '../../similar/rules/SimilarPhotos';
import { eachOf, filtered, type Work } from '../../work/rules/Work';
import { cardCopiesOf } from './cardCopiesOf';
import type { Draft, FinderFacts } from './Finder';
import { withParts, type Suggestion } from './Suggestion';
import { inTierOrder, rowOfSuggestion, SUGGESTION_IDS, type SuggestionId } from './suggestionTable';

export interface SuggestionChoices extends PhotoChoices {
  /** Kept copies that were chosen by hand. */
  chosenIds: ReadonlySet<number>;
  /** By a suggestion's key: the age in days that its chips have set. */
  ages: Readonly<Record<string, number>>;
}

const [FREE, STAYS, SUGGESTED] = [0, 1, 2];

const keyOf = (id: SuggestionId, subject: string | null = null): string =>
  subject === null ? id : `${id} ${subject.toLowerCase()}`;

/** By id: 1 for the files that rely on another, or that another relies on. */
function* linkedFiles(
  { assigned, classified }: Found,
  { similar }: PhotoChoices,
): Work<Uint8Array> {
  const isLinked = new Uint8Array(classified.index.byId.length);
  const link = (id: number): unknown => (isLinked[id] = 1);
  for (const category of COPY_CATEGORIES)
    yield* eachOf(assigned.groups[category], ({ copies }) => copies.forEach(({ id }) => link(id)));
  yield* eachOf(similar?.groups ?? [], group => idsOfGroup(group).forEach(link));
  for (const { items } of [...assigned.sections.unpackedArchive, ...assigned.sections.leftover])
    yield* eachOf(items, ({ id, evidence }) => evidence && [id, ...evidence.ids].forEach(link));
  return isLinked;
}

function* bySource(files: readonly IndexedFile[]): Work<Map<Source, IndexedFile[]>> {
  const groups = new Map<Source, IndexedFile[]>();
  yield* eachOf(files, file => {
    const group = groups.get(file.folder.source);
    if (group) group.push(file);
    else groups.set(file.folder.source, [file]);
  });
  return groups;
}

/** An identical copy of what the owner kept can go while that stays. What they kept and then binned is in the bin like any other file. */
const wasKept = (file: IndexedFile, decisions: Decisions): boolean =>
  isCleanRow(file) && file.isOnCard
    ? decisions.isKept(file)
    : decisions.isKeptOrTwin(file) && !isBinned(file);

/**
 * The one place that keeps the cards' promises, whatever their finders propose. A file is in one card at most, and has the
 * evidence that its card names. No card holds another file's evidence, an original, a favourite, or what the owner kept.
 */
export function* suggestionsOf(
  found: Found,
  choices: SuggestionChoices,
  sections: Sections,
): Work<Suggestion[]> {
  const { index, criteria } = found.classified;
  const { keepList, decisions, ages } = choices;
  const states = new Uint8Array(index.byId.length);
  index.favouriteIds.forEach(id => (states[id] = STAYS));

  function claim(file: IndexedFile, id: SuggestionId): boolean {
    if (states[file.id] !== FREE || wasKept(file, decisions)) return false;
    if (keepList.has(file) && !isBinned(file)) return false;
    const { mustStay } = rowOfSuggestion(id);
    if (isCleanRow(file)) {
      const evidenceIds = evidenceIdsOf(file);
      if (!isTakenInBulk(file) || (mustStay && evidenceKindOf(file) !== mustStay)) return false;
      if (evidenceIds.some(each => states[each] === SUGGESTED)) return false;
      evidenceIds.forEach(each => (states[each] = STAYS));
    } else if (mustStay) return false;
    states[file.id] = SUGGESTED;
    return true;
  }

  function* settled(id: SuggestionId, draft: Draft): Work<Suggestion> {
    const { subject = null, partKey, ageDays = null, standsApart = false, keptIn = null } = draft;
    const files = yield* filtered(draft.files ?? [], file => claim(file, id));
    const suggestion: Suggestion = {
      id,
      key: partKey === undefined ? keyOf(id, subject) : `${id} ${partKey}`,
      subject,
      isPart: partKey !== undefined,
      files,
      bytes: tallyOf(files).bytes,
      ageDays,
      parts: [],
      standsApart,
      keptIn,
    };
    const parts: Suggestion[] = [];
    for (const part of draft.parts ?? []) {
      parts.push(yield* settled(id, part));
      yield;
    }
    return draft.parts ? withParts(suggestion, parts) : suggestion;
  }

  const isLinked = yield* linkedFiles(found, choices);
  const facts: Omit<FinderFacts, 'ageDaysOf'> = {
    found,
    sections,
    copies: yield* cardCopiesOf(
      found,
      choices.chosenIds,
      copy => states[copy.id] === FREE && !keepList.has(copy) && !decisions.isKept(copy),
    ),
    standsAlone: file => isLinked[file.id] === 0,
    filesBySource: yield* bySource(index.present.files),
  };
  const suggestions: Suggestion[] = [];
  for (const id of SUGGESTION_IDS) {
    const ageDaysOf: FinderFacts['ageDaysOf'] = subject =>
      ages[keyOf(id, subject)] ?? criteria.thresholds.oldFileDays;
    const { find } = rowOfSuggestion(id);
    for (const draft of find ? yield* find({ ...facts, ageDaysOf }) : [])
      suggestions.push(yield* settled(id, draft));
  }
  // One whose chips were used stays even when it is empty, so that they can be used again.
  return inTierOrder(
    suggestions.filter(({ files, parts, key }) => files.length + parts.length > 0 || key in ages),
  );
}
