import type { Outcome } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import { useAppDispatch, useAppSelector } from '../../store/useStore';
import { makeFolder } from '../folderOperations';
import { filesAndFolders, type FilesAndFolders } from '../transfer/rules/FilesAndFolders';
import { checkNameTaken, renameTo } from './filingActions';
import {
  filingSheetChanged,
  folderEntered,
  pickingChanged,
  type FilingSheet,
  type Picking,
} from './filingSlice';

interface Filing {
  /** Opens the sheet with "Move to", "Copy to" and "Rename". */
  openMore(...what: Parameters<typeof filesAndFolders>): void;
  openSheet(sheet: FilingSheet): void;
  closeSheet(): void;
  /** Opens the picker, or with null closes it. */
  pick(picking: Picking | null): void;
  isNameTaken(...question: Parameters<typeof checkNameTaken>): Promise<boolean>;
  rename(what: FilesAndFolders, name: string): void;
  /** The picker, if it is open, goes into the new folder. */
  makeFolder(parent: Folder, name: string): Promise<Outcome>;
}

export function useFiling(): Filing {
  const dispatch = useAppDispatch();
  return {
    openMore: (...what) =>
      dispatch(filingSheetChanged({ kind: 'more', what: filesAndFolders(...what) })),
    openSheet: sheet => dispatch(filingSheetChanged(sheet)),
    closeSheet: () => dispatch(filingSheetChanged(null)),
    pick: picking => dispatch(pickingChanged(picking)),
    isNameTaken: (...question) => dispatch(checkNameTaken(...question)),
    rename: (what, name) => dispatch(renameTo(what, name)),
    async makeFolder(parent, name) {
      const outcome = await dispatch(makeFolder(parent, name));
      if (outcome === 'ok') dispatch(folderEntered(`${parent.prefix}${name}/`));
      return outcome;
    },
  };
}

export const useFilingSheet = (): FilingSheet | null =>
  useAppSelector(({ filing }) => filing.sheet);

export const useIsPicking = (): boolean => useAppSelector(({ filing }) => filing.picking !== null);
