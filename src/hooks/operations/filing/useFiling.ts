import type { Outcome } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import { useAppDispatch, useAppSelector } from '../../store/useStore';
import { checkNameTaken, makeFolder, renameChosen } from './filingActions';
import { filingSheetChanged, pickingChanged, type FilingSheet, type Picking } from './filingSlice';
import { chosenOf, type Chosen } from './rules/Chosen';
import type { Naming } from './rules/nameRules';

interface Filing {
  /** Opens the sheet with "Move to", "Copy to" and "Rename". */
  openMore(...what: Parameters<typeof chosenOf>): void;
  openSheet(sheet: FilingSheet): void;
  closeSheet(): void;
  /** Opens the picker, or with null closes it. */
  pick(picking: Picking | null): void;
  isNameTaken(name: string, naming: Naming): Promise<boolean>;
  rename(chosen: Chosen, name: string): void;
  makeFolder(parent: Folder, name: string): Promise<Outcome>;
}

export function useFiling(): Filing {
  const dispatch = useAppDispatch();
  return {
    openMore: (...what) =>
      dispatch(filingSheetChanged({ kind: 'more', chosen: chosenOf(...what) })),
    openSheet: sheet => dispatch(filingSheetChanged(sheet)),
    closeSheet: () => dispatch(filingSheetChanged(null)),
    pick: picking => dispatch(pickingChanged(picking)),
    isNameTaken: (name, naming) => dispatch(checkNameTaken(name, naming)),
    rename: (chosen, name) => dispatch(renameChosen(chosen, name)),
    makeFolder: (parent, name) => dispatch(makeFolder(parent, name)),
  };
}

export const useFilingSheet = (): FilingSheet | null =>
  useAppSelector(({ filing }) => filing.sheet);

export const useIsPicking = (): boolean => useAppSelector(({ filing }) => filing.picking !== null);
