import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { filesGone, filesRestored, indexDropped, readerChanged } from '../fileIndex/indexSlice';
import { entriesRemoved, keepListChanged } from '../kept/keptSlice';
import { KeepList, NOTHING_KEPT } from '../kept/rules/KeepList';
import { isSelected, NO_SELECTION, type Selection } from '../selection/rules/Selection';
import { selectionReducer } from '../selection/selectionReducer';
import type { KeepRule } from '../settings/settingRules';
import { regrouped, ticksThatStand, withKeepList, withoutFiles } from './rules/amendResults';
import { byCategory, rowsOf, sectionOf } from './rules/Findings';
import { needsComparison, type JunkItem } from './rules/JunkItem';
import type { ScanResults } from './rules/ScanResults';

export type ScanState =
  | { phase: 'idle' | 'noAccess' }
  /** `compared` runs from 0 to 1, once files are being compared. */
  | { phase: 'scanning'; compared: number | null; isCancelling: boolean }
  | { phase: 'failed'; cause: string };

export interface JunkState {
  scan: ScanState;
  /** Of the last scan. Its ticked rows stay through the next one, which takes their ticks over. */
  results: ScanResults | null;
  selection: Selection;
  keepList: KeepList;
  /** Files were restored, or taken off the Keep list, after the results were found. */
  isBehind: boolean;
}

export const accessRefused = createAction('junk/accessRefused');
export const scanStarted = createAction('junk/scanStarted');
export const comparisonAdvanced = createAction<number>('junk/comparisonAdvanced');
export const cancelRequested = createAction('junk/cancelRequested');
export const scanCalledOff = createAction('junk/scanCalledOff');
export const quickResultsFound = createAction<ScanResults>('junk/quickResultsFound');
export const scanEnded = createAction<ScanResults>('junk/scanEnded');
export const scanFailed = createAction<string>('junk/scanFailed');
export const keptCopyChosen = createAction<JunkItem>('junk/keptCopyChosen');
export const choiceTakenBack = createAction<JunkItem>('junk/choiceTakenBack');
export const keepRuleApplied = createAction<KeepRule>('junk/keepRuleApplied');

function scanReducer(scan: ScanState, action: UnknownAction): ScanState {
  if (scanStarted.match(action)) return { phase: 'scanning', compared: null, isCancelling: false };
  if (accessRefused.match(action)) return { phase: 'noAccess' };
  if (scanEnded.match(action) || scanCalledOff.match(action)) return { phase: 'idle' };
  if ((scanFailed.match(action) || indexDropped.match(action)) && action.payload !== null) {
    return { phase: 'failed', cause: action.payload };
  }
  if (scan.phase !== 'scanning') return scan;
  if (comparisonAdvanced.match(action)) return { ...scan, compared: action.payload };
  return cancelRequested.match(action) ? { ...scan, isCancelling: true } : scan;
}

function resultsReducer(
  { results, keepList }: JunkState,
  action: UnknownAction,
): ScanResults | null {
  if (scanEnded.match(action)) return withKeepList(action.payload, keepList);
  if (quickResultsFound.match(action)) {
    // The other categories stay as they were, out of sight, so that their ticks are there when the scan ends.
    const quick = withKeepList(action.payload, keepList);
    const findings = byCategory(
      category => ((needsComparison(category) && results) || quick).findings[category],
    );
    return { ...quick, findings };
  }
  if (!results || indexDropped.match(action)) return null;
  if (keepListChanged.match(action)) return withKeepList(results, action.payload);
  if (filesGone.match(action))
    return { ...results, findings: withoutFiles(results, action.payload.ids) };
  if (keptCopyChosen.match(action) || choiceTakenBack.match(action)) {
    const { id, keptId, category } = action.payload;
    const group = results.findings[category].find(({ kept }) => kept?.id === (keptId ?? id));
    const chosenIds = new Set(results.copyFacts.chosenIds);
    (group ? rowsOf(group) : []).forEach(copy => chosenIds.delete(copy.id));
    if (keptCopyChosen.match(action)) chosenIds.add(id);
    return regrouped(results, { chosenIds }, each => each === group);
  }
  return keepRuleApplied.match(action)
    ? regrouped(results, { rule: action.payload }, () => true)
    : results;
}

/** All that a new scan needs of the last. Two scans' rows of a million files would not fit in memory. */
function onlyTicked({ results, selection }: JunkState): ScanResults | null {
  if (!results) return null;
  const findings = byCategory(category =>
    (selection === NO_SELECTION ? [] : results.findings[category]).flatMap(({ id, items, kept }) =>
      sectionOf(
        id,
        items.filter(item => isSelected(selection, item)),
        kept,
      ),
    ),
  );
  return { ...results, findings };
}

const initialState: JunkState = {
  scan: { phase: 'idle' },
  results: null,
  selection: NO_SELECTION,
  keepList: NOTHING_KEPT,
  isBehind: false,
};

/** A plain reducer: `createSlice` would draft and freeze up to a million rows. */
export function junkReducer(state = initialState, action: UnknownAction): JunkState {
  const scan = scanReducer(state.scan, action);
  const isScanUnderWay = readerChanged.match(action) && action.payload === 'scan';
  const results = isScanUnderWay ? onlyTicked(state) : resultsReducer(state, action);
  let selection = selectionReducer('clean', state.selection, action);
  if (results && state.results && results !== state.results) {
    selection = ticksThatStand(selection, state.results.findings, results.findings);
  }
  const keepList = keepListChanged.match(action) ? action.payload : state.keepList;
  const fallsBehind = filesRestored.match(action) || entriesRemoved.match(action);
  const isBehind =
    results !== null && !scanStarted.match(action) && (state.isBehind || fallsBehind);
  const next = { scan, results, selection, keepList, isBehind };
  return shallowEqual(next, state) ? state : next;
}
