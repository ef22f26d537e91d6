import { parseArgs } from 'node:util';
import { listCautions } from '../src/hooks/deletion/rules/cautions';
import { pathOf } from '../src/hooks/fileIndex/rules/IndexedFile';
import { allSections, rowsOf } from '../src/hooks/junk/rules/Findings';
import { folderArgument, integerArgument, oneFolder, runCommand } from './command';
import { HeadlessApp, type Timing } from './HeadlessApp';
import { printReport } from './printReport';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { limited: { type: 'boolean' }, repeat: { type: 'string' } },
    allowPositionals: true,
  });
  const folder = oneFolder(positionals, 'npm run scan -- DIR [--limited] [--repeat N]');
  const repeat = integerArgument('--repeat', values.repeat ?? '1', 1, 1000);
  const app = await HeadlessApp.start(folderArgument(folder), values.limited);

  const scans: Timing[] = [];
  while (scans.length < repeat) scans.push(await app.firstScan());
  const rescan = values.repeat === undefined ? undefined : await app.rescan();
  const { status, filesChecked, unreadable, limits, findings } = app.results;
  app.close();
  await printReport(
    limits,
    { status, filesChecked, unreadable, scans, rescan },
    {
      name: 'items',
      items: allSections(findings).flatMap(section =>
        rowsOf(section).map(item => ({ item, section })),
      ),
      toJson: ({ item, section }) => ({
        path: pathOf(item),
        sizeBytes: item.sizeBytes,
        category: item.category,
        reason: item.reason,
        duplicateGroupId: section.kept ? section.id : null,
        keep: item === section.kept,
        cautions: listCautions(item.cautions),
      }),
    },
  );
});
