import { parseArgs } from 'node:util';
import { ORDERS } from '../src/hooks/fileIndex/rules/FileSet';
import { pathOf, type IndexedFile } from '../src/hooks/fileIndex/rules/IndexedFile';
import { overviewOf } from '../src/hooks/files/rules/Overview';
import { cutOffsAt, FILE_CATEGORIES, filesIn } from '../src/hooks/files/rules/Scope';
import { show, viewBy } from '../src/hooks/lists/rules/ListView';
import { selectSettings } from '../src/hooks/settings/settingsSlice';
import { atOnce } from '../src/hooks/work/rules/Work';
import { choiceArgument, folderArgument, oneFolder, runCommand } from './command';
import { HeadlessApp } from './HeadlessApp';
import { printReport } from './printReport';

const USAGE =
  'npm run files -- DIR [--limited] [--category C] [--search TEXT] [--sort name|size|date] [--desc]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      limited: { type: 'boolean' },
      category: { type: 'string' },
      search: { type: 'string' },
      sort: { type: 'string', default: 'name' },
      desc: { type: 'boolean', default: false },
    },
    allowPositionals: true,
  });
  const folder = oneFolder(positionals, USAGE);
  const order = choiceArgument('--sort', values.sort, ORDERS);
  const category =
    values.category === undefined
      ? 'all'
      : choiceArgument('--category', values.category, FILE_CATEGORIES);
  const app = await HeadlessApp.start(folderArgument(folder), values.limited);

  const startMs = performance.now();
  const { present, status, limits, listedAtMs } = await app.list();
  const cutOffs = cutOffsAt(listedAtMs, selectSettings(app.store.getState()).largeFileMB);
  const { categories } = atOnce(overviewOf(present.files, cutOffs));
  const view = {
    ...viewBy(order),
    isDescending: values.desc,
    search: values.search ?? '',
  };
  const wantsItems = category !== 'all' || values.search !== undefined;
  const shown = wantsItems
    ? atOnce(show(atOnce(filesIn(present, { category }, cutOffs)), view, listedAtMs))
    : undefined;
  const ms = Math.round(performance.now() - startMs);
  app.close();

  await printReport<IndexedFile>(
    limits,
    { status, filesChecked: present.files.length, ms, categories },
    shown && {
      name: 'items',
      items: shown.files,
      toJson: file => ({ path: pathOf(file), sizeBytes: file.sizeBytes, kind: file.kind }),
    },
  );
});
