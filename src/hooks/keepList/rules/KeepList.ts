import type { Volume } from 'storage-module';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { caseless } from '../../fileIndex/rules/names';

export const MAX_KEEP_ENTRIES = 5000;

export const INTERNAL = 'internal';

/** A file, or a folder with all that is or will be below it. */
export interface KeepEntry {
  /** `internal`, or the name under which Android mounts a card. */
  volume: string;
  path: string;
  isFolder: boolean;
  keptAtMs: number;
  /** For a file that was kept in Safety: the SHA-256 under which it was. */
  hash?: string;
}

export function volumeNameOf({ isPrimary, root }: Volume): string {
  return isPrimary ? INTERNAL : root.slice(root.lastIndexOf('/') + 1);
}

export type PathOnVolume = Pick<KeepEntry, 'volume' | 'path'>;

export const keyOf = ({ volume, path }: PathOnVolume): string =>
  caseless(path === '' ? volume : `${volume}/${path}`);

export const byKey = (entries: readonly KeepEntry[]): Map<string, KeepEntry> =>
  new Map(entries.map(entry => [keyOf(entry), entry]));

export const folderAbove = ({ volume, path }: PathOnVolume): PathOnVolume => ({
  volume,
  path: path.slice(0, Math.max(path.lastIndexOf('/'), 0)),
});

/** The value for this path, or for the nearest folder above it. */
export function nearest<Value>(
  values: ReadonlyMap<string, Value>,
  at: PathOnVolume,
): Value | undefined {
  return values.get(keyOf(at)) ?? (at.path ? nearest(values, folderAbove(at)) : undefined);
}

interface FolderFacts {
  key: string;
  /** The entries for this folder and for those above it. */
  covering: readonly KeepEntry[];
  hasEntries: boolean;
}

/** Tells which files the entries cover, at the cost of one lookup for most. */
export class KeepList {
  private readonly byKey: Map<string, KeepEntry>;
  private readonly parentKeys: Set<string>;
  private readonly folders = new WeakMap<Folder, FolderFacts>();

  constructor(readonly entries: readonly KeepEntry[]) {
    this.byKey = byKey(entries);
    this.parentKeys = new Set(
      [...this.byKey.keys()].map(key => key.slice(0, key.lastIndexOf('/'))),
    );
  }

  has = (file: IndexedFile): boolean => this.entries.length > 0 && this.entriesOf(file).length > 0;

  hasFolder(folder: Folder): boolean {
    return this.entriesOfFolder(folder).length > 0;
  }

  /** Its own, and those of the folders above it. */
  entriesOfFolder(folder: Folder): readonly KeepEntry[] {
    return this.factsOf(folder).covering;
  }

  entriesOf({ folder, name }: IndexedFile): readonly KeepEntry[] {
    const { key, covering, hasEntries } = this.factsOf(folder);
    const own = hasEntries && this.byKey.get(`${key}/${caseless(name)}`);
    return own ? [...covering, own] : covering;
  }

  private factsOf(folder: Folder): FolderFacts {
    const known = this.folders.get(folder);
    if (known) return known;
    const key = keyOf({ volume: volumeNameOf(folder.volume), path: folder.path });
    const above = folder.parent ? this.factsOf(folder.parent).covering : [];
    const own = this.byKey.get(key);
    const facts = {
      key,
      covering: own ? [...above, own] : above,
      hasEntries: this.parentKeys.has(key),
    };
    this.folders.set(folder, facts);
    return facts;
  }
}

export const EMPTY_KEEP_LIST = new KeepList([]);
