import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import identity from 'lodash/identity';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import type { RootState } from '../app/RootState';
import { indexChanged } from '../fileIndex/indexSlice';
import type { BeforeAndAfter } from '../fileIndex/rules/IndexChange';
import { soundEntries, type SavedFormat } from '../saving/SavedFormat';
import { contentKeyOf, Decisions, NO_DECISION_KEYS, type DecisionKeys } from './rules/Decisions';

/** With these limits the saved value stays under 1.5 MB. The oldest choices go first. */
const [MAX_KEYS, MAX_BEST_KEYS, MAX_TWINS] = [50_000, 5000, 10_000];

export const decisionsMade = createAction<Partial<DecisionKeys>>('decisions/made');
export const decisionsUndone = createAction<Partial<DecisionKeys>>('decisions/undone');
/** "Offer them again". */
export const decisionsCleared = createAction('decisions/cleared');

function joined(newer: Partial<DecisionKeys>, older: DecisionKeys): DecisionKeys {
  const keys = union(newer.keys, older.keys).slice(0, MAX_KEYS);
  const bestKeys = union(newer.bestKeys, older.bestKeys).slice(0, MAX_BEST_KEYS);
  const twins = unionBy(newer.twins, older.twins, ([twinKey]) => twinKey);
  const kept = new Set(twins.length > 0 ? [...keys, ...bestKeys] : []);
  return { keys, bestKeys, twins: twins.filter(([, key]) => kept.has(key)).slice(0, MAX_TWINS) };
}

/** A card rounds dates, which gives a file that is moved there another key. */
function afterMoves(state: DecisionKeys, moved: readonly BeforeAndAfter[]): DecisionKeys {
  const newKeys = new Map(
    moved
      .filter(({ before, after }) => before.modifiedMs !== after.modifiedMs)
      .map(({ before, after }) => [contentKeyOf(before), contentKeyOf(after)]),
  );
  if (newKeys.size === 0) return state;
  const added = {
    keys: state.keys.flatMap(key => newKeys.get(key) ?? []),
    bestKeys: state.bestKeys.flatMap(key => newKeys.get(key) ?? []),
    twins: state.twins.flatMap(([twinKey, key]) => {
      const newKey = newKeys.get(twinKey);
      return newKey ? [[newKey, key] as const] : [];
    }),
  };
  return Object.values(added).some(keys => keys.length > 0) ? joined(added, state) : state;
}

export function decisionsReducer(state = NO_DECISION_KEYS, action: UnknownAction): DecisionKeys {
  if (decisionsMade.match(action)) return joined(action.payload, state);
  if (decisionsUndone.match(action)) {
    const { keys = [], bestKeys = [] } = action.payload;
    const left = {
      keys: difference(state.keys, keys),
      bestKeys: difference(state.bestKeys, bestKeys),
    };
    return joined({}, { ...state, ...left });
  }
  if (decisionsCleared.match(action)) return NO_DECISION_KEYS;
  if (indexChanged.match(action)) return afterMoves(state, action.payload.change?.moved ?? []);
  return state;
}

const TWIN = v.strictTuple([v.string(), v.string()]);

const readKey = (key: unknown): string | null => (typeof key === 'string' ? key : null);

export const decisionsFormat: SavedFormat<DecisionKeys> = {
  // Version 1 had only `keys`.
  migrations: [identity],
  read: ({ keys, bestKeys, twins }, onDamage) => ({
    keys: soundEntries(keys, onDamage, readKey),
    bestKeys: soundEntries(bestKeys, onDamage, readKey),
    twins: soundEntries(twins, onDamage, twin => (v.is(TWIN, twin) ? twin : null)),
  }),
  merge: (saved, current) => joined(current, saved),
};

export const selectDecisions: (state: RootState) => Decisions = createSelector(
  (state: RootState) => state.decisions.keys,
  (state: RootState) => state.decisions.bestKeys,
  (state: RootState) => state.decisions.twins,
  (keys, bestKeys, twins) => new Decisions({ keys, bestKeys, twins }),
);
