import mapValues from 'lodash/mapValues';
import { execSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { seeded } from '../../desktop/sample/seeded';
import { craftZip, extraField, unicodeNameField } from '../support/craftZip';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(each => (phone = each));

const PHOTO = { name: 'Trip/photo.bin', content: seeded(1).bytes(1_100_000) };
const NOTES = { name: 'Trip/día/notes.txt', content: Buffer.from('Day one. '.repeat(20_000)) };
const EMPTY = { name: 'Trip/empty', content: Buffer.alloc(0) };
const FILES = [PHOTO, NOTES, EMPTY];
const PATHS = FILES.map(file => file.name);
const SECRET = seeded(2).bytes(60_000);
const BYTE = Buffer.from('!');

const zipWith = (...more) => craftZip([...FILES, ...more]);
const zipOfEach = change => craftZip(FILES.map(file => ({ ...file, ...change })));
const zipWithNotes = change => craftZip([PHOTO, { ...NOTES, ...change }, EMPTY]);
const deflatedWith = (content, more) => Buffer.concat([deflateRawSync(content), more]);
const zipPathOf = name => `Download/${name}.zip`;

const unpack = (files = FILES) =>
  phone.writeBytes(Object.fromEntries(files.map(({ name, content }) => [name, content])));

/** Writes the archives, which are given by a name, and scans. */
function scannedWith(archives, files) {
  unpack(files);
  for (const [name, bytes] of Object.entries(archives))
    phone.writeBytes({ [zipPathOf(name)]: bytes });
  return scanned({});
}

const offered = owner =>
  Object.keys(owner.rows)
    .filter(path => owner.rows[path].startsWith('unpacked'))
    .sort();

/** Asks the engine itself, as a scan that was wrong would. Resolves to the outcome. */
async function askToDelete({ files, index }, name) {
  const evidence = { kind: 'unpacked', ids: PATHS.map(path => files[path].id) };
  await phone.storage.beginOperation(index.indexId, [
    { id: files[zipPathOf(name)].id, keptCopyId: null, evidence },
  ]);
  for (;;) {
    const { outcomes } = await phone.storage.continueOperation();
    if (outcomes.length > 0) return outcomes[0];
  }
}

async function expectAllToGo(owner, names) {
  const paths = names.map(zipPathOf).sort();
  const others = phone.paths().filter(path => !paths.includes(path));
  expect(offered(owner)).toEqual(paths);
  owner.tick(...paths);
  expect((await owner.delete()).failed).toEqual({});
  expect(phone.paths()).toEqual(others);
}

async function expectNoneToGo(archives) {
  const owner = await scannedWith(archives);
  const before = phone.paths();
  expect(offered(owner)).toEqual([]);
  const outcomes = {};
  for (const name of Object.keys(archives)) outcomes[name] = await askToDelete(owner, name);
  expect(outcomes).toEqual(mapValues(archives, () => 'keptCopyDifferent'));
  expect(phone.paths()).toEqual(before);
}

describe('an ordinary ZIP is offered and goes', () => {
  const PYTHON_STREAM = [
    'import sys, zipfile',
    'with zipfile.ZipFile(sys.stdout.buffer, "w", zipfile.ZIP_DEFLATED) as archive:',
    '  for path in sys.argv[1:]:',
    '    with archive.open(path, "w", force_zip64=True) as entry: entry.write(open(path, "rb").read())',
  ].join('\n');
  const GIT = 'git --git-dir=../git --work-tree=. -c user.name=a -c user.email=a@example.com';

  /** Into a pipe, an archiver writes data descriptors. Only `jar` is sure to be installed. */
  const COMMANDS = {
    jar: ['jar cfM $OUT Trip', 'jar cfM0 $OUT Trip'],
    zip: [
      'zip -r $OUT Trip',
      'zip -r -fz $OUT Trip',
      'zip -r -s 100m $OUT Trip',
      'zip -r - Trip | cat > $OUT',
      'zip -r -0 - Trip | cat > $OUT',
    ],
    '7z': ['7z a $OUT Trip', '7z a -mx0 -mtc=on $OUT Trip'],
    bsdtar: [
      'bsdtar -a -cf $OUT Trip',
      'bsdtar -a --options zip:zip64 -cf $OUT Trip',
      'bsdtar --format zip -cf - Trip | cat > $OUT',
    ],
    python3: [
      'python3 -m zipfile -c $OUT Trip',
      `python3 -c '${PYTHON_STREAM}' ${PATHS.join(' ')} | cat > $OUT`,
    ],
    git: [`${GIT} init && ${GIT} add Trip && ${GIT} commit -m a && ${GIT} archive -o $OUT HEAD`],
  };

  for (const [tool, commands] of Object.entries(COMMANDS)) {
    const isInstalled = spawnSync('sh', ['-c', `command -v ${tool}`]).status === 0;
    (isInstalled ? test : test.skip)(`as ${tool} writes it`, async () => {
      unpack();
      phone.makeFolders('Download');
      commands.forEach((command, at) => {
        const OUT = phone.locate(zipPathOf(at));
        // A hook of git's passes on variables that would lead to the project's own repository.
        const env = { PATH: process.env.PATH, LC_ALL: 'C.UTF-8', OUT };
        execSync(command, { cwd: phone.roots[0], env, stdio: 'pipe' });
      });
      await expectAllToGo(await scanned({}), [...commands.keys()]);
    });
  }

  test('in each form that the format allows', async () => {
    const inCodePage437 = Buffer.from('Trip/d\xa1a/notes.txt', 'latin1');
    const archives = {
      stored: zipOfEach({ isStored: true }),
      'descriptors without a signature': zipOfEach({ descriptor: { lengthBytes: 4 } }),
      'long descriptors without a signature': zipOfEach({ descriptor: { lengthBytes: 8 } }),
      'descriptors with a signature': zipOfEach({
        descriptor: { lengthBytes: 4, hasSignature: true },
      }),
      'ZIP64 end records': craftZip(FILES, { inZip64End: Buffer.alloc(0) }),
      'a directory in another order': craftZip(FILES, { reversesDirectory: true }),
      'a deflated folder': zipWith({ name: 'Trip/día/' }),
      'no data for an empty file': craftZip([PHOTO, NOTES, { ...EMPTY, packed: Buffer.alloc(0) }]),
      backslashes: craftZip(
        FILES.map(file => ({ ...file, name: file.name.replaceAll('/', '\\') })),
      ),
      'a Unicode name beside one in a code page': zipWithNotes({
        name: inCodePage437,
        extra: unicodeNameField(inCodePage437, NOTES.name),
      }),
      'zeros that align an entry': zipWithNotes({ localExtra: Buffer.alloc(3) }),
      'room for a header to grow': zipWithNotes({
        localExtra: extraField(0xa220, Buffer.alloc(516).fill(1, 0, 4)),
      }),
      'a comment of one line': craftZip(FILES, { comment: 'c'.repeat(80) }),
    };
    await expectAllToGo(await scannedWith(archives), Object.keys(archives));
  });
});

describe('a ZIP is neither offered nor deleted if it has', () => {
  test.each([
    ['60 kB', SECRET],
    ['one byte', BYTE],
  ])('%s outside its entries', (_, data) =>
    expectNoneToGo({
      'put in front': Buffer.concat([data, zipWith()]),
      'in front, with offsets to match': craftZip([data, ...FILES]),
      'between two entries': craftZip([PHOTO, data, NOTES, EMPTY]),
      'after a descriptor': craftZip([
        { ...PHOTO, descriptor: { lengthBytes: 4, hasSignature: true } },
        data,
        NOTES,
        EMPTY,
      ]),
      'before the directory': zipWith(data),
      'after the directory': craftZip(FILES, { afterDirectory: data }),
      'in the ZIP64 end record': craftZip(FILES, { inZip64End: data }),
      'at the end': Buffer.concat([zipWith(), data]),
    }),
  );

  test('data that passes for a descriptor, or for the zeros that fill a block', () => {
    const plain = zipWith();
    const room = 10_240 - (plain.length % 10_240);
    const described = zipWithNotes({ descriptor: { lengthBytes: 4, hasSignature: true } });
    const descriptorAt = described.lastIndexOf('PK\x07\x08');
    return expectNoneToGo({
      descriptor: described.fill('!', descriptorAt + 4, descriptorAt + 16),
      'filled block': Buffer.concat([plain, Buffer.alloc(room - 1), BYTE]),
      'zeros that fill no block': Buffer.concat([plain, Buffer.alloc(room - 1)]),
    });
  });

  test('another ZIP, or an entry that its directory does not list', () => {
    const secret = { name: 'secret.bin', content: SECRET };
    return expectNoneToGo({
      'another in front': Buffer.concat([craftZip([secret]), zipWith()]),
      'another in front, with offsets to match': craftZip([craftZip([secret]), ...FILES]),
      'an unlisted entry first': craftZip([{ ...secret, isUnlisted: true }, ...FILES]),
      'an unlisted entry last': zipWith({ ...secret, isUnlisted: true }),
      'an unlisted earlier version': zipWith({ ...NOTES, content: BYTE, isUnlisted: true }),
    });
  });

  test('a file that is not unpacked', () =>
    expectNoneToGo({
      last: zipWith({ name: 'Trip/secret.bin', content: SECRET }),
      'under the name of another': zipWith({ ...NOTES, content: SECRET }),
    }));

  test('data in an entry that is no part of a file', () =>
    expectNoneToGo({
      'a folder with content': zipWith({ name: 'Trip/día/', content: SECRET }),
      'a stored folder with data': zipWith({ name: 'Trip/día/', isStored: true, packed: BYTE }),
      'a folder with a deflate stream': zipWith({
        name: 'Trip/día/',
        packed: deflateRawSync(SECRET),
      }),
      'after a stored file': zipWithNotes({
        isStored: true,
        packed: Buffer.concat([NOTES.content, BYTE]),
      }),
      'after the stream of a photo': craftZip([
        { ...PHOTO, packed: deflatedWith(PHOTO.content, SECRET) },
        NOTES,
        EMPTY,
      ]),
      'after the stream of an empty file': craftZip([
        PHOTO,
        NOTES,
        { ...EMPTY, packed: deflatedWith(EMPTY.content, SECRET) },
      ]),
    }));

  test('entries that overlap', () => {
    const folder = { name: 'Trip/día/', isStored: true };
    const reaching = zipWith();
    const packedBytesAt = reaching.indexOf('PK\x01\x02', PHOTO.content.length) + 20;
    reaching.writeUInt32LE(reaching.readUInt32LE(packedBytesAt) + 1, packedBytesAt);
    return expectNoneToGo({
      'at one offset': craftZip([folder, ...FILES, { ...folder, listedAt: 0 }]),
      'reaching into the next': reaching,
    });
  });

  test('comments, extra fields or a second name that may be content', () => {
    const times = extraField(0x5455, SECRET.subarray(0, 13));
    return expectNoneToGo({
      'a long comment': craftZip(FILES, { comment: 'c'.repeat(81) }),
      'a very long comment': craftZip(FILES, { comment: SECRET }),
      'a long comment on an entry': zipWithNotes({ comment: 'c'.repeat(81) }),
      'short comments that add up': zipOfEach({ comment: 'c'.repeat(30) }),
      'an unknown field in the directory': zipWithNotes({
        extra: extraField(0x1234, BYTE),
        localExtra: Buffer.alloc(0),
      }),
      'an unknown field before the data': zipWithNotes({ localExtra: extraField(0x1234, SECRET) }),
      'a long field of times': zipWithNotes({ localExtra: extraField(0x5455, SECRET) }),
      'one field many times': zipWithNotes({ localExtra: Buffer.concat(Array(99).fill(times)) }),
      'data after the last field': zipWithNotes({ localExtra: Buffer.concat([times, BYTE]) }),
      'data as padding': zipWithNotes({ localExtra: extraField(0xa220, SECRET.subarray(0, 99)) }),
      'a long Unicode name': zipWithNotes({ localExtra: extraField(0x7075, SECRET) }),
      'a Unicode name that belongs to no name': zipWithNotes({
        extra: unicodeNameField('other', NOTES.name),
      }),
      'a second Unicode name': zipWithNotes({
        localExtra: unicodeNameField(NOTES.name, 'The key is under the mat'),
      }),
      'a second name': zipWithNotes({ localName: 'The key is under the mat' }),
    });
  });
});

test.each([
  ['after its deflate stream', deflatedWith(NOTES.content, BYTE)],
  ['inside its stream, past its size', deflateRawSync(Buffer.concat([NOTES.content, BYTE]))],
])(
  'a byte that a text hides %s shows before deletion, and the ZIP is not offered again',
  async (_, packed) => {
    const owner = await scannedWith({ a: zipWithNotes({ packed }) });
    owner.tick(zipPathOf('a'));
    expect((await owner.delete()).failed).toEqual({ [zipPathOf('a')]: 'keptCopyDifferent' });
    expect(phone.paths()).toContain(zipPathOf('a'));
    expect(offered(await owner.scan())).toEqual([]);
  },
);

test('a ZIP that gains data under its old size and date is refused, whatever the scan found', async () => {
  const owner = await scannedWith({ a: craftZip(FILES, { comment: 'c' }) });
  owner.tick(zipPathOf('a'));
  phone.writeBytes({ [zipPathOf('a')]: zipWith(BYTE) });
  expect((await owner.delete()).failed).toEqual({ [zipPathOf('a')]: 'keptCopyDifferent' });
  expect(offered(owner)).toEqual([]);
});

test('a sound ZIP whose deletion was refused is offered again once its file is back', async () => {
  const owner = await scannedWith({ a: zipWith() });
  owner.tick(zipPathOf('a'));
  phone.remove(NOTES.name);
  expect((await owner.delete()).failed).toEqual({ [zipPathOf('a')]: 'keptCopyGone' });
  unpack([NOTES]);
  await expectAllToGo(await owner.scan(), ['a']);
});

describe('a Mac’s ZIP', () => {
  const [RESOURCE_FORK, COMMENT, FINDER_INFO] = [2, 4, 9];

  /** Each part is its kind and its bytes. */
  function appleDouble(...parts) {
    const header = Buffer.alloc(26 + 12 * parts.length);
    header.write('\0\x05\x16\x07\0\x02\0\0Mac OS X        ', 'latin1');
    header.writeUInt16BE(parts.length, 24);
    let offset = header.length;
    parts.forEach(([kind, { length }], at) => {
      [kind, offset, length].forEach((value, field) =>
        header.writeUInt32BE(value, 26 + 12 * at + 4 * field),
      );
      offset += length;
    });
    return Buffer.concat([header, ...parts.map(([, bytes]) => bytes)]);
  }

  const infoWith = attribute => [FINDER_INFO, Buffer.from(`${'\0'.repeat(34)}ATTR${attribute}\0`)];
  const INFO = infoWith('com.apple.quarantine');
  const RECORD = appleDouble(INFO, [RESOURCE_FORK, Buffer.alloc(0)]);
  const BLANK_FORK = Buffer.alloc(286);
  BLANK_FORK.write('This resource fork intentionally left blank   ', 16);
  const inMacFolder = (content, name = '._photo.bin') => ({
    name: `__MACOSX/Trip/${name}`,
    content,
  });
  const macZip = (...more) =>
    craftZip(
      [{ name: '__MACOSX/' }, PHOTO, ...more, NOTES, EMPTY, inMacFolder(RECORD, '._empty')].map(
        entry => ({
          ...entry,
          localExtra: extraField(0x5855, Buffer.alloc(12, 1)),
          descriptor: { lengthBytes: 4, hasSignature: true },
        }),
      ),
    );

  test('goes without `__MACOSX` if that holds only Finder’s records, also from a renamed folder', async () => {
    const archives = {
      records: macZip(inMacFolder(RECORD)),
      'a blank fork': macZip(inMacFolder(appleDouble(INFO, [RESOURCE_FORK, BLANK_FORK]))),
      'a folder’s view': macZip(
        inMacFolder(Buffer.from('\0\0\0\x01Bud1'.padEnd(6148, '\0')), '.DS_Store'),
      ),
    };
    const renamed = FILES.map(file => ({ ...file, name: file.name.replace('Trip', 'Spain') }));
    await expectAllToGo(await scannedWith(archives, renamed), Object.keys(archives));
  });

  test('stays if `__MACOSX` holds anything else', () => {
    const some = SECRET.subarray(0, 286);
    return expectNoneToGo({
      'a file': macZip(inMacFolder(some, 'secret.bin')),
      'a file named like a record': macZip(inMacFolder(some)),
      'a file named like a view': macZip(inMacFolder(some, '.DS_Store')),
      'a resource fork': macZip(inMacFolder(appleDouble(INFO, [RESOURCE_FORK, some]))),
      'a fork as an attribute': macZip(
        inMacFolder(appleDouble(infoWith('com.apple.ResourceFork'))),
      ),
      'another part': macZip(inMacFolder(appleDouble(INFO, [COMMENT, some]))),
      'data after a record': macZip(inMacFolder(Buffer.concat([RECORD, BYTE]))),
      'a record that is cut off': macZip(inMacFolder(RECORD.subarray(0, 60))),
      'a large record': macZip(inMacFolder(appleDouble([FINDER_INFO, SECRET]))),
      'data after the stream of a record': macZip({
        ...inMacFolder(RECORD),
        packed: deflatedWith(RECORD, BYTE),
      }),
    });
  });

  test('with a resource fork goes once `__MACOSX` is unpacked too', async () => {
    const fork = inMacFolder(appleDouble(INFO, [RESOURCE_FORK, SECRET]));
    const files = [...FILES, fork, inMacFolder(RECORD, '._empty')];
    await expectAllToGo(await scannedWith({ a: macZip(fork) }, files), ['a']);
  });
});

test('a scan reads the unpacked files, and of the archives hardly anything', async () => {
  const owner = await scannedWith({
    unpacked: zipWith(),
    'not unpacked': zipWith({ name: 'Trip/secret.bin', content: SECRET }),
  });
  expect(offered(owner)).toEqual([zipPathOf('unpacked')]);
  expect(owner.results.bytesRead).toBeLessThan(PHOTO.content.length + NOTES.content.length + 5000);
});

test('what a scan found of the entries outlives a restart', async () => {
  const restart = () => phone.restartEngine([`-Dstate=${join(phone.home, 'state')}`]);
  restart();
  await scannedWith({ sound: zipWith(), 'with more': zipWith(BYTE) });
  restart();
  const later = await scanned({});
  expect([later.results.bytesRead, offered(later)]).toEqual([0, [zipPathOf('sound')]]);
});

test('a ZIP whose files turn up later has its entries checked then', async () => {
  const owner = await scannedWith({ sound: zipWith(), 'with more': zipWith(BYTE) }, [PHOTO]);
  expect(offered(owner)).toEqual([]);
  unpack();
  expect(offered(await owner.scan())).toEqual([zipPathOf('sound')]);
});
