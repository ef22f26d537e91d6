import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { mediaOwnerOf } from '../../fileIndex/rules/Folder';
import { isHidden } from '../../fileIndex/rules/IndexedFile';
import { eachOf, mapped, type Work } from '../../work/rules/Work';

/** By package in lower case: the bytes that Files shows in its folder of `Android/media`. */
export function* appMediaOf({ folders, present }: FileIndex): Work<Map<string, number>> {
  const owners = yield* mapped(folders, mediaOwnerOf);
  const bytes = new Map<string, number>();
  yield* eachOf(present.files, file => {
    const owner = owners[file.folder.id];
    if (owner && !isHidden(file)) bytes.set(owner, (bytes.get(owner) ?? 0) + file.sizeBytes);
  });
  return bytes;
}
