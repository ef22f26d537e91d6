import { withRealPhone } from '../support/withRealPhone';

let phone;
withRealPhone(fresh => (phone = fresh));

const RULES = { closedFolders: ['a/bin'], markerNames: ['.marker'] };

/** Lists anew to the end, and gives each file's columns by its path. */
async function list({ storage }) {
  const { indexId, access } = await storage.refreshIndex(null, RULES);
  const folders = [];
  const files = {};
  for (;;) {
    const batch = await storage.nextListing(indexId);
    batch.folderNames.forEach((name, row) => {
      const [parent, root] = [folders[batch.parentIds[row]], folders.length === 0 ? '' : 'SD/'];
      folders.push(parent === undefined ? root : `${parent}${name}/`);
    });
    batch.names.forEach((name, row) => {
      files[folders[batch.folderIds[row]] + name] = {
        id: batch.firstId + row,
        sizeBytes: batch.sizesBytes[row],
        modifiedMs: batch.modifiedMs[row],
      };
    });
    if (batch.end) {
      const marked = batch.end.markedFolderIds[0].map(id => folders[id]).sort();
      return { indexId, access, files, paths: Object.keys(files).sort(), marked };
    }
  }
}

async function compare({ storage }, { indexId, files }, paths) {
  await storage.beginComparison(
    indexId,
    paths.map(path => files[path].id),
  );
  const groups = [];
  for (let done = false; !done;) {
    const batch = await storage.nextComparison();
    groups.push(...batch.groups.map(ids => paths.filter(path => ids.includes(files[path].id))));
    done = batch.done;
  }
  return groups.sort();
}

/** Each target is a path, or a path and its kept copy. Gives the outcomes by path. */
async function remove({ storage }, { indexId, files, paths }, ...targets) {
  const requests = targets
    .map(target => [target].flat())
    .map(([path, kept]) => ({ id: files[path].id, keptCopyId: kept ? files[kept].id : null }));
  await storage.beginOperation(indexId, requests);
  const outcomes = {};
  for (let done = false; !done;) {
    const step = await storage.continueOperation();
    step.ids.forEach((id, index) => {
      const path = paths.find(each => files[each].id === id);
      expect(outcomes[path]).toBeUndefined();
      outcomes[path] = step.outcomes[index];
    });
    done = step.done;
  }
  return outcomes;
}

const A = { content: 'A' };

it('lists the files of every volume with size and date, but enters no closed folder', async () => {
  phone.write({
    'a/b/film.mkv': { sizeBytes: 5e9, modifiedMs: 1600000000000 },
    'SD/Ünï cödé/写真\t"\\\n.jpg': {},
    '.hidden-file': {},
    'a/.hidden/x': {},
    'a/BIN/x': {},
  });
  const { paths, files } = await list(phone);
  expect(paths).toEqual([
    '.hidden-file',
    'SD/Ünï cödé/写真\t"\\\n.jpg',
    'a/.hidden/x',
    'a/b/film.mkv',
  ]);
  expect(files['a/b/film.mkv']).toMatchObject({ sizeBytes: 5e9, modifiedMs: 1600000000000 });
});

it('reports the folders that hold a marker, be it a file or a folder', async () => {
  phone.write({ 'a/.marker': {}, 'b/.MARKER/keep': {}, 'b/x': {}, 'c/x': {} });
  expect((await list(phone)).marked).toEqual(['a/', 'b/']);
});

it('lists only media with limited access, and nothing with none', async () => {
  phone.write({ 'Download/a.apk': {}, 'Download/a.JPG': {}, 'SD/Music/a.mp3': {} });
  await phone.setAccess({ allFiles: false });
  const limited = await list(phone);
  expect(limited.paths).toEqual(['Download/a.JPG', 'SD/Music/a.mp3']);
  expect(limited.access).toEqual(await phone.storage.getAccess());
  await phone.setAccess({ media: 'denied' });
  expect((await list(phone)).paths).toEqual([]);
});

it('gives each volume its size', async () => {
  const volumes = await phone.storage.getVolumes();
  expect(volumes.map(volume => volume.isPrimary)).toEqual([true, false]);
  expect(volumes[0].totalBytes).toBeGreaterThan(volumes[0].freeBytes);
});

it('groups the candidates that are identical and not empty', async () => {
  const [B, empty] = [{ content: 'B' }, { content: '', sizeBytes: 0 }];
  phone.write({ a1: A, a2: A, 'SD/a3': A, left: A, b1: B, b2: B, c: {}, e1: empty, e2: empty });
  const listed = await list(phone);
  const groups = await compare(
    phone,
    listed,
    listed.paths.filter(path => path !== 'left'),
  );
  expect(groups).toEqual([
    ['SD/a3', 'a1', 'a2'],
    ['b1', 'b2'],
  ]);
});

it('offers no group after a cancel that came before the comparison', async () => {
  phone.write({ a1: A, a2: A });
  const listed = await list(phone);
  await phone.storage.beginComparison(listed.indexId, [0, 1]);
  await phone.storage.cancelComparison();
  expect(await phone.storage.nextComparison()).toMatchObject({ groups: [], done: true });
});

it('deletes nothing until asked to continue, and then each named file once', async () => {
  phone.write({ a: {}, b: {}, c: {} });
  const listed = await list(phone);
  await phone.storage.beginOperation(listed.indexId, [{ id: listed.files.c.id, keptCopyId: null }]);
  expect(phone.paths()).toEqual(['a', 'b', 'c']);
  expect(await remove(phone, listed, 'a', 'b', 'a')).toEqual({ a: 'ok', b: 'ok' });
  expect(phone.paths()).toEqual(['c']);
});

it('goes on past files that are missing, changed or protected', async () => {
  phone.write({ gone: {}, grown: {}, touched: {}, 'locked/x': {}, plain: {} });
  const listed = await list(phone);
  phone.remove('gone');
  phone.write({ grown: { sizeBytes: 2e6 }, touched: { ageDays: 9 } });
  phone.protect('locked');
  expect(await remove(phone, listed, ...listed.paths)).toEqual({
    gone: 'missing',
    grown: 'changed',
    touched: 'changed',
    'locked/x': 'system',
    plain: 'ok',
  });
  expect(phone.paths()).toEqual(['grown', 'locked/x', 'touched']);
});

it('refuses a copy whose kept copy is gone, different, itself or in the batch', async () => {
  phone.write({ a: A, b: A, c: A, d: A, e: A, f: A, gone: A, other: A, kept: A });
  const listed = await list(phone);
  phone.remove('gone');
  phone.write({ other: { content: 'B' } });
  const targets = [
    ['a', 'gone'],
    ['b', 'other'],
    ['c', 'c'],
    ['d', 'e'],
    ['e', 'd'],
    ['f', 'kept'],
  ];
  expect(await remove(phone, listed, ...targets)).toEqual({
    a: 'keptCopyGone',
    b: 'keptCopyDifferent',
    c: 'keptCopyGone',
    d: 'keptCopyGone',
    e: 'keptCopyGone',
    f: 'ok',
  });
});

it('refuses ids of an earlier scan, of an earlier engine, and made-up ones', async () => {
  phone.write({ a: {} });
  const first = await list(phone);
  const second = await list(phone);
  expect(await remove(phone, first, 'a')).toEqual({ a: 'stale' });
  await expect(phone.storage.nextListing(first.indexId)).rejects.toThrow('out of date');
  const madeUp = { ...second, files: { x: { id: 99 }, y: { id: -5 } }, paths: ['x', 'y'] };
  expect(await remove(phone, madeUp, 'x', 'y')).toEqual({ x: 'stale', y: 'stale' });
  phone.restartEngine();
  await list(phone);
  expect(await remove(phone, second, 'a')).toEqual({ a: 'stale' });
  expect(phone.paths()).toEqual(['a']);
});

it('does not take a file on an ejected card, or one out of reach, for missing', async () => {
  phone.write({ 'SD/a': {}, b: {} });
  const listed = await list(phone);
  phone.ejectCard();
  expect(await remove(phone, listed, 'SD/a')).toEqual({ 'SD/a': 'unreachable' });
  await phone.setAccess({ allFiles: false });
  expect(await remove(phone, listed, 'b')).toEqual({ b: 'unreachable' });
  expect(phone.paths()).toEqual(['b']);
});

it('deletes through the system dialog with limited access, and checks each file afterwards', async () => {
  phone.write({ 'a.jpg': {}, 'gone.jpg': {}, 'locked/b.jpg': {} });
  await phone.setAccess({ allFiles: false });
  const listed = await list(phone);
  phone.remove('gone.jpg');
  phone.protect('locked');
  phone.answerDialog = index => index > 0;
  expect(await remove(phone, listed, 'a.jpg')).toEqual({});
  expect(await remove(phone, listed, 'gone.jpg')).toEqual({ 'gone.jpg': 'missing' });
  expect(await remove(phone, listed, ...listed.paths)).toEqual({
    'a.jpg': 'ok',
    'gone.jpg': 'missing',
    'locked/b.jpg': 'system',
  });
  expect(phone.dialogs).toEqual([1, 2]);
});

it('has no versions for a file that is no installer', async () => {
  phone.write({ 'a.apk': {} });
  const { indexId, files } = await list(phone);
  expect(await phone.storage.readInstaller(indexId, files['a.apk'].id)).toBeNull();
});
