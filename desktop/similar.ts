import sum from 'lodash/sum';
import { parseArgs } from 'node:util';
import { filesWithIds } from '../src/hooks/fileIndex/rules/FileIndex';
import { pathOf } from '../src/hooks/fileIndex/rules/IndexedFile';
import { idsOfGroup } from '../src/hooks/similar/rules/SimilarPhotos';
import { folderArgument, oneFolder, runCommand, stateOptions } from './command';
import { HeadlessApp } from './HeadlessApp';
import { printReport } from './printReport';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { limited: { type: 'boolean' }, state: { type: 'string' } },
    allowPositionals: true,
  });
  const root = folderArgument(
    oneFolder(positionals, 'npm run similar -- DIR [--limited] [--state FOLDER]'),
  );
  const app = await HeadlessApp.start(root, values.limited, stateOptions(values.state, root));
  const { found, ms, bytesRead } = await app.findSimilar();
  const { status, limits, classified } = app.results;
  app.close();
  const pathsOf = (ids: readonly number[]): string[] =>
    filesWithIds(classified.index, ids).map(pathOf);
  await printReport(limits, {
    status,
    ms,
    bytesRead,
    picturesChecked: found.comparedCount,
    notCompared: sum(Object.values(found.notCompared)),
    notComparedBy: found.notCompared,
    groups: found.groups.map(group => {
      const paths = pathsOf(idsOfGroup(group));
      return { kind: group.kind, keep: paths[0], paths };
    }),
    darkShots: pathsOf(found.darkIds),
  });
});
