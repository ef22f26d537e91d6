import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { parseArgs } from 'node:util';
import { refreshApps } from '../src/hooks/apps/refreshApps';
import { idleAppsOf } from '../src/hooks/apps/rules/idleApps';
import { innermostOf } from '../src/hooks/suggestions/rules/Suggestion';
import { inTierOrder, SUGGESTIONS } from '../src/hooks/suggestions/rules/suggestionTable';
import { pathOf } from '../src/hooks/fileIndex/rules/IndexedFile';
import { KEEP_RULES } from '../src/hooks/settings/settingRules';
import { settingsChanged } from '../src/hooks/settings/settingsSlice';
import { choiceArgument, folderArgument, oneFolder, runCommand, stateOptions } from './command';
import { HeadlessApp } from './HeadlessApp';
import { phoneArgument } from './phone/phoneArgument';
import { NO_PHONE } from './phone/SimulatedPhone';
import { printReport } from './printReport';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      phone: { type: 'string' },
      keep: { type: 'string', default: 'newest' },
      state: { type: 'string' },
    },
    allowPositionals: true,
  });
  const root = folderArgument(
    oneFolder(
      positionals,
      'npm run plan -- DIR [--phone FILE] [--keep newest|originals] [--state FOLDER]',
    ),
  );
  const keep = choiceArgument('--keep', values.keep, KEEP_RULES);
  const phone = values.phone === undefined ? NO_PHONE : phoneArgument(values.phone);
  const app = await HeadlessApp.start(root, false, stateOptions(values.state, root), phone);
  app.store.dispatch(settingsChanged({ keep }));
  const [{ ms, bytesRead }] = await Promise.all([
    app.findSimilar(),
    app.store.dispatch(refreshApps(true)),
  ]);
  const { status, limits, suggestions, emptyFolders } = app.results;
  const { apps, sizes } = app.store.getState().apps;
  app.close();

  // The screens have a card for each chat app, and this has one entry for all of them.
  const ofFiles = Object.values(
    groupBy(
      suggestions.filter(card => card.files.length > 0),
      'id',
    ),
  ).flatMap(cards =>
    cards.slice(0, 1).map(({ id }) => ({
      id,
      bytes: sumBy(cards, 'bytes'),
      paths: cards.flatMap(card => card.files.map(pathOf)).sort(),
      packages: [] as string[],
    })),
  );
  const apart = innermostOf(suggestions).filter(part => part.standsApart);
  const idle = idleAppsOf(apps ?? [], sizes);
  const packages = idle.apps.map(each => each.packageName);
  const ofApps =
    packages.length > 0
      ? [{ id: 'idleApps' as const, bytes: idle.bytes, paths: [], packages }]
      : [];
  await printReport(
    limits,
    {
      status,
      ms,
      bytesRead,
      emptyFolders: emptyFolders.map(folder => folder.path),
      standsApart: apart.flatMap(part => part.files.map(pathOf)).sort(),
    },
    {
      name: 'suggestions',
      items: inTierOrder([...ofFiles, ...ofApps]),
      toJson: ({ id, ...rest }) => ({ id, tier: SUGGESTIONS[id].tier, ...rest }),
    },
  );
});
