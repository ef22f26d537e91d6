import { appendFileSync, utimesSync } from 'node:fs';
import { writeSparseFile } from './writeSparseFile';

// Files that have the shape of an archive or a program, and no code.

/** Little-endian numbers, each with its width in bytes. */
function numbers(...fields: [value: number, bytes: number][]): Buffer {
  return Buffer.concat(
    fields.map(([value, bytes]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, Math.min(bytes, 6));
      return field;
    }),
  );
}

interface ZipEntry {
  /** As bytes it is written as it is, and as text it is marked as UTF-8. */
  name: string | Buffer;
  sizeBytes: number;
  packedBytes: number;
  checksum: number;
  isDeflated: boolean;
}

/** The header that goes before each entry's data, and the directory that follows the last. */
export function zipHeaders(entries: readonly ZipEntry[]): {
  locals: Buffer[];
  endAt(offset: number): Buffer;
} {
  const locals: Buffer[] = [];
  const centrals: Buffer[] = [];
  let offset = 0;
  for (const entry of entries) {
    const name = Buffer.from(entry.name);
    const shared = numbers(
      [20, 2],
      [typeof entry.name === 'string' ? 0x800 : 0, 2],
      [entry.isDeflated ? 8 : 0, 2],
      [0x210000, 4],
      [entry.checksum, 4],
      [entry.packedBytes, 4],
      [entry.sizeBytes, 4],
      [name.length, 2],
      [0, 2],
    );
    locals.push(Buffer.concat([numbers([0x04034b50, 4]), shared, name]));
    centrals.push(numbers([0x02014b50, 4], [20, 2]), shared, numbers([0, 10], [offset, 4]), name);
    offset += 30 + name.length + entry.packedBytes;
  }
  const directory = Buffer.concat(centrals);
  const count = entries.length;
  function endAt(at: number): Buffer {
    const wide = numbers(
      [0x06064b50, 4],
      [44, 8],
      [45, 2],
      [45, 2],
      [0, 8],
      [count, 8],
      [count, 8],
      [directory.length, 8],
      [at, 8],
      [0x07064b50, 4],
      [0, 4],
      [at + directory.length, 8],
      [1, 4],
    );
    const narrow = Math.min(count, 0xffff);
    const end = numbers(
      [0x06054b50, 4],
      [0, 4],
      [narrow, 2],
      [narrow, 2],
      [directory.length, 4],
      [at, 4],
      [0, 2],
    );
    return Buffer.concat(count >= 0xffff ? [directory, wide, end] : [directory, end]);
  }
  return { locals, endAt };
}

/** Every entry is empty, whatever it claims. */
function zipParts(
  names: readonly (string | Buffer)[],
  sizeBytes: number,
): { start: Buffer; endAt(offset: number): Buffer } {
  const { locals, endAt } = zipHeaders(
    names.map(name => ({ name, sizeBytes, packedBytes: 0, checksum: 0, isDeflated: false })),
  );
  return { start: Buffer.concat(locals), endAt };
}

export function zipOf(names: readonly (string | Buffer)[], claimedBytes = 0): Buffer {
  const { start, endAt } = zipParts(names, claimedBytes);
  return Buffer.concat([start, endAt(start.length)]);
}

export const APP_ENTRIES = ['AndroidManifest.xml', 'classes.dex'];

/** A ZIP of `sizeBytes`, most of which take no room. */
export function writeSparseZip(
  path: string,
  names: readonly string[],
  sizeBytes: number,
  modifiedMs: number,
): void {
  const { start, endAt } = zipParts(names, 0);
  const at = sizeBytes - endAt(0).length;
  writeSparseFile(path, start, at, modifiedMs);
  appendFileSync(path, endAt(at));
  utimesSync(path, new Date(modifiedMs), new Date(modifiedMs));
}

/** The two headers of a Windows program. */
export function windowsHeaders(isLibrary = false): Buffer {
  return numbers(
    [0x5a4d, 0x3c],
    [0x80, 0x44],
    [0x4550, 4],
    [0x8664, 18],
    [isLibrary ? 0x2022 : 0x22, 2],
  );
}
