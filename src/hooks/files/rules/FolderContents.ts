import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import {
  byText,
  isHidden,
  sortedBySize,
  type IndexedFile,
} from '../../fileIndex/rules/IndexedFile';
import { eachOf, filtered, merged, sorted, type Work } from '../../work/rules/Work';

export interface Subfolder {
  folder: Folder;
  /** All below it, hidden ones too. */
  files: IndexedFile[];
  bytes: number;
}

export type FolderEntry = Subfolder | IndexedFile;

export const isSubfolder = (entry: FolderEntry): entry is Subfolder => 'files' in entry;

export interface FolderContents {
  /** The subfolders and files together, largest first. */
  entries: FolderEntry[];
  subfolders: Subfolder[];
  /** In the order of the entries. */
  files: IndexedFile[];
  /** All files in and below the hidden entries, while those are not shown. */
  unshownFiles: IndexedFile[];
  /** Of all below the folder. */
  bytes: number;
  /** Hidden subfolders and files, whether they are shown or not. */
  hiddenCount: number;
}

const bytesOf = (entry: FolderEntry): number =>
  isSubfolder(entry) ? entry.bytes : entry.sizeBytes;

/** With null for the folder, the subfolders are the volumes. */
export function* contentsOf(
  index: FileIndex,
  folderId: number | null,
  showsHidden: boolean,
): Work<FolderContents> {
  // By folder id: the subfolder that it lies in. A parent comes before its children.
  const within: (Subfolder | undefined)[] = [];
  const subfolders: Subfolder[] = [];
  const goneIds = new Set(index.goneFolderIds);
  yield* eachOf(index.folders, folder => {
    const isChild = (folder.parent?.id ?? null) === folderId && !goneIds.has(folder.id);
    if (isChild) subfolders.push({ folder, files: [], bytes: 0 });
    within.push(
      isChild
        ? subfolders[subfolders.length - 1]
        : folder.parent
          ? within[folder.parent.id]
          : undefined,
    );
  });

  const files: IndexedFile[] = [];
  let bytes = 0;
  yield* eachOf(index.present.files, file => {
    const subfolder = within[file.folder.id];
    if (!subfolder && file.folder.id !== folderId) return;
    bytes += file.sizeBytes;
    (subfolder?.files ?? files).push(file);
    if (subfolder) subfolder.bytes += file.sizeBytes;
  });

  const visibleFolders = yield* filtered(subfolders, ({ folder }) => !folder.isHidden);
  const visibleFiles = yield* filtered(files, file => !isHidden(file));
  const shownFolders = yield* sorted(
    showsHidden ? subfolders : visibleFolders,
    (a, b) => b.bytes - a.bytes || byText(a.folder.name, b.folder.name),
  );
  const shownFiles = yield* sortedBySize(showsHidden ? files : visibleFiles);
  const hiddenFolders = yield* filtered(subfolders, ({ folder }) => folder.isHidden);
  const hiddenFiles = yield* filtered(files, isHidden);
  return {
    entries: yield* merged<FolderEntry>(
      shownFolders,
      shownFiles,
      (a, b) => bytesOf(b) - bytesOf(a),
    ),
    subfolders: shownFolders,
    files: shownFiles,
    unshownFiles: showsHidden ? [] : hiddenFiles.concat(hiddenFolders.flatMap(each => each.files)),
    bytes,
    hiddenCount: hiddenFolders.length + hiddenFiles.length,
  };
}
