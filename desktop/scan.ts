import { parseArgs } from 'node:util';
import { allSections, rowsOf } from '../src/hooks/scan/rules/Section';
import { pathOf } from '../src/hooks/fileIndex/rules/IndexedFile';
import { listCautions } from '../src/hooks/operations/rules/cautions';
import { KEEP_RULES } from '../src/hooks/settings/settingRules';
import { settingsChanged } from '../src/hooks/settings/settingsSlice';
import {
  choiceArgument,
  folderArgument,
  integerArgument,
  oneFolder,
  runCommand,
  stateOptions,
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
  const app = await HeadlessApp.start(root, values.limited, stateOptions(values.state, root));
  app.store.dispatch(settingsChanged({ keep }));

  const scans: Timing[] = [await app.rescan()];
  while (scans.length < repeat) scans.push(await app.firstScan());
  const rescan = values.repeat === undefined ? undefined : await app.rescan();
  const { status, filesChecked, unreadable, limits, sections } = app.results;
  app.close();
  const groups = allSections(sections).filter(section => section.keptCopy);
  const groupIds = new Map(groups.map((group, at) => [group, `group-${at + 1}`]));
  await printReport(
    limits,
    { status, filesChecked, unreadable, scans, rescan },
    {
      name: 'items',
      items: allSections(sections).flatMap(section =>
        rowsOf(section).map(item => ({ item, section })),
      ),
      toJson: ({ item, section }) => ({
        path: pathOf(item),
        sizeBytes: item.sizeBytes,
        category: item.category,
        reason: item.reason,
        duplicateGroupId: groupIds.get(section) ?? null,
        keep: item === section.keptCopy,
        cautions: listCautions(item.cautions),
      }),
    },
  );
});
