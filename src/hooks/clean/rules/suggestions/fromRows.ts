import { hasCaution, CAUTION } from '../../../operations/rules/cautions';
import { eachOf, type Work } from '../../../work/rules/Work';
import { isSafe, isTakenInBulk } from '../bulkRules';
import { CATEGORIES } from '../categories';
import type { CleanRow, Reason } from '../CleanRow';
import { standingOfCopy, type Surroundings } from '../duplicates/copyCautions';
import type { Sections } from '../Section';
import type { Suggestion } from './Suggestion';
import type { SuggestionSet } from './SuggestionSet';

const { synced, location, inSet } = CAUTION;

/** An image, a video or a chat file whose identical copy lies where it will last. */
export function isPlainExtraCopy(
  row: CleanRow,
  keptCopy: CleanRow | null,
  { withCompanion }: Surroundings,
): boolean {
  return (
    (row.kind === 'image' || row.kind === 'video' || row.folder.source.type === 'chat') &&
    keptCopy !== null &&
    standingOfCopy(keptCopy) !== 'app' &&
    isTakenInBulk(row) &&
    (row.cautions & (synced | location)) === 0 &&
    withCompanion?.has(row.id) === false
  );
}

const BY_REASON: Partial<Record<Reason, Suggestion['id']>> = {
  inSystemBin: 'systemBin',
  smallerCopy: 'smallerCopies',
  oldChatBackup: 'oldChatBackups',
};

const BY_LATER_REASON: Partial<Record<Reason, Suggestion['id']>> = {
  retake: 'retakes',
  darkShot: 'darkShots',
};

/** Another device may not have what stays here, and a companion needs its photo. */
const mayLoseContent = (row: CleanRow): boolean =>
  row.reason !== 'inSystemBin' && (row.cautions & (synced | inSet)) !== 0;

/** Adds the suggestions that come from Clean's own rows. Large or old has none. */
export function* suggestRows(
  set: SuggestionSet,
  sections: Sections,
  surroundings: Surroundings,
): Work<void> {
  const all = CATEGORIES.flatMap(category => (category === 'largeOrOld' ? [] : sections[category]));
  function* eachRow(
    idOf: (row: CleanRow, keptCopy: CleanRow | null) => Suggestion['id'] | undefined,
  ): Work<void> {
    for (const { items, keptCopy } of all) {
      yield* eachOf(items, row => {
        const id = set.isFree(row.id) ? idOf(row, keptCopy) : undefined;
        if (id) set.add(set.suggestion(id), row);
      });
      yield;
    }
  }

  for (const { keptCopy } of all) if (keptCopy) set.leaveOut(keptCopy.id);
  yield* eachRow((row, keptCopy) => {
    if (!isTakenInBulk(row)) {
      set.leaveOut(row.id);
      return undefined;
    }
    if (isSafe(row)) return 'safe';
    if (row.reason === 'spareCopy')
      return isPlainExtraCopy(row, keptCopy, surroundings) ? 'extraCopies' : undefined;
    return mayLoseContent(row) ? undefined : BY_REASON[row.reason];
  });
  // An archive goes only while all its files stay, so it gives way to what is suggested already.
  for (const row of sections.unpackedArchive.flatMap(section => section.items)) {
    const fileIds = typeof row.evidence === 'object' ? row.evidence : [];
    if (!set.isFree(row.id) || fileIds.some(set.isSuggested) || hasCaution(row.cautions, 'synced'))
      set.leaveOut(row.id);
    else set.add(set.suggestion('unpackedArchives'), row);
    fileIds.forEach(set.leaveOut);
  }
  yield* eachRow(row =>
    row.category === 'leftover' ? 'appLeftovers' : BY_LATER_REASON[row.reason],
  );
}
