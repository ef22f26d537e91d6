import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../app/RootState';
import { indexDropped, selectIndex } from '../fileIndex/indexSlice';
import { isSameRevision } from '../fileIndex/rules/FileIndex';
import { EMPTY_KEEP_LIST } from '../keepList/rules/KeepList';
import { selectedAmong, NO_SELECTION, type Selection } from '../selection/rules/Selection';
import { selectionReducer } from '../selection/selectionReducer';
import { DEFAULT_SETTINGS, selectSettings } from '../settings/settingsSlice';
import { atOnce } from '../work/rules/Work';
import { byCategory, needsComparison } from './rules/categories';
import type { Choices } from './rules/Choices';
import { hasThresholds } from './rules/Criteria';
import { withOffer } from './rules/offer';
import { NOTHING_READ, type Readings } from './rules/Readings';
import type { ScanResults } from './rules/ScanResults';
import { sectionOf, type Sections } from './rules/Section';
import type { Suggestion } from './rules/suggestions/Suggestion';
import { ticksThatStand } from './rules/ticksThatStand';

export interface CleanState {
  results: ScanResults | null;
  readings: Readings;
  choices: Choices;
  /** Those of the results. Where a scan has yet to replace them, the rows that are ticked. */
  sections: Sections;
  /** Those of the results. While a scan runs, the earlier ones if anything is ticked. */
  suggestions: readonly Suggestion[];
  selection: Selection;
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
export const offerMade = createAction<ScanResults>('clean/offerMade');

/** They go by id, so they end with their index. */
const NO_CHOICES_BY_ID = {
  chosenIds: new Set<number>(),
  bestIds: new Set<number>(),
  similar: null,
};

const initialState: CleanState = {
  results: null,
  readings: NOTHING_READ,
  choices: {
    rule: DEFAULT_SETTINGS.keep,
    keepList: EMPTY_KEEP_LIST,
    ages: {},
    settledKeys: new Set(),
    ...NO_CHOICES_BY_ID,
  },
  sections: byCategory(() => []),
  suggestions: [],
  selection: NO_SELECTION,
  followsIndex: false,
};

function onlyTicked({ sections, selection }: CleanState): Sections {
  return byCategory(category =>
    (selection === NO_SELECTION ? [] : sections[category]).flatMap(({ id, items, keptCopy }) =>
      sectionOf(id, selectedAmong(selection, items), keptCopy),
    ),
  );
}

/** The offer is worked out anew if it was made under other choices. */
function withResults(state: CleanState, given: ScanResults | null): CleanState {
  if (!given) return state;
  const { choices, sections: before } = state;
  const results = given.choices === choices ? given : atOnce(withOffer(given, choices));
  // The ticked rows of the categories that are still to come stay, out of sight, so that their ticks can.
  const sections = byCategory(
    category =>
      (results.status === 'comparing' && needsComparison(category) ? before : results.sections)[
        category
      ],
  );
  const { suggestions } = results.status === 'comparing' ? state : results;
  return {
    ...state,
    results,
    sections,
    suggestions,
    selection: ticksThatStand(state.selection, before, { sections, suggestions }),
  };
}

/** A plain reducer: `createSlice` would draft and freeze up to a million rows. */
export function cleanReducer(state = initialState, action: UnknownAction): CleanState {
  const { choices, followsIndex } = state;
  if (rowsFound.match(action)) {
    const { results, readings } = action.payload;
    return withResults({ ...state, readings, followsIndex: true }, results);
  }
  if (choicesChanged.match(action))
    return withResults({ ...state, choices: { ...choices, ...action.payload } }, state.results);
  if (offerMade.match(action))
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
  const selection = selectionReducer('clean', state.selection, action);
  return selection === state.selection ? state : { ...state, selection };
}

export function selectIsScanBehind(state: RootState): boolean {
  const [index, { results, followsIndex }] = [selectIndex(state), state.clean];
  if (!followsIndex || !index) return false;
  return (
    !results ||
    !isSameRevision(results.classified.index, index) ||
    !hasThresholds(results.classified.criteria, selectSettings(state))
  );
}
