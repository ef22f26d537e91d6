import type { KeyValueStore } from '../store/Services';
import { within } from '../work/within';
import { decode, versionOf, type Decoded, type SavedFormat } from './SavedFormat';

/** Nothing waits longer than this for the store: a deletion must start and stop even if it never answers. */
export const PATIENCE_MS = 1000;

export interface SavedStatus {
  /** Reading failed, or a later release wrote the value. Nothing is written over it. */
  isUnread: boolean;
  /** The value was damaged, and is set aside. */
  wasDamaged: boolean;
  /** The last write failed. */
  isUnsaved: boolean;
}

interface Stored<State> extends Partial<Decoded<State>> {
  text: string | null;
}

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
  /** It is saved with the value that replaces the damaged one, so that closing the app does not hide the loss. */
  private isDamageUnheard = false;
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
    if (stored?.isDamaged) stored = await this.load();
    // Another read, or `discard`, came first, and what it led to may be newer than this one.
    if (this.isWritable) return undefined;
    this.isWritable = stored !== null;
    // Whatever was waiting to be written lacks what was just read.
    this.wantedText = null;
    this.storedText = stored?.text ?? null;
    if (stored?.isDamaged) this.damagedCopy = 'toMake';
    this.isDamageUnheard = stored?.isDamaged === true || stored?.wasDamaged === true;
    this.report({ isUnread: !this.isWritable, wasDamaged: this.isDamageUnheard });
    return stored?.state;
  }

  write(state: State): void {
    const version = versionOf(this.format);
    const wasDamaged = this.isDamageUnheard || undefined;
    const fields = this.format.write?.(state) ?? state;
    this.wantedText = JSON.stringify({ version, ...fields, wasDamaged, _persist: undefined });
    this.flush();
  }

  /** The owner has heard of the damage. `state` is the present one. */
  acknowledgeDamage(state: State): void {
    if (!this.isDamageUnheard) return;
    this.isDamageUnheard = false;
    this.report({ wasDamaged: false });
    this.write(state);
  }

  /** Writes the newest state, unless that has been done. A write that is slow counts as failed until it lands. */
  async flush(): Promise<void> {
    this.writes = this.writes.then(() => this.writeWanted());
    if ((await within(PATIENCE_MS, this.writes, 'late')) === 'late')
      this.report({ isUnsaved: true });
  }

  /** Whether damaged data is stored under this key, or is set aside beside it. Never rejects. */
  async holdsDamagedData(): Promise<boolean> {
    if (this.damagedCopy !== 'none') return true;
    return (await this.store.getItem(this.copyKey).catch(() => null)) !== null;
  }

  /** The owner wants what is stored gone, whether or not it can be read. */
  discard(): void {
    this.isWritable = true;
    this.damagedCopy = 'toRemove';
    this.isDamageUnheard = false;
    this.report({ isUnread: false, wasDamaged: false });
  }

  private get copyKey(): string {
    return `${this.key}.damaged`;
  }

  /** Null when reading fails, or a later release wrote the value. */
  private load(): Promise<Stored<State> | null> {
    return this.store.getItem(this.key).then(
      text => {
        const decoded = text === null ? {} : decode(this.format, text);
        return decoded && { text, ...decoded };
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
    const task = this.damagedCopy;
    if (task === 'toRemove') await this.store.removeItem(this.copyKey);
    if (task === 'toMake' && this.storedText) {
      const earlier = await this.store.getItem(this.copyKey);
      // While the value cannot be replaced, each launch finds the same damage.
      if (!earlier?.endsWith(this.storedText)) {
        await this.store.setItem(
          this.copyKey,
          [earlier, this.storedText].filter(Boolean).join('\n'),
        );
      }
    }
    if (this.damagedCopy === task) this.damagedCopy = 'none';
  }
}
