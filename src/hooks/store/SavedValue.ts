import attempt from 'lodash/attempt';
import pickBy from 'lodash/pickBy';
import * as v from 'valibot';
import type { KeyValueStore } from './Services';

const FORMAT_VERSION = 1;

export interface SavedFormat<State> {
  schema: v.GenericSchema<unknown, State>;
  /** What can still be used of a value that does not fit the schema. */
  salvage(damaged: unknown): State | undefined;
  /** Joins what was read with what has happened in the app meanwhile. */
  merge(saved: State, current: State): State;
}

/** For a few independent fields: those that were changed in the app win over the saved ones. */
export function flatFormat<State extends object>(
  schema: SavedFormat<State>['schema'],
  initial: State,
): SavedFormat<State> {
  return {
    schema,
    salvage: () => undefined,
    merge: (saved, current) => ({
      ...saved,
      ...pickBy(current, (value, field) => value !== initial[field as keyof State]),
    }),
  };
}

export interface SavedStatus {
  /** Reading failed, or a later release wrote the value. Nothing is written over it. */
  isUnread: boolean;
  /** The value was damaged, and is set aside. */
  wasDamaged: boolean;
  /** The last write failed. */
  isUnsaved: boolean;
}

interface Stored<State> {
  text: string | null;
  value: unknown;
  parsed: v.SafeParseResult<SavedFormat<State>['schema']>;
}

const fromLaterRelease = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });

/**
 * One key of the key-value store, as redux-persist's storage.
 *
 * Left alone, redux-persist writes the initial state over whatever it could not read. Here nothing is
 * written before a read has succeeded, and a damaged value is copied aside before it is replaced.
 */
export class SavedValue<State extends object> {
  private isWritable = false;
  private damagedCopy: 'none' | 'toMake' | 'toRemove' = 'none';
  private storedText: string | null = null;
  private wantedText: string | null = null;
  private writes = Promise.resolve();

  constructor(
    private readonly key: string,
    readonly format: SavedFormat<State>,
    private readonly store: KeyValueStore,
    private readonly report: (change: Partial<SavedStatus>) => void,
  ) {}

  /** Never rejects. */
  async read(): Promise<State | undefined> {
    let stored = await this.load();
    // The fault may lie in one reading, and not in what is stored.
    if (stored?.text && !stored.parsed.success) stored = await this.load();
    // Another read, or `discard`, came first, and what it led to may be newer than this one.
    if (this.isWritable) return undefined;
    this.isWritable = stored !== null && !v.is(fromLaterRelease, stored.value);
    // Whatever was waiting to be written lacks what was just read.
    this.wantedText = null;
    this.report({ isUnread: !this.isWritable });
    if (!this.isWritable || !stored?.text) return undefined;
    this.storedText = stored.text;
    if (stored.parsed.success) return stored.parsed.output;
    this.damagedCopy = 'toMake';
    this.report({ wasDamaged: true });
    return this.format.salvage(stored.value);
  }

  /** Never rejects. */
  write(state: State): Promise<void> {
    this.wantedText = JSON.stringify({ version: FORMAT_VERSION, ...state, _persist: undefined });
    return this.flush();
  }

  /** Writes the newest state, unless that has been done. */
  flush(): Promise<void> {
    this.writes = this.writes.then(() => this.writeWanted());
    return this.writes;
  }

  /** The owner wants what is stored gone, whether or not it can be read. */
  discard(): void {
    this.isWritable = true;
    this.damagedCopy = 'toRemove';
    this.report({ isUnread: false, wasDamaged: false });
  }

  /** Null when reading fails. */
  private load(): Promise<Stored<State> | null> {
    return this.store.getItem(this.key).then(
      text => {
        const value: unknown = attempt(JSON.parse, text);
        return { text, value, parsed: v.safeParse(this.format.schema, value) };
      },
      () => null,
    );
  }

  private async writeWanted(): Promise<void> {
    const text = this.wantedText;
    if (!this.isWritable || text === null) return;
    try {
      await this.settleDamagedCopy();
      if (text !== this.storedText) await this.store.setItem(this.key, text);
      this.storedText = text;
      this.report({ isUnsaved: false });
    } catch {
      this.report({ isUnsaved: true });
    }
  }

  private async settleDamagedCopy(): Promise<void> {
    const copyKey = `${this.key}.damaged`;
    const task = this.damagedCopy;
    if (task === 'toRemove') await this.store.removeItem(copyKey);
    if (task === 'toMake') {
      const earlier = await this.store.getItem(copyKey);
      await this.store.setItem(copyKey, [earlier, this.storedText].filter(Boolean).join('\n'));
    }
    if (this.damagedCopy === task) this.damagedCopy = 'none';
  }
}
