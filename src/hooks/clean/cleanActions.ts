import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { proposeKeeping } from '../keepList/keepActions';
import { openConfirmSheet } from '../operations/confirmSheet';
import { CAUTION, cautionsOfPlace } from '../operations/rules/cautions';
import { evidenceKindOf } from '../operations/rules/evidence';
import { plainItem, type PlanItem } from '../operations/rules/Plan';
import { isCautioned, isSafe } from '../scan/rules/bulkRules';
import { isCleanRow } from '../scan/rules/CleanRow';
import { allSections, itemsWhere, type Section } from '../scan/rules/Section';
import {
  isSelected,
  NO_SELECTION,
  selectedAmong,
  selectedCount,
  withTicks,
} from '../selection/rules/Selection';
import { tickMany } from '../selection/tickMany';
import type { KeepRule } from '../settings/settingRules';
import { settingsChanged } from '../settings/settingsSlice';
import { innermostOf } from '../suggestions/rules/Suggestion';
import { joined } from '../work/rules/joined';
import { withOriginalsKept, type CleanState } from './cleanSlice';
import { groupsOf } from './rules/tickedGroups';

export const selectAll = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isSafe));

export const selectCautioned = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isCautioned));

export const chooseKeepRule = (keep: KeepRule): UnknownAction => settingsChanged({ keep });

function mayBeOnlyCopy(item: PlanItem): boolean {
  const isSafeRow = item.cautions === 0 && isCleanRow(item);
  const evidence = evidenceKindOf(item);
  return !isSafeRow && evidence !== 'identical' && evidence !== 'unpacked';
}

/** Each selected file as its row, with its evidence. One that is only suggested gets a plain one. A kept copy is neither. */
function selectedItems({ sections, suggestions, selection }: CleanState): PlanItem[] {
  const items: PlanItem[] = joined(
    allSections(sections).map(section => selectedAmong(selection, section.items)),
  );
  if (items.length === selectedCount(selection)) return items;
  const hasRow = withTicks(NO_SELECTION, items, true);
  for (const { files, id } of innermostOf(suggestions)) {
    files.forEach(file => {
      if (!isSelected(selection, file) || isSelected(hasRow, file) || isCleanRow(file)) return;
      items.push(
        plainItem(file, id === 'ownBin' ? 0 : CAUTION.personal | cautionsOfPlace(file.folder)),
      );
    });
  }
  return items;
}

const proposeDeleting = (clean: CleanState): AppThunk<void> =>
  openConfirmSheet({
    origin: 'clean',
    items: selectedItems(clean),
    mayBeOnlyCopy,
    parts: innermostOf(clean.suggestions),
  });

/** Opens the confirm sheet for what is ticked. */
export const deleteSelected = (): AppThunk<void> => (dispatch, getState) =>
  dispatch(proposeDeleting(getState().clean));

/** Opens it for those of the files that are on offer now, as if they alone were ticked. */
export function deleteOffered(files: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    const clean = withOriginalsKept(getState().clean, groupsOf(files).onCard);
    dispatch(proposeDeleting({ ...clean, selection: withTicks(NO_SELECTION, files, true) }));
  };
}

export const keepSelected = (): AppThunk<void> => (dispatch, getState) =>
  dispatch(proposeKeeping(selectedItems(getState().clean)));
