import fs from 'node:fs';
import { join } from 'node:path';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const TWINS = { 'DCIM/a.jpg': copy(9), 'Download/a.jpg': copy(5) };

/** One that the engine's user may write to. */
function makeFolder(...names) {
  const folder = join(phone.home, ...names);
  fs.mkdirSync(folder);
  fs.chmodSync(folder, 0o777);
  return folder;
}

test('what an earlier release learned is taken over, and only the files of others stay behind', async () => {
  const [former, folder] = [makeFolder('cache'), join(phone.home, 'no_backup')];
  phone.restartEngine([`-Dstate=${former}`]);
  const { results, rows } = await scanned(TWINS);
  expect(results.bytesRead).toBeGreaterThan(0);
  for (const name of ['photos-1.bin', 'archives-1.bin.new', 'thumbnail.png'])
    fs.writeFileSync(join(former, name), name);

  phone.restartEngine([`-Dstate=${folder}`, `-Dstate.former=${former}`]);
  const updated = await scanned({});
  expect([updated.results.bytesRead, updated.rows]).toEqual([0, rows]);
  expect(fs.readdirSync(former)).toEqual(['thumbnail.png']);
  expect(fs.readFileSync(join(folder, 'photos-1.bin'), 'utf8')).toBe('photos-1.bin');
});

test('a file of an earlier release replaces none that is there, and is removed', async () => {
  const [former, folder] = [makeFolder('cache'), makeFolder('no_backup')];
  fs.writeFileSync(join(former, 'photos-1.bin'), 'earlier');
  fs.writeFileSync(join(folder, 'photos-1.bin'), 'later');
  phone.restartEngine([`-Dstate=${folder}`, `-Dstate.former=${former}`]);
  await phone.storage.getAccess();
  expect(fs.readdirSync(former)).toEqual([]);
  expect(fs.readFileSync(join(folder, 'photos-1.bin'), 'utf8')).toBe('later');
});

test('a write that fails leaves no half file', async () => {
  const folder = makeFolder('no_backup');
  // Nothing can be renamed over a folder that holds a file.
  fs.writeFileSync(join(makeFolder('no_backup', 'comparisons-1.bin'), 'obstacle'), '');
  phone.restartEngine([`-Dstate=${folder}`]);
  const { results } = await scanned(TWINS);
  expect([results.status, fs.readdirSync(folder)]).toEqual(['done', ['comparisons-1.bin']]);
});
