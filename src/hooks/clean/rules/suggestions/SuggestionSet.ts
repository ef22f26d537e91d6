import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { inTierOrder, type Suggestion } from './Suggestion';

type Growing = Suggestion & { files: IndexedFile[] };

const [FREE, STAYS, SUGGESTED] = [0, 1, 2];

/** Suggestions while they are being put together. It sees to it that a file is in one at most, and one that stays in none. */
export class SuggestionSet {
  private readonly byKey = new Map<string, Growing>();
  /** By id. */
  private readonly states: Uint8Array;

  constructor(idCount: number) {
    this.states = new Uint8Array(idCount);
  }

  isFree = (id: number): boolean => this.states[id] === FREE;

  isSuggested = (id: number): boolean => this.states[id] === SUGGESTED;

  leaveOut = (id: number): void => {
    if (this.isFree(id)) this.states[id] = STAYS;
  };

  /** It is made at the first call. */
  suggestion(id: Suggestion['id'], subject: string | null = null): Growing {
    const key = subject === null ? id : `${id} ${subject.toLowerCase()}`;
    const found = this.byKey.get(key) ?? {
      id,
      key,
      subject,
      files: [],
      bytes: 0,
      ageDays: null,
      parts: [],
    };
    this.byKey.set(key, found);
    return found;
  }

  add(suggestion: Growing, file: IndexedFile): void {
    if (this.states[file.id] !== FREE) return;
    this.states[file.id] = SUGGESTED;
    suggestion.files.push(file);
    suggestion.bytes += file.sizeBytes;
  }

  /** One whose chips were used stays even when it is empty, so that they can be used again. */
  all(ages: Readonly<Record<string, number>>): Suggestion[] {
    return inTierOrder(
      [...this.byKey.values()].filter(({ files, key }) => files.length > 0 || key in ages),
    );
  }
}
