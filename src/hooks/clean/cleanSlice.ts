import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../app/RootState';
import { indexDropped, selectIndex } from '../fileIndex/indexSlice';
import { isSameRevision } from '../fileIndex/rules/FileIndex';
import { EMPTY_KEEP_LIST } from '../keepList/rules/KeepList';
import { isSelected, NO_SELECTION, type Selection } from '../selection/rules/Selection';
import { selectionReducer } from '../selection/selectionReducer';
import { DEFAULT_SETTINGS, selectSettings } from '../settings/settingsSlice';
import { byCategory, needsComparison } from './rules/categories';
import { hasThresholds } from './rules/Criteria';
import type { Choices } from './rules/duplicates/duplicateGroup';
import { offeredSections } from './rules/offeredSections';
import { NOTHING_READ, type Readings } from './rules/Readings';
import type { Found, ScanResults } from './rules/ScanResults';
import { sectionOf, type Sections } from './rules/Section';
import { ticksThatStand } from './rules/ticksThatStand';

export interface CleanState {
  found: Found | null;
  readings: Readings;
  choices: Choices;
  /** What is on offer. While a scan has yet to replace them, the rows that are ticked. */
  sections: Sections;
  selection: Selection;
  /** From the first scan on, the results follow the index, also into a new one. */
  followsIndex: boolean;
}

export const rowsFound = createAction<{ found: Found; readings: Readings }>('clean/rowsFound');
/** All rows are about to be made anew. Two sets of them for a million files would not fit in memory. */
export const rowsReleased = createAction('clean/rowsReleased');
export const choicesChanged = createAction<Partial<Choices>>('clean/choicesChanged');

const initialState: CleanState = {
  found: null,
  readings: NOTHING_READ,
  choices: { rule: DEFAULT_SETTINGS.keep, chosenIds: new Set(), keepList: EMPTY_KEEP_LIST },
  sections: byCategory(() => []),
  selection: NO_SELECTION,
  followsIndex: false,
};

function onlyTicked({ sections, selection }: CleanState): Sections {
  return byCategory(category =>
    (selection === NO_SELECTION ? [] : sections[category]).flatMap(({ id, items, keptCopy }) =>
      sectionOf(
        id,
        items.filter(row => isSelected(selection, row)),
        keptCopy,
      ),
    ),
  );
}

/** Works the offer out anew from what was found, and from the choices. */
function withOffer(state: CleanState): CleanState {
  const { found, choices, sections: before } = state;
  if (!found) return state;
  const offered = offeredSections(found, choices);
  // The ticked rows of the categories that are still to come stay, out of sight, so that their ticks can.
  const sections = byCategory(
    category =>
      (found.status === 'comparing' && needsComparison(category) ? before : offered)[category],
  );
  return { ...state, sections, selection: ticksThatStand(state.selection, before, sections) };
}

/** A plain reducer: `createSlice` would draft and freeze up to a million rows. */
export function cleanReducer(state = initialState, action: UnknownAction): CleanState {
  const { choices, followsIndex } = state;
  if (rowsFound.match(action))
    return withOffer({ ...state, ...action.payload, followsIndex: true });
  if (choicesChanged.match(action))
    return withOffer({ ...state, choices: { ...choices, ...action.payload } });
  if (rowsReleased.match(action)) return { ...state, found: null, sections: onlyTicked(state) };
  if (indexDropped.match(action))
    return { ...initialState, choices: { ...choices, chosenIds: new Set() }, followsIndex };
  const selection = selectionReducer('clean', state.selection, action);
  return selection === state.selection ? state : { ...state, selection };
}

export const selectScanResults: (state: RootState) => ScanResults | null = createSelector(
  (state: RootState) => state.clean.found,
  (state: RootState) => state.clean.choices,
  (state: RootState) => state.clean.sections,
  (found, choices, sections) => found && { ...found, choices, sections },
);

export function selectIsScanBehind(state: RootState): boolean {
  const [index, { found, followsIndex }] = [selectIndex(state), state.clean];
  if (!followsIndex || !index) return false;
  return (
    !found ||
    !isSameRevision(found.classified.index, index) ||
    !hasThresholds(found.classified.criteria, selectSettings(state))
  );
}
