import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { APP_ENTRIES, zipOf } from '../../desktop/sample/harmlessFiles';
import { drawNight } from '../../desktop/sample/photos/drawings';
import { resized } from '../../desktop/sample/photos/shoot';
import { shotOf, writePictures } from '../support/photos';
import { RealPhone } from '../support/RealPhone';
import { copy } from '../support/withRealPhone';

let phone;
beforeAll(() => {
  phone = new RealPhone();
  phone.write({
    'DCIM/Camera/ñu 写真.JPG': copy(9),
    'Download/b.jpg': copy(2),
    'Download/c.part': { sizeBytes: 7 },
  });
});
afterAll(() => phone.close());

function run(command, args, env = {}) {
  const options = { encoding: 'utf8', env: { ...process.env, ...env } };
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', `desktop/${command}.ts`, ...args],
    options,
  );
}

const timing = bytesRead => ({ ms: expect.any(Number), bytesRead });

test('scan prints one JSON object and deletes nothing, from any folder and in any locale', () => {
  const { stdout } = run('scan', ['internal'], { INIT_CWD: phone.home, LC_ALL: 'C' });
  const image = { sizeBytes: 1e6, category: 'duplicateImage', duplicateGroupId: 'group-1' };
  expect(JSON.parse(stdout)).toEqual({
    status: 'done',
    filesChecked: 3,
    unreadable: 0,
    items: [
      {
        path: 'Download/c.part',
        sizeBytes: 7,
        category: 'tempDownload',
        reason: 'partialDownload',
        duplicateGroupId: null,
        keep: false,
        cautions: [],
      },
      { ...image, path: 'Download/b.jpg', reason: 'keptCopy', keep: true, cautions: [] },
      {
        ...image,
        path: 'DCIM/Camera/ñu 写真.JPG',
        reason: 'spareCopy',
        keep: false,
        cautions: ['original', 'filed'],
      },
    ],
    scans: [timing(2e6)],
  });
  expect(phone.paths()).toHaveLength(3);
});

test('scan --limited --repeat lists media, forgets between first scans, and then rescans', () => {
  const { stdout } = run('scan', [phone.roots[0], '--limited', '--repeat', '2']);
  expect(JSON.parse(stdout)).toMatchObject({
    filesChecked: 2,
    scans: [timing(2e6), timing(2e6)],
    rescan: timing(0),
  });
});

test('similar prints groups and dark shots, and remembers in its state folder', async () => {
  const photo = await shotOf(1, 0);
  await writePictures(phone, {
    'SD/DCIM/Camera/a.jpg': photo,
    'SD/DCIM/Camera/b.jpg': shotOf(drawNight(1, 0), 500),
    'SD/Pictures/ñ.png': resized(photo, 500),
    'SD/Pictures/c.gif': Buffer.from('GIF89a'),
  });
  const args = [phone.roots[1], '--limited', '--state', `${phone.home}/state`];
  const [first, second] = [1, 2].map(() => JSON.parse(run('similar', args).stdout));
  phone.remove('SD/DCIM');
  phone.remove('SD/Pictures');
  expect(first).toMatchObject({
    status: 'done',
    picturesChecked: 3,
    notCompared: 1,
    groups: [
      {
        kind: 'smallerCopies',
        keep: 'DCIM/Camera/a.jpg',
        paths: ['DCIM/Camera/a.jpg', 'Pictures/ñ.png'],
      },
    ],
    darkShots: ['DCIM/Camera/b.jpg'],
  });
  expect(first.bytesRead).toBeGreaterThan(0);
  expect(second).toEqual({ ...first, ...timing(0) });
}, 60_000);

test('plan prints the suggestions in tier order, with the simulated phone’s idle apps', () => {
  const path = `${phone.home}/apps.json`;
  const app = {
    packageName: 'org.idle',
    label: 'Idle',
    sizeBytes: 5e9,
    cacheBytes: 1,
    lastUsedDaysAgo: 90,
  };
  writeFileSync(
    path,
    JSON.stringify({ apps: [app], storage: { totalBytes: 64e9, systemBytes: 9e9 } }),
  );
  const { stdout } = run('plan', [phone.roots[0], '--phone', path, '--keep', 'Originals']);
  expect(JSON.parse(stdout)).toEqual({
    status: 'done',
    ...timing(expect.any(Number)),
    emptyFolders: [],
    standsApart: [],
    suggestions: [
      {
        id: 'safe',
        tier: 'safe',
        bytes: 1e6 + 7,
        paths: ['Download/b.jpg', 'Download/c.part'],
        packages: [],
      },
      { id: 'idleApps', tier: 'choice', bytes: 5e9, paths: [], packages: ['org.idle'] },
    ],
  });
});

test.each([
  ['plan', ['.', '--keep', 'oldest'], /--keep takes one of/],
  ['similar', [], /Name one folder/],
  ['scan', [], /Name one folder/],
  ['scan', ['no/such'], /"no\/such": no such folder/],
  ['scan', ['package.json'], /not a folder/],
  ['scan', ['.', '--repeat', '0'], /--repeat takes a whole number/],
  ['scan', ['.', '--fast'], /--fast/],
  ['scan', ['.', '--keep', 'all'], /--keep takes one of newest, originals/],
  ['scan', ['.', '--state', 'build/x'], /outside the one that is scanned/],
  ['files', ['.', '--category', 'cats'], /--category takes one of image, /],
  ['files', ['.', '--sort', 'age'], /--sort takes one of/],
  ['safety', [], /Name one folder/],
  ['safety', ['.', '--phone', 'no/such'], /--phone "no\/such": no such file/],
  ['demo', ['no/such'], /no such folder/],
  ['demo', ['--port', 'http'], /--port takes a whole number/],
])('%s %j gets one line and exit status 2', (command, args, message) => {
  const { status, stdout, stderr } = run(command, args);
  expect([status, stdout]).toEqual([2, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
});

test.each([
  [
    '{"apps":[{"packageName":"a","label":"A","sizeBytes":"big"}]}',
    'apps.0.sizeBytes must be number, not "big"',
  ],
  ['{"apps":[{"label":"A"}]}', 'apps.0.packageName is missing'],
  ['\uFEFF{"battery":{"percent":140}}', 'battery.percent must be <=100, not 140'],
  ['{"battery":{"health":"fine"}}', 'battery.health must be ("good" |'],
  ['{"aps":[]}', 'aps is not a field'],
  ['[]', 'one JSON object'],
  ['{\n"apps"', 'JSON'],
])('the phone file %j gets one line that names the fault', (text, message) => {
  const file = `${phone.home}/phone.json`;
  writeFileSync(file, text);
  const { status, stderr } = run('demo', ['--phone', file]);
  expect([status, stderr.trim().split('\n')]).toEqual([2, [expect.stringContaining(message)]]);
});

test.each(['scan', 'demo'])('%s without a JDK gets one line', command => {
  const { status, stderr } = run(command, [phone.roots[0]], { PATH: phone.home });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^No JDK found[^\n]*\n$/);
});

test('files prints the categories, and items only for a category or a search', () => {
  const files = (...args) => JSON.parse(run('files', [phone.roots[0], ...args]).stdout);
  const [none, images] = [
    { count: 0, bytes: 0 },
    { count: 2, bytes: 2e6 },
  ];
  expect(files()).toEqual({
    status: 'done',
    filesChecked: 3,
    ms: expect.any(Number),
    categories: {
      ...{
        image: images,
        video: none,
        audio: none,
        document: none,
        archive: none,
        installer: none,
      },
      other: { count: 1, bytes: 7 },
      download: { count: 2, bytes: 1_000_007 },
      large: none,
      recent: { count: 1, bytes: 1e6 },
      hidden: none,
    },
  });
  expect(files('--category', 'Download', '--sort', 'size').items.map(item => item.path)).toEqual([
    'Download/c.part',
    'Download/b.jpg',
  ]);
  expect(files('--search', 'NU', '--limited', '--desc').items).toEqual([
    { path: 'DCIM/Camera/ñu 写真.JPG', sizeBytes: 1e6, kind: 'image' },
  ]);
});

test('scan --keep chooses the kept copy, and --state spares the next run its reading', () => {
  const args = [phone.roots[0], '--keep', 'Originals', '--state', `${phone.home}/new/state`];
  const [first, second] = [1, 2].map(() => JSON.parse(run('scan', args).stdout));
  expect(first.items.find(item => item.keep).path).toBe('DCIM/Camera/ñu 写真.JPG');
  expect([first.scans, second.scans, second.items]).toEqual([
    [timing(2e6)],
    [timing(0)],
    first.items,
  ]);
});

test('safety prints its findings, and on standard error what it did not check', () => {
  const root = phone.roots[1];
  phone.writeBytes({ 'SD/a.apk': zipOf(APP_ENTRIES), 'SD/b.7z': '7z' });
  const file = `${phone.home}/facts.json`;
  writeFileSync(file, '{"installers":[{"path":"A.APK","packageName":"a","state":"Unsigned"}]}');
  expect(JSON.parse(run('safety', [root]).stdout)).toMatchObject({ notChecked: 2, findings: [] });
  const { stdout, stderr } = run('safety', [root, '--phone', file]);
  expect(JSON.parse(stdout)).toEqual({
    status: 'done',
    filesChecked: 1,
    notChecked: 1,
    ms: expect.any(Number),
    bytesRead: expect.any(Number),
    findings: [
      {
        path: 'a.apk',
        fileType: 'apk',
        indicators: ['noSigningIdentity'],
        riskLevel: 'medium',
        fileHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      },
    ],
  });
  expect(stderr).toMatch(/simulated[^]*1 file: archives other than ZIP/);
});
