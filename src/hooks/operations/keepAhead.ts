import differenceBy from 'lodash/differenceBy';
import type { AppThunk } from '../app/RootState';
import { presentFolders, type FileIndex } from '../fileIndex/rules/FileIndex';
import { absolutePathOf } from '../fileIndex/rules/IndexedFile';
import { caseless } from '../fileIndex/rules/names';
import { entriesMoved, selectKeepList } from '../keepList/keepListSlice';
import {
  entriesAfterMove,
  type Follower,
  type Relocation,
} from '../keepList/rules/entriesAfterMove';
import { KeepList, keyOf, volumeNameOf, type KeepEntry } from '../keepList/rules/KeepList';
import type { OperationRun } from './OperationRun';
import { pathAfter, prefixAfterRename, type Transfer } from './rules/Transfer';

const entriesOf = (followers: readonly Follower[]): KeepEntry[] =>
  followers.map(({ entry }) => entry);

/** Those of the entries that name a file or a folder of the index. */
function entriesThere(entries: readonly KeepEntry[], index: FileIndex): Set<KeepEntry> {
  const ofFiles = new KeepList(entries.filter(entry => !entry.isFolder));
  const ofFolders = entries.filter(entry => entry.isFolder);
  const folders = ofFolders.length > 0 ? [...presentFolders(index).values()] : [];
  const keys = new Set(
    folders.map(({ volume, path }) => keyOf({ volume: volumeNameOf(volume), path })),
  );
  return new Set([
    ...index.present.files.filter(ofFiles.has).flatMap(file => ofFiles.entriesOf(file)),
    ...ofFolders.filter(entry => keys.has(keyOf(entry))),
  ]);
}

/** Parents first. The files of a renamed folder have no routes, so those with entries of their own are named here. */
function folderMovesOf(
  { folders, renamedFolder }: Transfer,
  index: FileIndex,
  list: KeepList,
): Record<'folders' | 'files', Relocation[]> {
  if (!renamedFolder) {
    const moves = folders.map(({ from, prefix }) => ({ from: from.prefix, to: prefix }));
    return { folders: moves.reverse(), files: [] };
  }
  const [from, to] = [renamedFolder.from.prefix, prefixAfterRename(renamedFolder)];
  const ofFiles = new KeepList(list.entries.filter(entry => !entry.isFolder));
  const paths = index.present.files.filter(ofFiles.has).map(absolutePathOf);
  return {
    folders: [{ from, to }],
    files: paths
      .filter(path => path.startsWith(from))
      .map(path => ({ from: path, to: to + path.slice(from.length) })),
  };
}

/**
 * Puts the places that kept files are going to on the Keep list, before they go: a kill then leaves none unprotected.
 * The result, once the run has ended, leaves only the entries for where the files really are.
 */
export function keepAhead(run: OperationRun): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { transfer } = run;
    const [list, before] = [selectKeepList(getState()), getState().fileIndex.index];
    if (!transfer || !before || run.name === 'copy' || list.entries.length === 0) return () => {};
    const moves = folderMovesOf(transfer, before, list);
    const followersOf = (folders: Relocation[], files: Relocation[]): Follower[] =>
      entriesAfterMove(list.entries, {
        folders,
        volumes: before.volumes,
        files: [...moves.files, ...files],
      });
    const routes = transfer.routes.filter(({ item }) => list.has(item));
    const planned = routes.map(route => ({
      from: absolutePathOf(route.item),
      to: pathAfter(route),
    }));
    const ahead = differenceBy(entriesOf(followersOf(moves.folders, planned)), list.entries, keyOf);
    if (ahead.length > 0) dispatch(entriesMoved({ added: ahead, removed: [] }));

    return () => {
      const { index, hasAllThatWasSent } = getState().fileIndex;
      if (!index || !hasAllThatWasSent || !run.hasEnded) return;
      const keptIds = new Set(routes.map(({ item }) => item.id));
      const arrived = run.arrivals
        .filter(({ item }) => keptIds.has(item.id))
        .map(({ item, absolutePath }) => ({ from: absolutePathOf(item), to: absolutePath }));
      const prefixes = new Set(
        moves.folders.length > 0 ? [...presentFolders(index).keys()].map(caseless) : [],
      );
      const folders = moves.folders.filter(({ to }) => prefixes.has(caseless(to)));
      const followers = run.hasDoneAnything ? followersOf(folders, arrived) : [];
      if (ahead.length + followers.length === 0) return;
      const arrivedThere = entriesThere(entriesOf(followers), index);
      const standing = followers.filter(({ entry }) => arrivedThere.has(entry));
      const replaced = standing.flatMap(({ replaces }) => replaces ?? []);
      const stillThere = entriesThere(replaced, index);
      const removed = [...ahead, ...replaced.filter(entry => !stillThere.has(entry))];
      dispatch(entriesMoved({ added: entriesOf(standing), removed }));
    };
  };
}
