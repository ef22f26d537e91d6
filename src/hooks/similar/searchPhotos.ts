import sum from 'lodash/sum';
import type { PhotosFound, StorageModule } from 'storage-module';
import { findCompanions } from '../fileIndex/findCompanions';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import type { JobControl } from '../work/runJob';
import type { Candidates } from './rules/candidates';
import { idsOfGroup, type SimilarPhotos } from './rules/SimilarPhotos';

interface SearchRequest {
  storage: StorageModule;
  index: FileIndex;
  candidates: Candidates;
  control: JobControl;
  /** It then gives way at once, with nothing more to tell. */
  mustYield(): boolean;
  onFound(photos: SimilarPhotos): Promise<void>;
}

/** Has the engine check the candidates, and tells of groups as they are found. Resolves to whether all were checked. */
export async function searchPhotos(request: SearchRequest): Promise<boolean> {
  const { storage, index, candidates, control, mustYield } = request;
  let bytesRead = 0;
  async function tell(found: PhotosFound, checkedCount: number): Promise<void> {
    const { format, tooMany } = candidates.notCompared;
    const ids = found.groups.flatMap(idsOfGroup).concat(found.darkIds);
    await request.onFound({
      ...found,
      withCompanion: await findCompanions(storage, index, ids),
      notCompared: {
        ...found.notCompared,
        format: format + (found.notCompared.format ?? 0),
        tooMany,
      },
      checkedCount,
      comparedCount: checkedCount - sum(Object.values(found.notCompared)),
      candidateCount: candidates.count,
      bytesRead,
    });
  }

  await storage.beginPhotos(index.indexId, candidates.ids);
  for (;;) {
    if (control.isCancelled() || mustYield()) await storage.stopPhotos();
    const { found, checked, done, ...batch } = await storage.nextPhotos();
    bytesRead += batch.bytesRead;
    control.report({ stage: 'photos', done: checked, total: candidates.count });
    if (found && !mustYield()) await tell(found, checked);
    if (done) return checked === candidates.count && !mustYield();
  }
}
