import { FileSet } from '../../fileIndex/rules/FileSet';
import type { Folder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { joined } from '../../work/rules/joined';
import { atOnce, eachOf, type Work } from '../../work/rules/Work';
import type { Part, Plan } from './Plan';

/** One line of a sheet, which opens to its files. */
export interface SheetLine<File> {
  subject: Part | Folder;
  files: File[];
  bytes: number;
}

/** One line for each part that has any of the files, and one for each folder of the others. Largest first. */
export function* sheetLines<File extends IndexedFile>(
  files: readonly File[],
  { parts, idCount }: Pick<Plan, 'parts' | 'idCount'> = { parts: [], idCount: 0 },
): Work<SheetLine<File>[]> {
  // By id: the part's position, counted from 1.
  const partNumbers = new Uint32Array(idCount);
  for (const [at, part] of parts.entries())
    yield* eachOf(part.files, ({ id }) => (partNumbers[id] = at + 1));
  const lines = new Map<Part | Folder, SheetLine<File>>();
  yield* eachOf(files, file => {
    const partNumber = partNumbers[file.id] ?? 0;
    const subject = (partNumber > 0 && parts[partNumber - 1]) || file.folder;
    let line = lines.get(subject);
    if (!line) lines.set(subject, (line = { subject, files: [], bytes: 0 }));
    line.files.push(file);
    line.bytes += file.sizeBytes;
  });
  return [...lines.values()].sort((a, b) => b.bytes - a.bytes);
}

/** Each line, and after an open one its files, newest first. */
export function sheetEntries<File extends IndexedFile>(
  lines: readonly SheetLine<File>[],
  isOpen: (line: SheetLine<File>) => boolean,
): (SheetLine<File> | File)[] {
  return joined(
    lines.flatMap((line): (readonly (SheetLine<File> | File)[])[] =>
      isOpen(line) ? [[line], atOnce(new FileSet(line.files).inOrder('date'))] : [[line]],
    ),
  );
}

export const isOfPart = ({ subject }: SheetLine<unknown>): boolean => 'files' in subject;
