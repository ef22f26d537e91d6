import { proposeDeletion } from '../deletion/proposeDeletion';
import { isSelected } from '../selection/rules/Selection';
import { ticksSet } from '../selection/selectionReducer';
import type { AppThunk } from '../store/createStore';
import type { UnknownAction } from '@reduxjs/toolkit';
import { isCautioned, isPlain } from './rules/bulkRules';
import { allSections, itemsWhere, type Section } from './rules/Findings';
import type { JunkItem } from './rules/JunkItem';

const ticks = (files: JunkItem[], isTicked: boolean): UnknownAction =>
  ticksSet({ tab: 'clean', files, isTicked });

export const selectAll = (sections: readonly Section[]): UnknownAction =>
  ticks(itemsWhere(sections, isPlain), true);

export const selectCautioned = (sections: readonly Section[]): UnknownAction =>
  ticks(itemsWhere(sections, isCautioned), true);

export const clearTicks = (sections: readonly Section[]): UnknownAction =>
  ticks(
    itemsWhere(sections, () => true),
    false,
  );

/** Opens the confirm sheet. */
export function deleteItems(items: readonly JunkItem[]): AppThunk<void> {
  return proposeDeletion({
    origin: 'clean',
    items,
    mayBeOnlyCopy: item => item.category === 'largeOrOld',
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
