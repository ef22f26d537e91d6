// Needs fclones on the PATH, so it is not a part of `npm test`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import groupBy from 'lodash/groupBy';
import { canonical, groupsOfFclones, runFclones } from '../../bench/fclones';
import { writePhoneTree } from '../../bench/writePhoneTree';

test('npm run scan finds the same groups as fclones among 100,000 files', context => {
  const root = realpathSync(mkdtempSync(join(tmpdir(), 'cleaner-fclones-')));
  context.after(() => rmSync(root, { recursive: true }));
  writePhoneTree(root, { seed: 42, fileCount: 100_000, contentScale: 0.1 });

  const report = JSON.parse(
    execFileSync('npm', ['run', '--silent', 'scan', '--', root], { maxBuffer: Infinity }),
  );
  const copies = report.items.filter(item => item.duplicateGroupId);
  const groups = Object.values(groupBy(copies, 'duplicateGroupId')).map(items =>
    items.map(item => item.path),
  );

  assert.equal(groups.length, 1000);
  assert.deepEqual(
    canonical(groups),
    canonical(groupsOfFclones(root, runFclones(root, ['--hash-fn', 'sha256']))),
  );
});
