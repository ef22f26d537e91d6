import { hasCaution } from '../../../operations/rules/cautions';
import { isSafe } from '../../../scan/rules/bulkRules';
import type { Finder } from '../Finder';
import { rowsWhere } from './rowsWhere';

export const findSafe: Finder = function* ({ sections, copies }) {
  const { tempDownload, oldInstaller, leftover } = sections;
  const junk = yield* rowsWhere([...tempDownload, ...oldInstaller, ...leftover], isSafe);
  return [{ files: junk.concat(copies.safe) }];
};

/** Another device may not have the backups that stay here. */
export const findOldChatBackups: Finder = function* ({ sections }) {
  const files = yield* rowsWhere(
    sections.leftover,
    row => row.reason === 'oldChatBackup' && !hasCaution(row.cautions, 'synced'),
  );
  return [{ files }];
};

export const findAppLeftovers: Finder = function* ({ sections }) {
  return [{ files: yield* rowsWhere(sections.leftover, row => row.reason !== 'oldChatBackup') }];
};
