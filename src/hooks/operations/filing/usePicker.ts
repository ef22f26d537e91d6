import sortBy from 'lodash/sortBy';
import { useEffect, useMemo } from 'react';
import { presentFolders, type FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import { folded, naturalKey } from '../../fileIndex/rules/names';
import { useKnownIndex } from '../../fileIndex/useIndex';
import { volumeNameOf } from '../../keepList/rules/KeepList';
import { useAppDispatch, useAppSelector } from '../../store/useStore';
import type { OnClash } from '../rules/Transfer';
import { transferChosen, type Clashes } from './filingActions';
import { folderEntered, pickingChanged, type Picking } from './filingSlice';
import { problemOf, type DestinationProblem } from './rules/transferTo';
import { useLoad, type CountedLoad } from './useLoad';

export interface Picker extends Pick<Picking, 'name' | 'chosen'> {
  load: CountedLoad;
  folder: Folder;
  /** By name. Hidden ones, and those that are being moved, are no destinations. */
  subfolders: Folder[];
  /** The top folder of each volume. */
  roots: Folder[];
  recentPlaces: Folder[];
  freeBytes: number | null;
  problem: DestinationProblem | null;
  enter(folder: Folder): void;
  /** "Move here" or "Copy here". */
  start(onClash?: OnClash): Promise<Clashes | null>;
}

function subfoldersOf(index: FileIndex, parent: Folder, { chosen }: Picking): Folder[] {
  const going = new Set(chosen.folders.map(({ prefix }) => prefix));
  const subfolders = [...presentFolders(index).values()].filter(
    folder => folder.parent === parent && !folder.isHidden && !going.has(folder.prefix),
  );
  return sortBy(subfolders, ({ name }) => naturalKey(folded(name)));
}

/** Null while there is nothing to show. The picking ends with the page that uses this. */
export function usePicker(): Picker | null {
  const dispatch = useAppDispatch();
  const index = useKnownIndex();
  const picking = useAppSelector(({ filing }) => filing.picking);
  const places = useAppSelector(({ launch }) => launch.recentPlaces);
  const load = useLoad(picking?.chosen ?? null);
  useEffect(
    () => () => {
      dispatch(pickingChanged(null));
    },
    [dispatch],
  );
  return useMemo(() => {
    if (!index || !picking || !load) return null;
    const present = presentFolders(index);
    const roots = index.volumes.flatMap(({ root }) => present.get(`${root}/`) ?? []);
    const folder = present.get(picking.prefix ?? '') ?? roots[0];
    if (!folder) return null;
    const { name, chosen } = picking;
    const picked = { name, destination: folder };
    const freeBytes =
      index.usage?.find(({ root }) => root === folder.volume.root)?.freeBytes ?? null;
    const recentPlaces = (places ?? []).flatMap(({ volume, path }) => {
      const root = roots.find(each => volumeNameOf(each.volume) === volume);
      return present.get(`${root?.prefix}${path}/`) ?? [];
    });
    return {
      ...{ name, chosen, load, folder, roots, recentPlaces, freeBytes },
      subfolders: subfoldersOf(index, folder, picking),
      problem: problemOf(chosen, load, picked, freeBytes),
      enter: ({ prefix }) => dispatch(folderEntered(prefix)),
      start: onClash => dispatch(transferChosen(chosen, picked, onClash)),
    };
  }, [dispatch, index, picking, load, places]);
}
