import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import { decisionsCleared } from '../decisions/decisionsSlice';
import { sizeInKey } from '../decisions/rules/Decisions';
import { indexChanged } from '../fileIndex/indexSlice';
import { isBinned } from '../fileIndex/rules/binPlace';
import type { BeforeAndAfter } from '../fileIndex/rules/IndexChange';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { soundEntries, type SavedFormat } from '../saving/SavedFormat';
import { selectionCleared, ticksSet } from '../selection/selectionReducer';
import { ANSWERS, keyFor, keysOf, placeKeyOf, type Answer, type Answered } from './rules/Answer';

/** It goes by file, so that no list asks about a file twice. */
export interface SortThroughState {
  /** Newest first. */
  answers: readonly Answered[];
}

/** So that the saved value stays under 1 MB. The oldest answers go first. */
const MAX_ANSWERS = 20_000;

export const fileAnswered = createAction<{ file: IndexedFile; answer: Answer }>(
  'sortThrough/answered',
);
export const answersTakenBack = createAction<readonly IndexedFile[]>('sortThrough/takenBack');

const joined = (newer: readonly Answered[], older: readonly Answered[]): SortThroughState => ({
  answers: unionBy(newer, older, ([key]) => key).slice(0, MAX_ANSWERS),
});

/** With what `change` makes of each answer that is about one of the files. */
function withChanged<File extends IndexedFile>(
  state: SortThroughState,
  files: readonly File[],
  change: (answered: Answered, file: File) => Answered | null,
): SortThroughState {
  if (state.answers.length === 0 || files.length === 0) return state;
  const sizesBytes = new Set(state.answers.map(([key]) => sizeInKey(key)));
  const byKey = new Map<string, File>();
  for (const file of files)
    if (sizesBytes.has(file.sizeBytes)) keysOf(file).forEach(key => byKey.set(key, file));
  if (byKey.size === 0) return state;
  const changed = state.answers.map(answered => {
    const file = byKey.get(answered[0]);
    return file ? change(answered, file) : answered;
  });
  return changed.every((answered, at) => answered === state.answers[at])
    ? state
    : { answers: changed.filter(answered => answered !== null) };
}

const withoutAnswers = (state: SortThroughState, files: readonly IndexedFile[]): SortThroughState =>
  withChanged(state, files, () => null);

/** The owner has deselected them, so none of them is discarded any longer. */
const withSpared = (state: SortThroughState, files: readonly IndexedFile[]): SortThroughState =>
  withChanged(state, files, (answered, file) =>
    answered[1] === 'discard' ? [placeKeyOf(file), 'skip'] : answered,
  );

/** An answer follows its file, but not through the bin: what is restored is no longer discarded. */
const afterMoves = (state: SortThroughState, moved: readonly BeforeAndAfter[]): SortThroughState =>
  withChanged(
    state,
    state.answers.length > 0 ? moved.map(({ before, after }) => ({ ...before, after })) : [],
    ([key, answer], file) =>
      isBinned(file) || isBinned(file.after)
        ? null
        : [key.replace(placeKeyOf(file), placeKeyOf(file.after)), answer],
  );

export function sortThroughReducer(
  state: SortThroughState = { answers: [] },
  action: UnknownAction,
): SortThroughState {
  if (fileAnswered.match(action)) {
    const { file, answer } = action.payload;
    return joined([[keyFor(file, answer), answer]], withoutAnswers(state, [file]).answers);
  }
  if (answersTakenBack.match(action)) return withoutAnswers(state, action.payload);
  if (ticksSet.match(action) && !action.payload.isTicked)
    return withSpared(state, action.payload.files);
  if (selectionCleared.match(action)) return withSpared(state, action.payload.files);
  if (indexChanged.match(action)) return afterMoves(state, action.payload.change?.moved ?? []);
  if (decisionsCleared.match(action))
    return { answers: state.answers.filter(([, answer]) => answer !== 'keep') };
  return state;
}

const ANSWERED = v.strictTuple([v.string(), v.picklist(ANSWERS)]);

export const sortThroughFormat: SavedFormat<SortThroughState> = {
  migrations: [],
  read: ({ answers }, onDamage) => ({
    answers: soundEntries(answers, onDamage, each => (v.is(ANSWERED, each) ? each : null)),
  }),
  merge: (saved, current) => joined(current.answers, saved.answers),
};
