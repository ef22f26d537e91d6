import type { OperationName } from 'storage-module';

interface Operation {
  /** Whether it starts only from the confirm sheet. */
  needsConfirm: boolean;
  /** What its History record says was asked. With null it leaves no record. */
  recordedAs: 'delete' | 'bin' | null;
  /** Whether its summary gives the free space before and after. */
  freesRoom: boolean;
  undoneBy: OperationName | null;
  /** Its strings in `locales`. */
  words: `operation.${OperationName}`;
}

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
  restore: {
    needsConfirm: false,
    recordedAs: null,
    freesRoom: false,
    undoneBy: null,
    words: 'operation.restore',
  },
} as const satisfies Record<OperationName, Operation>;

type NamesWhere<Row> = {
  [Name in OperationName]: (typeof OPERATIONS)[Name] extends Row ? Name : never;
}[OperationName];

export type ConfirmedOperation = NamesWhere<{ needsConfirm: true }>;

/** It can lose nothing, so it asks nothing. */
export type DirectOperation = NamesWhere<{ needsConfirm: false }>;
