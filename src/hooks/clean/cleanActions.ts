import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { proposeKeeping } from '../keepList/keepActions';
import { openConfirmSheet } from '../operations/confirmSheet';
import { CAUTION, cautionsOfPlace } from '../operations/rules/cautions';
import { plainItem, type PlanItem } from '../operations/rules/Plan';
import {
  isSelected,
  NO_SELECTION,
  selectedAmong,
  selectedCount,
  withTicks,
  type Selection,
} from '../selection/rules/Selection';
import { ticksSet } from '../selection/selectionReducer';
import { tickMany } from '../selection/tickMany';
import type { KeepRule } from '../settings/settingRules';
import { settingsChanged } from '../settings/settingsSlice';
import { joined } from '../work/rules/joined';
import { choicesChanged } from './cleanSlice';
import { isCautioned, isSafe, isTakenInBulk } from './rules/bulkRules';
import { COPY_CATEGORIES } from './rules/categories';
import { isCleanRow, type CleanRow } from './rules/CleanRow';
import { allSections, itemsWhere, rowsOf, type Section } from './rules/Section';
import type { Suggestion } from './rules/suggestions/Suggestion';

export const selectAll = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isSafe));

export const selectCautioned = (sections: readonly Section[]): AppThunk<void> =>
  tickMany('clean', itemsWhere(sections, isCautioned));

export const chooseKeepRule = (keep: KeepRule): UnknownAction => settingsChanged({ keep });

/**
 * Keeps the originals, and selects these copies, which can go then. A choice by hand stands, and a
 * group whose kept copy changes keeps its ticks, on the copies that it has then.
 */
export function keepOriginals(copies: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    const { sections: before, selection } = getState().clean;
    dispatch(chooseKeepRule('originals'));
    const { sections } = getState().clean;
    const keptBefore = new Set(allSections(before).map(group => group.keptCopy?.id));
    const wasTicked = (row: CleanRow, { keptCopy }: Section): boolean =>
      isSelected(selection, row) ||
      (keptBefore.has(row.id) &&
        keptCopy !== null &&
        isSelected(selection, keptCopy) &&
        isTakenInBulk(row));
    const files = COPY_CATEGORIES.flatMap(category => sections[category]).flatMap(group =>
      group.items.filter(row => wasTicked(row, group)),
    );
    dispatch(ticksSet({ tab: 'clean', files, isTicked: true }));
    dispatch(tickMany('clean', copies));
  };
}

/** The files that it leaves out from then on lose their ticks. */
export function chooseAge({ key, files }: Suggestion, days: number): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(choicesChanged({ ages: { ...getState().clean.choices.ages, [key]: days } }));
    const staying = withTicks(
      NO_SELECTION,
      getState().clean.suggestions.find(each => each.key === key)?.files ?? [],
      true,
    );
    dispatch(
      ticksSet({
        tab: 'clean',
        files: files.filter(file => !isSelected(staying, file)),
        isTicked: false,
      }),
    );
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

function mayBeOnlyCopy(item: PlanItem): boolean {
  const isSafeRow = item.cautions === 0 && isCleanRow(item);
  return !isSafeRow && (item.keptCopyId === null || item.evidence === 'similar');
}

/** Each selected file as its row. One that is only suggested gets a plain one. A kept copy is neither, so nothing can put it there. */
function selectedItems({ clean }: RootState, selection: Selection): PlanItem[] {
  const items: PlanItem[] = joined(
    allSections(clean.sections).map(section => selectedAmong(selection, section.items)),
  );
  if (items.length === selectedCount(selection)) return items;
  const hasRow = withTicks(NO_SELECTION, items, true);
  for (const { files, id } of clean.suggestions) {
    files.forEach(file => {
      if (!isSelected(selection, file) || isSelected(hasRow, file)) return;
      items.push(
        plainItem(file, id === 'ownBin' ? 0 : CAUTION.personal | cautionsOfPlace(file.folder)),
      );
    });
  }
  return items;
}

/** Opens the confirm sheet. Without `selection`, it is for what is ticked. */
export function deleteSelected(selection?: Selection): AppThunk<void> {
  return (dispatch, getState) => {
    const { suggestions, selection: ticked } = getState().clean;
    const items = selectedItems(getState(), selection ?? ticked);
    dispatch(
      openConfirmSheet({
        origin: 'clean',
        items,
        mayBeOnlyCopy,
        parts: suggestions.flatMap(each => (each.parts.length > 0 ? each.parts : each)),
      }),
    );
  };
}

/** Those of the files that are on offer now, as their present rows. */
export const deleteOffered = (files: readonly IndexedFile[]): AppThunk<void> =>
  deleteSelected(withTicks(NO_SELECTION, files, true));

export function keepSelected(): AppThunk<void> {
  return (dispatch, getState) =>
    dispatch(proposeKeeping(selectedItems(getState(), getState().clean.selection)));
}
