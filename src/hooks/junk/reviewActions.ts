import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../store/createStore';
import { itemsTicked, itemsUnticked, keptCopyChosen, originalsChosen } from './junkSlice';
import { itemsWhere, type Section } from './rules/Findings';
import type { JunkItem } from './rules/JunkItem';
import { isCautioned, isPlain } from './rules/Selection';

/** From the confirm sheet to the summary, neither the ticks nor the kept copies may change. */
function unlessDeleting(action: UnknownAction): AppThunk<void> {
  return (dispatch, getState) => {
    if (getState().deletion.phase === 'idle') dispatch(action);
  };
}

export const setTick = (item: JunkItem, isTicked: boolean): AppThunk<void> =>
  unlessDeleting(isTicked ? itemsTicked([item]) : itemsUnticked([item]));

export const selectAll = (sections: readonly Section[]): AppThunk<void> =>
  unlessDeleting(itemsTicked(itemsWhere(sections, isPlain)));

export const selectCautioned = (sections: readonly Section[]): AppThunk<void> =>
  unlessDeleting(itemsTicked(itemsWhere(sections, isCautioned)));

export const clearTicks = (sections: readonly Section[]): AppThunk<void> =>
  unlessDeleting(itemsUnticked(itemsWhere(sections, () => true)));

export const keepInstead = (item: JunkItem): AppThunk<void> => unlessDeleting(keptCopyChosen(item));

export const keepOriginals = (): AppThunk<void> => unlessDeleting(originalsChosen());
