import type { OperationName } from 'storage-module';
import type { CleanupRecord } from '../../history/rules/CleanupRecord';

interface Operation {
  /** Whether it starts only from the confirm sheet. Its summary is then a report. */
  needsConfirm: boolean;
  /** What its History record says was asked. With null it leaves no record. A move leaves one only if it gains room. */
  recordedAs: CleanupRecord['asked'] | null;
  /** Whether its summary gives the free space before and after, if it has a record. */
  freesRoom: boolean;
  undoneBy: 'restore' | 'moveBack' | null;
  /** Its strings in `locales`. */
  words: `operation.${OperationName}`;
}

const DIRECT = { needsConfirm: false, recordedAs: null, freesRoom: false, undoneBy: null } as const;

/** All that the app can do to a file. */
export const OPERATIONS = {
  delete: {
    needsConfirm: true,
    recordedAs: 'delete',
    freesRoom: true,
    undoneBy: null,
    words: 'operation.delete',
  },
  bin: {
    needsConfirm: true,
    recordedAs: 'bin',
    freesRoom: false,
    undoneBy: 'restore',
    words: 'operation.bin',
  },
  restore: { ...DIRECT, words: 'operation.restore' },
  move: {
    needsConfirm: false,
    recordedAs: 'move',
    freesRoom: true,
    undoneBy: 'moveBack',
    words: 'operation.move',
  },
  copy: { ...DIRECT, words: 'operation.copy' },
  rename: { ...DIRECT, undoneBy: 'moveBack', words: 'operation.rename' },
  moveBack: { ...DIRECT, words: 'operation.moveBack' },
} as const satisfies Record<OperationName, Operation>;

type NamesWhere<Row> = {
  [Name in OperationName]: (typeof OPERATIONS)[Name] extends Row ? Name : never;
}[OperationName];

export type ConfirmedOperation = NamesWhere<{ needsConfirm: true }>;

/** It can lose nothing, so it asks nothing. */
export type DirectOperation = NamesWhere<{ needsConfirm: false }>;

export const isDirect = (name: OperationName): name is DirectOperation =>
  !OPERATIONS[name].needsConfirm;
