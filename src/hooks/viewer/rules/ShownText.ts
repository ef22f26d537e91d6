import type { TextStart } from 'storage-module';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { isText } from '../../fileIndex/rules/mimeTypes';
import { paragraphsOf } from './paragraphs';

export interface ShownText {
  paragraphs: string[];
  isCut: boolean;
  /** Some of its bytes did not decode. */
  hasGaps: boolean;
}

/** A file that is not named as text is no text if it holds a zero byte. */
export function shownTextOf(file: IndexedFile, { text, isCut }: TextStart): ShownText | null {
  if (!isText(file) && text.includes('\0')) return null;
  const shown = text.replaceAll('\0', '\uFFFD');
  return { paragraphs: paragraphsOf(shown), isCut, hasGaps: shown.includes('\uFFFD') };
}
