import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { filesGone, indexDropped, readerChanged } from '../fileIndex/indexSlice';
import { isSelected, NO_SELECTION, withTicks, type Selection } from '../selection/rules/Selection';
import { selectionReducer } from '../selection/selectionReducer';
import type { KeepRule } from '../settings/settingRules';
import { duplicateGroup, type CopyFacts } from './rules/duplicateGroups';
import {
  allSections,
  byCategory,
  itemsWhere,
  rowsOf,
  sectionOf,
  type Findings,
  type Section,
} from './rules/Findings';
import { needsComparison, type JunkItem } from './rules/JunkItem';
import type { ScanResults } from './runScan';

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

/** The sections that are left keep their places. A group without its kept copy is formed again. */
function withoutFiles({ findings, copyFacts }: ScanResults, ids: ReadonlySet<number>): Findings {
  function without(section: Section): Section[] {
    const left = section.items.filter(item => !ids.has(item.id));
    if (section.kept && ids.has(section.kept.id))
      return duplicateGroup(section.id, left, copyFacts);
    return left.length === section.items.length
      ? [section]
      : sectionOf(section.id, left, section.kept);
  }
  return byCategory(category => findings[category].flatMap(without));
}

/** Not sorted again, so that a group stays under the finger that changed it. */
function regrouped(
  results: ScanResults,
  change: Partial<CopyFacts>,
  applies: (group: Section) => boolean,
): ScanResults {
  const copyFacts = { ...results.copyFacts, ...change };
  const findings = byCategory(category =>
    results.findings[category].flatMap(section =>
      section.kept && applies(section)
        ? duplicateGroup(section.id, rowsOf(section), copyFacts)
        : [section],
    ),
  );
  return { ...results, copyFacts, findings };
}

function resultsReducer(results: ScanResults | null, action: UnknownAction): ScanResults | null {
  if (scanEnded.match(action)) return action.payload;
  if (quickResultsFound.match(action)) {
    // The other categories stay as they were, out of sight, so that their ticks are there when the scan ends.
    const quick = action.payload;
    const findings = byCategory(
      category => ((needsComparison(category) && results) || quick).findings[category],
    );
    return { ...quick, findings };
  }
  if (!results || indexDropped.match(action)) return null;
  if (filesGone.match(action))
    return { ...results, findings: withoutFiles(results, action.payload) };
  if (keptCopyChosen.match(action)) {
    const { id, keptId, category } = action.payload;
    const group = results.findings[category].find(({ kept }) => kept?.id === keptId);
    const chosenIds = new Set(results.copyFacts.chosenIds);
    (group ? rowsOf(group) : []).forEach(copy => chosenIds.delete(copy.id));
    return regrouped(results, { chosenIds: chosenIds.add(id) }, each => each === group);
  }
  return keepRuleApplied.match(action)
    ? regrouped(results, { rule: action.payload }, () => true)
    : results;
}

/** A tick was set with a category, a kept copy and cautions in view. It stands only while they do. */
function ticksThatStand(selection: Selection, before: Findings, after: Findings): Selection {
  if (selection === NO_SELECTION) return selection;
  const ticked = new Map(
    itemsWhere(allSections(before), item => isSelected(selection, item)).map(item => [
      item.id,
      item,
    ]),
  );
  const standing = itemsWhere(allSections(after), item => {
    const was = ticked.get(item.id);
    return (
      was?.category === item.category &&
      was.keptId === item.keptId &&
      was.cautions === item.cautions
    );
  });
  return withTicks(NO_SELECTION, standing, true);
}

/** All that a new scan needs of the last. Two scans' rows of a million files would not fit in memory. */
function onlyTicked({ results, selection }: JunkState): ScanResults | null {
  if (!results) return null;
  const findings = byCategory(category =>
    results.findings[category].flatMap(({ id, items, kept }) =>
      sectionOf(
        id,
        items.filter(item => isSelected(selection, item)),
        kept,
      ),
    ),
  );
  return { ...results, findings };
}

const initialState: JunkState = { scan: { phase: 'idle' }, results: null, selection: NO_SELECTION };

/** A plain reducer: `createSlice` would draft and freeze up to a million rows. */
export function junkReducer(state = initialState, action: UnknownAction): JunkState {
  const scan = scanReducer(state.scan, action);
  const isScanUnderWay = readerChanged.match(action) && action.payload === 'scan';
  const results = isScanUnderWay ? onlyTicked(state) : resultsReducer(state.results, action);
  let selection = selectionReducer('clean', state.selection, action);
  if (results && state.results && results !== state.results) {
    selection = ticksThatStand(selection, state.results.findings, results.findings);
  }
  const isSame = scan === state.scan && results === state.results && selection === state.selection;
  return isSame ? state : { scan, results, selection };
}
