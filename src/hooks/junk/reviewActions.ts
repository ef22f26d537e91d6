import type { UnknownAction } from '@reduxjs/toolkit';
import { proposeDeletion } from '../deletion/proposeDeletion';
import { hasCaution } from '../deletion/rules/cautions';
import { isSelected } from '../selection/rules/Selection';
import { ticksSet } from '../selection/selectionReducer';
import type { KeepRule } from '../settings/settingRules';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../store/createStore';
import { keepRuleApplied } from './junkSlice';
import { isCautioned, isPlain } from './rules/bulkRules';
import { allSections, itemsWhere, type Section } from './rules/Findings';
import { isBySource, type JunkItem } from './rules/JunkItem';

const ticks = (files: JunkItem[], isTicked: boolean): UnknownAction =>
  ticksSet({ tab: 'clean', files, isTicked });

export const selectAll = (sections: readonly Section[]): UnknownAction =>
  ticks(itemsWhere(sections, isPlain), true);

export const selectCautioned = (sections: readonly Section[]): UnknownAction =>
  ticks(itemsWhere(sections, isCautioned), true);

export function chooseKeepRule(keep: KeepRule): AppThunk<void> {
  return dispatch => {
    dispatch(settingsChanged({ keep }));
    dispatch(keepRuleApplied(keep));
  };
}

/** Keeps the originals, and selects the copies that are safe then. A choice by hand stands. */
export function keepOriginals(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(chooseKeepRule('originals'));
    const findings = getState().clean.results?.findings;
    if (findings) dispatch(selectAll([...findings.duplicateImage, ...findings.duplicateFile]));
  };
}

/** A download or an installer can be fetched again, and an extra copy has its kept one. */
function mayBeOnlyCopy({ category, cautions }: JunkItem): boolean {
  return isBySource(category) || hasCaution(cautions, 'backup');
}

/** Opens the confirm sheet. */
export function deleteItems(items: readonly JunkItem[]): AppThunk<void> {
  return proposeDeletion({
    origin: 'clean',
    items,
    mayBeOnlyCopy,
  });
}

/** A kept copy is not among a section's items, so nothing can put it there. */
export function deleteSelected(): AppThunk<void> {
  return (dispatch, getState) => {
    const { results, selection } = getState().clean;
    const items = results
      ? itemsWhere(allSections(results.findings), item => isSelected(selection, item))
      : [];
    dispatch(deleteItems(items));
  };
}
