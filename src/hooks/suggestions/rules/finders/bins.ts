import { BIN_FOLDER } from 'storage-module';
import { isBinned } from '../../../fileIndex/rules/binPlace';
import { joined } from '../../../work/rules/joined';
import { filtered } from '../../../work/rules/Work';
import type { Finder } from '../Finder';
import { rowsWhere } from './rowsWhere';

export const findOwnBin: Finder = function* ({ filesBySource }) {
  const bins = [...filesBySource].flatMap(([source, files]) =>
    source.type === 'folder' && source.folder.path.toLowerCase() === BIN_FOLDER.toLowerCase()
      ? [files]
      : [],
  );
  return [{ files: yield* filtered(joined(bins), isBinned) }];
};

export const findSystemBin: Finder = function* ({ sections }) {
  return [{ files: yield* rowsWhere(sections.trashed, () => true) }];
};
