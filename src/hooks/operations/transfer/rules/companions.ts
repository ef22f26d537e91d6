import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { caseless } from '../../../fileIndex/rules/names';
import { eachOf, type Work } from '../../../work/rules/Work';
import { isPhotoOrVideo, isSidecarName, stemOf } from './nameParts';

/** The same for the photos, videos and sidecars of one stem in one folder. Null for any other file. */
export const setKeyOf = ({ folder, name, kind }: IndexedFile): string | null =>
  isPhotoOrVideo(kind) || isSidecarName(name) ? `${folder.id}/${caseless(stemOf(name))}` : null;

/** Sidecars alone make no set. */
export const isSet = (files: readonly IndexedFile[]): boolean =>
  files.some(({ kind }) => isPhotoOrVideo(kind));

/** The other files of the sets that `files` belong to, such as a live photo's video. */
export function* companionsOf(
  index: FileIndex,
  files: readonly IndexedFile[],
): Work<IndexedFile[]> {
  const [ids, folders] = [new Set<number>(), new Set<unknown>()];
  yield* eachOf(files, ({ id, folder }) => ids.add(id) && folders.add(folder));
  const others = new Map<string, IndexedFile[]>();
  yield* eachOf(files.length > 0 ? index.present.files : [], file => {
    const key = folders.has(file.folder) && !ids.has(file.id) && setKeyOf(file);
    if (key) others.set(key, [...(others.get(key) ?? []), file]);
  });
  const companions = new Set<IndexedFile>();
  yield* eachOf(others.size > 0 ? files : [], file => {
    const beside = others.get(setKeyOf(file) ?? '') ?? [];
    for (const other of isSet([file, ...beside]) ? beside : [])
      if (caseless(other.name) !== caseless(file.name)) companions.add(other);
  });
  return [...companions];
}

/** The name that a companion gets when its file's changes from `oldName` to `newName`. */
export function companionNameAfter(name: string, oldName: string, newName: string): string {
  const describesFile = caseless(name).startsWith(caseless(`${oldName}.`));
  return describesFile
    ? newName + name.slice(oldName.length)
    : stemOf(newName) + name.slice(stemOf(name).length);
}
