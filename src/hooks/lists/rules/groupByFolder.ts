import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

export interface FolderGroup<File> {
  folder: Folder;
  files: File[];
  bytes: number;
}

/** Largest first. The files keep their order. */
export function groupByFolder<File extends IndexedFile>(
  files: readonly File[],
): FolderGroup<File>[] {
  const groups = new Map<Folder, FolderGroup<File>>();
  let group: FolderGroup<File> | undefined;
  files.forEach(file => {
    if (group?.folder !== file.folder) group = groups.get(file.folder);
    if (!group) groups.set(file.folder, (group = { folder: file.folder, files: [], bytes: 0 }));
    group.files.push(file);
    group.bytes += file.sizeBytes;
  });
  return [...groups.values()].sort((a, b) => b.bytes - a.bytes);
}
