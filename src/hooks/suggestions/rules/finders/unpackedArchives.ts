import sumBy from 'lodash/sumBy';
import { filesWithIds } from '../../../fileIndex/rules/FileIndex';
import { isAtLeast, standingOf } from '../../../fileIndex/rules/Standing';
import { hasCaution } from '../../../operations/rules/cautions';
import { evidenceIdsOf } from '../../../operations/rules/evidence';
import type { CleanRow } from '../../../scan/rules/CleanRow';
import { isTemporary } from '../../../scan/rules/duplicates/copyCautions';
import type { Finder } from '../Finder';
import { rowsWhere } from './rowsWhere';

/** Deeper in `Documents`, an archive may be part of a project. */
const liesLoose = ({ folder }: CleanRow): boolean =>
  standingOf(folder) === 'inbox' || /^documents$/i.test(folder.path);

const staysInAsGoodAPlace = ({ folder, unpackedIn }: CleanRow): boolean =>
  unpackedIn?.volume.root === folder.volume.root &&
  isAtLeast(standingOf(unpackedIn), standingOf(folder));

/** Where some of an archive's files could go as copies instead, the larger gain wins. */
export const findUnpackedArchives: Finder = function* ({ sections, copies, found }) {
  if (sections.unpackedArchive.length === 0) return [];
  const copyIds = new Set(copies.safe.concat(copies.extra).map(copy => copy.id));
  const files = yield* rowsWhere(sections.unpackedArchive, row => {
    if (!liesLoose(row) || !staysInAsGoodAPlace(row) || hasCaution(row.cautions, 'synced'))
      return false;
    const unpacked = filesWithIds(found.classified.index, evidenceIdsOf(row));
    const gainOfCopies = sumBy(unpacked, file => (copyIds.has(file.id) ? file.sizeBytes : 0));
    return row.sizeBytes >= gainOfCopies && !unpacked.some(isTemporary);
  });
  return [{ files }];
};
