import sortBy from 'lodash/sortBy';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { tallyOf } from '../../fileIndex/rules/Tally';
import { joined } from '../../work/rules/joined';
import { inTierOrder, rowOfSuggestion, type SuggestionId } from './suggestionTable';

/** One thing that could go, or a part of it. A file is in one suggestion at most. */
export interface Suggestion {
  id: SuggestionId;
  /** It stays the same from scan to scan. */
  key: string;
  /** The chat app that it is of, or a part's folder. */
  subject: string | null;
  isPart: boolean;
  /** Those of all its parts, but for the ones that stand apart. */
  files: readonly IndexedFile[];
  bytes: number;
  /** For one that goes by age. */
  ageDays: number | null;
  parts: readonly Suggestion[];
  /** For a part whose files exist nowhere else. No checkbox takes them. */
  standsApart: boolean;
  /** For a part of copies: where their kept copies lie. */
  keptIn: Folder | null;
}

export const hasCheckbox = ({ id, isPart, standsApart }: Suggestion): boolean =>
  isPart ? !standsApart : !rowOfSuggestion(id).isChosenInside;

/** With these parts, largest first, and with their files. Empty parts are dropped. */
export function withParts(suggestion: Suggestion, parts: readonly Suggestion[]): Suggestion {
  const filled = sortBy(
    parts.filter(part => part.files.length + part.parts.length > 0),
    'standsApart',
    part => -part.bytes,
  );
  const files = joined(filled.flatMap(part => (part.standsApart ? [] : [part.files])));
  return { ...suggestion, parts: filled, files, bytes: tallyOf(files).bytes };
}

/** The same object if all its files pass the test. */
function withOnly(suggestion: Suggestion, test: (file: IndexedFile) => boolean): Suggestion {
  if (suggestion.parts.length > 0) {
    const parts = suggestion.parts.map(part => withOnly(part, test));
    const isWhole = parts.every((part, at) => part === suggestion.parts[at]);
    return isWhole ? suggestion : withParts(suggestion, parts);
  }
  if (suggestion.files.every(test)) return suggestion;
  const files = suggestion.files.filter(test);
  return { ...suggestion, files, bytes: tallyOf(files).bytes };
}

/** Each with only the files that pass the test, and without those that this empties. */
export function narrowed(
  suggestions: readonly Suggestion[],
  test: (file: IndexedFile) => boolean,
): Suggestion[] {
  return inTierOrder(
    suggestions.flatMap(whole => {
      const rest = withOnly(whole, test);
      return rest === whole || rest.files.length + rest.parts.length > 0 ? [rest] : [];
    }),
  );
}

export const onInternalStorage = (suggestions: readonly Suggestion[]): Suggestion[] =>
  narrowed(suggestions, file => file.folder.volume.isPrimary);

/** Those without parts, and the last parts of the others. Together they hold each file once. */
export const innermostOf = (suggestions: readonly Suggestion[]): Suggestion[] =>
  suggestions.flatMap(each => (each.parts.length > 0 ? innermostOf(each.parts) : each));

/** The suggestion or the part with this key. */
export function withKey(suggestions: readonly Suggestion[], key: string): Suggestion | undefined {
  for (const each of suggestions) {
    const found = each.key === key ? each : withKey(each.parts, key);
    if (found) return found;
  }
  return undefined;
}
