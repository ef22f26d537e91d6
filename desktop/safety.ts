import sumBy from 'lodash/sumBy';
import { parseArgs } from 'node:util';
import { pathOf } from '../src/hooks/fileIndex/rules/IndexedFile';
import { createTranslate } from '../src/hooks/language/createTranslate';
import { ENGLISH } from '../src/hooks/language/localeOf';
import type { Finding } from '../src/hooks/safety/rules/Finding';
import { uncheckedLines } from '../src/hooks/safety/useUncheckedLines';
import { folderArgument, oneFolder, runCommand } from './command';
import { HeadlessApp } from './HeadlessApp';
import { phoneArgument } from './phone/phoneArgument';
import { printReport } from './printReport';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { phone: { type: 'string' } },
    allowPositionals: true,
  });
  const root = folderArgument(oneFolder(positionals, 'npm run safety -- DIR [--phone FILE]'));
  const phone = values.phone === undefined ? undefined : phoneArgument(values.phone);
  const app = await HeadlessApp.start(root, false, [], phone);
  const { status, filesChecked, unchecked, ms, bytesRead, findings, index } = await app.review();
  app.close();

  const t = createTranslate(ENGLISH);
  if (phone) console.error('What Android says of each installer is simulated.');
  for (const { text } of uncheckedLines(t, unchecked)) console.error(`Not checked: ${text}`);
  const notChecked = sumBy(Object.values(unchecked), 'length');
  await printReport<Finding>(
    index.limits,
    { status, filesChecked, notChecked, ms, bytesRead },
    {
      name: 'findings',
      items: findings,
      toJson: ({ file, fileType, indicators, riskLevel, fileHash }) => ({
        path: pathOf(file),
        fileType,
        indicators,
        riskLevel,
        fileHash,
      }),
    },
  );
});
