import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { emptyTally, tallyOf, type Tally } from '../../fileIndex/rules/Tally';

/** One byte per file id: a tick copies it in microseconds, however many files there are. Never changed in place. */
export type Selection = Uint8Array;

export const NO_SELECTION: Selection = new Uint8Array();

export const isSelected = (selection: Selection, file: Pick<IndexedFile, 'id'>): boolean =>
  selection[file.id] === 1;

export function selectedAmong<File extends IndexedFile>(
  selection: Selection,
  files: readonly File[],
): File[] {
  const selected: File[] = [];
  for (let at = 0; at < files.length; at++) {
    const file = files[at] as File;
    if (selection[file.id] === 1) selected.push(file);
  }
  return selected;
}

export function selectedCount(selection: Selection): number {
  let count = 0;
  for (let id = 0; id < selection.length; id++) count += selection[id] ?? 0;
  return count;
}

function lengthened(selection: Selection, length: number): Uint8Array<ArrayBuffer> {
  const flags = new Uint8Array(length);
  flags.set(selection);
  return flags;
}

export function withTicks(
  selection: Selection,
  files: readonly Pick<IndexedFile, 'id'>[],
  isTicked: boolean,
): Selection {
  if (files.length === 0) return selection;
  let flags = selection.slice();
  const flag = Number(isTicked);
  for (let at = 0; at < files.length; at++) {
    const id = files[at]?.id ?? 0;
    if (id >= flags.length) flags = lengthened(flags, 2 * id + 1);
    flags[id] = flag;
  }
  return flags;
}

const SHORT_LIST = 256;

/** Each tick totals long lists anew, and reading these is far quicker than visiting their files. */
const columnsByList = new WeakMap<
  readonly IndexedFile[],
  { ids: Int32Array; sizes: Float64Array }
>();

/** Of those among `files` that are selected. */
export function selectedTotal(selection: Selection, files: readonly IndexedFile[]): Tally {
  const total = emptyTally();
  if (selection === NO_SELECTION) return total;
  if (files.length <= SHORT_LIST) return tallyOf(files, file => isSelected(selection, file));
  const { ids, sizes } = columnsByList.get(files) ?? columnsOf(files);
  for (let at = 0; at < ids.length; at++) {
    if (selection[ids[at] ?? -1] !== 1) continue;
    total.count++;
    total.bytes += sizes[at] ?? 0;
  }
  return total;
}

function columnsOf(files: readonly IndexedFile[]): { ids: Int32Array; sizes: Float64Array } {
  const columns = { ids: new Int32Array(files.length), sizes: new Float64Array(files.length) };
  files.forEach((file, at) => {
    columns.ids[at] = file.id;
    columns.sizes[at] = file.sizeBytes;
  });
  columnsByList.set(files, columns);
  return columns;
}
