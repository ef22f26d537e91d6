import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { Folder } from '../../../fileIndex/rules/Folder';
import { absolutePathOf, type IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { caseless } from '../../../fileIndex/rules/names';
import { eachOf, filtered, type Work } from '../../../work/rules/Work';
import { prefixAbove, prefixesAbove } from '../../rules/Route';
import { withMark } from './nameParts';

export interface NamingRules {
  /** What goes in brackets after a name that is taken, at the first try and at each further one. */
  markOf(attempt: number): string;
  /** For an Undo: what was there before the operation, and so lay beside the names that come back, in whatever letter case. */
  wasThere?: { file(file: IndexedFile): boolean; folder(folder: Folder): boolean };
}

export interface ArrivalFolder {
  prefix: string;
  merges: boolean;
  isRenamed: boolean;
}

/** The names that are taken where a transfer goes, in any letter case. Each name that it gives out is taken from then on. */
export class NamesAtDestination {
  /** The folders that are there, and whose entries it knows. */
  readonly folderIds: number[] = [];
  /** By a path without its letter case: how many files and folders have it. */
  private readonly holders = new Map<string, number>();
  /** Paths that are taken only as they are spelled. */
  private readonly exactPaths = new Set<string>();
  private readonly folders = new Map<string, ArrivalFolder>();
  private readonly foldersByKey = new Map<string, ArrivalFolder>();

  private constructor(private readonly rules: NamingRules) {}

  static *around(
    index: FileIndex,
    prefixes: Iterable<string>,
    rules: NamingRules,
  ): Work<NamesAtDestination> {
    const names = new NamesAtDestination(rules);
    const keys = new Set([...prefixesAbove(prefixes)].map(caseless));
    const present = [...presentFolders(index).values()];
    const onTheWay = new Set(yield* filtered(present, ({ prefix }) => keys.has(caseless(prefix))));
    for (const { id } of onTheWay) names.folderIds.push(id);
    yield* eachOf(present, folder => {
      if (!folder.parent || onTheWay.has(folder.parent))
        names.addFolder(
          folder.prefix,
          { prefix: folder.prefix, merges: true, isRenamed: false },
          rules.wasThere?.folder(folder),
        );
    });
    yield* eachOf(index.present.files, file => {
      if (onTheWay.has(file.folder)) names.take(absolutePathOf(file), rules.wasThere?.file(file));
    });
    return names;
  }

  /** A file that is being renamed does not stand in its own way at `ownPath`. */
  isFree(path: string, ownPath?: string): boolean {
    const key = caseless(path);
    const ownCount = ownPath !== undefined && caseless(ownPath) === key ? 1 : 0;
    return !this.exactPaths.has(path) && (this.holders.get(key) ?? 0) <= ownCount;
  }

  take(path: string, isExact = this.rules.wasThere !== undefined): void {
    const key = isExact ? null : caseless(path);
    if (key === null) this.exactPaths.add(path);
    else this.holders.set(key, (this.holders.get(key) ?? 0) + 1);
  }

  /** The folder that has this name already, or else a new one. Where a file has the name, the new one gets a mark. */
  folderFor(wanted: string): ArrivalFolder {
    const known = this.folders.get(wanted);
    if (known || wanted.length <= 1)
      return known ?? { prefix: wanted, merges: false, isRenamed: false };
    const parent = this.folderFor(prefixAbove(wanted));
    const name = wanted.slice(prefixAbove(wanted).length, -1);
    const own = `${parent.prefix}${name}/`;
    let folder = this.folders.get(own) ?? this.foldersByKey.get(caseless(own));
    if (!folder) {
      let path = parent.prefix + name;
      for (let attempt = 1; !this.isFree(path); attempt++)
        path = parent.prefix + withMark(name, this.rules.markOf(attempt), name);
      const prefix = `${path}/`;
      folder = { prefix, merges: false, isRenamed: parent.isRenamed || prefix !== own };
      this.addFolder(own, folder);
    }
    this.folders.set(wanted, folder);
    return folder;
  }

  private addFolder(
    wanted: string,
    folder: ArrivalFolder,
    isExact = this.rules.wasThere !== undefined,
  ): void {
    this.folders.set(wanted, folder);
    if (!isExact) this.foldersByKey.set(caseless(wanted), folder);
    this.take(folder.prefix.slice(0, -1), isExact);
  }
}
