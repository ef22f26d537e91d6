import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { canonical } from '../../bench/fclones';
import { within } from '../../src/hooks/work/within';
import { many } from '../support/many';
import { testPathOf } from '../support/Owner';
import { copy, withRealPhone } from '../support/withRealPhone';

let phone;
const scanned = withRealPhone(fresh => (phone = fresh));

const groupsOf = owner =>
  canonical(
    owner.results.sections.duplicateImage.map(({ keptCopy, items }) =>
      [keptCopy, ...items].map(testPathOf),
    ),
  );

test('the groups are those of SHA-256, wherever two files differ, also from memory', async () => {
  // Around the ends of the first stretches that the engine reads.
  const edges = [0, 1, 7, 8, 4095, 4096, 4097, 36863, 36864, 299007, 299008, 561152];
  const image = fc.record({
    size: fc.constantFrom(9, 4096, 4097, 561153),
    changes: fc.array(fc.constantFrom(...edges), { maxLength: 2 }),
  });
  const owner = await scanned({});
  await fc.assert(
    fc.asyncProperty(
      fc.array(image, { minLength: 2, maxLength: 90, size: 'max' }),
      async images => {
        const files = many(
          images.length,
          index => `run/${index}.jpg`,
          index => {
            const content = Buffer.alloc(images[index].size, 1);
            for (const offset of images[index].changes) content[offset % content.length] = 2;
            return { content, sizeBytes: content.length, modifiedMs: ++phone.nowMs };
          },
        );
        phone.write(files);
        const byHash = groupBy(Object.keys(files), path =>
          createHash('sha256').update(files[path].content).digest('hex'),
        );
        const expected = canonical(Object.values(byHash).filter(group => group.length > 1));
        expect(groupsOf(await owner.scan())).toEqual(expected);
        expect(groupsOf(await owner.scan())).toEqual(expected);
        expect(owner.results.bytesRead).toBe(0);
        // Every third file is new to the memory now, and is compared with what that knows.
        for (const [at, path] of Object.keys(files).entries()) {
          if (at % 3 === 0) phone.write({ [path]: { ...files[path], modifiedMs: ++phone.nowMs } });
        }
        expect(groupsOf(await owner.scan())).toEqual(expected);
        for (const path of Object.keys(files)) phone.remove(path);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('copies are read once, and other files of their size only at the start', async () => {
  const owner = await scanned({
    ...many(
      3,
      index => `${index}.jpg`,
      () => copy(5),
    ),
    'x.jpg': {},
    'alone.jpg': { sizeBytes: 5 },
  });
  expect(owner.results.bytesRead).toBe(3e6 + 4096);
});

test('a rescan reads again only where a file is new or changed', async () => {
  const B = { content: 'B', sizeBytes: 5000 };
  const owner = await scanned({ 'a1.jpg': copy(5), 'a2.jpg': copy(6), 'b1.jpg': B, 'b2.jpg': B });
  phone.write({ 'b2.jpg': { ...B, content: 'C', ageDays: 3 }, 'b3.jpg': B });
  expect(groupsOf(await owner.scan())).toEqual(['a1.jpg\na2.jpg', 'b1.jpg\nb3.jpg']);
  expect(owner.results.bytesRead).toBe(2 * 5000 + 4096);
});

test('what was learned is dropped when access changes', async () => {
  const owner = await scanned({ 'a1.jpg': copy(5), 'a2.jpg': copy(6) });
  await phone.setAccess({ allFiles: false });
  expect((await owner.scan()).results.bytesRead).toBe(2e6);
});

// Other systems refuse such names.
(process.platform === 'linux' ? test : test.skip)(
  'names that are not UTF-8 and look alike are never taken for each other',
  async () => {
    for (const [name, content] of [
      ['caf\xe9.jpg', 'A'],
      ['caf\xe8.jpg', 'B'],
      ['\xe9/a.jpg', 'C'],
      ['\xe8/a.jpg', 'D'],
    ]) {
      const path = text => Buffer.from(phone.locate(text), 'latin1');
      fs.mkdirSync(path(dirname(name)), { recursive: true });
      fs.writeFileSync(path(name), content);
      fs.utimesSync(path(name), phone.nowMs / 1000, phone.nowMs / 1000);
    }
    const owner = await scanned({});
    expect([owner.results.bytesRead, groupsOf(owner)]).toEqual([4, []]);
    expect(groupsOf(await owner.scan())).toEqual([]);
    execFileSync('find', [phone.roots[0], '-mindepth', '1', '-delete']);
  },
);

test('a file that turns into a pipe counts as unreadable, and holds up nothing', async () => {
  async function beginComparison(...args) {
    phone.remove('a.jpg');
    execFileSync('mkfifo', ['-m', '666', phone.locate('a.jpg')]);
    return phone.storage.beginComparison(...args);
  }
  const storage = { ...phone.storage, beginComparison };
  const scan = scanned({ 'a.jpg': copy(5), 'b.jpg': copy(6) }, { storage });
  expect((await within(20_000, scan, null)).results).toMatchObject({
    status: 'done',
    unreadable: 1,
  });
});
