import { closeSync, openSync, utimesSync, writeSync } from 'node:fs';
import { crc32, deflateRawSync } from 'node:zlib';
import { zipHeaders } from './harmlessFiles';
import { writeSparseFile } from './writeSparseFile';

export interface PackedFile {
  name: string;
  content: Buffer;
  /** If it is longer than its content, zeros follow. It is then stored as it is, and takes no room on most disks. */
  sizeBytes: number;
}

const ZEROS = Buffer.alloc(1_000_000);

function checksumOf({ content, sizeBytes }: PackedFile): number {
  let checksum = crc32(content);
  for (let at = content.length; at < sizeBytes; at += ZEROS.length)
    checksum = crc32(ZEROS.subarray(0, sizeBytes - at), checksum);
  return checksum;
}

/** A real ZIP of these files. */
export function writeZip(path: string, files: readonly PackedFile[], modifiedMs: number): void {
  const entries = files.map(file => {
    const isDeflated = file.sizeBytes === file.content.length;
    const data = isDeflated ? deflateRawSync(file.content) : file.content;
    const packedBytes = isDeflated ? data.length : file.sizeBytes;
    return { ...file, isDeflated, data, packedBytes, checksum: checksumOf(file) };
  });
  const { locals, endAt } = zipHeaders(entries);
  writeSparseFile(path, '', 0, modifiedMs);
  const zip = openSync(path, 'r+');
  let offset = 0;
  entries.forEach(({ data, packedBytes }, at) => {
    const start = Buffer.concat([...locals.slice(at, at + 1), data]);
    writeSync(zip, start, 0, null, offset);
    offset += start.length - data.length + packedBytes;
  });
  writeSync(zip, endAt(offset), 0, null, offset);
  closeSync(zip);
  utimesSync(path, new Date(modifiedMs), new Date(modifiedMs));
}
