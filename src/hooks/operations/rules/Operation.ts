import type { EngineOperation, OperationTerms } from 'storage-module';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { CleanupRecord, RecordKind } from '../../history/rules/CleanupRecord';
import type { Work } from '../../work/rules/Work';
import type { FileAtPlace } from './FileAtPlace';
import type { Plan, PlanItem, Planned } from './Plan';

/** An operation that has ended, as its Undo and History see it. */
export interface Done {
  plan: Plan;
  arrivals: readonly FileAtPlace[];
}

export interface Undo {
  /** The row of the operation that takes it back. */
  by: string;
  plan(index: FileIndex, done: Done, restoredWord: string): Work<Planned> | Planned;
  /** It is still offered once the summary has closed. */
  outlastsSummary: boolean;
}

export interface SummaryRules {
  /** What stands below its headline, where it has no report. */
  total?: 'filesAndSize' | 'size';
  /** The free space before and after, and the owner's goal, if it has a record. */
  showsFreeSpace?: boolean;
  /** The folders that its files went to. */
  namesFolders?: boolean;
  /** A button that deletes what it has just moved. */
  offersToFree?: boolean;
}

/** A row of `operationTable.ts`: all that sets one operation apart from the others. */
export interface Operation {
  /** Its class in the engine. */
  engine: EngineOperation;
  terms?: OperationTerms;
  /** With `confirm` it starts only from the confirm sheet, and its summary is a report. With `none` its page tells how it went. */
  sheet: 'confirm' | 'progress' | 'none';
  /** Its strings in `locales`, if it has a sheet. */
  words?: `operation.${string}`;
  /** Its progress counts room that has been freed. */
  freesAtOnce?: boolean;
  /** Which files of a confirmed plan it takes, if not all. */
  takes?(item: PlanItem): boolean;
  /** Whether the confirm sheet's button for it works. */
  isPossible?(plan: Plan): boolean;
  keepsSource?: boolean;
  /** Keep entries go with its files, so it does not start while that list cannot be read. */
  movesKeepEntries?: boolean;
  /** Which files lose their ticks, besides those that have left their places. */
  unticks?: 'failed' | 'handled';
  recordedAs?: RecordKind;
  /** Which files its record counts, if not all. An Undo counts them out of the record that it takes back. */
  counts?(item: PlanItem, isGoingToInternal: boolean): boolean;
  /** The earlier records that it changes. */
  amends?(records: readonly CleanupRecord[], done: Done): CleanupRecord[];
  undo?: Undo;
  summary?: SummaryRules;
}
