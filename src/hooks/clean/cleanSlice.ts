import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { NO_DECISIONS } from '../decisions/rules/Decisions';
import { indexDropped } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { EMPTY_KEEP_LIST } from '../keepList/rules/KeepList';
import { byCategory, needsComparison } from '../scan/rules/categories';
import { NOTHING_READ, type Readings } from '../scan/rules/Readings';
import { rowsOf, sectionOf, type Section, type Sections } from '../scan/rules/Section';
import {
  isSelected,
  NO_SELECTION,
  selectedAmong,
  withTicks,
  type Selection,
} from '../selection/rules/Selection';
import { selectionReducer, ticksSet } from '../selection/selectionReducer';
import type { KeepRule } from '../settings/settingRules';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import { ageChosen } from '../suggestions/ageChosen';
import { withKey, type Suggestion } from '../suggestions/rules/Suggestion';
import { atOnce } from '../work/rules/Work';
import type { Choices } from './rules/Choices';
import { resultsOf, withKeptCopies } from './rules/resultsOf';
import type { ScanResults } from './rules/ScanResults';
import { groupsOf, stillTicked, withOriginals, withoutGroups } from './rules/tickedGroups';
import { ticksThatStand } from './rules/ticksThatStand';

export interface CleanState {
  results: ScanResults | null;
  readings: Readings;
  choices: Choices;
  /** Those of the results. Where a scan has yet to replace them, the rows that are ticked. */
  sections: Sections;
  /** Those of the results, less the groups of `handKeptIds`. While a scan runs, the earlier ones if anything is ticked. */
  suggestions: readonly Suggestion[];
  selection: Selection;
  /** The kept copies of the duplicate groups in which the owner has ticked by hand. */
  handKeptIds: ReadonlySet<number>;
  /** From the first scan on, the results follow the index, also into a new one. */
  followsIndex: boolean;
}

export const rowsFound = createAction<{ results: ScanResults; readings: Readings }>(
  'clean/rowsFound',
);
/** All rows are about to be made anew. Two sets of them for a million files would not fit in memory. */
export const rowsReleased = createAction('clean/rowsReleased');
export const choicesChanged = createAction<Partial<Choices>>('clean/choicesChanged');
/** A change of choices whose offer was worked out beforehand, in slices. */
export const resultsRemade = createAction<ScanResults>('clean/resultsRemade');
/** It decides anew in every group whose kept copy was not chosen by hand. */
export const keepRuleChanged = createAction<KeepRule>('clean/keepRuleChanged');
/** With null, the keep rule decides again. */
export const keptCopyChosen = createAction<{ group: Section; copy: IndexedFile | null }>(
  'clean/keptCopyChosen',
);

const NO_IDS: ReadonlySet<number> = new Set();

/** They go by id, so they end with their index. */
const NO_CHOICES_BY_ID = { chosenIds: NO_IDS, cardKeptIds: NO_IDS, similar: null };

const initialState: CleanState = {
  results: null,
  readings: NOTHING_READ,
  choices: {
    rule: DEFAULT_SETTINGS.keep,
    keepList: EMPTY_KEEP_LIST,
    decisions: NO_DECISIONS,
    ages: {},
    ...NO_CHOICES_BY_ID,
  },
  sections: byCategory(() => []),
  suggestions: [],
  selection: NO_SELECTION,
  handKeptIds: NO_IDS,
  followsIndex: false,
};

function onlyTicked({ sections, selection }: CleanState): Sections {
  return byCategory(category =>
    (selection === NO_SELECTION ? [] : sections[category]).flatMap(({ id, items, keptCopy }) =>
      sectionOf(id, selectedAmong(selection, items), keptCopy),
    ),
  );
}

/** Those of the groups that have a tick are out of the cards. */
function withHandTicks(state: CleanState, keptIds: ReadonlySet<number>): CleanState {
  const { results, sections, selection } = state;
  const handKeptIds = stillTicked(keptIds, sections, selection);
  if (!results || results.status === 'comparing') return { ...state, handKeptIds };
  const suggestions = withoutGroups(results.suggestions, handKeptIds, sections);
  return { ...state, handKeptIds, suggestions };
}

/** The offer is worked out anew if it was made under other choices. The groups of `steadyIds` then keep their kept copies. */
function withResults(
  state: CleanState,
  given: ScanResults | null,
  steadyIds = state.handKeptIds,
): CleanState {
  if (!given) return state;
  const { choices, sections: before } = state;
  const results = given.choices === choices ? given : atOnce(resultsOf(given, choices, steadyIds));
  // The ticked rows of the categories that are still to come stay, out of sight, so that their ticks can.
  const sections = byCategory(
    category =>
      (results.status === 'comparing' && needsComparison(category) ? before : results.sections)[
        category
      ],
  );
  const { suggestions } = results.status === 'comparing' ? state : results;
  const selection = ticksThatStand(state.selection, before, { sections, suggestions });
  return withHandTicks({ ...state, results, sections, selection }, state.handKeptIds);
}

const withChoices = (
  state: CleanState,
  change: Partial<Choices>,
  steadyIds?: ReadonlySet<number>,
): CleanState =>
  withResults({ ...state, choices: { ...state.choices, ...change } }, state.results, steadyIds);

/** Makes the groups that a card relies on keep their originals, as they must before these of its files can go. */
export function withOriginalsKept(state: CleanState, originalIds: ReadonlySet<number>): CleanState {
  const { results, handKeptIds } = state;
  if (!results) return state;
  const cardKeptIds = withOriginals(state.choices.cardKeptIds, originalIds, results);
  if (cardKeptIds === state.choices.cardKeptIds) return state;
  const choices = { ...state.choices, cardKeptIds };
  return withResults({ ...state, choices }, atOnce(withKeptCopies(results, choices, handKeptIds)));
}

function withTicked(state: CleanState, files: readonly IndexedFile[]): CleanState {
  const { onCard, byHand } = groupsOf(files);
  const before = withOriginalsKept(state, onCard);
  const after = { ...before, selection: withTicks(before.selection, files, true) };
  return [...byHand].every(id => after.handKeptIds.has(id))
    ? after
    : withHandTicks(after, new Set([...after.handKeptIds, ...byHand]));
}

function withSelection(state: CleanState, selection: Selection): CleanState {
  if (selection === state.selection) return state;
  const after = { ...state, selection };
  const handKeptIds = stillTicked(state.handKeptIds, state.sections, selection);
  return handKeptIds === state.handKeptIds ? after : withHandTicks(after, handKeptIds);
}

function withKeptCopy(state: CleanState, group: Section, copy: IndexedFile | null): CleanState {
  const memberIds = new Set(rowsOf(group).map(row => row.id));
  const without = (ids: ReadonlySet<number>): Set<number> =>
    new Set([...ids].filter(id => !memberIds.has(id)));
  const chosenIds = without(state.choices.chosenIds);
  if (copy) chosenIds.add(copy.id);
  const cardKeptIds = without(state.choices.cardKeptIds);
  return withChoices(state, { chosenIds, cardKeptIds }, without(state.handKeptIds));
}

/** The files that the card leaves out from then on lose their ticks. */
function withAge(state: CleanState, key: string, days: number): CleanState {
  const after = withChoices(state, { ages: { ...state.choices.ages, [key]: days } });
  const staying = withTicks(NO_SELECTION, withKey(after.suggestions, key)?.files ?? [], true);
  const left = withKey(state.suggestions, key)?.files.filter(file => !isSelected(staying, file));
  return { ...after, selection: withTicks(after.selection, left ?? [], false) };
}

/** A plain reducer: `createSlice` would draft and freeze up to a million rows. */
export function cleanReducer(state = initialState, action: UnknownAction): CleanState {
  const { choices, followsIndex } = state;
  if (rowsFound.match(action)) {
    const { results, readings } = action.payload;
    return withResults({ ...state, readings, followsIndex: true }, results);
  }
  if (choicesChanged.match(action)) return withChoices(state, action.payload);
  if (keepRuleChanged.match(action))
    return withChoices(state, { rule: action.payload, cardKeptIds: NO_IDS }, NO_IDS);
  if (keptCopyChosen.match(action))
    return withKeptCopy(state, action.payload.group, action.payload.copy);
  if (ageChosen.match(action)) return withAge(state, action.payload.key, action.payload.days);
  if (resultsRemade.match(action))
    return withResults({ ...state, choices: action.payload.choices }, action.payload);
  if (rowsReleased.match(action))
    return {
      ...state,
      results: null,
      sections: onlyTicked(state),
      suggestions: state.selection === NO_SELECTION ? [] : state.suggestions,
    };
  if (indexDropped.match(action))
    return { ...initialState, choices: { ...choices, ...NO_CHOICES_BY_ID }, followsIndex };
  if (ticksSet.match(action) && action.payload.tab === 'clean' && action.payload.isTicked)
    return withTicked(state, action.payload.files);
  return withSelection(state, selectionReducer('clean', state.selection, action));
}
