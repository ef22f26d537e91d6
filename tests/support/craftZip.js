import { crc32, deflateRawSync } from 'node:zlib';

const NOTHING = Buffer.alloc(0);

/** Little-endian numbers, each of `width` bytes. */
function numbers(width, ...values) {
  const bytes = Buffer.alloc(width * values.length);
  values.forEach((value, at) => bytes.writeUIntLE(value, at * width, Math.min(width, 6)));
  return bytes;
}

const joined = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));

export const extraField = (id, data) => joined(numbers(2, id, data.length), data);

export const unicodeNameField = (nameInHeader, name) =>
  extraField(0x7075, joined([1], numbers(4, crc32(nameInHeader)), name));

function partsOf(entry, offset) {
  const { content = NOTHING, isStored, descriptor, comment = '' } = entry;
  const { extra = NOTHING, localExtra = extra, localName = entry.name } = entry;
  const [name, checksum] = [Buffer.from(entry.name), crc32(content)];
  const packed = entry.packed ?? (isStored ? content : deflateRawSync(content));
  const kind = numbers(2, 20, descriptor ? 8 : 0, isStored ? 0 : 8, 0, 0x21);
  const lengths = [packed.length, content.length];
  return {
    local: joined(
      'PK\x03\x04',
      kind,
      descriptor ? numbers(4, 0, 0, 0) : numbers(4, checksum, ...lengths),
      numbers(2, Buffer.byteLength(localName), localExtra.length),
      localName,
      localExtra,
      packed,
      descriptor?.hasSignature ? 'PK\x07\x08' : '',
      descriptor ? joined(numbers(4, checksum), numbers(descriptor.lengthBytes, ...lengths)) : '',
    ),
    central: joined(
      'PK\x01\x02',
      numbers(2, 20),
      kind,
      numbers(4, checksum, ...lengths),
      numbers(2, name.length, extra.length, comment.length, 0, 0),
      numbers(4, 0, entry.listedAt ?? offset),
      name,
      extra,
      comment,
    ),
  };
}

function zip64Records(count, directoryBytes, directoryOffset, more) {
  return joined(
    'PK\x06\x06',
    numbers(8, 44 + more.length),
    numbers(2, 45, 45, 0, 0, 0, 0),
    numbers(8, count, count, directoryBytes, directoryOffset),
    more,
    'PK\x06\x07',
    numbers(4, 0),
    numbers(8, directoryOffset + directoryBytes),
    numbers(4, 1),
  );
}

/**
 * A ZIP with any oddity, for what no archiver writes on request. Among the `entries`, a Buffer is written as it is. An entry
 * that is `listedAt` an offset is only in the directory, and one that `isUnlisted` is only in the body.
 */
export function craftZip(entries, options = {}) {
  const { comment = '', afterDirectory = '', inZip64End, reversesDirectory } = options;
  let body = NOTHING;
  const headers = [];
  for (const entry of entries) {
    const { local, central } = Buffer.isBuffer(entry)
      ? { local: entry }
      : partsOf(entry, body.length);
    if (entry.listedAt === undefined) body = joined(body, local);
    if (central && !entry.isUnlisted) headers.push(central);
  }
  const directory = joined(...(reversesDirectory ? headers.reverse() : headers));
  return joined(
    body,
    directory,
    afterDirectory,
    inZip64End ? zip64Records(headers.length, directory.length, body.length, inZip64End) : '',
    'PK\x05\x06',
    numbers(2, 0, 0, headers.length, headers.length),
    numbers(4, directory.length, body.length),
    numbers(2, comment.length),
    comment,
  );
}
