import fs from 'node:fs';
import { join } from 'node:path';
import { judgeLivedIn } from '../../bench/judgeLivedIn';
import { writeLivedInPhone } from '../../bench/writeLivedInPhone';
import { resized } from '../../desktop/sample/photos/shoot';
import { seeded } from '../../desktop/sample/seeded';
import { writeZip } from '../../desktop/sample/writeZip';
import { ageChosen } from '../../src/hooks/suggestions/ageChosen';
import { chooseKeepRule } from '../../src/hooks/clean/cleanActions';
import { removeEmptyFolders } from '../../src/hooks/operations/folderOperations';
import { notKept } from '../../src/hooks/scan/rules/emptyFolders/emptyTrees';
import { onInternalStorage } from '../../src/hooks/suggestions/rules/Suggestion';
import { entriesAdded } from '../../src/hooks/keepList/keepListSlice';
import { confirm, freeWhatWasMoved } from '../../src/hooks/operations/confirmSheet';
import { sheetEntries, sheetLines } from '../../src/hooks/operations/rules/sheetLines';
import { atOnce } from '../../src/hooks/work/rules/Work';
import { DAY_MS } from '../support/fileState';
import { testPathOf } from '../support/Owner';
import { shotOf, writePictures } from '../support/photos';
import { withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(each => (phone = each));

const CHAT = 'Android/media/com.chat/Chat';
const OLD = { ageDays: 400 };
const aged = (ageDays, ...paths) => Object.fromEntries(paths.map(path => [path, { ageDays }]));

describe('leftovers', () => {
  test('a downloader’s scraps are taken, and a saved page’s script is no download', async () => {
    const scraps = ['part', 'part-Frag12', 'ytdl'].map(
      ending => `Download/Grab/clip.mp4.${ending}`,
    );
    const owner = await scanned(
      aged(10, ...scraps, 'Download/Grab/talk.mp4', 'Download/Recipe_files/app.js.download'),
    );
    expect([owner.suggested, Object.keys(owner.rows).sort()]).toEqual([{ safe: scraps }, scraps]);
  });

  test.each([CHAT, 'WhatsApp', 'whatsapp business'])(
    'caches of %s and logs are safe, and what may hold work is only listed',
    async app => {
      const safe = [
        `${app}/.Shared/a.tmp`,
        `${app}/.THUMBS/x/c.jpg`,
        'MIUI/debug_log/a.log',
        'Logs/dumpstate_1.zip',
      ];
      const cautioned = [`${app}/.trash/b`, 'Editor/.disk_cache/f1'];
      const owner = await scanned({
        ...aged(
          60,
          ...safe,
          ...cautioned,
          'Documents/log/diary.txt',
          'Logs/diary.txt',
          'Logs/Dives/1.log',
        ),
        ...aged(
          60,
          `${app}/.Thumbs/.nomedia`,
          'Notes/.Shared/mine.txt',
          '.StorageCleanerBin/5/Editor/.cache/a',
        ),
        ...aged(6, `${app}/.Shared/new.tmp`, 'mtklog/new.log'),
        ...aged(29, 'Editor/.tmp/draft'),
      });
      expect(owner.suggested).toEqual({
        safe: safe.sort(),
        appLeftovers: cautioned.sort(),
        ownBin: ['.StorageCleanerBin/5/Editor/.cache/a'],
      });
      expect(cautioned.map(path => owner.rows[path])).toEqual([
        'appCache unsaved',
        'appCache unsaved',
      ]);
    },
  );
});

describe('unpacked archives', () => {
  const filesOf = (seed, top = '') =>
    ['one.bin', 'día/two.txt', 'día/empty'].map((name, at) => {
      const content = seeded(seed * 10 + at).bytes([1_100_000, 900, 0][at]);
      return { name: top + name, content, sizeBytes: content.length };
    });
  function pack(path, files) {
    phone.makeFolders(join(path, '..'));
    writeZip(phone.locate(path), files, phone.nowMs - 10 * DAY_MS);
  }
  const unpack = (folder, files) =>
    phone.writeBytes(
      Object.fromEntries(files.map(({ name, content }) => [join(folder, name), content])),
    );
  const packedAndUnpacked = (path, folder, files) => {
    pack(path, files);
    unpack(folder, files);
  };
  const unpackedOf = owner =>
    owner.results.sections.unpackedArchive[0].items.map(testPathOf).sort();
  function overwrite(path, change) {
    const { mtime } = fs.statSync(phone.locate(path));
    fs.writeFileSync(phone.locate(path), change(fs.readFileSync(phone.locate(path))));
    fs.utimesSync(phone.locate(path), mtime, mtime);
  }

  test('only a ZIP whose every file lies in one lasting folder counts', async () => {
    packedAndUnpacked('Download/a.zip', 'Download/a', filesOf(1));
    pack('Documents/Old/b.ZIP', filesOf(2, 'b/'));
    unpack('SD/Renamed', filesOf(2));
    packedAndUnpacked('Download/beside.zip', 'Download', filesOf(3));
    pack('Download/c.zip', filesOf(4));
    unpack('c', filesOf(4).slice(0, 2));
    packedAndUnpacked('Download/d.zip', 'd', filesOf(5));
    phone.edit('d/día/two.txt');
    packedAndUnpacked('Download/encrypted.zip', 'e', filesOf(6));
    overwrite('Download/encrypted.zip', bytes =>
      bytes.fill(1, bytes.indexOf('PK\x01\x02') + 8, bytes.indexOf('PK\x01\x02') + 9),
    );
    packedAndUnpacked('Download/book.epub', 'book', filesOf(7));
    packedAndUnpacked('Backups/f.zip', 'f', filesOf(8));
    packedAndUnpacked('Download/g.zip', 'Viewer/cache/g', filesOf(9));
    packedAndUnpacked('Download/h.zip', '.hidden', filesOf(10));
    packedAndUnpacked('Download/with more.zip', 'i', filesOf(11));
    overwrite('Download/with more.zip', bytes => Buffer.concat([seeded(1).bytes(200_000), bytes]));
    const owner = await scanned({});
    const unpacked = ['Documents/Old/b.ZIP', 'Download/a.zip', 'Download/beside.zip'];
    expect(unpackedOf(owner)).toEqual(unpacked);
    expect(owner.rows['Download/a.zip']).toBe('unpacked backup');

    const before = phone.paths();
    owner.tick(...unpacked);
    expect((await owner.delete()).handled).toHaveLength(3);
    expect(phone.paths()).toHaveLength(before.length - 3);
  });

  test.each([
    ['changed', () => phone.edit('a/día/two.txt'), 'keptCopyChanged'],
    ['gone', () => phone.remove('a/día/empty'), 'keptCopyGone'],
    [
      'changed under its old size and date',
      () => overwrite('a/one.bin', bytes => bytes.fill(7, 1_000_000)),
      'keptCopyDifferent',
    ],
  ])('with one of its files %s, it is refused', async (_, interfere, outcome) => {
    packedAndUnpacked('Download/a.zip', 'a', filesOf(1));
    const owner = await scanned({});
    owner.tick('Download/a.zip');
    interfere();
    expect((await owner.delete()).failed).toEqual({ 'Download/a.zip': outcome });
    expect(phone.paths()).toContain('Download/a.zip');
    expect(owner.rows).toEqual({});
  });

  test('with one of its files binned it is no longer offered, until that is restored', async () => {
    packedAndUnpacked('Download/a.zip', 'Documents/a', filesOf(1));
    const owner = await scanned({});
    owner.tickCards();
    await owner.binInFiles('Documents/a/día/two.txt');
    expect([owner.rows, owner.selected]).toEqual([{}, []]);
    await owner.restore();
    expect(owner.suggested).toEqual({ unpackedArchives: ['Download/a.zip'] });
  });

  test('a rescan reads no content, also after a restart', async () => {
    const restart = () => phone.restartEngine([`-Dstate=${join(phone.home, 'state')}`]);
    restart();
    packedAndUnpacked('Download/a.zip', 'Download/a', filesOf(1));
    pack('Download/b.zip', filesOf(2).slice(0, 2));
    const owner = await scanned({});
    expect(owner.results.bytesRead).toBeGreaterThan(1e6);
    expect((await owner.scan()).results.bytesRead).toBe(0);
    restart();
    const later = await scanned({});
    expect([later.results.bytesRead, later.suggested]).toEqual([0, owner.suggested]);
  });

  test('a card takes it only from an inbox or Documents itself, for files in as good a place on its volume', async () => {
    packedAndUnpacked('Download/a.zip', 'Download/a', filesOf(1));
    packedAndUnpacked('Documents/b.zip', 'Documents/b', filesOf(2));
    packedAndUnpacked('Documents/Thesis/c.zip', 'Documents/Thesis/c', filesOf(3));
    packedAndUnpacked('Download/d.zip', 'SD/Documents/d', filesOf(4));
    packedAndUnpacked('Download/e.zip', 'Viewer/e', filesOf(5));
    packedAndUnpacked('Documents/f.zip', 'Download', filesOf(6));
    const owner = await scanned({});
    expect(unpackedOf(owner)).toHaveLength(6);
    expect(owner.suggested).toEqual({ unpackedArchives: ['Documents/b.zip', 'Download/a.zip'] });
  });

  test('a synced one is in no card', async () => {
    packedAndUnpacked('Documents/a.zip', 'Documents/a', filesOf(1));
    const owner = await scanned({ 'Documents/.stfolder/x': {} });
    expect([owner.rows['Documents/a.zip'], owner.suggested]).toEqual([
      'unpacked backup synced',
      {},
    ]);
  });

  test.each([
    ['safe to clear', 'Download', 'video.crdownload'],
    ['a leftover', 'Download/a', '.cache/layer'],
    ['in a bin', 'Download/a', '.trashed-1900000000-a.jpg'],
  ])('it does not count as unpacked if one of its files is %s', async (_, folder, name) => {
    const files = [filesOf(1)[0], { ...filesOf(1)[1], name }];
    packedAndUnpacked('Download/a.zip', folder, files);
    expect((await scanned({})).rows).not.toHaveProperty(['Download/a.zip']);
  });

  test.each([
    ['the ZIP', 0, { unpackedArchives: ['Download/photos.zip'] }],
    ['its files', 900_000, { safe: ['Download/p.jpg'] }],
  ])('where it or its files could go, %s go if that gains more', async (_, zeros, expected) => {
    const content = Buffer.concat([seeded(1).bytes(1_200_000), Buffer.alloc(zeros)]);
    const photo = { name: 'p.jpg', content, sizeBytes: content.length };
    pack('Download/photos.zip', [photo, filesOf(1)[1]]);
    unpack('Download', [filesOf(1)[1]]);
    const owner = await scanned({
      'Download/p.jpg': { ...photo, ...OLD },
      'DCIM/Camera/q.jpg': { ...photo, ageDays: 5 },
    });
    expect(owner.suggested).toEqual(expected);
    owner.tickCards();
    expect((await owner.delete()).failed).toEqual({});
  });

  test('ticked together with one of its files, it is left out, and the sheet counts what is then freed', async () => {
    packedAndUnpacked('Download/a.zip', 'Download/a', filesOf(1));
    const owner = await scanned({ 'Download/a/one.bin': { ...filesOf(1)[0], ...OLD } });
    owner.tick('Download/a.zip', 'Download/a/one.bin');
    expect(owner.openSheet()).toMatchObject({ bytes: 1_100_000, leftOut: { withEvidence: 1 } });
    expect(await owner.confirm()).toMatchObject({ freed: 1_100_000, failures: [] });
    expect(phone.paths()).toContain('Download/a.zip');
  });

  test('the engine refuses it together with one of its files, whatever it is asked', async () => {
    packedAndUnpacked('Download/a.zip', 'Download/a', filesOf(1));
    const owner = await scanned({});
    const file = { id: owner.files['Download/a/one.bin'].id, keptCopyId: null };
    await phone.storage.beginOperation(owner.index.indexId, [owner.item('Download/a.zip'), file]);
    for (let done = false; !done;) ({ done } = await phone.storage.continueOperation());
    expect(phone.paths()).toContain('Download/a.zip');
  });
});

test('empty trees go in one pass, and no folder that is needed, unreadable or has gained a file', async () => {
  phone.makeFolders(
    'Old/1/1',
    'SD/Old',
    'Download/Trip',
    'Ringtones',
    'Sync/.stfolder',
    'Sync/x',
    'DCIM/Camera',
  );
  phone.makeFolders('Android/media/a', 'Closed', 'Gains/in', 'New', 'Marked/.x', 'Linked', 'Kept');
  fs.symlinkSync('/nowhere', phone.locate('Linked/link'));
  const then = new Date(phone.nowMs - 8 * DAY_MS);
  for (const path of [...phone.folders(), 'SD/Old'].filter(each => each !== 'New'))
    fs.utimesSync(phone.locate(path), then, then);
  fs.chmodSync(phone.locate('Closed'), 0);
  const owner = await scanned({});
  const { emptyFolders } = owner.results;
  const pathOf = ({ volume, path }) => (volume.isPrimary ? path : `SD/${path}`);
  expect(emptyFolders.map(pathOf).sort()).toEqual([
    'Download/Trip',
    'Gains',
    'Kept',
    'Old',
    'SD/Old',
  ]);
  await owner.does(
    entriesAdded({
      files: [],
      entries: [{ volume: 'internal', path: 'kept', isFolder: true, keptAtMs: 0 }],
    }),
  );

  phone.write({ 'Gains/in/a.txt': {} });
  fs.chmodSync(phone.locate('Closed'), 0o777);
  const before = phone.folders();
  const offered = notKept(emptyFolders, owner.results.choices.keepList);
  const removal = await owner.store.dispatch(
    removeEmptyFolders(offered, phone.nowMs - 7 * 86_400_000),
  );
  expect(removal).toEqual({ removedCount: 3, failureCause: null });
  expect(before.filter(path => !phone.folders().includes(path))).toEqual([
    'Download/Trip',
    'Old',
    'Old/1',
    'Old/1/1',
  ]);
  expect(fs.existsSync(phone.locate('SD/Old'))).toBe(false);
});

describe('the cards', () => {
  test('each old file is in the first that fits, and the camera’s files, music and what is protected are in none', async () => {
    await phone.engine.call('setFavourites', 'Pictures/Screenshots/liked.png');
    const expected = {
      'chatVideos chat': [`${CHAT}/Media/Chat Video/Sent/a.mp4`],
      'chatVideos telegram': ['Telegram/Telegram Video/b.mp4'],
      'chatImages talk': ['Talk/Media/Talk Images/c.jpg'],
      'chatVoiceNotes chat': [`${CHAT}/Media/Chat Voice Notes/1/d.opus`],
      'chatDocuments whatsapp': ['WhatsApp/Media/WhatsApp Documents/e.pdf'],
      screenshots: ['DCIM/Screenshots/f.png'],
      podcasts: ['Podcasts/Show/g.mp3'],
      oldDownloads: ['Download/vault.kdbx'],
      forgottenFolders: ['Android/media/com.gone/tiles.db', 'Wedding/Wedding Images/h.jpg'],
      systemBin: ['DCIM/Camera/.trashed-1900000000-i.jpg'],
      oldChatBackups: ['WhatsApp/Databases/msgstore-2024-01-01.1.db.crypt15'],
    };
    phone.write({
      ...aged(
        400,
        ...Object.values(expected).flat(),
        'WhatsApp/Databases/msgstore-2024-01-02.1.db.crypt15',
      ),
      ...aged(
        400,
        'DCIM/Camera/a.jpg',
        'Music/a.mp3',
        'Documents/a.pdf',
        'Download/Taxes/a.pdf',
        'Wedding/.nomedia',
      ),
      ...aged(
        400,
        'Pictures/Screenshots/liked.png',
        'Pictures/Screenshots/kept.png',
        'Pictures/Screenshots/note.txt',
      ),
      ...aged(
        400,
        'Sync/.stfolder/x',
        'Sync/a',
        'Used/old',
        '.vault/a',
        'Undated/old',
        'Android/media/loose.db',
      ),
      ...aged(
        5,
        'WhatsApp/Databases/msgstore.db.crypt15',
        'Used/deep/.new',
        `${CHAT}/Media/Chat Video/new.mp4`,
      ),
      'Undated/a': { modifiedMs: 0 },
    });
    phone.backdateFolders();
    const owner = await scanned({});
    await owner.keep(['Pictures/Screenshots/kept.png']);
    expect(owner.suggested).toEqual(expected);
  });

  test('with limited access no folder is called forgotten or empty', async () => {
    await phone.setAccess({ allFiles: false });
    const owner = await scanned({ 'Trip/a.jpg': OLD, 'Trip/notes.txt': {} });
    expect([owner.suggested, owner.results.emptyFolders]).toEqual([{}, []]);
  });

  test('an old chat image that smaller copies depend on is in no card', async () => {
    const picture = await resized(await shotOf(1, 0), 800, 90);
    const [large, small] = ['large', 'small'].map(name => `${CHAT}/Media/Chat Images/${name}.jpg`);
    await writePictures(phone, { [large]: picture, [small]: resized(picture, 400, 50) }, 400);
    const owner = await scanned({});
    owner.tickCards();
    await owner.findSimilar();
    expect([owner.suggested, owner.selected]).toEqual([{ smallerCopies: [small] }, [small]]);
    await owner.delete();
    expect(phone.paths()).toEqual([large]);
  });

  test('a card’s own age reaches files that have no row, and those that it then leaves out lose their ticks', async () => {
    const owner = await scanned({
      ...aged(40, 'Podcasts/a.mp3', 'Download/x.pdf'),
      ...aged(200, 'Podcasts/b.mp3'),
      'Podcasts/c.mp3': OLD,
    });
    await owner.does(ageChosen({ key: 'podcasts', days: 30 }));
    owner.tickCards();
    await owner.scan();
    expect(owner.openSheet()).toMatchObject({ bytes: 3e6, onlyCopyCount: 3 });
    owner.closeSheet();
    await owner.does(ageChosen({ key: 'podcasts', days: 365 }));
    await owner.delete();
    expect(phone.paths()).toEqual(['Download/x.pdf', 'Podcasts/a.mp3', 'Podcasts/b.mp3']);
    expect(owner.suggested).toEqual({ podcasts: [] });
  });

  test('the plan’s cards hold only internal storage, in tier order and largest first', async () => {
    const owner = await scanned({
      'SD/Podcasts/a.mp3': { ...OLD, sizeBytes: 9e6 },
      'Podcasts/b.mp3': OLD,
      'Screenshots/c.png': { ...OLD, sizeBytes: 2e6 },
      'SD/Download/d.pdf': OLD,
      'Download/e.part': { sizeBytes: 5 },
    });
    const cards = onInternalStorage(owner.results.suggestions);
    expect(cards.map(({ id, bytes }) => `${id} ${bytes}`)).toEqual([
      'safe 5',
      'screenshots 2000000',
      'podcasts 1000000',
    ]);
  });
});

describe('the confirm sheet', () => {
  test('it has a line for each suggestion or folder, whose files are in date order', async () => {
    const owner = await scanned({
      ...aged(300, 'Podcasts/A/1.mp3', 'Music/x.mp3'),
      ...aged(200, 'Podcasts/B/2.mp3'),
      'Podcasts/3.mp3': OLD,
    });
    owner.tick(...Object.keys(owner.rows));
    const plan = owner.openSheet();
    const entries = sheetEntries(atOnce(sheetLines(plan.items, plan)), () => true);
    expect(entries.map(entry => entry.subject?.path ?? entry.subject?.id ?? entry.name)).toEqual([
      'podcasts',
      '2.mp3',
      '1.mp3',
      '3.mp3',
      'Music',
      'x.mp3',
    ]);
  });

  test('files that are in the bin do not block a move, and its summary frees only what it moved', async () => {
    const owner = await scanned({ 'a.txt': {}, 'Podcasts/b.mp3': OLD });
    await owner.binInFiles('a.txt');
    owner.tickCards();
    expect(owner.openSheet()).toMatchObject({ bin: 'open', binnedCount: 1 });
    await owner.does(confirm('bin'));
    expect(owner.state.operation.run).toMatchObject({ failures: [], bytes: 1e6 });
    await owner.does(freeWhatWasMoved());
    expect(owner.state.operation.plan.bin).toBe('holdsAll');
    await owner.confirm();
    expect(owner.binned.map(testPathOf)).toEqual([expect.stringMatching(/\/a\.txt$/)]);
  });
});

test('on a lived-in phone, the tiers safe and elsewhere lose nothing, and most of what can go is suggested', async () => {
  const files = await writeLivedInPhone(phone.roots[0], 7, 0.03);
  const owner = await (await scanned({})).findSimilar();
  for (const rule of ['newest', 'originals']) {
    await owner.does(chooseKeepRule(rule));
    const { lostPaths, rightBytes, canGoBytes } = judgeLivedIn(files, owner.results.suggestions);
    expect(lostPaths).toEqual([]);
    expect(rightBytes / canGoBytes).toBeGreaterThan(0.6);
  }
});
