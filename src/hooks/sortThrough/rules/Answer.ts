import hash from '@emotion/hash';
import { contentKeyOf } from '../../decisions/rules/Decisions';
import { absolutePathOf, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { evidenceKindOf } from '../../operations/rules/evidence';
import { isCleanRow } from '../../scan/rules/CleanRow';

export const ANSWERS = ['discard', 'keep', 'skip'] as const;

export type Answer = (typeof ANSWERS)[number];

/** What the owner said of one file. */
export type Answered = readonly [key: string, answer: Answer];

/** It reveals no name. With the hash of the path, discarding one of two identical files does not discard the other. */
export const placeKeyOf = (file: IndexedFile): string =>
  `${contentKeyOf(file)}-${hash(absolutePathOf(file))}`;

/** Ends the key of a file that was discarded while another was said to stay in its place. Without that one, it is asked about again. */
const RELIED_ON_EVIDENCE = '+';

export function keyFor(file: IndexedFile, answer: Answer): string {
  const relies = answer === 'discard' && isCleanRow(file) && evidenceKindOf(file) !== null;
  return relies ? placeKeyOf(file) + RELIED_ON_EVIDENCE : placeKeyOf(file);
}

/** Every key that an answer about this file can have. */
export function keysOf(file: IndexedFile): string[] {
  const key = placeKeyOf(file);
  return [key, key + RELIED_ON_EVIDENCE];
}
