import { proposeDeletion } from '../deletion/proposeDeletion';
import { proposeKeeping } from '../kept/keepActions';
import { isSelected } from '../selection/rules/Selection';
import { tickMany } from '../selection/tickMany';
import type { KeepRule } from '../settings/settingRules';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../store/createStore';
import { keepRuleApplied } from './junkSlice';
import { isCautioned, isPlain } from './rules/bulkRules';
import { allSections, itemsWhere, type Section } from './rules/Findings';
import type { Category, JunkItem } from './rules/JunkItem';

export const selectAll = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isPlain));

export const selectCautioned = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isCautioned));

export function chooseKeepRule(keep: KeepRule): AppThunk<void> {
  return dispatch => {
    dispatch(settingsChanged({ keep }));
    dispatch(keepRuleApplied(keep));
  };
}

/** Keeps the originals, and selects the copies of these categories that are safe then. A choice by hand stands. */
export function keepOriginals(categories: readonly Category[]): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(chooseKeepRule('originals'));
    const findings = getState().clean.results?.findings;
    if (findings) dispatch(selectAll(categories.flatMap(category => findings[category])));
  };
}

const mayBeOnlyCopy = (item: JunkItem): boolean => !isPlain(item) && item.keptId === null;

/** Opens the confirm sheet. */
export function deleteItems(items: readonly JunkItem[]): AppThunk<void> {
  return proposeDeletion({
    origin: 'clean',
    items,
    mayBeOnlyCopy,
  });
}

/** A kept copy is not among a section's items, so nothing can put it there. */
function selectedItems({ clean: { results, selection } }: RootState): JunkItem[] {
  return results
    ? itemsWhere(allSections(results.findings), item => isSelected(selection, item))
    : [];
}

export function deleteSelected(): AppThunk<void> {
  return (dispatch, getState) => dispatch(deleteItems(selectedItems(getState())));
}

export function keepSelected(): AppThunk<void> {
  return (dispatch, getState) => dispatch(proposeKeeping('clean', selectedItems(getState())));
}
