import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import * as v from 'valibot';
import { memoryStore } from '../../desktop/HeadlessApp';
import { simulatedPhoneSchema } from '../../desktop/phone/SimulatedPhone';
import { withSimulatedInstallers } from '../../desktop/phone/withSimulatedInstallers';
import { APP_ENTRIES, windowsHeaders, zipOf } from '../../desktop/sample/harmlessFiles';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import { findingAccepted, selectFlaggedIds } from '../../src/hooks/safety/acceptedFindingsSlice';
import { retrySaving } from '../../src/hooks/saving/retrySaving';
import { jobCancelled } from '../../src/hooks/work/workSlice';
import { Owner } from '../support/Owner';
import { withRealPhone } from '../support/withRealPhone';

let phone;
withRealPhone(fresh => (phone = fresh));

const PDF = '%PDF-1.7 text';
const APK = zipOf(APP_ENTRIES);
const EXE = windowsHeaders();
const PNG = Buffer.from('89504e470d0a1a0a', 'hex');
const elf = type => Buffer.from(`7f454c46020101${'00'.repeat(9)}0${type}00b700`, 'hex');
const inDownload = files => mapKeys(files, (_, name) => `Download/${name}`);

/** `installers` is what Android says of each, by its name. */
async function reviewed(files, installers = {}, services = {}) {
  phone.writeBytes(files);
  const facts = v.parse(simulatedPhoneSchema, {
    installers: Object.entries(installers).map(([name, more]) => ({
      path: `Download/${name}`,
      packageName: 'a',
      ...more,
    })),
  });
  const storage = withSimulatedInstallers(phone.storage, phone.engine, facts, phone.roots[0]);
  return (await Owner.of(phone, { storage, ...services })).review();
}

test.each([
  ['invoice.pdf.apk', PDF, 'high doubleEnding realType noZip'],
  ['scan.pdf     .exe', EXE, 'high doubleEnding program'],
  ['SCAN.Docx\u00a0\u2800.SCR ', 'x', 'high doubleEnding unsafeEnding'],
  ['photo.jpg', APK, 'medium realType'],
  ['photo\u202egpj.exe', EXE, 'high override program'],
  ['song.mp3', elf(3), 'high realType program'],
  ['letter.apk', zipOf(['[Content_Types].xml']), 'high realType noManifest'],
  ['film.xapk', PNG, 'medium realType'],
  ['tool', elf(2), 'medium program'],
  ['mac-tool', Buffer.from('cffaedfe0c0000010000000002000000', 'hex'), 'medium program'],
  ['payload.bin', 'dex\n039\0', 'medium program'],
  ['run.sh', 'echo', 'medium unsafeEnding'],
  ['loose.js', '1', 'medium unsafeEnding'],
  ['half.apk', APK.subarray(0, APK.length / 2), 'low noZip'],
  ['setup.zip', zipOf(['a/readme.txt', 'a/SETUP.EXE']), 'medium unsafeEntry'],
  ['mail.zip', zipOf(['order.pdf.exe']), 'high disguisedEntry unsafeEntry'],
  ['invoice.pdf (1).apk', APK, 'medium doubleEnding'],
  ['invoice.pdf-1.apk', APK, 'medium doubleEnding'],
  ['card.pdf..apk', APK, 'medium doubleEnding'],
  ['card.pdf.apk.1', APK, 'medium doubleEnding'],
  ['apps.zip', zipOf(['a\u202efdp.apk']), 'medium disguisedEntry'],
])('%j is flagged', async (name, content, finding) => {
  const owner = await reviewed(inDownload({ [name]: content }));
  expect(owner.findings).toEqual(inDownload({ [name]: finding }));
  expect(owner.state.safety.results.findings[0].fileHash).toBe(
    createHash('sha256').update(content).digest('hex'),
  );
});

test('ordinary files get no finding, and count as checked', async () => {
  const files = {
    'book.epub': zipOf(['mimetype', 'OEBPS/a.xhtml', 'OEBPS/reader.js']),
    'letter.docx': zipOf(['[Content_Types].xml', 'word/document.xml']),
    'sums.xlsx': zipOf(['[Content_Types].xml', 'xl/workbook.xml']),
    'picture.jpg': PNG,
    'report.pdf.zip': zipOf(['report.pdf']),
    'source.zip': zipOf(['lib/jquery.csv.js', 'configure.sh', 'my.exe/', 'pdf.apk']),
    'old names.zip': zipOf([Buffer.from('r\x82sum\x82 \xff.txt', 'latin1')]),
    'bomb.zip': zipOf(['a', 'b', 'c', 'd'], 2.5e9),
    'empty.zip': zipOf([]),
    'note.txt': `MZ is short for Mozambique. ${'More words. '.repeat(50)}`,
    'Tools.PdfViewer.apk': APK,
    'app.v1.pdf.reader.apk': APK,
    '\u202bتطبيق\u202c.apk': APK,
    'page_files/x.min.js': '1',
    'lib.dll': windowsHeaders(true),
    'libc.so.6': elf(3),
    'main.o': elf(1),
    'Main.class': Buffer.from('cafebabe0000003d', 'hex'),
  };
  const signed = mapValues(
    pickBy(files, content => content === APK),
    () => ({}),
  );
  const owner = await reviewed(inDownload({ ...files, 'data.json.gz': '\x1f\x8b' }), signed);
  expect(owner.findings).toEqual({});
  expect([owner.state.safety.results.filesChecked, owner.unchecked]).toEqual([
    Object.keys(files).length,
    { otherArchive: 1 },
  ]);
});

test('what cannot be judged is not checked, with its reason', async () => {
  const files = {
    'split_config.en.apk': APK,
    'game.xapk': zipOf(['base.apk']),
    'a.rar': 'Rar!',
    'unknown.apk': APK,
    'cut.zip': APK.subarray(0, 60),
    'closed.exe': EXE,
    'many.zip': zipOf(range(200_000).map(String)),
  };
  phone.writeBytes(inDownload(files));
  fs.chmodSync(phone.locate('Download/closed.exe'), 0);
  const owner = await reviewed({}, { 'split_config.en.apk': { state: 'unreadable' } });
  expect(owner.findings).toEqual({});
  expect(owner.unchecked).toEqual({
    split: 2,
    otherArchive: 1,
    noSystem: 1,
    unreadableZip: 1,
    cannotOpen: 1,
    largeZip: 1,
  });
  expect(owner.state.safety.results.filesChecked).toBe(0);
});

test('the last of 100,000 entries is seen', async () => {
  const owner = await reviewed({
    'Download/a.zip': zipOf([...range(99_999).map(String), 'z.bat']),
  });
  expect(owner.findings).toEqual({ 'Download/a.zip': 'medium unsafeEntry' });
});

test('unsigned, unreadable and the two pairs of permissions come from what Android says', async () => {
  const installers = {
    'unsigned.apk': { state: 'unsigned' },
    'refused.apk': { state: 'unreadable' },
    'sms.apk': { permissions: ['READ_SMS'], servicePermissions: ['BIND_ACCESSIBILITY_SERVICE'] },
    'split_admin.apk': {
      state: 'unsigned',
      permissions: ['SYSTEM_ALERT_WINDOW'],
      receiverPermissions: ['BIND_DEVICE_ADMIN'],
    },
    'crossed.apk': {
      permissions: ['READ_SMS', 'BIND_ACCESSIBILITY_SERVICE'],
      receiverPermissions: ['BIND_DEVICE_ADMIN'],
    },
  };
  const owner = await reviewed(inDownload(mapValues(installers, () => APK)), installers);
  expect(Object.entries(owner.findings)).toEqual([
    ['Download/split_admin.apk', 'high unsigned adminAndOverlay'],
    ['Download/sms.apk', 'medium smsAndAccessibility'],
    ['Download/unsigned.apk', 'medium unsigned'],
    ['Download/refused.apk', 'low androidRefuses'],
  ]);
});

test('a signature that could not be checked is no finding, and not checked', async () => {
  const inspectInstaller = async () => ({
    isReadable: true,
    signerCount: null,
    permissions: [],
    servicePermissions: [],
    receiverPermissions: [],
  });
  const owner = await reviewed(
    { 'a.apk': APK },
    {},
    { storage: { ...phone.storage, inspectInstaller } },
  );
  expect([owner.findings, owner.unchecked]).toEqual([{}, { noSystem: 1 }]);
});

test('first bytes are read where files arrive, names count anywhere, and hidden places and unfinished downloads nowhere', async () => {
  const seen = [
    'a.dat',
    'SD/a.dat',
    'bluetooth/a.dat',
    'Documents/x/a.dat',
    'Download/x/.a',
    'Android/media/c/Chat Documents/Sent/a.dat',
    'Music/a.exe',
    'WhatsApp/Media/WhatsApp Documents/a.dat',
  ];
  const unseen = [
    'Music/a.mp3',
    'Android/media/c.files/Images/a.jpg',
    'Download/.x/a.exe',
    '.StorageCleanerBin/1/a.exe',
    'Download/.trashed-1-a.exe',
    'Download/a.exe.part',
  ];
  const owner = await reviewed(Object.fromEntries([...seen, ...unseen].map(path => [path, EXE])));
  expect(Object.keys(owner.findings).sort()).toEqual(seen.sort());
});

test('of a large file that is neither a ZIP nor flagged, only the first bytes are read', async () => {
  phone.write({
    'Download/film.mkv': { sizeBytes: 2e9 },
    'Download/broken.zip': { sizeBytes: 2e9 },
  });
  expect((await reviewed({})).state.safety.results.bytesRead).toBe(128);
});

test('a kept finding stays hidden through a restart and a new name, until one byte changes', async () => {
  const saved = new Map();
  const services = { keyValueStore: memoryStore(saved) };
  const owner = await reviewed({ 'Download/secret.exe': EXE }, {}, services);
  const [{ fileHash: hash }] = owner.state.safety.results.findings;
  expect(selectFlaggedIds(owner.state).size).toBe(1);
  owner.store.dispatch(findingAccepted({ hash, keptAtMs: 5 }));
  expect([owner.findings, selectFlaggedIds(owner.state).size]).toEqual([{}, 0]);
  await owner.store.dispatch(retrySaving());
  expect(JSON.parse(saved.get('keptFindings'))).toEqual({
    version: 1,
    entries: [{ hash, keptAtMs: 5 }],
    flaggedStamps: [expect.stringMatching(/^\d+\/\d+$/)],
  });

  fs.renameSync(phone.locate('Download/secret.exe'), phone.locate('Download/other.exe'));
  expect((await reviewed({}, {}, services)).findings).toEqual({});
  const changed = Buffer.from(EXE).fill(1, 9, 10);
  expect((await reviewed({ 'Download/other.exe': changed }, {}, services)).findings).toEqual({
    'Download/other.exe': 'medium program',
  });
});

test('kept findings that cannot be read are never written over', async () => {
  const saved = new Map([['keptFindings', '{"version":9}']]);
  const owner = await reviewed({}, {}, { keyValueStore: memoryStore(saved) });
  owner.store.dispatch(findingAccepted({ hash: 'a'.repeat(64), keptAtMs: 5 }));
  await owner.store.dispatch(retrySaving());
  expect([saved.get('keptFindings'), owner.state.saving.acceptedFindings.isUnread]).toEqual([
    '{"version":9}',
    true,
  ]);
});

test('Cancel works inside a large file, keeps the finding, and leaves it free to be deleted', async () => {
  phone.write({ 'Download/huge.exe': { sizeBytes: 200e9 } });
  const readHashes = (...request) => {
    owner.store.dispatch(jobCancelled('review'));
    return phone.storage.readHashes(...request);
  };
  const owner = await Owner.of(phone, { storage: { ...phone.storage, readHashes } });
  const { status, findings } = (await owner.review()).state.safety.results;
  expect([status, findings[0].fileHash]).toEqual(['cancelled', null]);
  owner.store.dispatch(deleteFiles([findings[0].file], [], 'safety'));
  expect((await owner.confirm()).record).toMatchObject({ source: 'safety', itemsDeleted: 1 });
  expect(owner.findings).toEqual({});
});

test('an app is checked as an installer under any name', async () => {
  const unsigned = { 'a.apk.1': { state: 'unsigned' }, 'c.bin': { state: 'unsigned' } };
  const installers = { ...unsigned, 'library.aar': { state: 'unreadable' } };
  const owner = await reviewed(inDownload(mapValues(installers, () => APK)), installers);
  expect(owner.findings).toEqual(inDownload(mapValues(unsigned, () => 'medium unsigned')));
});

test('a program in a chat app’s older folder is seen, and an empty file is no finding', async () => {
  const scan = 'Telegram/Telegram Documents/scan.pdf';
  const owner = await reviewed({ [scan]: EXE, 'Documents/setup.exe': '' });
  expect([owner.findings, owner.unchecked]).toEqual([{ [scan]: 'high realType program' }, {}]);
});

test.each([
  ['marked as UTF-8', name => name],
  ['in UTF-8 without the mark', name => Buffer.from(name)],
])('names in a ZIP that are %s are seen as they were written', async (_, written) => {
  const names = ['Factura año.pdf.exe', 'foto\u202egpj.scr'];
  const owner = await reviewed({ 'Download/a.zip': zipOf(names.map(written)) });
  expect(owner.state.safety.results.findings[0].evidence).toEqual([
    { type: 'disguisedEntry', names },
    { type: 'unsafeEntry', names },
  ]);
});

test.each(['nextListing', 'readHeaders', 'readHashes'])(
  'a second review that is cancelled at %s leaves the earlier findings and flags',
  async call => {
    let isCancelling = false;
    const cancelling = (...request) => {
      if (isCancelling) owner.store.dispatch(jobCancelled('review'));
      return phone.storage[call](...request);
    };
    phone.writeBytes({ 'Download/a.exe': EXE, 'Download/b.rar': 'Rar!' });
    const owner = await Owner.of(phone, { storage: { ...phone.storage, [call]: cancelling } });
    const { findings } = (await owner.review()).state.safety.results;
    isCancelling = true;
    expect((await owner.review()).state.safety.results.findings).toEqual(findings);
    expect([selectFlaggedIds(owner.state).size, owner.unchecked]).toEqual([1, { otherArchive: 1 }]);
  },
);
