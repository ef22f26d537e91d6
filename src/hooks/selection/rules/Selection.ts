import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

/** One byte per file id: a tick copies it in microseconds, however many files there are. Never changed in place. */
export type Selection = Uint8Array;

export const NO_SELECTION: Selection = new Uint8Array();

export const isSelected = (selection: Selection, file: Pick<IndexedFile, 'id'>): boolean =>
  selection[file.id] === 1;

export function withTicks(
  selection: Selection,
  files: readonly Pick<IndexedFile, 'id'>[],
  isTicked: boolean,
): Selection {
  const length = files.reduce((most, file) => Math.max(most, file.id + 1), selection.length);
  const flags = new Uint8Array(length);
  flags.set(selection);
  files.forEach(file => (flags[file.id] = Number(isTicked)));
  return flags;
}

export function withoutIds(selection: Selection, ids: ReadonlySet<number>): Selection {
  const flags = selection.slice();
  ids.forEach(id => (flags[id] = 0));
  return flags;
}
