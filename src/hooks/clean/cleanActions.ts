import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { proposeKeeping } from '../keepList/keepActions';
import { openConfirmSheet } from '../operations/confirmSheet';
import { isSelected, NO_SELECTION, withTicks } from '../selection/rules/Selection';
import { tickMany } from '../selection/tickMany';
import type { KeepRule } from '../settings/settingRules';
import { settingsChanged } from '../settings/settingsSlice';
import { choicesChanged } from './cleanSlice';
import { isCautioned, isSafe } from './rules/bulkRules';
import type { Category } from './rules/categories';
import type { CleanRow } from './rules/CleanRow';
import { allSections, itemsWhere, rowsOf, type Section } from './rules/Section';

export const selectAll = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isSafe));

export const selectCautioned = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isCautioned));

export const chooseKeepRule = (keep: KeepRule): UnknownAction => settingsChanged({ keep });

/** Keeps the originals, and selects the copies of these categories that are safe then. A choice by hand stands. */
export function keepOriginals(categories: readonly Category[]): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(chooseKeepRule('originals'));
    const { sections } = getState().clean;
    dispatch(selectAll(categories.flatMap(category => sections[category])));
  };
}

/** Makes `copy` the kept copy of its group. With null, the keep rule decides again. */
export function chooseKeptCopy(group: Section, copy: CleanRow | null): AppThunk<void> {
  return (dispatch, getState) => {
    const chosenIds = new Set(getState().clean.choices.chosenIds);
    rowsOf(group).forEach(row => chosenIds.delete(row.id));
    if (copy) chosenIds.add(copy.id);
    dispatch(choicesChanged({ chosenIds }));
  };
}

const mayBeOnlyCopy = (item: CleanRow): boolean =>
  !isSafe(item) && (item.keptCopyId === null || item.evidence === 'similar');

/** Opens the confirm sheet. */
export function deleteItems(items: readonly CleanRow[]): AppThunk<void> {
  return openConfirmSheet({
    origin: 'clean',
    items,
    mayBeOnlyCopy,
  });
}

/** A kept copy is not among a section's items, so nothing can put it there. */
function selectedItems({ clean }: RootState, selection = clean.selection): CleanRow[] {
  return itemsWhere(allSections(clean.sections), item => isSelected(selection, item));
}

export function deleteSelected(): AppThunk<void> {
  return (dispatch, getState) => dispatch(deleteItems(selectedItems(getState())));
}

/** Those of the files that are on offer now, as their present rows. */
export function deleteOffered(files: readonly IndexedFile[]): AppThunk<void> {
  const selection = withTicks(NO_SELECTION, files, true);
  return (dispatch, getState) => dispatch(deleteItems(selectedItems(getState(), selection)));
}

export function keepSelected(): AppThunk<void> {
  return (dispatch, getState) => dispatch(proposeKeeping(selectedItems(getState())));
}
