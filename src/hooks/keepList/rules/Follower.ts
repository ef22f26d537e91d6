import type { Volume } from 'storage-module';
import {
  byKey,
  folderAbove,
  keyOf,
  MAX_KEEP_ENTRIES,
  nearest,
  volumeNameOf,
  type KeepEntry,
  type PathOnVolume,
} from './KeepList';

/** By absolute paths. A folder's end in a slash. */
export interface Relocation {
  from: string;
  to: string;
  /** A folder that joins one that was there. The files of that one must not become kept. */
  merges?: boolean;
}

export interface Relocations {
  volumes: readonly Volume[];
  /** Parents first. */
  folders: readonly Relocation[];
  files: readonly Relocation[];
  /** For an Undo: the Keep list as it was before the operation that it takes back. */
  entriesBefore?: readonly KeepEntry[];
}

/** What the Keep list needs if one file or folder does go `from` one path `to` another. */
export interface Follower extends Relocation {
  /** At the new place. A folder that merges has none, since its files and subfolders get their own. */
  entry: KeepEntry | null;
  /** The list did not have that entry. */
  isNew: boolean;
  /** Its own entry at the old place. */
  replaces: KeepEntry | null;
}

function onVolume(volumes: readonly Volume[], absolutePath: string): PathOnVolume {
  const volume = volumes.find(({ root }) => absolutePath.startsWith(`${root}/`));
  const path = absolutePath.slice((volume?.root.length ?? 0) + 1).replace(/\/$/, '');
  return { volume: volume ? volumeNameOf(volume) : '', path };
}

/** Past the list's limit, whole folders stand for the files that had no entry of their own. */
function withinLimit(followers: Follower[], before: ReadonlyMap<string, KeepEntry>): Follower[] {
  const addedCount = followers.filter(({ isNew, replaces }) => isNew && !replaces).length;
  if (before.size + addedCount <= MAX_KEEP_ENTRIES) return followers;
  return followers.map(follower => {
    const { entry, replaces } = follower;
    if (!entry || entry.isFolder || replaces) return follower;
    const wider = { ...entry, ...folderAbove(entry), isFolder: true };
    return { ...follower, entry: wider, isNew: !before.has(keyOf(wider)) };
  });
}

/** What it takes for all that was kept, and nothing else, to be kept after a move. */
export function followersOf(
  entries: readonly KeepEntry[],
  { volumes, folders, files, entriesBefore }: Relocations,
): Follower[] {
  const [before, after] = [byKey(entries), byKey(entries)];
  const beforeUndone = byKey(entriesBefore ?? []);
  const madeSince = byKey(entries.filter(entry => !beforeUndone.has(keyOf(entry))));
  const followers: Follower[] = [];

  function add(move: Relocation, entry: KeepEntry | null, replaces: KeepEntry | null): void {
    if (entry) after.set(keyOf(entry), entry);
    followers.push({ ...move, entry, replaces, isNew: !!entry && !before.has(keyOf(entry)) });
  }

  function follow(move: Relocation, from: PathOnVolume, to: PathOnVolume, isFolder: boolean): void {
    const own = before.get(keyOf(from)) ?? null;
    // A folder gets back the entry that it lost when it merged.
    const lost = isFolder && !after.has(keyOf(to)) && beforeUndone.get(keyOf(to));
    if (lost) return add(move, lost, own);
    const [covering, there] = [nearest(before, from), nearest(after, to)];
    if (!covering || (there && !own)) return;
    // What was kept only while it lay in a kept folder is no longer kept once that move is undone.
    if (!nearest(madeSince, from) && !nearest(beforeUndone, to)) return;
    if (move.merges) return own ? add(move, null, own) : undefined;
    // An entry that an earlier move made ends where the one that it was made from holds.
    const endsThere = there && there !== own && there.keptAtMs === covering.keptAtMs;
    add(move, endsThere ? there : { ...covering, ...to, isFolder }, own);
  }

  const pathsOf = (move: Relocation): [Relocation, PathOnVolume, PathOnVolume] => [
    move,
    onVolume(volumes, move.from),
    onVolume(volumes, move.to),
  ];
  const [folderMoves, fileMoves] = [folders.map(pathsOf), files.map(pathsOf)];
  for (const move of folderMoves) follow(...move, true);
  for (const move of fileMoves) follow(...move, false);

  // The entries that are left go with the folder that they lie in, as in a folder that is renamed whole.
  const byFolder = new Map(folderMoves.map(move => [keyOf(move[1]), move]));
  const fileKeys = new Set(fileMoves.map(([, from]) => keyOf(from)));
  for (const [key, entry] of before) {
    const [move, from, to] = nearest(byFolder, entry) ?? [];
    if (!move || !from || !to || move.merges || byFolder.has(key) || fileKeys.has(key)) continue;
    const below = entry.path.split('/').slice(from.path.split('/').length);
    add(move, { ...entry, ...to, path: [to.path, ...below].join('/') }, entry);
  }
  return withinLimit(followers, before);
}
