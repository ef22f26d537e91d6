import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { eachOf, type Work } from '../../../work/rules/Work';
import { filesByPath } from '../../rules/FileAtPlace';
import { rowOf } from '../../rules/operationTable';
import { plainItem, type Planned } from '../../rules/Plan';
import { prefixAbove, type Route } from '../../rules/Route';
import type { Note, NotedFile } from './Note';

interface LeftFile {
  noted: NotedFile;
  file: IndexedFile;
  /** A move had made its copy whole, and had yet to remove it. */
  copy: IndexedFile | null;
}

/** What became of a note's files. One that is in neither place is in neither list. */
export interface Whereabouts {
  done: NotedFile[];
  left: LeftFile[];
}

export function* whereaboutsOf(index: FileIndex, { name, files }: Note): Work<Whereabouts> {
  const prefixes = new Set<string>();
  yield* eachOf(files ?? [], ({ from, to }) =>
    prefixes.add(prefixAbove(from)).add(prefixAbove(to ?? from)),
  );
  const listed = yield* filesByPath(index, prefixes);
  const { keepsSource } = rowOf(name);
  const whereabouts: Whereabouts = { done: [], left: [] };
  yield* eachOf(files ?? [], noted => {
    const { from, to, sizeBytes, modifiedMs } = noted;
    const [file] = listed.get(from) ?? [];
    const copy = listed.get(to ?? '')?.find(each => each.sizeBytes === sizeBytes) ?? null;
    const isAsNoted = file?.sizeBytes === sizeBytes && file.modifiedMs === modifiedMs;
    if (to === null ? !file : copy && (keepsSource || !isAsNoted)) whereabouts.done.push(noted);
    else if (file) whereabouts.left.push({ noted, file, copy });
  });
  return whereabouts;
}

/** What is left of a move or a copy, under the names that it had planned. A file that has its copy is compared with it, and goes. */
export function* planRest(index: FileIndex, note: Note): Work<Planned> {
  const present = presentFolders(index);
  const routes: Route[] = [];
  yield* eachOf((yield* whereaboutsOf(index, note)).left, ({ noted: { to }, file, copy }) => {
    if (to === null) return;
    const [prefix, item] = [
      prefixAbove(to),
      { ...plainItem(file, 0), keptCopyId: copy?.id ?? null },
    ];
    const name = to.slice(prefix.length);
    routes.push({ item, prefix, name: name === file.name ? null : name });
  });
  return {
    items: routes.map(({ item }) => item),
    routes,
    folders: note.folders.flatMap(each => {
      const from = present.get(each.from);
      return from ? { ...each, from } : [];
    }),
    target: present.get(note.target ?? '') ?? note.target,
    restsOnFolderIds: [...new Set(routes.map(({ item }) => item.folder.id))],
  };
}
