import sumBy from 'lodash/sumBy';
import { isBinned } from '../../fileIndex/rules/binPlace';
import { afterRestoring, afterReturning } from '../../history/rules/amendments';
import { planFolderRenameBack, planMoveBack, planRestore } from '../transfer/rules/planUndo';
import type { Done, Operation } from './Operation';
import { isOnInternal, type PlanItem } from './Plan';

const leavesInternal = ({ folder }: PlanItem, isGoingToInternal: boolean): boolean =>
  folder.volume.isPrimary && !isGoingToInternal;

const comesToInternal = ({ folder }: PlanItem, isGoingToInternal: boolean): boolean =>
  !folder.volume.isPrimary && isGoingToInternal;

const bytesThat = (test: typeof leavesInternal, { plan, arrivals }: Done): number =>
  sumBy(arrivals, ({ item, absolutePath }) =>
    test(item, isOnInternal(plan, absolutePath)) ? item.sizeBytes : 0,
  );

/** All that the app can do to files and folders. Nothing else may branch on these names. */
export const OPERATIONS = {
  delete: {
    engine: 'delete',
    sheet: 'confirm',
    words: 'operation.delete',
    freesAtOnce: true,
    unticks: 'failed',
    recordedAs: 'delete',
    summary: { showsFreeSpace: true },
  },
  bin: {
    engine: 'bin',
    sheet: 'confirm',
    words: 'operation.bin',
    takes: item => !isBinned(item),
    isPossible: plan => plan.bin === 'open',
    unticks: 'failed',
    recordedAs: 'bin',
    undo: { by: 'restore', plan: planRestore, outlastsSummary: false },
    summary: { offersToFree: true },
  },
  restore: {
    engine: 'restore',
    sheet: 'progress',
    words: 'operation.restore',
    amends: (records, { arrivals }) =>
      afterRestoring(
        records,
        arrivals.map(({ item }) => item),
      ),
    summary: { total: 'size', namesFolders: true },
  },
  move: {
    engine: 'move',
    sheet: 'progress',
    words: 'operation.move',
    movesKeepEntries: true,
    recordedAs: 'move',
    counts: leavesInternal,
    amends: (records, done) => afterReturning(records, bytesThat(comesToInternal, done)),
    undo: { by: 'moveBack', plan: planMoveBack, outlastsSummary: true },
    summary: { total: 'filesAndSize', showsFreeSpace: true },
  },
  moveBack: {
    engine: 'move',
    terms: { allowsOtherCase: true },
    sheet: 'progress',
    words: 'operation.moveBack',
    movesKeepEntries: true,
    counts: comesToInternal,
    amends: (records, done) => afterReturning(records, -bytesThat(leavesInternal, done)),
    summary: { total: 'filesAndSize' },
  },
  copy: {
    engine: 'copy',
    sheet: 'progress',
    words: 'operation.copy',
    keepsSource: true,
    unticks: 'handled',
    summary: { total: 'filesAndSize' },
  },
  rename: {
    engine: 'move',
    sheet: 'progress',
    words: 'operation.rename',
    movesKeepEntries: true,
    undo: { by: 'moveBack', plan: planMoveBack, outlastsSummary: true },
  },
  renameFolder: {
    engine: 'renameFolder',
    sheet: 'progress',
    words: 'operation.rename',
    movesKeepEntries: true,
    undo: { by: 'renameFolderBack', plan: planFolderRenameBack, outlastsSummary: true },
  },
  renameFolderBack: {
    engine: 'renameFolder',
    sheet: 'progress',
    words: 'operation.moveBack',
    movesKeepEntries: true,
  },
  newFolder: { engine: 'newFolder', sheet: 'none' },
  removeFolders: { engine: 'removeFolders', sheet: 'none' },
} as const satisfies Record<string, Operation>;

type Table = typeof OPERATIONS;

export type OperationName = keyof Table;

type NamesWhere<Row> = {
  [Name in OperationName]: Table[Name] extends Row ? Name : never;
}[OperationName];

export type ConfirmedOperation = NamesWhere<{ sheet: 'confirm' }>;

/** It can lose nothing, so it asks nothing. */
export type DirectOperation = NamesWhere<{ sheet: 'progress' }>;

export type OperationWithSheet = ConfirmedOperation | DirectOperation;

/** An Undo that names no row does not compile. */
export const rowOf = (name: OperationName): Operation & { undo?: { by: DirectOperation } } =>
  OPERATIONS[name];

export const hasSheet = (name: OperationName): name is OperationWithSheet =>
  OPERATIONS[name].sheet !== 'none';

export const isDirect = (name: OperationName): name is DirectOperation =>
  OPERATIONS[name].sheet === 'progress';
