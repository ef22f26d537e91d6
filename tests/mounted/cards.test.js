import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { Owner } from '../support/Owner';
import { RealPhone } from '../support/RealPhone';

// Internal storage is an ordinary folder here, and the card is an image of 280 MB.
let phone;
beforeEach(() => (phone = new RealPhone([], [null, process.env.FILE_SYSTEM], 280e6)));
afterEach(() => phone.close());

async function listed(files) {
  phone.write(files);
  return (await Owner.of(phone)).refresh();
}

const fill = (path, sizeBytes) =>
  fs.writeFileSync(phone.locate(path), Buffer.alloc(sizeBytes, 'full'));

test('a full card refuses what does not fit, and takes what does', async () => {
  const owner = await listed({ 'Movies/v.mp4': { sizeBytes: 300e6 }, 'Movies/w.mp4': {} });
  const { failed } = await owner.move(['Movies/v.mp4', 'Movies/w.mp4'], 'SD/');
  expect(failed).toEqual({ 'Movies/v.mp4': 'noRoom' });
  expect([phone.paths(), phone.folders(1)]).toEqual([['Movies/v.mp4', 'SD/w.mp4'], []]);
});

test('a move within a volume needs no room', async () => {
  phone.makeFolders('SD/A', 'SD/B');
  fill('SD/A/v.mp4', 150e6);
  const owner = await listed({});
  expect(await owner.move(['SD/A/v.mp4'], 'SD/B/')).toMatchObject({ failed: {} });
  expect(phone.paths()).toEqual(['SD/B/v.mp4']);
});

// Filling 4 GiB through FUSE takes minutes, so the system is told to allow the engine only smaller files.
test('a file past the largest size is refused for that reason', async () => {
  phone.makeFolders('Movies');
  fill('Movies/v.mp4', 30e6);
  const owner = await listed({});
  const pid = execFileSync('pgrep', ['-f', `HostKt ${phone.roots[0]}`], {
    encoding: 'utf8',
  }).trim();
  execFileSync('prlimit', ['--pid', pid, '--fsize=10000000'], { uid: 65534 });
  expect((await owner.move(['Movies/v.mp4'], 'SD/')).failed).toEqual({
    'Movies/v.mp4': 'tooLarge',
  });
  expect(phone.paths()).toEqual(['Movies/v.mp4']);
});

test('a date that the card rounds is listed as it is there, and Undo still finds the file', async () => {
  const modifiedMs = phone.nowMs - 86_400_000 + 1234;
  const owner = await listed({ 'A/a.jpg': { modifiedMs } });
  await owner.move(['A/a.jpg'], 'SD/');
  const { id, modifiedMs: rounded } = owner.files['SD/a.jpg'];
  expect(Math.abs(rounded - modifiedMs)).toBeLessThan(2000);
  expect(rounded).not.toBe(modifiedMs);
  expect((await owner.refresh()).files['SD/a.jpg'].id).toBe(id);
  expect(await owner.undo()).toMatchObject({ failed: {} });
  expect(phone.paths()).toEqual(['A/a.jpg']);
});

// Only a file's owner may date it. fusefat does not check that.
const testOnExfat = process.env.FILE_SYSTEM === 'exfat' ? test : test.skip;

testOnExfat('a card that refuses dates takes the file, and Undo gives its date back', async () => {
  phone.ejectCard();
  phone.mounts[1].mount(0);
  const owner = await listed({ 'A/a.jpg': { ageDays: 400 } });
  const before = phone.contents();
  const { failed, lostDateCount } = await owner.move(['A/a.jpg'], 'SD/');
  expect([failed, lostDateCount, phone.paths()]).toEqual([{}, 1, ['SD/a.jpg']]);
  await owner.undo();
  expect(phone.contents()).toEqual(before);
});

test('a name that the card may refuse arrives as it is, or stays with that reason', async () => {
  const owner = await listed({ 'A/what? 12:30.txt': {} });
  const { failed } = await owner.move(['A/what? 12:30.txt'], 'SD/');
  expect([
    [{}, ['SD/what? 12:30.txt']],
    [{ 'A/what? 12:30.txt': 'badName' }, ['A/what? 12:30.txt']],
  ]).toContainEqual([failed, phone.paths()]);
});

test('a file changes its letter case, and cannot take a name that differs only in that', async () => {
  const owner = await listed({ 'Notes.md': {}, 'c.jpg': {} });
  const before = phone.contents();
  await owner.move(['Notes.md', 'c.jpg'], 'SD/');
  await owner.rename('SD/Notes.md', 'notes.md');
  await owner.refresh();
  expect((await owner.rename('SD/notes.md', 'C.JPG')).failed).toEqual({
    'SD/notes.md': 'nameTaken',
  });
  expect(phone.contents()).toMatchObject({
    'SD/notes.md': { bytes: before['Notes.md'].bytes },
    'SD/c.jpg': before['c.jpg'],
  });
});

test('a restore finds its folder in another letter case', async () => {
  const owner = await listed({ 'SD/Abc/a.jpg': {} });
  await owner.binInFiles('SD/Abc/a.jpg');
  fs.rmdirSync(phone.locate('SD/Abc'));
  phone.write({ 'SD/abc/b.jpg': {} });
  await owner.refresh();
  await owner.restore();
  expect(Object.keys(owner.files).sort()).toEqual(['SD/abc/a.jpg', 'SD/abc/b.jpg']);
  expect(phone.paths()).toEqual(['SD/abc/a.jpg', 'SD/abc/b.jpg']);
});

test('what has been moved is on the card though that is pulled straight after', async () => {
  const owner = await listed({ 'A/Trip/day/a.jpg': {} });
  const [before] = Object.values(phone.contents());
  await owner.move(['A/Trip/'], 'SD/');
  phone.mounts[1].pull();
  phone.insertCard();
  expect(phone.contents()).toEqual({ 'SD/Trip/day/a.jpg': before });
});
