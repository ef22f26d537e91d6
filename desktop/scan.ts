import { parseArgs } from 'node:util';
import { listCautions } from '../src/hooks/deletion/rules/cautions';
import { pathOf } from '../src/hooks/fileIndex/rules/IndexedFile';
import { allSections, rowsOf } from '../src/hooks/junk/rules/Findings';
import { KEEP_RULES } from '../src/hooks/settings/settingRules';
import { settingsChanged } from '../src/hooks/settings/settingsSlice';
import {
  choiceArgument,
  folderArgument,
  stateArgument,
  integerArgument,
  oneFolder,
  runCommand,
} from './command';
import { HeadlessApp, type Timing } from './HeadlessApp';
import { printReport } from './printReport';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      limited: { type: 'boolean' },
      repeat: { type: 'string' },
      keep: { type: 'string', default: 'newest' },
      state: { type: 'string' },
    },
    allowPositionals: true,
  });
  const folder = oneFolder(
    positionals,
    'npm run scan -- DIR [--limited] [--repeat N] [--keep newest|originals] [--state FOLDER]',
  );
  const repeat = integerArgument('--repeat', values.repeat ?? '1', 1, 1000);
  const keep = choiceArgument('--keep', values.keep, KEEP_RULES);
  const root = folderArgument(folder);
  const state = values.state === undefined ? [] : [`-Dstate=${stateArgument(values.state, root)}`];
  const app = await HeadlessApp.start(root, values.limited, state);
  app.store.dispatch(settingsChanged({ keep }));

  const scans: Timing[] = [await app.rescan()];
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
