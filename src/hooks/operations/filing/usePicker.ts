import sortBy from 'lodash/sortBy';
import { useEffect, useMemo } from 'react';
import { presentFolders, type FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import { caseless, folded, naturalKey } from '../../fileIndex/rules/names';
import { useKnownIndex } from '../../fileIndex/useIndex';
import { volumeNameOf } from '../../keepList/rules/KeepList';
import { useAppDispatch, useAppSelector } from '../../store/useStore';
import { rowOf } from '../rules/operationTable';
import {
  destinationProblemOf,
  type DestinationProblem,
} from '../transfer/rules/destinationProblem';
import type { OnClash } from '../transfer/rules/planTransfer';
import { transferTo, type Clashes } from './filingActions';
import { folderEntered, pickingChanged, type Picking } from './filingSlice';
import { useTransferContents, type CountedContents } from './useTransferContents';

export interface Picker extends Pick<Picking, 'name' | 'what'> {
  contents: CountedContents;
  keepsSource: boolean;
  /** The names of the folders that would merge with one that is here. */
  mergingNames: string[];
  folder: Folder;
  /** By name. Hidden ones, and those that are being moved, are no destinations. */
  subfolders: Folder[];
  /** The top folder of each volume. */
  roots: Folder[];
  recentPlaces: Folder[];
  freeBytes: number | null;
  problem: DestinationProblem | null;
  enter(folder: Folder): void;
  takeCompanions(takesCompanions: boolean): void;
  /** "Move here" or "Copy here". */
  start(onClash?: OnClash): Promise<Clashes | null>;
}

function subfoldersOf(index: FileIndex, parent: Folder, { what }: Picking): Folder[] {
  const going = new Set(what.folders.map(({ prefix }) => prefix));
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
  const contents = useTransferContents(picking?.what ?? null);
  useEffect(
    () => () => {
      dispatch(pickingChanged(null));
    },
    [dispatch],
  );
  return useMemo(() => {
    if (!index || !picking || !contents) return null;
    const present = presentFolders(index);
    const roots = index.volumes.flatMap(({ root }) => present.get(`${root}/`) ?? []);
    const folder = present.get(picking.prefix ?? '') ?? roots[0];
    if (!folder) return null;
    const { name, what } = picking;
    const { keepsSource = false } = rowOf(name);
    const namesHere = new Set(
      [...present.values()].flatMap(each => (each.parent === folder ? caseless(each.name) : [])),
    );
    const mergingNames = what.folders.flatMap(each =>
      each.parent?.prefix !== folder.prefix && namesHere.has(caseless(each.name)) ? each.name : [],
    );
    const freeBytes =
      index.usage?.find(({ root }) => root === folder.volume.root)?.freeBytes ?? null;
    const recentPlaces = (places ?? []).flatMap(({ volume, path }) => {
      const root = roots.find(each => volumeNameOf(each.volume) === volume);
      return present.get(`${root?.prefix}${path}/`) ?? [];
    });
    return {
      ...{
        name,
        what,
        contents,
        keepsSource,
        mergingNames,
        folder,
        roots,
        recentPlaces,
        freeBytes,
      },
      subfolders: subfoldersOf(index, folder, picking),
      problem: destinationProblemOf(
        what,
        contents,
        { destination: folder, keepsSource },
        freeBytes,
      ),
      enter: ({ prefix }) => dispatch(folderEntered(prefix)),
      takeCompanions: takesCompanions =>
        dispatch(pickingChanged({ ...picking, what: { ...what, takesCompanions } })),
      start: onClash => dispatch(transferTo(name, what, folder, onClash)),
    };
  }, [dispatch, index, picking, contents, places]);
}
