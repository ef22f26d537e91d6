import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import chunk from 'lodash/chunk';
import { createI18n } from '../src/hooks/language/createI18n';
import { listCautions } from '../src/hooks/junk/rules/cautions';
import { allSections, rowsOf, type Section } from '../src/hooks/junk/rules/Findings';
import { pathOf, type JunkItem } from '../src/hooks/junk/rules/JunkItem';
import type { ScanResults } from '../src/hooks/junk/runScan';
import { folderArgument, integerArgument, runCommand, UsageError } from './command';
import { HeadlessApp, type Timing } from './HeadlessApp';

function itemJson(item: JunkItem, section: Section): string {
  return JSON.stringify({
    path: pathOf(item),
    sizeBytes: item.sizeBytes,
    category: item.category,
    reason: item.reason,
    duplicateGroupId: section.kept ? section.id : null,
    keep: item === section.kept,
    cautions: listCautions(item.cautions),
  });
}

/** In pieces: as one string, a million items would take more memory than the scan itself. */
function* reportJson(results: ScanResults, timings: object): Generator<string> {
  const { status, filesChecked, unreadable } = results;
  yield `${JSON.stringify({ status, filesChecked, unreadable }).slice(0, -1)},"items":[`;
  let separator = '';
  for (const section of allSections(results.findings)) {
    for (const items of chunk(rowsOf(section), 1000)) {
      yield separator + items.map(item => itemJson(item, section)).join();
      separator = ',';
    }
  }
  yield `],${JSON.stringify(timings).slice(1)}\n`;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { limited: { type: 'boolean' }, repeat: { type: 'string' } },
    allowPositionals: true,
  });
  const [folder, ...extra] = positionals;
  if (folder === undefined || extra.length > 0) {
    throw new UsageError('Name one folder: npm run scan -- DIR [--limited] [--repeat N]');
  }
  const repeat = integerArgument('--repeat', values.repeat ?? '1', 1, 1000);
  const app = await HeadlessApp.start(folderArgument(folder), values.limited);

  const scans: Timing[] = [];
  while (scans.length < repeat) scans.push(await app.firstScan());
  const rescan = values.repeat === undefined ? undefined : await app.rescan();
  const { results } = app;
  app.close();
  const { t } = createI18n('en');
  for (const { kind, value } of results.limits)
    console.error(t(`results.limit.${kind}`, { value }));
  await pipeline(Readable.from(reportJson(results, { scans, rescan })), process.stdout);
});
