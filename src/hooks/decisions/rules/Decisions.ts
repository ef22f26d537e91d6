import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

/** A file's size and date. It reveals no name, and holds when the file is moved or renamed. */
export const contentKeyOf = ({ sizeBytes, modifiedMs }: IndexedFile): string =>
  `${sizeBytes.toString(36)}-${(modifiedMs ?? 0).toString(36)}`;

/** Of any key that starts with a `contentKeyOf`. Most files can be told from all keys by their size alone. */
export const sizeInKey = (key: string): number => parseInt(key, 36);

/** The files that the owner chose to keep, by their keys, with the newest choice first. */
export interface DecisionKeys {
  /** By "Keep all", or by Keep in Sort through. */
  keys: readonly string[];
  /** By "Make this the best". */
  bestKeys: readonly string[];
  /** The key of an identical copy, with that of the kept file. The copy takes its place if that one is lost. */
  twins: readonly (readonly [twinKey: string, key: string])[];
}

export const NO_DECISION_KEYS: DecisionKeys = { keys: [], bestKeys: [], twins: [] };

/** Tells which files the owner chose to keep. */
export class Decisions {
  private readonly kept: Set<string>;
  private readonly best: Set<string>;
  private readonly twins: Map<string, string>;
  private readonly sizesBytes: Set<number>;

  constructor({ keys, bestKeys, twins }: DecisionKeys) {
    this.kept = new Set([...keys, ...bestKeys]);
    this.best = new Set(bestKeys);
    this.twins = new Map(twins);
    this.sizesBytes = new Set([...this.kept].map(sizeInKey));
  }

  get isEmpty(): boolean {
    return this.kept.size === 0;
  }

  isKept = (file: IndexedFile): boolean =>
    this.sizesBytes.has(file.sizeBytes) && this.kept.has(contentKeyOf(file));

  isKeptOrTwin = (file: IndexedFile): boolean => this.isOrHasTwinIn(this.kept, file);

  isBest = (file: IndexedFile): boolean => this.isOrHasTwinIn(this.best, file);

  /** The file's own key, and that of the kept file whose twin it is. */
  keysOf(file: IndexedFile): string[] {
    const key = contentKeyOf(file);
    return [key, this.twins.get(key) ?? key];
  }

  private isOrHasTwinIn(keys: Set<string>, file: IndexedFile): boolean {
    return this.sizesBytes.has(file.sizeBytes) && this.keysOf(file).some(key => keys.has(key));
  }
}

export const NO_DECISIONS = new Decisions(NO_DECISION_KEYS);
