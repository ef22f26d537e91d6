import {
  isSentFolder,
  isSurelyChatFolder,
  TRANSFER_FOLDER,
} from '../../fileIndex/rules/appFolders';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { standingOf } from '../../fileIndex/rules/Standing';
import { CAUTION } from '../../operations/rules/cautions';
import { isSafe } from '../../scan/rules/bulkRules';
import { COPY_CATEGORIES } from '../../scan/rules/categories';
import { toRow, type CleanRow } from '../../scan/rules/CleanRow';
import { isOlderThan } from '../../scan/rules/Criteria';
import {
  cautionsOfCopy,
  hasOtherUse,
  isOneOfSet,
  isTemporary,
  standingOfCopy,
} from '../../scan/rules/duplicates/copyCautions';
import { mostOriginalFirst, originalOf } from '../../scan/rules/duplicates/CopyGroup';
import type { Found } from '../../scan/rules/Found';
import { eachOf, type Work } from '../../work/rules/Work';

/** The copies that cards can offer, each with its group's original as its kept copy. */
export interface CardCopies {
  /** Nobody could miss them. */
  safe: CleanRow[];
  /** What a chat or a transfer app has left. */
  extra: CleanRow[];
  /** An album, a project or another app would lose them. */
  filed: CleanRow[];
}

/** Until then its chat is still being read. */
const CHAT_DAYS = 30;

/** On another volume, synced, perhaps the only one with a location, or perhaps unsaved work. */
const NEVER_ON_A_CARD = CAUTION.backup | CAUTION.synced | CAUTION.location | CAUTION.unsaved;

function isReceivedTwin(original: IndexedFile, sent: IndexedFile): boolean {
  const [mine, theirs] = [sent.folder.source, original.folder.source];
  const isOneApp = mine.type === 'chat' && theirs.type === 'chat' && mine.app === theirs.app;
  return isOneApp && isSentFolder(sent.folder) && !isSentFolder(original.folder);
}

function cardFor(row: CleanRow, original: IndexedFile, found: Found): keyof CardCopies | null {
  const isNeeded = isOneOfSet(row, found.surroundings) || hasOtherUse(row, original);
  if (isNeeded || (row.cautions & NEVER_ON_A_CARD) !== 0 || isTemporary(original)) return null;
  const { folder } = row;
  const willLast = standingOfCopy(original) !== 'app';
  if (isSurelyChatFolder(folder)) {
    if (!isOlderThan(CHAT_DAYS, row, found.classified.criteria)) return null;
    return willLast || isReceivedTwin(original, row) ? 'extra' : 'filed';
  }
  if (willLast && TRANSFER_FOLDER.test(folder.path)) return 'extra';
  // Select all also takes a twin within one album. The album may want it twice, so no card calls that safe.
  return isSafe(row) && standingOf(folder) !== 'owner' ? 'safe' : 'filed';
}

/** A group whose kept copy was chosen by hand is left out. A copy that may not go is the original, if its place is as good as any. */
export function* cardCopiesOf(
  found: Found,
  chosenIds: ReadonlySet<number>,
  mayGo: (copy: IndexedFile) => boolean,
): Work<CardCopies> {
  const copies: CardCopies = { safe: [], extra: [], filed: [] };
  const order = mostOriginalFirst(found.surroundings, copy => !mayGo(copy));
  for (const category of COPY_CATEGORIES) {
    yield* eachOf(found.assigned.groups[category], group => {
      if (group.copies.some(({ id }) => chosenIds.has(id))) return;
      const original = originalOf(group, order);
      for (const copy of group.copies) {
        if (copy === original || !mayGo(copy)) continue;
        const cautions = cautionsOfCopy(copy, original, false, found.surroundings);
        const row = toRow(copy, category, 'spareCopy', cautions, original.id);
        const card = cardFor(row, original, found);
        if (card) copies[card].push(Object.assign(row, { isOnCard: true }));
      }
    });
  }
  return copies;
}
