import type { Folder } from '../../fileIndex/rules/Folder';
import { isHidden, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { KINDS, type Kind } from '../../fileIndex/rules/kinds';
import type { Source } from '../../fileIndex/rules/Source';
import { countIn, emptyTally, sumOf, type Tally } from '../../fileIndex/rules/Tally';
import { offerTo } from '../../lists/rules/Sample';
import { recordOf } from '../../work/rules/recordOf';
import { eachOf, type Work } from '../../work/rules/Work';
import { crossTests, type CutOffs, type FileCategory } from './Scope';

/** Each file is in exactly one. */
export const PARTS = [...KINDS, 'hidden'] as const;

export type Parts = Record<Kind | 'hidden', Tally>;

export interface SourceTotal extends Tally {
  source: Source;
  sample: IndexedFile[];
}

export interface Overview {
  categories: Record<FileCategory, Tally>;
  /** By the root of each volume that has a file. */
  volumes: Map<string, Parts>;
  /** Largest first. */
  sources: SourceTotal[];
}

const SAMPLE_SIZE = 3;

function entryOf<T>(map: Map<string, T>, key: string, make: () => T): T {
  const entry = map.get(key) ?? make();
  map.set(key, entry);
  return entry;
}

export function* overviewOf(files: readonly IndexedFile[], cutOffs: CutOffs): Work<Overview> {
  const volumes = new Map<string, Parts>();
  const sources = new Map<string, SourceTotal>();
  const tests = crossTests(cutOffs);
  const [download, large, recent] = [emptyTally(), emptyTally(), emptyTally()];

  function placeOf(folder: Folder): { parts: Parts; total: SourceTotal } {
    const { volume, source } = folder;
    return {
      parts: entryOf(volumes, volume.root, () => recordOf(PARTS, emptyTally)),
      total: entryOf(sources, source.key, () => ({ ...emptyTally(), source, sample: [] })),
    };
  }

  const places = new Map<Folder, ReturnType<typeof placeOf>>();
  yield* eachOf(files, file => {
    let place = places.get(file.folder);
    if (!place) places.set(file.folder, (place = placeOf(file.folder)));
    if (isHidden(file)) return countIn(place.parts.hidden, file);
    countIn(place.parts[file.kind], file);
    countIn(place.total, file);
    offerTo(place.total.sample, file, SAMPLE_SIZE);
    if (tests.download(file)) countIn(download, file);
    if (tests.large(file)) countIn(large, file);
    if (tests.recent(file)) countIn(recent, file);
  });

  const { hidden, ...kinds } = recordOf(PARTS, part =>
    sumOf([...volumes.values()].map(parts => parts[part])),
  );
  return {
    categories: { ...kinds, download, large, recent, hidden },
    volumes,
    sources: [...sources.values()]
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.bytes - a.bytes),
  };
}
