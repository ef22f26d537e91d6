import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { duplicateGroup, originalOf } from './rules/duplicateGroups';
import { byCategory, rowsOf, sectionOf, type Findings, type Section } from './rules/Findings';
import type { JunkItem } from './rules/JunkItem';
import { emptySelection, withTicks, type Selection } from './rules/Selection';
import type { ScanProgress, ScanResults } from './runScan';

export type JunkState =
  | { phase: 'idle' | 'asking' | 'noAccess' }
  | { phase: 'scanning'; progress: ScanProgress; isCancelling: boolean }
  | { phase: 'failed'; cause: string }
  | ReviewState;

export interface ReviewState {
  phase: 'review';
  results: ScanResults;
  selection: Selection;
}

export const accessRequested = createAction('junk/accessRequested');
export const accessRefused = createAction('junk/accessRefused');
export const scanStarted = createAction('junk/scanStarted');
export const scanAdvanced = createAction<ScanProgress>('junk/scanAdvanced');
export const cancelRequested = createAction('junk/cancelRequested');
export const scanEnded = createAction<ScanResults>('junk/scanEnded');
export const engineFailed = createAction<string>('junk/engineFailed');
export const itemsTicked = createAction<readonly JunkItem[]>('junk/itemsTicked');
export const itemsUnticked = createAction<readonly JunkItem[]>('junk/itemsUnticked');
/** Deleted, or found to be missing or changed. */
export const filesGone = createAction<ReadonlySet<number>>('junk/filesGone');
export const keptCopyChosen = createAction<JunkItem>('junk/keptCopyChosen');
export const originalsChosen = createAction('junk/originalsChosen');

function withFindings(
  state: ReviewState,
  findings: Findings,
  untick: readonly JunkItem[],
): ReviewState {
  return {
    ...state,
    results: { ...state.results, findings },
    selection: withTicks(state.selection, untick, false),
  };
}

/** A swap clears its group's ticks: they were set with another survivor in mind. */
function withSwaps(
  state: ReviewState,
  keptIdFor: (group: Section) => number | undefined,
): ReviewState {
  const { findings, copyFacts } = state.results;
  const untick: (readonly JunkItem[])[] = [];
  const groups = findings.duplicateImage.flatMap(group => {
    const keptId = keptIdFor(group);
    if (keptId === undefined) return [group];
    untick.push(group.items);
    return duplicateGroup(group.id, rowsOf(group), copyFacts, keptId);
  });
  // Not sorted again, so that a group stays under the finger that swapped it.
  return withFindings(state, { ...findings, duplicateImage: groups }, untick.flat());
}

/** The sections that are left keep their places. A group without its kept copy is formed again, and loses its ticks. */
function withoutFiles(state: ReviewState, ids: ReadonlySet<number>): ReviewState {
  const { findings, copyFacts } = state.results;
  const untick: (readonly JunkItem[])[] = [];

  function without(section: Section): Section[] {
    const left = section.items.filter(item => !ids.has(item.id));
    if (section.kept && ids.has(section.kept.id)) {
      untick.push(section.items);
      return duplicateGroup(section.id, left, copyFacts);
    }
    if (left.length === section.items.length) return [section];
    untick.push(section.items.filter(item => ids.has(item.id)));
    return sectionOf(section.id, left, section.kept);
  }

  const left = byCategory(category => findings[category].flatMap(without));
  return withFindings(state, left, untick.flat());
}

function review(state: ReviewState, action: UnknownAction): ReviewState {
  if (isAnyOf(itemsTicked, itemsUnticked)(action)) {
    const isTicked = action.type === itemsTicked.type;
    return { ...state, selection: withTicks(state.selection, action.payload, isTicked) };
  }
  if (filesGone.match(action)) return withoutFiles(state, action.payload);
  if (keptCopyChosen.match(action)) {
    const { id, keptId } = action.payload;
    return withSwaps(state, group => (group.kept?.id === keptId ? id : undefined));
  }
  if (originalsChosen.match(action)) return withSwaps(state, group => originalOf(group)?.id);
  return state;
}

/** A plain reducer: `createSlice` would draft and freeze up to a million rows. */
export function junkReducer(
  state: JunkState = { phase: 'idle' },
  action: UnknownAction,
): JunkState {
  if (accessRequested.match(action)) return { phase: 'asking' };
  if (accessRefused.match(action)) return { phase: 'noAccess' };
  if (engineFailed.match(action)) return { phase: 'failed', cause: action.payload };
  if (scanStarted.match(action)) {
    const progress = { filesChecked: 0, folder: null, compared: null };
    return { phase: 'scanning', progress, isCancelling: false };
  }
  if (state.phase === 'review') return review(state, action);
  if (state.phase !== 'scanning') return state;
  if (scanAdvanced.match(action)) return { ...state, progress: action.payload };
  if (cancelRequested.match(action)) return { ...state, isCancelling: true };
  if (scanEnded.match(action)) {
    const results = action.payload;
    return { phase: 'review', results, selection: emptySelection(results.filesChecked) };
  }
  return state;
}
